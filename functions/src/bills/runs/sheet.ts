import { runLimits } from '../../../../domain/billRuns';
import type { RunSource } from '../../../../domain/contracts/billRuns';
import { refuse } from '../../../../domain/errors';
import { spellingAmong } from '../../../../domain/households';
import { householdIdOf } from '../../households/store';
import { idFrom } from '../../shared/ids';
import type { Handlers } from '../../shared/operations';
import { writeSheet } from '../../sheets/write';
import { payersIn, type Charge, type Demand } from './draft';
import { billColumns, readBillSheet, subjectOf } from './sheetColumns';

export async function sheetDemand(
  estateId: string,
  source: RunSource & { kind: 'sheet' },
): Promise<Demand> {
  const { rows, problems } = await readBillSheet(Buffer.from(source.base64, 'base64'), source);
  const all = await payersIn(estateId);
  const spell = spellingAmong(all);
  const payers = new Map(all.map((payer) => [payer.id, { payer, rows: 0 }]));

  const charges: Charge[] = [];
  for (const { place, building, unit, amountFen, ...terms } of rows) {
    const known = payers.get(householdIdOf(estateId, spell({ building, unit })));
    const value = `${building} · ${unit}`;
    if (!known) {
      problems.push({ ...place, kind: 'unknownHousehold', value });
      continue;
    }
    const max = runLimits.billsOfOneHousehold;
    if (++known.rows > max) refuse('tooManyBillsForOne', { value, max });
    charges.push({
      ...terms,
      type: 'regular',
      household: known.payer,
      chargeId: idFrom('sheet', estateId, subjectOf(terms)),
      items: [{ name: terms.title, amountFen }],
    });
  }

  // Who pays how much, whatever the order of the rows and however the file was saved.
  const content = charges.map(({ household, items }) => `${household.id} ${items[0]?.amountFen}`);
  const sourceId = idFrom('rows', estateId, content.sort().join());
  return { sourceId, title: source.title, period: source.period, charges, skips: [], problems };
}

/** Every household with an amount of zero, which bills nobody until it is filled in. */
export const sheetTemplate: Handlers<'bills'>['sheetTemplate'] = async ({ estateId, language }) => {
  const workbook = await writeSheet({
    name: language === 'zh' ? '账单' : 'Bills',
    columns: Object.values(billColumns).map(({ headings: [zh = '', en = ''] }) => ({
      heading: language === 'zh' ? zh : en,
    })),
    rows: (await payersIn(estateId)).map(({ building, unit }) => [building, unit, { fen: 0 }]),
  });
  return { base64: workbook.toString('base64') };
};
