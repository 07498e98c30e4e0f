import '../support/stack';
import { AsyncLocalStorage } from 'node:async_hooks';
import {
  BulkWriter,
  Firestore,
  GrpcStatus,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';
import { newQueues } from './turns';

const calls = new AsyncLocalStorage();
const takeTurn = newQueues();

/** A call that has stopped fails every later step, so not even its error handlers have an effect. */
function mayStop(where) {
  const call = calls.getStore();
  if (call && !call.stoppedAt && call.stopsNow()) call.stoppedAt = where;
  if (call?.stoppedAt) throw new Error('The simulation cut this call off.');
}

/** Takes a step that has an effect outside the process. The call may stop on either side of it. */
export async function stoppable(name, step) {
  mayStop(`before ${name}`);
  const result = await step();
  mayStop(`after ${name}`);
  return result;
}

/** Runs one call of a function, and gives its result, its error, or where it stopped. */
export async function runUntil(stopsNow, work) {
  const call = { stopsNow, stoppedAt: null };
  const ending = await calls.run(call, work).then(
    (result) => ({ result }),
    (error) => ({ error }),
  );
  return call.stoppedAt ? { stoppedAt: call.stoppedAt } : ending;
}

const committing = (write, ...given) => stoppable('a commit', () => write(...given));

/** The emulator has words of its own for a transaction that lost its locks. */
function asInProduction(error) {
  throw /invalid or closed/.test(error.details)
    ? Object.assign(error, { code: GrpcStatus.ABORTED })
    : error;
}

/**
 * The emulator breaks a deadlock only by timing out, so a few twins can block each other for a
 * minute. Transactions that begin with the same document therefore take turns.
 */
async function transacting(run, update, options) {
  let turn;
  const result = await run(async (transaction) => {
    transaction.get = async (ref) => {
      await (turn ??= takeTurn(ref.path));
      return Transaction.prototype.get.call(transaction, ref);
    };
    const updated = await update(transaction);
    mayStop('before a commit');
    return updated;
  }, options)
    .catch(asInProduction)
    .finally(() => turn?.then((endTurn) => endTurn()));
  mayStop('after a commit');
  return result;
}

// A document's own `set`, `update` and `delete` commit a batch.
const writes = [
  [WriteBatch.prototype, 'commit', committing],
  [Firestore.prototype, 'runTransaction', transacting],
  ...['create', 'set', 'update', 'delete'].map((name) => [BulkWriter.prototype, name, committing]),
];

/** Makes every write to Firestore a stoppable step while the work runs. */
export async function withStoppableWrites(work) {
  // Spies would keep the arguments of every call, which a long run has no room for.
  const restorers = writes.map(([owner, name, around]) => {
    const original = owner[name];
    owner[name] = function (...given) {
      return around(original.bind(this), ...given);
    };
    return () => (owner[name] = original);
  });
  try {
    return await work();
  } finally {
    restorers.forEach((restore) => restore());
    calls.disable();
  }
}
