// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { AppState } from 'react-native';
import type { Language } from '../../domain/fields';
import { usePreferences } from '../stores/preferences';
import { announceLanguage } from './announceLanguage';
import { stringsIn, type Strings } from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}

export function currentLanguage(): Language {
  const { language } = usePreferences.getState();
  if (language !== 'device') return language;
  return getLocales()[0]?.languageCode === 'zh' ? 'zh' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: currentLanguage(),
  resources: { en: { translation: stringsIn('en') }, zh: { translation: stringsIn('zh') } },
  // React never reads text as markup.
  interpolation: { escapeValue: false },
  initAsync: false,
  showSupportNotice: false,
});

function followLanguage() {
  const language = currentLanguage();
  announceLanguage(language);
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

followLanguage();
usePreferences.subscribe(followLanguage);
// Android changes language without restarting the app.
AppState.addEventListener('change', followLanguage);
