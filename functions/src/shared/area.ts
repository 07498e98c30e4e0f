import type { Hono } from 'hono';
import type { Gateways } from '../gateways';
import type { Setting } from './settings';

/** What an entry point hands the server. */
export interface Runtime {
  gateways: Gateways;
  setting: Setting;
  clock: () => number;
  /** For the steps that run through every area: move-out, erasure and export. */
  areas: Area[];
  /** Sets a follow-up going. */
  handOver(followUp: FollowUp, subjectId: string, context: Context): Promise<void>;
}

/** Logic takes the time as an argument. */
export interface Context extends Runtime {
  now: number;
}

export const contextOf = (runtime: Runtime): Context => ({ ...runtime, now: runtime.clock() });

export interface Call extends Context {
  operation: string;
  input: unknown;
  uid: string | undefined;
  /** The caller's network address, for rate limits. */
  origin: string;
}

export interface Job {
  /** In Cloud Scheduler's syntax, at the estate's time. */
  schedule: string;
  run(context: Context): Promise<void>;
}

/** Work of any size that a call leaves behind. A job must finish it if it is cut off. */
export interface FollowUp {
  name: string;
  run(subjectId: string, context: Context): Promise<void>;
}

export type WebEnv = { Variables: { context: Context } };

/** People whose membership of a household has just ended. */
export interface Departure {
  estateId: string;
  householdId: string;
  userIds: string[];
  /** The office recorded a move-out: the next residents start afresh. A landlord may stay. */
  movedOut: boolean;
}

export interface Area {
  name: string;
  operations?: (call: Call) => Promise<unknown>;
  jobs?: Record<string, Job>;
  followUp?: FollowUp;
  /** Pages and webhooks, served by the `web` function. */
  routes?: Hono<WebEnv>;
  // Each of these three may be cut off and run again.
  /** Ends what people held through a household. */
  depart?(departure: Departure, context: Context): Promise<void>;
  /** Removes a deleted account's person from the area. Their access is already gone. */
  erase?(uid: string, context: Context): Promise<void>;
  /** All that the area holds about a person, by a name for each kind of record. */
  exportData?(uid: string, context: Context): Promise<Record<string, unknown>>;
}
