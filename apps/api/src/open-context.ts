import { join } from 'node:path';
import { systemClock } from './adapters/clock';
import { createExportStore } from './adapters/export-store';
import { gazetteer } from './adapters/gazetteer/gazetteer';
import { nominatimGeocoder } from './adapters/geocoder/nominatim-geocoder';
import { townGeocoder } from './adapters/geocoder/town-geocoder';
import { createMediaStore } from './adapters/media-store';
import { createSms } from './adapters/sms';
import type { Context } from './context';
import { openExistingDatabase, openMigratedDatabase } from './db/open';
import { loadSecret } from './db/secret';
import { openJobQueue, type JobQueue } from './jobs/queue';
import { createLog } from './log';
import { mediaFolder } from './paths';
import { listenForSignals } from './realtime/signals';
import { nearbyTables, startRebuilding } from './services/nearby/dog-index';
import { keepMissingCopies } from './services/safety/report-copies';
import type { Settings } from './settings';

export type ContextOverrides = Partial<Pick<Context, 'clock' | 'log' | 'sms' | 'mediaStore'>> & {
  migrationsDir?: string;
  /** False refuses a database that is missing or from another release. */
  migrates?: boolean;
};

export interface OpenContext {
  context: Context;
  jobQueue: JobQueue;
  close: () => Promise<void>;
}

/** Opens the database and all that services need. Commands that serve no HTTP start here. */
export async function openContext(
  settings: Settings,
  overrides: ContextOverrides = {},
): Promise<OpenContext> {
  const log = overrides.log ?? createLog(settings.logLevel);
  const { migrates = true, migrationsDir: folder } = overrides;
  const driver = migrates
    ? await openMigratedDatabase(settings, log, { derived: nearbyTables, folder })
    : await openExistingDatabase(settings, log, { isCurrent: true });
  try {
    await driver.db.transaction(keepMissingCopies);
    const secret = await loadSecret(driver.db);
    const signals = await listenForSignals(driver, log);
    const jobQueue = await driver.inTurn(() => openJobQueue(driver, log));
    const context: Context = {
      db: driver.db,
      clock: overrides.clock ?? systemClock,
      settings,
      log,
      sms: overrides.sms ?? createSms(settings),
      mediaStore: overrides.mediaStore ?? createMediaStore(mediaFolder(settings.dataDir)),
      exportStore: createExportStore(join(mediaFolder(settings.dataDir), 'exports')),
      gazetteer,
      geocoder: settings.geocoderUrl ? nominatimGeocoder(settings.geocoderUrl, log) : townGeocoder,
      jobs: jobQueue,
      signals,
      secret,
    };
    const stopRebuilding = await startRebuilding(driver.db, log);
    const close = (): Promise<void> => stopRebuilding().then(jobQueue.stop).finally(driver.close);
    return { context, jobQueue, close };
  } catch (error) {
    await driver.close();
    throw error;
  }
}
