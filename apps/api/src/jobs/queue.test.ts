import { afterAll, expect, it, vi } from 'vitest';
import { startTestServer } from '../../test/harness';
import { jobHandlers } from './handlers';

const server = await startTestServer({ holdsJobs: false, env: { LOG_LEVEL: 'silent' } });
afterAll(server.close);
const { db, jobs } = server.context;

it('runs a job only if its transaction commits, and retries it after a failure', async () => {
  const runs: string[] = [];
  vi.spyOn(jobHandlers['forget-sign-ins'], 'run').mockImplementation(
    async (_context, { label }: any) => {
      if (label && runs.push(label) === 1) throw new Error('The first run fails');
    },
  );

  const rolledBack = db.transaction(async (tx) => {
    await jobs.enqueue(tx, 'forget-sign-ins', { label: 'rolled back' });
    tx.rollback();
  });
  await expect(rolledBack).rejects.toThrow();
  await db.transaction((tx) => jobs.enqueue(tx, 'forget-sign-ins', { label: 'committed' }));

  await vi.waitFor(() => expect(runs).toEqual(['committed', 'committed']), 30_000);
});
