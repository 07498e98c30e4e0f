import type { Language } from '../../domain/fields';
import { createDeviceStore } from './persisted';

export interface Preferences {
  language: Language | 'device';
  theme: 'light' | 'dark' | 'device';
  largeText: boolean;
}

export const usePreferences = createDeviceStore<Preferences>('preferences', {
  language: 'device',
  theme: 'device',
  largeText: false,
});
