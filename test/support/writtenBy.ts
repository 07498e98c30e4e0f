import { mock } from 'node:test';
import { WriteBatch } from 'firebase-admin/firestore';

/** The paths of all documents that the server writes in this process while the work runs. */
export async function writtenBy(work) {
  const spies = ['create', 'set', 'update', 'delete'].map((name) =>
    mock.method(WriteBatch.prototype, name),
  );
  try {
    await work();
    const paths = spies.flatMap((spy) => spy.mock.calls.map((call) => call.arguments[0].path));
    return [...new Set(paths)].sort();
  } finally {
    mock.reset();
  }
}
