import { beforeEach, expect, test } from 'vitest';
import { foundEstate } from '../../functions/src/households/estates';
import { refuseIfLastManager } from '../../functions/src/households/team';
import { db } from '../../functions/src/shared/firebase';
import { newEstate, stored } from '../support/estate';
import { newPerson, newPhone } from '../support/people';
import { outcome } from './permissions';

let estate, estateId, manager;
beforeEach(async () => {
  estate = await newEstate();
  ({ estateId, manager } = estate);
});

const by = (person, operation, input = {}) =>
  person.call('households', operation, { estateId, language: 'en', ...input });

test('someone appointed by phone can work on first sign-in, until the moment of removal', async () => {
  const phone = newPhone();
  await by(manager, 'appoint', { phone: phone.slice(3), duty: 'clerk' });
  expect(await by(manager, 'team')).toMatchObject([
    { id: manager.uid, duty: 'manager' },
    { phone, duty: 'clerk', hasSignedIn: false },
  ]);

  const clerk = await newPerson('Wu', phone);
  const work = () => outcome(by(clerk, 'add', { building: '1', unit: '101' }));
  expect(await work()).toBe('ok');
  await by(manager, 'dismiss', { userId: clerk.uid });
  expect(await work()).toBe('notAllowed');
});

test("a manager cannot remove another estate's staff", async () => {
  const other = await newEstate();
  await by(manager, 'dismiss', { userId: other.manager.uid });
  expect((await stored(`access/${other.manager.uid}`)).estates[other.estateId].duty).toBe(
    'manager',
  );
});

test('the last manager can be neither removed, nor demoted, nor deleted', async () => {
  const deleting = async () =>
    outcome(refuseIfLastManager(manager.uid, await stored(`access/${manager.uid}`)));
  await estate.addStaff('clerk');
  expect(await outcome(by(manager, 'dismiss', { userId: manager.uid }))).toBe('lastManager');
  expect(await outcome(by(manager, 'appoint', { phone: manager.phone, duty: 'clerk' }))).toBe(
    'lastManager',
  );
  expect(await deleting()).toBe('lastManager');

  const second = await estate.addStaff('manager');
  expect(await deleting()).toBe('ok');
  const dismiss = (actor, { uid }) =>
    outcome(actor.at()('households', 'dismiss', { estateId, userId: uid }));
  const outcomes = await Promise.all([dismiss(manager, second), dismiss(second, manager)]);
  expect(outcomes.filter((code) => code === 'ok')).toHaveLength(1);
});

test('a renamed estate is found by its new name, and its old name is free', async () => {
  const settings = {
    name: `New ${estate.name}`,
    city: 'Hangzhou',
    officePhone: '０５７１-5550 0101',
    officeHours: '',
  };
  await by(manager, 'editEstate', settings);
  expect(await stored(`estates/${estateId}`)).toMatchObject({
    searchName: settings.name.toLowerCase(),
    officePhone: '0571-5550 0101',
  });

  const found = (name) =>
    foundEstate({ ...settings, name, managerPhone: newPhone(), language: 'en' }, Date.now());
  expect(await found(settings.name)).toMatchObject({ estateId, existed: true });
  expect(await found(estate.name)).toMatchObject({ existed: false });
  expect(await outcome(by(manager, 'editEstate', { ...settings, name: estate.name }))).toBe(
    'estateNameTaken',
  );
});

test("the audit log pages through entries of one instant, with today's names", async () => {
  const [clerk, now] = [await estate.addStaff('clerk'), Date.now()];
  for (let unit = 1; unit <= 31; unit++)
    await clerk.at(now)('households', 'add', { estateId, building: '1', unit: String(unit) });
  await by(manager, 'dismiss', { userId: clerk.uid });
  await db.doc(`users/${clerk.uid}`).update({ nickname: 'Wu' });

  const first = await by(manager, 'auditLog', { actorId: null, after: null });
  const second = await by(manager, 'auditLog', { actorId: null, after: first.entries.at(-1) });
  expect([first.hasMore, second.hasMore]).toEqual([true, false]);
  expect(new Set([...first.entries, ...second.entries].map(({ id }) => id)).size).toBe(32);
  expect(first.entries[0]).toMatchObject({
    action: 'households.dismiss',
    actorName: 'Manager',
    personName: 'Wu',
  });

  await db.doc(`users/${clerk.uid}`).delete();
  expect(
    (await by(manager, 'auditLog', { actorId: manager.uid, after: null })).entries,
  ).toMatchObject([{ personName: null }]);
});
