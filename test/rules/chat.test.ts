import {
  doc,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { muteIdOf, parseRoomId, roomIdOf } from '../../domain/chat';
import { db } from '../../functions/src/shared/firebase';
import { randomId } from '../../functions/src/shared/ids';
import { markOf, messageBatch } from '../../src/services/outbox/messageWrites';
import { everyone, office, residents } from '../support/cast';
import {
  asPicture,
  buildingRoom,
  directRoom,
  estateRoom,
  messageFrom,
  pathOf,
  reportMessage,
  send,
} from '../support/chat';
import { stored } from '../support/estate';
import { storedPicture } from '../support/files';
import { describeRules, isAllowed, readableBy } from './table';

const rooms = {
  estate: ({ member }) => estateRoom(member),
  building: ({ member }) => buildingRoom(member),
  direct: ({ member, neighbour }) => directRoom(member, neighbour),
};

const messageIn = (roomOf) => async (people) => ({
  path: pathOf(await send(people.member, await roomOf(people))),
  // On its own, without taking its slot.
  create: messageFrom(people.member, { sentAt: serverTimestamp(), slot: '0' }),
  update: { hidden: true },
});

const ownDocument = (collection, contentOf) => ({
  allow: { get: ['member'], create: ['member'], update: ['member'] },
  async sample(people) {
    const path = `${collection}/${people.member.uid}`;
    await setDoc(doc(people.member.db, path), contentOf(people), { merge: true });
    return { path, create: contentOf(people) };
  },
});

const useOfSlot = { message: 'any', usedAt: serverTimestamp() };
const secondsAgo = (seconds) => new Date(Date.now() - seconds * 1000);

const cast = describeRules({
  'messages of the estate': { allow: readableBy(residents), sample: messageIn(rooms.estate) },
  'messages of a building': { allow: readableBy(['member']), sample: messageIn(rooms.building) },
  'direct messages': {
    allow: readableBy(['member']),
    sample: messageIn(async ({ estate, member }) => directRoom(member, await estate.addResident())),
  },
  rooms: {
    allow: { get: residents },
    sample: async (people) => ({ path: `rooms/${await rooms.direct(people)}` }),
  },
  knocks: {
    allow: readableBy(['neighbour']),
    async sample({ estateId, member, neighbour }) {
      const { roomId } = await send(member, await directRoom(member, neighbour));
      const path = `knocks/${roomId}_${member.uid}`;
      return {
        path,
        create: { ...(await stored(path)), sentAt: serverTimestamp() },
        filters: [where('estateId', '==', estateId), where('recipientId', '==', neighbour.uid)],
        update: { sentAt: serverTimestamp() },
      };
    },
  },
  sendSlots: {
    allow: { ...readableBy(['member']), create: ['member'], update: ['member'] },
    async sample({ member }) {
      const path = `users/${member.uid}/sendSlots/58`;
      await db.doc(path).set({ message: 'any', usedAt: secondsAgo(61) });
      return { path, create: useOfSlot, update: useOfSlot };
    },
  },
  chatMarks: ownDocument('chatMarks', ({ member }) => markOf(estateRoom(member), { readAt: 1 })),
  blocks: ownDocument('blocks', () => ({ blockedIds: ['someone'] })),
  reports: {
    allow: readableBy(office),
    async sample({ estateId, member, neighbour }) {
      const { reportId } = await reportMessage(member, await send(neighbour, estateRoom(member)));
      return { path: `reports/${reportId}`, filters: [where('estateId', '==', estateId)] };
    },
  },
  mutes: {
    allow: { get: ['member', ...office] },
    async sample({ estateId, member }) {
      const path = `mutes/${muteIdOf(estateId, member.uid)}`;
      await db.doc(path).set({ estateId, userId: member.uid, until: 1 });
      return { path };
    },
  },
});

const freeSlot = ({ uid }, slot) => db.doc(`users/${uid}/sendSlots/${slot}`).delete();

/** In a slot that is free, so that a refusal is never for sending too much. */
async function sends(person, roomId, { slot = '59', ...fields } = {}) {
  await freeSlot(person, slot);
  return isAllowed(send(person, roomId, { slot, ...fields }));
}

test.each([
  ['estate', residents],
  ['building', ['member']],
  ['direct', residents],
])('who may send in a room of kind %s', async (kind, allowed) => {
  const roomId = await rooms[kind](cast());
  const answers = await Promise.all(everyone.map((name) => sends(cast()[name], roomId)));
  expect(everyone.filter((_, index) => answers[index])).toEqual(allowed);
});

test.each([
  ['2,000 Chinese characters', true, { text: '邻'.repeat(2000) }],
  ['2,000 emoji', true, { text: '😀'.repeat(2000) }],
  ['2,001 characters', false, { text: 'a'.repeat(2001) }],
  ['2,001 emoji', false, { text: '😀'.repeat(2001) }],
  ['no content', false, { text: '' }],
  ['text that is a list', false, { text: ['a'] }],
  ['a forged nickname', false, { nickname: 'The office' }],
  ['a forged avatar', false, { avatarId: randomId() }],
  ['a forged building', false, { building: '2' }],
  ['a forged time', false, { sentAt: Timestamp.fromMillis(1) }],
  ['hidden set', false, { hidden: true }],
  ['takenBack set', false, { takenBack: true }],
  ['a field of its own', false, { imageUrl: 'elsewhere' }],
  ['an id that could not be reported', false, { id: 'no such id as this' }],
  ['a slot beyond the sixtieth', false, { slot: '60' }],
  ['a slot under a second spelling', false, { slot: '07' }],
])('a message with %s: allowed is %s', async (_, allowed, fields) => {
  const { member } = cast();
  expect(await sends(member, estateRoom(member), fields)).toBe(allowed);
});

test("a message needs a slot to itself, and its sender's own name", async () => {
  const { member, neighbour } = cast();
  const roomId = estateRoom(member);
  const id = randomId();
  const at = (messageId) => doc(member.db, pathOf({ roomId, messageId }));
  const message = messageFrom(member, { sentAt: serverTimestamp(), slot: '57' });
  const batch = () => messageBatch(member.db, parseRoomId(roomId), { ...message, id });
  await freeSlot(member, '57');

  expect(await isAllowed(setDoc(at(id), message))).toBe(false);
  expect(await isAllowed(batch().set(at(randomId()), message).commit())).toBe(false);
  expect(
    await isAllowed(
      batch()
        .set(at(id), { ...message, senderId: neighbour.uid })
        .commit(),
    ),
  ).toBe(false);
  expect(await isAllowed(batch().commit())).toBe(true);
  expect(await sends(member, roomId, { id, text: 'Rewritten' })).toBe(false);
});

test("a picture must be the sender's own upload for chat", async () => {
  const { member, neighbour } = cast();
  const sendsFile = (file) => sends(member, estateRoom(member), asPicture(file));
  const own = await storedPicture(member, 'chat');
  expect(await sendsFile(await storedPicture(neighbour, 'chat'))).toBe(false);
  expect(await sendsFile(await storedPicture(member, 'ticket'))).toBe(false);
  expect(await sendsFile({ ...own, id: randomId() })).toBe(false);
  expect(await sendsFile({ ...own, height: 1e9 })).toBe(false);
  expect(await sends(member, await directRoom(member, neighbour), asPicture(own))).toBe(true);
});

test('a picture cannot be one that was withdrawn, or come with text', async () => {
  const { member } = cast();
  const own = await storedPicture(member, 'chat');
  expect(await sends(member, estateRoom(member), { ...asPicture(own), text: 'Look' })).toBe(false);
  await db.doc(`files/${own.id}`).update({ state: 'withdrawn' });
  expect(await sends(member, estateRoom(member), asPicture(own))).toBe(false);
});

test('a mute stops messages until it runs out', async () => {
  const { estateId, neighbour } = cast();
  async function sendsIfMutedUntil(until) {
    await db.doc(`mutes/${muteIdOf(estateId, neighbour.uid)}`).set({ until });
    return sends(neighbour, estateRoom(neighbour));
  }
  const answers = [await sendsIfMutedUntil(Date.now() + 60_000), await sendsIfMutedUntil(1)];
  expect(answers).toEqual([false, true]);
});

test.each(['building_ESTATE_1_more', 'group_ESTATE_UID_other', 'direct_ESTATE_UID_other_more'])(
  'there is no room %s',
  async (pattern) => {
    const { estateId, member } = cast();
    const roomId = pattern.replace('ESTATE', estateId).replace('UID', member.uid);
    expect(await isAllowed(getDocFromServer(doc(member.db, 'rooms', roomId)))).toBe(false);
  },
);

test('a slot names its message as text', async () => {
  const { member } = cast();
  await freeSlot(member, '56');
  const slot = doc(member.db, `users/${member.uid}/sendSlots/56`);
  expect(await isAllowed(setDoc(slot, { ...useOfSlot, message: ['any'] }))).toBe(false);
});

describe('a knock', () => {
  async function knocks(roomId, { knockId = '', ...change } = {}) {
    const { estateId, member } = cast();
    const [messageId, senderId] = [randomId(), member.uid];
    const [, , first = 'none', second] = roomId.split('_');
    const recipientId = first === senderId ? second : first;
    const knock = { estateId, roomId, messageId, senderId, recipientId, sentAt: serverTimestamp() };
    await freeSlot(member, '55');
    const message = messageFrom(member, { id: messageId, slot: '55' });
    const batch = messageBatch(member.db, parseRoomId(roomId), message);
    const ref = doc(member.db, 'knocks', knockId || `${roomId}_${senderId}`);
    return isAllowed(batch.set(ref, { ...knock, ...change }).commit());
  }

  test.each([
    ['with its message', true, {}],
    ['under an id of its own', false, { knockId: randomId() }],
    ['for someone outside the room', false, { recipientId: 'other' }],
  ])('%s: allowed is %s', async (_, allowed, change) => {
    expect(await knocks(await rooms.direct(cast()), change)).toBe(allowed);
  });

  test("cannot come with a message in a building's room", async () => {
    expect(await knocks(rooms.building(cast()))).toBe(false);
  });

  test('is not read by a recipient who has left', async () => {
    const { estateId, removed } = cast();
    const { path } = await db.collection('knocks').add({ estateId, recipientId: removed.uid });
    expect(await isAllowed(getDocFromServer(doc(removed.db, path)))).toBe(false);
  });
});

test('the 61st message of a minute is refused, until a slot has rested', async () => {
  const sender = await cast().estate.addResident();
  const roomId = estateRoom(sender);
  const sendsInFirstSlot = () => isAllowed(send(sender, roomId, { slot: '0' }));
  await Promise.all(Array.from({ length: 60 }, () => send(sender, roomId)));
  expect(await sendsInFirstSlot()).toBe(false);

  const slot = db.doc(`users/${sender.uid}/sendSlots/0`);
  await slot.update({ usedAt: secondsAgo(45) });
  expect(await sendsInFirstSlot()).toBe(false);
  await slot.update({ usedAt: secondsAgo(61) });
  for (const forged of [{ usedAt: secondsAgo(61) }, { message: 'a'.repeat(161) }, { note: 1 }]) {
    expect(await isAllowed(setDoc(doc(sender.db, slot.path), { ...useOfSlot, ...forged }))).toBe(
      false,
    );
  }
  expect(await sendsInFirstSlot()).toBe(true);
});

test('a direct message needs an opened room, and a neighbour who has not blocked or left', async () => {
  const { estate, estateId, neighbour } = cast();
  const peer = await estate.addResident();
  const roomId = roomIdOf({ kind: 'direct', estateId, memberIds: [neighbour.uid, peer.uid] });
  const block = (blockedIds) => setDoc(doc(peer.db, `blocks/${peer.uid}`), { blockedIds });
  expect(await sends(neighbour, roomId)).toBe(false);

  await directRoom(neighbour, peer);
  await block([neighbour.uid]);
  expect(await sends(neighbour, roomId)).toBe(false);
  expect(await sends(neighbour, estateRoom(peer))).toBe(true);
  expect((await stored(`chatMarks/${neighbour.uid}`)).rooms, 'still listed').toHaveProperty(roomId);
  await block([]);
  expect(await sends(neighbour, roomId)).toBe(true);

  await peer.at()('households', 'leave', { householdId: peer.householdId });
  expect([await sends(neighbour, roomId), await sends(peer, roomId)]).toEqual([false, false]);
});

test.each([
  ['blocks', 'of 101 people', () => ({ blockedIds: Array.from({ length: 101 }, randomId) })],
  ['blocks', 'of a path', () => ({ blockedIds: ['a/b'] })],
  ['blocks', 'of an empty id', () => ({ blockedIds: [''] })],
  ['blocks', 'of an id with a space', () => ({ blockedIds: ['a b'] })],
  ['blocks', 'with a nickname', () => ({ blockedIds: [], nickname: 'Chen' })],
  [
    'chatMarks',
    'of another building',
    ({ neighbour }) => markOf(buildingRoom(neighbour), { readAt: 1 }),
  ],
  ['chatMarks', 'with text', ({ member }) => markOf(estateRoom(member), { readAt: 'now' })],
  [
    'chatMarks',
    'with a field of their own',
    ({ member }) => markOf(estateRoom(member), { note: 1 }),
  ],
  [
    'chatMarks',
    'with text for when one wrote',
    ({ member }) => markOf(estateRoom(member), { wroteAt: 'now' }),
  ],
  [
    'chatMarks',
    'with a field beside the rooms',
    ({ member }) => ({ ...markOf(estateRoom(member), { readAt: 1 }), note: 1 }),
  ],
  [
    'chatMarks',
    'of a room with an overlong id',
    ({ member }) => markOf(`direct_${member.estateId}_${member.uid}_${'x'.repeat(80)}`, {}),
  ],
  [
    'chatMarks',
    'of a second room in the same write',
    ({ member }) => ({ roomId: estateRoom(member), rooms: { [estateRoom(member)]: {}, more: {} } }),
  ],
])('%s %s are refused', async (collection, _, contentOf) => {
  const { member } = cast();
  await db.doc(`${collection}/${member.uid}`).delete();
  const write = setDoc(doc(member.db, collection, member.uid), contentOf(cast()));
  expect(await isAllowed(write)).toBe(false);
});

test('a mark for a 3,001st room is refused', async () => {
  const { neighbour } = cast();
  const path = `chatMarks/${neighbour.uid}`;
  await db.doc(path).set({ rooms: { ...Array(3000).fill(0) } });
  const mark = markOf(estateRoom(neighbour), { readAt: 1 });
  const allowed = await isAllowed(setDoc(doc(neighbour.db, path), mark, { merge: true }));
  await db.doc(path).delete();
  expect(allowed).toBe(false);
});
