import { randomUUID } from 'node:crypto';
import type { NewReport } from '@dos/core/api/safety';
import { eq } from 'drizzle-orm';
import { notFound } from '../../access/found';
import { holds } from '../../access/people';
import { isReportableBy } from '../../access/safety';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { isRepeatedCreate } from '../../db/client-ids';
import { reports } from '../../db/schema/safety';

export function fileReport(
  { db, clock }: Context,
  viewer: Viewer,
  { id = randomUUID(), ...report }: NewReport,
): Promise<void> {
  const { targetType, targetId } = report;
  const now = clock.now();
  return db.transaction(async (tx) => {
    if (await isRepeatedCreate(tx, reports.id, id, eq(reports.reporterId, viewer.id))) {
      // The user may have added to it before retrying.
      await tx.update(reports).set({ reason: report.reason }).where(eq(reports.id, id));
      return;
    }
    if (!(await holds(tx, isReportableBy(viewer, targetType, targetId, now))))
      throw notFound(targetType);
    await tx.insert(reports).values({ ...report, id, reporterId: viewer.id, createdAt: now });
  });
}
