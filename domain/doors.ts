import type { DoorRefusal } from './contracts/doors';
import { dayMs } from './dates';
import type { Address } from './households';
import { everyBuilding } from './notices';

export const doorLimits = {
  perEstate: 300,
  name: 30,
  buildings: 200,
  weakestDbm: -90,
  strongestDbm: -40,
  reason: 200,
  reveals: 20,
};

export const doorRecordLifeMs = 90 * dayMs;

export interface Door {
  id: string;
  estateId: string;
  name: string;
  /** Null for a door that opens only on request. */
  beaconId: string | null;
  /** Whose residents may open it. `everyBuilding` stands for all. */
  buildings: string[];
  thresholdDbm: number;
  /** A door is never deleted, so that no other estate can take the id that its controller obeys. */
  inUse: boolean;
}

export const opensFor = (door: Door, buildings: readonly string[]) =>
  door.inUse && door.buildings.some((each) => each === everyBuilding || buildings.includes(each));

export interface DoorEvent {
  id: string;
  estateId: string;
  doorId: string;
  doorName: string;
  /** Who opened it, or issued the pass. Null unless the door opened. */
  userId: string | null;
  method: 'manual' | 'auto' | 'pass' | 'guard';
  result: 'opened' | 'denied' | 'offline';
  /** Why it stayed shut. */
  refusal: DoorRefusal | null;
  at: number;
  /** Each time that the office asked who it was. */
  reveals: { at: number; reason: string }[];
}

/** An event as the office gets it. */
export interface NamelessEvent extends Omit<DoorEvent, 'userId' | 'reveals'> {
  canReveal: boolean;
}

export const withoutName = ({ userId, reveals, ...event }: DoorEvent): NamelessEvent => ({
  ...event,
  canReveal: userId !== null && reveals.length < doorLimits.reveals,
});

export interface RevealedPerson {
  name: string;
  addresses: Address[];
}
