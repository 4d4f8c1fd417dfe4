import { existsSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { OperatorError } from '../operator-error';
import { openArchive, type ArchiveReader } from './archive-reader';
import {
  MANIFEST_ENTRY,
  ROWS_PER_ENTRY,
  manifestSchema,
  photoEntry,
  rowEntries,
  type Manifest,
  type ReportProgress,
} from './format';
import { backedUpTables, countRows, type Table } from './tables';

async function refuseExistingData(tx: Database, tables: Table[]): Promise<void> {
  for (const table of tables) {
    if ((await countRows(tx, table)) === 0) continue;
    throw new OperatorError(
      'This database already holds data, and restore never writes over any. ' +
        'Set DATA_DIR to a new folder, or DATABASE_URL to a new database.',
    );
  }
}

/** Columns that were added since the backup take their defaults. One that is unknown is refused. */
async function readManifest(archive: ArchiveReader, tables: Table[]): Promise<Manifest> {
  const manifest = manifestSchema.safeParse(
    JSON.parse(String(await archive.read(MANIFEST_ENTRY))),
  ).data;
  const fits = ({ name, columns }: Table): boolean =>
    columns.every((column) =>
      tables.find((table) => table.name === name)?.columns.includes(column),
    );
  if (manifest?.tables.every(fits)) return manifest;
  throw new OperatorError('A newer release made this backup. Upgrade, then restore it.');
}

async function insertRows(tx: Database, { name, columns }: Table, json: string): Promise<void> {
  const table = sql.identifier(name);
  const list = sql.join(
    columns.map((column) => sql.identifier(column)),
    sql`, `,
  );
  await tx.execute(sql`
    insert into ${table} (${list})
    select ${list} from jsonb_populate_recordset(null::${table}, ${json}::text::jsonb)`);
}

/** Fills an empty database and its media folder. If anything fails, both are left empty. */
export async function restoreBackup(
  { db, jobs, mediaStore }: Context,
  path: string,
  progress: ReportProgress,
): Promise<void> {
  const archive = await openArchive(path);
  const savedIds: string[] = [];
  try {
    await db.transaction(async (tx) => {
      const tables = await backedUpTables(tx);
      await refuseExistingData(tx, tables);
      const manifest = await readManifest(archive, tables);

      for (const table of manifest.tables) {
        for (const [index, entry] of rowEntries(table).entries()) {
          await insertRows(tx, table, String(await archive.read(entry)));
          progress(table.name, Math.min(table.rows, (index + 1) * ROWS_PER_ENTRY), table.rows);
        }
      }
      for (const id of manifest.photoIds) {
        // Moving to PostgreSQL keeps the same media folder, and a photo never changes.
        if (existsSync(mediaStore.pathOf(id, 'full'))) continue;
        await mediaStore.save(id, {
          full: await archive.read(photoEntry(id, 'full')),
          card: await archive.read(photoEntry(id, 'card')),
          thumb: await archive.read(photoEntry(id, 'thumb')),
        });
        progress('photos', savedIds.push(id), manifest.photoIds.length);
      }
      // Jobs are not backed up, and an account may have been waiting for this one.
      await jobs.enqueue(tx, 'purge-accounts', {});
    });
  } catch (error) {
    for (const id of savedIds) await mediaStore.remove(id);
    throw error;
  } finally {
    archive.close();
  }
  await db.execute(sql`analyze`);
}
