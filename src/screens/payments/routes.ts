import type { RouteTable } from '../../navigation/routeTable';
import { OfficePaymentScreen } from './OfficePaymentScreen';
import { OfficePaymentsScreen } from './OfficePaymentsScreen';
import { PaymentHistoryScreen } from './PaymentHistoryScreen';
import { PaymentScreen } from './PaymentScreen';
import { ReconciliationScreen } from './ReconciliationScreen';

export type PaymentRoutes = {
  Payment: { paymentId: string };
  PaymentHistory: undefined;
  OfficePayments: undefined;
  OfficePayment: { paymentId: string };
  Reconciliation: { until?: string } | undefined;
};

export const paymentRoutes: RouteTable<PaymentRoutes> = {
  Payment: { screen: PaymentScreen, path: 'payments/:paymentId' },
  PaymentHistory: { screen: PaymentHistoryScreen, path: 'payments', needs: 'home' },
  OfficePayments: { screen: OfficePaymentsScreen, path: 'office/payments', needs: 'office' },
  OfficePayment: {
    screen: OfficePaymentScreen,
    path: 'office/payments/:paymentId',
    needs: 'office',
  },
  Reconciliation: { screen: ReconciliationScreen, path: 'office/reconciliation', needs: 'office' },
};
