import { z } from 'zod';
import { because } from '../errors';
import { id, optionalText, text, typed } from '../fields';
import { parseBuilding, parseInviteCode, parseUnit, relations } from '../households';
import { returns, type AreaContract } from './operation';

export type HouseholdRefusal =
  | 'badBuilding'
  | 'badUnit'
  | 'badInviteCode'
  | 'wrongInviteCode'
  | 'alreadyMember'
  | 'tooManyHomes'
  | 'ownApplication';

export const typedBuilding = typed(parseBuilding, 'badBuilding');
export const address = z.object({ building: typedBuilding, unit: typed(parseUnit, 'badUnit') });
export const endReason = optionalText(200);

const relation = z.enum(relations, because('required'));
const household = z.object({ estateId: id, householdId: id });
const membership = z.object({ estateId: id, membershipId: id });

export const households = {
  join: {
    who: 'signedIn',
    input: address.extend({
      estateId: id,
      code: typed(parseInviteCode, 'badInviteCode'),
      applicantName: text(40),
      relation,
    }),
    result: returns<{ householdId: string }>(),
  },
  leave: { who: 'signedIn', input: z.object({ householdId: id }) },
  add: {
    who: 'office',
    input: address.extend({ estateId: id }),
    result: returns<{ householdId: string; existed: boolean }>(),
  },
  renewInvite: { who: 'office', input: household },
  rotatePayQr: { who: 'office', input: household },
  approve: { who: 'office', input: membership.extend({ relation }) },
  decline: { who: 'office', input: membership.extend({ reason: endReason }) },
  removeMember: { who: 'office', input: membership.extend({ reason: endReason }) },
} satisfies AreaContract;
