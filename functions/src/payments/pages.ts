import type { Context as WebContext } from 'hono';
import { html } from 'hono/html';
import { z } from 'zod';
import { attempt } from '../../../domain/contracts/payments';
import type { RefusalCode } from '../../../domain/errors';
import { formatYuan } from '../../../domain/money';
import type { Checkout } from '../../../domain/payments';
import type { WebEnv } from '../shared/area';
import { randomId } from '../shared/ids';
import { parseInput } from '../shared/input';
import { languageOf, page } from '../shared/page';
import { toRefusal } from '../shared/refusals';
import { formOf, statusOf } from '../shared/web';
import { pageWords } from './pageWords';

/** An amount and a Pay button, for payers without the app. It posts back to the page's address. */
export const payForm = (c: WebContext, amountFen: number) =>
  html`<p class="amount">${formatYuan(amountFen)}</p>
    <form method="post">
      <input type="hidden" name="paymentId" value="${randomId()}" />
      <input type="hidden" name="shownFen" value="${amountFen}" />
      <button class="button">${pageWords[languageOf(c)].pay}</button>
    </form>`;

const postedAttempt = attempt.extend({
  shownFen: z
    .string()
    .regex(/^\d{1,15}$/)
    .transform(Number),
});

export const attemptOf = async (c: WebContext) => parseInput(postedAttempt, await formOf(c));

export const toCashier = (c: WebContext<WebEnv>, { paymentId, cashierUrl }: Checkout) =>
  c.redirect(cashierUrl ?? `${c.var.context.setting('SERVER_URL')}/payments/${paymentId}`, 303);

type Wording = Partial<Record<RefusalCode, string>>;

export function refusalPage(c: WebContext, error: unknown, ownWording: Wording = {}) {
  const say = pageWords[languageOf(c)];
  const refusal = toRefusal(error);
  const wording: Wording = { ...say.refusals, ...ownWording };
  const content = html`<p>${wording[refusal.code] ?? say.refusals.unexpected}</p>
    <a class="button" href="">${say.tryAgain}</a>`;
  return page(c, say.cannotPay, content, statusOf(refusal));
}
