import type { Logger } from 'pino';
import type { Clock } from './adapters/clock';
import type { ExportStore } from './adapters/export-store';
import type { Gazetteer } from './adapters/gazetteer/gazetteer';
import type { Geocoder } from './adapters/geocoder/geocoder';
import type { MediaStore } from './adapters/media-store';
import type { Sms } from './adapters/sms';
import type { Database } from './db/database';
import type { Jobs } from './jobs/catalogue';
import type { Signals } from './realtime/signals';
import type { Settings } from './settings';

/** Everything outside the process that a service may touch. */
export interface Context {
  db: Database;
  clock: Clock;
  settings: Settings;
  log: Logger;
  sms: Sms;
  mediaStore: MediaStore;
  exportStore: ExportStore;
  gazetteer: Gazetteer;
  geocoder: Geocoder;
  jobs: Jobs;
  signals: Signals;
  /** Keys the hashes of codes and numbers, and signs links. */
  secret: string;
}
