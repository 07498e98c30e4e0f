import { local, steer } from '../support/stack';
import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { signInWithCustomToken } from 'firebase/auth';
import { doc, getDocFromServer } from 'firebase/firestore';
import { beforeAll, expect, test } from 'vitest';
import { localSettings } from '../../dev/settings';
import { startEmulators } from '../../dev/stack/emulators';
import { startStandIns } from '../../dev/standins';
import { randomId } from '../../functions/src/shared/ids';
import { secretNames } from '../../functions/src/shared/settings';
import { billInput } from '../support/bills';
import { samplePicture, uploadOver } from '../support/files';
import { newClient, newPhone } from '../support/people';
import { provider } from '../support/provider';

const run = promisify(execFile);
const ops = (args, settings = {}) =>
  run('npm', ['run', '-s', 'ops', '--', ...args], { env: { ...process.env, ...settings } });

/** What `firebase deploy` uploads, installed as Cloud Build installs it, away from the checkout. */
async function deployTo(folder) {
  const source = path.join(folder, 'functions');
  await run('npm', [
    'run',
    'build',
    '--workspace',
    'functions',
    '--',
    `--outfile=${source}/lib/index.js`,
  ]);
  for (const file of [
    'functions/package.json',
    'firebase.json',
    'firestore.rules',
    'firestore.indexes.json',
  ]) {
    cpSync(file, path.join(folder, file));
  }
  await run('npm', [
    'install',
    '--prefix',
    source,
    '--omit=dev',
    '--no-offline',
    '--prefer-offline',
    '--no-audit',
  ]);

  const lines = (secret) =>
    Object.entries(localSettings)
      .filter(([name]) => secretNames.includes(name) === secret)
      .map(([name, value]) => `${name}="${value}"\n`)
      .join('');
  writeFileSync(path.join(source, '.env'), lines(false));
  writeFileSync(path.join(source, '.secret.local'), lines(true));
}

beforeAll(async () => {
  // A secret without a local value would be asked of Google.
  expect(Object.keys(localSettings)).toEqual(expect.arrayContaining(secretNames));
  const folder = mkdtempSync(path.join(tmpdir(), 'tongyuan-deploy-'));
  await deployTo(folder);
  const stopStandIns = await startStandIns();
  const emulators = startEmulators({ name: 'production', configFile: `${folder}/firebase.json` });
  await emulators.ready;
  return async () => {
    await Promise.all([emulators.stop(), stopStandIns()]);
    rmSync(folder, { recursive: true });
  };
});

async function signIn(phone) {
  const client = newClient();
  await client.call('accounts', 'sendCode', { phone, language: 'en' });
  const { code } = await steer(`/inbox/${phone}`);
  const { token } = await client.call('accounts', 'signIn', {
    phone,
    code,
    language: 'en',
    privacyVersion: 1,
  });
  const { user } = await signInWithCustomToken(client.auth, token);
  const read = async (docPath) => (await getDocFromServer(doc(client.db, docPath))).data();
  return {
    ...client,
    read,
    uid: user.uid,
    secrets: [phone.slice(3), `"${code}"`, token, await user.getIdToken()],
  };
}

test('the production server takes an estate from nothing to a paid bill, and logs no secret', async () => {
  const managerPhone = newPhone();
  await ops([
    'estate',
    'create',
    '--name',
    'Elm Court',
    '--city',
    'Suzhou',
    '--manager-phone',
    managerPhone,
  ]);
  const manager = await signIn(managerPhone);
  const [estateId] = Object.keys((await manager.read(`access/${manager.uid}`)).estates);
  const address = { estateId, building: '1', unit: '101' };
  const { householdId } = await manager.call('households', 'add', address);
  const { code } = await manager.read(`invites/${householdId}`);

  const resident = await signIn(newPhone());
  const relation = 'owner';
  await resident.call('households', 'join', { ...address, code, applicantName: 'Lin', relation });
  await manager.call('households', 'approve', {
    estateId,
    relation,
    membershipId: `${householdId}_${resident.uid}`,
  });

  const bill = billInput({ estateId, householdId }, 12_000);
  await manager.call('bills', 'issue', bill);
  const paymentId = randomId();
  await resident.call('bills', 'payAll', { paymentId, householdId, shownFen: 12_000 });
  await provider.pay(paymentId);
  expect(await resident.read(`bills/${bill.billId}`)).toMatchObject({ status: 'paid', paymentId });

  // This loads the libraries that the server asks for only when it needs them.
  expect(await uploadOver(resident, 'avatar', await samplePicture())).toMatchObject({
    kind: 'picture',
  });

  const log = readFileSync('production.log', 'utf8');
  expect(
    [...manager.secrets, ...resident.secrets, code].filter((each) => log.includes(each)),
  ).toEqual([]);
});

test('the connector check passes on sound endpoints, and sends no text', async () => {
  const lastText = await steer('/inbox');
  const { stdout } = await ops(['connectors', 'check'], localSettings);
  expect(stdout).toMatch(/ok +payment: closes/);
  expect(stdout).not.toContain('FAILED');
  expect(await steer('/inbox')).toEqual(lastText);
});

test('the connector check names a missing setting and an endpoint with another secret', async () => {
  const faulty = { ...localSettings, SMS_URL: '', PAYMENT_URL: `${local.standInsUrl}/sms` };
  const { code, stdout } = await ops(['connectors', 'check'], faulty).catch((failure) => failure);
  expect(code).toBe(1);
  expect(stdout).toMatch(/FAILED +sms: .*SMS_URL/);
  expect(stdout).toMatch(/FAILED +payment: answers a ping/);
});
