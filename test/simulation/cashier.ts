import { minuteMs } from '../../domain/dates';
import { paymentLifeMs } from '../../domain/payments';
import { provider } from '../support/provider';

const providerFaults = [
  { close: 'retryLater' },
  { unknownUntilPaid: true },
  { refund: 'processing' },
  { refund: 'failed' },
  { down: true },
];

// A payer who began in time may finish a little after the trade's end.
const cashierLifeMs = paymentLifeMs + 5 * minuteMs;

async function pay({ server, clock }, dice, tradeNo) {
  const trade = await provider.trade(tradeNo);
  if (trade.state === 'unpaid' && dice.percent(4))
    await provider.alter(tradeNo, { amountFen: trade.amountFen + 1 });
  const { paid } = await provider.pay(tradeNo, { times: 0 });
  if (!paid || server.happens(20, 'notification dropped')) return;

  const { providerTradeNo, amountFen } = await provider.trade(tradeNo);
  const notify = () =>
    server.hook('payment', 'trade.paid', { tradeNo, providerTradeNo, amountFen });
  const notifyLater = () => clock.afterMinutes(dice.pick([1, 5, 20, 120]), notify);
  if (server.happens(20, 'notification repeated')) notifyLater();
  await (server.happens(25, 'notification delayed') ? notifyLater() : notify());
}

/** The payer pays at once, dawdles or walks away. Without a `uid` they have no app to return to. */
export async function visitCashier(world, dice, paymentId, uid?) {
  const { server, clock } = world;
  const openUntil = clock.now + cashierLifeMs;
  if (dice.percent(25)) {
    await provider.misbehave(paymentId, dice.pick(providerFaults));
    clock.afterMinutes(30, () => provider.misbehave(paymentId, {}));
  }

  async function decide() {
    if (dice.percent(85) && clock.now < openUntil) await pay(world, dice, paymentId);
    if (uid && dice.percent(40)) await server.call(uid, 'payments', 'check', { paymentId });
  }
  world.paymentIds.push(paymentId);
  await (dice.percent(25) ? clock.afterMinutes(dice.below(20), decide) : decide());
}

/** Starts a payment from the app, and goes to its cashier if it has one. */
export async function checkOut(world, dice, uid, area, operation, input) {
  const { result } = await world.server.call(uid, area, operation, input);
  if (result?.cashierUrl) await visitCashier(world, dice, result.paymentId, uid);
}
