import type { Slip } from '../../domain/slips';
import { call } from './call';
import { fetched } from './live/sources';

export const slipKinds = ['inviteSlips', 'paymentSlips'] as const;
export type SlipKind = (typeof slipKinds)[number];

export const fetchSlips = (kind: SlipKind, estateId: string, building: string): Promise<Slip[]> =>
  call('households', kind, { estateId, building });

export const slipsOf = (kind: SlipKind, estateId: string, building: string) =>
  fetched(`${kind}:${estateId}:${building}`, () => fetchSlips(kind, estateId, building));
