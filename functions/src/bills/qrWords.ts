import type { Address } from '../../../domain/households';

export const qrWords = {
  en: {
    address: ({ building, unit }: Address) => `Building ${building}, ${unit}`,
    nothingOwed: 'Nothing is owed. Thank you.',
    qrRetired: 'This code is no longer in use. Ask the household or the office for the new one.',
  },
  zh: {
    address: ({ building, unit }: Address) => `${building}栋 ${unit}`,
    nothingOwed: '当前没有待缴费用，谢谢。',
    qrRetired: '此缴费码已停用，请向住户或物业索取新码。',
  },
};
