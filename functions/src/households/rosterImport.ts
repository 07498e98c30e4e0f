import { setTimeout as sleep } from 'node:timers/promises';
import { inChunks } from '../../../domain/chunks';
import { refuse } from '../../../domain/errors';
import { spellingAmong, type Address, type RosterFacts } from '../../../domain/households';
import { changesBy, noFacts, rosterLimits, type RosterChange } from '../../../domain/roster';
import { listProblems } from '../../../domain/sheets';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { docsOf, existingOf } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { register } from './register';
import { readRoster } from './rosterSheet';
import { buildingsOf, householdIdOf, roster } from './store';

type Households = Handlers<'households'>;
type Row = Address & RosterFacts;

// A household is up to three documents, and Firestore asks that a load begin at 500 a second.
const rowsPerCommit = 160;
const msPerWrite = 2;
// A call reads the whole file again, so a long list goes in longer stretches, of under half a minute.
const rowsPerCall = (total: number) => Math.min(Math.max(Math.ceil(total / 8), 1000), 4000);

async function readFor(estateId: string, base64: string) {
  const [sheet, buildings] = await Promise.all([
    readRoster(Buffer.from(base64, 'base64')),
    buildingsOf(estateId).get().then(docsOf),
  ]);
  const spell = spellingAmong(
    buildings.flatMap(({ id, units }) => units.map((unit) => ({ building: id, unit }))),
  );
  const rows: Row[] = sheet.rows.map(({ cells }) => ({ ...cells, ...spell(cells) }));
  const units = new Map(buildings.map((building) => [building.id, new Set(building.units)]));
  for (const { building, unit } of rows) {
    const all = (units.get(building) ?? new Set<string>()).add(unit);
    if (
      units.set(building, all).size > rosterLimits.buildings ||
      all.size > rosterLimits.unitsInBuilding
    )
      refuse('estateTooLarge');
  }
  return { ...sheet, rows };
}

/** The rows that differ from what is stored, and the entries that they were held against. */
async function compare(estateId: string, rows: Row[]) {
  const names = [...new Set(rows.map(({ building }) => building))];
  const buildings = await existingOf(buildingsOf(estateId), names);
  const units = new Map(
    [...buildings].map(([name, building]) => [name, new Set(building.data()?.units)]),
  );
  const placed = rows.map((row) => ({
    row,
    id: householdIdOf(estateId, row),
    isNew: !units.get(row.building)?.has(row.unit),
  }));
  const entries = await existingOf(
    roster,
    placed.filter(({ isNew }) => !isNew).map(({ id }) => id),
  );

  const differing = placed.flatMap(({ row, id, isNew }): RosterChange[] => {
    const before = entries.get(id)?.data() ?? noFacts;
    const changes = changesBy(row, before);
    const same = !isNew && Object.keys(changes).length === 0;
    return same ? [] : [{ id, building: row.building, unit: row.unit, isNew, before, changes }];
  });
  return { differing, entries };
}

export const previewRoster: Households['previewRoster'] = async ({ estateId, sheet }) => {
  const { rows, problems, ignored } = await readFor(estateId, sheet);
  const [added, changed]: [RosterChange[], RosterChange[]] = [[], []];
  // A sheet with problems cannot be imported, so nothing is read to compare it with.
  const compared = problems.length > 0 ? [] : rows;
  for (const chunk of inChunks(compared, 2000)) {
    for (const change of (await compare(estateId, chunk)).differing)
      (change.isNew ? added : changed).push(change);
  }
  return {
    ...listProblems(problems),
    added: added.length,
    changed: changed.length,
    unchanged: compared.length - added.length - changed.length,
    shown: [...changed, ...added].slice(0, rosterLimits.shownChanges),
    ignored,
  };
};

/** One commit, so a cut-off import leaves whole households and the next one goes on from there. */
async function prepareCommit(estateId: string, rows: Row[]) {
  const { differing, entries } = await compare(estateId, rows);
  const added = differing.filter(({ isNew }) => isNew);
  const described = differing.filter(({ changes }) => Object.keys(changes).length > 0);
  const batch = db.batch();
  register(batch, estateId, added);
  for (const { id, building, unit, changes } of described) {
    const entry = entries.get(id);
    if (entry) writeIfUnchanged(batch, entry, changes);
    else batch.create(roster.doc(id), { id, estateId, building, unit, ...noFacts, ...changes });
  }
  return { batch, writes: 2 * added.length + described.length };
}

export const importRoster: Households['importRoster'] = async (
  { estateId, sheet, from },
  { audit },
) => {
  const { rows, problems } = await readFor(estateId, sheet);
  if (problems.length > 0) refuse('sheetHasProblems');
  const stretch = rows.slice(from, from + rowsPerCall(rows.length));
  let audited = false;
  let pause: Promise<void> | undefined;

  for (const chunk of inChunks(stretch, rowsPerCommit)) {
    await retryOnConflict(async () => {
      const [{ batch, writes }] = await Promise.all([prepareCommit(estateId, chunk), pause]);
      if (writes === 0) return;
      if (!audited) audit(batch, { rows: `${from + 1}–${from + stretch.length} / ${rows.length}` });
      pause = sleep(writes * msPerWrite);
      await batch.commit();
      audited = true;
    });
  }
  return { done: Math.min(from + stretch.length, rows.length), total: rows.length };
};
