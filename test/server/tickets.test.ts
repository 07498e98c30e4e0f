import { beforeAll, expect, test } from 'vitest';
import { db } from '../../functions/src/shared/firebase';
import { randomId } from '../../functions/src/shared/ids';
import { tickets } from '../../functions/src/tickets';
import { office } from '../support/cast';
import { newEstate, stored, storedWhere } from '../support/estate';
import { storedPicture } from '../support/files';
import { closedTicket, openTicket, saying, ticketInput } from '../support/tickets';
import { describePermissions, outcome } from './permissions';

async function anOpenTicket({ clerk, household }) {
  const input = ticketInput(household);
  await clerk.at()('tickets', 'openFor', input);
  return { ...saying(input), assigneeId: null };
}
const aClosedTicket = async ({ member }) => ({ ...(await closedTicket(member)), rating: 5 });

describePermissions('tickets', {
  open: { allow: ['member'], input: ({ household }) => ticketInput(household) },
  reply: { allow: ['member'], input: anOpenTicket },
  close: { allow: ['member'], input: anOpenTicket },
  reopen: { allow: ['member'], input: aClosedTicket },
  rate: { allow: ['member'], input: aClosedTicket },
  openFor: { allow: office, input: ({ household }) => ticketInput(household) },
  answer: { allow: office, input: anOpenTicket },
  assign: { allow: office, input: anOpenTicket },
  resolve: { allow: office, input: anOpenTicket },
  colleagues: {
    allow: office,
    reads: true,
    createsOnly: true,
    input: ({ estateId }) => ({ estateId }),
  },
});

let estate, manager;
beforeAll(async () => {
  estate = await newEstate();
  ({ manager } = estate);
});

const ticketOf = ({ ticketId }) => stored(`tickets/${ticketId}`);
const threadOf = ({ ticketId }) => storedWhere('ticketMessages', 'ticketId', ticketId);
const noticesOf = async ({ householdId }) =>
  (await storedWhere('notices', 'householdId', householdId)).map(({ kind }) => kind).sort();
const attempt = (person, operation, input) => outcome(person.at()('tickets', operation, input));

test('a ticket is answered, closed, rated and reopened, and each repeat is harmless', async () => {
  const resident = await estate.addResident();
  const ticket = await openTicket(resident);
  const twice = async (...call) =>
    expect([await attempt(...call), await attempt(...call)]).toEqual(['ok', 'ok']);

  const answer = saying(ticket, 'On our way');
  await twice(manager, 'answer', answer);
  expect(await attempt(manager, 'answer', { ...answer, text: 'Edited' })).toBe('alreadySaved');
  expect(await ticketOf(ticket)).toMatchObject({ status: 'inProgress', answered: true });
  expect(await attempt(resident, 'rate', { ...ticket, rating: 4 })).toBe('statusChanged');

  await twice(manager, 'resolve', ticket);
  await twice(resident, 'rate', { ...ticket, rating: 4 });
  expect(await ticketOf(ticket)).toMatchObject({ status: 'closed', rating: 4 });
  expect(await attempt(resident, 'reply', saying(ticket))).toBe('ticketClosed');

  await twice(resident, 'reopen', ticket);
  expect(await ticketOf(ticket)).toMatchObject({ status: 'open', answered: false, rating: null });
  expect(await threadOf(ticket)).toHaveLength(3);
  expect(await noticesOf(ticket)).toEqual(['ticketAnswered', 'ticketClosed']);
});

test("a ticket keeps up to three of its author's photos", async () => {
  const resident = await estate.addResident();
  const photos = await Promise.all(
    [resident, resident, resident, manager].map((owner) => storedPicture(owner, 'ticket')),
  );
  const ids = photos.map(({ id }) => id);
  const input = ticketInput(resident, { photoIds: ids.slice(0, 3) });
  const open = (change?) => attempt(resident, 'open', { ...input, ...change });

  expect(await open({ photoIds: ids })).toBe('tooManyFiles');
  expect(await open({ photoIds: ids.slice(3) })).toBe('fileGone');
  expect(await open({ text: '漏'.repeat(2001) })).toBe('tooLong');
  expect([await open(), await open(), await open({ photoIds: [] })]).toEqual([
    'ok',
    'ok',
    'alreadySaved',
  ]);
  expect((await ticketOf(input)).photos).toEqual(photos.slice(0, 3));
  expect((await stored(`files/${ids[0]}`)).forgetAt).toBeNull();
});

test('the 21st ticket of a day is refused, and repeats and refusals do not count', async () => {
  const resident = await estate.addResident();
  const first = ticketInput(resident);
  expect(await attempt(resident, 'open', { ...first, photoIds: [randomId()] })).toBe('fileGone');
  await Promise.all([openTicket(resident, first), openTicket(resident, first)]);
  for (let count = 1; count < 20; count++) await openTicket(resident);
  expect(await outcome(openTicket(resident))).toBe('tooOften');
  expect(await attempt(resident, 'open', first)).toBe('ok');
});

test('answers that race a closing never bring the ticket back, or come twice', async () => {
  const resident = await estate.addResident();
  const ticket = await openTicket(resident);
  const answer = saying(ticket);
  const [closed, ...answered] = await Promise.all([
    attempt(resident, 'close', ticket),
    attempt(manager, 'answer', answer),
    attempt(manager, 'answer', answer),
  ]);
  expect([closed, (await ticketOf(ticket)).status]).toEqual(['ok', 'closed']);
  expect(await noticesOf(ticket)).toEqual(answered.includes('ok') ? ['ticketAnswered'] : []);
});

test('only the office can be assigned a ticket', async () => {
  const [resident, guard] = await Promise.all([estate.addResident(), estate.addStaff('guard')]);
  const ticket = await openTicket(resident);
  expect(await manager.at()('tickets', 'colleagues', ticket)).toEqual([
    { id: manager.uid, nickname: 'Manager' },
  ]);
  expect(await attempt(manager, 'assign', { ...ticket, assigneeId: guard.uid })).toBe(
    'notAColleague',
  );
  await manager.at()('tickets', 'assign', { ...ticket, assigneeId: manager.uid });
  expect(await ticketOf(ticket)).toMatchObject({ status: 'inProgress', assigneeName: 'Manager' });
});

test("a move-out closes the last residents' tickets, and nobody else can touch them", async () => {
  const household = await estate.addHousehold();
  const [last, neighbour] = await Promise.all([
    estate.addResident(household),
    estate.addResident(),
  ]);
  const old = await openTicket(last, {}, Date.now() - 1000);
  const depart = (movedOut) =>
    tickets.depart({ ...household, userIds: [], movedOut }, { now: Date.now() });
  await db.doc(`households/${household.householdId}`).update({ historyFrom: Date.now() });
  const next = await estate.addResident(household);
  const fresh = await openTicket(next);

  await depart(false);
  expect((await ticketOf(old)).status).toBe('open');
  await depart(true);
  expect([(await ticketOf(old)).status, (await ticketOf(fresh)).status]).toEqual([
    'closed',
    'open',
  ]);
  expect(await noticesOf(household)).toEqual([]);
  expect(await attempt(next, 'reopen', old)).toBe('notFound');
  expect(await attempt(last, 'reopen', old)).toBe('ticketArchived');
  expect(await attempt(neighbour, 'close', { ...fresh, householdId: neighbour.householdId })).toBe(
    'notFound',
  );
});

test("export gives a person's tickets, and erasure takes their words, photos and name", async () => {
  const [resident, clerk] = await Promise.all([estate.addResident(), estate.addStaff('clerk')]);
  const photoIds = [(await storedPicture(resident, 'ticket')).id];
  const ticket = await openTicket(resident, { text: 'Private', photoIds });
  await resident.at()('tickets', 'reply', saying(ticket, 'Also private'));
  await manager.at()('tickets', 'answer', saying(ticket, 'Noted'));
  await manager.at()('tickets', 'assign', { ...ticket, assigneeId: clerk.uid });
  expect(await tickets.exportData(resident.uid)).toMatchObject({
    tickets: [{ text: 'Private' }],
    ticketMessages: [{ text: 'Also private' }],
  });

  for (const { uid } of [resident, clerk]) await tickets.erase(uid);
  expect(await ticketOf(ticket)).toMatchObject({
    authorId: null,
    text: '',
    photos: [],
    assigneeId: null,
    assigneeName: '',
  });
  expect(await threadOf(ticket)).toMatchObject([{ text: 'Noted' }]);
});
