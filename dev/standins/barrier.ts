import { Hono } from 'hono';
import { minuteMs, secondMs } from '../../domain/dates';
import { verify } from '../../functions/connectors/signing';
import type { BarrierAnswer, BarrierReport } from '../../functions/src/parking/gateway';
import { gates } from '../../functions/src/parking/store';
import { docsOf } from '../../functions/src/shared/documents';
import { randomId } from '../../functions/src/shared/ids';
import { localSettings } from '../settings';
import { sendSigned } from './protocol';

const { SERVER_URL, BARRIER_SECRET } = localSettings;
const driversPatienceMs = 10 * minuteMs;

export type Drive = Omit<BarrierReport, 'eventId' | 'at' | 'backfill'> & { minutesAgo?: number };

/** What the display beside a barrier shows. */
export interface Display {
  report: BarrierReport;
  answer?: BarrierAnswer;
}

const displays = new Map<string, Display>();

/** Sends one report, and believes only a signed reply. */
export async function sendReport(report: BarrierReport) {
  const url = `${SERVER_URL}/hooks/barrier`;
  const response = await sendSigned(url, BARRIER_SECRET, 'barrier.report', report);
  const reply = { body: await response.text(), headers: Object.fromEntries(response.headers) };
  if (!response.ok) throw new Error(`The report was refused: ${reply.body}`);
  return verify(BARRIER_SECRET, reply) as BarrierAnswer;
}

/** Repeats a held exit until the barrier lifts, another car drives up, or the driver gives up. */
async function ask(display: Display) {
  const { report } = display;
  if (displays.get(report.gateId) !== display) return;
  display.answer = await sendReport(report);
  const held = report.direction === 'exit' && !report.backfill && !display.answer.lift;
  if (held && Date.now() < report.at + driversPatienceMs)
    setTimeout(() => ask(display).catch(() => displays.delete(report.gateId)), secondMs).unref();
}

export const barrier = new Hono()
  .get('/barrier/gates', async (c) => c.json(docsOf(await gates.limit(20).get())))
  .get('/barrier/displays/:gateId', (c) => c.json(displays.get(c.req.param('gateId')) ?? null))
  .post('/barrier/drive', async (c) => {
    const { minutesAgo = 0, ...car } = await c.req.json<Drive>();
    const when = { at: Date.now() - minutesAgo * minuteMs, backfill: minutesAgo > 0 };
    const display: Display = { report: { ...car, ...when, eventId: randomId() } };
    displays.set(car.gateId, display);
    await ask(display);
    return c.json(display.answer);
  });
