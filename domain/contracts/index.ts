import type { FileRefusal } from '../files';
import { accounts, type AccountRefusal } from './accounts';
import { bills, type BillRefusal } from './bills';
import { households, type HouseholdRefusal } from './households';
import { payments, type PaymentRefusal } from './payments';
import { shop, type ShopRefusal } from './shop';

/** Every callable operation. The app's client and the server's checks both derive from this. */
export const contracts = {
  accounts,
  bills,
  households,
  payments,
  shop,
};

export type Contracts = typeof contracts;
export type AreaName = keyof Contracts;

export type AreaRefusal =
  AccountRefusal | BillRefusal | FileRefusal | HouseholdRefusal | PaymentRefusal | ShopRefusal;
