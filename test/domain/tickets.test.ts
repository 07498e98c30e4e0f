import { expect, test } from 'vitest';
import { afterMessage } from '../../domain/tickets';

test('asking again keeps a place in the queue, and answering back joins its end', () => {
  const waiting = { status: 'open', answered: false, waitingSince: 1 };
  expect(afterMessage(waiting, 'household', 2)).toEqual(waiting);

  const answered = afterMessage(waiting, 'office', 3);
  expect(answered).toEqual({ status: 'inProgress', answered: true, waitingSince: 3 });
  expect(afterMessage(answered, 'household', 4)).toEqual({
    status: 'inProgress',
    answered: false,
    waitingSince: 4,
  });
});
