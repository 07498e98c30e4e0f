import { doc, serverTimestamp, updateDoc, where } from 'firebase/firestore';
import { FieldValue } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { db } from '../../functions/src/shared/firebase';
import { storedWhere } from '../support/estate';
import { newPhone } from '../support/people';
import { describeRules, isAllowed, readableBy, serverOnly } from './table';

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
  erasures: serverOnly('erasures'),
  followUps: serverOnly('followUps'),
  audit: {
    allow: readableBy(['manager']),
    async sample({ estateId }) {
      const [entry] = await storedWhere('audit', 'estateId', estateId);
      return { path: `audit/${entry.id}`, filters: [where('estateId', '==', estateId)] };
    },
  },
});

const accepting = (privacyVersion) => ({ privacyVersion, privacyAcceptedAt: serverTimestamp() });

test.each([
  ['a nickname of 24 Chinese characters', { nickname: '林'.repeat(24) }, true],
  ['a nickname of 24 emoji', { nickname: '🌳'.repeat(24) }, true],
  ['a newer privacy statement', accepting(2), true],
  ['a backdated acceptance', { privacyVersion: 3, privacyAcceptedAt: 1 }, false],
  ['an older privacy statement', accepting(0), false],
  ['a version that is not whole', accepting(2.5), false],
  ['a role beside an acceptance', { ...accepting(2), role: 'staff' }, false],
  ['a nickname of 25 characters', { nickname: 'x'.repeat(25) }, false],
  ['a blank nickname', { nickname: '  ' }, false],
  ['a nickname that is no text', { nickname: 7 }, false],
  ['a phone number', { phone: '+8613800138000' }, false],
  ['a role', { role: 'staff' }, false],
])('the owner of a profile writing %s', async (_, change, allowed) => {
  const { db: client, uid } = cast().neighbour;
  await db.doc(`users/${uid}`).update({ privacyVersion: 1, role: FieldValue.delete() });
  expect(await isAllowed(updateDoc(doc(client, 'users', uid), change))).toBe(allowed);
});
