import type { MenuEntry } from '../../navigation/consoleMenu';
import { unshippedCount } from '../../services/shop';
import { useSession } from '../../stores/session';

const selling = { group: 'shop', needs: 'merchant' } as const;

export const shopMenu: MenuEntry[] = [
  {
    route: 'OfficeMerchants',
    group: 'estate',
    icon: 'storefront',
    label: 'merchants.title',
    needs: 'office',
  },
  { ...selling, route: 'MerchantHome', icon: 'insights', label: 'selling.overview' },
  {
    ...selling,
    route: 'MerchantOrders',
    icon: 'local-shipping',
    label: 'selling.orders',
    badge: (estateId) => unshippedCount({ estateId, merchantId: useSession.getState().uid ?? '' }),
  },
  { ...selling, route: 'MerchantProducts', icon: 'inventory-2', label: 'selling.products.title' },
  { ...selling, route: 'MerchantStatement', icon: 'summarize', label: 'selling.statement.title' },
];
