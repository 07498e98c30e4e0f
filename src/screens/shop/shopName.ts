import type { Merchant, Seller } from '../../../domain/shop';
import { useLive } from '../../hooks/useLive';
import { i18n } from '../../i18n';
import { merchantOf } from '../../services/shop';

/** A plain word stands in while the name loads, and after its owner's account is deleted. */
export const shopName = (merchant: Merchant | null | undefined) =>
  merchant?.name || i18n.t(merchant ? 'shop.closedShop' : 'console.roles.merchant');

export const useShopName = (seller: Seller) => shopName(useLive(merchantOf(seller)).data);
