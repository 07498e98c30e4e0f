import { where } from 'firebase/firestore';
import { payments } from '../../functions/src/payments/store';
import { randomId } from '../../functions/src/shared/ids';
import { issueBill, payAll } from '../support/bills';
import { office } from '../support/cast';
import { stored } from '../support/estate';
import { describeRules } from './table';

describeRules({
  'payments by a member, listed by household': {
    allow: { get: ['member', ...office], list: ['member'] },
    async sample({ estate, member, householdId }) {
      await issueBill(estate, member, 8000);
      const { paymentId } = await payAll(member, 8000);
      const filters = [where('householdId', '==', householdId), where('createdAt', '>=', 0)];
      return { path: `payments/${paymentId}`, filters, update: { status: 'paid' } };
    },
  },
  'payments of earlier residents': {
    allow: { get: office },
    async sample({ estateId, householdId }) {
      const { path } = await payments.add({ estateId, householdId, payerId: null, createdAt: -1 });
      return {
        path,
        filters: [where('householdId', '==', householdId), where('createdAt', '>=', -1)],
      };
    },
  },
  'payments by someone who scanned the QR, listed by estate': {
    allow: { get: ['noMembership', 'member', ...office], list: office },
    async sample({ noMembership, estateId, householdId }) {
      const { payQrToken: token } = await stored(`households/${householdId}`);
      const paymentId = randomId();
      await noMembership.call('bills', 'payQr', { token, paymentId, shownFen: 8000 });
      return { path: `payments/${paymentId}`, filters: [where('estateId', '==', estateId)] };
    },
  },
});
