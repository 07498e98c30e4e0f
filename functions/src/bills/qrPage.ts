import { Hono } from 'hono';
import { html } from 'hono/html';
import { payQrToken } from '../../../domain/contracts/bills';
import type { Address } from '../../../domain/households';
import { attemptOf, payForm, refusalPage, toCashier } from '../payments/pages';
import type { WebEnv } from '../shared/area';
import { parseInput } from '../shared/input';
import { languageOf, page } from '../shared/page';
import { payQr, readQr } from './qr';

const words = {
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

/** What a household's QR opens in any camera but the app's. */
export const qrPage = new Hono<WebEnv>()
  .get('/pay/:token', async (c) => {
    const say = words[languageOf(c)];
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
  .onError((error, c) => refusalPage(c, error, { qrRetired: words[languageOf(c)].qrRetired }));
