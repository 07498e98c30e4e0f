import { rosterLimits, squareMetres } from '../../../domain/roster';
import type { Language } from '../../../domain/fields';
import { addressKey } from '../../../domain/households';
import { hundredthsReader, readDate, readPhone, textReader } from '../sheets/cells';
import { addressColumns, headed, type Columns } from '../sheets/columns';
import { readSheet } from '../sheets/read';
import { writeSheet } from '../sheets/write';

const rosterColumns = {
  ...addressColumns,
  areaCentiM2: {
    // Where a list has several areas, fees go by the one that is named for them.
    headings:
      headed(`计费面积, 收费面积, 建筑面积, Floor area, 房屋建筑面积, 产权面积, 房屋面积, 房产面积, 住房面积, 面积,
      实测建筑面积, 实测面积, 总建筑面积, 总面积, 房间面积, 建面, 平方米, 平米, 建築面積, 面積,
      Gross floor area, Gross area, Building area, Built area, Built-up area, GFA, Area,
      Total area, Total floor area, Unit area, Flat area, Floor space, Size, Unit size,
      Square metres, Square meters, sqm, m2`),
    read: hundredthsReader(squareMetres, 1, rosterLimits.areaCentiM2),
  },
  ownerName: {
    headings:
      headed(`业主姓名, Owner name, 业主, 业主名称, 户主, 户主姓名, 产权人, 产权人姓名, 房主, 姓名, 客户姓名,
      客户名称, 住户姓名, 業主姓名, 業主, Owner's name, Owner, Name, Full name`),
    read: textReader(rosterLimits.ownerName),
  },
  ownerPhone: {
    headings:
      headed(`业主手机号, Owner phone, 业主手机, 业主手机号码, 业主电话, 业主联系电话, 手机号, 手机号码, 手机, 移动电话,
      联系电话, 联系方式, 电话, 电话号码, 手機號碼, 手機, 聯繫電話, 聯絡電話, 電話, Owner's phone, Owner mobile,
      Owner's mobile, Mobile, Mobile phone, Cell phone, Phone, Contact phone, Telephone, Tel`),
    read: readPhone,
  },
  rateFen: {
    headings:
      headed(`本户单价, Own rate, 物业费单价, 单价, 收费标准, 物业费标准, 费率, 單價, Rate, Fee rate, Rate per m2,
      Rate yuan, Unit price`),
    read: hundredthsReader(/¥|元(\/(m2|平方米|平米|平)([/·.]月)?)?/g, 0, rosterLimits.rateFen),
  },
  paidThrough: {
    headings:
      headed(`已缴至, Paid through, 已交至, 缴至, 交至, 缴费至, 已缴费至, 缴至日期, 已缴至日期, 物业费缴至,
      物业费已缴至, 缴费截至, 已繳至, Paid through date, Paid until, Paid to, Paid up to, Paid thru`),
    read: readDate,
  },
} as const satisfies Columns;

export const readRoster = (bytes: Uint8Array) => readSheet(bytes, rosterColumns, addressKey);

const templates = {
  zh: {
    name: '住户清册',
    headings: [
      '楼栋',
      '房号',
      '建筑面积（㎡）',
      '业主姓名',
      '业主手机号',
      '本户单价（元/㎡·月）',
      '已缴至（年-月-日）',
    ],
  },
  en: {
    name: 'Households',
    headings: [
      'Building',
      'Unit',
      'Floor area (m²)',
      'Owner name',
      'Owner phone',
      'Own rate (¥/m² a month)',
      'Paid through (YYYY-MM-DD)',
    ],
  },
};

export function writeTemplate(language: Language) {
  const { name, headings } = templates[language];
  return writeSheet({
    name,
    columns: headings.map((heading) => ({ heading, width: 26 })),
    rows: [],
  });
}
