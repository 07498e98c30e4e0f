import './stack';
import { readSheet } from 'read-excel-file/node';
import { monthOf } from '../../domain/dates';
import { inBatches } from '../../functions/src/bills/batches';
import { newHousehold } from '../../functions/src/households/register';
import { db } from '../../functions/src/shared/firebase';
import { randomId } from '../../functions/src/shared/ids';
import { inDays } from './bills';
import { stored } from './estate';

export const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);
export const totalOf = (bills) => sum(bills.map((bill) => bill.totalFen));

/** Flats in buildings of a hundred, with areas from 60 m² up that round every which way. */
export const manyFlats = (count) =>
  Array.from({ length: count }, (_, index) => ({
    building: String(Math.floor(index / 100) + 1),
    unit: String(101 + (index % 100)),
    areaCentiM2: 6000 + ((index * 37) % 8000),
  }));

/** In batches, since thousands of single writes stall the emulator once browsers have listened. */
async function writeAll(items, write) {
  for (const some of inBatches(items, 500)) {
    const batch = db.batch();
    for (const item of some) write(batch, item);
    await batch.commit();
  }
}

/** Stores households and their roster entries, as an import leaves them. */
export async function storeRoster({ estateId }, flats) {
  const blank = {
    areaCentiM2: null,
    ownerName: null,
    ownerPhone: null,
    rateFen: null,
    paidThrough: null,
  };
  const homes = [];
  await writeAll(flats, (batch, flat) => {
    const household = newHousehold(estateId, flat);
    const { id, building, unit } = household;
    batch.set(db.doc(`households/${id}`), household);
    batch.set(db.doc(`roster/${id}`), { id, estateId, ...blank, ...flat });
    homes.push({ estateId, householdId: id, building, unit });
  });
  await db
    .doc(`estates/${estateId}`)
    .update({ buildings: [...new Set(flats.map(({ building }) => building))] });
  return homes;
}

/** The emulator scans a whole collection for every query, so a large estate slows all later ones. */
export async function discardBooks({ estateId }) {
  for (const name of [
    'arrears',
    'bills',
    'feePlans',
    'households',
    'invites',
    'notices',
    'roster',
  ]) {
    const { docs } = await db.collection(name).where('estateId', '==', estateId).select().get();
    await writeAll(docs, (batch, { ref }) => batch.delete(ref));
  }
}

export const planInput = ({ estateId }, terms = {}) => ({
  estateId,
  planId: randomId(),
  title: 'Service fee',
  basis: 'area',
  rateFen: 180,
  cycle: 'monthly',
  buildings: [],
  followsRoster: true,
  daysToPay: 14,
  issueDay: null,
  ...terms,
});

/** Saves a plan, and gives the source that runs it for this month. */
export async function savedPlan(estate, terms?) {
  const plan = planInput(estate, terms);
  await estate.manager.at()('bills', 'savePlan', plan);
  return { kind: 'plan', planId: plan.planId, period: monthOf(Date.now()), dueDate: inDays(14) };
}

export const temporarySource = (terms = {}) => ({
  kind: 'temporary',
  title: 'Roof repair',
  dueDate: inDays(14),
  items: [{ name: 'Roof', amountFen: 5000 }],
  buildings: [],
  householdIds: null,
  ...terms,
});

export const sheetSource = (content, terms = {}) => ({
  kind: 'sheet',
  title: 'Water',
  period: monthOf(Date.now()),
  dueDate: inDays(14),
  base64: Buffer.from(content).toString('base64'),
  ...terms,
});

export async function settlementInput({ estateId, householdId }, billIds) {
  const shownFen = totalOf(await Promise.all(billIds.map((id) => stored(`bills/${id}`))));
  return {
    estateId,
    householdId,
    settlementId: randomId(),
    billIds,
    shownFen,
    method: 'cash',
    reference: '',
  };
}

/** A workbook's rows, by heading. */
export async function rowsOfWorkbook(buffer) {
  const [headings, ...rows] = await readSheet(buffer);
  return rows.map((row) => Object.fromEntries(headings.map((heading, at) => [heading, row[at]])));
}

export const fenIn = (rows, heading) => sum(rows.map((row) => Math.round(row[heading] * 100)));
