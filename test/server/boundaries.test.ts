// The permission tables ask who may call. These ask what an allowed caller can reach by naming
// another's record beside their own estate or household, and what leaks from one into the other.
import { beforeAll, describe, expect, test } from 'vitest';
import { runBills, startRun } from '../../dev/demo/billRuns';
import { apply } from '../../dev/demo/enrolment';
import { dayMs, dayOf, monthOf } from '../../domain/dates';
import { doorRecordLifeMs } from '../../domain/doors';
import { planLimits } from '../../domain/feePlans';
import { parkingLimits } from '../../domain/parking';
import { formatPlate } from '../../domain/plate';
import { subjectOf } from '../../functions/src/bills/runs/sheetColumns';
import { parking } from '../../functions/src/parking';
import { db } from '../../functions/src/shared/firebase';
import { idFrom, randomId } from '../../functions/src/shared/ids';
import { savedPlan, sheetSource, temporarySource } from '../support/billing';
import { inDays, issueBill } from '../support/bills';
import { buildingRoom, estateRoom, reportMessage, send } from '../support/chat';
import { addDoor, issuePass } from '../support/doors';
import { newEstate, stored, storedWhere } from '../support/estate';
import { fetchFile, samplePdf, samplePicture, uploadOver } from '../support/files';
import { sendNotice } from '../support/notices';
import { newCarPark, newPlate, permitInput } from '../support/parking';
import { newPerson } from '../support/people';
import { addProduct, editOf, storedProduct } from '../support/shop';
import { local } from '../support/stack';
import { openTicket, saying } from '../support/tickets';
import { ballot, draftVote, openVote } from '../support/votes';
import { outcome } from './permissions';

async function furnishedEstate() {
  const estate = await newEstate();
  const [resident, carPark, door] = await Promise.all([
    estate.addResident(),
    newCarPark(estate),
    addDoor(estate),
  ]);
  const office = (area, operation, input, at?) =>
    estate.manager.at(at)(area, operation, { estateId: estate.estateId, ...input });
  return { ...estate, resident, carPark, door, office };
}

let here, there;
beforeAll(async () => {
  [here, there] = await Promise.all([furnishedEstate(), furnishedEstate()]);
});

/** Gives someone one more home, and gives them as its resident. */
async function settleIn(estate, person, building?) {
  const home = await estate.addHousehold(building);
  const application = await apply(person.uid, { ...home, relation: 'owner', applicantName: 'Lin' });
  await estate.office('households', 'approve', application);
  return { ...person, ...home };
}

describe("another estate's", () => {
  test('plan cannot be run, nor its run corrected or taken for a repeat', async () => {
    const run = await runBills(there.manager.at(), there.estateId, temporarySource());
    for (const source of [await savedPlan(there), temporarySource({ replaces: run.runId })]) {
      expect(await outcome(startRun(here.manager.at(), here.estateId, source))).toBe('notFound');
    }
    const { planned: shown } = await stored(`billRuns/${run.runId}`);
    const repeat = { runId: run.runId, source: temporarySource(), shown };
    expect(await outcome(here.office('bills', 'startRun', repeat))).toBe('alreadySaved');
  });

  test('office cannot take the id of a reminder or a bill before it is used', async () => {
    const estate = await newEstate();
    const { estateId } = estate;
    const home = await estate.addHousehold();
    const terms = { title: 'Water', period: monthOf(Date.now()), dueDate: inDays(-1) };
    const billId = idFrom(idFrom('sheet', estateId, subjectOf(terms)), home.householdId, 0);
    await issueBill(there, there.resident, 1, { billId });
    await sendNotice(there, { noticeId: idFrom('reminder', home.householdId, dayOf(Date.now())) });

    const source = sheetSource(`Building,Unit,Amount\n1,${home.unit},80`, terms);
    await runBills(estate.manager.at(), estateId, source);
    expect(await storedWhere('bills', 'estateId', estateId)).toHaveLength(1);
    const { reminded } = await estate.manager.at()('bills', 'remind', { estateId, after: null });
    expect(reminded).toBe(1);
  });

  test.each([
    ['feePlans', planLimits.plans, (estate) => savedPlan(estate)],
    ['parkingGates', parkingLimits.gates, (estate) => newCarPark(estate)],
  ])('%s do not count towards the limit', async (collection, limit, addOne) => {
    const refs = Array.from({ length: limit }, () => db.collection(collection).doc());
    const writeAll = (write) => refs.reduce(write, db.batch()).commit();
    await writeAll((batch, ref) => batch.set(ref, { estateId: there.estateId }));
    const result = await outcome(addOne(here));
    await writeAll((batch, ref) => batch.delete(ref));
    expect(result).toBe('ok');
  });

  test('cars are not found, and its approval of a plate bars none here', async () => {
    const { plate } = await there.carPark.register(await there.addResident());
    await there.carPark.park(5, plate);
    const matches = await here.office('parking', 'findPlate', { part: plate });
    expect(matches).toEqual({ inside: [], away: [] });
    expect(await outcome(here.carPark.register(await here.addResident(), plate))).toBe('ok');
  });

  test("records of a plate outlast the erasure of this estate's", async () => {
    const owner = await here.addResident();
    const { plate } = await here.carPark.register(owner);
    const { key } = await (await newCarPark(there)).driveOut(plate);
    const reference = formatPlate(plate);
    const payment = await db.collection('payments').add({ estateId: there.estateId, reference });

    await parking.erase(owner.uid, { now: Date.now() });
    const kept = await stored(payment.path);
    await payment.delete();
    expect(kept).toMatchObject({ reference });
    expect((await stored(`parkingGates/${key.gateId}`)).waiting).toMatchObject({ plate });
  });

  test("pass is not admitted, nor its host's flat named, as the repeat of a good scan", async () => {
    const [own, foreign] = await Promise.all(
      [here, there].map(async (estate) => issuePass(await estate.addResident(), estate.door)),
    );
    const request = here.door.request();
    const scan = ({ code }) => outcome(here.office('doors', 'scanPass', { ...request, code }));
    expect([await scan(own), await scan(foreign), await scan(own)]).toEqual([
      'ok',
      'alreadySaved',
      'ok',
    ]);
    // As if its host had left and joined again.
    await db.doc(`passes/${own.passId}`).update({ createdAt: 0 });
    expect(await scan(own)).toBe('passRevoked');
  });
});

describe('someone with two homes', () => {
  test('is known to each estate by its own building and address alone', async () => {
    const person = await settleIn(here, await there.addResident(), '7');
    const { estates } = await stored(`access/${person.uid}`);
    expect(estates[here.estateId].buildings).toEqual(['7']);

    const door = await addDoor(here);
    await person.at()('doors', 'open', door.request());
    const [{ id: eventId }] = await door.events();
    const { addresses } = await here.office('doors', 'reveal', { eventId, reason: 'Lost keys' });
    expect(addresses).toEqual([{ building: '7', unit: person.unit }]);
  });

  test("keeps one home's pass, car and stay on leaving the other", async () => {
    const staying = await here.addResident();
    const { householdId } = await settleIn(here, staying);
    const pass = await issuePass(staying, here.door);
    const { sessionId } = await here.carPark.park(5, (await here.carPark.register(staying)).plate);

    await staying.at()('households', 'leave', { householdId });
    expect(await pass.read()).toBeDefined();
    expect(await storedWhere('vehicles', 'userId', staying.uid)).toHaveLength(1);
    expect((await stored(`parkingSessions/${sessionId}`)).householdId).toBe(staying.householdId);
  });
});

describe('a merchant', () => {
  test('of two estates keeps their shops apart', async () => {
    const merchant = await here.addMerchant();
    const appointment = { phone: merchant.phone, name: 'Branch', language: 'en' };
    await there.office('shop', 'appointMerchant', appointment);
    await addProduct(merchant);
    const product = await addProduct({ ...merchant, estateId: there.estateId });

    const moved = editOf(product, { estateId: here.estateId });
    expect(await outcome(merchant.at()('shop', 'saveProduct', moved))).toBe('notFound');
    await here.office('shop', 'removeMerchant', { merchantId: merchant.uid });
    expect((await storedProduct(product)).listed).toBe(true);
  });

  test('who is removed while saving a product saves none', async () => {
    const merchant = await here.addMerchant();
    await db.doc(`merchants/${here.estateId}_${merchant.uid}`).update({ active: false });
    expect(await outcome(addProduct(merchant))).toBe('notAllowed');
  });
});

describe("another household's", () => {
  test('payment is not handed over as a repeat', async () => {
    const payer = await here.addResident();
    const attempt = { paymentId: randomId(), shownFen: 8000 };
    const pay = ({ at, householdId }) =>
      outcome(at()('bills', 'payAll', { ...attempt, householdId }));
    await issueBill(here, payer, 8000);
    expect([await pay(payer), await pay(here.resident)]).toEqual(['ok', 'alreadySaved']);
  });

  test("stay cannot be paid for, nor one of this household's earlier residents", async () => {
    const driver = await here.addResident();
    const { sessionId } = await here.carPark.park(100, (await here.carPark.register(driver)).plate);
    const attempt = { sessionId, paymentId: randomId(), shownFen: 1000 };
    const pay = ({ at, householdId }) =>
      outcome(at()('parking', 'pay', { ...attempt, householdId }));
    await db.doc(`access/${driver.uid}`).update({
      [`homes.${driver.householdId}.historyFrom`]: Date.now(),
    });
    expect([await pay(here.resident), await pay(driver)]).toEqual(['notFound', 'notFound']);
  });

  test('ticket stays open through a move-out', async () => {
    const { ticketId } = await openTicket(await here.addResident());
    const moveOut = { ...(await here.addHousehold()), userIds: [], historyFrom: 0 };
    await here.office('households', 'moveOut', moveOut);
    expect((await stored(`tickets/${ticketId}`)).status).toBe('open');
  });

  test('permit or message does not pass for a repeat', async () => {
    const [first, second] = await Promise.all([here.addResident(), here.addResident()]);
    const [billId, messageId] = [randomId(), randomId()];
    async function grantAndReply(resident) {
      const permit = { ...permitInput(await here.carPark.register(resident)), billId };
      const message = { ...saying(await openTicket(resident)), messageId };
      return [
        await outcome(here.office('parking', 'grantPermit', permit)),
        await outcome(resident.at()('tickets', 'reply', message)),
      ];
    }
    expect(await grantAndReply(first)).toEqual(['ok', 'ok']);
    expect(await grantAndReply(second)).toEqual(['alreadySaved', 'alreadySaved']);
  });
});

test("an exit's page shows no stay but that of the car that is waiting there", async () => {
  const carPark = await newCarPark(here);
  const statusOf = async ({ sessionId }) =>
    (await fetch(`${local.serverUrl}/exit/${carPark.gateId}/${sessionId}`)).status;
  const [waiting, other] = [await carPark.park(100), await carPark.park(100)];
  const namesake = await there.carPark.park(100, waiting.plate);
  await carPark.driveOut(waiting.plate);
  expect(await Promise.all([waiting, other, namesake].map(statusOf))).toEqual([200, 400, 400]);

  const unread = await carPark.park(100, newPlate());
  await db.doc(`parkingSessions/${unread.sessionId}`).update({ plate: null });
  await carPark.driveOut(null);
  expect(await statusOf(unread)).toBe(400);
});

test('a message is reported only from inside its room, and while it has content', async () => {
  const [sender, neighbour] = await Promise.all([
    here.addResident(),
    here.addHousehold('2').then(here.addResident),
  ]);
  const [inBuilding, inEstate] = await Promise.all(
    [buildingRoom, estateRoom].map((roomOf) => send(sender, roomOf(sender))),
  );
  expect(await outcome(reportMessage(neighbour, inBuilding))).toBe('notAllowed');
  expect(await outcome(reportMessage(there.resident, inEstate))).toBe('notAllowed');
  await sender.at()('chat', 'takeBack', inEstate);
  expect(await outcome(reportMessage(neighbour, inEstate))).toBe('notFound');
});

test('staff neither open a door that is out of use, nor name who opened one long ago', async () => {
  const door = await addDoor(here);
  await here.resident.at()('doors', 'open', door.request());
  const [{ id: eventId }] = await door.events();
  const request = door.request({ eventId, reason: 'A delivery' });
  const later = Date.now() + doorRecordLifeMs + dayMs;
  expect(await outcome(here.office('doors', 'reveal', request, later))).toBe('notFound');
  await door.edit({ inUse: false });
  expect(await outcome(here.office('doors', 'openForCaller', request))).toBe('doorOutOfUse');
});

test('a vote takes no ballot from before its opening, and a draft answers no resident', async () => {
  const { at, estateId } = here.resident;
  const early = ballot(await openVote(here), here.resident);
  expect(await outcome(at(Date.now() - dayMs)('votes', 'cast', early))).toBe('voteNotOpen');
  const { voteId } = await draftVote(here);
  expect(await outcome(at()('votes', 'cast', { ...early, voteId }))).toBe('voteNotOpen');
  const lookUp = { estateId, voteId, receiptHash: '0'.repeat(64) };
  expect(await outcome(at()('votes', 'findReceipt', lookUp))).toBe('notFound');
});

describe('files', () => {
  test("an upload needs a living account's token for this project", async () => {
    const [person, picture] = await Promise.all([newPerson(), samplePicture()]);
    const [header, claims, signature] = (await person.auth.currentUser.getIdToken()).split('.');
    const foreign = { ...JSON.parse(Buffer.from(claims, 'base64url')), aud: 'another-project' };
    const token = [header, Buffer.from(JSON.stringify(foreign)).toString('base64url'), signature];
    const stranger = { headers: () => ({ authorization: `Bearer ${token.join('.')}` }) };
    expect(await outcome(uploadOver(stranger, 'avatar', picture))).toBe('signedOut');

    await db.doc(`access/${person.uid}`).delete();
    expect(await outcome(uploadOver(person, 'avatar', picture))).toBe('signedOut');
  });

  test('a PDF has no thumbnail', async () => {
    const { id } = await uploadOver(here.manager, 'posting', samplePdf);
    expect((await fetchFile(id, 'thumbnail')).status).toBe(404);
  });
});

test("the doors' status tells of no other estate's door", async () => {
  const { onlineIds } = await here.office('doors', 'check', {});
  expect(onlineIds).toContain(here.door.doorId);
  expect(onlineIds).not.toContain(there.door.doorId);
});
