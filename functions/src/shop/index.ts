import type { Area } from '../shared/area';
import { serve } from '../shared/operations';
import { cancelOrder, expireOrders, refundOrder } from './cancel';
import { completeOrders, confirmReceipt, shipOrder } from './deliver';
import { appointMerchant, describeShop, readMerchantPhone, removeMerchant } from './merchants';
import { payOrder } from './pay';
import { erase, exportData } from './personalData';
import { placeOrder } from './place';
import { restoreProduct, saveProduct, showProduct, takeDownProduct } from './products';
import { followMerchant, followMerchants } from './shelves';

export const shop: Area = {
  name: 'shop',
  operations: serve('shop', {
    placeOrder,
    payOrder,
    cancelOrder,
    confirmReceipt,
    describeShop,
    saveProduct,
    showProduct,
    shipOrder,
    refundOrder,
    appointMerchant,
    removeMerchant,
    readMerchantPhone,
    takeDownProduct,
    restoreProduct,
  }),
  followUp: followMerchant,
  jobs: {
    expireOrders: { schedule: 'every 1 minutes', run: expireOrders },
    completeOrders: { schedule: 'every 60 minutes', run: completeOrders },
    followMerchants: { schedule: 'every 10 minutes', run: followMerchants },
  },
  erase,
  exportData,
};
