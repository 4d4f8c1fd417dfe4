import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parsePhotoUrl } from '@dos/core/photos';
import { afterAll, expect, it } from 'vitest';
import { addListing, reportSubscription } from '../../../test/businesses';
import { MARK, addFullAccount } from '../../../test/full-account';
import { DOG_DETAILS, ok, startTestServer } from '../../../test/harness';
import { MEETING } from '../../../test/walks';
import { messages } from '../../db/schema/chat';

const server = await startTestServer();
afterAll(server.close);
const { settings, exportStore, mediaStore } = server.context;

async function prepare(user) {
  await ok(user.post('/me/export'));
  await server.runJobs();
  return ok(user.get('/me/export'));
}

/** The export's files by name, as the system's `unzip` extracts them. It checks each checksum. */
async function unzipExportOf(user) {
  const { bytes } = await user.get((await prepare(user)).url);
  const folder = await mkdtemp(join(settings.dataDir, 'unzipped-'));
  await writeFile(`${folder}.zip`, bytes);
  execFileSync('unzip', ['-q', `${folder}.zip`, '-d', folder]);
  const files = {};
  for (const name of await readdir(folder, { recursive: true })) {
    if (name === 'photos') continue;
    const content = await readFile(join(folder, name));
    files[name] = name.endsWith('.json') ? JSON.parse(String(content)) : content;
  }
  return files;
}

const storedNames = () => readdir(join(settings.dataDir, 'media', 'exports'));

it("matches the account, and holds nobody else's number or position", async () => {
  const { user, friend, carer, rival, photos, friendsPoint } = await addFullAccount(server);
  const files = await unzipExportOf(user);
  const sorted = (name, field) => files[name].map((item) => item[field]).sort();

  expect(files).toMatchObject({
    'user.json': await ok(user.get('/me')),
    'dogs.json': (await ok(user.get('/me/dogs'))).items,
    'messages.json': [
      { with: 'Friend', text: `"${MARK}" says\nhello 🐕`, photoUrl: photos.chat },
      { senderId: friend.id, text: 'Hello back' },
    ],
    'reviews.json': [{ businessName: 'Paws', stars: 1, text: `${MARK} review` }],
    'favourites.json': [{ dogName: 'Pip' }],
    'friends.json': [
      {
        displayName: 'Friend',
        status: 'accepted',
        reason: 'play',
        fromDogId: expect.any(String),
        viaDogId: expect.any(String),
      },
    ],
    'listings.json': [{ name: `${MARK} vets` }],
    'replies.json': [{ reply: `${MARK} reply` }],
    'announcements.json': [{ text: `${MARK} news` }],
    'blocks.json': [{ displayName: 'Rival' }],
    'reports.json': [{ reason: MARK }],
  });
  expect(files['dogs.json']).toContainEqual(expect.objectContaining(DOG_DETAILS));
  expect(sorted('health.json', 'title')).toEqual(['Limp', `${MARK} check-up`]);
  expect(sorted('health.json', 'date')).toEqual(['2024-02-29', '2024-02-29']);
  expect(sorted('walks.json', 'title')).toEqual(['River loop', 'Unanswered', `${MARK} walk`]);
  expect(files['walks.json']).toContainEqual(
    expect.objectContaining({
      ...MEETING,
      areaLabel: `${MARK} gate`,
      dogIds: [expect.any(String)],
    }),
  );

  const ids = Object.values(photos).map((url) => parsePhotoUrl(url).id);
  expect(Object.keys(files).filter((name) => name.startsWith('photos/'))).toHaveLength(ids.length);
  for (const id of ids) {
    expect(files[`photos/${id}.webp`]).toEqual(await readFile(mediaStore.pathOf(id, 'full')));
  }

  const everything = JSON.stringify(files);
  for (const other of [friend, carer, rival]) {
    const { approxLat, approxLng } = await ok(other.get('/me'));
    expect(everything).not.toContain(other.phone.slice(2));
    expect(everything).not.toContain(`${approxLat},"approxLng":${approxLng}`);
  }
  expect(everything.match(/approxLat/g)).toHaveLength(1);
  expect(everything).not.toContain(String(friendsPoint.areaLat));
  expect(everything).not.toContain('Secret bench');
});

it("holds a long thread whole and in order, and only the user's side of a blocked one", async () => {
  const [user, friend] = [await server.signUp(), await server.signUp()];
  expect((await unzipExportOf(user))['messages.json']).toEqual([]);
  const { conversationId } = await server.befriend(user, friend);
  const seqs = Array.from({ length: 1201 }, (_, index) => index + 1);
  await server.db.insert(messages).values(
    seqs.map((seq) => ({
      ...{ conversationId, seq, text: 'Woof', sentAt: server.clock.now() },
      senderId: seq > 1100 ? user.id : friend.id,
    })),
  );
  const exported = async () => (await unzipExportOf(user))['messages.json'].map(({ seq }) => seq);

  expect(await exported()).toEqual(seqs);
  await server.block(friend, user);
  expect(await exported()).toEqual(seqs.slice(1100));
});

it('gives the file only to its owner, by a link that soon expires', async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  const { url } = await prepare(user);
  expect((await user.get(url)).headers['content-type']).toBe('application/zip');
  expect((await server.guest.get(url)).status).toBe(401);
  expect((await other.get(url)).status).toBe(404);
  expect(await ok(other.get('/me/export'))).toBeNull();
  expect((await user.get(url.split('?')[0])).status).toBe(404);

  server.clock.advance({ minutes: 61 });
  expect((await user.get(url)).status).toBe(404);
  expect((await user.get((await ok(user.get('/me/export'))).url)).status).toBe(200);
});

it('keeps one export for each account, for seven days', async () => {
  const user = await server.signUp();
  const [first, twin] = await Promise.all([1, 2].map(() => ok(user.post('/me/export'))));
  expect(twin).toEqual({ ...first, status: 'preparing', url: null });
  await server.runJobs();
  const second = await prepare(user);
  expect(await storedNames()).not.toContain(`${first.id}.zip`);

  server.clock.advance({ days: 7, seconds: -1 });
  const { url } = await ok(user.get('/me/export'));
  expect(await storedNames()).toContain(`${second.id}.zip`);
  server.clock.advance({ seconds: 1 });
  expect([(await user.get(url)).status, await ok(user.get('/me/export'))]).toEqual([404, null]);
  await server.context.jobs.enqueue(server.db, 'sweep-exports', {});
  await server.runJobs();
  expect(await storedNames()).toEqual([]);
});

it('notifies the user only when it took over a minute', async () => {
  const user = await server.signUp();
  const inbox = async () => (await ok(user.get('/notifications'))).items;
  await prepare(user);
  expect(await inbox()).toEqual([]);

  const { id } = await ok(user.post('/me/export'));
  server.clock.advance({ seconds: 61 });
  await server.runJobs();
  expect(await inbox()).toMatchObject([{ subjectType: 'export', subjectId: id }]);
});

it('leaves no file when an entry cannot be read', async () => {
  async function* breaking() {
    yield '[';
    throw new Error('The database went away.');
  }
  for (const entry of [{ text: breaking() }, { path: join(settings.dataDir, 'missing') }]) {
    await expect(exportStore.save('broken', [{ name: 'a', ...entry }])).rejects.toThrow();
  }
  expect(String(await storedNames())).not.toContain('broken');
});

it('gives a subscription whose grace period has ended as cancelled', async () => {
  const owner = await server.signUp();
  const { id } = await addListing(owner);
  for (const status of ['active', 'past_due']) await ok(reportSubscription(owner, id, status));
  server.clock.advance({ days: 8 });

  expect((await unzipExportOf(owner))['listings.json']).toMatchObject([
    { subscriptionStatus: 'cancelled' },
  ]);
});
