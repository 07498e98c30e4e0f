import { answers, local } from './stack';
import { startBackend } from '../../dev/stack';
import { checkIndexes } from './indexes';

/** Starts the emulators and stand-ins, unless `TONGYUAN_PORT` names some that are running. */
export async function ensureBackend(lastCheck) {
  if (await answers(`${local.standInsUrl}/jobs`)) return async () => {};
  const backend = await startBackend();
  await backend.ready.catch(async (problem) => {
    await backend.stop();
    throw problem;
  });
  return () => lastCheck().finally(backend.stop);
}

export default () => ensureBackend(checkIndexes);
