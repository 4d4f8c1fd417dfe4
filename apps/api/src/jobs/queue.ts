import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Context } from '../context';
import { runSql, type Driver } from '../db/database';
import type { JobData, JobName, Jobs } from './catalogue';
import { jobHandlers } from './handlers';

const JOB_NAMES = Object.keys(jobHandlers) as JobName[];
const DEFAULT_EXPIRY_SECONDS = 60;
/** The waits double from a second, so the last try comes weeks after the first. */
const RETRIES = { retryLimit: 40, retryDelay: 1, retryBackoff: true };
/** The end of the statements that complete or fail a job. db/postgres.test.ts pins it. */
const SETTLES_A_JOB = /SELECT COUNT\(\*\) FROM results\s*$/;
const STOP_WITHIN_MS = 3000;

export interface JobQueue extends Jobs {
  startWorkers: (context: Context) => Promise<void>;
  /** Runs queued jobs here and now, until none is due. Rejects if one fails. */
  runDue: (context: Context) => Promise<void>;
  stop: () => Promise<void>;
}

function expiryOf(name: JobName): { expireInSeconds: number } {
  return { expireInSeconds: jobHandlers[name].expireInSeconds ?? DEFAULT_EXPIRY_SECONDS };
}

async function runJob<Name extends JobName>(
  context: Context,
  name: Name,
  data: unknown,
): Promise<void> {
  await jobHandlers[name].run(context, data as JobData[Name]);
}

/**
 * pg-boss's workers do not await the statement that settles a job, so its failure would end the
 * process. The job is left as it is instead, and runs again when it expires.
 */
function bossDatabase(driver: Driver, log: Logger): PgBoss.Db {
  return {
    executeSql: (text, values) =>
      (values?.length ? runSql(driver.db, text, values) : driver.runScript(text)).catch(
        (err: unknown) => {
          if (!SETTLES_A_JOB.test(text)) throw err;
          log.error({ err }, "A job's outcome could not be recorded");
          return { rows: [{ count: 0 }] };
        },
      ),
  };
}

export async function openJobQueue(driver: Driver, log: Logger): Promise<JobQueue> {
  const boss = new PgBoss({
    db: bossDatabase(driver, log),
    maintenanceIntervalSeconds: 10,
    deleteAfterHours: 1,
  });
  boss.on('error', (err) => log.error({ err }, 'The job queue failed'));
  // Before any request: `enqueue` cannot wait for this inside a transaction.
  await boss.start();
  for (const name of JOB_NAMES) await boss.createQueue(name);

  return {
    async enqueue(tx, name, data) {
      const db: PgBoss.Db = { executeSql: (text, values) => runSql(tx, text, values) };
      await boss.send(name, data, { ...RETRIES, ...expiryOf(name), db });
    },

    async startWorkers(context) {
      for (const name of JOB_NAMES) {
        const { cron, isAwaited = !cron } = jobHandlers[name];
        if (cron) await boss.schedule(name, cron, {}, expiryOf(name));
        await boss.work(name, { pollingIntervalSeconds: isAwaited ? 0.5 : 2 }, async ([job]) => {
          await runJob(context, name, job?.data).catch((err: unknown) => {
            log.error({ err, job: name }, 'A job failed');
            // pg-boss stores what is thrown, and the original may quote users' data.
            throw new Error('The job failed. The log says why.');
          });
        });
      }
    },

    async runDue(context) {
      for (let foundOne = true; foundOne;) {
        foundOne = false;
        for (const name of JOB_NAMES) {
          for (const job of await boss.fetch(name)) {
            foundOne = true;
            await runJob(context, name, job.data).catch(async (error: unknown) => {
              await boss.fail(name, job.id);
              throw error;
            });
            await boss.complete(name, job.id);
          }
        }
      }
    },

    stop: () => boss.stop({ timeout: STOP_WITHIN_MS }),
  };
}
