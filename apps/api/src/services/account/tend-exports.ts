import { subHours } from 'date-fns/subHours';
import { and, isNull, lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { dataExports } from '../../db/schema/account/exports';
import { buildExport, sweepExports } from './exports';

/** The queue gives a job up after 14 days, which would leave its export "preparing" for ever. */
export async function tendExports(context: Context): Promise<void> {
  await sweepExports(context);
  const { id, readyAt, requestedAt } = dataExports;
  const stalled = await context.db
    .select({ exportId: id })
    .from(dataExports)
    .where(and(isNull(readyAt), lte(requestedAt, subHours(context.clock.now(), 1))));
  for (const job of stalled) await buildExport(context, job);
}
