import { Refusal, fieldRefusal } from '@dos/core/api/errors';
import { limits } from '@dos/core/limits';
import { parsePhotoUrl, photoUrl } from '@dos/core/photos';
import { and, eq, inArray, or } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/account/users';
import { businesses } from '../../db/schema/businesses';
import { messages } from '../../db/schema/chat';
import { dogs } from '../../db/schema/dogs';
import { media, mediaUses } from '../../db/schema/photos';

/** For each kind of record: its column in `media_uses`, and the field that holds its URLs. */
const SUBJECTS = {
  dog: { use: 'dogId', table: dogs, field: 'photoUrls' },
  business: { use: 'businessId', table: businesses, field: 'photoUrls' },
  message: { use: 'messageId', table: messages, field: 'photoUrl' },
  avatar: { use: 'avatarUserId', table: users, field: 'avatarUrl' },
} as const;

export interface PhotoSubject {
  type: keyof typeof SUBJECTS;
  id: string;
}

/** Drops any host and signature, and repeats, so that URLs can be compared. */
export function plainPhotoUrls(urls: string[]): string[] {
  return [...new Set(urls.flatMap((url) => parsePhotoUrl(url) ?? []).map(photoUrl))];
}

/**
 * The only way to put photos on a record, which must already exist. It writes the record's own
 * field too, and returns the URLs as stored. Each photo must be the editor's upload or already be
 * on the record.
 */
export async function setPhotos(
  tx: Database,
  editorId: string,
  subject: PhotoSubject,
  urls: string[],
): Promise<string[]> {
  const { use, table, field } = SUBJECTS[subject.type];
  const stored = plainPhotoUrls(urls);
  const ids = stored.flatMap((url) => parsePhotoUrl(url)?.id ?? []);

  // First, because its row lock makes parallel edits of one record take turns.
  await tx
    .update(table)
    .set({ [field]: field === 'photoUrls' ? stored : (stored[0] ?? null) })
    .where(eq(table.id, subject.id));
  const former = await tx
    .delete(mediaUses)
    .where(eq(mediaUses[use], subject.id))
    .returning({ id: mediaUses.mediaId });
  if (stored.length === 0) return stored;

  const formerIds = former.map(({ id }) => id);
  const allowed = await tx
    .update(media)
    .set({ wasAttached: true })
    .where(
      and(inArray(media.id, ids), or(eq(media.uploaderId, editorId), inArray(media.id, formerIds))),
    )
    .returning({ id: media.id, thumbhash: media.thumbhash });
  const allowedUrls = allowed.map(photoUrl);
  if (!stored.every((url) => allowedUrls.includes(url))) {
    const message = 'A photo is no longer available. Add it again.';
    throw new Refusal('photo_unavailable', message, { fields: { [field]: message } });
  }
  await tx.insert(mediaUses).values(ids.map((mediaId) => ({ mediaId, [use]: subject.id })));
  return stored;
}

/**
 * Applies an editor's changes (`base` to `edited`) to photos that someone else may have changed
 * meanwhile (`current`). Both sides' additions and removals hold. The editor's order wins only if
 * they changed it.
 */
export function mergePhotos(base: string[], edited: string[], current: string[]): string[] {
  const added = edited.filter((url) => !base.includes(url));
  const inBaseOrder = [...base.filter((url) => edited.includes(url)), ...added];
  const wasReordered = edited.some((url, index) => url !== inBaseOrder[index]);
  const everything = new Set(wasReordered ? [...edited, ...current] : [...current, ...edited]);
  const urls = [...everything].filter(
    (url) => !base.includes(url) || (edited.includes(url) && current.includes(url)),
  );
  const surplus = urls.length - limits.photos;
  if (surplus <= 0) return urls;
  throw fieldRefusal(
    'photoUrls',
    `Photos were added on another phone too, and the limit is ${limits.photos}. Remove ${surplus}.`,
  );
}
