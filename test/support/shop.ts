import { payAtProvider } from '../../dev/demo/payments';
import { randomId } from '../../functions/src/shared/ids';
import { stored } from './estate';

export const productInput = ({ estateId }, fields = {}) => ({
  estateId,
  productId: randomId(),
  editId: randomId(),
  name: 'Red apples',
  description: '',
  category: 'fresh',
  priceFen: 1990,
  stockChange: 10,
  photos: [],
  visible: true,
  ...fields,
});

/** Lists a product, and gives what it takes to edit or order it. */
export async function addProduct(merchant, fields = {}) {
  const input = productInput(merchant, fields);
  await merchant.at()('shop', 'saveProduct', input);
  return { ...input, merchantId: merchant.uid };
}

export const editOf = (product, fields) => ({
  ...product,
  editId: randomId(),
  stockChange: 0,
  ...fields,
});

export const lineOf = ({ productId, priceFen }, qty = 1) => ({ productId, priceFen, qty });

export const orderInput = (product, qty = 1, fields = {}) => ({
  estateId: product.estateId,
  merchantId: product.merchantId,
  orderId: randomId(),
  lines: [lineOf(product, qty)],
  address: 'Building 1, 101',
  phone: '',
  note: '',
  ...fields,
});

/** Places an order in process, and gives what every later operation on it takes. */
export async function placeOrder(buyer, product, qty = 1, { at = undefined, ...fields } = {}) {
  const input = orderInput(product, qty, fields);
  await buyer.at(at)('shop', 'placeOrder', input);
  const { estateId, orderId } = input;
  return { estateId, orderId, paymentId: randomId(), shownFen: qty * product.priceFen };
}

export async function paidOrder(buyer, product, qty = 1, { at = Date.now(), ...fields } = {}) {
  const order = await placeOrder(buyer, product, qty, { at, ...fields });
  await payAtProvider(await buyer.at(at)('shop', 'payOrder', order), at);
  return order;
}

export async function shippedOrder(buyer, merchant, product, { at = Date.now(), ...fields } = {}) {
  const order = await paidOrder(buyer, product, 1, { at, ...fields });
  await merchant.at(at)('shop', 'shipOrder', order);
  return order;
}

export const storedOrder = ({ orderId }) => stored(`orders/${orderId}`);
export const storedProduct = ({ productId }) => stored(`products/${productId}`);
export const stockOf = async (product) => (await storedProduct(product)).stock;
