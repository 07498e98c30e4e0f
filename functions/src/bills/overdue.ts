import { dayOf } from '../../../domain/dates';
import type { Context } from '../shared/area';
import { writeEach } from '../shared/bulk';
import { bills } from './store';

export async function markOverdue({ now }: Context) {
  const late = bills.where('status', '==', 'unpaid').where('dueDate', '<', dayOf(now));
  let conflicts: number;
  do {
    // The precondition spares a bill paid a moment ago. One that only changed is met again.
    ({ conflicts } = await writeEach(late.select('dueDate'), (writer, { ref, updateTime }) =>
      writer.update(ref, { status: 'overdue' }, { lastUpdateTime: updateTime }),
    ));
  } while (conflicts > 0);
}
