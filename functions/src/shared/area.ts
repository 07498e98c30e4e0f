import type { Hono } from 'hono';
import type { Gateways } from '../gateways';
import type { Setting } from './settings';

/** What an entry point hands the server. */
export interface Runtime {
  gateways: Gateways;
  setting: Setting;
}

/** Logic takes the time as an argument. */
export interface Context extends Runtime {
  now: number;
}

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

export type WebEnv = { Variables: { context: Context } };

export interface Area {
  name: string;
  operations?: (call: Call) => Promise<unknown>;
  jobs?: Record<string, Job>;
  /** Pages and webhooks, served by the `web` function. */
  routes?: Hono<WebEnv>;
}
