import type { Address } from './households';

export const passLimits = { hours: 24, uses: 10, doors: 20, label: 30, perDay: 20 };

export interface VisitorPass {
  id: string;
  estateId: string;
  householdId: string;
  issuerId: string;
  /** The household's own note of whom it is for. It may be empty. */
  label: string;
  doorIds: string[];
  token: string;
  createdAt: number;
  validUntil: number;
  usesLeft: number;
  /** The door event of each use taken, so that a repeated scan takes no second one. */
  eventIds: string[];
  revokedAt: number | null;
}

export type PassEnding = 'passRevoked' | 'passUsedUp' | 'passExpired';

/** Why a pass opens nothing any more, or null while it is good. */
export function endingOf(pass: VisitorPass, now: number): PassEnding | null {
  if (pass.revokedAt !== null) return 'passRevoked';
  if (pass.usesLeft === 0) return 'passUsedUp';
  return now >= pass.validUntil ? 'passExpired' : null;
}

/** What a guard learns from a good pass: where the visitor is going. */
export interface Admission extends Address {
  usesLeft: number;
}

// A notice outlives the account that issued the pass, so it leaves the label out.
export type PassNotice = {
  kind: 'passUsed';
  values: { passId: string; doorName: string; usesLeft: number };
};

/** The visitor's page, and also what the QR holds. */
export const passLink = (serverUrl: string, token: string) => `${serverUrl}/pass/${token}`;

/** The token in a pass's link, or null for any other text. */
export const passTokenIn = (code: string) =>
  /\/pass\/([0-9a-f]{32})$/.exec(code.trim())?.[1] ?? null;
