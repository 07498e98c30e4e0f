import { z } from 'zod';
import { duties } from '../access';
import { because } from '../errors';
import { day, id, language, optionalText, text, typed, typedPhone } from '../fields';
import {
  maxMembers,
  parseBuilding,
  parseInviteCode,
  parseUnit,
  relations,
  type Housemate,
  type Membership,
} from '../households';
import { rosterLimits, type RosterPreview } from '../roster';
import { sheetBase64 } from '../sheets';
import type { InviteSlip, PaymentSlip } from '../slips';
import type { Colleague, NamedAuditEntry } from '../team';
import { returns, type AreaContract } from './operation';

export type HouseholdRefusal =
  | 'badBuilding'
  | 'badUnit'
  | 'badInviteCode'
  | 'wrongInviteCode'
  | 'alreadyMember'
  | 'tooManyHomes'
  | 'ownApplication'
  | 'householdFull'
  | 'badArea'
  | 'badRate'
  | 'estateTooLarge'
  | 'estateNameTaken'
  | 'badOfficePhone'
  | 'lastManager'
  | 'teamFull';

const typedBuilding = typed(parseBuilding, 'badBuilding');
export const address = z.object({ building: typedBuilding, unit: typed(parseUnit, 'badUnit') });
export const endReason = optionalText(200);

export const rosterFacts = z.object({
  areaCentiM2: z
    .int(because('badArea'))
    .min(1, because('badArea'))
    .max(rosterLimits.areaCentiM2, because('badArea'))
    .nullable(),
  ownerName: text(rosterLimits.ownerName).nullable(),
  ownerPhone: typedPhone.nullable(),
  rateFen: z
    .int(because('badRate'))
    .min(0, because('badRate'))
    .max(rosterLimits.rateFen, because('badRate'))
    .nullable(),
  paidThrough: day.nullable(),
});

export const estateSettings = z.object({
  name: text(60),
  city: text(60),
  officePhone: optionalText(60)
    .transform((phone) => phone.normalize('NFKC'))
    .refine((phone) => /^(\+?[\d ()-]{3,})?$/.test(phone), because('badOfficePhone')),
  officeHours: optionalText(60),
});

export const appointment = z.object({
  phone: typedPhone,
  duty: z.enum(duties, because('required')),
});

const estate = z.object({ estateId: id });
const building = estate.extend({ building: typedBuilding });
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
  housemates: {
    who: 'member',
    input: z.object({ householdId: id }),
    result: returns<Housemate[]>(),
  },
  moveOut: {
    who: 'office',
    input: household.extend({
      userIds: z.array(id).max(maxMembers),
      /** The household's `historyFrom` as the office saw it, which makes a repeat harmless. */
      historyFrom: z.int().min(0),
    }),
  },

  rosterTemplate: {
    who: 'office',
    input: estate.extend({ language }),
    result: returns<{ sheet: string }>(),
  },
  previewRoster: {
    who: 'office',
    input: estate.extend({ sheet: sheetBase64 }),
    result: returns<RosterPreview>(),
  },
  /** Imports a stretch of rows. The app calls again from `done` until that reaches `total`. */
  importRoster: {
    who: 'office',
    input: estate.extend({ sheet: sheetBase64, from: z.int().min(0) }),
    result: returns<{ done: number; total: number }>(),
  },
  editRoster: { who: 'office', input: household.extend(rosterFacts.shape) },
  rosterMatches: { who: 'office', input: estate, result: returns<Membership[]>() },
  approveMatches: {
    who: 'office',
    input: estate.extend({ membershipIds: z.array(id).min(1).max(rosterLimits.approvedTogether) }),
    result: returns<{ count: number }>(),
  },
  inviteSlips: { who: 'office', input: building, result: returns<InviteSlip[]>() },
  paymentSlips: { who: 'office', input: building, result: returns<PaymentSlip[]>() },

  team: { who: 'manager', input: estate, result: returns<Colleague[]>() },
  appoint: { who: 'manager', input: appointment.extend({ estateId: id, language }) },
  dismiss: { who: 'manager', input: estate.extend({ userId: id }) },
  editEstate: { who: 'manager', input: estateSettings.extend({ estateId: id }) },
  auditLog: {
    who: 'manager',
    input: estate.extend({
      actorId: id.nullable(),
      after: z.object({ at: z.int(), id }).nullable(),
    }),
    result: returns<{ entries: NamedAuditEntry[]; hasMore: boolean }>(),
  },
} satisfies AreaContract;
