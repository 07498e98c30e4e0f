import { appoint } from '../../dev/demo/enrolment';
import { newEstate } from './estate';
import { newClient, newPerson } from './people';

export const office = ['clerk', 'manager'];
export const staff = ['guard', ...office];
/** `member` lives in the household that a table's documents belong to; `neighbour` in another building. */
export const residents = ['member', 'neighbour'];
export const signedIn = [
  'noMembership',
  'pending',
  ...residents,
  'removed',
  ...staff,
  'dismissed',
  'merchant',
  'otherEstateStaff',
  'otherEstateResident',
];
export const everyone = ['signedOut', ...signedIn];

/** One of every kind of person, around one household. */
export async function newCast() {
  const [estate, otherEstate] = await Promise.all([newEstate(), newEstate()]);
  const { estateId, manager } = estate;
  const household = await estate.addHousehold('1');
  const arriving = {
    signedOut: newClient(),
    noMembership: newPerson(),
    pending: estate.addApplicant(household),
    member: estate.addResident(household),
    neighbour: estate.addHousehold('2').then(estate.addResident),
    removed: estate.addResident(household),
    guard: estate.addStaff('guard'),
    clerk: estate.addStaff('clerk'),
    manager,
    dismissed: estate.addStaff('manager'),
    merchant: estate.addMerchant(),
    otherEstateStaff: otherEstate.manager,
    otherEstateResident: otherEstate.addResident(),
  };
  const people = Object.fromEntries(
    await Promise.all(everyone.map(async (name) => [name, await arriving[name]])),
  );

  // These two keep the tokens that they had before.
  await manager.at()('households', 'removeMember', { ...people.removed.approval, reason: '' });
  await appoint(people.dismissed.uid, estateId, { duty: null });

  return {
    ...people,
    estate,
    otherEstate,
    household,
    estateId,
    householdId: household.householdId,
  };
}
