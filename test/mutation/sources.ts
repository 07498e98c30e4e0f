import { readdirSync } from 'node:fs';

export const sourcesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.ts'))
    .map((file) => `${folder}/${file}`)
    .sort();

export const onOneLine = (code) => code.replace(/\s+/g, ' ').trim();

/** Adds a mutant and gives its name, which holds no line number and so outlives edits nearby. */
export function addNamed(mutants, title, details) {
  const twins = mutants.filter((mutant) => mutant.title === title).length;
  const name = twins === 0 ? title : `${title} (${twins + 1})`;
  mutants.push({ name, title, ...details });
  return name;
}
