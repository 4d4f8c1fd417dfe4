import { Command } from 'commander';
import { OperatorError } from '../operator-error';
import { readSettings } from '../settings';
import { backupCommand, restoreCommand } from './backup-commands';
import { serve } from './serve';

const program = new Command('dog-owner-social').description(
  'The Dog Owner Social server. Settings come from environment variables.',
);

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => void (await serve(readSettings(process.env))));

program.addCommand(backupCommand).addCommand(restoreCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
}
