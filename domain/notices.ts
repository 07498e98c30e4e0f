import type { BillNotice } from './bills';
import type { Address, HouseholdNotice } from './households';
import type { PassNotice } from './passes';
import type { ParkingNotice } from './parking';
import type { PaymentNotice } from './payments';
import type { ShopNotice } from './shop';
import type { TicketNotice } from './tickets';
import type { VoteNotice } from './votes';

/** A notice in the office's own words. `address` is that of the one household that it went to. */
export interface Announcement {
  kind: 'announcement';
  values: { title: string; body: string; address: Address | null };
}

/** A kind and values rather than text, so that each reader sees it in their own language. */
export type NoticeContent =
  | Announcement
  | BillNotice
  | HouseholdNotice
  | ParkingNotice
  | PassNotice
  | PaymentNotice
  | ShopNotice
  | TicketNotice
  | VoteNotice;

/** Stands in a notice's `buildings` for the whole estate. */
export const everyBuilding = '*';

export const coversBuilding = (buildings: string[], building: string) =>
  buildings.includes(everyBuilding) || buildings.includes(building);

export const audienceKinds = ['estate', 'buildings', 'household'] as const;
export const noticeLimits = { title: 60, body: 2000, buildings: 100 };

/** Exactly one of `buildings`, `householdId` and `userId` is filled. */
export interface Audience {
  estateId: string;
  buildings: string[];
  householdId: string | null;
  userId: string | null;
}

export type Notice = { id: string; sentAt: number } & Audience & NoticeContent;

/**
 * `users/{uid}/noticeReads/{noticeId}`. It repeats the notice's audience and time, so that one
 * filter counts both a reader's notices and their marks.
 */
export interface NoticeRead extends Audience {
  id: string;
  noticeId: string;
  sentAt: number;
  readAt: number;
}

/**
 * `users/{uid}/noticeCutoffs/{id}`: "mark all as read", in one write for any backlog. Its id is a
 * household's for the notices to that home, or the reader's own for those to them alone.
 */
export interface ReadCutoff {
  id: string;
  unreadFrom: number;
}

export interface Readership {
  /** Those who opened the notice. */
  readers: number;
  /** How many it was sent to. */
  households: number;
}
