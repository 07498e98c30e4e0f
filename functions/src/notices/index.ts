import type { Area } from '../shared/area';
import { serve } from '../shared/operations';
import { readership, send } from './announce';
import { erase, exportData } from './personalData';

export const notices: Area = {
  name: 'notices',
  operations: serve('notices', { send, readership }),
  erase,
  exportData,
};
