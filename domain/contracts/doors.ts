import { z } from 'zod';
import { parseBeaconId } from '../beacons';
import { doorLimits, type NamelessEvent, type RevealedPerson } from '../doors';
import { because } from '../errors';
import { freshId, id, optionalText, text, typed } from '../fields';
import { passLimits, type Admission, type PassEnding } from '../passes';
import { returns, type AreaContract } from './operation';

export type DoorRefusal =
  | PassEnding
  | 'passUnknown'
  | 'passWrongDoor'
  | 'badPassHours'
  | 'badPassUses'
  | 'badPassDoors'
  | 'doorOffline'
  | 'doorNotYours'
  | 'doorOutOfUse'
  | 'badDoorBuildings'
  | 'badBeacon'
  | 'beaconTaken'
  | 'badThreshold'
  | 'tooManyDoors'
  | 'nobodyToReveal';

const wholeNumber = (least: number, most: number, code: DoorRefusal) =>
  z.int(because(code)).min(least, because(code)).max(most, because(code));

const choiceOf = (item: z.ZodType<string, string>, most: number, code: DoorRefusal) =>
  z
    .array(item)
    .min(1, because(code))
    .max(most, because(code))
    .transform((items) => [...new Set(items)]);

export const doorFields = z.object({
  name: text(doorLimits.name),
  beaconId: optionalText(100)
    .nullable()
    .transform((typedId) => typedId || null)
    .pipe(typed(parseBeaconId, 'badBeacon').nullable()),
  buildings: choiceOf(text(20), doorLimits.buildings, 'badDoorBuildings'),
  thresholdDbm: wholeNumber(doorLimits.weakestDbm, doorLimits.strongestDbm, 'badThreshold'),
  inUse: z.boolean(),
});

export const passFields = z.object({
  label: optionalText(passLimits.label),
  doorIds: choiceOf(id, passLimits.doors, 'badPassDoors'),
  hours: wholeNumber(1, passLimits.hours, 'badPassHours'),
  uses: wholeNumber(1, passLimits.uses, 'badPassUses'),
});

const doorReason = text(doorLimits.reason);

/** Whatever a QR held. The longest that one can hold is 7,089 digits. */
export const scannedCode = z.string().max(7089, because('passUnknown'));

const opening = z.object({ estateId: id, doorId: id, requestId: freshId });

export const doors = {
  open: { who: 'resident', input: opening.extend({ method: z.enum(['manual', 'auto']) }) },
  issuePass: { who: 'member', input: passFields.extend({ householdId: id, passId: freshId }) },
  revokePass: { who: 'member', input: z.object({ householdId: id, passId: id }) },
  scanPass: {
    who: 'staff',
    input: opening.extend({ code: scannedCode }),
    result: returns<Admission>(),
  },
  openForCaller: { who: 'staff', input: opening.extend({ reason: doorReason }) },
  check: {
    who: 'staff',
    input: z.object({ estateId: id }),
    result: returns<{ onlineIds: string[] }>(),
  },
  save: { who: 'office', input: doorFields.extend({ estateId: id, doorId: freshId }) },
  listEvents: {
    who: 'office',
    input: z.object({
      estateId: id,
      doorId: id.nullable(),
      after: z.object({ at: z.int(), id }).nullable(),
    }),
    result: returns<{ events: NamelessEvent[]; hasMore: boolean }>(),
  },
  reveal: {
    who: 'office',
    input: z.object({ estateId: id, eventId: id, reason: doorReason }),
    result: returns<RevealedPerson>(),
  },
} satisfies AreaContract;
