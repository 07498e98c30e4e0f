import { setTimeout as sleep } from 'node:timers/promises';
import { Hono } from 'hono';
import { secondMs } from '../../domain/dates';
import type { DoorCommand } from '../../functions/src/doors/gateway';
import { doorsOf } from '../../functions/src/doors/store';
import { docsOf } from '../../functions/src/shared/documents';
import { randomId } from '../../functions/src/shared/ids';
import { localSettings } from '../settings';
import { endpoint, sendSigned } from './protocol';

export interface Controller {
  /** A slow one gets each command after it has expired. */
  state: 'online' | 'offline' | 'slow';
  /** When it obeyed each command, by the command's id. */
  openings: Record<string, number>;
}

const { DOOR_SECRET, SERVER_URL } = localSettings;
const slowMs = 4 * secondMs;
const controllers = new Map<string, Controller>();

function controllerOf(doorId: string) {
  const controller = controllers.get(doorId) ?? { state: 'online', openings: {} };
  controllers.set(doorId, controller);
  return controller;
}

const answers = {
  async 'door.open'({ commandId, doorId, expiresAt }: DoorCommand & { expiresAt: number }) {
    const { state, openings } = controllerOf(doorId);
    if (state === 'slow') await sleep(slowMs);
    if (state === 'offline' || Date.now() > expiresAt) return { outcome: 'offline' };
    // Finer than a millisecond, for the benchmark.
    openings[commandId] ??= performance.timeOrigin + performance.now();
    return { outcome: 'opened' };
  },
  'door.status': ({ doorIds }: { doorIds: string[] }) => ({
    onlineIds: doorIds.filter((doorId) => controllerOf(doorId).state === 'online'),
  }),
};

/** Every door's controller and reader. */
export const door = new Hono()
  .post('/door', endpoint(DOOR_SECRET, answers))

  .get('/estates/:estateId/doors', async (c) => {
    const doors = docsOf(await doorsOf(c.req.param('estateId')).get());
    return c.json(doors.map((each) => ({ ...each, ...controllerOf(each.id) })));
  })
  .get('/doors/:doorId', (c) => c.json(controllerOf(c.req.param('doorId'))))
  .post('/doors/:doorId', async (c) =>
    c.json(Object.assign(controllerOf(c.req.param('doorId')), await c.req.json())),
  )
  .post('/doors/:doorId/scan', async (c) => {
    const fresh = { scanId: randomId(), doorId: c.req.param('doorId'), scannedAt: Date.now() };
    const scan = { ...fresh, ...(await c.req.json<object>()) };
    const reply = await sendSigned(`${SERVER_URL}/hooks/door`, DOOR_SECRET, 'pass.scanned', scan);
    return c.json(await reply.json());
  });
