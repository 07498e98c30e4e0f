import { z } from 'zod';
import { because } from '../errors';
import { freshId, id, text } from '../fields';
import { audienceKinds, everyBuilding, noticeLimits, type Readership } from '../notices';
import { returns, type AreaContract } from './operation';

export type NoticeRefusal = 'noBuildings' | 'tooManyBuildings' | 'unknownBuilding';

/** Some of an estate's buildings, or `everyBuilding`. */
export const buildingList = z
  .array(text(20))
  .max(noticeLimits.buildings, because('tooManyBuildings'))
  .transform((all) => (all.includes(everyBuilding) ? [everyBuilding] : [...new Set(all)]));

export const noticeFields = z
  .object({
    to: z.enum(audienceKinds),
    buildings: buildingList,
    householdId: id.nullable(),
    title: text(noticeLimits.title),
    body: text(noticeLimits.body),
  })
  .refine(({ to, buildings }) => to !== 'buildings' || buildings.length > 0, {
    ...because('noBuildings'),
    path: ['buildings'],
  })
  .refine(({ to, householdId }) => to !== 'household' || householdId, {
    ...because('required'),
    path: ['householdId'],
  });

export const notices = {
  send: { who: 'office', input: noticeFields.safeExtend({ estateId: id, noticeId: freshId }) },
  readership: {
    who: 'office',
    input: z.object({ estateId: id, noticeId: id }),
    result: returns<Readership>(),
  },
} satisfies AreaContract;
