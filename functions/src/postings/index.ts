import type { Area } from '../shared/area';
import { serve } from '../shared/operations';
import { erase, exportData } from './personalData';
import { publish } from './publish';

export const postings: Area = {
  name: 'postings',
  operations: serve('postings', { publish }),
  erase,
  exportData,
};
