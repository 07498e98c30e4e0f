import { Command } from 'commander';
import { language, text, typedPhone } from '../../domain/fields';
import type { Founding } from '../src/households/estates';
import { projectOption, readAs, selectProject } from './options';

const shortText = readAs(text(60), '1 to 60 characters');

export const estateCommand = new Command('estate').description('manage estates');

estateCommand
  .command('create')
  .description('create an estate and its first manager, or add a manager to one that exists')
  .addOption(projectOption())
  .requiredOption('--name <name>', "the estate's name", shortText)
  .requiredOption('--city <city>', 'its city', shortText)
  .requiredOption(
    '--manager-phone <number>',
    'the number that the manager signs in with',
    readAs(typedPhone, 'a mobile number'),
  )
  .option('--office-phone <number>', 'the number that residents call', shortText, '')
  .option('--office-hours <text>', 'when the office is open', shortText, '')
  .option(
    '--language <zh|en>',
    "for the manager's first nickname",
    readAs(language, 'zh or en'),
    'zh',
  )
  .action(async ({ project, ...founding }: Founding & { project: string }) => {
    selectProject(project);
    const { foundEstate } = await import('../src/households/estates');
    const { estateId, existed } = await foundEstate(founding, Date.now());
    console.log(`${existed ? 'Found' : 'Created'} ${founding.name} (${estateId}).`);
    console.log(`${founding.managerPhone} can sign in as its manager.`);
  });
