import type { ChatMessage } from '../../../domain/chat';
import type { Unsent } from '../../stores/outbox';

export interface Line {
  id: string;
  message: ChatMessage | Unsent;
  at: number;
  /** The time of the line above, which decides whether a date stands between them. */
  previousAt: number | undefined;
}

export const isUnsent = (message: Line['message']) => 'writtenAt' in message;

const timeOf = (message: Line['message']) =>
  isUnsent(message) ? message.writtenAt : message.sentAt;

/** A room from top to bottom: what was sent, then what waits. */
export function linesOf(newestFirst: ChatMessage[], unsent: Unsent[]): Line[] {
  // Firestore also shows a write that it has not confirmed, but only the outbox knows its state.
  const waiting = new Set(unsent.map(({ id }) => id));
  const all = [...newestFirst.filter(({ id }) => !waiting.has(id)).reverse(), ...unsent];
  const times = all.map(timeOf);
  return all.map((message, index) => ({
    id: message.id,
    message,
    at: timeOf(message),
    previousAt: times[index - 1],
  }));
}
