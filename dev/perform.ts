import './local';
import type { AreaName, Contracts } from '../domain/contracts';
import type { InputOf, ResultOf } from '../domain/contracts/operation';
import { areas } from '../functions/src/areas';
import { runtime } from './runtime';

/** Runs the server's real operations in this process, as anyone and at any time. */
export const performAs =
  (uid: string | undefined, now?: number) =>
  <Area extends AreaName, Name extends keyof Contracts[Area] & string>(
    area: Area,
    operation: Name,
    input: InputOf<Contracts[Area][Name]>,
  ) => {
    const call = {
      ...runtime,
      operation,
      input,
      uid,
      origin: 'in-process',
      now: now ?? Date.now(),
    };
    const { operations } = areas.find(({ name }) => name === area) ?? {};
    return operations?.(call) as Promise<ResultOf<Contracts[Area][Name]>>;
  };

export const jobs = Object.fromEntries(areas.flatMap((area) => Object.entries(area.jobs ?? {})));

export async function runJob(name: string, now = Date.now()) {
  const job = jobs[name];
  if (!job) throw new Error(`There is no job named ${name}.`);
  await job.run({ ...runtime, now });
}
