import { refuse } from '../../../domain/errors';
import { sheetLimits } from '../../../domain/sheets';
import { maxLines, tidy, type Grid } from './grid';
import { checkMarkup } from './markup';
import { unpack } from './unpack';

const emptyTab = Buffer.from('<worksheet><sheetData/></worksheet>');

const columnAt = (letters = '') =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0) - 1;

const tagsIn = (part: Buffer | undefined, name: string) =>
  part?.toString('latin1').match(new RegExp(`<(\\w+:)?${name}\\s[^<>]*>`, 'g')) ?? [];

const attributeOf = (tag: string | undefined, name: string) =>
  new RegExp(`[\\s:]${name}=["']([^"']*)`).exec(tag ?? '')?.[1] ?? '';

// Leaves room for titles, headings and totals beside the longest list.
const maxFilledRows = 1.1 * sheetLimits.rows;

/** The library fills every gap, so one cell in a far corner would take gigabytes. */
function checkExtent(tabs: (Buffer | undefined)[]) {
  const total = { cells: 0, rows: 0, filledRows: 0 };
  for (const tab of tabs) {
    const xml = tab?.toString('latin1') ?? '';
    total.filledRows += xml
      .split(/<\/(?:\w+:)?row>/, maxLines)
      .filter((row) => /[<:][vt]>[^<]/.test(row)).length;
    if (total.filledRows > maxFilledRows) refuse('sheetTooLong');

    let [rows, columns] = [0, 0];
    for (const [, place] of xml.matchAll(/[<:]row\b|\sr\s*=\s*["']([^"']{0,12})/g)) {
      if (place === undefined) {
        rows++;
        continue;
      }
      const [, letters, row] = /^([A-Z]{0,3})(\d{1,7})$/.exec(place) ?? refuse('sheetUnreadable');
      rows = Math.max(rows, Number(row));
      columns = Math.max(columns, columnAt(letters) + 1);
    }
    total.rows += rows;
    total.cells += rows * columns;
    if (total.rows > maxLines) refuse('sheetTooLong');
    if (total.cells > sheetLimits.cells) refuse('sheetUnpacksTooLarge');
  }
}

/** What the library does not tell of each tab, in the workbook's order. */
function tabsOf(parts: Map<string, Buffer>) {
  const links = tagsIn(parts.get('xl/_rels/workbook.xml.rels'), 'Relationship');
  const targets = new Map(links.map((link) => [attributeOf(link, 'Id'), link]));
  return tagsIn(parts.get('xl/workbook.xml'), 'sheet').map((tag) => {
    const link = targets.get(attributeOf(tag, 'id'));
    return {
      path: attributeOf(link, 'Target').replace(/^(\/xl\/)?/, 'xl/'),
      hidden: /hidden/i.test(attributeOf(tag, 'state')),
    };
  });
}

function mergesIn(tab: Buffer | undefined) {
  const ranges = tagsIn(tab, 'mergeCell').map((tag) => {
    const [, letters, top, bottom] = /([A-Z]+)(\d+):[A-Z]+(\d+)/.exec(tag.slice(0, 60)) ?? [];
    return [`${Number(top) - 1}:${columnAt(letters)}`, Number(bottom) - 1] as const;
  });
  return new Map(ranges);
}

/**
 * Formatting alone can fill a million rows, so empty cells and rows go. The library takes `#REF!`
 * for an empty cell; as text, it is named as a problem.
 */
const essentialsOf = (tab: Buffer) =>
  Buffer.from(
    tab
      .toString('latin1')
      .replace(/<c\b[^<>]*\/>/g, '')
      .replace(/<row\b[^<>]*(\/>|><\/row>)/g, '')
      .replaceAll(' t="e"', ' t="str"'),
    'latin1',
  );

/** Packs the checked parts again, so that the library meets nothing else. */
async function vet(bytes: Uint8Array) {
  const [{ zipSync }, parts] = await Promise.all([import('fflate'), unpack(bytes)]);
  const tabs = tabsOf(parts);
  const paths = new Set(tabs.map(({ path }) => path));
  if (tabs.length > sheetLimits.tabs) refuse('sheetUnpacksTooLarge');
  if (paths.size < tabs.length) refuse('sheetUnreadable');
  checkMarkup(parts, paths);
  for (const { path, hidden } of tabs)
    parts.set(path, hidden ? emptyTab : essentialsOf(parts.get(path) ?? emptyTab));
  checkExtent(tabs.map(({ path }) => parts.get(path)));
  return {
    workbook: Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 }).buffer),
    merges: tabs.map(({ path }) => mergesIn(parts.get(path))),
  };
}

function asCell(value: unknown) {
  if (value === null || typeof value === 'number' || value instanceof Date) return value;
  return tidy(String(value));
}

/** The tabs that a workbook shows. */
export async function readXlsx(bytes: Uint8Array): Promise<Grid[]> {
  const { workbook, merges } = await vet(bytes);
  const { default: readWorkbook } = await import('read-excel-file/node');
  // A tab that holds only a chart has no data.
  return (await readWorkbook(workbook)).map(({ sheet, data = [] }, index) => ({
    name: sheet,
    rows: data.map((row) => row.slice(0, sheetLimits.columns).map(asCell)),
    merges: merges[index] ?? new Map(),
    separated: false,
  }));
}
