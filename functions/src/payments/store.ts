import type { Payment } from '../../../domain/payments';
import { collectionOf } from '../shared/documents';

export const payments = collectionOf<Payment>('payments');
