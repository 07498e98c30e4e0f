import type { Day } from './dates';
import type { StatusTable } from './status';

export interface Estate {
  id: string;
  name: string;
  /** The name in lower case, for searching by its start. */
  searchName: string;
  city: string;
  buildings: string[];
  officePhone: string;
  officeHours: string;
}

/** `estates/{estateId}/buildings/{building}`: the units that an applicant can pick from. */
export interface Building {
  id: string;
  units: string[];
}

export interface Address {
  building: string;
  unit: string;
}

export interface Household extends Address {
  id: string;
  estateId: string;
  sortKey: string;
  payQrToken: string;
  /** Members approved from now on see no record of the household from before this instant. */
  historyFrom: number;
}

/** `invites/{householdId}`, apart from the household because only the office may read it. */
export interface Invite {
  id: string;
  estateId: string;
  code: string;
}

/** What the office's own list says of a household. What it leaves out is null. */
export interface RosterFacts {
  /** Floor area in hundredths of a square metre. */
  areaCentiM2: number | null;
  ownerName: string | null;
  ownerPhone: string | null;
  /** The household's own rate, in fen for each m² and month. Zero exempts it. */
  rateFen: number | null;
  /** Regular fees are settled up to and including this day. */
  paidThrough: Day | null;
}

/** `roster/{householdId}`, which only the office reads. A household may have no entry. */
export interface RosterEntry extends Address, RosterFacts {
  id: string;
  estateId: string;
}

export const relations = ['owner', 'family', 'tenant'] as const;
export type Relation = (typeof relations)[number];

export type MembershipStatus = 'pending' | 'active' | 'removed';

export const membershipStatuses: StatusTable<MembershipStatus> = {
  pending: ['active', 'removed'],
  active: ['removed'],
  removed: ['pending'],
};

export interface Membership extends Address {
  id: string;
  userId: string;
  householdId: string;
  estateId: string;
  relation: Relation;
  /** With the phone number, for the office and the applicant only. */
  applicantName: string;
  phone: string;
  status: MembershipStatus;
  createdAt: number;
  /** It stays on a new application, until that is approved. */
  ended: { how: 'declined' | 'removed' | 'left' | 'movedOut'; reason: string; at: number } | null;
}

/** A member as the others in the household see them. */
export interface Housemate {
  /** The user's. */
  id: string;
  nickname: string;
  avatarId: string | null;
  relation: Relation;
}

export type HouseholdNotice =
  | { kind: 'movedOut'; values: Address }
  | { kind: 'membershipApproved'; values: Address }
  | { kind: 'membershipDeclined'; values: Address & { reason: string } }
  | { kind: 'membershipRemoved'; values: Address & { reason: string } };

export const maxHomes = 20;
/** Members and applicants of one household. */
export const maxMembers = 50;

export const membershipIdOf = (householdId: string, userId: string) => `${householdId}_${userId}`;

const compact = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/[‐-―−]+/g, '-')
    .toUpperCase();

const asLabel = (label: string) =>
  /^[\p{L}\p{N}][\p{L}\p{N}#()-]{0,19}$/u.test(label) ? label : null;

/** `３号楼`, `3栋` and `Building 3` are all building `3`. */
export const parseBuilding = (text: string) =>
  asLabel(
    compact(text).replace(
      /^(BUILDING|BLOCK|BLDG\.?|第(?=\d+(号楼|[栋幢座])$))+|(号楼|#楼|[栋幢座#])+$/g,
      '',
    ),
  );

/** `1202室` and `Flat 1202` are unit `1202`; `1单元1202` is `1-1202`. */
export const parseUnit = (text: string) =>
  asLabel(
    compact(text)
      .replace(/^(UNIT|FLAT|ROOM|APT\.?|#)+|[室房号]+$/g, '')
      .replace(/单元-?(?=.)/g, '-'),
  );

/** `3栋1202` and `Building 3, 1202` name a building before the unit, which is given as typed. */
export function splitAddress(text: string): Address | null {
  const [, start = '', unit = ''] =
    /^(.+?)(?:号楼|[栋幢座#,·]|(?<=\d) (?=\w))[\s,]*(.*)$/.exec(text.normalize('NFKC').trim()) ??
    [];
  const building = parseBuilding(start);
  return building ? { building, unit } : null;
}

/**
 * How a searched name may be stored, since names are kept as they were written: as typed, and with
 * capital initials. Text with a digit is no name.
 */
export function nameSpellings(text: string) {
  const typed = text.trim().replace(/\s+/g, ' ');
  if (!/^\p{L}\P{Nd}*$/u.test(typed)) return [];
  const capitalised = typed.toLowerCase().replace(/(^| )\S/g, (initial) => initial.toUpperCase());
  return [...new Set([typed, capitalised])];
}

/** Sorts as people count: building 2 comes before building 10. */
export const naturalKey = (label: string) =>
  label.replace(/\d+/g, (digits) => digits.padStart(6, '0'));

/** Orders addresses, and is the same for `01 0101` and `1 101`. */
export const addressKey = ({ building, unit }: Address) => naturalKey(`${building} ${unit}`);

function spellingOf(labels: string[]) {
  const exact = new Set(labels);
  const alike = new Map([...exact].map((label) => [naturalKey(label), label]));
  return (label: string) => (exact.has(label) ? label : (alike.get(naturalKey(label)) ?? label));
}

/** A spreadsheet saves unit `0101` as `101`. This gives an address the zeros that the estate has. */
export function spellingAmong(known: Address[]) {
  const buildingOf = spellingOf(known.map(({ building }) => building));
  const addressOf = spellingOf(known.map(({ building, unit }) => `${building} ${unit}`));
  return (given: Address): Address => {
    const [building = '', unit = ''] = addressOf(
      `${buildingOf(given.building)} ${given.unit}`,
    ).split(' ');
    return { building, unit };
  };
}

export const sortNaturally = (labels: readonly string[]) =>
  [...labels].sort((a, b) => (naturalKey(a) < naturalKey(b) ? -1 : 1));

// No 0, O, 1, I or L: codes are read from paper and over the phone.
export const inviteCode = { alphabet: '23456789ABCDEFGHJKMNPQRSTUVWXYZ', length: 8 };

export function parseInviteCode(text: string): string | null {
  const code = text
    .normalize('NFKC')
    .replace(/[\s·‐-―-]/g, '')
    .toUpperCase();
  return code.length === inviteCode.length && /^[0-9A-Z]+$/.test(code) ? code : null;
}

export const formatInviteCode = (code: string) => `${code.slice(0, 4)}-${code.slice(4)}`;
