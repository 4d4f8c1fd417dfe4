import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import { reports } from '../../../db/schema/safety';

export type OpenReport = typeof reports.$inferSelect;

/** Oldest first. For the operator alone: no route calls this. */
export function listOpenReports(db: Database, reportId?: string): Promise<OpenReport[]> {
  return db
    .select()
    .from(reports)
    .where(and(isNull(reports.resolvedAt), reportId ? eq(reports.id, reportId) : undefined))
    .orderBy(reports.createdAt, reports.id);
}

/** Closes every report about the same thing. A review and its reply share an id, as do a chat's sides. */
export async function resolveReports(db: Database, report: OpenReport, now: Date): Promise<void> {
  await db
    .update(reports)
    .set({ resolvedAt: now })
    .where(
      and(
        eq(reports.targetId, report.targetId),
        eq(reports.targetType, report.targetType),
        sql`${reports.authorId} is not distinct from ${report.authorId}`,
        isNull(reports.resolvedAt),
      ),
    );
}
