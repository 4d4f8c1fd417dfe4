import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PHOTO_SIZES, type PhotoSize } from '@dos/core/photos';
import { buildFolder, draftOf } from './disk';

export interface MediaStore {
  /** Stores every size or none. */
  save: (id: string, files: Record<PhotoSize, Buffer>) => Promise<void>;
  pathOf: (id: string, size: PhotoSize) => string;
  remove: (id: string) => Promise<void>;
}

/** Keeps each photo at `<root>/<first two characters of its id>/<id>/<size>.webp`. */
export function createMediaStore(root: string): MediaStore {
  const folderOf = (id: string): string => join(root, id.slice(0, 2), id);

  return {
    save: (id, files) =>
      buildFolder(folderOf(id), async (draft) => {
        await mkdir(draft, { recursive: true });
        for (const size of PHOTO_SIZES) await writeFile(join(draft, `${size}.webp`), files[size]);
      }),
    pathOf: (id, size) => join(folderOf(id), `${size}.webp`),
    async remove(id) {
      for (const folder of [draftOf(folderOf(id)), folderOf(id)]) {
        await rm(folder, { recursive: true, force: true });
      }
    },
  };
}
