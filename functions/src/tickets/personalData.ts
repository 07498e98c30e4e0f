import { households } from '../households/store';
import type { Context, Departure } from '../shared/area';
import { deleteEach, writeEach } from '../shared/bulk';
import { docsOf, found } from '../shared/documents';
import { ticketMessages, tickets } from './store';
import { closeTicket, commitChange } from './thread';

const ticketsBy = (uid: string) => tickets.where('authorId', '==', uid);
const messagesBy = (uid: string) => ticketMessages.where('authorId', '==', uid);

/** Closes what the last residents left open, so that no reply to them reaches the next. */
export async function depart({ householdId, movedOut }: Departure, { now }: Context) {
  if (!movedOut) return;
  const [{ historyFrom }, unfinished] = await Promise.all([
    households.doc(householdId).get().then(found),
    tickets
      .where('householdId', '==', householdId)
      .where('status', 'in', ['open', 'inProgress'])
      .get(),
  ]);
  for (const { id } of docsOf(unfinished).filter(({ createdAt }) => createdAt < historyFrom)) {
    await commitChange((batch) =>
      closeTicket(batch, id, found, { uid: null, side: 'office', now }),
    );
  }
}

export async function erase(uid: string) {
  await Promise.all([
    deleteEach(messagesBy(uid)),
    writeEach(ticketsBy(uid), (writer, { ref }) =>
      writer.update(ref, { authorId: null, text: '', photos: [] }),
    ),
    writeEach(tickets.where('assigneeId', '==', uid), (writer, { ref }) =>
      writer.update(ref, { assigneeId: null, assigneeName: '' }),
    ),
  ]);
}

export async function exportData(uid: string) {
  const [opened, written] = await Promise.all([ticketsBy(uid).get(), messagesBy(uid).get()]);
  return { tickets: docsOf(opened), ticketMessages: docsOf(written) };
}
