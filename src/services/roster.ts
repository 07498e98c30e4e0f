import { limit, query, where } from 'firebase/firestore';
import type { Address, Membership, RosterEntry } from '../../domain/households';
import { collectionAt } from './backend';
import { convertedList, joinedLists } from './live/joined';
import { livePages } from './live/pages';
import { liveDoc, liveList } from './live/sources';
import { startsWith } from './startsWith';

export const rosterEntryOf = (householdId: string) => liveDoc<RosterEntry>(`roster/${householdId}`);

export interface ListedHousehold extends Address {
  id: string;
  /** The name that a search found it by. */
  foundName?: string;
}

const ofEstate = (collection: string, estateId: string) =>
  query(collectionAt(collection), where('estateId', '==', estateId));

const homeOf = ({ householdId: id, building, unit }: Membership) => ({ id, building, unit });

/** The households in which a number is the listed owner's, a member's or an applicant's. */
export function householdsByPhone(estateId: string, phone: string) {
  const withPhone = <Doc>(collection: string, field: string) =>
    liveList<Doc>(`${collection}ByPhone:${estateId}:${phone}`, () =>
      query(ofEstate(collection, estateId), where(field, '==', phone), limit(100)),
    );

  return joinedLists<ListedHousehold>([
    withPhone<ListedHousehold>('roster', 'ownerPhone'),
    convertedList(withPhone<Membership>('memberships', 'phone'), (all) =>
      all.filter(({ status }) => status !== 'removed').map(homeOf),
    ),
  ]);
}

/** The households whose listed owner, member or applicant has a name that starts so. */
export function householdsByName(estateId: string, building: string, start: string) {
  const key = `ByName:${estateId}:${building}:${start}`;
  const within = (collection: string) =>
    query(ofEstate(collection, estateId), ...(building ? [where('building', '==', building)] : []));
  const owners = livePages<RosterEntry>(`roster${key}`, () =>
    query(within('roster'), ...startsWith('ownerName', start)),
  );
  const members = livePages<Membership>(`memberships${key}`, () =>
    query(
      within('memberships'),
      where('status', 'in', ['pending', 'active']),
      ...startsWith('applicantName', start),
    ),
  );

  return joinedLists<ListedHousehold>([
    convertedList(owners, (all) =>
      all.map((entry) => ({ ...entry, foundName: entry.ownerName ?? undefined })),
    ),
    convertedList(members, (all) =>
      all.map((member) => ({ ...homeOf(member), foundName: member.applicantName })),
    ),
  ]);
}
