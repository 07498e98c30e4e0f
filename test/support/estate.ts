import './stack';
import { appoint, apply } from '../../dev/demo/enrolment';
import { foundEstate } from '../../functions/src/households/estates';
import { db } from '../../functions/src/shared/firebase';
import { randomId } from '../../functions/src/shared/ids';
import { newPerson } from './people';

/** A stored document, read past the rules. */
export const stored = async (path) => (await db.doc(path).get()).data();

export const storedWhere = async (collection, field, value) =>
  (await db.collection(collection).where(field, '==', value).get()).docs.map((doc) => doc.data());

/** An estate of a test's own, so tests share nothing and nothing needs clearing. */
export async function newEstate() {
  const name = `Court ${randomId().slice(0, 6)}`;
  const manager = await newPerson('Manager');
  const office = { officePhone: '0571 5550 0100', officeHours: '9:00–17:00' };
  const { estateId } = await foundEstate(
    { name, city: 'Hangzhou', ...office, managerPhone: manager.phone, language: 'en' },
    Date.now(),
  );
  await manager.refreshToken();
  let units = 100;

  async function addHousehold(building = '1', unit = String(++units)) {
    const { householdId } = await manager.at()('households', 'add', { estateId, building, unit });
    return { estateId, householdId, building, unit };
  }

  async function addApplicant(household?, { nickname = 'Neighbour', relation = 'owner' } = {}) {
    const home = household ?? (await addHousehold());
    const { building, unit, householdId } = home;
    const person = await newPerson(nickname);
    const approval = await apply(person.uid, {
      estateId,
      building,
      unit,
      relation,
      applicantName: `Applicant ${nickname}`,
    });
    return { ...person, ...approval, householdId, building, unit, approval };
  }

  async function addResident(household?, options?) {
    const resident = await addApplicant(household, options);
    await manager.at()('households', 'approve', resident.approval);
    await resident.refreshToken();
    return resident;
  }

  async function addWorker(nickname, standing) {
    const person = await newPerson(nickname);
    await appoint(person.uid, estateId, standing);
    await person.refreshToken();
    return person;
  }

  async function addMerchant(shopName = 'Corner Shop') {
    const person = await newPerson('Merchant');
    const appointment = { estateId, phone: person.phone, name: shopName, language: 'en' };
    await manager.at()('shop', 'appointMerchant', appointment);
    await person.refreshToken();
    return { ...person, estateId, merchantId: person.uid };
  }

  return {
    estateId,
    name,
    manager,
    addHousehold,
    addApplicant,
    addResident,
    addStaff: (duty) => addWorker(duty, { duty }),
    addMerchant,
  };
}
