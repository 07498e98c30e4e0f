import type { Address, Relation } from './households';

export const duties = ['guard', 'clerk', 'manager'] as const;
export type Duty = (typeof duties)[number];

/** An active membership, as rules and callables check it. */
export interface Home extends Address {
  householdId: string;
  estateId: string;
  relation: Relation;
  /** When the membership was approved. */
  since: number;
  /** The household's records from before this instant belong to earlier residents. */
  historyFrom: number;
}

/** What a person is in one estate. */
export interface Standing {
  /** Where they live in it. Empty for staff and merchants who live elsewhere. */
  buildings: string[];
  duty: Duty | null;
  merchant: boolean;
}

/** `access/{uid}`: the one source of who may do what. Only the server writes it. */
export interface Access {
  homes: Record<string, Home>;
  estates: Record<string, Standing>;
}

export const noAccess: Access = { homes: {}, estates: {} };
const stranger: Standing = { buildings: [], duty: null, merchant: false };

const estateRoles = {
  resident: ({ buildings }) => buildings.length > 0,
  staff: ({ duty }) => duty !== null,
  office: ({ duty }) => duty === 'clerk' || duty === 'manager',
  manager: ({ duty }) => duty === 'manager',
  merchant: ({ merchant }) => merchant,
} satisfies Record<string, (standing: Standing) => boolean>;

export type EstateRole = keyof typeof estateRoles;

export const standingIn = (access: Access, estateId: string): Standing =>
  (Object.hasOwn(access.estates, estateId) && access.estates[estateId]) || stranger;

export const homeIn = (access: Access, householdId: string): Home | undefined =>
  Object.hasOwn(access.homes, householdId) ? access.homes[householdId] : undefined;

export const hasRole = (access: Access, estateId: string, role: EstateRole) =>
  estateRoles[role](standingIn(access, estateId));

export const estatesWithRole = (access: Access, role: EstateRole) =>
  Object.keys(access.estates)
    .filter((estateId) => hasRole(access, estateId, role))
    .sort();

export function withStanding(access: Access, estateId: string, change: Partial<Standing>): Access {
  const standing = { ...standingIn(access, estateId), ...change };
  const estates = { ...access.estates, [estateId]: standing };
  if (!Object.values(estateRoles).some((holds) => holds(standing))) delete estates[estateId];
  return { homes: access.homes, estates };
}

function withHomes(access: Access, estateId: string, homes: Access['homes']): Access {
  const inEstate = Object.values(homes).filter((home) => home.estateId === estateId);
  const buildings = [...new Set(inEstate.map((home) => home.building))];
  return withStanding({ ...access, homes }, estateId, { buildings });
}

export const withHome = (access: Access, home: Home) =>
  withHomes(access, home.estateId, { ...access.homes, [home.householdId]: home });

export function withoutHome(access: Access, householdId: string): Access {
  const { [householdId]: home, ...others } = access.homes;
  return home ? withHomes(access, home.estateId, others) : access;
}

/** Whether a household or a role was taken away, so that copies of its data must go too. */
export function hasLostAccess(before: Access, after: Access) {
  const lostRole = (estateId: string) =>
    Object.values(estateRoles).some(
      (holds) => holds(standingIn(before, estateId)) && !holds(standingIn(after, estateId)),
    );
  return (
    Object.keys(before.homes).some((householdId) => !homeIn(after, householdId)) ||
    Object.keys(before.estates).some(lostRole)
  );
}

export interface Claims {
  role: 'resident' | 'staff' | 'merchant';
  estateId: string | null;
}

/** A token's custom claims: the person's highest role, and an estate where they hold it. */
export function claimsOf(access: Access): Claims {
  for (const role of ['staff', 'merchant', 'resident'] as const) {
    const [estateId] = estatesWithRole(access, role);
    if (estateId) return { role, estateId };
  }
  return { role: 'resident', estateId: null };
}

export function claimsMatch(held: Record<string, unknown> | undefined, access: Access) {
  const { role, estateId } = claimsOf(access);
  return held?.role === role && (held.estateId ?? null) === estateId;
}
