import { doc, getDocFromServer, setDoc } from 'firebase/firestore';
import { beforeAll, expect, test } from 'vitest';
import { runJob } from '../../dev/perform';
import { dayMs, hourMs, minuteMs } from '../../domain/dates';
import { chat } from '../../functions/src/chat';
import { db } from '../../functions/src/shared/firebase';
import { randomId } from '../../functions/src/shared/ids';
import { office, residents, signedIn } from '../support/cast';
import {
  asPicture,
  directRoom,
  estateRoom,
  pathOf,
  reportMessage,
  send,
  storedMessages,
  storeHistory,
} from '../support/chat';
import { newEstate, stored } from '../support/estate';
import { fetchFile, storedPicture } from '../support/files';
import { describePermissions, outcome } from './permissions';

const aReport = async ({ member, neighbour }) => ({
  ...(await reportMessage(member, await send(neighbour, estateRoom(member)))),
  hours: 1,
});

describePermissions('chat', {
  openDirect: {
    allow: residents,
    input: ({ estateId, member, neighbour }, caller) => ({
      estateId,
      userId: (caller === member ? neighbour : member).uid,
    }),
  },
  takeBack: { allow: ['member'], input: ({ member }) => send(member, estateRoom(member)) },
  report: {
    allow: ['member'],
    input: async ({ member, neighbour }) => ({
      ...(await send(neighbour, await directRoom(member, neighbour))),
      reason: 'abuse',
    }),
  },
  blockedPeople: { allow: signedIn, input: () => ({}) },
  hide: { allow: office, input: aReport },
  dismiss: { allow: office, input: aReport },
  unmute: { allow: office, input: aReport },
  mute: {
    allow: office,
    input: async ({ estate, member }) => aReport({ member, neighbour: await estate.addResident() }),
  },
});

let estate, manager, ann, bo, roomId;
const newResident = (nickname) => estate.addResident(undefined, { nickname });
const block = (person, ...blockedIds) =>
  setDoc(doc(person.db, `blocks/${person.uid}`), { blockedIds });

beforeAll(async () => {
  estate = await newEstate();
  ({ manager } = estate);
  [ann, bo] = await Promise.all(['Ann', 'Bo'].map(newResident));
  roomId = estateRoom(estate);
});

test('a pair has one room, which shows no more than their cards', async () => {
  const [first, second] = await Promise.all([directRoom(ann, bo), directRoom(bo, ann)]);
  expect(first).toBe(second);
  expect((await stored(`rooms/${first}`)).cards[bo.uid]).toEqual({
    nickname: 'Bo',
    avatarId: null,
    building: '1',
  });
  for (const nobody of [ann, manager, { uid: randomId() }]) {
    expect(await outcome(directRoom(ann, nobody))).toBe('notANeighbour');
  }
});

test('a message can be taken back for two minutes, and its picture goes with it', async () => {
  const picture = await storedPicture(ann, 'chat');
  const message = await send(ann, roomId, asPicture(picture));
  const deadline = (await stored(pathOf(message))).sentAt.toMillis() + 2 * minuteMs;
  const takeBackAt = (time) => outcome(ann.at(time)('chat', 'takeBack', message));

  expect(await takeBackAt(deadline + 1)).toBe('tooLateToTakeBack');
  expect([await takeBackAt(deadline), await takeBackAt(deadline + 1)]).toEqual(['ok', 'ok']);
  expect(await stored(pathOf(message))).toMatchObject({ takenBack: true, picture: null });
  expect((await fetchFile(picture.id)).status).toBe(404);
});

test('a picture that no message shows is deleted, though taking back spares a report', async () => {
  const pictures = await Promise.all([1, 2, 3].map(() => storedPicture(bo, 'chat')));
  const [shown, refused, reported] = pictures.map(asPicture);
  await send(bo, roomId, shown);
  expect(await outcome(send(bo, roomId, { ...refused, hidden: true }))).toBe('permission-denied');
  const message = await send(bo, roomId, reported);
  await reportMessage(ann, message);
  await bo.at()('chat', 'takeBack', message);

  async function servedAfter(days) {
    await runJob('forgetFiles', Date.now() + days * dayMs);
    return Promise.all(pictures.map(async ({ id }) => (await fetchFile(id)).ok));
  }
  expect(await servedAfter(13)).toEqual([true, true, true]);
  expect(await servedAfter(15)).toEqual([true, false, false]);
  expect(await stored(`files/${shown.picture.id}`)).toMatchObject({ forgetAt: null });
  expect(await stored(`fileContents/${refused.picture.id}-full/chunks/000`)).toBeUndefined();
});

test('hidden content is left only where the office can read it', async () => {
  const picture = await storedPicture(bo, 'chat');
  for (const content of [{ text: 'Buy my pills' }, asPicture(picture)]) {
    const message = await send(bo, roomId, content);
    const report = await reportMessage(ann, message);
    await manager.at()('chat', 'hide', report);

    const seen = await getDocFromServer(doc(ann.db, pathOf(message)));
    expect(seen.data()).toMatchObject({ hidden: true, text: '', picture: null });
    expect(await stored(`reports/${report.reportId}`)).toMatchObject({
      status: 'hidden',
      text: content.text,
    });
    expect(await outcome(manager.at()('chat', 'dismiss', report))).toBe('statusChanged');
  }
  expect((await fetchFile(picture.id)).status).toBe(404);
});

test('a dismissed report is opened again only by someone new', async () => {
  const message = await send(bo, roomId);
  const report = await reportMessage(ann, message);
  await manager.at()('chat', 'dismiss', report);
  await reportMessage(ann, message);
  expect((await stored(`reports/${report.reportId}`)).status).toBe('dismissed');

  const cai = await newResident('Cai');
  await reportMessage(cai, message);
  expect(await stored(`reports/${report.reportId}`)).toMatchObject({
    status: 'open',
    reporterIds: [ann.uid, cai.uid],
  });
  const between = await send(bo, await directRoom(ann, bo));
  expect(await outcome(reportMessage(cai, between))).toBe('notAllowed');
});

test('a mute stops every message until it is lifted or runs out', async () => {
  const direct = await directRoom(ann, bo);
  const report = { ...(await reportMessage(ann, await send(bo, roomId))), hours: 1 };
  await manager.at()('chat', 'mute', report);
  for (const room of [roomId, direct])
    expect(await outcome(send(bo, room))).toBe('permission-denied');

  await manager.at()('chat', 'unmute', report);
  expect(await outcome(send(bo, roomId))).toBe('ok');
  await manager.at(Date.now() - hourMs - minuteMs)('chat', 'mute', report);
  expect(await outcome(send(bo, roomId))).toBe('ok');
});

test('the list of blocked people names only neighbours', async () => {
  await block(ann, bo.uid, manager.uid);
  expect(await ann.at()('chat', 'blockedPeople', {})).toEqual([
    { id: bo.uid, nickname: 'Bo', avatarId: null },
    { id: manager.uid, nickname: '', avatarId: null },
  ]);
  await block(ann);
});

test('export gives a person their own words, and erasure leaves none of them', async () => {
  const [nickname, text] = [randomId().slice(0, 20), randomId()];
  const leaver = await newResident(nickname);
  const direct = await directRoom(ann, leaver);
  // More than one page of the erasure.
  await storeHistory([leaver], direct, 501);
  const against = await reportMessage(ann, await send(leaver, direct, { text }));
  const made = await reportMessage(leaver, await send(ann, direct, { text: 'Mine stays' }));
  await manager.at()('chat', 'hide', against);
  await manager.at()('chat', 'mute', { ...against, hours: 1 });
  await Promise.all([block(ann, leaver.uid, 'other'), block(leaver, bo.uid)]);

  const data = await chat.exportData(leaver.uid);
  expect(data.messages).toHaveLength(502);
  expect(data).toMatchObject({ messagesReported: [{ text }], blockedIds: [bo.uid] });
  expect(JSON.stringify(data)).not.toContain('Mine stays');

  await chat.erase(leaver.uid);
  await chat.erase(leaver.uid);
  const everything = async (...names) =>
    JSON.stringify(
      (await Promise.all(names.map((name) => db.collectionGroup(name).get()))).map(({ docs }) =>
        docs.map((each) => [each.id, each.data()]),
      ),
    );
  expect(await everything('messages', 'rooms', 'reports', 'audit')).not.toMatch(
    new RegExp(`${nickname}|${text}`),
  );
  expect(await everything('blocks', 'knocks', 'mutes')).not.toContain(leaver.uid);
  expect(await storedMessages(direct)).toMatchObject([{ text: 'Mine stays' }]);
  expect((await stored(`reports/${made.reportId}`)).reporterIds).toEqual([]);
  expect(await stored(`blocks/${ann.uid}`)).toEqual({ blockedIds: ['other'] });
});
