import { z } from 'zod';
import { id } from '../../domain/fields';
import { directions } from '../../domain/parking';
import { parsePlate } from '../../domain/plate';
import type { BarrierGateway } from '../src/parking/gateway';
import type { Setting } from '../src/shared/settings';
import { readMessage } from './endpoint';
import { replyIdOf, sign } from './signing';

const report = z.object({
  estateId: id,
  gateId: id,
  eventId: z.string().min(1).max(200),
  direction: z.enum(directions),
  // Cameras send a word such as `_无_` for a plate that they could not read.
  plate: z
    .string()
    .max(100)
    .nullish()
    .transform((text) => parsePlate(text ?? '')),
  at: z.int(),
  backfill: z.boolean().default(false),
});

export const barrierConnector = (setting: Setting): BarrierGateway => ({
  readReport: (request) =>
    readMessage(setting('BARRIER_SECRET'), request, 'barrier.report', report),
  reply: ({ headers }, answer) =>
    sign(setting('BARRIER_SECRET'), replyIdOf(headers['webhook-id'] ?? ''), answer),
});
