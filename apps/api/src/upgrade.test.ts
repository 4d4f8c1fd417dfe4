import { readFile } from 'node:fs/promises';
import { isNull, lte, sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createClient } from '../test/client';
import { startTestServer } from '../test/harness';
import {
  RELEASED_FORMATS,
  createReleasedStorage,
  readRecording,
  releasedFile,
  storedRows,
} from '../test/released/formats';
import { lostValues } from '../test/released/lost-values';
import { restoreBackup } from './backup/restore-backup';
import { sessions } from './db/schema/account/sign-in';
import { dogs } from './db/schema/dogs';
import { reports } from './db/schema/safety';

const PHOTO_URL = /\/media\/([\w-]{36})\/[\w-]+\/full\.webp[^"]*/g;

async function start(format, env = {}) {
  const server = await startTestServer({ env });
  onTestFinished(server.close);
  server.clock.set(readRecording(format).now);
  return server;
}

function rowsOf({ db }) {
  return db.transaction((tx) => storedRows((text) => tx.execute(sql.raw(text))));
}

/** Links are signed with a secret that a backup leaves out. */
function unsigned(reply) {
  return JSON.parse(JSON.stringify(reply).replace(/signature=[\w-]+/g, ''));
}

/** Later releases may add fields, and must keep each one that was there. */
async function expectSameReplies(server, format, leftOut = []) {
  for (const { token, replies } of readRecording(format).accounts) {
    const client = createClient(server.app, token);
    const photos = new Map();
    for (const [url, released] of Object.entries(replies)) {
      if (leftOut.includes(url)) continue;
      const { body } = await client.get(url);
      expect.soft({ [url]: unsigned(body) }).toMatchObject({ [url]: unsigned(released) });
      for (const [link, id] of JSON.stringify(body).matchAll(PHOTO_URL)) photos.set(link, id);
    }

    expect(photos.size).toBeGreaterThan(0);
    for (const [link, id] of photos) {
      for (const name of ['full.webp', 'card.webp', 'thumb.webp']) {
        const { bytes } = await client.get(link.replace('full.webp', name));
        expect(bytes).toEqual(
          await readFile(releasedFile(format, 'media', id.slice(0, 2), id, name)),
        );
      }
    }
  }
}

/** Before any job has run, so that no edit can come first. */
async function expectCopiedReports({ db }) {
  const open = await db.select().from(reports).where(isNull(reports.resolvedAt));
  expect(open).not.toEqual([]);
  for (const { authorId, copy } of open) expect(copy[0]).toMatchObject({ authorId });
}

describe.each(RELEASED_FORMATS)('%s', (format) => {
  let released;
  beforeAll(async () => {
    released = await createReleasedStorage(format);
    return released.remove;
  });

  it('opens its database whole, answers as it did and runs its queued jobs', async () => {
    const { env, rows, queuedJobIds } = released;
    const server = await start(format, env);

    expect(lostValues(rows, await rowsOf(server))).toEqual([]);
    await expectSameReplies(server, format);
    // Format 1 kept neither when a session was last used nor what a report was about.
    expect(await server.db.$count(sessions, lte(sessions.lastUsedAt, sessions.createdAt))).toBe(
      rows['public.sessions'].filter((row) => row.last_used_at === row.created_at).length,
    );
    await expectCopiedReports(server);

    await server.runJobs();
    const done = await server.db.execute(sql`select id from pgboss.job where state = 'completed'`);
    expect(queuedJobIds).not.toEqual([]);
    expect(done.rows.map(({ id }) => id)).toEqual(expect.arrayContaining(queuedJobIds));
  });

  it('restores its backup whole, and answers as it did', async () => {
    const { rows } = released;
    const { 'public.data_exports': _exports, 'server.secret': _secret, ...backedUp } = rows;
    const server = await start(format);
    await restoreBackup(server.context, releasedFile(format, 'backup.zip'), () => {});

    expect(lostValues(backedUp, await rowsOf(server))).toEqual([]);
    await expectSameReplies(server, format, ['/me/export']);
    await expectCopiedReports(server);
  });
});

it('keeps hidden the dogs that were removed under format 1, and no others', async () => {
  const storage = await createReleasedStorage(
    'format-1',
    `insert into public.reports (reporter_id, target_type, target_id, reason, created_at, resolved_at)
       select owner_id, 'dog', id, 'Spam', now(), now() from public.dogs where name in ('Pip', 'Bo', 'Zebedee dog');
     update public.dogs set is_hidden = true where name <> 'Bo';
     update public.dogs set notes = '', breed_other = '', photo_urls = '{}' where name = 'Zebedee dog'`,
  );
  onTestFinished(storage.remove);
  const { db } = await start('format-1', storage.env);
  const removed = await db
    .select({ name: dogs.name })
    .from(dogs)
    .where(sql`${dogs.isRemoved}`);
  expect(removed).toEqual([{ name: 'Zebedee dog' }]);
});

describe('the comparison of rows', () => {
  const before = {
    dogs: [
      { id: 1, name: 'Rex', notes: 'Shy' },
      { id: 2, name: 'Pip', notes: null },
    ],
  };
  const [rex, pip] = before.dogs;
  const withoutNotes = before.dogs.map(({ id, name }) => ({ id, name }));

  it.each([
    ['a new column', { dogs: before.dogs.map((dog) => ({ ...dog, age: 1 })) }],
    ['a renamed table', { pets: before.dogs }],
    ['a moved column', { dogs: withoutNotes, notes: [{ dogId: 1, text: 'Shy' }] }],
  ])('allows %s', (_, after) => expect(lostValues(before, after)).toEqual([]));

  it.each([
    ['a lost row', { dogs: [rex] }],
    ['a changed value', { dogs: [{ ...rex, name: 'Pip' }, pip] }],
    ['a dropped column', { dogs: withoutNotes }],
    ['a dropped table', {}],
  ])('reports %s', (_, after) => expect(lostValues(before, after)).not.toEqual([]));
});
