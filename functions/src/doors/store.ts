import type { Door, DoorEvent } from '../../../domain/doors';
import type { VisitorPass } from '../../../domain/passes';
import { collectionOf, existingOf, found } from '../shared/documents';

export const doors = collectionOf<Door>('doors');
export const doorEvents = collectionOf<DoorEvent>('doorEvents');
export const passes = collectionOf<VisitorPass>('passes');

export const doorsOf = (estateId: string) => doors.where('estateId', '==', estateId);

export const doorsAmong = async (estateId: string, doorIds: string[]) =>
  [...(await existingOf(doors, doorIds)).values()]
    .map(found)
    .filter((door) => door.estateId === estateId);
