import { limit, orderBy, query, where, type QueryConstraint } from 'firebase/firestore';
import { collectionAt } from './backend';
import { liveList } from './live/sources';

const oneOf = (path: string, estateId: string, ...constraints: QueryConstraint[]) =>
  liveList(`oneOf:${path}:${estateId}`, () =>
    query(collectionAt(path), where('estateId', '==', estateId), ...constraints, limit(1)),
  );

// Each is empty until a new estate has taken that step.
export const anyHousehold = (estateId: string) => oneOf('households', estateId);
export const anyResident = (estateId: string) =>
  oneOf('memberships', estateId, where('status', '==', 'active'), orderBy('createdAt'));
export const anyBill = (estateId: string) => oneOf('bills', estateId);
