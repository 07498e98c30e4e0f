import { local } from './local';
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { seedDemoOnce } from './demo';
import { startBackend } from './stack';
import { SetupProblem } from './stack/preflight';
import { rootDir, startProgram } from './stack/program';
import { startSchedules } from './standins/scheduler';

const dataDir = path.join(rootDir, 'dev/.data');
const running: { stop(): Promise<void> }[] = [];
let stopping = false;
let demoUnfinished = false;

async function shutDown(problem?: unknown) {
  if (stopping) return;
  stopping = true;
  if (problem) console.error(problem instanceof SetupProblem ? problem.message : problem);
  else console.log('\nSaving the data and stopping…');
  await Promise.all(running.map((part) => part.stop()));
  // Half a demo would pass for a whole one in the next run.
  if (demoUnfinished) rmSync(dataDir, { recursive: true });
  process.exit(problem ? 1 : 0);
}

async function run() {
  mkdirSync(dataDir, { recursive: true });
  const backend = await startBackend(dataDir);
  demoUnfinished = !backend.restored;
  console.log(
    'Starting the emulators, the stand-ins and Expo. The first start takes a minute or two…',
  );
  const expo = startProgram({
    name: 'expo',
    command: [
      process.execPath,
      require.resolve('expo/bin/cli'),
      'start',
      '--localhost',
      '--port',
      String(local.ports.app),
    ],
    cwd: path.join(rootDir, 'dev'),
    // Otherwise `localhost` may mean only ::1, and the printed address would not answer.
    env: { NODE_OPTIONS: '--dns-result-order=ipv4first' },
    readyLine: /Waiting on/,
    shownLines: /Bundling failed|Unable to resolve|SyntaxError/,
  });
  running.push(backend, expo);

  // Asking for the bundle now has it built by the time that the address is opened.
  const bundle = `${local.appUrl}/dev/index.ts.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`;
  await Promise.all([
    backend.ready.then(seedDemoOnce).then(() => (demoUnfinished = false)),
    expo.ready.then(() => fetch(bundle, { method: 'HEAD' })),
  ]);
  startSchedules();
  console.log(`\nTongyuan is running at ${local.appUrl}\nCtrl-C stops it and keeps its data.`);

  await Promise.race([backend.exited, expo.exited]);
  throw new SetupProblem('A part stopped by itself. See emulators.log and expo.log.');
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutDown());
run().catch(shutDown);
