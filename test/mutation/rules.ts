import { local } from '../support/stack';
import { readFileSync } from 'node:fs';
import { afterAll, beforeAll } from 'vitest';
import { projectId } from '../../dev/addresses';
import { db } from '../../functions/src/shared/firebase';
import { equivalentRules } from './equivalents';
import { describeFolder, describeMutants, fileOf } from './hunt';
import { mutateRules, switchPath } from './ruleMutants';

const original = readFileSync('firestore.rules', 'utf8');
const { rules, mutants } = mutateRules(original);

async function load(content) {
  const response = await fetch(
    `http://${local.host}:${local.ports.firestore}/emulator/v1/projects/${projectId}:securityRules`,
    { method: 'PUT', body: JSON.stringify({ rules: { files: [{ content }] } }) },
  );
  if (!response.ok) throw new Error(`The emulator refuses the rules: ${await response.text()}`);
}

const apply = (mutant) => db.doc(switchPath).set({ index: mutant?.index ?? -1 });

/** The tables' tries at what the mutant bears on, and other tests, unless beside unrelated tables. */
function candidates({ bearsOn }, tests) {
  const rows = tests.filter(({ meta }) =>
    bearsOn.some(
      ({ collection, methods }) => meta.collection === collection && methods.includes(meta.method),
    ),
  );
  const related = new Set(rows.map(fileOf));
  const tabled = new Set(tests.filter(({ meta }) => meta.collection).map(fileOf));
  const others = tests.filter(
    (task) => !task.meta.collection && (related.has(fileOf(task)) || !tabled.has(fileOf(task))),
  );
  const quickestFirst = (some) => some.toSorted((a, b) => a.result.duration - b.result.duration);
  return bearsOn.every(({ methods }) => methods.includes('create'))
    ? quickestFirst([...rows, ...others])
    : [rows, others].flatMap(quickestFirst);
}

beforeAll(() => Promise.all([apply(null), load(rules)]));
afterAll(() => load(original));

describeFolder('test/rules');
describeMutants({ mutants, equivalents: equivalentRules, candidates, apply });
