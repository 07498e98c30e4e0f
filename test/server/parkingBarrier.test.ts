import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { payAtProvider } from '../../dev/demo/payments';
import { runJob } from '../../dev/perform';
import { localSettings } from '../../dev/settings';
import { sendReport } from '../../dev/standins/barrier';
import { minuteMs } from '../../domain/dates';
import { defaultTariff, takesSpace } from '../../domain/parking';
import { sign } from '../../functions/connectors/signing';
import { answerReport } from '../../functions/src/parking/barrier';
import { parkingPayable } from '../../functions/src/parking/payable';
import { db } from '../../functions/src/shared/firebase';
import { randomId } from '../../functions/src/shared/ids';
import { newEstate, stored, storedWhere } from '../support/estate';
import { ago, newCarPark, newPlate } from '../support/parking';
import { provider } from '../support/provider';
import { local } from '../support/stack';
import { outcome } from './permissions';

let estate, estateId, carPark, asGuard;
beforeAll(async () => {
  estate = await newEstate();
  ({ estateId } = estate);
  carPark = await newCarPark(estate);
  const guard = await estate.addStaff('guard');
  asGuard = (operation, input) => guard.at()('parking', operation, { estateId, ...input });
});

// Whatever a test did, the count has not drifted from the cars that are inside.
afterEach(async () => {
  const sessions = await storedWhere('parkingSessions', 'estateId', estateId);
  expect(await carPark.occupied()).toBe(sessions.filter(takesSpace).length);
});

const reason = 'Ambulance';

/** A resident's car that came in some minutes ago. */
async function residentsCar(minutes) {
  const resident = await estate.addResident();
  const vehicle = await carPark.register(resident);
  const stay = await carPark.park(minutes, vehicle.plate);
  const pay = (shownFen, now?) =>
    resident.at(now)('parking', 'pay', { ...vehicle, ...stay, paymentId: randomId(), shownFen });
  return { ...stay, pay };
}

describe('reports', () => {
  test('one that is unsigned, wrongly signed, stale or malformed is refused', async () => {
    const plate = newPlate();
    const message = (change = {}) => ({
      type: 'barrier.report',
      data: carPark.report('entry', plate, change),
    });
    const signed = (change?, secret = localSettings.BARRIER_SECRET, at?) =>
      sign(secret, randomId(), message(change), at);
    const otherGate = (await newCarPark(await newEstate())).gateId;

    for (const [request, status, code] of [
      [{ body: JSON.stringify(message()) }, 401, 'badSignature'],
      [signed({}, localSettings.PAYMENT_SECRET), 401, 'badSignature'],
      [signed({}, undefined, new Date(ago(6))), 401, 'badSignature'],
      [signed({ direction: 'up' }), 400, 'invalidInput'],
      [signed({ backfill: true, at: ago(31 * 24 * 60) }), 400, 'badPassageTime'],
      [signed({ gateId: otherGate }), 404, 'notFound'],
    ]) {
      const response = await fetch(`${local.serverUrl}/hooks/barrier`, {
        method: 'POST',
        ...request,
      });
      expect([response.status, (await response.json()).error.code]).toEqual([status, code]);
    }
    expect(await carPark.staysOf(plate)).toEqual([]);
  });

  test('repeats and second readings, all at once, make one stay', async () => {
    const plate = newPlate();
    for (const direction of ['entry', 'exit']) {
      const report = carPark.report(direction, plate);
      const all = [report, report, report, carPark.report(direction, plate)];
      expect(await Promise.all(all.map(sendReport))).toMatchObject(Array(4).fill({ lift: true }));
    }
    expect(await carPark.staysOf(plate)).toMatchObject([{ status: 'paid', missing: null }]);
  });

  test('a back-filled, delayed or long repeated report never lifts', async () => {
    const report = carPark.report('entry', newPlate());
    await sendReport(report);
    expect([
      await answerReport(report, Date.now() + 2 * minuteMs),
      await sendReport(carPark.report('entry', newPlate(), { backfill: true })),
      await sendReport(carPark.report('entry', newPlate(), { at: ago(10) })),
    ]).toMatchObject(Array(3).fill({ lift: false, cause: 'recorded' }));
  });

  test('a camera whose clock is years out does not charge for those years', async () => {
    const plate = newPlate();
    await sendReport(carPark.report('entry', plate, { at: Date.UTC(2015, 0) }));
    expect((await carPark.driveOut(plate)).answer).toMatchObject({ lift: true, dueFen: 0 });
  });

  test('an exit that overtakes its entry becomes one stay', async () => {
    const plate = newPlate();
    await carPark.backfill('exit', plate, ago(100));
    expect(await carPark.staysOf(plate)).toMatchObject([{ missing: 'entry', feeFen: 0 }]);
    await carPark.backfill('entry', plate, ago(200));
    expect(await carPark.staysOf(plate)).toMatchObject([{ status: 'unpaid', feeFen: 1000 }]);
  });

  test('a held car that the barrier let through while cut off frees its space, and owes', async () => {
    const { plate } = await carPark.park(100);
    const report = carPark.report('exit', plate);
    await sendReport(report);
    await carPark.driveOut(null);
    await sendReport({ ...report, backfill: true });
    expect(await carPark.staysOf(plate)).toMatchObject([{ status: 'unpaid', feeFen: 1000 }]);
  });

  test('late exit reports neither lift for the car that is waiting nor take its place', async () => {
    const [gone, alsoGone] = await Promise.all([carPark.park(10), carPark.park(10)]);
    const repeated = carPark.report('exit', gone.plate);
    await answerReport(repeated, Date.now());
    const { plate } = await carPark.park(100);
    const { key, again } = await carPark.driveOut(plate);

    const late = [alsoGone.plate, plate].map((each) =>
      carPark.report('exit', each, { at: ago(1) }),
    );
    for (const report of [repeated, ...late])
      expect(await answerReport(report, Date.now())).toMatchObject({ lift: false });
    expect(await carPark.staysOf(alsoGone.plate)).toMatchObject([{ status: 'paid' }]);
    expect(await again()).toMatchObject({ cause: 'unpaid' });
    await asGuard('letWaitingCarOut', { ...key, reason });
    expect(await again()).toMatchObject({ lift: true });
  });

  test('a visitor who is unseen for three days frees a space, and still pays at the exit', async () => {
    const minutes = 73 * 60;
    const [visitor, ...others] = await Promise.all([
      carPark.park(minutes),
      carPark.park(71 * 60),
      residentsCar(minutes),
    ]);
    const before = await carPark.occupied();
    await Promise.all([runJob('releaseUnseenCars'), runJob('releaseUnseenCars')]);
    expect(await carPark.occupied()).toBe(before - 1);
    for (const { plate } of others)
      expect(await carPark.staysOf(plate)).toMatchObject([{ presumedGone: false }]);

    const { answer, key } = await carPark.driveOut(visitor.plate);
    expect(answer).toMatchObject({ lift: false, dueFen: 9500 });
    await asGuard('letWaitingCarOut', { ...key, reason });
  });

  test('a car whose exit was missed takes one space when it comes back', async () => {
    const { plate } = await carPark.park(600);
    await sendReport(carPark.report('entry', plate));
    expect(await carPark.staysOf(plate)).toMatchObject([
      { missing: 'exit', feeFen: 0 },
      { status: 'open' },
    ]);
  });

  test('cars without a plate are never paired, and leave the count alone', async () => {
    const before = await carPark.occupied();
    await sendReport(carPark.report('entry', '_无_'));
    await sendReport(carPark.report('entry', undefined));
    expect(await sendReport(carPark.report('exit', '_无_'))).toMatchObject({ cause: 'noPlate' });
    expect(await carPark.staysOf(null)).toMatchObject([{ status: 'open' }, { status: 'open' }]);
    expect(await carPark.occupied()).toBe(before);
  });

  test('a full car park turns visitors away, but not residents', async () => {
    const small = await newEstate();
    const full = await newCarPark(small, 1);
    const { plate } = await full.register(await small.addResident());
    await full.park(5);
    expect(await sendReport(full.report('entry', newPlate()))).toMatchObject({ cause: 'full' });
    expect(await sendReport(full.report('entry', plate))).toMatchObject({ lift: true });
    expect(await full.occupied()).toBe(2);
  });

  test('a stay keeps the tariff that it came in under', async () => {
    const { plate } = await carPark.park(100);
    const configure = (tariff) =>
      estate.manager.at()('parking', 'configure', { estateId, spaces: 100, ...tariff });
    await configure({ freeMinutes: 0, hourlyFen: 2000, dailyCapFen: 9000 });
    const later = await carPark.park(100);
    await configure(defaultTariff);
    expect((await carPark.driveOut(plate)).answer.dueFen).toBe(1000);
    expect((await carPark.driveOut(later.plate)).answer.dueFen).toBe(4000);
  });
});

describe('paying', () => {
  test('the barrier holds a car until the provider has confirmed the fee', async () => {
    const { plate, pay } = await residentsCar(100);
    const { answer, again } = await carPark.driveOut(plate);
    expect(answer).toEqual({ lift: false, cause: 'unpaid', dueFen: 1000 });
    expect(await outcome(pay(500))).toBe('totalChanged');
    const { paymentId } = await pay(1000);
    expect((await again()).lift).toBe(false);

    await provider.pay(paymentId);
    await provider.notify(paymentId);
    expect([await again(), await again()]).toMatchObject([{ lift: true }, { lift: true }]);
    expect(await carPark.staysOf(plate)).toMatchObject([
      { status: 'paid', feeFen: 1000, paidFen: 1000 },
    ]);
    expect(await outcome(pay(1000))).toBe('nothingOwed');
  });

  test.each([
    [14, { lift: true, dueFen: 0 }],
    [16, { lift: false, dueFen: 500 }],
  ])('leaving %i minutes after paying, in a new hour', async (minutes, answer) => {
    const { plate, pay } = await residentsCar(85 + minutes);
    await payAtProvider(await pay(500, ago(minutes)), ago(minutes));
    expect((await carPark.driveOut(plate)).answer).toMatchObject(answer);
  });

  test('a trip that is reported after the stay was paid does not charge its hours again', async () => {
    const { plate, pay } = await residentsCar(600);
    await provider.pay((await pay(3000)).paymentId);
    await carPark.backfill('exit', plate, ago(500));
    await carPark.backfill('entry', plate, ago(400));
    expect((await carPark.driveOut(plate)).answer).toMatchObject({ lift: true, dueFen: 0 });
  });

  test('money for a car that was let out meanwhile goes back', async () => {
    const { sessionId, pay } = await residentsCar(100);
    const { paymentId } = await pay(1000);
    await asGuard('letOut', { sessionId, reason });
    await provider.pay(paymentId);
    expect(await stored(`payments/${paymentId}`)).toMatchObject({
      applied: false,
      refund: { status: 'done' },
    });
  });

  test('a stay that ended unpaid can be paid, and a refund reopens it', async () => {
    const { plate, pay } = await residentsCar(300);
    await carPark.backfill('exit', plate, ago(200));
    const { paymentId } = await pay(1000);
    await provider.pay(paymentId);
    expect(await carPark.staysOf(plate)).toMatchObject([{ status: 'paid' }]);

    const payment = await stored(`payments/${paymentId}`);
    await db.runTransaction((transaction) => parkingPayable.undo(transaction, payment, Date.now()));
    expect(await carPark.staysOf(plate)).toMatchObject([
      { status: 'unpaid', feeFen: 1000, paidFen: 0, paymentIds: [] },
    ]);
  });
});

describe('the guard', () => {
  test('finds a misread entry by part of its plate, and corrects it', async () => {
    const { sessionId } = await carPark.park(100, '苏E8B762');
    const { answer, again } = await carPark.driveOut('苏E88762');
    expect(answer.cause).toBe('noEntry');
    expect((await asGuard('findPlate', { part: '762' })).inside).toContainEqual(
      expect.objectContaining({ id: sessionId }),
    );
    const { plate: taken } = await carPark.park(50);
    expect(await outcome(asGuard('correctPlate', { sessionId, plate: taken }))).toBe(
      'alreadyInside',
    );
    await asGuard('correctPlate', { sessionId, plate: '苏E88762' });
    expect(await again()).toMatchObject({ cause: 'unpaid', dueFen: 1000 });
  });

  test('a corrected plate gives the stay to its household, and meets an exit that stood alone', async () => {
    const { plate, householdId } = await carPark.register(await estate.addResident());
    const { sessionId } = await carPark.park(200);
    await carPark.backfill('exit', plate, ago(100));
    await asGuard('correctPlate', { sessionId, plate });
    expect(await carPark.staysOf(plate)).toMatchObject([{ householdId, feeFen: 1000 }]);
  });

  test('types the plate that the exit could not read', async () => {
    const { plate } = await carPark.park(10);
    const { key, again } = await carPark.driveOut(null);
    await asGuard('correctWaitingPlate', { ...key, plate });
    expect((await again()).lift).toBe(true);
    expect(await carPark.staysOf(plate)).toMatchObject([{ status: 'paid' }]);
  });

  test.each(['letOut', 'letWaitingCarOut'])(
    '%s takes a reason, lifts and is audited',
    async (how) => {
      const stay = await carPark.park(100);
      const { key, again } = await carPark.driveOut(stay.plate);
      expect(await outcome(asGuard(how, { ...stay, ...key, reason: ' ' }))).toBe('required');
      await asGuard(how, { ...stay, ...key, reason });
      await asGuard(how, { ...stay, ...key, reason });
      expect(await again()).toMatchObject({ lift: true, cause: 'letOut' });
      expect(await carPark.staysOf(stay.plate)).toMatchObject([{ status: 'paid', feeFen: 0 }]);
      const entries = await storedWhere('audit', 'estateId', estateId);
      expect(entries.filter(({ details }) => details.plate === stay.plate)).toMatchObject([
        { details: { amountFen: 1000, reason } },
      ]);
    },
  );

  test('a let-out meant for one car does not lift for the next', async () => {
    const first = await carPark.driveOut(null);
    const next = await carPark.driveOut(null);
    expect(await outcome(asGuard('letWaitingCarOut', { ...first.key, reason }))).toBe('notWaiting');
    expect([await first.again(), await next.again()]).toMatchObject(Array(2).fill({ lift: false }));
  });

  test('records a missed entry and exit, but none in the future', async () => {
    const plate = newPlate();
    const record = (direction, at) =>
      outcome(asGuard('recordPassage', { passageId: randomId(), direction, plate, at }));
    expect(await record('entry', ago(-60))).toBe('badPassageTime');
    await record('entry', ago(100));
    await record('exit', null);
    expect(await carPark.staysOf(plate)).toMatchObject([{ status: 'unpaid', feeFen: 1000 }]);
  });

  test('a passage that is edited and sent again does not pass for recorded', async () => {
    const [passage, plate] = [{ passageId: randomId(), direction: 'entry', at: null }, newPlate()];
    for (const typed of [newPlate(), plate, plate])
      await asGuard('recordPassage', { ...passage, plate: typed });
    expect(await carPark.staysOf(plate)).toMatchObject([{ status: 'open' }]);
  });
});

describe('the page at the exit', () => {
  const headers = { 'accept-language': 'en' };
  const post = (url, form, visitor = randomId()) =>
    fetch(url, {
      method: 'POST',
      redirect: 'manual',
      headers: { ...headers, 'x-forwarded-for': visitor },
      body: new URLSearchParams(form),
    });
  const lookUp = (plate, gateId = carPark.gateId, visitor?) =>
    post(`${local.serverUrl}/exit/${gateId}`, { plate }, visitor);

  test('it answers alike for a parked car, a car at another exit and no car', async () => {
    const [parked, elsewhere] = [await carPark.park(100), await carPark.park(100)];
    await (await newCarPark(estate)).driveOut(elsewhere.plate);
    const answers = new Set();
    for (const plate of [parked.plate, elsewhere.plate, newPlate()]) {
      const response = await lookUp(plate);
      answers.add(`${response.status} ${(await response.text()).replace(plate, '')}`);
    }
    expect([...answers]).toEqual([expect.stringMatching(/^404 .*No car with this plate/s)]);

    const direct = `${local.serverUrl}/exit/${carPark.gateId}/${parked.sessionId}`;
    for (const response of [
      await fetch(direct, { headers }),
      await post(direct, { paymentId: randomId(), shownFen: 1000 }),
    ])
      expect(await response.text()).toContain('No car with this plate');
  });

  test('a visitor pays for the car that is waiting, and the page forgets it once it has left', async () => {
    const { plate } = await carPark.park(100);
    const { again } = await carPark.driveOut(plate);
    const url = (await lookUp(plate.toLowerCase())).headers.get('location');
    expect(await (await fetch(url)).text()).toContain('¥10.00');

    const paymentId = randomId();
    const started = await post(url, { paymentId, shownFen: 1000 });
    expect(started.headers.get('location')).toContain('/cashier/');
    await provider.pay(paymentId);
    expect((await again()).lift).toBe(true);
    expect(await (await fetch(url)).text()).not.toContain(plate.slice(2));
  });

  test('what was typed comes back as text', async () => {
    const page = await (await lookUp('"><b>x')).text();
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;x"');
    expect(page).toContain('That is not a whole plate');
  });

  test('nobody can keep asking whether a car is at the exit', async () => {
    const ask = async () => (await lookUp('京A00001', carPark.gateId, 'watcher')).status;
    for (let asked = 0; asked < 20; asked++) expect(await ask()).toBe(404);
    expect(await ask()).toBe(429);
  });
});
