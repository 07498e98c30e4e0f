import '../local';
import path from 'node:path';
import { context } from 'esbuild';
import { startStandIns } from '../standins';
import { startEmulators } from './emulators';
import { checkPortsFree, checkPrerequisites } from './preflight';
import { rootDir } from './program';

/**
 * Starts the server side: the stand-ins, and the emulators with the dev entry's functions, which
 * are rebuilt and reloaded on every edit. With a folder, data is kept between runs.
 */
export async function startBackend(dataDir?: string) {
  checkPrerequisites();
  await checkPortsFree();

  const bundler = await context({
    entryPoints: [path.join(rootDir, 'dev/functions/index.ts')],
    outfile: path.join(rootDir, 'dev/functions/lib/index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    packages: 'external',
  });
  await bundler.rebuild();
  await bundler.watch();

  const stopStandIns = await startStandIns(dataDir);
  const emulators = startEmulators({ dataDir });

  async function stop() {
    await Promise.all([bundler.dispose(), emulators.stop()]);
    await stopStandIns();
  }
  return { ...emulators, stop };
}
