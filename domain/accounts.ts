import { minuteMs } from './dates';

/** Raise this when the privacy statement changes, and everyone is asked again. */
export const privacyVersion = 1;

export const signInCode = { digits: 6, lifeMs: 5 * minuteMs, tries: 5, resendMs: minuteMs };
export const maxNicknameLength = 24;

/** `users/{uid}`. It holds the phone number, so only its owner reads it. */
export interface User {
  id: string;
  phone: string;
  nickname: string;
  avatarId: string | null;
  privacyVersion: number;
  /** Null for someone who was appointed by phone number and has not signed in yet. */
  privacyAcceptedAt: number | null;
  createdAt: number;
}

/** A new account's nickname is one of these and four digits. */
export const stockNicknames = { zh: '邻居', en: 'Neighbour ' };

export const isStockNickname = (nickname: string) =>
  Object.values(stockNicknames).some((start) => new RegExp(`^${start}\\d{4}$`).test(nickname));

export function parseSignInCode(text: string): string | null {
  const code = text.normalize('NFKC').replace(/[\s-]/g, '');
  return code.length === signInCode.digits && /^\d+$/.test(code) ? code : null;
}
