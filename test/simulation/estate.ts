import '../support/stack';
import pMap from 'p-map';
import { performAs } from '../../dev/perform';
import { inChunks } from '../../domain/chunks';
import { noAccess, withHome } from '../../domain/access';
import { privacyVersion } from '../../domain/accounts';
import { addDays, dayOf } from '../../domain/dates';
import { membershipIdOf } from '../../domain/households';
import { defaultTariff } from '../../domain/parking';
import { accessOf, users } from '../../functions/src/accounts/store';
import { register } from '../../functions/src/households/register';
import { householdIdOf, memberships } from '../../functions/src/households/store';
import { auth, db } from '../../functions/src/shared/firebase';
import { randomId } from '../../functions/src/shared/ids';
import { savedPlan } from '../support/billing';
import { billInput } from '../support/bills';
import { newEstate } from '../support/estate';
import { newPlate } from '../support/parking';
import { newPhone } from '../support/people';
import { addProduct } from '../support/shop';
import { voteInput } from '../support/votes';

const times = (length, make) => Array.from({ length }, (_, index) => make(index));
const each = (all, work) => pMap(all, work, { concurrency: 20 });

const profile = {
  nickname: 'Resident',
  avatarId: null,
  privacyVersion,
  privacyAcceptedAt: 0,
  createdAt: 0,
};

/** Two residents to a flat, all stored in one commit, since signing them up would take longest. */
async function addHomes(estateId, count) {
  const batch = db.batch();
  const identities = [];
  const homes = times(count, (index) => {
    const address = { building: String(1 + (index % 4)), unit: String(101 + index) };
    const home = { estateId, householdId: householdIdOf(estateId, address), ...address };
    const userIds = [randomId(), randomId()];
    for (const userId of userIds) {
      const id = membershipIdOf(home.householdId, userId);
      const owned = { ...home, relation: 'owner' };
      const phone = newPhone();
      const applicant = { id, userId, applicantName: 'Resident', phone, createdAt: 0 };
      identities.push({ uid: userId, phoneNumber: phone });
      batch
        .create(users.doc(userId), { ...profile, id: userId, phone })
        .create(accessOf(userId), withHome(noAccess, { ...owned, since: 0, historyFrom: 0 }))
        .create(memberships.doc(id), { ...owned, ...applicant, status: 'active', ended: null });
    }
    return { ...home, userIds };
  });
  register(batch, estateId, homes);
  await batch.commit();
  for (const some of inChunks(identities, 1000)) await auth.importUsers(some);
  return homes;
}

/** There are fewer spaces than cars, so the car park fills up. Two cars in three are visitors'. */
async function addCarPark(estateId, office, homes, now) {
  const cars = times(homes.length / 2, (index) => ({
    plate: newPlate(),
    home: index % 3 === 0 ? homes[index] : null,
    ownerId: index % 3 === 0 ? homes[index].userIds[0] : null,
    inside: false,
    restsUntil: 0,
  }));
  const gateIds = times(12, randomId);
  const spaces = Math.ceil(cars.length / 3);
  await office('parking', 'configure', { estateId, spaces, ...defaultTariff });
  await each(gateIds, (gateId) =>
    office('parking', 'saveGate', { estateId, gateId, name: 'Lane' }),
  );
  await each(cars, async ({ plate, home }) => {
    if (!home) return;
    await performAs(home.userIds[0], now)('parking', 'addVehicle', { ...home, plate });
    await office('parking', 'approveVehicle', { ...home, plate });
  });
  return { cars, gateIds };
}

async function addShop(estate) {
  const merchant = await estate.addMerchant();
  const products = [];
  for (const priceFen of [350, 1990, 4999]) {
    const product = await addProduct(merchant, { priceFen, stockChange: 15 });
    products.push({ ...product, supplied: product.stockChange });
  }
  return { merchantId: merchant.uid, phone: merchant.phone, products };
}

async function addVote(estate, office, terms, savedAt) {
  const vote = voteInput(estate, { ...terms, timed: true });
  await office('votes', 'saveDraft', vote);
  await office('votes', 'open', { ...vote, savedAt });
  return { ...vote, kept: [] };
}

/** An estate on the eve of its month, with a bill for each home and its votes scheduled. */
export async function foundSimulatedEstate({ households, voteTerms, now }) {
  const estate = await newEstate();
  const { estateId, manager } = estate;
  const office = manager.at(now);
  const homes = await addHomes(estateId, households);
  const dueDate = addDays(dayOf(now), 10);
  const [carPark, shops, votes, plans] = await Promise.all([
    addCarPark(estateId, office, homes, now),
    Promise.all(times(3, () => addShop(estate))),
    each(voteTerms, (terms) => addVote(estate, office, terms, now)),
    each(['1', '2'], (building) => savedPlan(estate, { basis: 'fixed', buildings: [building] })),
    each(homes, (home) => office('bills', 'issue', billInput(home, 23_456, { dueDate }))),
  ]);
  const planIds = plans.map(({ planId }) => planId);
  return { estateId, managerId: manager.uid, homes, shops, votes, planIds, ...carPark };
}
