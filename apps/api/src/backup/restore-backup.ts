import { existsSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { OperatorError } from '../operator-error';
import { MIGRATIONS_DIR } from '../paths';
import { resumeAnnouncements } from '../services/businesses/deliver-announcement';
import { keepMissingCopies } from '../services/safety/report-copies';
import { openArchive, type ArchiveReader } from './archive-reader';
import { copyRows, type RowSource } from './copy-rows';
import { MANIFEST_ENTRY, manifestSchema, type Manifest, type ReportProgress } from './format';
import { photosIn } from './photos';
import { describeTables } from './tables';

async function refuseExistingData(db: Database): Promise<void> {
  if ((await describeTables(db)).every(({ rows }) => rows === 0)) return;
  throw new OperatorError(
    'This database already holds data, and restore never writes over any. ' +
      'Set DATA_DIR to a new folder, or DATABASE_URL to a new database.',
  );
}

async function readManifest(archive: ArchiveReader, knownMigrations: number): Promise<Manifest> {
  const { data } = manifestSchema.safeParse(JSON.parse(String(await archive.read(MANIFEST_ENTRY))));
  if (data && data.migrations <= knownMigrations) return data;
  throw new OperatorError('A newer release made this backup. Upgrade, then restore it.');
}

/** Fills an empty database and its media folder. If anything fails, both are left empty. */
export async function restoreBackup(
  { db, jobs, mediaStore, settings }: Context,
  path: string,
  progress: ReportProgress,
  migrationsFolder = MIGRATIONS_DIR,
): Promise<void> {
  await refuseExistingData(db);
  const archive = await openArchive(path);
  const savedIds: string[] = [];

  function fill(rows: RowSource, manifest: Manifest): Promise<void> {
    return db.transaction(async (tx) => {
      // Again, since upgrading the rows can take minutes.
      await refuseExistingData(tx);
      await copyRows(rows, tx, progress);
      await keepMissingCopies(tx);
      for await (const { id, files } of photosIn(archive, manifest)) {
        // Moving to PostgreSQL keeps the same media folder, and a photo never changes.
        if (existsSync(mediaStore.pathOf(id, 'full'))) continue;
        await mediaStore.save(id, files);
        progress('photos', savedIds.push(id), manifest.photoIds.length);
      }
      // Jobs are not backed up, and these may have been waiting.
      await jobs.enqueue(tx, 'purge-accounts', {});
      await resumeAnnouncements(tx, jobs, new Date(manifest.createdAt));
    });
  }

  try {
    const known = readMigrationFiles({ migrationsFolder });
    const manifest = await readManifest(archive, known.length);
    const { migrations, tables } = manifest;
    const rows: RowSource = { tables, read: ({ entry }) => archive.read(entry) };
    const [applied, pending] = [known.slice(0, migrations), known.slice(migrations)];
    if (pending.length === 0) await fill(rows, manifest);
    else {
      // Loaded only now: the embedded database costs time and memory.
      const { withMigratedRows } = await import('./migrate-rows');
      const upgrade = { applied, pending, dataDir: settings.dataDir, progress };
      await withMigratedRows(rows, upgrade, (migrated) => fill(migrated, manifest));
    }
  } catch (error) {
    for (const id of savedIds) await mediaStore.remove(id);
    throw error;
  } finally {
    archive.close();
  }
  await db.execute(sql`analyze`);
}
