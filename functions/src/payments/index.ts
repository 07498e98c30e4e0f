import { Hono } from 'hono';
import type { Area, WebEnv } from '../shared/area';
import { serve } from '../shared/operations';
import { signedRequestOf } from '../shared/web';
import { erase, exportData } from './personalData';
import { checkReturn, takeNotification } from './reconcile';
import { refund } from './requestedRefund';
import { returnPages } from './returnPages';
import { sweepPayments } from './sweep';

const routes = new Hono<WebEnv>().route('/', returnPages).post('/hooks/payment', async (c) => {
  const { context } = c.var;
  const trade = context.gateways.payment.readNotification(await signedRequestOf(c));
  await takeNotification(trade, context);
  return c.body(null, 204);
});

export const payments: Area = {
  name: 'payments',
  operations: serve('payments', {
    check: ({ paymentId }, caller) => checkReturn(paymentId, caller.uid, caller),
    refund,
  }),
  jobs: { sweepPayments: { schedule: 'every 1 minutes', run: sweepPayments } },
  routes,
  erase,
  exportData,
};
