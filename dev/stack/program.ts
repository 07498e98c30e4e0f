import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { SetupProblem } from './preflight';

export const rootDir = path.resolve(__dirname, '../..');

interface Program extends Pick<SpawnOptions, 'cwd'> {
  name: string;
  command: [string, ...string[]];
  env?: Record<string, string>;
  /** The line that it prints once it serves. */
  readyLine: RegExp;
  /** Lines that are worth showing once it serves. All of them go to its log file. */
  shownLines: RegExp;
}

export function startProgram({
  name,
  command: [file, ...args],
  cwd,
  env,
  readyLine,
  shownLines,
}: Program) {
  const logPath = path.join(rootDir, `${name}.log`);
  const log = createWriteStream(logPath);
  // In a group of its own it misses Ctrl-C, and gets just our one signal. A second would make
  // the emulators quit without saving.
  const child = spawn(file, args, { cwd, env: { ...process.env, ...env }, detached: true });
  const exited = once(child, 'exit');
  let serving = false;

  const ready = new Promise<void>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        log.write(`${line}\n`);
        if (serving && shownLines.test(line)) console.log(line);
        serving ||= readyLine.test(line);
        if (serving) resolve();
      });
    }
    void exited.then(() => reject(new SetupProblem(`Could not start ${name}. See ${logPath}.`)));
  });

  const signal = () => child.killed || child.kill('SIGINT');
  process.once('exit', signal);

  async function stop() {
    signal();
    await exited;
  }
  return { ready, exited, stop };
}
