import { existsSync } from 'node:fs';
import { Command } from 'commander';
import { systemClock } from '../adapters/clock';
import { createMediaStore } from '../adapters/media-store';
import type { ReportProgress } from '../backup/format';
import { restoreBackup } from '../backup/restore-backup';
import { writeBackup } from '../backup/write-backup';
import type { Context } from '../context';
import { openExistingDatabase } from '../db/open';
import { createLog } from '../log';
import { OperatorError } from '../operator-error';
import { embeddedFolder, mediaFolder } from '../paths';
import { readSettings } from '../settings';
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

/** Reads any release's schema as it is, so it can be run before an upgrade. */
async function backUp(file: string): Promise<void> {
  const settings = readSettings(process.env);
  const log = createLog(settings.logLevel);
  const { db, close } = await openExistingDatabase(settings, log, { isCurrent: false });
  const mediaStore = createMediaStore(mediaFolder(settings.dataDir));
  const source = { db, settings, mediaStore, clock: systemClock };
  const { missingPhotoIds } = await writeBackup(source, file, printProgress()).finally(close);
  if (missingPhotoIds.length === 0) return console.log(`Backed up to ${file}`);
  throw new OperatorError(
    [
      `Backed up to ${file} without these photos, which are in use but whose files are missing:`,
      ...missingPhotoIds,
    ].join('\n'),
  );
}

async function restore(context: Context, file: string): Promise<void> {
  await restoreBackup(context, file, printProgress());
  console.log(`Restored from ${file}`);
  const { databaseUrl, dataDir } = context.settings;
  if (!databaseUrl || !existsSync(embeddedFolder(dataDir))) return;
  console.log(
    `Once the server runs well on PostgreSQL, delete ${embeddedFolder(dataDir)}* and keep the media ` +
      'folder. The embedded database is no longer used, and accounts that are deleted would stay in it.',
  );
}

export const backupCommand = new Command('backup')
  .description('write the database and the photos to one file')
  .argument('<file>', 'a new .zip file')
  .action(backUp);

export const restoreCommand = new Command('restore')
  .description('fill an empty database, embedded or PostgreSQL, from a backup')
  .argument('<file>', 'a file that backup wrote')
  .action((file: string) => withContext((context) => restore(context, file), { migrates: true }));
