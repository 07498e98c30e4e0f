import { Hono } from 'hono';
import { html } from 'hono/html';
import { cashierReturnLink } from '../../../domain/links';
import { formatYuan } from '../../../domain/money';
import { outcomeOf } from '../../../domain/payments';
import type { WebEnv } from '../shared/area';
import { found } from '../shared/documents';
import { languageOf, page } from '../shared/page';
import { idIn } from '../shared/web';
import { refusalPage } from './pages';
import { pageWords } from './pageWords';
import { checkReturn } from './reconcile';
import { payments } from './store';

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
    const paymentId = idIn(c, 'paymentId');
    await checkReturn(paymentId, null, c.var.context);

    const payment = found(await payments.doc(paymentId).get());
    const [title = '', explanation] = say.outcomes[outcomeOf(payment)];
    const content = html`<p>${payment.reference}</p>
      <p class="amount">${formatYuan(payment.amountFen)}</p>
      <p>${payment.reportedFen === null ? explanation : say.refusals.wrongAmount}</p>
      ${payment.refund?.cause === 'wrongAmount' && html`<p>${say.tookAnotherAmount}</p>`}
      ${payment.status === 'paid' && html`<p>${say.receiptNo} ${payment.providerTradeNo}</p>`}
      ${payment.status === 'created' && html`<a class="button" href="">${say.checkAgain}</a>`}`;
    return page(c, title, content);
  })
  .onError((error, c) => refusalPage(c, error));
