import { totalFenOf } from '../../../domain/shop';
import { snapshotsOf } from '../../../functions/src/shared/documents';
import { randomId } from '../../../functions/src/shared/ids';
import { orders } from '../../../functions/src/shop/store';
import { editOf, lineOf, orderInput } from '../../support/shop';
import { checkOut } from '../cashier';

const pay = (world, dice, order) =>
  checkOut(world, dice, order.uid, 'shop', 'payOrder', { ...order, paymentId: randomId() });

const asBuyer =
  (operation) =>
  ({ server }, _, order) =>
    server.call(order.uid, 'shop', operation, order);

const asMerchant =
  (operation) =>
  ({ server }, _, order) =>
    server.call(order.merchantId, 'shop', operation, { ...order, cause: 'outOfStock' });

/** A recent order that had this status a moment ago. */
const aboutOne = (status, errand) => async (world, dice) => {
  const recent = world.orders.slice(-20);
  const shown = await snapshotsOf(
    orders,
    recent.map(({ orderId }) => orderId),
  );
  const order = dice.pick(recent.filter((_, at) => shown[at].get('status') === status));
  if (order) await errand(world, dice, order);
};

async function buy(world, dice) {
  const uid = dice.pick(dice.pick(world.homes).userIds);
  const { products } = dice.pick(world.shops);
  const wanted = new Set([dice.pick(products), dice.pick(products)]);
  const lines = [...wanted].map((product) => lineOf(product, 1 + dice.below(3)));
  const order = { ...orderInput(products[0], 1, { lines }), uid, shownFen: totalFenOf(lines) };
  const { code } = await world.server.call(uid, 'shop', 'placeOrder', order);
  if (code !== 'ok') return;
  world.orders.push(order);
  if (dice.percent(75)) await pay(world, dice, order);
}

/** The merchant insists on an answer, so that the simulation knows what was supplied. */
async function restock({ server, shops: [, ...lasting] }, dice) {
  const product = dice.pick(dice.pick(lasting).products);
  const edit = editOf(product, { stockChange: 1 + dice.below(15) });
  const options = { patience: 100 };
  const { code } = await server.call(product.merchantId, 'shop', 'saveProduct', edit, options);
  if (code === 'ok') product.supplied += edit.stockChange;
}

async function suspendMerchant({ office, clock, shops: [{ merchantId, phone }] }, dice) {
  await office('shop', 'removeMerchant', { merchantId });
  const appointment = { phone, name: 'Corner Shop', language: 'en' };
  clock.afterMinutes(dice.below(6), () => office('shop', 'appointMerchant', appointment));
}

export default [
  [14, buy],
  [2, aboutOne('created', pay)],
  [2, aboutOne('created', asBuyer('cancelOrder'))],
  [2, aboutOne('shipped', asBuyer('confirmReceipt'))],
  [3, aboutOne('paid', asMerchant('shipOrder'))],
  [2, aboutOne('paid', asMerchant('refundOrder'))],
  [2, restock],
  [1, suspendMerchant],
];
