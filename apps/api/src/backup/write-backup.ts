import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { lock } from '../db/locks';
import { countAppliedMigrations } from '../db/migrate';
import { OperatorError } from '../operator-error';
import { mediaFolder } from '../paths';
import {
  MANIFEST_ENTRY,
  ROWS_PER_ENTRY,
  photoPacks,
  rowEntries,
  type Manifest,
  type ReportProgress,
} from './format';
import { findPhotos, packPhotos } from './photos';
import { describeTables, fetchRows } from './tables';

type Source = Pick<Context, 'db' | 'clock' | 'mediaStore' | 'settings'>;

async function describeContents(
  tx: Database,
  { clock, mediaStore, settings }: Source,
): Promise<{ manifest: Manifest; missingPhotoIds: string[] }> {
  const { photoIds, missingPhotoIds } = await findPhotos(tx, mediaStore);
  const folder = mediaFolder(settings.dataDir);
  if (missingPhotoIds.length > 0 && !existsSync(folder)) {
    throw new OperatorError(
      `Nothing was backed up: the database has photos, but ${folder} is missing. Check DATA_DIR. ` +
        'If the photos are lost for good, create that folder to back up the rest.',
    );
  }
  const createdAt = clock.now().toISOString();
  const migrations = await countAppliedMigrations(tx);
  const tables = await describeTables(tx);
  return { manifest: { format: 2, createdAt, migrations, tables, photoIds }, missingPhotoIds };
}

/** Each entry is read only when the archive reaches it, so memory stays flat. */
function archiveOf(
  tx: Database,
  { mediaStore }: Source,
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
  let packed = 0;
  for (const { entry, ids } of photoPacks(manifest)) {
    add(entry, false, () => {
      progress('photos', (packed += ids.length), manifest.photoIds.length);
      return packPhotos(mediaStore, ids);
    });
  }
  zip.end();
  return output;
}

/** Writes one consistent snapshot. The file appears only once it is whole. */
export async function writeBackup(
  source: Source,
  path: string,
  progress: ReportProgress,
): Promise<{ missingPhotoIds: string[] }> {
  if (existsSync(path)) throw new OperatorError(`${path} already exists. Choose another name.`);
  const draft = `${path}.partial`;
  try {
    const missingPhotoIds = await source.db.transaction(
      async (tx) => {
        // Running servers must not delete a photo's files before the archive reaches them.
        await lock(tx, 'sweep-media');
        const { manifest, missingPhotoIds } = await describeContents(tx, source);
        const file = await open(draft, 'w', 0o600);
        const archive = archiveOf(tx, source, manifest, progress);
        await pipeline(archive, file.createWriteStream({ flush: true }));
        return missingPhotoIds;
      },
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    await rename(draft, path);
    return { missingPhotoIds };
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    throw syscall ? new OperatorError(`The backup failed: ${message}`) : error;
  } finally {
    await rm(draft, { force: true });
  }
}
