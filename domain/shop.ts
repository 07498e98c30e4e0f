import { dayMs, minuteMs } from './dates';
import { refuse, Refusal } from './errors';
import { formatYuan } from './money';
import type { StatusTable } from './status';

export const shopLimits = {
  quantity: 99,
  /** Also the cart's size, since one query can name 30 products. */
  lines: 30,
  unpaidOrders: 5,
  stock: 99_999,
  products: 2000,
  photos: 5,
  name: 40,
  description: 1000,
  address: 120,
  addresses: 10,
  note: 200,
};

export const unpaidOrderLifeMs = 15 * minuteMs;
export const receiptWaitMs = 7 * dayMs;

/** One merchant in one estate. `merchantId` is their user id. */
export interface Seller {
  estateId: string;
  merchantId: string;
}

export const sellerIdOf = ({ estateId, merchantId }: Seller) => `${estateId}_${merchantId}`;

/** `merchants/{sellerId}`: a shop's sign, which every buyer may read. */
export interface Merchant extends Seller {
  id: string;
  /** Empty once the merchant's account is deleted. */
  name: string;
  /** A number that the merchant chose to show to buyers, or empty. */
  servicePhone: string;
  active: boolean;
  /** The products and open orders have yet to follow a change of `active`. */
  changing: boolean;
  productCount: number;
  /** The first time, for a merchant who was removed and came back. */
  appointedAt: number;
}

export const categories = ['fresh', 'snacks', 'pantry', 'drinks', 'living'] as const;
export type Category = (typeof categories)[number];

export interface Product extends Seller {
  id: string;
  name: string;
  description: string;
  category: Category;
  priceFen: number;
  /** What can still be ordered. Units that orders hold are not in it. */
  stock: number;
  photos: string[];
  /** The merchant's own switch. */
  visible: boolean;
  takenDown: { reason: string; at: number } | null;
  /** Whether buyers see it: see `isListed`. */
  listed: boolean;
  keywords: string[];
  recentEdits: StockEdit[];
  createdAt: number;
}

export const isListed = (
  product: Pick<Product, 'visible' | 'takenDown'>,
  merchant: Pick<Merchant, 'active'>,
) => merchant.active && product.visible && !product.takenDown;

/** An edit carries a difference, never a total, so it cannot undo what orders took meanwhile. */
export interface StockEdit {
  editId: string;
  stockChange: number;
}

type Stocked = Pick<Product, 'stock' | 'recentEdits'>;

const editsRemembered = 10;

/** An edit that is sent again counts once, even if others came between. */
export function restocked(
  edit: StockEdit,
  before: Stocked = { stock: 0, recentEdits: [] },
): Stocked {
  const counted = before.recentEdits.find(({ editId }) => editId === edit.editId);
  const stock = Math.max(before.stock + edit.stockChange - (counted?.stockChange ?? 0), 0);
  // Cancelled orders may have taken it past the limit, which must not block other edits.
  if (stock > Math.max(before.stock, shopLimits.stock)) refuse('badStock');
  const others = before.recentEdits.filter((each) => each !== counted);
  return { stock, recentEdits: [...others, edit].slice(-editsRemembered) };
}

export function parseCount(text: string): number | null {
  const digits = text.normalize('NFKC').replace(/\s/g, '');
  return /^\d{1,9}$/.test(digits) ? Number(digits) : null;
}

export type OrderStatus = 'created' | 'paid' | 'shipped' | 'done' | 'cancelled';

export const orderStatuses: StatusTable<OrderStatus> = {
  created: ['paid', 'cancelled'],
  paid: ['shipped', 'cancelled'],
  // Once the goods have left, only a manager's refund cancels an order.
  shipped: ['done', 'cancelled'],
  done: ['cancelled'],
  cancelled: [],
};

/** While an order has one of these, its goods are still with the merchant. */
export const reservingStatuses: readonly OrderStatus[] = ['created', 'paid'];

export const merchantCauses = ['outOfStock', 'cannotDeliver', 'buyerAsked'] as const;
export type CancelCause =
  (typeof merchantCauses)[number] | 'buyer' | 'expired' | 'office' | 'shopClosed' | 'buyerLeft';

export interface OrderLine {
  productId: string;
  name: string;
  photoId: string | null;
  qty: number;
  priceFen: number;
}

export interface Delivery {
  address: string;
  /** Empty unless the buyer chose to give one. */
  phone: string;
  note: string;
}

export interface Order extends Seller {
  id: string;
  /** What people quote to each other. */
  number: string;
  /** Both are null once the buyer's account is deleted. */
  userId: string | null;
  delivery: Delivery | null;
  lines: OrderLine[];
  totalFen: number;
  status: OrderStatus;
  /** When an unpaid order expires, or a shipped one completes by itself. */
  dueAt: number | null;
  /** The latest payment that was started for it, however that ended. */
  attemptId: string | null;
  paymentId: string | null;
  createdAt: number;
  paidAt: number | null;
  shippedAt: number | null;
  doneAt: number | null;
  cancelled: { cause: CancelCause; at: number } | null;
}

type Priced = Pick<OrderLine, 'qty' | 'priceFen'>;

export const totalFenOf = (lines: readonly Priced[]) =>
  lines.reduce((total, { qty, priceFen }) => total + qty * priceFen, 0);

export const unitsIn = (lines: readonly Priced[]) =>
  lines.reduce((units, { qty }) => units + qty, 0);

/** Why a line cannot be ordered as it stands. The cart and the server say the same. */
export function objectionTo(
  { name, qty, priceFen }: Priced & { name: string },
  product: Pick<Product, 'listed' | 'stock' | 'priceFen'> | undefined,
) {
  if (!product?.listed) return new Refusal('notOnSale', { name });
  if (product.stock === 0) return new Refusal('soldOut', { name });
  if (product.priceFen !== priceFen) {
    const [was, price] = [formatYuan(priceFen), formatYuan(product.priceFen)];
    return new Refusal('priceChanged', { name, was, price });
  }
  return product.stock < qty ? new Refusal('fewLeft', { name, left: product.stock }) : null;
}

/** `users/{uid}/addresses/{slot}`. The rules allow ten slots, which bounds the list. */
export interface SavedAddress extends Omit<Delivery, 'note'> {
  id: string;
}

/**
 * `sales/{orderId}-{kind}`: a line of a merchant's statement. It names no buyer, so the office may
 * read it, and it is never changed, so a month that has ended keeps its total.
 */
export interface SalesEntry extends Seller {
  id: string;
  kind: 'sale' | 'refund';
  orderId: string;
  orderNumber: string;
  paymentId: string;
  amountFen: number;
  at: number;
}

export const signedFenOf = ({ kind, amountFen }: SalesEntry) =>
  kind === 'sale' ? amountFen : -amountFen;

type OfOrder = { orderId: string; number: string };

export type ShopNotice =
  | { kind: 'orderPaid'; values: OfOrder & { totalFen: number } }
  | { kind: 'orderShipped'; values: OfOrder }
  | { kind: 'orderCancelled'; values: OfOrder & { cause: CancelCause } }
  | { kind: 'saleCancelled'; values: OfOrder & { cause: CancelCause } }
  | { kind: 'productTakenDown'; values: { productId: string; name: string; reason: string } }
  | { kind: 'merchantRole'; values: { active: boolean } };
