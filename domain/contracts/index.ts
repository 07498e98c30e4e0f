import type { FileRefusal } from '../files';
import type { SheetRefusal } from '../sheets';
import { accounts, type AccountRefusal } from './accounts';
import { bills, type BillRefusal } from './bills';
import { chat, type ChatRefusal } from './chat';
import { doors, type DoorRefusal } from './doors';
import { households, type HouseholdRefusal } from './households';
import { notices, type NoticeRefusal } from './notices';
import { parking, type ParkingRefusal } from './parking';
import { payments, type PaymentRefusal } from './payments';
import { postings, type PostingRefusal } from './postings';
import { shop, type ShopRefusal } from './shop';
import { tickets, type TicketRefusal } from './tickets';
import { votes, type VoteRefusal } from './votes';

/** Every callable operation. The app's client and the server's checks both derive from this. */
export const contracts = {
  accounts,
  bills,
  chat,
  doors,
  households,
  notices,
  parking,
  payments,
  postings,
  shop,
  tickets,
  votes,
};

export type Contracts = typeof contracts;
export type AreaName = keyof Contracts;

export type AreaRefusal =
  | AccountRefusal
  | BillRefusal
  | ChatRefusal
  | DoorRefusal
  | FileRefusal
  | HouseholdRefusal
  | NoticeRefusal
  | ParkingRefusal
  | PaymentRefusal
  | PostingRefusal
  | SheetRefusal
  | ShopRefusal
  | TicketRefusal
  | VoteRefusal;
