import { checking } from './checking';
import { drafting } from './drafting';
import { voting } from './voting';

export const votes = {
  en: { ...voting.en, ...checking.en, ...drafting.en },
  zh: { ...voting.zh, ...checking.zh, ...drafting.zh },
};
