import { Hono } from 'hono';
import { html } from 'hono/html';
import { wallClock } from '../../../domain/dates';
import { opensFor } from '../../../domain/doors';
import { refuse } from '../../../domain/errors';
import { endingOf, passLink } from '../../../domain/passes';
import { estates } from '../households/store';
import type { WebEnv } from '../shared/area';
import { found } from '../shared/documents';
import { languageOf, page } from '../shared/page';
import { toRefusal } from '../shared/refusals';
import { statusOf } from '../shared/web';
import { lookUpPass } from './passes';
import { passWords } from './passWords';
import { doorsAmong } from './store';

async function qrPicture(link: string) {
  // Loaded here, so that it adds nothing to a cold start at the door.
  const { default: QRCode } = await import('qrcode');
  return `data:image/svg+xml;base64,${btoa(await QRCode.toString(link, { type: 'svg' }))}`;
}

/** What a visitor opens, without the app. A link gets forwarded, so it names no person or unit. */
export const passPage = new Hono<WebEnv>()
  .get('/pass/:token', async (c) => {
    const say = passWords[languageOf(c)];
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
    const say = passWords[languageOf(c)];
    const refusal = toRefusal(error);
    const content = html`<p>${say.refusals[refusal.code] ?? say.failed}</p>`;
    return page(c, say.cannotShow, content, statusOf(refusal));
  });
