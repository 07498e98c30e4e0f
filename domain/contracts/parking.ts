import { z } from 'zod';
import { billLimits } from '../bills';
import { daysBetween } from '../dates';
import { because, type RefusalCode } from '../errors';
import { amountFen, day, freshId, id, optionalText, text, typed } from '../fields';
import { maxAmountFen, parseYuan } from '../money';
import { directions, parkingLimits, type PlateMatches } from '../parking';
import type { Checkout } from '../payments';
import { parsePlate, parsePlatePart } from '../plate';
import { returns, type AreaContract } from './operation';
import { attempt } from './payments';

export type ParkingRefusal =
  | 'badPlate'
  | 'badPlatePart'
  | 'tooManyVehicles'
  | 'plateTaken'
  | 'vehicleNotApproved'
  | 'badPermitDates'
  | 'permitOverlaps'
  | 'tooManyPermits'
  | 'badSpaces'
  | 'badFreeMinutes'
  | 'capBelowRate'
  | 'tooManyGates'
  | 'badPassageTime'
  | 'alreadyInside'
  | 'notWaiting';

export const typedPlate = typed(parsePlate, 'badPlate');
export const typedPlatePart = typed(parsePlatePart, 'badPlatePart');
export const gateName = text(30);
export const waiverReason = text(200);
export const vehicleReason = optionalText(200);

const upTo = (max: number, code: RefusalCode) =>
  z.int(because(code)).min(0, because(code)).max(max, because(code));

function parseCount(input: string) {
  const digits = input.normalize('NFKC').replace(/[\s,]/g, '');
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

const spaces = upTo(parkingLimits.spaces, 'badSpaces');
const freeMinutes = upTo(parkingLimits.freeMinutes, 'badFreeMinutes');
// Zero is a price too: some estates charge nothing.
const price = upTo(maxAmountFen, 'amountOutOfRange');

const capCoversAnHour = z.refine<{ hourlyFen: number; dailyCapFen: number }>(
  ({ hourlyFen, dailyCapFen }) => dailyCapFen >= hourlyFen,
  { path: ['dailyCapFen'], ...because('capBelowRate') },
);

export const carParkForm = z
  .object({
    spaces: typed(parseCount, 'badSpaces').pipe(spaces),
    freeMinutes: typed(parseCount, 'badFreeMinutes').pipe(freeMinutes),
    hourlyFen: typed(parseYuan, 'badAmount').pipe(price),
    dailyCapFen: typed(parseYuan, 'badAmount').pipe(price),
  })
  .check(capCoversAnHour);

const datesInOrder = z.refine<{ firstDay: string; lastDay: string }>(
  ({ firstDay, lastDay }) =>
    firstDay <= lastDay && daysBetween(firstDay, lastDay) < parkingLimits.permitDays,
  { path: ['lastDay'], ...because('badPermitDates') },
);

/** A permit's fields. The form reads the price as typed yuan, and the call as fen. */
export const permitFields = <Typed>(amount: z.ZodType<number, Typed>) =>
  z
    .object({ title: text(billLimits.title), firstDay: day, lastDay: day, amountFen: amount })
    .check(datesInOrder);

export const passageFields = z.object({
  direction: z.enum(directions),
  plate: typedPlate,
  /** Null for now, by the server's clock. */
  at: z.int(because('badPassageTime')).nullable(),
});

const ownVehicle = z.object({ householdId: id, plate: typedPlate });
const vehicle = ownVehicle.extend({ estateId: id });
const session = z.object({ estateId: id, sessionId: id });
// The report's id keeps an action from landing on the next car in the queue.
const waitingCar = z.object({ estateId: id, gateId: id, reportId: id });

export type VehicleKey = z.output<typeof vehicle>;
export type WaitingCarKey = z.output<typeof waitingCar>;

export const parking = {
  addVehicle: { who: 'member', input: ownVehicle, result: returns<{ existed: boolean }>() },
  removeVehicle: { who: 'member', input: ownVehicle },
  pay: {
    who: 'member',
    input: attempt.extend({ householdId: id, sessionId: id }),
    result: returns<Checkout>(),
  },

  approveVehicle: { who: 'office', input: vehicle },
  declineVehicle: { who: 'office', input: vehicle.extend({ reason: vehicleReason }) },
  revokeVehicle: { who: 'office', input: vehicle.extend({ reason: vehicleReason }) },
  grantPermit: {
    who: 'office',
    input: permitFields(amountFen).safeExtend({ ...vehicle.shape, billId: freshId }),
  },
  endPermit: { who: 'office', input: vehicle.extend({ billId: id }) },
  configure: {
    who: 'office',
    input: z
      .object({ estateId: id, spaces, freeMinutes, hourlyFen: price, dailyCapFen: price })
      .check(capCoversAnHour),
  },
  saveGate: { who: 'office', input: z.object({ estateId: id, gateId: freshId, name: gateName }) },
  removeGate: { who: 'office', input: z.object({ estateId: id, gateId: id }) },
  writeOff: { who: 'office', input: session.extend({ reason: waiverReason }) },

  findPlate: {
    who: 'staff',
    input: z.object({ estateId: id, part: typedPlatePart }),
    result: returns<PlateMatches>(),
  },
  recordPassage: {
    who: 'staff',
    input: passageFields.extend({ estateId: id, passageId: freshId }),
  },
  correctPlate: { who: 'staff', input: session.extend({ plate: typedPlate }) },
  letOut: { who: 'staff', input: session.extend({ reason: waiverReason }) },
  correctWaitingPlate: { who: 'staff', input: waitingCar.extend({ plate: typedPlate }) },
  letWaitingCarOut: { who: 'staff', input: waitingCar.extend({ reason: waiverReason }) },
} satisfies AreaContract;
