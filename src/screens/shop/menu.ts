import type { MenuEntry } from '../../navigation/consoleMenu';
import { unshippedCount } from '../../services/shop';
import { useSession } from '../../stores/session';

const selling = { group: 'shop', needs: 'merchant' } as const;

export const shopMenu: MenuEntry[] = [
  {
    route: 'OfficeMerchants',
    group: 'estate',
    icon: 'storefront',
    label: 'shop.merchants.title',
    needs: 'office',
  },
  { ...selling, route: 'MerchantHome', icon: 'insights', label: 'shop.selling.overview' },
  {
    ...selling,
    route: 'MerchantOrders',
    icon: 'local-shipping',
    label: 'shop.selling.orders',
    badge: (estateId) => unshippedCount({ estateId, merchantId: useSession.getState().uid ?? '' }),
  },
  { ...selling, route: 'MerchantProducts', icon: 'inventory-2', label: 'shop.products.title' },
  { ...selling, route: 'MerchantStatement', icon: 'summarize', label: 'shop.statement.title' },
];
