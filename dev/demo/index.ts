import { language as languages, type Language } from '../../domain/fields';
import { estates } from '../../functions/src/households/store';
import { runJob } from '../perform';
import { seedBills } from './bills';
import { seedChat } from './chat';
import { seedDoors } from './doors';
import { seedEstate, type Demo } from './households';
import { seedNotices } from './notices';
import { seedParking } from './parking';
import { seedPostings } from './postings';
import { seedReadMarks } from './readMarks';
import { seedShop } from './shop';
import { seedTickets } from './tickets';
import { seedVotes } from './votes';

const areaSeeds: ((demo: Demo) => Promise<void>)[] = [
  // These run side by side.
  seedBills,
  seedNotices,
  seedPostings,
  seedVotes,
  seedDoors,
  seedShop,
  seedChat,
  seedTickets,
];

/** A lived-in estate, made by the real operations with the clock turned back. */
export async function seedDemoEstate(language: Language, now: number) {
  const demo = await seedEstate(language, now);
  await Promise.all(areaSeeds.map((seed) => seed(demo)));
  // A permit's bill would change a total that the others are paying.
  await seedParking(demo);
  await seedReadMarks(demo);
  return demo;
}

export async function seedDemoOnce() {
  if (!(await estates.limit(1).get()).empty) return;
  await Promise.all(languages.options.map((language) => seedDemoEstate(language, Date.now())));
  await runJob('markOverdue');
}
