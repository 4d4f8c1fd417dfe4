import type { Context } from '../context';
import { buildExport, sweepExports } from '../services/account/exports';
import { trimChanges } from '../services/nearby/changes';
import { forgetOldSignIns } from '../services/sign-in';
import type { JobData, JobName } from './catalogue';
import { deliverAnnouncement } from './deliver-announcement';
import { purgeAccounts } from './purge-accounts';
import { sweepMedia } from './sweep-media';

interface JobHandler<Data> {
  /** Retried until it succeeds, so it must be safe to run twice. */
  run: (context: Context, data: Data) => Promise<void>;
  /** Also runs it on this schedule, on one server. */
  cron?: string;
  /** After this long, a run counts as cut off and is retried. */
  expireInSeconds?: number;
}

export const jobHandlers: { [Name in JobName]: JobHandler<JobData[Name]> } = {
  'deliver-announcement': { run: deliverAnnouncement, expireInSeconds: 300 },
  'build-export': { run: buildExport },
  'sweep-exports': { run: sweepExports, cron: '23 * * * *' },
  'purge-accounts': { run: purgeAccounts },
  'sweep-media': { run: sweepMedia, cron: '*/15 * * * *', expireInSeconds: 600 },
  'forget-sign-ins': { run: forgetOldSignIns, cron: '7 * * * *' },
  'trim-nearby-changes': { run: ({ db }) => trimChanges(db), cron: '*/10 * * * *' },
};
