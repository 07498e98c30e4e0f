import type { FileRefusal } from '../files';
import { accounts, type AccountRefusal } from './accounts';
import { bills, type BillRefusal } from './bills';
import { doors, type DoorRefusal } from './doors';
import { households, type HouseholdRefusal } from './households';
import { payments, type PaymentRefusal } from './payments';

/** Every callable operation. The app's client and the server's checks both derive from this. */
export const contracts = {
  accounts,
  bills,
  doors,
  households,
  payments,
};

export type Contracts = typeof contracts;
export type AreaName = keyof Contracts;

export type AreaRefusal =
  AccountRefusal | BillRefusal | DoorRefusal | FileRefusal | HouseholdRefusal | PaymentRefusal;
