import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rename, rm, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { subDays } from 'date-fns';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { addDog, startTestServer, uploadPhoto } from '../../test/harness';
import { runCommand } from '../../test/process';
import { createReleasedStorage, releasedFile } from '../../test/released/formats';
import { createStorage, postgresUrl } from '../../test/storage';
import { openArchive } from '../backup/archive-reader';
import { restoreBackup } from '../backup/restore-backup';

async function temporaryFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'dos-commands-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

async function kept(creating) {
  const storage = await creating;
  onTestFinished(storage.remove);
  return storage.env;
}

async function run(args, env) {
  const command = runCommand(args, env);
  return { exitCode: await command.exitCode, output: command.output() };
}

const failure = (text) => ({ exitCode: 1, output: expect.stringContaining(text) });

async function manifestOf(file) {
  const archive = await openArchive(file);
  return JSON.parse(String(await archive.read('manifest.json').finally(archive.close)));
}

it('refuses to work in a folder with no database, and creates nothing', async () => {
  const folder = await temporaryFolder();
  const env = { ...(postgresUrl && (await kept(createStorage()))), DATA_DIR: join(folder, 'data') };
  for (const args of [['backup', join(folder, 'backup.zip')], ['reports']]) {
    expect(await run(args, env)).toEqual(failure('There is no Dog Owner Social database'));
  }
  expect(await readdir(folder)).toEqual([]);
});

it('lists photos that are missing, and backs up nothing without their folder', async () => {
  const [folder, env] = [await temporaryFolder(), await kept(createStorage())];
  const server = await startTestServer({ env });
  const owner = await server.signUp();
  const photoUrls = [await uploadPhoto(owner), await uploadPhoto(owner)];
  await addDog(owner, { photoUrls });
  await server.close();
  const [lostId, keptId] = photoUrls.map((url) => url.split('/')[2]);

  await rm(server.context.mediaStore.pathOf(lostId, 'card'));
  expect(await run(['backup', join(folder, 'some.zip')], env)).toEqual(failure(`\n${lostId}\n`));
  expect((await manifestOf(join(folder, 'some.zip'))).photoIds).toEqual([keptId]);

  await rm(join(env.DATA_DIR, 'media'), { recursive: true });
  expect(await run(['backup', join(folder, 'none.zip')], env)).toEqual(failure('media is missing'));
  expect(await readdir(folder)).toEqual(['some.zip']);
});

it('backs up an earlier release’s database as it is, which other commands refuse', async () => {
  const file = join(await temporaryFolder(), 'backup.zip');
  const env = await kept(createReleasedStorage('format-1'));

  expect((await run(['backup', file], env)).exitCode).toBe(0);
  expect(await run(['reports'], env)).toEqual(failure('from an earlier release'));
  const released = await manifestOf(releasedFile('format-1', 'backup.zip'));
  expect(await manifestOf(file)).toMatchObject({ migrations: 1, tables: released.tables });

  const target = await startTestServer();
  onTestFinished(target.close);
  await restoreBackup(target.context, file, () => {});
  for (const id of released.photoIds) {
    expect(existsSync(target.context.mediaStore.pathOf(id, 'full'))).toBe(true);
  }
});

it.skipIf(postgresUrl)(
  'keeps the embedded database from before an upgrade for 7 days',
  async () => {
    const env = await kept(createReleasedStorage('format-1'));
    const copy = join(env.DATA_DIR, 'database-before-upgrade-1');
    const startWithCopyAged = async (days) => {
      if (days) await utimes(copy, new Date(), subDays(new Date(), days));
      await (await startTestServer({ env })).close();
    };
    await startWithCopyAged(0);

    const undone = await temporaryFolder();
    await rename(copy, join(undone, 'database'));
    expect(await run(['reports'], { DATA_DIR: undone })).toEqual(
      failure('from an earlier release'),
    );
    await rename(join(undone, 'database'), copy);

    await startWithCopyAged(6);
    expect(existsSync(copy)).toBe(true);
    await startWithCopyAged(8);
    expect(existsSync(copy)).toBe(false);
  },
);

it.runIf(postgresUrl)('says to delete the embedded database after a move from it', async () => {
  const { DATA_DIR } = await kept(createStorage({ embedded: true }));
  const env = { ...(await kept(createStorage())), DATA_DIR };
  expect(await run(['restore', releasedFile('format-1', 'backup.zip')], env)).toEqual({
    exitCode: 0,
    output: expect.stringContaining(`delete ${join(DATA_DIR, 'database')}`),
  });
});

it.runIf(postgresUrl)(
  'names the right that a database role lacks, with no stack trace',
  async () => {
    const env = await kept(createStorage());
    const url = new URL(env.DATABASE_URL);
    url.username = url.password = `guest_${randomUUID().slice(0, 8)}`;
    const admin = new pg.Client(postgresUrl);
    await admin.connect();
    onTestFinished(() => admin.query(`drop role ${url.username}`).then(() => admin.end()));
    await admin.query(`create role ${url.username} login password '${url.password}'`);

    expect(await run(['serve'], { ...env, DATABASE_URL: url.href })).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^PostgreSQL refused the role.*It needs CREATE.*\n$/),
    });
  },
);
