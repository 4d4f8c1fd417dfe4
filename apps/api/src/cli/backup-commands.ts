import { Command } from 'commander';
import type { ReportProgress } from '../backup/format';
import { restoreBackup } from '../backup/restore-backup';
import { writeBackup } from '../backup/write-backup';
import { withContext } from './with-context';

const PROGRESS_EVERY_MS = 1000;

function printProgress(): ReportProgress {
  let printedAt = Date.now();
  return (what, done, total) => {
    if (done < total && Date.now() - printedAt < PROGRESS_EVERY_MS) return;
    printedAt = Date.now();
    console.log(`${what}: ${done} of ${total}`);
  };
}

export const backupCommand = new Command('backup')
  .description('write the database and the photos to one file')
  .argument('<file>', 'a new .zip file')
  .action((file: string) =>
    withContext(async (context) => {
      await writeBackup(context, file, printProgress());
      console.log(`Backed up to ${file}`);
    }),
  );

export const restoreCommand = new Command('restore')
  .description('fill an empty database, embedded or PostgreSQL, from a backup')
  .argument('<file>', 'a file that backup wrote')
  .action((file: string) =>
    withContext(async (context) => {
      await restoreBackup(context, file, printProgress());
      console.log(`Restored from ${file}`);
    }),
  );
