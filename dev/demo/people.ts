import type { Language } from '../../domain/fields';

export const demoRoles = [
  'resident',
  'partner',
  'neighbour',
  'elder',
  'applicant',
  'manager',
  'clerk',
  'guard',
  'merchant',
] as const;
export type DemoRole = (typeof demoRoles)[number];

export const demoEstateNames: Record<Language, string> = { zh: '梧桐苑', en: 'Maple Court' };

/** Made-up numbers for made-up accounts. Only the stand-in ever gets a text for them. */
export const demoPhone = (language: Language, role: DemoRole) =>
  `+86138000${language === 'zh' ? 1 : 2}000${demoRoles.indexOf(role) + 1}`;

/** Nobody lives here yet, and the dev panel gives its code, so a newcomer can try joining. */
export const vacantFlat = { building: '2', unit: '801', code: 'TYAB2345' };
