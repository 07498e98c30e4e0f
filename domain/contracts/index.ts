import type { FileRefusal } from '../files';
import { accounts, type AccountRefusal } from './accounts';
import { bills, type BillRefusal } from './bills';
import { chat, type ChatRefusal } from './chat';
import { households, type HouseholdRefusal } from './households';
import { payments, type PaymentRefusal } from './payments';
import { tickets, type TicketRefusal } from './tickets';

/** Every callable operation. The app's client and the server's checks both derive from this. */
export const contracts = {
  accounts,
  bills,
  chat,
  households,
  payments,
  tickets,
};

export type Contracts = typeof contracts;
export type AreaName = keyof Contracts;

export type AreaRefusal =
  | AccountRefusal
  | BillRefusal
  | ChatRefusal
  | FileRefusal
  | HouseholdRefusal
  | PaymentRefusal
  | TicketRefusal;
