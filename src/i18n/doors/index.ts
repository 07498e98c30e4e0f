import { gatehouse } from './gatehouse';
import { managing } from './managing';
import { opening } from './opening';
import { passes } from './passes';
import { refusals } from './refusals';

export const doors = {
  en: { ...opening.en, ...passes.en, ...gatehouse.en, ...managing.en, ...refusals.en },
  zh: { ...opening.zh, ...passes.zh, ...gatehouse.zh, ...managing.zh, ...refusals.zh },
};
