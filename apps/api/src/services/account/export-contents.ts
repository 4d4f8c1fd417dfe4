import { existsSync } from 'node:fs';
import { and, eq, gt, sql } from 'drizzle-orm';
import { hasMember, isReadableBy, otherMemberOf } from '../../access/chat';
import type { ArchiveEntry } from '../../adapters/export-store';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/account/users';
import { conversations, messages } from '../../db/schema/chat';
import { RECORD_FILES } from './export-records';

const MESSAGES_PER_BATCH = 500;

/** All that the user sent, and what they received in the threads that they can still open. */
async function* messageBatches(db: Database, userId: string): AsyncGenerator<object[]> {
  const threads = await db
    .select({
      id: conversations.id,
      otherName: users.displayName,
      isReadable: sql<boolean>`${isReadableBy(userId)}`,
    })
    .from(conversations)
    .innerJoin(users, eq(users.id, otherMemberOf(userId)))
    .where(hasMember(userId))
    .orderBy(conversations.createdAt, conversations.id);

  for (const { id, otherName, isReadable } of threads) {
    for (let lastSeq: number | undefined = 0; lastSeq !== undefined;) {
      const batch: (typeof messages.$inferSelect)[] = await db
        .select()
        .from(messages)
        .where(and(eq(messages.conversationId, id), gt(messages.seq, lastSeq)))
        .orderBy(messages.seq)
        .limit(MESSAGES_PER_BATCH);
      lastSeq = batch.at(-1)?.seq;
      yield batch
        .filter(({ senderId }) => isReadable || senderId === userId)
        .map((message) => ({ with: isReadable ? otherName : null, ...message }));
    }
  }
}

/** A JSON array with one item to a line. */
async function* jsonArray(batches: AsyncIterable<object[]>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const batch of batches) {
    if (batch.length === 0) continue;
    yield separator + batch.map((item) => `\n  ${JSON.stringify(item)}`).join();
    separator = ',';
  }
  yield '\n]\n';
}

async function* jsonDocument(read: () => Promise<object>): AsyncGenerator<string> {
  yield `${JSON.stringify(await read(), null, 2)}\n`;
}

/** The photos in use that the user uploaded, and those that others put on the user's dogs. */
async function photoIds(db: Database, userId: string): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`
    select media.id from media join media_uses on media_id = media.id where uploader_id = ${userId}
    union
    select media_id from media_uses join dogs on dogs.id = dog_id where owner_id = ${userId}`);
  return rows.map(({ id }) => id);
}

export async function exportContents(
  { db, clock, mediaStore }: Context,
  userId: string,
): Promise<ArchiveEntry[]> {
  const records = Object.entries(RECORD_FILES).map(([name, read]) => ({
    name,
    text: jsonDocument(() => read(db, userId, clock.now())),
  }));
  const photos = (await photoIds(db, userId))
    .map((id) => ({ name: `photos/${id}.webp`, path: mediaStore.pathOf(id, 'full') }))
    // One lost file must not keep someone from the rest of their data.
    .filter(({ path }) => existsSync(path));
  const chat = { name: 'messages.json', text: jsonArray(messageBatches(db, userId)) };
  return [...records, chat, ...photos];
}
