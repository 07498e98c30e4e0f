import { create } from 'zustand';
import type { Refusal } from '../../domain/errors';
import type { Obstacle } from '../gateways/beacons';
import { createUserStore } from './persisted';

interface DoorSettings {
  autoOpen: boolean;
  /** What turned auto open off, unless the user did. */
  obstacle: Obstacle | null;
  /** The door at which a guard stands. */
  postId: string | null;
}

export const useDoorSettings = createUserStore<DoorSettings>('doors', {
  autoOpen: false,
  obstacle: null,
  postId: null,
});

export interface DoorAttempt {
  at: number;
  /** Null when the door opened. */
  refusal: Refusal | null;
}

interface DoorActivity {
  nearDoorName: string | null;
  /** The latest for each door. */
  attempts: Record<string, DoorAttempt>;
}

/** What has just happened at the doors. It tells where the user is, so it is never stored. */
export const useDoorActivity = create<DoorActivity>(() => ({ nearDoorName: null, attempts: {} }));
