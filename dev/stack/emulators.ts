import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { projectId } from '../addresses';
import { local } from '../local';
import { rootDir, startProgram } from './program';

/** A Firebase config with this stack's ports. It must lie beside the original, as its paths do. */
function writeConfig(original: string) {
  const { host, ports } = local;
  const names = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const;
  const emulators = {
    ui: { enabled: false },
    singleProjectMode: true,
    ...Object.fromEntries(names.map((name) => [name, { host, port: ports[name] }])),
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreSocket },
  };
  const file = path.join(path.dirname(original), `.firebase.${ports.app}.json`);
  writeFileSync(file, JSON.stringify({ ...JSON.parse(readFileSync(original, 'utf8')), emulators }));
  return file;
}

/** A home for the CLI in which its message of the day is fresh, so that it fetches none. */
function makeScratch() {
  const scratch = mkdtempSync(path.join(tmpdir(), 'ty-'));
  mkdirSync(path.join(scratch, 'configstore'));
  writeFileSync(
    path.join(scratch, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return scratch;
}

/** With a folder, the emulators load their data from it and save to it when they stop. */
export function startEmulators({
  dataDir = '',
  name = 'emulators',
  configFile = path.join(rootDir, 'firebase.dev.json'),
}) {
  const config = writeConfig(configFile);
  const scratch = makeScratch();
  const saved = dataDir && path.join(dataDir, 'emulators');
  const restored = existsSync(saved);
  const flags = [
    ...['--config', config, '--project', projectId, '--only', 'auth,firestore,functions'],
    ...(saved ? ['--export-on-exit', saved] : []),
    ...(restored ? ['--import', saved] : []),
  ];

  const program = startProgram({
    name,
    command: ['firebase', 'emulators:start', ...flags],
    cwd: scratch,
    env: {
      XDG_CONFIG_HOME: scratch,
      TMPDIR: scratch,
      // Each request in flight costs a process of 130 MB.
      FUNCTIONS_EMULATOR_PARALLEL: process.env.FUNCTIONS_EMULATOR_PARALLEL ?? '4',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '90',
    },
    readyLine: /All emulators ready/,
    shownLines: /Unexpected error|Failed to load|firestore\.rules.*ERROR/,
  });
  void program.exited.then(() =>
    [config, scratch].forEach((made) => rmSync(made, { recursive: true, force: true })),
  );
  return { ...program, restored };
}
