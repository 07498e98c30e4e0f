import type { Address } from './households';

export const appScheme = 'tongyuan://';

/** Where the page after the cashier sends a phone, which closes its in-app browser. */
export const cashierReturnLink = `${appScheme}cashier-return`;

/** What a household's payment QR holds: a page that also works without the app. */
export const payLink = (serverUrl: string, token: string) => `${serverUrl}/pay/${token}`;

/** Dials the first number in what the office typed, without a label or an extension beside it. */
export function dialLink(typed: string) {
  const number = /\+?\d{3,}/.exec(typed.normalize('NFKC').replace(/[\s().‐-―-]/g, ''));
  return number && `tel:${number[0]}`;
}

export type Invitation = Address & { estateId: string; code: string };

const invitePrefix = `${appScheme}join?`;

export const inviteLink = ({ estateId, building, unit, code }: Invitation) =>
  `${invitePrefix}${new URLSearchParams({ estateId, building, unit, code })}`;

type Scan = { kind: 'pay'; token: string } | { kind: 'invite'; invite: Invitation };

/** What a scanned QR asks for, or null when it is not one of ours. */
export function readScan(text: string, serverUrl: string): Scan | null {
  const payPrefix = payLink(serverUrl, '');
  if (text.startsWith(payPrefix)) return { kind: 'pay', token: text.slice(payPrefix.length) };
  if (!text.startsWith(invitePrefix)) return null;

  const fields = Object.fromEntries(new URLSearchParams(text.slice(invitePrefix.length)));
  const { estateId, building, unit, code } = fields;
  if (!estateId || !building || !unit || !code) return null;
  return { kind: 'invite', invite: { estateId, building, unit, code } };
}
