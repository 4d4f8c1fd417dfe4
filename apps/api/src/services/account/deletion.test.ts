import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { parsePhotoUrl } from '@dos/core/photos';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';
import { MARK, addFullAccount } from '../../../test/full-account';
import { addDog, ok, startTestServer, uploadPhoto } from '../../../test/harness';
import { connect } from '../../../test/socket';
import { healthEntries } from '../../db/schema/health';
import { trimChanges } from '../nearby/dog-index';
import { tendSafetyRecords } from '../safety/upkeep';

const CONFIRMED = { confirm: 'DELETE' };

async function startOwnServer() {
  const server = await startTestServer();
  onTestFinished(server.close);
  return server;
}

/** The tables, of any schema, in which some row holds one of the traces. */
async function tablesHolding({ db }, traces) {
  const { rows: tables } = await db.execute(sql`
    select table_schema || '.' || table_name as name from information_schema.tables
    where table_type = 'BASE TABLE' and table_schema not in ('pg_catalog', 'information_schema')`);
  const patterns = sql.param(traces.map((trace) => `%${trace}%`));
  const holding = [];
  for (const { name } of tables) {
    const { rows } = await db.execute(sql`
      select from ${sql.raw(name)} stored where stored::text like any(${patterns}::text[]) limit 1`);
    if (rows.length > 0) holding.push(name);
  }
  return holding;
}

async function mediaFiles({ context }) {
  const paths = await readdir(join(context.settings.dataDir, 'media'), { recursive: true });
  return paths.filter((path) => path.includes('.'));
}

const idOf = (photoUrl) => parsePhotoUrl(photoUrl).id;

it('deletes nothing without the word', async () => {
  const user = await (await startOwnServer()).signUp();
  for (const body of [undefined, { confirm: 'delete' }, { confirm: true }]) {
    expect((await user.delete('/me', body)).body.fields).toHaveProperty('confirm');
  }
  await ok(user.get('/me'));
  expect((await user.delete('/me', { confirm: 'DELETE ' })).status).toBe(204);
});

it('tells the people in each of several walks about that walk alone', async () => {
  const server = await startOwnServer();
  const [user, first, second] = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
  ];
  for (const friend of [first, second]) await server.befriend(user, friend);
  const plan = async (...invitees) => {
    const walk = await ok(
      user.post('/walks', {
        title: 'Loop',
        startAt: new Date(Date.now() + 86_400_000).toISOString(),
        durationMin: 30,
        areaLat: 52.5,
        areaLng: 13.4,
        areaLabel: 'Gate',
        isOpen: false,
        inviteeIds: invitees.map(({ id }) => id),
      }),
    );
    return walk.id;
  };
  const [forFirst, forBoth] = [await plan(first), await plan(first, second), await plan()];
  await ok(user.delete('/me', CONFIRMED));

  const cancelled = async (friend) =>
    (await ok(friend.get('/notifications'))).items
      .filter(({ title }) => title === 'A walk was cancelled')
      .map(({ subjectId }) => subjectId)
      .sort();
  expect(await cancelled(first)).toEqual([forFirst, forBoth].sort());
  expect(await cancelled(second)).toEqual([forBoth]);
});

it('hides everything, cancels walks and frees the number before the purge has run', async () => {
  const server = await startOwnServer();
  const { user, friend, carer, rival, dog, walk, ...rest } = await addFullAccount(server);
  expect((await ok(user.get('/me/deletion'))).items).toMatchObject([
    { id: dog.id, coCarers: [{ displayName: 'Carer' }] },
  ]);
  await ok(user.delete('/me', CONFIRMED));

  expect((await user.get('/me')).status).toBe(401);
  const { listing, friendsListing, friendsWalk, photos } = rest;
  for (const other of [friend, carer]) {
    for (const path of [`/dogs/${dog.id}`, `/walks/${walk.id}`, `/businesses/${listing.id}`]) {
      expect((await other.get(path)).status, path).toBe(404);
    }
    for (const path of [
      ...['/nearby/dogs', '/nearby/walks', '/walks', '/me/dogs', '/favourites', '/friendships'],
      ...[
        '/conversations',
        '/notifications',
        '/businesses',
        `/businesses/${friendsListing.id}/reviews`,
      ],
    ]) {
      expect(JSON.stringify(await ok(other.get(path))), path).not.toContain(MARK);
    }
    expect((await ok(other.get('/notifications'))).items).toContainEqual(
      expect.objectContaining({ title: 'A walk was cancelled', subjectId: walk.id }),
    );
  }
  expect((await ok(rival.get('/notifications'))).items).toEqual([]);
  expect((await ok(friend.get(`/walks/${friendsWalk.id}`))).participants).toHaveLength(1);
  expect(await ok(carer.get(`/businesses/${friendsListing.id}`))).toMatchObject({
    ratingAvg: 5,
    ratingCount: 1,
  });
  for (const url of Object.values(photos)) expect((await server.guest.get(url)).status).toBe(404);

  const successor = await server.signIn(user.phone);
  expect(successor.id).not.toBe(user.id);
  await server.runJobs();
  expect(await ok(successor.get('/me'))).toMatchObject({ displayName: '', approxLat: null });
  expect(await tablesHolding(server, [user.phone])).toEqual(['public.users']);
});

it("closes the user's sockets and their friends' threads", async () => {
  const server = await startOwnServer();
  const [user, friend] = [await server.signUp(), await server.signUp()];
  const { conversationId } = await server.befriend(user, friend);
  const [own, friends] = [await connect(server, user), await connect(server, friend)];
  await ok(user.delete('/me', CONFIRMED));

  await own.closed;
  friends.say(conversationId, 'Still there?');
  expect(await friends.next('error')).toMatchObject({ code: 'not_found' });
  await server.runJobs();
  expect(await friends.next('friendship:changed')).toMatchObject({ userId: user.id, link: null });
});

it('tells its phones that it was deleted, after the purge too, and tells no other session so', async () => {
  const server = await startOwnServer();
  const [user, other] = [await server.signUp(), await server.signUp()];
  await ok(user.delete('/me', CONFIRMED));
  await ok(other.post('/auth/sign-out'));
  await server.runJobs();

  const [deleted, ended] = [await user.get('/me'), await other.get('/me')];
  expect([deleted.status, deleted.body.accountDeleted]).toEqual([401, true]);
  expect([ended.status, ended.body.accountDeleted]).toEqual([401, undefined]);
});

it('leaves nothing of the user in any table or in the media folder', async () => {
  const server = await startOwnServer();
  const { user, carersDog, friendsPhoto, ...own } = await addFullAccount(server);
  await ok(user.post('/me/export'));
  await server.runJobs();
  const { approxLat } = await ok(user.get('/me'));
  const photoUrls = [...Object.values(own.photos), own.unusedPhoto];
  const traces = [
    ...[MARK, user.id, user.phone.slice(1), `,${approxLat},`],
    ...[own.dog.id, own.listing.id, own.conversationId, own.messageId, ...photoUrls.map(idOf)],
  ];
  expect((await tablesHolding(server, traces)).length).toBeGreaterThanOrEqual(20);
  expect(await mediaFiles(server)).toContainEqual(expect.stringMatching(/\.zip$/));

  await ok(user.delete('/me', CONFIRMED));
  await server.runJobs();
  // Nearby's log holds the ids of changed dogs until it has been trimmed twice.
  await trimChanges(server.db);
  await trimChanges(server.db);

  // The friend had reported the account, so copies stay for their time.
  expect((await tablesHolding(server, traces)).sort()).toEqual(
    ['former_accounts', 'media', 'media_uses', 'reports'].map((name) => `public.${name}`),
  );
  expect(await tablesHolding(server, [user.phone.slice(1), `,${approxLat},`])).toEqual([]);
  for (const url of photoUrls) expect((await server.guest.get(url)).status).toBe(404);
  server.clock.advance({ days: 29 });
  await tendSafetyRecords(server.context);
  expect(await tablesHolding(server, [MARK])).toEqual(['public.reports']);
  server.clock.advance({ days: 1, hours: 1 });
  await tendSafetyRecords(server.context);

  expect(await tablesHolding(server, traces)).toEqual([]);
  expect(await mediaFiles(server)).toEqual(
    Array(3).fill(expect.stringContaining(idOf(friendsPhoto))),
  );
  for (const url of photoUrls) expect((await server.guest.get(url)).status).toBe(404);
  expect(await server.db.select().from(healthEntries)).toMatchObject([
    { dogId: carersDog.id, title: 'Limp', createdBy: null },
  ]);
});

it("keeps a photo that the user put on someone else's dog", async () => {
  const server = await startOwnServer();
  const [owner, user] = [await server.signUp(), await server.signUp()];
  const dog = await addDog(owner);
  await server.addCoCarer(dog.id, user);
  const url = await uploadPhoto(user);
  await ok(user.patch(`/dogs/${dog.id}`, { photoUrls: [url] }));
  await ok(user.delete('/me', CONFIRMED));
  await server.runJobs();

  expect((await server.guest.get(url)).status).toBe(200);
  expect(await tablesHolding(server, [user.id])).toEqual([]);
});

it('tries again until the files are gone', async () => {
  const server = await startOwnServer();
  const user = await server.signUp();
  await addDog(user, { photoUrls: [await uploadPhoto(user)] });
  await ok(user.delete('/me', CONFIRMED));
  vi.spyOn(server.context.mediaStore, 'remove').mockRejectedValueOnce(new Error('Disk away'));
  await expect(server.runJobs()).rejects.toThrow('Disk away');
  expect(await mediaFiles(server)).toHaveLength(3);

  await expect
    .poll(() => server.runJobs().then(() => mediaFiles(server)), { timeout: 20_000 })
    .toEqual([]);
});

it('drops an export that finishes after its account was purged', async () => {
  const server = await startOwnServer();
  const user = await server.signUp();
  const { exportStore } = server.context;
  const save = exportStore.save;
  vi.spyOn(exportStore, 'save').mockImplementationOnce(async (id) => {
    await ok(user.delete('/me', CONFIRMED));
    await server.runJobs();
    await save(id, []);
  });
  await ok(user.post('/me/export'));
  await server.runJobs();

  expect(await mediaFiles(server)).toEqual([]);
});
