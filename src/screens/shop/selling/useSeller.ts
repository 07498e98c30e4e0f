import type { Seller } from '../../../../domain/shop';
import { useWorkplace } from '../../../context/place';
import { useUid } from '../../../stores/session';

/** The signed-in merchant, on a route of their console. */
export const useSeller = (): Seller => ({
  estateId: useWorkplace().estateId,
  merchantId: useUid(),
});
