import type { Door, DoorEvent } from '../../../domain/doors';
import type { VisitorPass } from '../../../domain/passes';
import { collectionOf, docsOf } from '../shared/documents';

export const doors = collectionOf<Door>('doors');
export const doorEvents = collectionOf<DoorEvent>('doorEvents');
export const passes = collectionOf<VisitorPass>('passes');

export const doorsOf = (estateId: string) => doors.where('estateId', '==', estateId);

export const doorsAmong = (estateId: string, doorIds: string[]) =>
  doorsOf(estateId).where('id', 'in', doorIds).get().then(docsOf);
