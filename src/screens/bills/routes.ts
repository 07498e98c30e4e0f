import type { RouteTable } from '../../navigation/routeTable';
import { BillScreen } from './BillScreen';
import { BillsScreen } from './BillsScreen';
import { IssueBillScreen } from './IssueBillScreen';
import { OfficeBillScreen } from './OfficeBillScreen';
import { OfficeBillsScreen } from './OfficeBillsScreen';
import { PayByQrScreen } from './PayByQrScreen';
import { PayQrScreen } from './PayQrScreen';

export type BillRoutes = {
  Bills: undefined;
  Bill: { billId: string };
  PayQr: undefined;
  PayByQr: { token: string };
  OfficeBills: undefined;
  OfficeBill: { billId: string };
  IssueBill: { householdId?: string } | undefined;
};

export const billRoutes: RouteTable<BillRoutes> = {
  Bills: { screen: BillsScreen, path: 'bills', needs: 'home' },
  Bill: { screen: BillScreen, path: 'bills/:billId', needs: 'home' },
  PayQr: { screen: PayQrScreen, path: 'payment-qr', needs: 'home' },
  PayByQr: { screen: PayByQrScreen, path: 'pay/:token' },
  OfficeBills: { screen: OfficeBillsScreen, path: 'office/bills', needs: 'office' },
  OfficeBill: { screen: OfficeBillScreen, path: 'office/bills/:billId', needs: 'office' },
  IssueBill: { screen: IssueBillScreen, path: 'office/new-bill', needs: 'office' },
};
