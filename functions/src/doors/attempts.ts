import type { DoorRefusal } from '../../../domain/contracts/doors';
import type { Door, DoorEvent } from '../../../domain/doors';
import { refuse } from '../../../domain/errors';
import type { Context } from '../shared/area';
import { found, foundIn } from '../shared/documents';
import { idFrom } from '../shared/ids';
import { doorEvents, doors } from './store';

/** One request to open one door. */
export interface Attempt {
  /** Of its event, and of the controller's command. */
  id: string;
  door: Door;
  method: DoorEvent['method'];
  at: number;
  /** How it ended, when this is a repeat. */
  earlier: DoorEvent | undefined;
}

export interface OpenRequest {
  /** A reader names no estate. */
  estateId: string | null;
  doorId: string;
  requestId: string;
}

export async function beginAttempt(
  { estateId, doorId, requestId }: OpenRequest,
  method: Attempt['method'],
  { now, uid = 'reader' }: Context & { uid?: string },
): Promise<Attempt> {
  const id = idFrom(uid, doorId, method, requestId);
  const [snapshot, earlier] = await Promise.all([
    doors.doc(doorId).get(),
    doorEvents.doc(id).get(),
  ]);
  const door = estateId === null ? found(snapshot) : foundIn(estateId, snapshot);
  return { id, door, method, at: now, earlier: earlier.data() };
}

export const shutEvent = ({ id, door, method, at }: Attempt, refusal: DoorRefusal): DoorEvent => ({
  id,
  estateId: door.estateId,
  doorId: door.id,
  doorName: door.name,
  userId: null,
  method,
  result: refusal === 'doorOffline' ? 'offline' : 'denied',
  refusal,
  at,
  reveals: [],
});

/** Tells the controller to open, and gives the event to store. Only an opening names the user. */
export async function command(
  attempt: Attempt,
  userId: string,
  { gateways }: Context,
): Promise<DoorEvent> {
  const opened = await gateways.door.open({ commandId: attempt.id, doorId: attempt.door.id });
  const offline = shutEvent(attempt, 'doorOffline');
  return opened ? { ...offline, result: 'opened', refusal: null, userId } : offline;
}

export async function record(event: DoorEvent) {
  await doorEvents.doc(event.id).set(event);
  return event;
}

export function refuseIfShut({ refusal }: DoorEvent) {
  if (refusal) refuse(refusal);
}
