import { Hono, type Context as WebContext } from 'hono';
import { html } from 'hono/html';
import { attempt } from '../../../domain/contracts/payments';
import type { RefusalCode } from '../../../domain/errors';
import { freshId } from '../../../domain/fields';
import { cashierReturnLink } from '../../../domain/links';
import { formatYuan } from '../../../domain/money';
import { outcomeOf, type Checkout } from '../../../domain/payments';
import type { WebEnv } from '../shared/area';
import { found } from '../shared/documents';
import { randomId } from '../shared/ids';
import { parseInput } from '../shared/input';
import { languageOf, page } from '../shared/page';
import { toRefusal } from '../shared/refusals';
import { statusOf } from '../shared/web';
import { pageWords } from './pageWords';
import { checkReturn } from './reconcile';
import { payments } from './store';

/** An amount and a Pay button, for payers without the app. It posts back to the page's address. */
export const payForm = (c: WebContext, amountFen: number) =>
  html`<p class="amount">${formatYuan(amountFen)}</p>
    <form method="post">
      <input type="hidden" name="paymentId" value="${randomId()}" />
      <input type="hidden" name="shownFen" value="${amountFen}" />
      <button class="button">${pageWords[languageOf(c)].pay}</button>
    </form>`;

export async function attemptOf(c: WebContext) {
  const form = new URLSearchParams(await c.req.text());
  return parseInput(attempt, {
    paymentId: form.get('paymentId'),
    shownFen: Number(form.get('shownFen')),
  });
}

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

/** Where the cashier sends a payer afterwards. */
export const returnPages = new Hono<WebEnv>()
  .get('/return', (c) => {
    const say = pageWords[languageOf(c)];
    // The web app waits for its pop-up to close, and a phone for its own link.
    const content = html`<a class="button" href="${cashierReturnLink}">${say.backToApp}</a>
      <script>
        if (window.opener) window.close();
        else location.replace(document.querySelector('a').href);
      </script>`;
    return page(c, say.resultInApp, content);
  })
  .get('/payments/:paymentId', async (c) => {
    const say = pageWords[languageOf(c)];
    const paymentId = parseInput(freshId, c.req.param('paymentId'));
    await checkReturn(paymentId, null, c.var.context);

    const payment = found(await payments.doc(paymentId).get());
    const [title = '', explanation] = say.outcomes[outcomeOf(payment)];
    const content = html`<p>${payment.reference}</p>
      <p class="amount">${formatYuan(payment.amountFen)}</p>
      <p>${payment.reportedFen === null ? explanation : say.refusals.wrongAmount}</p>
      ${payment.status === 'paid' && html`<p>${say.receiptNo} ${payment.providerTradeNo}</p>`}
      ${payment.status === 'created' && html`<a class="button" href="">${say.checkAgain}</a>`}`;
    return page(c, title, content);
  })
  .onError((error, c) => refusalPage(c, error));
