const product = async ({ first }) => first('products', { priceFen: 1990 });
const at =
  (start, find, end = '') =>
  async (demo) =>
    `${start}/${await find(demo)}${end}`;

const productId = async (demo) => (await product(demo)).id;
const merchantId = async (demo) => (await product(demo)).merchantId;
const sellerId = async (demo) => `${demo.estateId}_${await merchantId(demo)}`;
const orderId =
  (status) =>
  async ({ first }) =>
    (await first('orders', { status })).id;

export default {
  Shop: { as: 'resident', path: '/shop' },
  Product: { as: 'resident', path: at('/shop/products', productId) },
  Cart: { as: 'resident', path: '/shop/cart' },
  Checkout: { as: 'resident', path: at('/shop/checkout', sellerId) },
  Orders: { as: 'resident', path: '/shop/orders' },
  Order: { as: 'resident', path: at('/shop/orders', orderId('shipped')) },
  Addresses: { as: 'resident', path: '/shop/addresses' },
  MerchantHome: { as: 'merchant', path: '/merchant' },
  MerchantOrders: { as: 'merchant', path: '/merchant/orders' },
  MerchantOrder: { as: 'merchant', path: at('/merchant/orders', orderId('paid')) },
  MerchantProducts: { as: 'merchant', path: '/merchant/products' },
  NewProduct: { as: 'merchant', path: '/merchant/new-product' },
  EditProduct: { as: 'merchant', path: at('/merchant/products', productId) },
  MerchantStatement: { as: 'merchant', path: '/merchant/statement' },
  OfficeMerchants: { as: 'manager', path: '/office/merchants' },
  OfficeMerchant: { as: 'manager', path: at('/office/merchants', merchantId) },
  OfficeMerchantStatement: {
    as: 'manager',
    path: at('/office/merchants', merchantId, '/statement'),
  },
};
