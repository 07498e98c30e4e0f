import { Command } from 'commander';
import { estateCommand } from './estate';

const program = new Command('npm run ops --')
  .description("The operator's command line for a Tongyuan deployment.")
  .addCommand(estateCommand);

program.parseAsync().catch((error: unknown) => {
  program.error(`error: ${error instanceof Error ? error.message : String(error)}`);
});
