import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { PHOTO_SIZES, type PhotoSize } from '@dos/core/photos';
import { flushToDisk } from './disk';

export interface MediaStore {
  /** Stores every size or none. */
  save: (id: string, files: Record<PhotoSize, Buffer>) => Promise<void>;
  pathOf: (id: string, size: PhotoSize) => string;
  remove: (id: string) => Promise<void>;
}

/** Keeps each photo at `<root>/<first two characters of its id>/<id>/<size>.webp`. */
export function createMediaStore(root: string): MediaStore {
  const folderOf = (id: string): string => join(root, id.slice(0, 2), id);
  const draftOf = (id: string): string => `${folderOf(id)}.new`;

  return {
    async save(id, files) {
      const draft = draftOf(id);
      await mkdir(draft, { recursive: true });
      try {
        for (const size of PHOTO_SIZES) {
          await writeFile(join(draft, `${size}.webp`), files[size], { flush: true });
        }
        await flushToDisk(draft);
        await rename(draft, folderOf(id));
        await flushToDisk(dirname(draft));
      } finally {
        await rm(draft, { recursive: true, force: true });
      }
    },
    pathOf: (id, size) => join(folderOf(id), `${size}.webp`),
    async remove(id) {
      for (const folder of [draftOf(id), folderOf(id)]) {
        await rm(folder, { recursive: true, force: true });
      }
    },
  };
}
