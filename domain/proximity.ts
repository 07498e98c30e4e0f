import { secondMs } from './dates';

/** What a phone typically hears of a beacon that is 2 m away. */
export const defaultThresholdDbm = -65;

/** One person's automatic openings of one door are at least this far apart. */
export const autoOpenGapMs = 30 * secondMs;

/** A signal this much under the threshold is about three times as far away. */
export const awayMarginDb = 8;

// A reflection or a hand moves one reading by 20 dB, so each has only so much say.
const maxSayDb = 10;
const maxSayMs = 500;

// In decibel-seconds. Arriving takes more than any one reading can give. Leaving takes far more,
// since a body can shade the phone for seconds, and mistaking that for leaving opens the door
// again for someone who is sitting at home.
const proofOfArriving = 8;
const proofOfLeaving = 60;

const outOfRangeMs = 20 * secondMs;

const clamp = (value: number, least: number, most: number) =>
  Math.min(Math.max(value, least), most);

/**
 * Follows one door's beacon, and answers true when the app should ask to open.
 *
 * It is a cumulative sum test. Time spent over the threshold adds to the evidence, and time under
 * it takes away, each by its margin. So a strong signal opens within a second and a marginal one
 * has to last. Readings count by the time that they cover, so their rate does not matter.
 * After an opening, the same test runs the other way until the phone has left.
 */
export function createApproachDetector(thresholdDbm = defaultThresholdDbm) {
  let atDoor = false;
  let evidence = 0;
  let heardAt = -Infinity;
  let openedAt = -Infinity;

  function conclude(arrived: boolean) {
    atDoor = arrived;
    evidence = 0;
  }

  function proves(marginDb: number, gapMs: number, proof: number) {
    const say = (clamp(marginDb, -maxSayDb, maxSayDb) * clamp(gapMs, 0, maxSayMs)) / secondMs;
    evidence = clamp(evidence + say, 0, proof);
    return evidence === proof;
  }

  return (rssi: number, atMs: number): boolean => {
    // Radios report 0 or 127 when they have no figure.
    if (!(rssi < 0) || !Number.isFinite(atMs)) return false;
    const gapMs = atMs - heardAt;
    heardAt = atMs;
    if (gapMs > outOfRangeMs) conclude(false);

    if (atDoor) {
      if (proves(thresholdDbm - awayMarginDb - rssi, gapMs, proofOfLeaving)) conclude(false);
      return false;
    }
    if (!proves(rssi - thresholdDbm, gapMs, proofOfArriving)) return false;
    // The phone's clock can be set back.
    if (Math.abs(atMs - openedAt) < autoOpenGapMs) return false;
    conclude(true);
    openedAt = atMs;
    return true;
  };
}
