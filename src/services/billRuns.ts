import { orderBy, query, where } from 'firebase/firestore';
import type { BillRun } from '../../domain/billRuns';
import type { FeePlan } from '../../domain/feePlans';
import { collectionAt } from './backend';
import { livePages } from './live/pages';
import { liveDoc, liveList } from './live/sources';

/** Read whole, since an estate can have only so many. */
export const feePlansOf = (estateId: string) =>
  liveList<FeePlan>(`feePlansOf:${estateId}`, () =>
    query(collectionAt('feePlans'), where('estateId', '==', estateId), orderBy('title')),
  );

export const feePlanById = (planId: string) => liveDoc<FeePlan>(`feePlans/${planId}`);

export const billRunsOf = (estateId: string) =>
  livePages<BillRun>(`billRunsOf:${estateId}`, () =>
    query(
      collectionAt('billRuns'),
      where('estateId', '==', estateId),
      orderBy('startedAt', 'desc'),
    ),
  );

export const billRunById = (runId: string) => liveDoc<BillRun>(`billRuns/${runId}`);
