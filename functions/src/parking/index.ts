import { Hono } from 'hono';
import type { Area, WebEnv } from '../shared/area';
import { serve } from '../shared/operations';
import { signedRequestOf } from '../shared/web';
import { answerReport } from './barrier';
import { configure, removeGate, saveGate } from './carPark';
import { exitPage } from './exitPage';
import * as guard from './guard';
import { forgetParking, releaseUnseenCars } from './jobs';
import { pay } from './pay';
import { endPermit, grantPermit } from './permits';
import { depart, erase, exportData } from './personalData';
import {
  addVehicle,
  approveVehicle,
  declineVehicle,
  removeVehicle,
  revokeVehicle,
} from './vehicles';

const routes = new Hono<WebEnv>().route('/', exitPage).post('/hooks/barrier', async (c) => {
  const { gateways, now } = c.var.context;
  const request = await signedRequestOf(c);
  const answer = await answerReport(gateways.barrier.readReport(request), now);
  const { body, headers } = gateways.barrier.reply(request, answer);
  return c.body(body, 200, headers);
});

export const parking: Area = {
  name: 'parking',
  operations: serve('parking', {
    addVehicle,
    removeVehicle,
    pay,
    approveVehicle,
    declineVehicle,
    revokeVehicle,
    grantPermit,
    endPermit,
    configure,
    saveGate,
    removeGate,
    ...guard,
  }),
  jobs: {
    forgetParking: { schedule: 'every day 03:30', run: forgetParking },
    releaseUnseenCars: { schedule: 'every day 03:40', run: releaseUnseenCars },
  },
  routes,
  depart,
  erase,
  exportData,
};
