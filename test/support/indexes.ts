import { local } from './stack';
import { readFileSync, writeFileSync } from 'node:fs';
import { format } from 'prettier';
import { projectId } from '../../dev/addresses';

const file = 'firestore.indexes.json';

/** The collection on which the check itself is tested. */
export const unindexed = 'unindexed';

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
  const { indexes, fieldOverrides } = JSON.parse(readFileSync(file, 'utf8'));
  // An index on one field, as a collection group's query may need, is listed as an override.
  const onOneField = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: kinds }) =>
    kinds.map(({ queryScope, order }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, order }],
    })),
  );
  const listed = new Set([...indexes, ...onOneField].map(nameOf));
  return (await neededIndexes()).filter((index) => !listed.has(nameOf(index)));
}

/** Fails a test run in which a query had no index. With `ADD_INDEXES=1` it adds them instead. */
export async function checkIndexes() {
  const missing = (await missingIndexes()).filter((index) => index.collectionGroup !== unindexed);
  if (missing.length === 0) return;
  if (!process.env.ADD_INDEXES || missing.some(({ fields }) => fields.length < 2)) {
    throw new Error(
      `${file} lacks these (ADD_INDEXES=1 adds composite ones):\n${missing.map(nameOf).join('\n')}`,
    );
  }
  const listed = JSON.parse(readFileSync(file, 'utf8'));
  listed.indexes = [...listed.indexes, ...missing].sort((a, b) =>
    nameOf(a).localeCompare(nameOf(b)),
  );
  writeFileSync(file, await format(JSON.stringify(listed), { parser: 'json', printWidth: 100 }));
}
