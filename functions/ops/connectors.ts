import { Command } from 'commander';
import { Refusal } from '../../domain/errors';
import { checksOf } from '../connectors/checks';
import { settingsFrom } from '../src/shared/settings';

function describe(error: unknown) {
  if (!(error instanceof Refusal)) return error instanceof Error ? error.message : String(error);
  return error.code === 'notConfigured'
    ? `${error.values.setting} is missing or malformed`
    : 'no signed, well-formed reply in time';
}

export const connectorsCommand = new Command('connectors').description("the estate's endpoints");

connectorsCommand
  .command('check')
  .description(
    'try the endpoints that the environment names; sends no text, moves no money, opens no door',
  )
  .action(async () => {
    for (const [name, check] of checksOf(settingsFrom(process.env))) {
      const problem = await check().then(() => null, describe);
      console.log(problem ? `FAILED  ${name}: ${problem}` : `ok      ${name}`);
      if (problem) process.exitCode = 1;
    }
  });
