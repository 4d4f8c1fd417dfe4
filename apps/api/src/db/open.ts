import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import type { Logger } from 'pino';
import { RESERVE_BYTES, areWritable, isDiskFull } from '../adapters/disk-space';
import { OperatorError } from '../operator-error';
import { embeddedFolder, mediaFolder } from '../paths';
import type { Settings } from '../settings';
import type { Driver } from './database';
import { isDenied, unwrapQueryError } from './errors';
import {
  countAppliedMigrations,
  countKnownMigrations,
  migrate,
  type MigrationOptions,
} from './migrate';

const WHERE_TO_LOOK = 'Run this where the server runs, with the same DATA_DIR and DATABASE_URL.';

/** Loads only the driver in use: the embedded one costs time and memory. */
async function connect(
  { databaseUrl, dataDir }: Settings,
  log: Logger,
  prepare: (driver: Driver, appliedMigrations: number) => void | Promise<void>,
): Promise<Driver> {
  const driver = databaseUrl
    ? (await import('./postgres')).openPostgres(databaseUrl, log)
    : await (await import('./embedded')).openEmbedded(dataDir, log);
  try {
    await driver.inTurn(async () => prepare(driver, await countAppliedMigrations(driver.db)));
    return driver;
  } catch (error) {
    await driver.close();
    if (!isDenied(error as Error)) throw error;
    throw new OperatorError(
      `PostgreSQL refused the role in DATABASE_URL: ${unwrapQueryError(error as Error).message}. ` +
        'It needs CREATE on the database and on its public schema, which their owner has.',
    );
  }
}

async function prepareDataFolder({ dataDir, databaseUrl }: Settings): Promise<void> {
  const unwritable = new OperatorError(
    `Cannot write to the data folder ${dataDir}. Make it writable, or set DATA_DIR to another.`,
  );
  await mkdir(dataDir, { recursive: true, mode: 0o700 }).catch(() => Promise.reject(unwritable));
  if (!(await areWritable(dataDir, mediaFolder(dataDir)))) throw unwritable;
  if (!databaseUrl && isDiskFull(dataDir)) {
    throw new OperatorError(
      `The disk that holds ${dataDir} is full. It needs ${RESERVE_BYTES.writes / 2 ** 20} MB free.`,
    );
  }
}

/** Creates the database if there is none, and brings it up to this release. */
export async function openMigratedDatabase(
  settings: Settings,
  log: Logger,
  migrations: MigrationOptions,
): Promise<Driver> {
  await prepareDataFolder(settings);
  return connect(settings, log, async (driver, applied) => {
    const isUpgrade = applied > 0 && applied < countKnownMigrations(migrations.folder);
    if (isUpgrade) await driver.keepCopy?.(String(applied));
    await migrate(driver.db, migrations);
  });
}

/** Creates and migrates nothing. With `isCurrent`, another release's schema is refused. */
export async function openExistingDatabase(
  settings: Settings,
  log: Logger,
  { isCurrent }: { isCurrent: boolean },
): Promise<Driver> {
  const { databaseUrl, dataDir } = settings;
  const missing = new OperatorError(
    `There is no Dog Owner Social database ${databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`}. ${WHERE_TO_LOOK}`,
  );
  if (!databaseUrl && !existsSync(embeddedFolder(dataDir))) throw missing;
  return connect(settings, log, (_driver, applied) => {
    if (applied === 0) throw missing;
    const pending = countKnownMigrations() - applied;
    if (!isCurrent || pending === 0) return;
    throw new OperatorError(
      pending > 0
        ? 'This database is from an earlier release. Back it up, then run serve, which upgrades it.'
        : 'This database is from a newer release. Use that release for this command.',
    );
  });
}
