import type { Address, RosterFacts } from './households';
import { parseYuan } from './money';
import type { SheetProblems } from './sheets';

export const rosterLimits = {
  areaCentiM2: 5_000_000,
  ownerName: 60,
  rateFen: 100_000,
  /** An estate lists its buildings in one document, and a building its units. */
  buildings: 2000,
  unitsInBuilding: 10_000,
  /** How many changes a preview spells out. */
  shownChanges: 50,
  approvedTogether: 100,
};

export const noFacts: RosterFacts = {
  areaCentiM2: null,
  ownerName: null,
  ownerPhone: null,
  rateFen: null,
  paidThrough: null,
};

export const factNames = Object.keys(noFacts) as (keyof RosterFacts)[];

export const squareMetres = /m2|sqm|平方米|平米|平方|平/gi;

/** Typed m² as hundredths, which are read just as fen are. */
export const parseArea = (text: string) =>
  parseYuan(text.normalize('NFKC').replace(squareMetres, ''));

/** What a row would change. A blank cell changes nothing, so a partial list loses no data. */
export const changesBy = (row: RosterFacts, stored: RosterFacts): Partial<RosterFacts> =>
  Object.fromEntries(
    factNames
      .filter((name) => row[name] !== null && row[name] !== stored[name])
      .map((name) => [name, row[name]]),
  );

export interface RosterChange extends Address {
  /** The household's. */
  id: string;
  isNew: boolean;
  before: RosterFacts;
  changes: Partial<RosterFacts>;
}

export interface RosterPreview extends SheetProblems {
  added: number;
  changed: number;
  unchanged: number;
  /** The first few, with changes to existing households first. */
  shown: RosterChange[];
  ignored: string[];
}
