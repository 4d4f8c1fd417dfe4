import type { ReportTarget } from '@dos/core/api/safety';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import { reports } from '../../../db/schema/safety';

export type OpenReport = typeof reports.$inferSelect & {
  /** Null once the reported record is gone. */
  content: { authorId: string; words: string[]; photoUrls: string[] } | null;
};

/** Where each kind of record keeps its author, its words and its photos. */
const CONTENT: Record<
  ReportTarget,
  [table: string, author: string, words: string, photos: string]
> = {
  user: ['users', 'id', 'display_name', 'array[avatar_url]'],
  dog: ['dogs', 'owner_id', 'name, breed_other, notes', 'photo_urls'],
  message: ['messages', 'sender_id', 'text', 'array[photo_url]'],
  walk: ['walks', 'organizer_id', 'title, area_label', 'array[]::text[]'],
  business: ['businesses', 'owner_id', 'name, hours, description', 'photo_urls'],
  review: ['reviews', 'author_id', 'text, reply', 'array[]::text[]'],
};

const contentByType: SQL[] = Object.entries(CONTENT).map(([type, [table, author, words, photos]]) =>
  sql.raw(`when '${type}' then (
    select json_build_object('authorId', ${author},
      'words', array_remove(array_remove(array[${words}], null), ''),
      'photoUrls', array_remove(${photos}, null))
    from ${table} where id = reports.target_id)`),
);

/** Oldest first. For the operator alone: no route calls this. */
export async function listOpenReports(db: Database, reportId?: string): Promise<OpenReport[]> {
  const rows = await db
    .select({
      report: reports,
      content: sql<
        OpenReport['content']
      >`case reports.target_type ${sql.join(contentByType, sql` `)} end`,
    })
    .from(reports)
    .where(and(isNull(reports.resolvedAt), reportId ? eq(reports.id, reportId) : undefined))
    .orderBy(reports.createdAt, reports.id);
  return rows.map(({ report, content }) => ({ ...report, content }));
}

/** Closes every report about one record. */
export async function resolveReports(db: Database, targetId: string, now: Date): Promise<void> {
  await db
    .update(reports)
    .set({ resolvedAt: now })
    .where(and(eq(reports.targetId, targetId), isNull(reports.resolvedAt)));
}
