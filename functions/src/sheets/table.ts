import type { Headings } from './columns';
import { textOf, type Cell, type Grid, type Line } from './grid';

/** A row of the list itself, with one cell for each wanted column. */
export interface Entry {
  row: number;
  cells: Line;
  /** It runs on past the last heading. */
  overflows: boolean;
}

const total =
  /^(.{0,12}[合总總小共]\s*[计計]|共\s*\d+\s*[户戶套条]|((grand |sub-?)?totals?|sum|average)\b|平均|汇总)/i;
const pageNumber = /^(page \d+|第\s*\d+\s*页|\(\d+ rows\)$)/i;
const ditto = /^(同上|〃|ditto)$/i;
const remark =
  /^((备注|備註|注|说明|制表|填表|填报|审核|打印|导出|日期).{0,4}[:：]|(notes?|source|exported|prepared by)\b.{0,12}:|# |```)/i;
const yuan = /^[(（]?(元|[¥￥]|RMB|CNY|yuan)[)）]?$/i;
const nothing = /^([-—–－/\\]+|无|暂无|n\/?a|null|none)$/i;

const says = (pattern: RegExp, cell: Cell | null | undefined) =>
  typeof cell === 'string' && pattern.test(cell);

const cellAt = (line: Line, at: number) => (says(nothing, line[at]) ? null : (line[at] ?? null));

/** Blank rows, totals, remarks, units of measure, and the headings again on each printed page. */
function isDecoration(line: Line, index: number, { places, index: headingIndex }: Headings) {
  if (places.every(({ at }) => cellAt(line, at) === null)) return true;

  const required = places.filter(({ column }) => column.required);
  const cells = required.map(({ at }) => cellAt(line, at));
  // A complete row stays, whatever its notes say.
  const complete = required.every(({ column, at }) => column.grouped || cellAt(line, at) !== null);
  if (
    (complete ? cells : line).some((cell) =>
      [total, remark, pageNumber].some((kind) => says(kind, cell)),
    )
  )
    return true;
  if (required.every(({ at, heading }) => textOf(line[at] ?? '').replace(/\s+/g, ' ') === heading))
    return true;
  const hasFigure = line.some((cell) => /^\d/.test(textOf(cell ?? '')));
  return (
    index === headingIndex + 1 &&
    !hasFigure &&
    cells.every((cell) => cell === null || says(yuan, cell))
  );
}

type Numbered = { line: Line; index: number };

const filledIn = (line: Line = []) => line.filter((cell) => cell !== null).length;
const figureAt = (line: Line, at: number) => Number(textOf(line[at] ?? '').replaceAll(',', ''));

/** Drops what ends a list: a total without a label, and a name or a date below a blank row. */
function withoutEnding(lines: Numbered[], { places }: Headings, { rows }: Grid) {
  const own = places.filter(({ column }) => column.required && !column.grouped);
  const last = lines.findLastIndex(({ line }) => own.every(({ at }) => cellAt(line, at) !== null));
  const [list, end] = [lines.slice(0, last + 1), lines[last]?.index ?? Infinity];
  const gap = rows.findIndex((line, index) => index > end && filledIn(line) === 0);
  const sums = places.map(({ at }) => list.reduce((sum, { line }) => sum + figureAt(line, at), 0));

  const isSum = ({ line }: Numbered) =>
    list.length > 1 &&
    places.every(
      ({ at, column }, position) =>
        cellAt(line, at) === null ||
        (!column.grouped && Math.abs(figureAt(line, at) - (sums[position] ?? 0)) < 0.005),
    );
  const isSignature = ({ line, index }: Numbered) =>
    gap >= 0 && index > gap && filledIn(line) === 1;
  return [...list, ...lines.slice(last + 1).filter((each) => !isSum(each) && !isSignature(each))];
}

/**
 * A blank takes the value above it inside a merged range, or where the sheet writes each value only
 * once. In any other sheet, a blank is an omission.
 */
function carryDown(lines: Numbered[], at: number, { merges }: Grid) {
  const cells = lines.map(({ line }) => cellAt(line, at));
  const writtenOnce = new Set(cells.filter((cell) => cell !== null)).size === filledIn(cells);
  let above: { cell: Cell | null; until: number } = { cell: null, until: 0 };
  return lines.map(({ index }, position) => {
    const cell = says(ditto, cells[position]) ? above.cell : (cells[position] ?? null);
    const unmerged = writtenOnce ? Infinity : index;
    if (cell !== null) above = { cell, until: merges.get(`${index}:${at}`) ?? unmerged };
    return index <= above.until ? above.cell : null;
  });
}

/**
 * Some buildings have no first part, so it is carried down only through a merged range. A CSV file
 * has lost its merges, and there it lasts until the next group begins.
 */
function withPrefixes(
  cells: Line,
  lines: Numbered[],
  at: number,
  groupAt: number,
  { merges }: Grid,
) {
  const merged = lines.some(
    ({ index }) => merges.has(`${index}:${at}`) || merges.has(`${index}:${groupAt}`),
  );
  let above = { prefix: '', until: 0 };
  return lines.map(({ line, index }, position) => {
    const own = textOf(cellAt(line, at) ?? '').replace(/\s*[单單]元$/, '');
    const goesOn = own ? ditto.test(own) : !merged && cellAt(line, groupAt) === null;
    if (goesOn && above.until === lines[position - 1]?.index) above.until = index;
    else if (own) above = { prefix: `${own}-`, until: merges.get(`${index}:${at}`) ?? index };
    const cell = cells[position] ?? null;
    if (cell === null || cell instanceof Date || index > above.until) return cell;
    return textOf(cell).startsWith(above.prefix) ? cell : above.prefix + textOf(cell);
  });
}

/** The list below a grid's headings. */
export function entriesOf(grid: Grid, headings: Headings): Entry[] {
  const { places, texts } = headings;
  const below = grid.rows.flatMap((line, index) =>
    index > headings.index && !isDecoration(line, index, headings) ? [{ line, index }] : [],
  );
  const lines = withoutEnding(below, headings, grid);
  const groupAt = places.find(({ column }) => column.grouped)?.at ?? -1;
  const columns = places.map(({ column, at, prefixAt }) => {
    const cells = column.grouped
      ? carryDown(lines, at, grid)
      : lines.map(({ line }) => cellAt(line, at));
    return prefixAt < 0 ? cells : withPrefixes(cells, lines, prefixAt, groupAt, grid);
  });

  return lines.flatMap(({ line, index }, position) => {
    const next = lines[position + 1]?.line ?? line;
    const opensGroup = cellAt(line, groupAt) !== null && cellAt(next, groupAt) === null;
    // A building's name on a row of its own, above its units.
    if (opensGroup && filledIn(line) === 1) return [];
    return {
      row: index + 1,
      cells: columns.map((cells) => cells[position] ?? null),
      overflows: grid.separated && filledIn(line.slice(texts.length)) > 0,
    };
  });
}
