import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, isNull, lt, notExists, or } from 'drizzle-orm';
import type { Context } from '../../context';
import { tryLock } from '../../db/locks';
import { media, mediaUses } from '../../db/schema/photos';

/** Long enough for a draft that was left over a weekend. */
const UNATTACHED_DAYS = 3;
const BATCH_SIZE = 50;

/** Deletes one batch. Rows go first and commit last, so no file is ever left without its row. */
function sweepBatch({ db, clock, mediaStore }: Context): Promise<number> {
  return db.transaction(async (tx) => {
    // A backup is reading the files. The next sweep makes up for this one.
    if (!(await tryLock(tx, 'sweep-media'))) return 0;
    const unwanted = tx
      .select({ id: media.id })
      .from(media)
      .where(
        and(
          notExists(tx.select().from(mediaUses).where(eq(mediaUses.mediaId, media.id))),
          or(
            media.wasAttached,
            isNull(media.uploaderId),
            lt(media.createdAt, subDays(clock.now(), UNATTACHED_DAYS)),
          ),
        ),
      )
      .limit(BATCH_SIZE)
      .for('update');
    const swept = await tx
      .delete(media)
      .where(inArray(media.id, unwanted))
      .returning({ id: media.id });
    await Promise.all(swept.map(({ id }) => mediaStore.remove(id)));
    return swept.length;
  });
}

/** Deletes photos that were removed, whose record or uploader is gone, or that were never used. */
export async function sweepMedia(context: Context): Promise<void> {
  while ((await sweepBatch(context)) > 0);
}
