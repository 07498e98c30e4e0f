import type { BillNotice } from './bills';
import type { HouseholdNotice } from './households';
import type { PaymentNotice } from './payments';
import type { TicketNotice } from './tickets';

/** A kind and values rather than text, so that each reader sees it in their own language. */
export type NoticeContent = BillNotice | HouseholdNotice | PaymentNotice | TicketNotice;

/** Stands in a notice's `buildings` for the whole estate. */
export const everyBuilding = '*';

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
