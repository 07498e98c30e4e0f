import { Hono } from 'hono';
import { hourMs, minuteMs } from '../../domain/dates';
import { local } from '../local';
import { jobs } from '../perform';

/** The emulator fires no schedule, but runs a scheduled function when it is posted to. */
async function fire(name: string) {
  const response = await fetch(`${local.functionUrl(name)}-0`, { method: 'POST' });
  if (!response.ok) throw new Error(`The job ${name} failed with HTTP ${response.status}.`);
}

/** Plays Cloud Scheduler. Daily jobs run hourly, since a laptop is rarely awake at midnight. */
export function startSchedules() {
  for (const [name, { schedule }] of Object.entries(jobs)) {
    const minutes = /^every (\d+) minutes$/.exec(schedule)?.[1];
    const run = () => fire(name).catch(console.error);
    setInterval(run, minutes ? Number(minutes) * minuteMs : hourMs).unref();
    if (!minutes) setTimeout(run, minuteMs).unref();
  }
}

export const scheduler = new Hono()
  .get('/jobs', (c) => c.json(Object.keys(jobs)))
  .post('/jobs/:name', async (c) => {
    await fire(c.req.param('name'));
    return c.json(null);
  });
