import '../support/stack';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { seedDemoOnce } from '../../dev/demo';
import ensureBackend from '../support/backend';
import { resolveStops, stopsByArea } from '../support/tour';

/** Runs Jest on a backend with the demo. Its phone environment cannot load the server's code. */
async function run() {
  const stopBackend = await ensureBackend();
  try {
    await seedDemoOnce();
    const stops = await resolveStops(
      Object.assign({}, ...stopsByArea.map(([, each]) => each)),
      'en',
    );
    const env = { ...process.env, TOUR_STOPS: JSON.stringify(stops) };
    const [code] = await once(
      spawn('jest', process.argv.slice(2), { env, stdio: 'inherit' }),
      'exit',
    );
    return code ?? 1;
  } finally {
    await stopBackend();
  }
}

void run().then(process.exit);
