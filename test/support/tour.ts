import './stack';
import { isDeepStrictEqual } from 'node:util';
import { demoEstateNames, demoPhone } from '../../dev/demo/people';
import { auth, db } from '../../functions/src/shared/firebase';
import { eachFileIn } from './eachFile';
import { stored, storedWhere } from './estate';

/**
 * A stop is one screen of the demo: `{ as, path }` under its route's name. `path` may be a
 * function of what `demoIn` gives. The browser tour and the phone rendering visit them all.
 */
export const stopsByArea = eachFileIn('test/stops');

async function demoIn(language) {
  const [{ id: estateId }] = await storedWhere('estates', 'name', demoEstateNames[language]);
  const { uid } = await auth.getUserByPhoneNumber(demoPhone(language, 'resident'));
  const [householdId] = Object.keys((await stored(`access/${uid}`)).homes);

  /** The estate's first document in a collection with the given fields. */
  async function first(collection, fields = {}) {
    const { docs } = await db.collection(collection).where('estateId', '==', estateId).get();
    const doc = docs.find((each) =>
      Object.entries(fields).every(([field, value]) => isDeepStrictEqual(each.get(field), value)),
    );
    if (!doc) throw new Error(`The demo has no ${collection} with ${JSON.stringify(fields)}.`);
    return { id: doc.id, ...doc.data() };
  }
  return { estateId, uid, householdId, first };
}

export async function resolveStops(stops, language) {
  const demo = await demoIn(language);
  return Promise.all(
    Object.entries(stops).map(async ([route, { as, path }]) => ({
      route,
      phone: demoPhone(language, as),
      path: typeof path === 'string' ? path : await path(demo),
    })),
  );
}
