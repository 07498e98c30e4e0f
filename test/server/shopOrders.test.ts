import fc from 'fast-check';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { performAs, runJob } from '../../dev/perform';
import { noAccess } from '../../domain/access';
import { dayMs, hourMs, minuteMs } from '../../domain/dates';
import { signedFenOf, unitsIn } from '../../domain/shop';
import { db } from '../../functions/src/shared/firebase';
import { randomId } from '../../functions/src/shared/ids';
import { newEstate, stored, storedWhere } from '../support/estate';
import { provider } from '../support/provider';
import {
  addProduct,
  editOf,
  lineOf,
  orderInput,
  paidOrder,
  placeOrder,
  shippedOrder,
  stockOf,
  storedOrder,
} from '../support/shop';
import { outcome } from './permissions';

/** Someone with an account and no home, who acts in process. */
async function newBuyer() {
  const uid = randomId();
  await db.doc(`access/${uid}`).set(noAccess);
  return { uid, at: (now?) => performAs(uid, now) };
}

let estate, merchant, buyer, product;
beforeAll(async () => {
  estate = await newEstate();
  merchant = await estate.addMerchant();
});
beforeEach(async () => {
  [buyer, product] = await Promise.all([newBuyer(), addProduct(merchant)]);
});

const tries = (person, operation, input, at?) => outcome(person.at(at)('shop', operation, input));
const expire = () => runJob('expireOrders', Date.now() + 15 * minuteMs);
const entriesOf = ({ orderId }) => storedWhere('sales', 'orderId', orderId);
const count = (all, wanted) => all.filter((each) => each === wanted).length;
const total = (amounts) => amounts.reduce((sum, amount) => sum + amount, 0);

const noticesOf = async ({ orderId }) =>
  (await storedWhere('notices', 'values.orderId', orderId))
    .map(({ kind, userId }) => `${kind} to the ${userId === merchant.uid ? 'merchant' : 'buyer'}`)
    .sort();

describe('placing an order', () => {
  test('reserves stock and fixes prices, once however often it is sent', async () => {
    const input = orderInput(product, 10, { phone: '１３８ ００１３ ８０００' });
    const sent = await Promise.all([1, 2, 3].map(() => tries(buyer, 'placeOrder', input)));
    expect(sent).toEqual(['ok', 'ok', 'ok']);
    await merchant.at()('shop', 'saveProduct', editOf(product, { priceFen: 5000 }));

    expect(await stockOf(product)).toBe(0);
    expect(await storedOrder(input)).toMatchObject({
      totalFen: 19_900,
      delivery: { phone: '+8613800138000' },
    });
    expect(await tries(buyer, 'placeOrder', { ...input, address: 'Moved' })).toBe('alreadySaved');
    expect(await tries(merchant, 'placeOrder', input)).toBe('alreadySaved');
  });

  const besides = async (seller, fields?) => [
    lineOf(product),
    lineOf(await addProduct(seller, fields)),
  ];

  test.each([
    ['a quantity of 0', 'badQuantity', () => [lineOf(product, 0)]],
    ['a quantity of 100', 'badQuantity', () => [lineOf(product, 100)]],
    ['a quantity of 1.5', 'badQuantity', () => [lineOf(product, 1.5)]],
    ['one product on two lines', 'repeatedProduct', () => [lineOf(product, 99), lineOf(product)]],
    ['no lines', 'emptyOrder', () => []],
    ['a line that is none', 'invalidInput', () => [null]],
    ['a forged price', 'priceChanged', () => [{ ...lineOf(product), priceFen: 1 }]],
    ['over ¥100,000', 'orderTooLarge', () => [{ ...lineOf(product, 2), priceFen: 5_000_001 }]],
    ['more than is left', 'fewLeft', () => [lineOf(product, 11)]],
    ['a hidden product', 'notOnSale', () => besides(merchant, { visible: false })],
    [
      "another merchant's product",
      'mixedMerchants',
      async () => besides(await estate.addMerchant()),
    ],
    [
      "another estate's product",
      'notFound',
      async () => besides(await (await newEstate()).addMerchant()),
    ],
  ])('%s is refused as %s, and reserves nothing', async (_, code, lines) => {
    const input = orderInput(product, 1, { lines: await lines() });
    expect(await tries(buyer, 'placeOrder', input)).toBe(code);
    expect([await stockOf(product), await storedOrder(input)]).toEqual([10, undefined]);
  });

  test('50 buyers race for 10 units: 10 orders and 40 clear refusals', async () => {
    const buyers = await Promise.all(Array.from({ length: 50 }, newBuyer));
    const seen = [];
    const stop = db
      .doc(`products/${product.productId}`)
      .onSnapshot((snapshot) => seen.push(snapshot.get('stock')));
    const inputs = buyers.map(() => orderInput(product));
    const outcomes = await Promise.all(
      buyers.map((each, index) => tries(each, 'placeOrder', inputs[index])),
    );
    await expect.poll(() => seen.at(-1)).toBe(0);
    stop();

    expect([count(outcomes, 'ok'), count(outcomes, 'soldOut')]).toEqual([10, 40]);
    expect((await Promise.all(inputs.map(storedOrder))).filter(Boolean)).toHaveLength(10);
    expect(Math.min(...seen, await stockOf(product))).toBe(0);
  });

  test('a sixth unpaid order is refused, also when all are sent at once', async () => {
    const inputs = Array.from({ length: 8 }, () => orderInput(product));
    const outcomes = await Promise.all(inputs.map((input) => tries(buyer, 'placeOrder', input)));
    expect([count(outcomes, 'ok'), count(outcomes, 'tooManyUnpaid')]).toEqual([5, 3]);
    await buyer.at()('shop', 'cancelOrder', inputs[outcomes.indexOf('ok')]);
    expect(await tries(buyer, 'placeOrder', orderInput(product))).toBe('ok');
  });
});

describe('an unpaid order', () => {
  test('expires at 15 minutes, and its stock returns exactly once', async () => {
    const at = Date.now();
    const due = at + 15 * minuteMs;
    const order = await placeOrder(buyer, product, 3, { at });
    await runJob('expireOrders', due - 1);
    expect(await stockOf(product)).toBe(7);
    expect(await tries(buyer, 'payOrder', order, due)).toBe('orderCancelled');

    await Promise.all([runJob('expireOrders', due), runJob('expireOrders', due)]);
    await buyer.at()('shop', 'cancelOrder', order);
    expect(await stockOf(product)).toBe(10);
    expect(await noticesOf(order)).toEqual(['orderCancelled to the buyer']);
  });

  test('stays cancelled when its money comes after its stock was sold, and is refunded', async () => {
    const order = await placeOrder(buyer, product, 10);
    await buyer.at()('shop', 'payOrder', order);
    await provider.misbehave(order.paymentId, { close: 'retryLater' });
    await expire();
    await paidOrder(await newBuyer(), product, 10);

    expect(await provider.pay(order.paymentId)).toEqual({ paid: true, statuses: [204] });
    expect(await storedOrder(order)).toMatchObject({ status: 'cancelled', paymentId: null });
    expect(await provider.refundsOf(order.paymentId)).toEqual([19_900]);
    expect([await stockOf(product), await entriesOf(order)]).toEqual([0, []]);
  });

  test.each([
    ['expires', expire],
    ['is cancelled', (order) => tries(buyer, 'cancelOrder', order)],
  ])('that was paid unheard is found paid before it %s', async (_, end) => {
    const order = await placeOrder(buyer, product);
    await buyer.at()('shop', 'payOrder', order);
    await provider.pay(order.paymentId, { times: 0 });
    await end(order);
    expect([(await storedOrder(order)).status, await stockOf(product)]).toEqual(['paid', 9]);
  });

  test('expires while the provider is down', async () => {
    const order = await placeOrder(buyer, product);
    await buyer.at()('shop', 'payOrder', order);
    await provider.misbehave(order.paymentId, { down: true });
    await expire();
    await provider.misbehave(order.paymentId, {});
    expect(await stockOf(product)).toBe(10);
  });

  test('can be cancelled after the provider took another amount, which goes back', async () => {
    const order = await placeOrder(buyer, product);
    await buyer.at()('shop', 'payOrder', order);
    await provider.alter(order.paymentId, { amountFen: 7 });
    await provider.pay(order.paymentId, { times: 0 });
    expect(await tries(buyer, 'cancelOrder', order)).toBe('ok');
    expect(await provider.refundsOf(order.paymentId)).toEqual([7]);
    expect(await stockOf(product)).toBe(10);
  });

  test('cannot be underpaid, shipped, received or refunded', async () => {
    const order = { ...(await placeOrder(buyer, product)), cause: 'outOfStock' };
    expect(await tries(buyer, 'payOrder', { ...order, shownFen: 1 })).toBe('totalChanged');
    expect(await tries(merchant, 'shipOrder', order)).toBe('statusChanged');
    expect(await tries(buyer, 'confirmReceipt', order)).toBe('statusChanged');
    expect(await tries(merchant, 'refundOrder', order)).toBe('statusChanged');
  });
});

describe('a paid order', () => {
  test('pays the merchant, who is told once', async () => {
    const order = await paidOrder(buyer, product, 2);
    await provider.notify(order.paymentId);
    expect(await stored(`payments/${order.paymentId}`)).toMatchObject({
      purpose: 'order',
      payee: { kind: 'merchant', id: merchant.uid },
      householdId: null,
      lines: [{ title: 'Red apples × 2', amountFen: 3980 }],
    });
    expect(await noticesOf(order)).toEqual(['orderPaid to the merchant']);
    expect(await tries(buyer, 'payOrder', { ...order, paymentId: randomId() })).toBe('orderPaid');
    expect(await tries(buyer, 'cancelOrder', order)).toBe('orderPaid');
  });

  test('that the merchant cancels is refunded once, and its sale keeps its month', async () => {
    const at = Date.now() - 40 * dayMs;
    const order = { ...(await paidOrder(buyer, product, 2, { at })), cause: 'cannotDeliver' };
    await merchant.at(at + 40 * dayMs)('shop', 'refundOrder', order);
    await merchant.at()('shop', 'refundOrder', order);
    expect([await stockOf(product), await provider.refundsOf(order.paymentId)]).toEqual([
      10,
      [3980],
    ]);
    expect(await entriesOf(order)).toMatchObject([
      { kind: 'refund', amountFen: 3980, at: at + 40 * dayMs },
      { kind: 'sale', amountFen: 3980, at },
    ]);
    expect(await tries(merchant, 'shipOrder', order)).toBe('orderCancelled');
  });

  test('completes 7 days after shipping', async () => {
    const at = Date.now();
    const order = await shippedOrder(buyer, merchant, product, { at });
    await runJob('completeOrders', at + 7 * dayMs - 1);
    expect((await storedOrder(order)).status).toBe('shipped');
    await runJob('completeOrders', at + 7 * dayMs);
    expect(await storedOrder(order)).toMatchObject({ status: 'done', doneAt: at + 7 * dayMs });
  });

  test('that the office refunds returns its stock only if it was not shipped', async () => {
    const orders = [
      await paidOrder(buyer, product, 3),
      await shippedOrder(buyer, merchant, product),
    ];
    for (const order of [...orders, ...orders]) {
      await estate.manager.at()('payments', 'refund', { ...order, reason: 'Spoilt' });
    }
    await runJob('sweepPayments');
    for (const order of orders) {
      expect(await tries(merchant, 'refundOrder', { ...order, cause: 'outOfStock' })).toBe('ok');
      expect(await provider.refundsOf(order.paymentId)).toEqual([order.shownFen]);
      expect((await storedOrder(order)).cancelled.cause).toBe('office');
      expect(total((await entriesOf(order)).map(signedFenOf))).toBe(0);
      expect(await noticesOf(order)).toEqual(
        expect.arrayContaining(['orderCancelled to the buyer', 'saleCancelled to the merchant']),
      );
    }
    expect(await stockOf(product)).toBe(9);
  });
});

test('in any order of pay, cancel, expire and notify, stock and money stay whole', async () => {
  async function startPaying(order, faults) {
    const paymentId = randomId();
    await provider.misbehave(paymentId, faults);
    const started = await tries(order.buyer, 'payOrder', { ...order, paymentId });
    if (started === 'ok') order.attempts.push(paymentId);
  }
  const events = {
    start: (order) => startPaying(order, {}),
    pay: (_, paymentId) => provider.pay(paymentId),
    payUnheard: (_, paymentId) => provider.pay(paymentId, { times: 0 }),
    notify: async (_, paymentId) =>
      (await provider.trade(paymentId)).state === 'paid' && provider.notify(paymentId),
    cancel: (order) => tries(order.buyer, 'cancelOrder', order),
    expire,
    ship: (order) => tries(merchant, 'shipOrder', order),
    refund: (order) => tries(merchant, 'refundOrder', { ...order, cause: 'outOfStock' }),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(events)), fc.nat(1), fc.nat(3));

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 10 }), async (story) => {
      const [person, goods] = await Promise.all([newBuyer(), addProduct(merchant)]);
      const orders = [];
      for (const qty of [2, 3]) {
        orders.push({ ...(await placeOrder(person, goods, qty)), buyer: person, attempts: [] });
        // This first cashier cannot be shut, so its money can come at any point of the story.
        await startPaying(orders.at(-1), { close: 'retryLater' });
      }
      for (const [event, which, pick] of story) {
        const { attempts } = orders[which];
        await events[event](orders[which], attempts[pick % attempts.length]);
      }
      const attempts = orders.flatMap((order) => order.attempts);
      await Promise.all(attempts.map((id) => provider.misbehave(id, {})));
      await runJob('sweepPayments', Date.now() + hourMs);

      const standing = (await Promise.all(orders.map(storedOrder))).filter((o) => !o.cancelled);
      expect((await stockOf(goods)) + unitsIn(standing.flatMap(({ lines }) => lines))).toBe(10);

      const kept = (await Promise.all(attempts.map(provider.trade)))
        .filter(({ state }) => state === 'paid')
        .map((trade) => trade.amountFen - total(Object.values(trade.refunds)));
      const earned = standing.filter(({ paidAt }) => paidAt).map(({ totalFen }) => totalFen);
      const entered = (await Promise.all(orders.map(entriesOf))).flat().map(signedFenOf);
      expect([total(kept), total(entered)]).toEqual([total(earned), total(earned)]);
    }),
    { numRuns: 8 },
  );
});
