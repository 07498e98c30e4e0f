import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { local } from '../local';

/** A problem that one line explains, so it needs no stack trace. */
export class SetupProblem extends Error {}

const prerequisites = {
  firebase: 'The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools',
  java: 'Java is not on PATH. The Firestore emulator needs it: install a JDK, such as OpenJDK 21.',
};

export function checkPrerequisites() {
  for (const [program, advice] of Object.entries(prerequisites)) {
    if (!which.sync(program, { nothrow: true })) throw new SetupProblem(advice);
  }
}

export async function checkPortsFree() {
  for (const port of Object.values(local.ports)) {
    const probe = createServer().listen(port, local.host);
    await once(probe, 'listening').catch(() => {
      throw new SetupProblem(
        `Port ${port} is in use. Stop what uses it, or set TONGYUAN_PORT to the first of ten free ports.`,
      );
    });
    await once(probe.close(), 'close');
  }
}
