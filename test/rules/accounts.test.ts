import { doc, serverTimestamp, updateDoc, where } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { db } from '../../functions/src/shared/firebase';
import { storedWhere } from '../support/estate';
import { newPhone } from '../support/people';
import { describeRules, isAllowed, readableBy } from './table';

const afterSendingCode =
  (collection) =>
  async ({ signedOut }) => {
    await signedOut.call('accounts', 'sendCode', { phone: newPhone(), language: 'en' });
    return { path: (await db.collection(collection).limit(1).get()).docs[0].ref.path };
  };

const cast = describeRules({
  users: {
    allow: { get: ['member'], update: ['member'] },
    sample: ({ member }) => ({ path: `users/${member.uid}`, update: { nickname: 'Lin' } }),
  },
  access: {
    allow: { get: ['member'] },
    sample: ({ member }) => ({ path: `access/${member.uid}` }),
  },
  challenges: { allow: {}, sample: afterSendingCode('challenges') },
  allowances: { allow: {}, sample: afterSendingCode('allowances') },
  audit: {
    allow: readableBy(['manager']),
    async sample({ estateId }) {
      const [entry] = await storedWhere('audit', 'estateId', estateId);
      return { path: `audit/${entry.id}`, filters: [where('estateId', '==', estateId)] };
    },
  },
});

test.each([
  ['a nickname of 24 Chinese characters', { nickname: '林'.repeat(24) }, true],
  ['a nickname of 24 emoji', { nickname: '🌳'.repeat(24) }, true],
  ['a newer privacy statement', { privacyVersion: 2, privacyAcceptedAt: serverTimestamp() }, true],
  ['a backdated acceptance', { privacyVersion: 3, privacyAcceptedAt: 1 }, false],
  ['a nickname of 25 characters', { nickname: 'x'.repeat(25) }, false],
  ['a blank nickname', { nickname: '  ' }, false],
  ['a nickname that is no text', { nickname: 7 }, false],
  ['a phone number', { phone: '+8613800138000' }, false],
  ['a role', { role: 'staff' }, false],
])('the owner of a profile writing %s', async (_, change, allowed) => {
  const { db: client, uid } = cast().member;
  expect(await isAllowed(updateDoc(doc(client, 'users', uid), change))).toBe(allowed);
});
