import { local } from '../support/stack';
import { beforeAll, expect, test } from 'vitest';
import { projectId } from '../../dev/addresses';
import { seedDemoEstate } from '../../dev/demo';
import { sumFen } from '../../domain/money';
import { auth } from '../../functions/src/shared/firebase';
import { totalOf } from '../support/billing';
import { codeFor } from '../support/codes';
import { stored, storedWhere } from '../support/estate';
import { newPerson } from '../support/people';
import { closeOnTime } from '../support/votes';

/** Every document of every collection, at any depth, as its path and text. */
async function allOfFirestore() {
  const response = await fetch(
    `http://${local.host}:${local.ports.firestore}/v1/projects/${projectId}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: { authorization: 'Bearer owner' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  return (await response.json())
    .filter(({ document }) => document)
    .map(({ document }) => ({
      path: document.name.split('/documents/')[1],
      text: JSON.stringify(document),
    }));
}

const personalFields = [
  'phone',
  'nickname',
  'applicantName',
  'text',
  'address',
  'note',
  'label',
  'plate',
];

function personalValuesIn(download) {
  const values = new Set(download.files.map(({ id }) => id));
  JSON.stringify({ ...download, rosterEntries: null }, (field, value) => {
    if (personalFields.includes(field) && typeof value === 'string' && value) values.add(value);
    return value;
  });
  return [...values];
}

const leavers = ['resident', 'clerk', 'merchant'];
let demo, bystander, downloads, before, after, payments;

async function downloadAndLeave({ at, phone }) {
  const [download, met] = await Promise.all([at()('accounts', 'exportData', {}), allOfFirestore()]);
  await at()('accounts', 'deleteAccount', { code: await codeFor(phone) });
  return { download, met };
}

// The demo's people have used every area.
beforeAll(async () => {
  demo = await seedDemoEstate('zh', Date.now());
  downloads = await Promise.all(leavers.map((role) => demo.as(role)('accounts', 'exportData', {})));
  bystander = await downloadAndLeave(await newPerson());
  [before, payments] = await Promise.all([
    allOfFirestore(),
    storedWhere('payments', 'estateId', demo.estateId),
  ]);
  for (const [index, role] of leavers.entries()) {
    const code = await codeFor(downloads[index].profile.phone);
    await demo.as(role, Date.now())('accounts', 'deleteAccount', { code });
  }
  after = await allOfFirestore();
});

test('the download holds records from every area that the person used', () => {
  const filled = Object.keys(downloads[0]).filter((name) => downloads[0][name]?.length > 0);
  expect(filled).toEqual(
    expect.arrayContaining([
      'files',
      'memberships',
      'messages',
      'orders',
      'payments',
      'tickets',
      'vehicles',
    ]),
  );
});

test('someone who did nothing downloads nothing of others, and takes nothing with them', () => {
  const lists = Object.values(bystander.download).filter(Array.isArray);
  expect(lists.flat()).toEqual([]);
  const ofDemo = new RegExp([demo.estateId, ...Object.values(demo.uids)].join('|'));
  const demoIn = (docs) => docs.filter(({ text }) => ofDemo.test(text));
  expect(demoIn(before)).toEqual(demoIn(bystander.met));
});

test('no phone number, nickname, text, address, plate or picture is left, apart from the roster', async () => {
  const values = downloads.flatMap(personalValuesIn);
  const placesOf = (docs, value) =>
    docs
      .filter(
        ({ path, text }) =>
          !path.startsWith('roster/') && text.includes(JSON.stringify(value).slice(1, -1)),
      )
      .map(({ path }) => `${path}: ${value}`);
  expect(values.filter((value) => placesOf(before, value).length === 0)).toEqual([]);
  expect(values.flatMap((value) => placesOf(after, value))).toEqual([]);

  const identities = downloads.flatMap(({ profile }) => [
    { uid: profile.id },
    { phoneNumber: profile.phone },
  ]);
  expect((await auth.getUsers(identities)).users).toEqual([]);
});

test('the payments stay, without the person, and the books still add up', async () => {
  const own = payments.filter(({ payerId }) => payerId === demo.uids.resident);
  expect(own.length).toBeGreaterThan(0);
  for (const { id, amountFen } of own) {
    expect(await stored(`payments/${id}`)).toMatchObject({ amountFen, payerId: null });
  }
  const [kept, bills] = await Promise.all(
    ['payments', 'bills'].map((name) => storedWhere(name, 'estateId', demo.estateId)),
  );
  expect(sumFen(kept.filter(({ applied, purpose }) => applied && purpose === 'bills'))).toBe(
    totalOf(bills.filter(({ status }) => status === 'paid')),
  );
  expect(
    kept.filter(({ status, applied, refund }) => status === 'paid' && applied === Boolean(refund)),
  ).toEqual([]);
});

test('the ballots stay, and the votes still verify', async () => {
  const ballotsIn = (docs) =>
    docs.filter(({ path }) => /^votes\/\w+\/(ballots|chain|roll)\//.test(path));
  expect(ballotsIn(after)).toEqual(ballotsIn(before));
  const open = (await storedWhere('votes', 'estateId', demo.estateId)).filter(
    ({ status }) => status === 'open',
  );
  expect(open.length).toBeGreaterThan(0);
  for (const { id, closesAt } of open) {
    expect((await closeOnTime({ voteId: id, closesAt })).result.state).toBe('counted');
  }
});
