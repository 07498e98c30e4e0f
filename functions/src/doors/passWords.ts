import type { RefusalCode } from '../../../domain/errors';

const en = {
  pass: 'Visitor pass',
  hint: 'Hold this code up to the reader at the door, or show it to the guard.',
  opens: (names: string[]) => `Opens: ${names.join(', ')}`,
  untilFormat: '[Until] D MMM HH:mm',
  usesLeft: (count: number) => `${count} ${count === 1 ? 'use' : 'uses'} left`,
  cannotShow: 'This pass cannot be used',
  failed: 'Something went wrong. Load this page again.',
  refusals: {
    passUnknown: 'There is no such pass. Ask your host to send the link again.',
    passRevoked: 'It was withdrawn. Ask your host for a new one.',
    passUsedUp: 'It has no uses left. Ask your host for a new one.',
    passExpired: 'It has expired. Ask your host for a new one.',
  } as Partial<Record<RefusalCode, string>>,
};

const zh: typeof en = {
  pass: '访客通行证',
  hint: '请将二维码对准门口的读码器，或向门岗出示。',
  opens: (names) => `可通行：${names.join('、')}`,
  untilFormat: 'M月D日 HH:mm 前有效',
  usesLeft: (count) => `还可使用 ${count} 次`,
  cannotShow: '通行证无法使用',
  failed: '出了点问题，请刷新页面。',
  refusals: {
    passUnknown: '找不到这张通行证，请让住户重新发送链接。',
    passRevoked: '通行证已撤销，请向住户索取新的。',
    passUsedUp: '通行次数已用完，请向住户索取新的。',
    passExpired: '通行证已过期，请向住户索取新的。',
  },
};

export const passWords = { en, zh };
