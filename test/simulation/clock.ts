import { hourMs, minuteMs } from '../../domain/dates';

const atOnce = 40;
const lullMs = 3 * hourMs;

/** Simulated time. It moves to each event as that starts, while earlier ones are still running. */
export function newClock(start) {
  // The next event is the last.
  const agenda = [];
  const clock = { now: start, at, afterMinutes, runOut };

  function at(time, event) {
    agenda.splice(agenda.findLastIndex((each) => each.time > time) + 1, 0, { time, event });
  }

  function afterMinutes(minutes, event) {
    at(clock.now + minutes * minuteMs, event);
  }

  /** Runs events until none is left, and gives the errors that they threw. */
  async function runOut() {
    const running = new Set();
    const errors = [];
    while (agenda.length + running.size > 0) {
      const soon = agenda.at(-1)?.time < clock.now + lullMs;
      if (running.size >= (soon ? atOnce : 1)) {
        await Promise.race(running);
        continue;
      }
      const { time, event } = agenda.pop();
      clock.now = Math.max(clock.now, time);
      const run = event()
        .catch((error) => errors.push(error))
        .finally(() => running.delete(run));
      running.add(run);
    }
    return errors;
  }

  return clock;
}
