import { cp, readFile, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../test/harness';
import { releasedFile } from '../../test/released/formats';
import { MIGRATIONS_DIR } from '../paths';
import { restoreBackup } from './restore-backup';
import { describeTables } from './tables';
import { writeBackup } from './write-backup';

const quietly = () => {};
const OLD_BACKUP = releasedFile('format-1', 'backup.zip');

async function emptyServer() {
  const server = await startTestServer();
  onTestFinished(server.close);
  return server;
}

/** Takes the server to a release that has one more migration. Returns that release's folder. */
async function addMigration({ db, context }, statements) {
  const folder = join(context.settings.dataDir, 'migrations');
  await cp(MIGRATIONS_DIR, folder, { recursive: true });
  const journalFile = join(folder, 'meta', '_journal.json');
  const { entries } = JSON.parse(await readFile(journalFile, 'utf8'));
  const added = { tag: 'later', when: entries.at(-1).when + 1 };
  await writeFile(journalFile, JSON.stringify({ entries: [...entries, added] }));
  await writeFile(join(folder, 'later.sql'), statements.join(';--> statement-breakpoint\n'));
  for (const statement of statements) await db.execute(sql.raw(statement));
  await db.execute(sql`insert into drizzle.__drizzle_migrations (hash) values ('later')`);
  return folder;
}

async function scratchFolders({ context }) {
  return (await readdir(context.settings.dataDir)).filter((name) => name.startsWith('restoring'));
}

it('takes an older backup through a migration that renames a column and moves data', async () => {
  const server = await emptyServer();
  const folder = await addMigration(server, [
    'alter table health_entries rename column policy_no to policy_code',
    'create table insurers (entry_id uuid references health_entries, name text not null)',
    'insert into insurers select id, upper(insurer) from health_entries where insurer is not null',
    'alter table health_entries drop column insurer',
  ]);
  await restoreBackup(server.context, OLD_BACKUP, quietly, folder);

  const { rows } = await server.db.execute(
    sql`select policy_code, name from insurers join health_entries on id = entry_id`,
  );
  expect(rows).toEqual([{ policy_code: '007', name: 'MUTUAL' }]);
  expect(await scratchFolders(server)).toEqual([]);
});

it('leaves nothing behind when a migration fails on the rows', async () => {
  const server = await emptyServer();
  const folder = await addMigration(server, ['alter table blocks add reason_code int not null']);

  await expect(restoreBackup(server.context, OLD_BACKUP, quietly, folder)).rejects.toThrow(
    /reason_code/,
  );
  expect((await describeTables(server.db)).filter(({ rows }) => rows > 0)).toEqual([]);
  expect(await scratchFolders(server)).toEqual([]);
});

it('refuses a backup that has been through a migration that it does not know', async () => {
  const server = await emptyServer();
  await addMigration(server, ['update dogs set name = upper(name)']);
  const file = join(server.context.settings.dataDir, 'newer.zip');
  await writeBackup(server.context, file, quietly);

  await expect(restoreBackup(server.context, file, quietly)).rejects.toThrow(/newer release/);
});
