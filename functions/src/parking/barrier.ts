import { minuteMs } from '../../../domain/dates';
import { refuse } from '../../../domain/errors';
import {
  dueAt,
  leaveWithinMs,
  permitAt,
  waitingAt,
  type WaitingCar,
} from '../../../domain/parking';
import { placePassage } from '../../../domain/passages';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { foundIn } from '../shared/documents';
import { idFrom } from '../shared/ids';
import type { BarrierAnswer, BarrierReport } from './gateway';
import {
  believedTime,
  clockSlackMs,
  handled,
  onlyRecorded,
  readSituation,
  type Situation,
} from './sessions';
import { batchFor, gates, reports, type HandledReport } from './store';

interface Verdict {
  answer: BarrierAnswer;
  /** Whether there is a passage to record. */
  passed: boolean;
  waitsFor?: WaitingCar['cause'];
}

const lift = (cause: BarrierAnswer['cause'], passed = true): Verdict => ({
  answer: { lift: true, cause, dueFen: 0 },
  passed,
});

const hold = (cause: WaitingCar['cause'], dueFen = 0): Verdict => ({
  answer: { lift: false, cause, dueFen },
  passed: false,
  waitsFor: cause,
});

function judgeEntry({ full, vehicle, earlier }: Situation): Verdict {
  // Residents always get home, and a car that is already counted needs no further space.
  if (!full || vehicle || earlier?.status === 'open') return lift('welcome');
  return { answer: { lift: false, cause: 'full', dueFen: 0 }, passed: false };
}

function judgeExit({ fresh, vehicle, earlier }: Situation, waiting: WaitingCar | null): Verdict {
  const { plate, entryAt: at } = fresh;
  if (waiting?.cause === 'letOut') return lift('letOut', false);
  if (plate === null) return hold('noPlate');
  // Staff have just ended the stay, or the camera has read the car a second time.
  if (earlier?.exitAt && at - earlier.exitAt <= leaveWithinMs)
    return lift(earlier.waiver ? 'letOut' : 'nothingDue', false);
  if (permitAt(vehicle?.permits ?? [], at)) return lift('permit');
  // A household can still be charged if the entry turns up. A visitor cannot.
  if (earlier?.status !== 'open') return vehicle ? lift('nothingDue') : hold('noEntry');
  const dueFen = dueAt(earlier, at);
  return dueFen > 0 ? hold('unpaid', dueFen) : lift('nothingDue');
}

const hasPassed = ({ answer }: HandledReport) => answer.lift || answer.cause === 'recorded';

/** A prompt repeat means that our reply was lost. A later one must not lift for another car. */
const answerAgain = ({ answer, answeredAt }: HandledReport, backfill: boolean, now: number) =>
  backfill || now - answeredAt > minuteMs ? onlyRecorded : answer;

/** A car that is at the barrier now is not turned away for a camera's wrong clock. */
const timeOf = ({ at, backfill }: BarrierReport, now: number) =>
  believedTime(at, now) ?? (backfill ? refuse('badPassageTime', { field: 'data.at' }) : now);

/** Records what a barrier saw, once however often it is told, and says whether to lift. */
export const answerReport = (report: BarrierReport, now: number) =>
  retryOnConflict(async (): Promise<BarrierAnswer> => {
    const { estateId, gateId, direction, backfill } = report;
    // Cameras reuse their event numbers after a restart, so the time is part of the identity.
    const reportId = idFrom(gateId, direction, report.eventId, report.at);
    const [gateAsRead, known, batchAsReported] = await Promise.all([
      gates.doc(gateId).get(),
      reports.doc(reportId).get(),
      batchFor(report, now),
    ]);
    const atExit = waitingAt(foundIn(estateId, gateAsRead), now);
    const waiting = atExit?.reportId === reportId ? atExit : null;
    // A report that arrives after the next car has driven up must not lift for it or take its place.
    const next = direction === 'exit' && !waiting ? atExit : null;
    const answered = known.data();
    // A barrier that lost touch with us may have lifted for a car that we told it to hold.
    const slippedThrough = backfill && answered && !hasPassed(answered);
    if (answered && !waiting && !slippedThrough)
      return next ? onlyRecorded : answerAgain(answered, backfill, now);

    const car = { estateId, plate: waiting ? waiting.plate : report.plate };
    const at = waiting && !backfill ? now : timeOf(report, now);
    const recent = !backfill && now - at <= clockSlackMs;
    const overtaken = next !== null && at < next.since;
    // An earlier reading of the car that is still waiting.
    if (recent && overtaken && next.plate === car.plate) return onlyRecorded;
    const live = recent && !overtaken;
    const batch = car.plate === report.plate ? batchAsReported : await batchFor(car, now);
    const situation = await readSituation(car, at);
    const judge = direction === 'entry' ? judgeEntry : judgeExit;
    const { answer, passed, waitsFor }: Verdict = live
      ? judge(situation, waiting)
      : { answer: onlyRecorded, passed: true };

    // The barrier asks every few seconds, which is more often than one document should be written.
    const unchanged = waiting?.cause === waitsFor && waiting?.dueFen === answer.dueFen;
    if (unchanged && now - waiting.seenAt < minuteMs) return answer;

    if (passed) situation.write(batch, placePassage(direction, situation.fresh, situation));
    if (waiting || (live && direction === 'exit')) {
      const held = { reportId, plate: car.plate, since: waiting?.since ?? at, seenAt: now };
      writeIfUnchanged(batch, gateAsRead, {
        waiting: waitsFor ? { ...held, cause: waitsFor, dueFen: answer.dueFen } : null,
      });
    }
    await writeIfUnchanged(batch, known, handled(report.at, answer, now)).commit();
    return answer;
  });
