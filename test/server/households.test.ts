import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';
import { apply } from '../../dev/demo/enrolment';
import { hourMs } from '../../domain/dates';
import { noFacts } from '../../domain/roster';
import { randomId } from '../../functions/src/shared/ids';
import { issueBill, payAll } from '../support/bills';
import { office, signedIn } from '../support/cast';
import { newEstate, stored, storedWhere } from '../support/estate';
import { newPerson, newPhone } from '../support/people';
import { sheetOf } from '../support/rosters';
import { describePermissions, outcome } from './permissions';

async function application({ estateId, householdId, building, unit }) {
  const { code } = await stored(`invites/${householdId}`);
  return { estateId, building, unit, code, applicantName: 'Lin', relation: 'owner' };
}

const ofApplicant = async ({ estate }) => ({
  ...(await estate.addApplicant()).approval,
  reason: '',
});

/** An operation whose input names nothing but the estate. */
const inEstate = (allow, fields = () => ({})) => ({
  allow,
  createsOnly: true,
  input: async (cast) => ({ estateId: cast.estateId, language: 'en', ...(await fields(cast)) }),
});
const reading = (allow, fields?) => ({ ...inEstate(allow, fields), reads: true });
const newSheet = () => ({
  sheet: sheetOf('building,unit', `8,A${randomId().slice(0, 8)}`),
  from: 0,
});

describePermissions('households', {
  join: { allow: signedIn, input: async ({ estate }) => application(await estate.addHousehold()) },
  leave: {
    allow: signedIn,
    async input({ estate }, person) {
      const household = await estate.addHousehold();
      await apply(person.uid, await application(household));
      return household;
    },
  },
  add: {
    allow: office,
    createsOnly: true,
    input: ({ estateId }) => ({ estateId, building: '9', unit: randomId().slice(0, 8) }),
  },
  renewInvite: { allow: office, input: ({ household }) => household },
  rotatePayQr: { allow: office, input: ({ household }) => household },
  approve: { allow: office, input: ofApplicant },
  decline: { allow: office, input: ofApplicant },
  removeMember: {
    allow: office,
    input: async ({ estate }) => ({ ...(await estate.addResident()).approval, reason: '' }),
  },
  housemates: { allow: ['member'], input: ({ household }) => household },
  moveOut: {
    allow: office,
    input: async ({ estate }) => ({
      ...(await estate.addHousehold()),
      userIds: [],
      historyFrom: 0,
    }),
  },
  rosterTemplate: reading(office),
  previewRoster: reading(office, newSheet),
  importRoster: inEstate(office, newSheet),
  editRoster: { allow: office, input: ({ household }) => ({ ...household, ...noFacts }) },
  rosterMatches: reading(office),
  approveMatches: {
    allow: office,
    async input({ estate, estateId, manager }) {
      const { householdId, phone, membershipId } = await estate.addApplicant();
      await manager.at()('households', 'editRoster', {
        estateId,
        householdId,
        ...noFacts,
        ownerPhone: phone,
      });
      return { estateId, membershipIds: [membershipId] };
    },
  },
  inviteSlips: reading(office, () => ({ building: '1' })),
  paymentSlips: reading(office, () => ({ building: '1' })),
  team: reading(['manager']),
  appoint: inEstate(['manager'], () => ({ phone: newPhone(), duty: 'guard' })),
  dismiss: inEstate(['manager'], async ({ estate }) => ({
    userId: (await estate.addStaff('guard')).uid,
  })),
  editEstate: inEstate(['manager'], () => ({
    name: randomId(),
    city: 'Ningbo',
    officePhone: '',
    officeHours: '',
  })),
  auditLog: reading(['manager'], () => ({ actorId: null, after: null })),
});

let estate, estateId, manager;
beforeAll(async () => {
  estate = await newEstate();
  ({ estateId, manager } = estate);
});

describe('joining', () => {
  test('an application grants nothing until it is approved, in the relation that staff confirm', async () => {
    const applicant = await estate.addApplicant();
    expect(await stored(`access/${applicant.uid}`)).toEqual({ homes: {}, estates: {} });

    await manager.call('households', 'approve', { ...applicant.approval, relation: 'tenant' });
    await manager.call('households', 'approve', applicant.approval);
    expect(await stored(`access/${applicant.uid}`)).toMatchObject({
      homes: { [applicant.householdId]: { relation: 'tenant', building: '1' } },
      estates: { [estateId]: { buildings: ['1'], duty: null } },
    });
    expect(await storedWhere('notices', 'userId', applicant.uid)).toHaveLength(1);
  });

  test('the code, building and unit are read as people type them', async () => {
    const input = await application(await estate.addHousehold('3', '1202'));
    const code = ` ${input.code.slice(0, 4)}－${input.code.slice(4)} `.toLowerCase();
    const typed = { ...input, code, building: '３号楼', unit: '1202室' };
    expect(await outcome((await newPerson()).call('households', 'join', typed))).toBe('ok');
  });

  test('a code belongs to one household, and a new one ends it', async () => {
    const [one, other] = [await estate.addHousehold(), await estate.addHousehold()];
    const [{ call }, input] = [await newPerson(), await application(one)];
    expect(await outcome(call('households', 'join', { ...input, unit: other.unit }))).toBe(
      'wrongInviteCode',
    );
    await manager.call('households', 'renewInvite', one);
    expect(await outcome(call('households', 'join', input))).toBe('wrongInviteCode');
    expect(await outcome(call('households', 'join', await application(one)))).toBe('ok');
  });

  test('guesses are limited, even when they are sent at once', async () => {
    const [person, input] = [await newPerson(), await application(await estate.addHousehold())];
    const guess = () => outcome(person.at()('households', 'join', { ...input, code: '00000000' }));
    const outcomes = await Promise.all(Array.from({ length: 14 }, guess));
    expect(outcomes.filter((code) => code === 'wrongInviteCode')).toHaveLength(10);
    expect(await outcome(person.call('households', 'join', input))).toBe('tooOften');
    expect(await outcome(person.at(Date.now() + hourMs)('households', 'join', input))).toBe('ok');
  });

  test('nobody approves their own application', async () => {
    const approval = await apply(manager.uid, await application(await estate.addHousehold()));
    expect(await outcome(manager.call('households', 'approve', approval))).toBe('ownApplication');
    await (await estate.addStaff('clerk')).call('households', 'approve', approval);
    expect((await stored(`access/${manager.uid}`)).estates[estateId]).toMatchObject({
      duty: 'manager',
      buildings: ['1'],
    });
  });

  test('a declined applicant is told why, and cannot be approved until they apply again', async () => {
    const applicant = await estate.addApplicant();
    await manager.call('households', 'decline', {
      ...applicant.approval,
      reason: 'Not on the lease',
    });
    expect(await storedWhere('notices', 'userId', applicant.uid)).toMatchObject([
      { values: { reason: 'Not on the lease' } },
    ]);
    expect(await outcome(manager.call('households', 'approve', applicant.approval))).toBe(
      'statusChanged',
    );
    await applicant.call('households', 'join', await application(applicant));
    expect(await outcome(manager.call('households', 'approve', applicant.approval))).toBe('ok');
  });

  test('a member can neither apply again nor be declined', async () => {
    const member = await estate.addResident();
    expect(await outcome(member.call('households', 'join', await application(member)))).toBe(
      'alreadyMember',
    );
    expect(
      await outcome(manager.call('households', 'decline', { ...member.approval, reason: '' })),
    ).toBe('statusChanged');
  });
});

describe('leaving', () => {
  test('the last member is removed owing 12,000 fen: their next call fails, and the debt stays', async () => {
    const member = await estate.addResident();
    const billId = await issueBill(estate, member, 12_000);
    await manager.call('households', 'removeMember', { ...member.approval, reason: '' });
    expect(await outcome(payAll(member, 12_000))).toBe('notAllowed');
    expect(await stored(`bills/${billId}`)).toMatchObject({ status: 'unpaid', totalFen: 12_000 });
  });

  test('leaving one of two homes keeps the other', async () => {
    const member = await estate.addResident();
    const second = await estate.addHousehold('7');
    await manager.call('households', 'approve', await apply(member.uid, await application(second)));
    await member.call('households', 'leave', { householdId: member.householdId });
    const { homes, estates } = await stored(`access/${member.uid}`);
    expect(Object.keys(homes)).toEqual([second.householdId]);
    expect(estates[estateId].buildings).toEqual(['7']);
  });
});

test('a household that is added twice, however spelled, is one household with one code', async () => {
  const first = await manager.call('households', 'add', { estateId, building: '5', unit: '2-301' });
  const invite = await stored(`invites/${first.householdId}`);
  const second = await manager.call('households', 'add', {
    estateId,
    building: '５栋',
    unit: '2单元301室',
  });
  expect(second).toEqual({ householdId: first.householdId, existed: true });
  expect(await stored(`invites/${first.householdId}`)).toEqual(invite);
  expect((await stored(`estates/${estateId}/buildings/5`)).units).toEqual(['2-301']);
});

describe('npm run ops -- estate create', () => {
  const create = (name, phone) =>
    promisify(execFile)('npm', [
      'run',
      '-s',
      'ops',
      '--',
      'estate',
      'create',
      '--name',
      name,
      '--city',
      '宁波',
      '--manager-phone',
      phone,
    ]);

  test('makes an estate whose manager can work at once', async () => {
    const [name, phone] = [`银杏里 ${randomId()}`, newPhone()];
    expect((await create(name, phone.slice(3))).stdout).toContain(`Created ${name}`);
    const [{ id }] = await storedWhere('estates', 'name', name);
    const { call } = await newPerson('Manager', phone);
    expect(
      await outcome(call('households', 'add', { estateId: id, building: '1', unit: '101' })),
    ).toBe('ok');
  });

  test('names a bad option', async () => {
    await expect(create('银杏里', '12345')).rejects.toThrow(
      /--manager-phone.*Expected a mobile number/,
    );
  });
});
