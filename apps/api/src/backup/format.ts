import type { PhotoSize } from '@dos/core/photos';
import { z } from 'zod';

// A backup is a ZIP file. Rows are JSON, so it restores into either database.

export const MANIFEST_ENTRY = 'manifest.json';
export const ROWS_PER_ENTRY = 2000;
/** Photos go in inner ZIP files, because yazl's time grows with the square of an archive's entries. */
const PHOTOS_PER_PACK = 100;

export const manifestSchema = z.object({
  /** Format 1 has each photo's files in the outer archive, and 2 has them in packs. */
  format: z.literal([1, 2]),
  createdAt: z.string(),
  /** How many migrations had shaped these tables. The first release had one, and did not say. */
  migrations: z.int().positive().default(1),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()), rows: z.int() })),
  photoIds: z.array(z.uuid()),
});
export type Manifest = z.output<typeof manifestSchema>;

export function rowEntries({ name, rows }: Manifest['tables'][number]): string[] {
  return Array.from(
    { length: Math.ceil(rows / ROWS_PER_ENTRY) },
    (_, index) => `tables/${name}/${index}.json`,
  );
}

export function photoPacks({ photoIds }: Manifest): { entry: string; ids: string[] }[] {
  return Array.from({ length: Math.ceil(photoIds.length / PHOTOS_PER_PACK) }, (_, index) => ({
    entry: `photos/${index}.zip`,
    ids: photoIds.slice(index * PHOTOS_PER_PACK, (index + 1) * PHOTOS_PER_PACK),
  }));
}

export function photoEntry(id: string, size: PhotoSize): string {
  return `media/${id}/${size}.webp`;
}

export type ReportProgress = (what: string, done: number, total: number) => void;
