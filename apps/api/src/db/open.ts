import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { Driver } from './database';

/** Loads only the driver in use: the embedded one costs time and memory. */
export async function openDatabase(settings: Settings, log: Logger): Promise<Driver> {
  return settings.databaseUrl
    ? (await import('./postgres')).openPostgres(settings.databaseUrl, log)
    : (await import('./embedded')).openEmbedded(settings.dataDir, log);
}
