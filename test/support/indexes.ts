import { local } from './stack';
import { readFileSync, writeFileSync } from 'node:fs';
import { format } from 'prettier';
import { projectId } from '../../dev/addresses';

const file = 'firestore.indexes.json';

const nameOf = ({ collectionGroup, queryScope, fields }) =>
  `${collectionGroup} (${queryScope}): ${fields.map((field) => Object.values(field).join(' ')).join(', ')}`;

/** The emulator enforces no index, but reports the one that each query so far would have needed. */
async function neededIndexes() {
  const project = `projects/${projectId}`;
  const response = await fetch(
    `http://${local.host}:${local.ports.firestore}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`The emulator reports no index usage: HTTP ${response.status}`);
  return ((await response.json()).reports ?? []).map(({ index }) => ({
    collectionGroup: index.name.split('/').at(-3),
    queryScope: index.queryScope,
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

export async function missingIndexes() {
  const listed = new Set(JSON.parse(readFileSync(file, 'utf8')).indexes.map(nameOf));
  return (await neededIndexes()).filter((index) => !listed.has(nameOf(index)));
}

/** Fails a test run in which a query had no index. With `ADD_INDEXES=1` it adds them instead. */
export async function checkIndexes() {
  const missing = await missingIndexes();
  if (missing.length === 0) return;
  if (!process.env.ADD_INDEXES) {
    throw new Error(
      `${file} lacks these (ADD_INDEXES=1 adds them):\n${missing.map(nameOf).join('\n')}`,
    );
  }
  const listed = JSON.parse(readFileSync(file, 'utf8'));
  listed.indexes = [...listed.indexes, ...missing].sort((a, b) =>
    nameOf(a).localeCompare(nameOf(b)),
  );
  writeFileSync(file, await format(JSON.stringify(listed), { parser: 'json', printWidth: 100 }));
}
