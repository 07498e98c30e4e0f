import type { z } from 'zod';
import type { deliveryFields } from '../../domain/contracts/shop';
import { refuse } from '../../domain/errors';
import {
  shopLimits,
  unpaidOrderLifeMs,
  type Order,
  type OrderLine,
  type Product,
  type Seller,
} from '../../domain/shop';
import { createUserStore } from './persisted';

/** It keeps the price that the buyer saw, so that a change can be pointed out. */
export type CartLine = OrderLine & Seller;

/** An order that was sent, and that the server may or may not have. */
interface SentOrder {
  orderId: string;
  lines: CartLine[];
  /** As typed. The server takes a request for a repeat only if this is the same too. */
  delivery: z.input<typeof deliveryFields>;
  sentAt: number;
}

interface Cart {
  lines: CartLine[];
  unanswered: SentOrder[];
  /** Where someone without a home shops. */
  pickedEstateId: string | null;
}

export const useCart = createUserStore<Cart>('cart', {
  lines: [],
  unanswered: [],
  pickedEstateId: null,
});

export const useQuantityInCart = (productId: string) =>
  useCart(({ lines }) => lines.find((line) => line.productId === productId)?.qty ?? 0);

export const mostOf = ({ stock }: Product) => Math.min(stock, shopLimits.quantity);

function lineOf(product: Product, qty: number): CartLine {
  const { id: productId, estateId, merchantId, name, priceFen, photos } = product;
  return { productId, estateId, merchantId, name, priceFen, photoId: photos[0] ?? null, qty };
}

/** A line whose quantity falls to 0 leaves the cart. */
export function changeLine(productId: string, change: Partial<CartLine>) {
  useCart.setState(({ lines }) => ({
    lines: lines
      .map((line) => (line.productId === productId ? { ...line, ...change } : line))
      .filter(({ qty }) => qty > 0),
  }));
}

export const removeLine = ({ productId }: CartLine) => changeLine(productId, { qty: 0 });

export function addOne(product: Product) {
  const { lines } = useCart.getState();
  const qty = (lines.find(({ productId }) => productId === product.id)?.qty ?? 0) + 1;
  if (qty > product.stock) refuse('fewLeft', { name: product.name, left: product.stock });
  if (qty > shopLimits.quantity) refuse('badQuantity');
  if (qty > 1) changeLine(product.id, { qty });
  else if (lines.length >= shopLimits.lines) refuse('cartFull');
  else useCart.setState({ lines: [...lines, lineOf(product, 1)] });
}

/** Adds what the cart lacks of an earlier order, at its old prices, so that any change shows. */
export function addLinesOf({ estateId, merchantId, lines: ordered }: Order) {
  const { lines } = useCart.getState();
  const added = ordered
    .filter(({ productId }) => !lines.some((line) => line.productId === productId))
    .map((line) => ({ ...line, estateId, merchantId }));
  if (lines.length + added.length > shopLimits.lines) refuse('cartFull');
  useCart.setState({ lines: [...lines, ...added] });
}

/** Takes a line at today's price and at what is left of it, which may be nothing. */
export function acceptChange(line: CartLine, product: Product | undefined) {
  if (product) changeLine(product.id, lineOf(product, Math.min(line.qty, mostOf(product))));
  else removeLine(line);
}

const sameGoods = (a: CartLine, b: CartLine) =>
  a.productId === b.productId && a.qty === b.qty && a.priceFen === b.priceFen;

// After this an order is paid or cancelled, so ordering the same goods is meant anew.
const mayBeUnpaid = ({ sentAt }: SentOrder) => Date.now() < sentAt + unpaidOrderLifeMs;

/** The order that checking out these lines must repeat, if there is one. */
export const unansweredOrderOf = (lines: CartLine[]) =>
  useCart
    .getState()
    .unanswered.filter(mayBeUnpaid)
    .find(
      (sent) =>
        sent.lines.length === lines.length &&
        sent.lines.every((line, index) => lines[index] && sameGoods(line, lines[index])),
    );

const othersThan = (orderId: string) =>
  useCart.getState().unanswered.filter((sent) => sent.orderId !== orderId && mayBeUnpaid(sent));

/** Call it before sending, since the app may be closed while the request is on its way. */
export const noteOrderSent = (order: Omit<SentOrder, 'sentAt'>) =>
  useCart.setState({
    unanswered: [...othersThan(order.orderId), { ...order, sentAt: Date.now() }],
  });

export const noteOrderRefused = (orderId: string) =>
  useCart.setState({ unanswered: othersThan(orderId) });

/** Once an order is known to exist, its goods leave the cart. */
export function noteOrderPlaced(orderId: string) {
  const { lines, unanswered } = useCart.getState();
  const placed = unanswered.find((sent) => sent.orderId === orderId);
  if (!placed) return;
  useCart.setState({
    lines: lines.filter((line) => !placed.lines.some((ordered) => sameGoods(line, ordered))),
    unanswered: othersThan(orderId),
  });
}
