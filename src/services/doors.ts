import { limit, orderBy, query, where } from 'firebase/firestore';
import { standingIn, type Access, type Home } from '../../domain/access';
import { hourMs } from '../../domain/dates';
import {
  doorLimits,
  doorRecordLifeMs,
  type Door,
  type DoorEvent,
  type NamelessEvent,
} from '../../domain/doors';
import type { Refusal } from '../../domain/errors';
import { naturalKey } from '../../domain/households';
import { everyBuilding } from '../../domain/notices';
import { passLimits, type VisitorPass } from '../../domain/passes';
import { useDoorActivity } from '../stores/doors';
import { collectionAt } from './backend';
import { call, newId } from './call';
import { livePages } from './live/pages';
import { fetched, liveDoc, liveList, type Source } from './live/sources';
import { asRefusal } from './refusals';

const doorsOf = (estateId: string) =>
  query(collectionAt('doors'), where('estateId', '==', estateId), limit(doorLimits.perEstate));

const placeOf = ({ beaconId, buildings, name }: Door) =>
  `${beaconId ? 0 : 1}${buildings.includes(everyBuilding) ? 0 : 1}${naturalKey(name)}`;

/** In the order of the way home: gates, then lobbies. Side doors, with no beacon, come last. */
const inOrder = (doors: Source<Door[]>): Source<Door[]> => ({
  ...doors,
  listen: ({ next, error }) =>
    doors.listen({
      next: (list) => next(list.sort((a, b) => (placeOf(a) < placeOf(b) ? -1 : 1))),
      error,
    }),
});

/** The doors that a resident may open in an estate. */
export function myDoors(access: Access, estateId: string) {
  const buildings = [everyBuilding, ...standingIn(access, estateId).buildings];
  const mine = () =>
    query(
      doorsOf(estateId),
      where('inUse', '==', true),
      where('buildings', 'array-contains-any', buildings),
    );
  return inOrder(liveList(`myDoors:${estateId}:${buildings.join()}`, mine, { mirrored: true }));
}

export const estateDoors = (estateId: string) =>
  inOrder(liveList(`estateDoors:${estateId}`, () => doorsOf(estateId)));

export const doorById = (doorId: string) => liveDoc<Door>(`doors/${doorId}`);

export const controllerStates = (estateId: string) =>
  fetched(`controllerStates:${estateId}`, () => call('doors', 'check', { estateId }));

/** Asks the server to open a door, and notes the outcome. Gives null, or why it stayed shut. */
export async function openDoor({ id: doorId, estateId }: Door, method: 'manual' | 'auto') {
  const input = { estateId, doorId, method, requestId: newId() };
  const refusal: Refusal | null = await call('doors', 'open', input).then(() => null, asRefusal);
  useDoorActivity.setState(({ attempts }) => ({
    attempts: { ...attempts, [doorId]: { at: Date.now(), refusal } },
  }));
  return refusal;
}

export const myOpenings = (uid: string) =>
  livePages<DoorEvent>(`myOpenings:${uid}`, () =>
    query(
      collectionAt('doorEvents'),
      where('userId', '==', uid),
      where('at', '>=', Date.now() - doorRecordLifeMs),
      orderBy('at', 'desc'),
    ),
  );

/** The office's list, a page for each call. It starts from the newest each time that it shows. */
export function namelessEvents(estateId: string, doorId: string | null): Source<NamelessEvent[]> {
  let askForMore: (() => void) | null = null;
  return {
    key: `namelessEvents:${estateId}:${doorId}`,
    loadMore: () => askForMore?.(),
    listen({ next, error }) {
      function askAfter(shown: NamelessEvent[]) {
        askForMore = null;
        const last = shown.at(-1);
        const after = last ? { at: last.at, id: last.id } : null;
        call('doors', 'listEvents', { estateId, doorId, after }).then(
          ({ events, hasMore }) => {
            const all = [...shown, ...events];
            if (hasMore) askForMore = () => askAfter(all);
            next(all, hasMore);
          },
          (cause) => {
            if (last) askForMore = () => askAfter(shown);
            error(cause);
          },
        );
      }
      askAfter([]);
      return () => {};
    },
  };
}

/** The passes that are young enough to be good still. */
export const recentPasses = ({ householdId, historyFrom }: Home) =>
  liveList<VisitorPass>(
    `recentPasses:${householdId}:${historyFrom}`,
    () =>
      query(
        collectionAt('passes'),
        where('householdId', '==', householdId),
        where('createdAt', '>=', Math.max(historyFrom, Date.now() - passLimits.hours * hourMs)),
        orderBy('createdAt', 'desc'),
        limit(passLimits.perDay),
      ),
    { mirrored: true },
  );

export const passById = (passId: string, home: Home) =>
  liveDoc<VisitorPass>(`passes/${passId}`, { listedIn: [recentPasses(home)] });
