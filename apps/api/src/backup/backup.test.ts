import { mkdtemp, readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { addListing, reportSubscription } from '../../test/businesses';
import { createClient } from '../../test/client';
import { BERLIN, DOG_DETAILS, addDog, ok, startTestServer, uploadPhoto } from '../../test/harness';
import { runCommand } from '../../test/process';
import { createStorage } from '../../test/storage';
import { restoreBackup } from './restore-backup';
import { backedUpTables } from './tables';
import { writeBackup } from './write-backup';

const quietly = () => {};
const folder = await mkdtemp(join(tmpdir(), 'dos-backup-'));
const file = join(folder, 'backup.zip');

// The source is always embedded, so on PostgreSQL this tests the move from one to the other.
const embedded = await createStorage({ embedded: true });
const source = await startTestServer({ env: embedded.env });
afterAll(async () => {
  await source.close();
  await embedded.remove();
  await rm(folder, { recursive: true });
});

const owner = await source.signUp({ name: 'Zoë 🐕' });
const neighbour = await source.signUp();
const photoUrl = await uploadPhoto(owner);
await addDog(owner, {
  ...DOG_DETAILS,
  photoUrls: [photoUrl],
  notes: 'Says "woof"\\\n\u2028twice',
  coverFocus: { x: 1 / 3, y: 0.1 },
});
const { conversationId } = await source.befriend(owner, neighbour);
await source.db.execute(sql`
  insert into messages (conversation_id, seq, sender_id, text, sent_at)
  select ${conversationId}, n, ${owner.id}, 'Message ' || n, now() from generate_series(1, 4500) n`);
const listing = await addListing(owner, BERLIN);
await ok(reportSubscription(owner, listing.id, 'active'));
await ok(owner.post(`/businesses/${listing.id}/announcements`, { text: 'Open day' }));
await writeBackup(source.context, file, quietly);

async function everyRow({ db }) {
  const tables = {};
  for (const { name } of await backedUpTables(db)) {
    const rows = await db.transaction(async (tx) => {
      await tx.execute(sql`set local time zone 'UTC'`);
      return (await tx.execute(sql`select stored::text as row from ${sql.identifier(name)} stored`))
        .rows;
    });
    tables[name] = rows.map(({ row }) => row).sort();
  }
  return tables;
}

async function emptyServer() {
  const server = await startTestServer();
  onTestFinished(server.close);
  return server;
}

it('restores every row and photo, with sessions and Nearby working', async () => {
  const target = await emptyServer();
  await restoreBackup(target.context, file, quietly);

  const rows = await everyRow(target);
  expect(rows.messages).toHaveLength(4500);
  expect(rows).toEqual(await everyRow(source));
  for (const size of ['full', 'card', 'thumb']) {
    const url = photoUrl.replace('full', size);
    expect((await target.guest.get(url)).bytes).toEqual((await source.guest.get(url)).bytes);
  }
  const nearby = await ok(createClient(target.app, neighbour.token).get('/nearby/dogs'));
  expect(nearby.items.map(({ name }) => name)).toEqual(['Rex']);
});

it('delivers an announcement that was still queued when the backup was made', async () => {
  const target = await emptyServer();
  await restoreBackup(target.context, file, quietly);
  await target.runJobs();
  const inbox = await ok(createClient(target.app, neighbour.token).get('/notifications'));
  expect(inbox.items).toMatchObject([{ body: 'Open day' }]);
});

it('never writes over data or over another backup', async () => {
  await expect(restoreBackup(source.context, file, quietly)).rejects.toThrow(/already holds data/);
  await expect(writeBackup(source.context, file, quietly)).rejects.toThrow(/already exists/);
});

it('refuses a damaged or cut-off file and leaves the target empty', async () => {
  const target = await emptyServer();
  const whole = await readFile(file);
  const damaged = Buffer.from(whole);
  damaged[whole.lastIndexOf('WEBP') + 20] ^= 0xff;

  for (const bytes of [damaged, whole.subarray(0, whole.length / 2)]) {
    await writeFile(join(folder, 'broken.zip'), bytes);
    await expect(
      restoreBackup(target.context, join(folder, 'broken.zip'), quietly),
    ).rejects.toThrow(/not a whole backup/);
    expect(Object.values(await everyRow(target)).flat()).toEqual([]);
  }
});

it('runs from the command line, with progress', async () => {
  const storage = await createStorage();
  onTestFinished(storage.remove);

  const restore = runCommand(['restore', file], storage.env);
  expect(await restore.exitCode).toBe(0);
  expect(restore.output()).toContain('messages: 4500 of 4500');

  const backup = runCommand(['backup', join(folder, 'again.zip')], storage.env);
  expect(await backup.exitCode).toBe(0);
  expect(backup.output()).toContain('photos: 1 of 1');

  const failed = runCommand(['backup', join(folder, 'no-such-folder', 'x.zip')], storage.env);
  expect(await failed.exitCode).toBe(1);
  expect(failed.output()).toMatch(/The backup failed: ENOENT/);
  expect(await readdir(folder)).not.toContainEqual(expect.stringContaining('.partial'));
});
