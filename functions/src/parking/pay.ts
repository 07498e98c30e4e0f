import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { homeIn } from '../../../domain/access';
import { refuse } from '../../../domain/errors';
import { dueAt, type ParkingSession } from '../../../domain/parking';
import { formatPlate } from '../../../domain/plate';
import type { Quote } from '../payments/payable';
import { startPayment } from '../payments/start';
import { found } from '../shared/documents';
import type { Handlers } from '../shared/operations';
import { sessions } from './store';

// What the provider's cashier shows. The app words the line in its reader's language.
const title = '停车费 Parking';

export function quoteFor(asRead: DocumentSnapshot<ParkingSession>, now: number): Quote {
  const session = found(asRead);
  const { id, estateId, householdId, plate } = session;
  return {
    purpose: 'parking',
    estateId,
    householdId,
    payee: { kind: 'estate', id: estateId },
    reference: formatPlate(plate ?? ''),
    lines: [{ itemId: id, title, amountFen: dueAt(session, now) }],
    items: [asRead],
  };
}

export const pay: Handlers<'parking'>['pay'] = (input, caller) => {
  async function quote() {
    const { historyFrom } = homeIn(caller.access, input.householdId) ?? refuse('notAllowed');
    const asRead = await sessions.doc(input.sessionId).get();
    const { householdId, entryAt } = found(asRead);
    if (householdId !== input.householdId || entryAt < historyFrom) refuse('notFound');
    return quoteFor(asRead, caller.now);
  }
  return startPayment(input, caller.uid, quote, caller);
};
