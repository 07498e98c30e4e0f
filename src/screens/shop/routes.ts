import type { RouteTable } from '../../navigation/routeTable';
import { AddressesScreen } from './AddressesScreen';
import { CartScreen } from './CartScreen';
import { CheckoutScreen } from './CheckoutScreen';
import { EditProductScreen, NewProductScreen } from './selling/EditProductScreen';
import { MerchantHomeScreen } from './selling/MerchantHomeScreen';
import { MerchantOrderScreen } from './selling/MerchantOrderScreen';
import { MerchantOrdersScreen } from './selling/MerchantOrdersScreen';
import { MerchantProductsScreen } from './selling/MerchantProductsScreen';
import { OfficeMerchantScreen } from './merchants/OfficeMerchantScreen';
import { OfficeMerchantsScreen } from './merchants/OfficeMerchantsScreen';
import { OrderScreen } from './OrderScreen';
import { OrdersScreen } from './OrdersScreen';
import { ProductScreen } from './ProductScreen';
import { MerchantStatementScreen, OfficeMerchantStatementScreen } from './selling/StatementScreen';

export type ShopRoutes = {
  Product: { productId: string };
  Cart: undefined;
  Checkout: { sellerId: string };
  Orders: undefined;
  Order: { orderId: string };
  Addresses: undefined;
  MerchantHome: undefined;
  MerchantOrders: undefined;
  MerchantOrder: { orderId: string };
  MerchantProducts: undefined;
  NewProduct: undefined;
  EditProduct: { productId: string };
  MerchantStatement: undefined;
  OfficeMerchants: undefined;
  OfficeMerchant: { merchantId: string };
  OfficeMerchantStatement: { merchantId: string };
};

export const shopRoutes: RouteTable<ShopRoutes> = {
  Product: { screen: ProductScreen, path: 'shop/products/:productId' },
  Cart: { screen: CartScreen, path: 'shop/cart' },
  Checkout: { screen: CheckoutScreen, path: 'shop/checkout/:sellerId' },
  Orders: { screen: OrdersScreen, path: 'shop/orders' },
  Order: { screen: OrderScreen, path: 'shop/orders/:orderId' },
  Addresses: { screen: AddressesScreen, path: 'shop/addresses' },

  MerchantHome: { screen: MerchantHomeScreen, path: 'merchant', needs: 'merchant' },
  MerchantOrders: { screen: MerchantOrdersScreen, path: 'merchant/orders', needs: 'merchant' },
  MerchantOrder: {
    screen: MerchantOrderScreen,
    path: 'merchant/orders/:orderId',
    needs: 'merchant',
  },
  MerchantProducts: {
    screen: MerchantProductsScreen,
    path: 'merchant/products',
    needs: 'merchant',
  },
  NewProduct: { screen: NewProductScreen, path: 'merchant/new-product', needs: 'merchant' },
  EditProduct: {
    screen: EditProductScreen,
    path: 'merchant/products/:productId',
    needs: 'merchant',
  },
  MerchantStatement: {
    screen: MerchantStatementScreen,
    path: 'merchant/statement',
    needs: 'merchant',
  },

  OfficeMerchants: { screen: OfficeMerchantsScreen, path: 'office/merchants', needs: 'office' },
  OfficeMerchant: {
    screen: OfficeMerchantScreen,
    path: 'office/merchants/:merchantId',
    needs: 'office',
  },
  OfficeMerchantStatement: {
    screen: OfficeMerchantStatementScreen,
    path: 'office/merchants/:merchantId/statement',
    needs: 'office',
  },
};
