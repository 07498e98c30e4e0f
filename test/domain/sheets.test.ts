import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { afterAll, describe, expect, test } from 'vitest';
import { plainYuan } from '../../domain/money';
import { readRoster, writeTemplate } from '../../functions/src/households/rosterSheet';
import { readAmount, readDate, readPhone, readUnit } from '../../functions/src/sheets/cells';
import { writeSheet } from '../../functions/src/sheets/write';
import { html } from '../../src/utils/html';
import { csvOf, largeRoster } from '../support/rosters';

const sample = (name) => readFileSync(`test/domain/rosters/${name}`);
const expected = JSON.parse(sample('expected.json').toString());
const clean = sample('clean.csv').toString().replaceAll('\r', '');

async function households(bytes) {
  const { rows, problems } = await readRoster(bytes);
  expect(problems).toEqual([]);
  return rows.map(({ cells: { building, unit, areaCentiM2 } }) => ({
    building,
    unit,
    areaM2: areaCentiM2 / 100,
  }));
}
const addresses = async (bytes) =>
  (await households(bytes)).map(({ building, unit }) => `${building} ${unit}`);
const problemsIn = async (bytes) =>
  (await readRoster(bytes)).problems.map(({ row, kind }) => `${row} ${kind}`);
const tab = (name, headings, ...rows) => ({
  name,
  columns: headings.map((heading) => ({ heading })),
  rows,
});

function edited(workbook, change, path = 'xl/worksheets/sheet1.xml') {
  const parts = unzipSync(workbook);
  return zipSync({ ...parts, [path]: strToU8(change(strFromU8(parts[path]))) }, { level: 1 });
}

const withRows = (rows) =>
  edited(sample('office.xlsx'), (xml) => xml.replace('</sheetData>', `${rows}</sheetData>`));

describe('a roster reads the same', () => {
  test.each(['clean.csv', 'excel-gbk.csv', 'office.xlsx', 'title-and-blank-rows.csv'])(
    'from %s',
    async (name) => {
      expect(await households(sample(name))).toEqual(expected);
    },
  );

  const headed = (headings) => clean.replace(/.*/, headings);
  test.each(
    Object.entries({
      'semicolons and decimal commas': clean.replaceAll(',', ';').replaceAll('.', ','),
      'Unicode text': Buffer.from(`\ufeff${clean.replaceAll(',', '\t')}`, 'utf16le'),
      'a title full of commas above tabs': `A, B, C, D, E\n${clean.replaceAll(',', '\t')}`,
      'UTF-16 without a mark': Buffer.from(clean, 'utf16le'),
      'floats written out in full': clean.replace('64.35', '64.34999999999999'),
      'a million formatted rows': edited(sample('office.xlsx'), (xml) =>
        xml.replace('</sheetData>', '<row r="1048576"><c r="A1048576" s="0"/></row></sheetData>'),
      ),
      'mixed line ends': clean.replace('\n', '\r').replace('\n', '\r\n'),
      'reversed columns': clean.replace(/(.+),(.+),(.+)/g, '$3,$2,$1'),
      'digits kept as text': clean.replace(/,(\d+),/g, ',"=""$1""",'),
      'other headings': headed('Block No.,Flat #,Floor area (m²)'),
      'headings in two languages': headed('*楼号 Building,房间号 Room,面积/㎡'),
      'either of two words as a heading': headed('Building/Block,Unit ID,Area in square metres'),
      'headings merged down over two rows': headed('房屋,,建筑面积\n楼栋,房号,'),
      'two areas under one heading': clean
        .replace(/,(?=[\d.]+$)/gm, ',50,')
        .replace(/.*/, '楼栋,房号,面积,\n,,套内,建筑'),
      'columns lined up with spaces': clean.replaceAll(',', '   '),
      'a building on a row of its own': clean
        .replace('1,101', '第1栋,,\n,101')
        .replace('1,102', ',102'),
      'ditto marks': clean.replace('1,102', '同上,102'),
      'a total without a label, a name and a page number': `${clean},,497.03\nPage 1 of 1\n\n物业服务中心\n\x1a`,
      'units in the cells': clean.replace(/^(\d+),(.+),(.+)/gm, '$1号楼,$2室,$3㎡'),
      'subtotals, repeated headings and a signature': `${clean.replace('\n2,', '\n1栋小计,,209.5\nbuilding,unit,area\n2,')}\n制表人：小吴`,
    }),
  )('with %s', async (_, text) => {
    expect(await households(Buffer.from(text))).toEqual(expected);
  });
});

test.each([
  ['A\xb6\xb0,101\xca\xd2,89.5', 'A 101'],
  ['A,101,89.5\xa9\x4f', 'A 101'],
  ['B\xe9,101,89.5 m\xb2', 'BÉ 101'],
])('the encoding is told from a few characters under English headings: %j', async (row, wanted) => {
  expect(await addresses(Buffer.from(`building,unit,area\n${row}`, 'latin1'))).toEqual([wanted]);
});

test('a list in Big5 is read', async () => {
  expect(await addresses(Buffer.from('bcd3b4c92ca9d0b8b90aaa46b0cf2c313031', 'hex'))).toEqual([
    '東區 101',
  ]);
});

const underEnglishHeadings = (row) => Buffer.from(`building,unit,owner\n${row}`, 'latin1');

test.each([
  ['A\xb4\xc9,101,', { building: 'A棟' }],
  ['A\xae\x79,101\xab\xc7,', { building: 'A', unit: '101' }],
  ['1,101,\xb3\xaf\xa4\x6a\xa4\xe5', { ownerName: '陳大文' }],
  ['1,101,\xa4\x42\xa4\x40', { ownerName: '丁一' }],
  ['1,101,\xd5\xc5\xce\xb0', { ownerName: '张伟' }],
  ['1,101,\xea\x90\xb4\xf3\xce\xc4', { ownerName: '陳大文' }],
  ['1,101,\xbb\xc6\xba\xec', { ownerName: '黄红' }],
  ['1,101,\xbb\xc6\xbb\xd4\n1,102,\xc2\xde\xb9\xfa\xac\x42', { ownerName: '黄辉' }],
  ['1,101,S\xf8ren', { ownerName: 'Søren' }],
])('Big5 is told from GBK by one word: %j', async (row, cells) => {
  expect((await readRoster(underEnglishHeadings(row))).rows[0]).toMatchObject({ cells });
});

test('Windows-1252 keeps the characters that Latin-1 lacks', async () => {
  const { rows } = await readRoster(underEnglishHeadings('1,101,Ann O\x92Brien'));
  expect(rows).toMatchObject([{ cells: { ownerName: 'Ann O’Brien' } }]);
});

test('a rare character does not turn a GBK name into Big5', async () => {
  await expect(readRoster(underEnglishHeadings('1,101,\xba\xee\xac\x42'))).rejects.toMatchObject({
    code: 'sheetEncodingUnclear',
    values: { other: '侯珺' },
  });
});

test('a word that is everyday text in both Big5 and GBK is not guessed at', async () => {
  await expect(readRoster(underEnglishHeadings('1,101,\xb3\xaf'))).rejects.toMatchObject({
    code: 'sheetEncodingUnclear',
    values: { one: '朝', other: '陳' },
  });
});

test.each(['<!-- <row> -->', '<x><![CDATA[a<b "c]]></x>'])(
  'markup inside %s is not taken for a damaged workbook',
  async (markup) => {
    expect(await households(withRows(markup))).toEqual(expected);
  },
);

test('each problem is named by the row that the spreadsheet shows', async () => {
  expect((await readRoster(sample('refuse-bad-rows.csv'))).problems).toMatchObject([
    { row: 3, kind: 'repeats', first: { row: 2 } },
    { row: 4, kind: 'missing', heading: '房号' },
    { row: 5, kind: 'notANumber', value: '八十' },
  ]);
  expect(await problemsIn(csvOf('Title', '', 'building,unit,area', '', '1,101,89,5'))).toEqual([
    '5 extraCells',
  ]);
  const broken = edited(sample('office.xlsx'), (xml) =>
    xml.replace('t="n"><v>120', 't="e"><v>#REF!'),
  );
  expect(await problemsIn(broken)).toEqual(['4 notANumber']);
});

test('a blank building is the one above only where buildings are written once, or merged', async () => {
  expect(await addresses(csvOf('楼栋,房号', '1,101', ',102', '2,101'))).toEqual([
    '1 101',
    '1 102',
    '2 101',
  ]);
  expect(await problemsIn(csvOf('楼栋,房号', '1,101', '1,102', ',103'))).toEqual(['4 missing']);
  expect(await problemsIn(csvOf('楼栋,房号', '1,101', '2,101', '1,102', ',103'))).toEqual([
    '5 missing',
  ]);
  const mixed = edited(sample('office.xlsx'), (xml) => xml.replace('<v>10</v>', '<v>2</v>'));
  expect(await addresses(mixed)).toContain('1 102');
});

test('a last row that lacks its unit is not taken for a total or a signature', async () => {
  for (const last of [',,80', '3,,', '3,,160'])
    expect(await problemsIn(csvOf('楼栋,房号,面积', '1,101,80', '2,101,80', last))).toEqual([
      '4 missing',
    ]);
});

test('a first row without figures is not taken for more headings', async () => {
  expect(await addresses(csvOf('楼栋,房号', 'A栋,B室'))).toEqual(['A B']);
});

test('a household is not taken for a total because of its notes', async () => {
  expect(await addresses(csvOf('备注,楼栋,房号', '注：空置,1,101', '共计欠费300元,,102'))).toEqual([
    '1 101',
    '1 102',
  ]);
});

test('a staircase in a column of its own is part of the unit', async () => {
  expect(
    await addresses(csvOf('楼栋,单元,房号', '1,1,101', '1,2单元,101', '1,3,3-101', '2,,101')),
  ).toEqual(['1 1-101', '1 2-101', '1 3-101', '2 101']);
  expect(await addresses(csvOf('Building,Unit,Room', '1,2,101'))).toEqual(['1 2-101']);
  const savedAsCsv = csvOf('楼栋,单元,房号', '1,1,101', ',,102', ',2,101', '2,,101', ',,102');
  expect(await addresses(savedAsCsv)).toEqual(['1 1-101', '1 1-102', '1 2-101', '2 101', '2 102']);
});

test('every shown tab that has the headings is read', async () => {
  const workbook = await writeSheet(
    tab('Notes', ['Read me'], ['One tab a building']),
    tab('One', ['楼栋', '房号'], [1, 101]),
    tab('Two', ['房号', '楼栋'], [101, 2]),
    tab('Old', ['楼栋', '房号'], [1, 101]),
  );
  expect((await readRoster(workbook)).problems).toEqual([
    { tab: 'Old', row: 2, kind: 'repeats', first: { tab: 'One', row: 2 } },
  ]);
  const hidden = edited(
    workbook,
    (xml) => xml.replace('name="Old"', 'name="Old" state="hidden"'),
    'xl/workbook.xml',
  );
  expect(await addresses(hidden)).toEqual(['1 101', '2 101']);
});

test.each(['zh', 'en'])('every column of the %s template is read back', async (language) => {
  const cells = [3, 1202, 80.1, 7, 13_800_138_000, 1.8, 46_477].map(
    (value, at) => `<c r="${'ABCDEFG'[at]}2"><v>${value}</v></c>`,
  );
  const filled = edited(await writeTemplate(language), (xml) =>
    xml.replace('</sheetData>', `<row r="2">${cells.join('')}</row></sheetData>`),
  );
  expect((await readRoster(filled)).rows[0].cells).toEqual({
    building: '3',
    unit: '1202',
    areaCentiM2: 8010,
    ownerName: '7',
    ownerPhone: '+8613800138000',
    rateFen: 180,
    paidThrough: '2027-03-31',
  });
});

test.each([
  ['￥１，２３４.５０', readAmount, 123_450],
  ['1.234,5', readAmount, 123_450],
  ['1.234', readAmount, 'tooPrecise'],
  ['-5', readAmount, 'outOfRange'],
  ['2027年2月', readDate, '2027-02-28'],
  ['2027/3/1 0:00', readDate, '2027-03-01'],
  ['2027-03-31T00:00:00.000Z', readDate, '2027-03-31'],
  ['2027-03-30T16:00:00Z', readDate, 'notADate'],
  ['3/31/2027 12:00:00 AM', readDate, '2027-03-31'],
  ['20270331', readDate, '2027-03-31'],
  ['Mar 31, 2027', readDate, '2027-03-31'],
  ['31/03/2027', readDate, '2027-03-31'],
  ['01/02/2027', readDate, 'ambiguousDate'],
  [2027.1, readDate, 'ambiguousDate'],
  ['2027-02-30', readDate, 'notADate'],
  ['13800138000/13900139000', readPhone, '+8613800138000'],
  ['13800138000（张伟）', readPhone, '+8613800138000'],
  ['1.38E+10', readPhone, 'notAPhone'],
  ['1月2日', readUnit, 'becameDate'],
  ['3E-01', readUnit, '3E-01'],
])('the cell %j', (cell, read, wanted) => {
  expect(read(cell).fault ?? read(cell)).toBe(wanted);
});

test('an amount is exact, as text and as the float that a spreadsheet stores', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 10_000_000 }), (fen) => {
      for (const cell of [fen / 100, fen * 0.01, plainYuan(fen), plainYuan(fen).replace('.', ',')])
        expect(readAmount(cell)).toBe(fen);
    }),
  );
});

test.each([
  ['sheetEmpty', csvOf('building,unit')],
  ['sheetLacksColumn', csvOf('building,area', '1,80')],
  ['sheetColumnTwice', csvOf('building,unit,area,area', '1,101,80,70')],
  ['sheetOpenQuote', csvOf('building,unit,note', '1,101,"big', '1,102,')],
  ['sheetOldFormat', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  [
    'sheetUnpacksTooLarge',
    edited(sample('office.xlsx'), (xml) => xml.replace('B05', 'A'.repeat(400_000))),
  ],
  [
    'sheetUnpacksTooLarge',
    edited(
      sample('office.xlsx'),
      (xml) => xml.replace('<xf ', `${'<xf/>'.repeat(1e6)}<xf `),
      'xl/styles.xml',
    ),
  ],
  ...[
    `<x${' a="1"'.repeat(101)}/>`,
    `${'<x>'.repeat(100)}${'</x>'.repeat(100)}`,
    '<x/>'.repeat(3e6),
  ].map((markup) => ['sheetUnpacksTooLarge', withRows(markup)]),
  [
    'sheetUnpacksTooLarge',
    edited(
      sample('office.xlsx'),
      (xml) => xml.replace('</sheets>', `${'<sheet name="More"/>'.repeat(600)}</sheets>`),
      'xl/workbook.xml',
    ),
  ],
  ['sheetTooLong', withRows('<row><c><v>1</v></c></row>'.repeat(55_001))],
  ['sheetUnreadable', withRows('<x a="<x/>"/>')],
  ['sheetUnreadable', sample('office.xlsx').subarray(0, 3000)],
])('a whole file is refused: %s', async (code, bytes) => {
  await expect(readRoster(bytes)).rejects.toMatchObject({ code });
});

test('a workbook with too many texts to search for its headings is refused', async () => {
  const words = Array(200).fill('word');
  const tabs = [...'abcdefghijk'].map((name) => tab(name, words, ...Array(49).fill(words)));
  await expect(readRoster(await writeSheet(...tabs))).rejects.toMatchObject({
    code: 'sheetUnpacksTooLarge',
  });
}, 60_000);

test('sheets that arrive together are unpacked one at a time', async () => {
  const ended = [];
  await Promise.all(
    [sample('office.xlsx'), Buffer.alloc(0), sample('clean.csv')].map(async (bytes, index) => {
      await readRoster(bytes).catch(() => {});
      ended.push(index);
    }),
  );
  expect(ended).toEqual([0, 1, 2]);
});

test('a damaged file is read or refused, and never crashes the reader', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('office.xlsx', 'excel-gbk.csv'),
      fc.nat(),
      fc.nat(255),
      async (name, at, byte) => {
        const bytes = sample(name);
        bytes[at % bytes.length] = byte;
        await readRoster(bytes).catch((error) => expect(error.code).toMatch(/^sheet/));
      },
    ),
    { numRuns: 50 },
  );
}, 60_000);

test('text stays text in a workbook and on paper', async () => {
  const workbook = await writeSheet(tab('Bills', ['楼栋', '房号', '业主'], [1, '1-2', '=1+1']));
  expect(strFromU8(unzipSync(workbook)['xl/worksheets/sheet1.xml'])).not.toContain('<f');
  expect((await readRoster(workbook)).rows[0].cells).toMatchObject({
    unit: '1-2',
    ownerName: '=1+1',
  });
  expect(html`<p>${['<b>', html`<br />`]}</p>`.source).toBe('<p>&#60;b&#62;<br /></p>');
});

describe('npm run ops -- roster', { timeout: 60_000 }, () => {
  const folder = mkdtempSync(join(tmpdir(), 'rosters-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  const reportPeak =
    'data:text/javascript,process.on("exit",()=>console.error("peak",process.resourceUsage().maxRSS))';

  async function ops(bytes) {
    const file = join(folder, 'list');
    writeFileSync(file, bytes);
    const options = [
      '--import',
      'tsx',
      '--import',
      reportPeak,
      'functions/ops/index.ts',
      'roster',
      file,
    ];
    const result = await new Promise((resolve) =>
      execFile('node', options, { maxBuffer: 2 ** 26 }, (failure, stdout, stderr) =>
        resolve({ failure, stdout, stderr }),
      ),
    );
    expect(Number(/peak (\d+)/.exec(result.stderr)[1]) / 1024, 'peak MB').toBeLessThan(512);
    return result;
  }

  test('prints the households, with absent fields left out', async () => {
    expect(JSON.parse((await ops(sample('office.xlsx'))).stdout)).toEqual(expected);
  });

  test('reads 50,000 rows', async () => {
    expect(JSON.parse((await ops(largeRoster(50_000))).stdout)).toHaveLength(50_000);
  });

  test.each([
    ['over 5 MB', () => Buffer.alloc(5 * 2 ** 20 + 1, 'a')],
    ['more than 50,000 rows', () => largeRoster(50_001)],
    ['more than 30 MB', () => withRows(' '.repeat(31 * 2 ** 20))],
    ['3 million cells', () => withRows('<row r="40000"><c r="XFD40000"><v>1</v></c></row>')],
  ])('refuses a file of %s within 512 MB', async (words, make) => {
    const { failure, stderr } = await ops(make());
    expect(failure.code).toBe(1);
    expect(stderr).toContain(words);
  });
});

test('a workbook that understates its unpacked size is refused', async () => {
  const workbook = Buffer.from(edited(sample('office.xlsx'), (xml) => xml.padEnd(2 ** 20)));
  const listedSizeAt = workbook.lastIndexOf('xl/worksheets/sheet1.xml') - 22;
  workbook.writeUInt32LE(2000, listedSizeAt);
  await expect(readRoster(workbook)).rejects.toMatchObject({ code: 'sheetUnreadable' });
});
