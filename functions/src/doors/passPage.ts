import { Hono } from 'hono';
import { html } from 'hono/html';
import { wallClock } from '../../../domain/dates';
import { opensFor } from '../../../domain/doors';
import { refuse, type RefusalCode } from '../../../domain/errors';
import { endingOf, passLink } from '../../../domain/passes';
import { estates } from '../households/store';
import type { WebEnv } from '../shared/area';
import { found } from '../shared/documents';
import { languageOf, page } from '../shared/page';
import { toRefusal } from '../shared/refusals';
import { statusOf } from '../shared/web';
import { lookUpPass } from './passes';
import { doorsAmong } from './store';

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

const words = { en, zh };

async function qrPicture(link: string) {
  // Loaded here, so that it adds nothing to a cold start at the door.
  const { default: QRCode } = await import('qrcode');
  return `data:image/svg+xml;base64,${btoa(await QRCode.toString(link, { type: 'svg' }))}`;
}

/** What a visitor opens, without the app. A link gets forwarded, so it names no person or unit. */
export const passPage = new Hono<WebEnv>()
  .get('/pass/:token', async (c) => {
    const say = words[languageOf(c)];
    const { now, setting } = c.var.context;
    const link = passLink(setting('SERVER_URL'), c.req.param('token'));
    const { pass, home } = (await lookUpPass(link)) ?? refuse('passUnknown');
    if (!home) refuse('passRevoked');
    const ending = endingOf(pass, now);
    if (ending) refuse(ending);

    const [estate, doors, picture] = await Promise.all([
      estates.doc(pass.estateId).get().then(found),
      doorsAmong(pass.estateId, pass.doorIds),
      qrPicture(link),
    ]);
    const names = doors.filter((door) => opensFor(door, [home.building])).map(({ name }) => name);
    const until = wallClock(pass.validUntil).format(say.untilFormat);
    const content = html`<p>${say.pass}</p>
      <p>
        <img src="${picture}" alt="${say.pass}" style="width:100%;border-radius:16px" />
      </p>
      <p><strong>${until}</strong></p>
      <p><strong>${say.usesLeft(pass.usesLeft)}</strong></p>
      <p>${say.opens(names)}</p>
      <p>${say.hint}</p>`;
    return page(c, estate.name, content);
  })
  .onError((error, c) => {
    const say = words[languageOf(c)];
    const refusal = toRefusal(error);
    const content = html`<p>${say.refusals[refusal.code] ?? say.failed}</p>`;
    return page(c, say.cannotShow, content, statusOf(refusal));
  });
