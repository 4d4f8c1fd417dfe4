import { Command } from 'commander';
import type { DemoOptions } from '../demo/prepare';
import { OperatorError } from '../operator-error';
import { readSettings } from '../settings';
import { backupCommand, restoreCommand } from './backup-commands';
import { reportsCommand } from './reports-command';
import { serve } from './serve';

const program = new Command('dog-owner-social').description(
  'The Dog Owner Social server. Settings come from environment variables.',
);

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => void (await serve(readSettings(process.env))));

program.addCommand(backupCommand).addCommand(restoreCommand).addCommand(reportsCommand);

program
  .command('demo')
  .description('serve a sample town from a data folder of its own')
  .option('--city <name>', 'where the town is', 'Oxford, England')
  .option('--photos <folder>', 'use these photos instead of drawings')
  .option('--dir <folder>', 'where sample towns are kept', 'data-demo')
  // Loaded on demand, since it brings the image library.
  .action(async (options: DemoOptions) => (await import('./demo')).demo(options));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
}
