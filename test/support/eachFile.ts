import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

/** The default export of each file in a folder, by name. An area joins by adding its file. */
export function eachFileIn(folder) {
  const load = createRequire(path.resolve(folder, 'index'));
  return readdirSync(folder).map((file) => [path.parse(file).name, load(`./${file}`).default]);
}
