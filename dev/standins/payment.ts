import { Hono, type Context } from 'hono';
import { html } from 'hono/html';
import { HTTPException } from 'hono/http-exception';
import { formatYuan } from '../../domain/money';
import { page } from '../../functions/src/shared/page';
import { localSettings } from '../settings';
import { endpoint } from './protocol';
import { faults, notify, providerAnswers, takeMoney, trades, type Delivery } from './trades';

const deliveries: Record<string, Delivery> = {
  once: {},
  'five times': { times: 5 },
  'after 20 seconds': { delayMs: 20_000 },
  never: { times: 0 },
};

function tradeOf(c: Context) {
  const trade = trades.get(c.req.param('tradeNo') ?? '');
  if (!trade) throw new HTTPException(404, { message: 'No such trade' });
  return trade;
}

export const payment = new Hono()
  .post('/payment', endpoint(localSettings.PAYMENT_SECRET, providerAnswers))

  .get('/cashier/:tradeNo', (c) => {
    const { description, amountFen, state, expiresAt } = tradeOf(c);
    const payable = state === 'unpaid' && Date.now() < expiresAt;
    const content = html`<p>${description}</p>
      <p class="amount">${formatYuan(amountFen)}</p>
      <form method="post">
        <p>
          <label
            >Notify the server
            <select name="delivery">
              ${Object.keys(deliveries).map((name) => html`<option>${name}</option>`)}
            </select></label
          >
        </p>
        ${payable ? html`<button class="button" name="choice" value="pay">Pay</button>` : html`<p>This trade is over.</p>`}
        <button class="button" style="background:var(--raised);color:var(--ink)">Cancel</button>
      </form>`;
    return page(c, 'Stand-in cashier', content);
  })
  .post('/cashier/:tradeNo', async (c) => {
    const trade = tradeOf(c);
    const { choice, delivery } = await c.req.parseBody<Record<string, string>>();
    // As at a real provider, a cancel tells nobody and leaves the trade payable.
    if (choice === 'pay' && Date.now() < trade.expiresAt && takeMoney(trade)) {
      notify(trade, deliveries[delivery ?? 'once'] ?? {}).catch(console.error);
    }
    return c.redirect(trade.returnUrl, 303);
  })

  .get('/trades/:tradeNo', (c) => c.json(tradeOf(c)))
  .post('/trades/:tradeNo', async (c) => c.json(Object.assign(tradeOf(c), await c.req.json())))
  .post('/trades/:tradeNo/faults', async (c) => {
    faults.set(c.req.param('tradeNo'), await c.req.json());
    return c.json(null);
  })
  .post('/trades/:tradeNo/pay', async (c) => {
    const trade = tradeOf(c);
    const paid = takeMoney(trade);
    return c.json({ paid, statuses: paid ? await notify(trade, await c.req.json()) : [] });
  })
  .post('/trades/:tradeNo/notify', async (c) =>
    c.json(await notify(tradeOf(c), await c.req.json())),
  );
