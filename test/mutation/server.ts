import { local } from '../support/stack';
import { afterEach, beforeAll, beforeEach } from 'vitest';
import { listen } from '../../dev/stack/listen';
import { startStandIns } from '../../dev/standins';
import { equivalentChecks } from './equivalents';
import { functions } from './functions';
import { describeFolder, describeMutants } from './hunt';
import { serverMutants } from './serverMutants';
import { state } from './switches';

beforeAll(() => listen(functions, local.ports.functions));
beforeAll(() => startStandIns());

const differencesIn = new Map();
beforeEach(() => void (state.differences = new Map()));
afterEach(({ task }) => void differencesIn.set(task, new Map(state.differences)));

/** The tests in which the mutant would have made a difference, by how often in a second. */
function candidates({ name }, tests) {
  const rateIn = (task) => (differencesIn.get(task).get(name) ?? 0) / task.result.duration;
  return tests.filter(rateIn).sort((a, b) => rateIn(b) - rateIn(a));
}

describeFolder('test/server', /month|indexes|endpoints/);
describeMutants({
  mutants: serverMutants(),
  equivalents: equivalentChecks,
  candidates,
  apply: (mutant) => void (state.active = mutant?.name),
});
