import type { PaymentPurpose } from '../../../domain/payments';
import { billsPayable } from '../bills/payable';
import { parkingPayable } from '../parking/payable';
import { orderPayable } from '../shop/payable';
import type { Payable } from './payable';

export const payables: Record<PaymentPurpose, Payable> = {
  bills: billsPayable,
  parking: parkingPayable,
  order: orderPayable,
};
