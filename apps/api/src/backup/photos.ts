import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { PHOTO_SIZES, type PhotoSize } from '@dos/core/photos';
import { sql } from 'drizzle-orm';
import { ZipFile } from 'yazl';
import type { MediaStore } from '../adapters/media-store';
import type { Database } from '../db/database';
import type { ArchiveReader } from './archive-reader';
import { photoEntry, photoPacks, type Manifest } from './format';

function hasEverySize(mediaStore: MediaStore, id: string): boolean {
  return PHOTO_SIZES.every((size) => existsSync(mediaStore.pathOf(id, size)));
}

/** Plain SQL, because the schema may be any release's. */
export async function findPhotos(
  tx: Database,
  mediaStore: MediaStore,
): Promise<{ photoIds: string[]; missingPhotoIds: string[] }> {
  const { rows } = await tx.execute<{ id: string; isUsed: boolean }>(sql`
    select id, exists (select from media_uses where media_id = media.id) as "isUsed" from media`);
  const photoIds: string[] = [];
  const missingPhotoIds: string[] = [];
  for (const { id, isUsed } of rows) {
    if (hasEverySize(mediaStore, id)) photoIds.push(id);
    // An upload in flight, or a photo that is being swept, has a row and no files.
    else if (isUsed) missingPhotoIds.push(id);
  }
  return { photoIds, missingPhotoIds };
}

export async function packPhotos(mediaStore: MediaStore, ids: string[]): Promise<Buffer> {
  const zip = new ZipFile();
  for (const id of ids) {
    await Promise.all(
      PHOTO_SIZES.map(async (size) => {
        const bytes = await readFile(mediaStore.pathOf(id, size));
        zip.addBuffer(bytes, photoEntry(id, size), { compress: false });
      }),
    );
  }
  zip.end();
  return buffer(zip.outputStream as Readable);
}

export async function* photosIn(
  archive: ArchiveReader,
  manifest: Manifest,
): AsyncGenerator<{ id: string; files: Record<PhotoSize, Buffer> }> {
  for (const { entry, ids } of photoPacks(manifest)) {
    const pack = manifest.format === 1 ? archive : await archive.openInner(entry);
    for (const id of ids) {
      const read = (size: PhotoSize): Promise<Buffer> => pack.read(photoEntry(id, size));
      const files = {
        full: await read('full'),
        card: await read('card'),
        thumb: await read('thumb'),
      };
      yield { id, files };
    }
  }
}
