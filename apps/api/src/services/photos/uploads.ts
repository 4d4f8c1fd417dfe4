import { readFile } from 'node:fs/promises';
import { parsePhotoUrl, photoUrl, type PhotoRef, type PhotoSize } from '@dos/core/photos';
import { eq } from 'drizzle-orm';
import { notFound } from '../../access/found';
import { photoAudience } from '../../access/photos';
import { isLinkValid, signLink, type LinkProof } from '../../access/signing';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { onlyRow } from '../../db/database';
import { media } from '../../db/schema/photos';
import { refusalFor, spend, type Claim } from '../safety/caps/caps';

export async function uploadPhoto(
  context: Context,
  uploader: Pick<Viewer, 'id'>,
  bytes: Buffer,
): Promise<{ url: string }> {
  const { db, clock, mediaStore } = context;
  const claim: Claim = ['uploads', uploader.id];
  const refusal = await refusalFor(db, context, claim);
  if (refusal) throw refusal;

  // The image library is large, so it loads with the first upload and not at start.
  const { processPhoto } = await import('../../adapters/images');
  const { files, thumbhash } = await processPhoto(bytes);

  // The row comes first: after a crash, it leads the sweep to whatever was written.
  const { id } = await db.transaction(async (tx) => {
    await spend(tx, context, claim);
    const row = { uploaderId: uploader.id, thumbhash, createdAt: clock.now() };
    return onlyRow(await tx.insert(media).values(row).returning({ id: media.id }));
  });
  try {
    await mediaStore.save(id, files);
  } catch (error) {
    await db.delete(media).where(eq(media.id, id));
    throw error;
  }
  return { url: photoUrl({ id, thumbhash }) };
}

/** A short-lived link to a chat photo, for someone entitled to it. It opens every size. */
export function signPhotoUrl(context: Context, url: string): string {
  const photo = parsePhotoUrl(url);
  if (!photo) throw new Error('Only an uploaded photo can be signed.');
  return `${photoUrl(photo)}?${signLink(context, `photo:${photo.id}`)}`;
}

export async function readPhoto(
  context: Context,
  photo: PhotoRef,
  size: PhotoSize,
  proof: LinkProof,
): Promise<{ bytes: Buffer; isPrivate: boolean }> {
  const audience = await photoAudience(context.db, photo);
  const needsProof = audience === 'signed-links';
  if (!audience || (needsProof && !isLinkValid(context, `photo:${photo.id}`, proof))) {
    throw notFound('photo');
  }
  const bytes = await readFile(context.mediaStore.pathOf(photo.id, size)).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? notFound('photo') : error;
    },
  );
  return { bytes, isPrivate: needsProof };
}
