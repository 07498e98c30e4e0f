import { dayMs, hourMs } from '../../domain/dates';
import type { Language } from '../../domain/fields';
import type { Address, Relation } from '../../domain/households';
import { foundEstate } from '../../functions/src/households/estates';
import { householdIdOf, invites } from '../../functions/src/households/store';
import { performAs } from '../perform';
import { appoint, apply, signUp } from './enrolment';
import { demoEstateNames, demoPhone, demoRoles, vacantFlat, type DemoRole } from './people';
import { demoRoster, ownerOf } from './roster';

const nicknames: Record<DemoRole, [zh: string, en: string]> = {
  resident: ['小林', 'Lin'],
  partner: ['阿May', 'May'],
  neighbour: ['老陈', 'Chen'],
  elder: ['王阿姨', 'Auntie Wang'],
  applicant: ['小赵', 'Zhao'],
  manager: ['周经理', 'Manager Zhou'],
  clerk: ['客服小吴', 'Wu at the desk'],
  guard: ['门岗老李', 'Li at the gate'],
  merchant: ['邻家小铺', 'Corner Grocer'],
};

const homes = {
  resident: { building: '3', unit: '1202', relation: 'owner' },
  partner: { building: '3', unit: '1202', relation: 'family' },
  neighbour: { building: '3', unit: '801', relation: 'owner' },
  elder: { building: '3', unit: '101', relation: 'owner' },
  applicant: { building: '1', unit: '802', relation: 'tenant' },
} satisfies Partial<Record<DemoRole, Address & { relation: Relation }>>;

const waitingOwners = [
  { building: '1', unit: '1201' },
  { building: '2', unit: '102' },
];

type Dweller = keyof typeof homes;

const addresses = ['1', '2', '3'].flatMap((building) =>
  ['101', '102', '801', '802', '1201', '1202'].map((unit) => ({ building, unit })),
);

/** Founds a demo estate with its households and people, for each area to add its own data to. */
export async function seedEstate(language: Language, now: number) {
  const say = (zh: string, en: string) => (language === 'zh' ? zh : en);
  const foundedAt = now - 200 * dayMs;
  const { estateId } = await foundEstate(
    {
      name: demoEstateNames[language],
      city: say('杭州', 'Suzhou'),
      officePhone: say('0571-5550 0100', '0512-5550 0100'),
      officeHours: say('每天 8:30–18:00', 'Daily, 8:30–18:00'),
      managerPhone: demoPhone(language, 'manager'),
      language,
    },
    foundedAt,
  );

  const uids = {} as Record<DemoRole, string>;
  for (const role of demoRoles)
    uids[role] = await signUp(demoPhone(language, role), say(...nicknames[role]), foundedAt);
  await appoint(uids.clerk, estateId, { duty: 'clerk' });
  await appoint(uids.guard, estateId, { duty: 'guard' });

  const as = (role: DemoRole, at = now) => performAs(uids[role], at);
  const sheet = demoRoster(addresses, language);
  await as('clerk', foundedAt)('households', 'importRoster', { estateId, sheet, from: 0 });
  for (const address of waitingOwners) {
    const { name, phone } = ownerOf(address, language);
    const application = { estateId, ...address, applicantName: name, relation: 'owner' } as const;
    await apply(await signUp(phone, name), application, now - hourMs);
  }
  await invites.doc(householdIdOf(estateId, vacantFlat)).update({ code: vacantFlat.code });
  for (const role of Object.keys(homes) as Dweller[]) {
    const application = { estateId, ...homes[role], applicantName: say(...nicknames[role]) };
    const waiting = role === 'applicant';
    const approval = await apply(uids[role], application, waiting ? now - 3 * hourMs : foundedAt);
    if (!waiting) await as('clerk', foundedAt)('households', 'approve', approval);
  }

  return {
    estateId,
    language,
    now,
    foundedAt,
    uids,
    say,
    as,
    householdIds: addresses.map((address) => householdIdOf(estateId, address)),
    householdOf: (role: Dweller) => householdIdOf(estateId, homes[role]),
  };
}

export type Demo = Awaited<ReturnType<typeof seedEstate>>;
