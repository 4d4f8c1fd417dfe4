import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { systemClock } from './adapters/clock';
import { createExportStore } from './adapters/export-store';
import { gazetteer } from './adapters/gazetteer/gazetteer';
import { nominatimGeocoder } from './adapters/geocoder/nominatim-geocoder';
import { townGeocoder } from './adapters/geocoder/town-geocoder';
import { createMediaStore } from './adapters/media-store';
import { createSms } from './adapters/sms';
import type { Context } from './context';
import { openDatabase } from './db/open';
import { loadSecret } from './db/secret';
import { openJobQueue, type JobQueue } from './jobs/queue';
import { createLog } from './log';
import { listenForSignals } from './realtime/signals';
import { nearbyTables, startRebuilding } from './services/nearby/dog-index';
import type { Settings } from './settings';

export type ContextOverrides = Partial<Pick<Context, 'clock' | 'log' | 'sms' | 'mediaStore'>> & {
  migrationsDir?: string;
};

export interface OpenContext {
  context: Context;
  jobQueue: JobQueue;
  close: () => Promise<void>;
}

/** Opens and migrates the database. Commands that serve no HTTP start here. */
export async function openContext(
  settings: Settings,
  overrides: ContextOverrides = {},
): Promise<OpenContext> {
  const log = overrides.log ?? createLog(settings.logLevel);
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const driver = await openDatabase(settings, log, {
    derived: nearbyTables,
    folder: overrides.migrationsDir,
  });
  try {
    const secret = await loadSecret(driver.db);
    const signals = await listenForSignals(driver, log);
    const jobQueue = await driver.inTurn(() => openJobQueue(driver, log));
    const context: Context = {
      db: driver.db,
      clock: overrides.clock ?? systemClock,
      settings,
      log,
      sms: overrides.sms ?? createSms(settings),
      mediaStore: overrides.mediaStore ?? createMediaStore(join(settings.dataDir, 'media')),
      exportStore: createExportStore(join(settings.dataDir, 'media', 'exports')),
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
