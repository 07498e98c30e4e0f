import { InvalidArgumentError, Option } from 'commander';
import type { z } from 'zod';

/** Reads an option with a domain schema, so the command line accepts just what the app does. */
export const readAs =
  <Value>(schema: z.ZodType<Value>, expected: string) =>
  (given: string) => {
    const parsed = schema.safeParse(given);
    if (!parsed.success) throw new InvalidArgumentError(`Expected ${expected}.`);
    return parsed.data;
  };

export const projectOption = () =>
  new Option('--project <id>', 'the Firebase project').env('GCLOUD_PROJECT').makeOptionMandatory();

/** Call before loading a server module: firebase-admin picks its project as it loads. */
export function selectProject(project: string) {
  process.env.GCLOUD_PROJECT = project;
  process.env.GOOGLE_CLOUD_PROJECT = project;
}
