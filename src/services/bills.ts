import { orderBy, query, where } from 'firebase/firestore';
import type { Home } from '../../domain/access';
import { outstandingStatuses, type Bill, type BillStatus } from '../../domain/bills';
import type { Settlement } from '../../domain/settlements';
import { collectionAt } from './backend';
import { call } from './call';
import { livePages } from './live/pages';
import { fetched, liveDoc, liveList } from './live/sources';

type HouseholdKey = Pick<Home, 'estateId' | 'householdId'>;

// The rules need the estate to let the office in, and the household to let a member in.
const billsOf = ({ estateId, householdId }: HouseholdKey) =>
  query(
    collectionAt('bills'),
    where('estateId', '==', estateId),
    where('householdId', '==', householdId),
  );

/** Read whole, since a total from part of them would be wrong. */
export const outstandingBills = (household: HouseholdKey, { mirrored = true } = {}) =>
  liveList<Bill>(
    `outstandingBills:${household.householdId}`,
    () => query(billsOf(household), where('status', 'in', outstandingStatuses)),
    { mirrored },
  );

export const closedBills = (
  household: HouseholdKey & Pick<Home, 'historyFrom'>,
  { mirrored = true } = {},
) =>
  livePages<Bill>(
    `closedBills:${household.householdId}:${household.historyFrom}`,
    () =>
      query(
        billsOf(household),
        where('closedAt', '>=', household.historyFrom),
        orderBy('closedAt', 'desc'),
      ),
    { mirrored, pageSize: 15 },
  );

export const billById = (billId: string, home: Home | null) =>
  liveDoc<Bill>(`bills/${billId}`, {
    listedIn: home ? [outstandingBills(home), closedBills(home)] : [],
  });

export const estateBills = (estateId: string, status: BillStatus | 'all') =>
  livePages<Bill>(`estateBills:${estateId}:${status}`, () =>
    query(
      collectionAt('bills'),
      where('estateId', '==', estateId),
      ...(status === 'all' ? [] : [where('status', '==', status)]),
      orderBy('issuedAt', 'desc'),
    ),
  );

export const qrBalance = (token: string) =>
  fetched(`qrBalance:${token}`, () => call('bills', 'readQr', { token }));

export const settlementById = (settlementId: string, { mirrored = true } = {}) =>
  liveDoc<Settlement>(`settlements/${settlementId}`, { mirrored });

export const estateSettlements = (estateId: string) =>
  livePages<Settlement>(`estateSettlements:${estateId}`, () =>
    query(
      collectionAt('settlements'),
      where('estateId', '==', estateId),
      orderBy('settledAt', 'desc'),
    ),
  );
