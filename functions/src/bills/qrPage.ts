import { Hono } from 'hono';
import { html } from 'hono/html';
import { payQrToken } from '../../../domain/contracts/bills';
import { attemptOf, payForm, refusalPage, toCashier } from '../payments/pages';
import type { WebEnv } from '../shared/area';
import { parseInput } from '../shared/input';
import { languageOf, page } from '../shared/page';
import { payQr, readQr } from './qr';
import { qrWords } from './qrWords';

/** What a household's QR opens in any camera but the app's. */
export const qrPage = new Hono<WebEnv>()
  .get('/pay/:token', async (c) => {
    const say = qrWords[languageOf(c)];
    const balance = await readQr({ token: parseInput(payQrToken, c.req.param('token')) });
    const offer = balance.totalFen ? payForm(c, balance.totalFen) : html`<p>${say.nothingOwed}</p>`;
    return page(
      c,
      balance.estateName,
      html`<p>${say.address(balance)}</p>
        ${offer}`,
    );
  })
  .post('/pay/:token', async (c) => {
    const token = parseInput(payQrToken, c.req.param('token'));
    return toCashier(c, await payQr({ ...(await attemptOf(c)), token }, c.var.context));
  })
  .onError((error, c) => refusalPage(c, error, { qrRetired: qrWords[languageOf(c)].qrRetired }));
