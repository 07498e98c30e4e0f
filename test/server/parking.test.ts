import { beforeAll, describe, expect, test } from 'vitest';
import { payAtProvider } from '../../dev/demo/payments';
import { runJob } from '../../dev/perform';
import { runtime } from '../../dev/runtime';
import { dayMs, minuteMs } from '../../domain/dates';
import { defaultTariff } from '../../domain/parking';
import { notices } from '../../functions/src/notices';
import { parking } from '../../functions/src/parking';
import { answerReport } from '../../functions/src/parking/barrier';
import { db } from '../../functions/src/shared/firebase';
import { randomId } from '../../functions/src/shared/ids';
import { office, staff } from '../support/cast';
import { newEstate, stored, storedWhere } from '../support/estate';
import { ago, newCarPark, newPlate, permitInput } from '../support/parking';
import { provider } from '../support/provider';
import { describePermissions, outcome } from './permissions';

const reason = 'Ambulance';
let castCarPark;

/** A row whose input is made in the cast's car park, by a household that has no vehicle yet. */
const row = (allow, input, more = {}) => ({
  allow,
  ...more,
  async input(cast) {
    castCarPark ??= await newCarPark(cast.estate);
    const held = await storedWhere('vehicles', 'householdId', cast.householdId);
    await Promise.all(held.map(({ id }) => db.doc(`vehicles/${id}`).delete()));
    await db.doc(`allowances/vehicles-${cast.householdId}`).delete();
    return { ...cast.household, reason, ...(await input(castCarPark, cast)) };
  },
});

const applied = (carPark, { member }) => carPark.apply(member);
const registered = (carPark, { member }) => carPark.register(member);
const heldCar = async (carPark) => ({ ...(await carPark.driveOut(null)).key, plate: newPlate() });

describePermissions('parking', {
  addVehicle: row(['member'], () => ({ plate: newPlate() })),
  removeVehicle: row(['member'], applied),
  pay: row(['member'], async (carPark, cast) => ({
    ...(await carPark.park(100, (await registered(carPark, cast)).plate)),
    paymentId: randomId(),
    shownFen: 1000,
  })),
  approveVehicle: row(office, applied),
  declineVehicle: row(office, applied),
  revokeVehicle: row(office, registered),
  grantPermit: row(office, async (carPark, cast) => permitInput(await registered(carPark, cast))),
  endPermit: row(office, async (carPark, cast) => {
    const permit = permitInput(await registered(carPark, cast));
    await cast.manager.at()('parking', 'grantPermit', permit);
    return permit;
  }),
  configure: row(office, () => ({ spaces: 80, ...defaultTariff }), { createsOnly: true }),
  saveGate: row(office, ({ gateId }) => ({ gateId, name: newPlate() })),
  removeGate: row(office, async (_, cast) => ({ gateId: (await newCarPark(cast.estate)).gateId })),
  writeOff: row(office, async (carPark) => {
    const stay = await carPark.park(100);
    await carPark.backfill('exit', stay.plate, Date.now());
    return stay;
  }),
  findPlate: row(staff, () => ({ part: '123' }), { createsOnly: true }),
  recordPassage: row(
    staff,
    () => ({ passageId: randomId(), direction: 'entry', plate: newPlate(), at: null }),
    { createsOnly: true },
  ),
  correctPlate: row(staff, async (carPark) => ({ ...(await carPark.park(5)), plate: newPlate() })),
  letOut: row(staff, (carPark) => carPark.park(100)),
  correctWaitingPlate: row(staff, heldCar),
  letWaitingCarOut: row(staff, heldCar),
});

let estate, estateId, carPark, asOffice;
beforeAll(async () => {
  estate = await newEstate();
  ({ estateId } = estate);
  carPark = await newCarPark(estate);
  asOffice = (operation, input) => estate.manager.at()('parking', operation, input);
});

const vehiclesOf = ({ householdId }) => storedWhere('vehicles', 'householdId', householdId);
const context = () => ({ ...runtime, now: Date.now() });

describe('vehicles', () => {
  test('a plate is stored clean and pending, once, and a malformed one is refused', async () => {
    const resident = await estate.addResident();
    await Promise.all([
      carPark.apply(resident, '沪ａ·１２３４５ｆ'),
      carPark.apply(resident, '沪A12345F'),
    ]);
    expect(await vehiclesOf(resident)).toMatchObject([{ plate: '沪A12345F', status: 'pending' }]);
    expect(await outcome(carPark.apply(resident, '京A12O45'))).toBe('badPlate');
  });

  test('a household has at most five, even when they are added at once', async () => {
    const resident = await estate.addResident();
    const tries = Array.from({ length: 6 }, () => outcome(carPark.apply(resident)));
    expect((await Promise.all(tries)).filter((code) => code !== 'ok')).toEqual(['tooManyVehicles']);
  });

  test('two households cannot both have one plate approved', async () => {
    const plate = newPlate();
    const rivals = await Promise.all([estate.addResident(), estate.addResident()]);
    const claims = await Promise.all(rivals.map((rival) => carPark.apply(rival, plate)));
    const codes = await Promise.all(
      claims.map((claim) => outcome(asOffice('approveVehicle', claim))),
    );
    expect([...codes].sort()).toEqual(['ok', 'plateTaken']);

    await asOffice('revokeVehicle', { ...claims[codes.indexOf('ok')], reason: 'Sold' });
    await asOffice('approveVehicle', claims[codes.indexOf('plateTaken')]);
    expect((await Promise.all(rivals.map(vehiclesOf))).flat()).toMatchObject([
      { status: 'approved' },
    ]);
  });

  test('a stay that began before the approval stays a visitor’s, however late it is reported', async () => {
    const resident = await estate.addResident();
    const vehicle = await carPark.apply(resident);
    await asOffice('approveVehicle', vehicle);
    const stay = await carPark.park(100, vehicle.plate);
    expect(await carPark.staysOf(vehicle.plate)).toMatchObject([{ householdId: null }]);
    const attempt = { ...stay, ...vehicle, paymentId: randomId(), shownFen: 1000 };
    expect(await outcome(resident.at()('parking', 'pay', attempt))).toBe('notFound');
  });

  test('declining from a stale list does not remove an approved vehicle', async () => {
    const resident = await estate.addResident();
    const vehicle = await carPark.register(resident);
    expect(await outcome(asOffice('declineVehicle', { ...vehicle, reason }))).toBe('statusChanged');
    expect(await vehiclesOf(resident)).toHaveLength(1);
  });
});

describe('permits', () => {
  test('one is billed once as an ordinary bill, and the barrier lifts free while it runs', async () => {
    const resident = await estate.addResident();
    const vehicle = await carPark.register(resident);
    await carPark.park(600, vehicle.plate);
    const permit = permitInput(vehicle, -1);
    await Promise.all([asOffice('grantPermit', permit), asOffice('grantPermit', permit)]);
    expect(await storedWhere('bills', 'householdId', resident.householdId)).toMatchObject([
      { id: permit.billId, totalFen: 30_000, status: 'unpaid' },
    ]);
    expect(await stored(`notices/${permit.billId}`)).toMatchObject({ kind: 'billIssued' });
    expect(await outcome(asOffice('grantPermit', { ...permit, amountFen: 1 }))).toBe(
      'alreadySaved',
    );

    expect((await carPark.driveOut(vehicle.plate)).answer).toMatchObject({ lift: true });
    expect(await carPark.staysOf(vehicle.plate)).toMatchObject([{ status: 'paid', feeFen: 0 }]);
  });

  test('it needs an approved vehicle and days that are ahead, in order and not yet covered', async () => {
    const vehicle = await carPark.apply(await estate.addResident());
    const grant = (from, until) =>
      outcome(asOffice('grantPermit', permitInput(vehicle, from, until)));
    expect(await grant(0, 30)).toBe('vehicleNotApproved');
    await asOffice('approveVehicle', vehicle);
    expect([await grant(5, 4), await grant(0, 366), await grant(-9, -1)]).toEqual(
      Array(3).fill('badPermitDates'),
    );
    expect([await grant(0, 30), await grant(30, 60), await grant(31, 60)]).toEqual([
      'ok',
      'permitOverlaps',
      'ok',
    ]);
  });

  test.each(['endPermit', 'revokeVehicle'])(
    'after %s, a parked car pays from then on',
    async (end) => {
      const permit = permitInput(await carPark.register(await estate.addResident()), -1);
      await asOffice('grantPermit', permit);
      await carPark.park(600, permit.plate);
      await estate.manager.at(ago(100))('parking', end, { ...permit, reason });
      expect((await carPark.driveOut(permit.plate)).answer).toMatchObject({ dueFen: 1000 });
    },
  );

  test('applying for a neighbour’s plate and withdrawing leaves their permit alone', async () => {
    const permit = permitInput(await carPark.register(await estate.addResident()), -1);
    await asOffice('grantPermit', permit);
    await carPark.park(600, permit.plate);
    const before = await carPark.staysOf(permit.plate);
    const other = await estate.addResident();
    await other.at()('parking', 'removeVehicle', await carPark.apply(other, permit.plate));
    expect(await carPark.staysOf(permit.plate)).toEqual(before);
  });
});

test('the tariff and the spaces are checked', async () => {
  const configure = (change) =>
    outcome(asOffice('configure', { estateId, spaces: 100, ...defaultTariff, ...change }));
  expect(await configure({ spaces: -1 })).toBe('badSpaces');
  expect(await configure({ freeMinutes: 1.5 })).toBe('badFreeMinutes');
  expect(await configure({ dailyCapFen: 499 })).toBe('capBelowRate');
});

describe('people who leave', () => {
  test('their vehicles end, and the household loses sight of a car that is still inside', async () => {
    const household = await estate.addHousehold();
    const [tenant, landlord] = [
      await estate.addResident(household),
      await estate.addResident(household),
    ];
    const [leaving, staying] = [await carPark.register(tenant), await carPark.register(landlord)];
    await carPark.park(100, leaving.plate);

    const departure = { ...household, userIds: [tenant.uid], movedOut: true };
    await parking.depart(departure, context());
    await parking.depart(departure, context());
    expect(await vehiclesOf(household)).toMatchObject([{ plate: staying.plate }]);
    expect(await carPark.staysOf(leaving.plate)).toMatchObject([{ householdId: null }]);
    expect((await carPark.driveOut(leaving.plate)).answer).toMatchObject({ dueFen: 1000 });
  });

  test('they can export their data, and erasure leaves the books without their plate', async () => {
    const resident = await estate.addResident();
    const vehicle = await carPark.register(resident, '琼D7X91K');
    const stay = await carPark.park(100, vehicle.plate);
    const paymentId = randomId();
    await asOffice('findPlate', { estateId, part: vehicle.plate });
    await carPark.driveOut(vehicle.plate);
    await resident.at()('parking', 'pay', { ...vehicle, ...stay, paymentId, shownFen: 1000 });
    await provider.pay(paymentId);
    await asOffice('grantPermit', permitInput(vehicle));
    expect(await parking.exportData(resident.uid, context())).toMatchObject({
      vehicles: [{ plate: vehicle.plate }],
      parkingSessions: [{ paidFen: 1000 }],
    });

    for (const area of [parking, parking, notices]) await area.erase(resident.uid, context());
    for (const { id } of await db.listCollections()) {
      const docs = await storedWhere(id, 'estateId', estateId);
      expect(JSON.stringify(docs), id).not.toContain('7X91K');
    }
    expect(await stored(`payments/${paymentId}`)).toMatchObject({ amountFen: 1000, applied: true });
  });
});

test('old stays are forgotten unless they are still owed for, and old payments lose the plate', async () => {
  const resident = await estate.addResident();
  const longAgo = Date.now() - 181 * dayMs;
  const entryAt = longAgo - 100 * minuteMs;
  const [settled, owed] = [await carPark.apply(resident), newPlate()];
  await estate.manager.at(entryAt)('parking', 'approveVehicle', settled);
  const pass = (direction, at) =>
    Promise.all(
      [settled.plate, owed].map((plate) =>
        answerReport(carPark.report(direction, plate, { at, backfill: true }), at),
      ),
    );

  await pass('entry', entryAt);
  const [{ id: sessionId }] = await carPark.staysOf(settled.plate);
  const pay = () =>
    resident.at(longAgo)('parking', 'pay', {
      ...settled,
      sessionId,
      paymentId: randomId(),
      shownFen: 1000,
    });
  const [abandoned, paid] = [await pay(), await pay()];
  await payAtProvider(paid, longAgo);
  await pass('exit', longAgo);

  await runJob('forgetParking');
  expect(await carPark.staysOf(settled.plate)).toEqual([]);
  expect(await carPark.staysOf(owed)).toMatchObject([{ status: 'unpaid' }]);
  for (const { paymentId } of [abandoned, paid])
    expect(await stored(`payments/${paymentId}`)).toMatchObject({ reference: '', amountFen: 1000 });
});
