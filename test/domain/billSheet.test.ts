import { expect, test } from 'vitest';
import { readBillSheet } from '../../functions/src/bills/runs/sheetColumns';

const usual = { title: 'Water', period: '2027-01', dueDate: '2027-01-21' };
const read = (...lines) => readBillSheet(Buffer.from(lines.join('\n')), usual);

test('a row takes the usual title, period and due date where it has none of its own', async () => {
  const { rows, problems } = await read(
    '楼栋,房号,金额（元）,费用名称,账期,到期日',
    '３栋,1202室,￥１９．９０,,,',
    '3,1202,"1,234.50",暖气费,2026年11月,2026/12/1',
    '3,1202,8,暖气费,202612,',
  );
  expect(problems).toEqual([]);
  expect(rows).toMatchObject([
    { building: '3', unit: '1202', amountFen: 1990, ...usual },
    { amountFen: 123_450, title: '暖气费', period: '2026-11', dueDate: '2026-12-01' },
    { amountFen: 800, period: '2026-12', dueDate: usual.dueDate },
  ]);
});

test('a list of arrears is billed by what is still owed', async () => {
  const { rows } = await read('楼栋,房号,应收金额,已收金额,欠费金额', '1,101,300,180,120');
  expect(rows).toMatchObject([{ amountFen: 12_000 }]);
});

test('a row of units below the headings is passed over, unless its money is not yuan', async () => {
  const withUnits = (currency) => read('楼栋,房号,金额', `,,${currency}`, '1,101,8');
  expect(await withUnits('（元）')).toMatchObject({ rows: [{ amountFen: 800 }], problems: [] });
  expect((await withUnits('$')).problems).toContainEqual(expect.objectContaining({ value: '$' }));
});

test('each problem is named by its row', async () => {
  const { problems } = await read(
    'Building,Unit,Amount,Title,Period',
    '1,101,10,,',
    '1,101,20,ＷＡＴＥＲ,',
    '1,102,-5,,',
    '1,103,1.234,,',
    '1,104,,,',
    '1,105,100000.01,,',
    '1,106,5,,202713',
  );
  expect(problems.map(({ row, kind }) => `${row} ${kind}`)).toEqual([
    '3 repeats',
    '4 outOfRange',
    '5 tooPrecise',
    '6 missing',
    '7 outOfRange',
    '8 notADate',
  ]);
});
