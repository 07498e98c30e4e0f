import type { Language } from '../../domain/fields';

/** Browsers choose a voice and Chinese glyph shapes by the page's language. */
export function announceLanguage(language: Language) {
  document.documentElement.lang = language === 'zh' ? 'zh-Hans' : 'en';
}
