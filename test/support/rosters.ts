export const csvOf = (...lines) => Buffer.from(lines.flat().join('\n'));
export const sheetOf = (...lines) => csvOf(...lines).toString('base64');

/** A made-up estate of any size, with 120 flats in each building. */
export const largeRoster = (count) =>
  csvOf(
    '楼栋,房号,建筑面积,业主姓名,业主手机号',
    Array.from({ length: count }, (_, index) => {
      const [building, flat] = [Math.floor(index / 120) + 1, index % 120];
      const unit = `${(flat >> 2) + 1}0${(flat % 4) + 1}`;
      return `${building},${unit},${80 + (flat % 4) * 10}.10,业主${index},${13_700_000_000 + index}`;
    }),
  );
