import type { RouteTable } from '../../navigation/routeTable';
import { BillScreen } from './BillScreen';
import { BillsScreen } from './BillsScreen';
import { ArrearsScreen } from './books/ArrearsScreen';
import { DeskScreen } from './desk/DeskScreen';
import { FrontDeskScreen } from './desk/FrontDeskScreen';
import { SettlementScreen } from './desk/SettlementScreen';
import { IssueBillScreen } from './IssueBillScreen';
import { OfficeBillScreen } from './OfficeBillScreen';
import { OfficeBillsScreen } from './OfficeBillsScreen';
import { PastBillsScreen } from './PastBillsScreen';
import { PayByQrScreen } from './PayByQrScreen';
import { PayQrScreen } from './PayQrScreen';
import { BillManyScreen } from './runs/BillManyScreen';
import { BillRunScreen } from './runs/BillRunScreen';
import { BillRunsScreen } from './runs/BillRunsScreen';
import { BillsFromSheetScreen } from './runs/BillsFromSheetScreen';
import { FeePlanScreen } from './runs/FeePlanScreen';
import { RunPlanScreen } from './runs/RunPlanScreen';

export type BillRoutes = {
  Bills: undefined;
  Bill: { billId: string };
  PayQr: undefined;
  PayByQr: { token: string };
  OfficeBills: undefined;
  OfficeBill: { billId: string };
  PastBills: { householdId: string };
  IssueBill: { householdId?: string } | undefined;
  Arrears: undefined;
  FrontDesk: undefined;
  Desk: { householdId: string };
  Settlement: { settlementId: string };
  OfficeSettlement: { settlementId: string };
  BillRuns: undefined;
  BillRun: { runId: string };
  FeePlan: { planId?: string } | undefined;
  RunPlan: { planId: string; period?: string };
  BillMany: { title?: string; replaces?: string } | undefined;
  BillsFromSheet: { title?: string; period?: string } | undefined;
};

export const billRoutes: RouteTable<BillRoutes> = {
  Bills: { screen: BillsScreen, path: 'bills', needs: 'home' },
  Bill: { screen: BillScreen, path: 'bills/:billId', needs: 'home' },
  PayQr: { screen: PayQrScreen, path: 'payment-qr', needs: 'home' },
  PayByQr: { screen: PayByQrScreen, path: 'pay/:token' },
  OfficeBills: { screen: OfficeBillsScreen, path: 'office/bills', needs: 'office' },
  OfficeBill: { screen: OfficeBillScreen, path: 'office/bills/:billId', needs: 'office' },
  PastBills: {
    screen: PastBillsScreen,
    path: 'office/households/:householdId/bills',
    needs: 'office',
  },
  IssueBill: { screen: IssueBillScreen, path: 'office/new-bill', needs: 'office' },
  Arrears: { screen: ArrearsScreen, path: 'office/arrears', needs: 'office' },
  FrontDesk: { screen: FrontDeskScreen, path: 'office/desk', needs: 'office' },
  Desk: { screen: DeskScreen, path: 'office/desk/:householdId', needs: 'office' },
  Settlement: { screen: SettlementScreen, path: 'receipts/:settlementId', needs: 'home' },
  OfficeSettlement: {
    screen: SettlementScreen,
    path: 'office/receipts/:settlementId',
    needs: 'office',
  },
  BillRuns: { screen: BillRunsScreen, path: 'office/fee-plans', needs: 'office' },
  BillRun: { screen: BillRunScreen, path: 'office/runs/:runId', needs: 'office' },
  FeePlan: { screen: FeePlanScreen, path: 'office/edit-fee-plan', needs: 'office' },
  RunPlan: { screen: RunPlanScreen, path: 'office/fee-plans/:planId', needs: 'office' },
  BillMany: { screen: BillManyScreen, path: 'office/bill-many', needs: 'office' },
  BillsFromSheet: {
    screen: BillsFromSheetScreen,
    path: 'office/bills-from-sheet',
    needs: 'office',
  },
};
