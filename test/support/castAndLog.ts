// A program of its own, so that a test can read all that the server writes to its log.
import { runtime } from '../../dev/runtime';
import { answerCall } from '../../functions/src/shared/callable';
import { votes } from '../../functions/src/votes';

const { uid, input } = JSON.parse(process.argv[2]);

function failingSetting() {
  throw new Error('A fault in the middle of a cast');
}

async function run() {
  for (const [change, setting] of [
    [{ optionIndex: 7 }, runtime.setting],
    [{}, failingSetting],
    [{}, runtime.setting],
    [{ optionIndex: 0 }, runtime.setting],
  ]) {
    const data = { operation: 'cast', input: { ...input, ...change } };
    const request = { data, auth: { uid }, rawRequest: { header() {} } };
    await answerCall(votes.operations, request, { ...runtime, setting }).catch(() => {});
  }
}

void run();
