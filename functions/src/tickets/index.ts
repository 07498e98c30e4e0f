import type { Area } from '../shared/area';
import { serve } from '../shared/operations';
import { close, open, rate, reopen, reply } from './household';
import { answer, assign, colleagues, openFor, resolve } from './office';
import { depart, erase, exportData } from './personalData';

export const tickets: Area = {
  name: 'tickets',
  operations: serve('tickets', {
    open,
    reply,
    close,
    reopen,
    rate,
    openFor,
    answer,
    assign,
    resolve,
    colleagues,
  }),
  depart,
  erase,
  exportData,
};
