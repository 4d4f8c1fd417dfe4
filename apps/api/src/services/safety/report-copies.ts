import type { ReportTarget } from '@dos/core/api/safety';
import { limits } from '@dos/core/limits';
import { parsePhotoUrl } from '@dos/core/photos';
import { addDays } from 'date-fns/addDays';
import { eq, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { isPair } from '../../access/people';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { mediaUses } from '../../db/schema/photos';
import { reports, type CopiedItem } from '../../db/schema/safety';
import { announcementsSentTo } from '../businesses/announcements';

type Report = Pick<typeof reports.$inferSelect, 'id' | 'reporterId' | 'targetType' | 'targetId'>;

const NO_PHOTOS = 'array[]::text[]';

/** Where each kind of record keeps its author, its words and its photos. */
const RECORDS: Partial<
  Record<ReportTarget, [source: string, author: string, words: string, photos: string]>
> = {
  user: ['users record', 'id', 'display_name', 'array[avatar_url]'],
  dog: ['dogs record', 'owner_id', 'name, breed_other, notes', 'photo_urls'],
  walk: ['walks record', 'organizer_id', 'title, area_label', NO_PHOTOS],
  business: ['businesses record', 'owner_id', 'name, address, hours, description', 'photo_urls'],
  review: ['reviews record', 'author_id', 'text', NO_PHOTOS],
  reply: [
    'reviews record join businesses on businesses.id = business_id',
    'owner_id',
    'reply',
    NO_PHOTOS,
  ],
};

/** A condition on `conversations`: the chat that goes with each kind of report. */
const CHATS: Partial<Record<ReportTarget, (report: Report) => SQL>> = {
  user: ({ reporterId, targetId }) =>
    sql`${reporterId}::uuid in (first_user_id, second_user_id)
      and ${isPair([sql`first_user_id`, sql`second_user_id`], sql`${reporterId}`, targetId)}`,
  conversation: ({ targetId }) => sql`id = ${targetId}`,
  message: ({ targetId }) =>
    sql`id = (select conversation_id from messages where id = ${targetId})`,
};

function itemColumns(author: string, words: string, photos: string): SQL {
  return sql.raw(`${author} as "authorId",
    to_json(array_remove(array_remove(array[${words}], null), '')) as words,
    to_json(array_remove(${photos}, null)) as "photoUrls"`);
}

async function selectItems(tx: Database, query: SQL): Promise<CopiedItem[]> {
  return (await tx.execute<Pick<CopiedItem, keyof CopiedItem>>(query)).rows;
}

async function copyRecord(tx: Database, report: Report): Promise<CopiedItem[]> {
  const { targetType, targetId, reporterId } = report;
  const record = RECORDS[targetType];
  if (!record) return [];
  const [source, ...columns] = record;
  const items = await selectItems(
    tx,
    sql`select ${itemColumns(...columns)} from ${sql.raw(source)} where record.id = ${targetId}`,
  );
  if (targetType !== 'business' || !reporterId) return items;
  // An announcement is reported through its listing, where the reporter reads it.
  const announced = (await announcementsSentTo(tx, reporterId, targetId)).map(({ text }) => text);
  return items.map((item) => ({ ...item, words: [...item.words, ...announced] }));
}

async function copyChat(
  tx: Database,
  report: Report,
): Promise<{ otherId?: string; messages: CopiedItem[] }> {
  const isChat = CHATS[report.targetType]?.(report) ?? sql`false`;
  const { rows } = await tx.execute<{ id: string; lastSeq: number; otherId: string }>(sql`
    select id, last_seq as "lastSeq", case when first_user_id = ${report.reporterId}
      then second_user_id else first_user_id end as "otherId"
    from conversations where ${isChat}`);
  const [chat] = rows;
  if (!chat) return { messages: [] };
  const messages = await selectItems(
    tx,
    sql`select ${itemColumns('sender_id', 'text', 'array[photo_url]')}, to_json(sent_at) as "sentAt"
      from messages
      where id = ${report.targetId}
        or (conversation_id = ${chat.id} and seq > ${chat.lastSeq - limits.reportedMessages})
      order by seq`,
  );
  return { otherId: chat.otherId, messages };
}

/** Stores what a report is about as it stands now, and keeps its photos from the sweep. */
export async function keepCopy(tx: Database, report: Report): Promise<void> {
  const record = await copyRecord(tx, report);
  const { otherId, messages } = await copyChat(tx, report);
  const copy = [...record, ...messages];
  const formerId = report.targetType === 'user' ? report.targetId : null;
  const authorId = record[0]?.authorId ?? otherId ?? formerId;
  await tx.update(reports).set({ authorId, copy }).where(eq(reports.id, report.id));

  const urls = copy.flatMap(({ photoUrls }) => photoUrls);
  const mediaIds = new Set(urls.flatMap((url) => parsePhotoUrl(url)?.id ?? []));
  const uses = [...mediaIds].map((mediaId) => ({ mediaId, reportId: report.id }));
  if (uses.length > 0) await tx.insert(mediaUses).values(uses);
}

/** For reports filed before copies were kept. Call it before anyone can edit what they name. */
export async function keepMissingCopies(tx: Database): Promise<void> {
  const uncopied = await tx.select().from(reports).where(isNull(reports.copy)).for('update');
  for (const report of uncopied) await keepCopy(tx, report);
}

/** A report holds both sides' words, so its time starts when either deletes their account. */
export async function startReportsExpiry(tx: Database, userId: string, now: Date): Promise<void> {
  const expiresAt = addDays(now, limits.reportCopyDays).toISOString();
  await tx
    .update(reports)
    .set({ expiresAt: sql`least(${reports.expiresAt}, ${expiresAt}::timestamptz)` })
    .where(or(eq(reports.authorId, userId), eq(reports.reporterId, userId)));
}

export async function forgetExpiredReports({ db, clock }: Context): Promise<void> {
  await db.delete(reports).where(lte(reports.expiresAt, clock.now()));
}
