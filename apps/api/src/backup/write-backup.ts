import { createWriteStream, existsSync } from 'node:fs';
import { readFile, rename, rm } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { PHOTO_SIZES } from '@dos/core/photos';
import { ZipFile } from 'yazl';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { lock } from '../db/locks';
import { media } from '../db/schema/photos';
import { OperatorError } from '../operator-error';
import {
  MANIFEST_ENTRY,
  ROWS_PER_ENTRY,
  photoEntry,
  rowEntries,
  type Manifest,
  type ReportProgress,
} from './format';
import { countMigrations, describeTables, fetchRows } from './tables';

async function describeContents(tx: Database, { clock, mediaStore }: Context): Promise<Manifest> {
  const migrations = await countMigrations(tx);
  const tables = await describeTables(tx);
  const photoIds = (await tx.select({ id: media.id }).from(media))
    .map(({ id }) => id)
    // An upload in flight, or a photo that is being swept, has a row and no files.
    .filter((id) => existsSync(mediaStore.pathOf(id, 'full')));
  return { format: 1, createdAt: clock.now().toISOString(), migrations, tables, photoIds };
}

/** Each entry is read only when the archive reaches it, so memory stays flat. */
function archiveOf(
  tx: Database,
  context: Context,
  manifest: Manifest,
  progress: ReportProgress,
): NodeJS.ReadableStream {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  zip.on('error', (error: Error) => output.destroy(error));

  function add(name: string, compress: boolean, read: () => Promise<Buffer>): void {
    zip.addReadStreamLazy(name, { compress }, (ready) => {
      read().then(
        (bytes) => ready(null, Readable.from(bytes)),
        (error: Error) => output.destroy(error),
      );
    });
  }

  zip.addBuffer(Buffer.from(JSON.stringify(manifest)), MANIFEST_ENTRY);
  for (const table of manifest.tables) {
    rowEntries(table).forEach((name, index) =>
      add(name, true, () => {
        progress(table.name, Math.min(table.rows, (index + 1) * ROWS_PER_ENTRY), table.rows);
        return fetchRows(tx, table.name, index === 0);
      }),
    );
  }
  manifest.photoIds.forEach((id, index) => {
    for (const size of PHOTO_SIZES) {
      add(photoEntry(id, size), false, () => {
        if (size === 'full') progress('photos', index + 1, manifest.photoIds.length);
        return readFile(context.mediaStore.pathOf(id, size));
      });
    }
  });
  zip.end();
  return output;
}

/** Writes one consistent snapshot. The file appears only once it is whole. */
export async function writeBackup(
  context: Context,
  path: string,
  progress: ReportProgress,
): Promise<void> {
  if (existsSync(path)) throw new OperatorError(`${path} already exists. Choose another name.`);
  const draft = `${path}.partial`;
  try {
    await context.db.transaction(
      async (tx) => {
        // Running servers must not delete a photo's files before the archive reaches them.
        await lock(tx, 'sweep-media');
        const archive = archiveOf(tx, context, await describeContents(tx, context), progress);
        await pipeline(archive, createWriteStream(draft, { mode: 0o600, flush: true }));
      },
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    await rename(draft, path);
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    throw syscall ? new OperatorError(`The backup failed: ${message}`) : error;
  } finally {
    await rm(draft, { force: true });
  }
}
