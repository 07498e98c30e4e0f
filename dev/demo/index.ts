import { estates } from '../../functions/src/households/store';
import { runJob } from '../perform';
import { seedBills } from './bills';
import { seedChat } from './chat';
import { seedEstate, type Demo } from './households';
import { seedReadMarks } from './readMarks';
import { seedTickets } from './tickets';

const areaSeeds: ((demo: Demo) => Promise<void>)[] = [
  // These run side by side.
  seedBills,
  seedChat,
  seedTickets,
];

/** Two lived-in estates, made by the real operations with the clock turned back. */
export async function seedDemoOnce() {
  if (!(await estates.limit(1).get()).empty) return;
  const now = Date.now();
  await Promise.all(
    (['zh', 'en'] as const).map(async (language) => {
      const demo = await seedEstate(language, now);
      await Promise.all(areaSeeds.map((seed) => seed(demo)));
      await seedReadMarks(demo);
    }),
  );
  await runJob('markOverdue');
}
