import { readBuilding, readUnit, type CellReader } from './cells';
import { headingRows, textOf, type Cell, type Line } from './grid';

export interface Column<Value = unknown> {
  /**
   * What people head it with, best first: the usual Chinese and English, then others. Case,
   * spacing, a unit of measure and anything in brackets are ignored.
   */
  headings: readonly string[];
  read: CellReader<Value>;
  /** The sheet must have the column, and each row a value in it. */
  required?: boolean;
  /** People write it once for a run of rows. */
  grouped?: boolean;
  /** Headings of a column that may hold its first part. The two are joined by a hyphen. */
  prefixHeadings?: readonly string[];
}

export type Columns = Record<string, Column>;

/** Headings, written as one text with commas between them. */
export const headed = (list: string) => list.split(',').map((heading) => heading.trim());

export const addressColumns = {
  building: {
    headings:
      headed(`楼栋, Building, 楼栋号, 楼号, 栋号, 幢号, 座号, 楼幢, 楼幢号, 楼座, 楼宇, 楼栋名称,
      楼宇名称, 楼栋编号, 所在楼栋, 所属楼栋, 栋数, 栋, 幢, 座, 楼, 樓棟, 樓號, 棟號, 棟別, 座數, 棟,
      楼宇编号, 楼宇号, 栋别, 大楼, 大厦, 大樓, 大廈, Building name, Building ID, Building code, Block,
      Block name, Bldg, Blk, Tower`),
    read: readBuilding,
    required: true,
    grouped: true,
  },
  unit: {
    headings:
      headed(`房号, Unit, 房间号, 室号, 单元房号, 门牌号, 房屋号, 房间, 门牌, 户号, 房室, 室, 房间编号,
      房屋编号, 房间号码, 门牌号码, 房间编码, 房屋编码, 房间名称, 房屋名称, 户室号, 房號, 房間號, 室號, 門牌號,
      戶號, Unit name, Unit ID, Unit code, Room name, Room, Flat, Apartment, Apt, Door, House, 单元, 单元号`),
    prefixHeadings: headed('单元, 单元号, 單元, Entrance, Staircase, Unit'),
    read: readUnit,
    required: true,
  },
} as const satisfies Columns;

const keyOf = (heading: string) =>
  heading
    .slice(0, 100)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[([【].*?[)\]】]|[^\p{L}\p{N}]/gu, '')
    .replace(/(?<=.)((in)?(m2|sqm|squaremet(er|re)s)|平方米|平米|number|no)$/, '');

export const mayBeHeading = (cell: Cell | null) =>
  typeof cell === 'string' && /\p{L}|㎡/u.test(cell);

const wantedKeys = new WeakMap<readonly string[], string[]>();

/** Remembered, since each of the first rows of every tab is held against them. */
function wantedKeysOf(headings: readonly string[]) {
  const keys = wantedKeys.get(headings) ?? headings.map(keyOf);
  wantedKeys.set(headings, keys);
  return keys;
}

/** A heading in two languages, such as `楼栋 Building`, counts as either, and `Unit/Flat` as `Unit`. */
const keysOf = (heading: string) =>
  [
    heading,
    heading.replace(/[/／].*/, ''),
    ...(/\p{sc=Han}/u.test(heading)
      ? [/[a-z]/gi, /\p{sc=Han}/gu].map((script) => heading.replace(script, ''))
      : []),
  ].map(keyOf);

// Figures in these would be read as m² and yuan.
const foreignMeasure = /sq\.? ?f|ft[2²]|feet|英尺|呎|万元/i;

/** Where a wanted column is. `at` and `prefixAt` are -1 for one that the sheet lacks. */
export interface Place {
  name: string;
  column: Column;
  heading: string;
  at: number;
  prefixAt: number;
  /** Another column has the very same heading. */
  twice: boolean;
}

/** The ways to read one column's heading. The first is the one that the sheet shows. */
type Readings = [string, ...string[]];

const textsOf = (line: Line = []) =>
  line.map((cell) =>
    textOf(cell ?? '')
      .slice(0, 100)
      .replace(/\s+/g, ' '),
  );

/** Headings on two rows, as where 面积 spans 建筑 and 套内. */
function stacked(upper: string[], lower: string[]) {
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, at): Readings => {
    const [over = '', own] = [upper.slice(0, at + 1).findLast(Boolean), lower[at]];
    return own ? [own, `${own} ${over}`, `${over} ${own}`] : [upper[at] ?? ''];
  });
}

function placesIn(readings: Readings[], columns: Columns): Place[] {
  const keys = readings.map((each) =>
    each.some(mayBeHeading) && !foreignMeasure.test(each.join()) ? each.flatMap(keysOf) : [],
  );
  const positions = new Map<string, number[]>();
  keys.forEach((own, at) => {
    for (const key of new Set(own)) positions.set(key, [...(positions.get(key) ?? []), at]);
  });
  const matching = (headings: readonly string[] = []) =>
    wantedKeysOf(headings).flatMap((key) => positions.get(key) ?? []);

  return Object.entries(columns).map(([name, column]) => {
    const [prefixAt = -1] = matching(column.prefixHeadings);
    const candidates = matching(column.headings);
    // Beside "Room", "Unit" is the staircase. Alone, it is the flat.
    const at = candidates.find((each) => each !== prefixAt) ?? candidates[0] ?? -1;
    const twice = candidates.some((each) => each !== at && keys[each]?.[0] === keys[at]?.[0]);
    return {
      name,
      column,
      heading: readings[at]?.[0] ?? '',
      at,
      prefixAt: prefixAt === at ? -1 : prefixAt,
      twice,
    };
  });
}

/** The row where most of the wanted headings end, and the first required one that they lack. */
export function findHeadings(rows: Line[], columns: Columns) {
  const judge = (readings: Readings[], index: number) => {
    const places = placesIn(readings, columns);
    const lacking = places.find(({ column, at }) => column.required && at < 0)?.column;
    const count = places.filter(({ at }) => at >= 0).length;
    const texts = readings.map(([shown]) => shown);
    return { index, texts, places, lacking, score: lacking ? count : count + places.length };
  };
  const single = rows
    .slice(0, headingRows)
    .map((line, index) =>
      judge(
        textsOf(line).map((text) => [text]),
        index,
      ),
    )
    .reduce((best, each) => (each.score > best.score ? each : best), judge([], 0));

  const { index, texts, places, score } = single;
  const [above, below] = [textsOf(rows[index - 1]), textsOf(rows[index + 1])];
  if (below.some(Boolean) && !below.some((text) => /^\d/.test(text))) {
    const withBelow = judge(stacked(texts, below), index + 1);
    const mergedDown = places.every(({ column, at }) => !column.required || !below[at]);
    if (mergedDown ? withBelow.score >= score : withBelow.score > score) return withBelow;
  }
  const withAbove = judge(stacked(above, texts), index);
  return above.filter(Boolean).length > 1 && withAbove.score > score ? withAbove : single;
}

export type Headings = ReturnType<typeof findHeadings>;
