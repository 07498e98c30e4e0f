import type { Language } from '../../domain/fields';

/** A phone's screen reader tells the language from the text, so there is nothing to set. */
export function announceLanguage(_language: Language) {}
