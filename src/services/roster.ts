import { limit, query, where } from 'firebase/firestore';
import type { Address, Membership, RosterEntry } from '../../domain/households';
import { collectionAt } from './backend';
import { liveDoc, liveList, type Source } from './live/sources';

export const rosterEntryOf = (householdId: string) => liveDoc<RosterEntry>(`roster/${householdId}`);

export type ListedHousehold = Address & { id: string };

/** The households in which a number is the listed owner's, a member's or an applicant's. */
export function householdsByPhone(estateId: string, phone: string): Source<ListedHousehold[]> {
  const key = `householdsByPhone:${estateId}:${phone}`;
  const withPhone = <Doc>(collection: string, field: string) =>
    liveList<Doc>(key, () =>
      query(
        collectionAt(collection),
        where('estateId', '==', estateId),
        where(field, '==', phone),
        limit(100),
      ),
    );

  return {
    key,
    listen({ next, error }) {
      const found: { owned?: RosterEntry[]; joined?: Membership[] } = {};
      function publish(change: typeof found) {
        const { owned, joined } = Object.assign(found, change);
        if (!owned || !joined) return;
        const homes = joined
          .filter(({ status }) => status !== 'removed')
          .map(({ householdId: id, building, unit }) => ({ id, building, unit }));
        next([...new Map([...owned, ...homes].map((home) => [home.id, home])).values()]);
      }
      const stops = [
        withPhone<RosterEntry>('roster', 'ownerPhone').listen({
          next: (owned) => publish({ owned }),
          error,
        }),
        withPhone<Membership>('memberships', 'phone').listen({
          next: (joined) => publish({ joined }),
          error,
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
