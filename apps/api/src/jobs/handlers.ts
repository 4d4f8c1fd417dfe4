import type { Context } from '../context';
import { buildExport } from '../services/account/exports';
import { purgeAccounts } from '../services/account/purge';
import { endIdleSessions } from '../services/account/sessions';
import { forgetOldSignIns } from '../services/account/sign-in';
import { tendExports } from '../services/account/tend-exports';
import { deliverAnnouncement } from '../services/businesses/deliver-announcement';
import { clearLapsedDates } from '../services/dogs/lapsed-dates';
import { trimChanges } from '../services/nearby/dog-index';
import { tellOfNewDogs } from '../services/nearby/new-dogs';
import { sweepMedia } from '../services/photos/sweep';
import { tendSafetyRecords } from '../services/safety/upkeep';
import { forgetOldTickets } from '../services/saving';
import type { JobData, JobName } from './catalogue';

interface JobHandler<Data> {
  /** Retried until it succeeds, so it must be safe to run twice. */
  run: (context: Context, data: Data) => Promise<void>;
  /** Also runs it on this schedule, on one server. */
  cron?: string;
  /** Though it has a schedule, requests enqueue it too, so it is looked for as often as the others. */
  isAwaited?: boolean;
  /** After this long, a run counts as cut off and is retried. */
  expireInSeconds?: number;
}

export const jobHandlers: { [Name in JobName]: JobHandler<JobData[Name]> } = {
  'deliver-announcement': { run: deliverAnnouncement, expireInSeconds: 300 },
  'build-export': { run: buildExport },
  'sweep-exports': { run: tendExports, cron: '23 * * * *', expireInSeconds: 600 },
  // Each deletion enqueues it too. The schedule catches a job that the queue gave up.
  'purge-accounts': { run: purgeAccounts, cron: '41 * * * *', isAwaited: true },
  'sweep-media': { run: sweepMedia, cron: '*/15 * * * *', expireInSeconds: 600 },
  'forget-sign-ins': { run: forgetOldSignIns, cron: '7 * * * *' },
  'forget-save-tickets': { run: forgetOldTickets, cron: '29 * * * *' },
  'end-idle-sessions': { run: endIdleSessions, cron: '17 4 * * *' },
  'tend-safety-records': { run: tendSafetyRecords, cron: '*/10 * * * *' },
  'tell-of-new-dogs': { run: tellOfNewDogs, cron: '*/20 * * * *' },
  'clear-lapsed-dates': { run: clearLapsedDates, cron: '3 * * * *' },
  'trim-nearby-changes': { run: ({ db }) => trimChanges(db), cron: '*/10 * * * *' },
};
