import { signInWithCustomToken } from 'firebase/auth';
import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { expect, test, vi } from 'vitest';
import { runJob } from '../../dev/perform';
import { hourMs, minuteMs } from '../../domain/dates';
import { auth } from '../../functions/src/shared/firebase';
import { codeFor } from '../support/codes';
import { newEstate, stored, storedWhere } from '../support/estate';
import { fetchFile, storedPicture } from '../support/files';
import { newClient, newPerson, newPhone } from '../support/people';
import { outcome } from './permissions';

async function signInAs(phone, now = Date.now() + 2 * minuteMs) {
  const client = newClient();
  const input = { phone, code: await codeFor(phone, now), language: 'en', privacyVersion: 1 };
  const { token, newcomer } = await client.call('accounts', 'signIn', input);
  return { uid: (await signInWithCustomToken(client.auth, token)).user.uid, newcomer };
}

test('a new avatar withdraws the old one, and nobody can wear the picture of another', async () => {
  const [person, other] = await Promise.all([newPerson(), newPerson()]);
  const [first, second, foreign] = await Promise.all(
    [person, person, other].map(async (owner) => (await storedPicture(owner, 'avatar')).id),
  );
  const wear = (avatarId) => outcome(person.call('accounts', 'setAvatar', { avatarId }));
  expect([await wear(first), await wear(second), await wear(second), await wear(foreign)]).toEqual([
    'ok',
    'ok',
    'ok',
    'fileGone',
  ]);
  expect([(await fetchFile(first)).status, (await fetchFile(second)).status]).toEqual([404, 200]);
  expect((await stored(`users/${person.uid}`)).avatarId).toBe(second);
});

test('a new number takes over the account, the office sees it, and the old one is free', async () => {
  const resident = await (await newEstate()).addResident();
  const phone = newPhone();
  await resident.call('accounts', 'changePhone', { phone, code: await codeFor(phone) });

  expect((await stored(`memberships/${resident.membershipId}`)).phone).toBe(phone);
  expect((await signInAs(phone)).uid).toBe(resident.uid);
  expect((await signInAs(resident.phone)).newcomer).toBe(true);
});

test("a number cannot be taken without its code, or from another person's account", async () => {
  const [person, other] = await Promise.all([newPerson(), newPerson()]);
  const change = (phone, code) => outcome(person.call('accounts', 'changePhone', { phone, code }));
  expect(await change(newPhone(), await codeFor(person.phone))).toBe('codeExpired');
  expect(await change(other.phone, await codeFor(other.phone))).toBe('phoneTaken');
  expect((await stored(`users/${person.uid}`)).phone).toBe(person.phone);
});

test('a download has plain times, and the audit entries without the other person', async () => {
  const { estateId, manager } = await newEstate();
  const clerk = await newPerson();
  const appointment = { estateId, phone: clerk.phone, duty: 'clerk', language: 'en' };
  await manager.at()('households', 'appoint', appointment);
  const acceptance = { privacyVersion: 2, privacyAcceptedAt: serverTimestamp() };
  await updateDoc(doc(clerk.db, `users/${clerk.uid}`), acceptance);

  const [managers, clerks] = await Promise.all(
    [manager, clerk].map((person) => person.at()('accounts', 'exportData', {})),
  );
  const entry = { estateId, action: 'households.appoint', at: expect.any(Number) };
  expect(managers.actionsAsStaff).toContainEqual(entry);
  expect(clerks.actionsOfStaff).toEqual([
    { ...entry, details: { userId: clerk.uid, duty: 'clerk' } },
  ]);
  expect(clerks.profile.privacyAcceptedAt).toEqual(expect.any(Number));
});

test('deleting an account needs a fresh code for its own number', async () => {
  const person = await newPerson();
  const code = await codeFor(newPhone());
  expect(await outcome(person.call('accounts', 'deleteAccount', { code }))).toBe('codeExpired');
  expect(await stored(`access/${person.uid}`)).toBeDefined();
});

test("an estate's last manager cannot delete their account, and keeps their code", async () => {
  const { manager, addStaff } = await newEstate();
  const input = { code: await codeFor(manager.phone) };
  expect(await outcome(manager.call('accounts', 'deleteAccount', input))).toBe('lastManager');
  await addStaff('manager');
  expect(await outcome(manager.call('accounts', 'deleteAccount', input))).toBe('ok');
});

test('a deletion that is cut off ends its sessions at once, frees the number, and is finished later', async () => {
  const resident = await (await newEstate()).addResident();
  const { uid, phone } = resident;
  const code = await codeFor(phone);
  const cut = vi.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('Cut off'));
  await resident.at()('accounts', 'deleteAccount', { code });
  cut.mockRestore();

  expect(await stored(`users/${uid}`)).toBeDefined();
  expect(await outcome(resident.call('accounts', 'exportData', {}))).toBe('signedOut');
  const stranger = await signInAs(phone);
  expect([stranger.newcomer, stranger.uid === uid]).toEqual([true, false]);

  await runJob('finishErasures', Date.now() + 2 * hourMs);
  expect([await stored(`users/${uid}`), await stored(`erasures/${uid}`)]).toEqual([
    undefined,
    undefined,
  ]);
  expect((await auth.getUserByPhoneNumber(phone)).uid).toBe(stranger.uid);
});

test('a deletion erases the account by itself once the call has answered', async () => {
  const { uid, phone, call } = await (await newEstate()).addResident();
  await call('accounts', 'deleteAccount', { code: await codeFor(phone) });
  await expect.poll(() => stored(`users/${uid}`), { timeout: 20_000 }).toBeUndefined();
  await expect(auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  await expect.poll(() => storedWhere('followUps', 'subjectId', uid)).toEqual([]);
});
