import { isDeepStrictEqual } from 'node:util';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { VehicleKey } from '../../../domain/contracts/parking';
import { addDays, dayMs, dayOf, startOf } from '../../../domain/dates';
import { refuse } from '../../../domain/errors';
import { cutShort, overlapMs, parkingLimits, type Permit } from '../../../domain/parking';
import { announceBill, newBill, type BillTerms } from '../bills/issue';
import { bills } from '../bills/store';
import { households } from '../households/store';
import { writeIfUnchanged } from '../shared/conflicts';
import { found, foundIn } from '../shared/documents';
import type { Handlers } from '../shared/operations';
import { aboutCar, changeCar, openSessionOf, vehicleOf } from './store';

type Parking = Handlers<'parking'>;

const daysToPay = 14;

/** A vehicle, and the step that sets its permits both on it and on the stay that it is in. */
async function readPermits(key: VehicleKey, now: number) {
  const [asRead, parked] = await Promise.all([vehicleOf(key).get(), openSessionOf(key)]);
  // A permit that has run out still counts for the present stay, and for one reported late.
  const neededFrom = Math.min(parked?.data().entryAt ?? now, now - parkingLimits.lateDays * dayMs);
  return {
    vehicle: foundIn(key.estateId, asRead),
    setPermits(batch: WriteBatch, all: Permit[]) {
      const permits = all
        .filter(({ endsAt }) => endsAt > neededFrom)
        .sort((a, b) => a.startsAt - b.startsAt);
      writeIfUnchanged(batch, asRead, { permits });
      if (parked) writeIfUnchanged(batch, parked, { permits });
    },
  };
}

export const grantPermit: Parking['grantPermit'] = (input, { now, audit }) =>
  changeCar(input, now, async (batch) => {
    const { billId, title, firstDay, lastDay, amountFen } = input;
    const [{ vehicle, setPermits }, household, billed] = await Promise.all([
      readPermits(input, now),
      households.doc(input.householdId).get().then(found),
      bills.doc(billId).get(),
    ]);
    const item = { name: `${firstDay} – ${lastDay}`, amountFen };
    if (billed.exists) {
      const { householdId, items } = found(billed);
      // A repeat is harmless, but a repeat with edits must not pass for saved.
      if (householdId !== household.id || !isDeepStrictEqual(items, [item])) refuse('alreadySaved');
      return;
    }

    const ahead = vehicle.permits.filter(({ endsAt }) => endsAt > now);
    const pastEnds = vehicle.permits.map(({ endsAt }) => endsAt).filter((endsAt) => endsAt <= now);
    const permit = {
      billId,
      // It may take over from one that was ended earlier today.
      startsAt: Math.max(startOf(firstDay), ...pastEnds),
      endsAt: startOf(addDays(lastDay, 1)),
    };
    if (vehicle.status !== 'approved') refuse('vehicleNotApproved');
    if (permit.endsAt <= now) refuse('badPermitDates', { field: 'lastDay' });
    if (ahead.some((other) => overlapMs(other, permit) > 0))
      refuse('permitOverlaps', { field: 'firstDay' });
    if (ahead.length >= parkingLimits.permits)
      refuse('tooManyPermits', { max: parkingLimits.permits });

    const terms: BillTerms = {
      id: billId,
      type: 'temporary',
      title,
      period: null,
      items: [item],
      dueDate: addDays(dayOf(now), daysToPay),
    };
    const bill = newBill(household, terms, now);
    setPermits(batch, [...vehicle.permits, permit]);
    announceBill(batch.create(billed.ref, bill), bill);
    const { building, unit } = vehicle;
    audit(batch, { ...aboutCar(vehicle), building, unit, title: item.name, amountFen });
  });

/** The bill stays: what is owed for the part that was used is the office's decision. */
export const endPermit: Parking['endPermit'] = (input, { now, audit }) =>
  changeCar(input, now, async (batch) => {
    const { vehicle, setPermits } = await readPermits(input, now);
    const { permits, building, unit } = vehicle;
    const ending = permits.find(({ billId, endsAt }) => billId === input.billId && endsAt > now);
    if (!ending) return;
    const used = cutShort<Permit>({ ...ending, endedEarly: true }, now);
    setPermits(batch, [...permits.filter((permit) => permit !== ending), ...used]);
    audit(batch, { ...aboutCar(vehicle), building, unit });
  });
