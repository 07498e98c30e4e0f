import type { Headings, Place } from './columns';
import { textOf, type Cell, type Grid, type Line } from './grid';

/** A row of the list itself, with one cell for each wanted column. */
export interface Entry {
  row: number;
  cells: Line;
  /** It runs on past the last heading. */
  overflows: boolean;
}

const total =
  /^(.{0,12}[合总總小共]\s*[计計]|共\s*\d+\s*[户戶套条]|((grand |sub-?)?totals?|sum)\b)/i;
const remark =
  /^((备注|備註|注|说明|制表|填表|填报|审核|打印|导出|日期).{0,4}[:：]|(notes?|source|exported|prepared by)\b.{0,12}:|# |```)/i;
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
  if ((complete ? cells : line).some((cell) => says(total, cell) || says(remark, cell)))
    return true;
  if (required.every(({ at, heading }) => textOf(line[at] ?? '').replace(/\s+/g, ' ') === heading))
    return true;
  const hasFigure = line.some((cell) => /^\d/.test(textOf(cell ?? '')));
  return index === headingIndex + 1 && !hasFigure && cells.every((cell) => cell === null);
}

type Numbered = { line: Line; index: number };

/**
 * A blank takes the value above it inside a merged range, or where the sheet never writes a value
 * on two rows running. In a sheet that does, a blank is an omission.
 */
function carryDown(lines: Numbered[], at: number, { merges }: Grid) {
  const cells = lines.map(({ line }) => cellAt(line, at));
  const writtenOnce = cells.every(
    (cell, position) => cell === null || cell !== cells[position - 1],
  );
  let above: { cell: Cell | null; until: number } = { cell: null, until: 0 };
  return lines.map(({ index }, position) => {
    const cell = cells[position] ?? null;
    const unmerged = writtenOnce ? Infinity : index;
    if (cell !== null) above = { cell, until: merges.get(`${index}:${at}`) ?? unmerged };
    return index <= above.until ? above.cell : null;
  });
}

/** Only a merged range carries a first part down, since some buildings have none. */
function withPrefixes(cells: Line, lines: Numbered[], at: number, { merges }: Grid) {
  let above = { prefix: '', until: 0 };
  return lines.map(({ line, index }, position) => {
    const own = textOf(cellAt(line, at) ?? '').replace(/\s*[单單]元$/, '');
    if (own) above = { prefix: `${own}-`, until: merges.get(`${index}:${at}`) ?? index };
    const cell = cells[position] ?? null;
    if (cell === null || cell instanceof Date || index > above.until) return cell;
    return textOf(cell).startsWith(above.prefix) ? cell : above.prefix + textOf(cell);
  });
}

function columnOf({ column, at, prefixAt }: Place, lines: Numbered[], grid: Grid) {
  const cells = column.grouped
    ? carryDown(lines, at, grid)
    : lines.map(({ line }) => cellAt(line, at));
  return prefixAt < 0 ? cells : withPrefixes(cells, lines, prefixAt, grid);
}

/** The list below a grid's headings. */
export function entriesOf(grid: Grid, headings: Headings): Entry[] {
  const lines = grid.rows.flatMap((line, index) =>
    index > headings.index && !isDecoration(line, index, headings) ? [{ line, index }] : [],
  );
  const columns = headings.places.map((place) => columnOf(place, lines, grid));
  const width = grid.rows[headings.index]?.length;
  return lines.map(({ line, index }, position) => ({
    row: index + 1,
    cells: columns.map((cells) => cells[position] ?? null),
    overflows: grid.separated && line.slice(width).some((cell) => cell !== null),
  }));
}
