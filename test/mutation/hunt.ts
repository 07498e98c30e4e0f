import { setMaxListeners } from 'node:events';
import path from 'node:path';
import { describe, expect, test, TestRunner } from 'vitest';
import { sourcesIn } from './sources';

const chosen = (variable) => new RegExp(process.env[variable] ?? '');

const suitesOf = (task) => (task.suite ? [...suitesOf(task.suite), task.suite] : []);
const testsIn = (task) => (task.type === 'test' ? [task] : task.tasks.flatMap(testsIn));
export const fileOf = (task) => suitesOf(task)[0].name;

async function runHooks(task, kind) {
  for (const suite of suitesOf(task)) {
    for (const hook of TestRunner.getSuiteHooks(suite)[kind]) await hook(task.context, suite);
  }
}

/** Runs a test again, in this process and on the people and documents that it had before. */
async function passes(task) {
  setMaxListeners(0, task.context.signal);
  try {
    await runHooks(task, 'beforeEach');
    await TestRunner.getTestFn(task)();
    await runHooks(task, 'afterEach');
    return true;
  } catch {
    return false;
  }
}

/** Runs a folder's tests as they are, which also prepares them for being run again. */
export function describeFolder(folder, leftOut = /^$/) {
  const files = sourcesIn(folder).filter((file) => file.endsWith('.test.ts'));
  for (const file of files.filter((each) => chosen('TEST_FILES').test(each) && !leftOut.test(each)))
    describe(file, () => import(path.resolve(file)));
}

/**
 * Declares a test for each mutant, which passes once some earlier test notices that mutant.
 * - `equivalents`: the names of those that no test could notice, under their reason.
 * - `candidates(mutant, tests)`: the tests that could notice it, the likeliest first.
 * - `apply(mutant)`: puts it in force. With null, none is.
 */
export function describeMutants({ mutants, equivalents, candidates, apply }) {
  const excused = Object.values(equivalents).flat();
  const unrepeatable = new Set();

  /** A failure counts only if the test passes again without the mutant. */
  async function notices(task, mutant) {
    if (unrepeatable.has(task)) return false;
    await apply(mutant);
    const survived = await passes(task);
    await apply(null);
    if (survived || (await passes(task))) return !survived;

    // The test may not bear repeating, or the mutant may have spoilt its people.
    await runHooks(task, 'beforeAll');
    await apply(mutant);
    const survivedAfresh = await passes(task);
    await apply(null);
    await runHooks(task, 'beforeAll');
    if (!survivedAfresh && !(await passes(task))) unrepeatable.add(task);
    return !survivedAfresh && !unrepeatable.has(task);
  }

  describe('mutants', { timeout: 600_000 }, () => {
    test('every equivalent one still exists', () => {
      const names = mutants.map(({ name }) => name);
      expect(excused.filter((name) => !names.includes(name))).toEqual([]);
    });

    for (const mutant of mutants.filter(({ name }) => chosen('MUTANTS').test(name))) {
      test.skipIf(excused.includes(mutant.name))(mutant.name, async ({ task: own }) => {
        const passed = testsIn(own.file).filter(
          (task) => task.suite !== own.suite && task.result?.state === 'pass',
        );
        const likely = candidates(mutant, passed);
        for (const task of likely) if (await notices(task, mutant)) return;
        expect.fail(`Survived the ${likely.length} tests that could have noticed it.`);
      });
    }
  });
}
