import { Command } from 'commander';
import { connectorsCommand } from './connectors';
import { estateCommand } from './estate';

const program = new Command('npm run ops --')
  .description("The operator's command line for a Tongyuan deployment.")
  .addCommand(connectorsCommand)
  .addCommand(estateCommand);

program.parseAsync().catch((error: unknown) => {
  program.error(`error: ${error instanceof Error ? error.message : String(error)}`);
});
