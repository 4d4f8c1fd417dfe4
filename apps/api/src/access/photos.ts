import type { PhotoRef } from '@dos/core/photos';
import { and, eq, exists, sql, type SQL } from 'drizzle-orm';
import { prepared, type Database } from '../db/database';
import { media } from '../db/schema/photos';
import { isActiveUser } from './people';

/** A photo belongs to the record that shows it, and so to that record's owner. */
function hasLiveUse(ownerId: SQL): SQL {
  return exists(sql`(
    select from media_uses used
    left join dogs dog on dog.id = used.dog_id
    left join businesses business on business.id = used.business_id
    left join messages message on message.id = used.message_id
    where used.media_id = ${media.id} and ${isActiveUser(ownerId)})`);
}

const isFreshUpload = sql`(not ${media.wasAttached} and ${isActiveUser(media.uploaderId)})`;
const isOnProfile = hasLiveUse(sql`coalesce(dog.owner_id, business.owner_id, used.avatar_user_id)`);
const isInChat = hasLiveUse(sql`message.sender_id`);

export type PhotoAudience = 'anyone-with-the-url' | 'signed-links' | null;

const audienceOfPhoto = prepared((db) =>
  db
    .select({
      audience: sql<PhotoAudience>`case
        when ${isFreshUpload} or ${isOnProfile} then 'anyone-with-the-url'
        when ${isInChat} then 'signed-links' end`,
    })
    .from(media)
    .where(
      and(eq(media.id, sql.placeholder('id')), eq(media.thumbhash, sql.placeholder('thumbhash'))),
    )
    .prepare('audience_of_photo'),
);

/** Who may fetch the photo now. Null once its uses, or the accounts behind them, are gone. */
export async function photoAudience(db: Database, photo: PhotoRef): Promise<PhotoAudience> {
  const [row] = await audienceOfPhoto(db).execute({ ...photo });
  return row?.audience ?? null;
}
