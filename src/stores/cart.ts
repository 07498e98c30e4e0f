import { refuse } from '../../domain/errors';
import {
  shopLimits,
  type Order,
  type OrderLine,
  type Product,
  type Seller,
} from '../../domain/shop';
import { createUserStore } from './persisted';

/** It keeps the price that the buyer saw, so that a change can be pointed out. */
export type CartLine = OrderLine & Seller;

interface Cart {
  lines: CartLine[];
  /** Where someone without a home shops. */
  pickedEstateId: string | null;
}

export const useCart = createUserStore<Cart>('cart', { lines: [], pickedEstateId: null });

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
