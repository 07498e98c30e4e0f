import type { Area } from '../shared/area';
import { serve } from '../shared/operations';
import { issue, voidBill } from './issue';
import { markOverdue } from './overdue';
import { payAll, payOne } from './pay';
import { payQr, readQr } from './qr';
import { qrPage } from './qrPage';

export const bills: Area = {
  name: 'bills',
  operations: serve('bills', { issue, void: voidBill, payOne, payAll, readQr, payQr }),
  jobs: { markOverdue: { schedule: 'every day 00:00', run: markOverdue } },
  routes: qrPage,
};
