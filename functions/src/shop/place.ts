import { isDeepStrictEqual } from 'node:util';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { hourMs, wallClock } from '../../../domain/dates';
import { refuse } from '../../../domain/errors';
import {
  objectionTo,
  shopLimits,
  totalFenOf,
  unpaidOrderLifeMs,
  type Merchant,
  type Order,
  type OrderLine,
  type Product,
} from '../../../domain/shop';
import { checkAllowance } from '../shared/allowances';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { found, foundIn } from '../shared/documents';
import { db } from '../shared/firebase';
import { randomCode } from '../shared/ids';
import type { Handlers } from '../shared/operations';
import { buyers, merchantOf, orders, products, type Buyer } from './store';

type PlaceOrder = Handlers<'shop'>['placeOrder'];
type Request = Parameters<PlaceOrder>[0];
type Wanted = Request['lines'][number];

const ordersPerBuyer = [{ max: 60, perMs: hourMs }];
// A popular product is one document that many buyers want at once.
const tries = 30;

const deliveryOf = ({ address, phone, note }: Request) => ({ address, phone, note });

const newOrder = (request: Request, userId: string, lines: OrderLine[], now: number): Order => ({
  id: request.orderId,
  number: `${wallClock(now).format('YYMMDD')}-${randomCode({ alphabet: '0123456789', length: 8 })}`,
  estateId: request.estateId,
  merchantId: request.merchantId,
  userId,
  delivery: deliveryOf(request),
  lines,
  totalFen: totalFenOf(lines),
  status: 'created',
  dueAt: now + unpaidOrderLifeMs,
  attemptId: null,
  paymentId: null,
  createdAt: now,
  paidAt: null,
  shippedAt: null,
  doneAt: null,
  cancelled: null,
});

function isRepeat(stored: Order, request: Request, uid: string) {
  const lines = stored.lines.map(({ productId, qty, priceFen }) => ({ productId, qty, priceFen }));
  return isDeepStrictEqual(
    [stored.userId, stored.delivery, lines],
    [uid, deliveryOf(request), request.lines],
  );
}

/** One read, and so one instant: a twin of this request is seen whole or not at all. */
const readAll = (request: Request, uid: string) =>
  db.getAll(
    orders.doc(request.orderId),
    buyers.doc(uid),
    merchantOf(request),
    ...request.lines.map(({ productId }) => products.doc(productId)),
  ) as Promise<
    [
      DocumentSnapshot<Order>,
      DocumentSnapshot<Buyer>,
      DocumentSnapshot<Merchant>,
      ...DocumentSnapshot<Product>[],
    ]
  >;

/** The buyer's list, with room for one more. Its orders are looked up only once it is full. */
async function withRoom(orderIds: string[], now: number) {
  const max = shopLimits.unpaidOrders;
  if (orderIds.length < max) return orderIds;
  const listed = await db.getAll(...orderIds.map((id) => orders.doc(id)));
  const unpaid = listed.filter(
    (each) => each.get('status') === 'created' && each.get('dueAt') > now,
  );
  return unpaid.length < max ? unpaid.map(({ id }) => id) : refuse('tooManyUnpaid', { max });
}

function lineFor(wanted: Wanted, product: Product, merchant: Merchant): OrderLine {
  if (product.merchantId !== merchant.merchantId) refuse('mixedMerchants');
  const line = { ...wanted, name: product.name, photoId: product.photos[0] ?? null };
  const objection = objectionTo(line, merchant.active ? product : undefined);
  if (objection) throw objection;
  return line;
}

export const placeOrder: PlaceOrder = (request, { uid, now }) =>
  retryOnConflict(async () => {
    const [[stored, buyer, merchant, ...shelf], spend] = await Promise.all([
      readAll(request, uid),
      checkAllowance(`order-${uid}`, ordersPerBuyer, now),
    ]);
    if (stored.exists) {
      if (!isRepeat(found(stored), request, uid)) refuse('alreadySaved');
      return;
    }

    const batch = spend(db.batch());
    const lines = request.lines.map((wanted, index) => {
      const snapshot = shelf[index] ?? refuse('notFound');
      const product = foundIn(request.estateId, snapshot);
      writeIfUnchanged(batch, snapshot, { stock: product.stock - wanted.qty });
      return lineFor(wanted, product, found(merchant));
    });
    const unpaid = await withRoom(buyer.data()?.orderIds ?? [], now);
    writeIfUnchanged(batch, buyer, { orderIds: [...unpaid, request.orderId] });
    await batch.create(stored.ref, newOrder(request, uid, lines, now)).commit();
  }, tries);
