export const csvOf = (...lines) => Buffer.from(lines.flat().join('\n'));
export const sheetOf = (...lines) => csvOf(...lines).toString('base64');

/** A made-up estate has 120 flats in each building, with areas from 60 m² up that round every which way. */
export function flatAt(index) {
  const flat = index % 120;
  return {
    building: String(Math.floor(index / 120) + 1),
    unit: `${(flat >> 2) + 1}0${(flat % 4) + 1}`,
    areaCentiM2: 6000 + ((index * 37) % 8000),
  };
}

export const largeRoster = (count) =>
  csvOf(
    '楼栋,房号,建筑面积,业主姓名,业主手机号',
    Array.from({ length: count }, (_, index) => {
      const { building, unit, areaCentiM2 } = flatAt(index);
      return `${building},${unit},${areaCentiM2 / 100},业主${index},${13_700_000_000 + index}`;
    }),
  );
