import { Hono } from 'hono';
import type { Area, WebEnv } from '../shared/area';
import { serve } from '../shared/operations';
import { signedRequestOf } from '../shared/web';
import { listEvents, reveal } from './events';
import { check, save } from './manage';
import { open, openForCaller } from './open';
import { issuePass, revokePass } from './passes';
import { passPage } from './passPage';
import { depart, erase, exportData, forgetDoorRecords } from './personalData';
import { presentPass, scanPass } from './scan';

const routes = new Hono<WebEnv>().route('/', passPage).post('/hooks/door', async (c) => {
  const { context } = c.var;
  const { scanId, ...scan } = context.gateways.door.readScan(await signedRequestOf(c));
  const { event } = await presentPass({ ...scan, estateId: null, requestId: scanId }, context);
  // For the reader's display. Only a command opens the door.
  return c.json({ result: event.result, reason: event.refusal });
});

export const doors: Area = {
  name: 'doors',
  operations: serve('doors', {
    open,
    issuePass,
    revokePass,
    scanPass,
    openForCaller,
    check,
    save,
    listEvents,
    reveal,
  }),
  jobs: { forgetDoorRecords: { schedule: 'every 60 minutes', run: forgetDoorRecords } },
  routes,
  depart,
  erase,
  exportData,
};
