import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { Driver } from './database';
import { migrate, type MigrationOptions } from './migrate';

/** Connects and migrates. Loads only the driver in use: the embedded one costs time and memory. */
export async function openDatabase(
  settings: Settings,
  log: Logger,
  migrations: MigrationOptions,
): Promise<Driver> {
  const driver = settings.databaseUrl
    ? (await import('./postgres')).openPostgres(settings.databaseUrl, log)
    : await (await import('./embedded')).openEmbedded(settings.dataDir, log);
  try {
    await driver.inTurn(() => migrate(driver.db, migrations));
    return driver;
  } catch (error) {
    await driver.close();
    throw error;
  }
}
