import { createUserStore } from './persisted';

/** What was typed in each conversation and not sent yet. */
export const useDrafts = createUserStore<Record<string, string | undefined>>('drafts', {});

export const setDraft = (key: string, text: string) =>
  void useDrafts.setState({ [key]: text || undefined });
