import { z } from 'zod';
import { refuse } from '../../../domain/errors';

// Codes and trades cross these addresses, so plain HTTP is for this machine only.
const address = z
  .url()
  .regex(/^(https:|http:\/\/(localhost|127\.0\.0\.1)[:/])/)
  .transform((url) => url.replace(/\/$/, ''));
const webhookSecret = z.string().regex(/^whsec_[A-Za-z0-9+/]{32,}={0,2}$/);
const serverSecret = z.string().min(32);

const schemas = {
  SERVER_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, '')),
  SIGN_IN_SECRET: serverSecret,
  BALLOT_SECRET: serverSecret,
  DOOR_URL: address,
  DOOR_SECRET: webhookSecret,
  BARRIER_SECRET: webhookSecret,
  PAYMENT_URL: address,
  PAYMENT_SECRET: webhookSecret,
  SMS_URL: address,
  SMS_SECRET: webhookSecret,
};

export type SettingName = keyof typeof schemas;

/** Gives a setting's value, or refuses with its name when it is missing or malformed. */
export type Setting = (name: SettingName) => string;

export const secretNames = Object.keys(schemas).filter((name) => name.endsWith('_SECRET'));

// Read at each use: secrets are absent while the Firebase CLI lists the functions.
export const settingsFrom =
  (values: Record<string, string | undefined>): Setting =>
  (name) =>
    schemas[name].safeParse(values[name]?.trim()).data ??
    refuse('notConfigured', { setting: name });
