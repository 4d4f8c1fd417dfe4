import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { backedUpTables } from '../../src/backup/tables';
import { writeBackup } from '../../src/backup/write-backup';
import { addFullAccount } from '../full-account';
import { addDog, newPhone, ok, startTestServer } from '../harness';
import { addWalk } from '../walks';

// Writes a new format's folder. On the commit that is released, run:
//   RECORD_FORMAT=format-2 npm run test:postgres -- released/record
const format = process.env.RECORD_FORMAT;

async function populate(server) {
  const full = await addFullAccount(server);
  const { user, friend, carer, dog, listing, photos } = full;
  const run = (statement) => server.db.execute(statement);
  const now = server.clock.now().toISOString();

  await ok(user.patch('/me', { mutedTopics: ['reviews'] }));
  await ok(user.put('/me/device', { platform: 'ios', token: 'device-token' }));
  await ok(
    user.patch(`/dogs/${dog.id}`, {
      ...{ breed: 'other', breedOther: 'Škoda hound', isMix: true, isBirthDateEstimated: true },
      ...{ temperament: ['playful', 'friendly'], coverFocus: { x: 1 / 3, y: 0.1 } },
      notes: `Says "woof", it's\\\nloud 🐕`,
    }),
  );
  await addDog(user, { name: 'Hidden', sex: 'female', size: 'S', isHidden: true });
  await ok(user.patch(`/dogs/${(await addDog(user, { name: 'Old' })).id}`, { hasDied: true }));
  await ok(user.post(`/dogs/${dog.id}/carers`, { phone: newPhone() }));

  const addEntry = (fields) =>
    ok(user.post(`/dogs/${dog.id}/health`, { id: randomUUID(), date: '2026-03-01', ...fields }));
  await addEntry({
    ...{ type: 'vaccination', title: 'Rabies', product: 'Rabisin', vet: 'Paws' },
    ...{ nextDueDate: '2029-03-01', notes: 'Left shoulder' },
  });
  await addEntry({
    ...{ type: 'insurance', title: 'Cover', insurer: 'Mutual' },
    ...{ policyNo: '007', validUntil: '2029-02-28' },
  });
  const deleted = await addEntry({ type: 'deworming', title: 'Tablet' });
  await ok(user.delete(`/dogs/${dog.id}/health/${deleted.id}`));

  await ok(carer.post('/friendships', { viaDogId: full.friendsDog.id }));
  const cancelled = await addWalk(server, user, { title: 'Rained off', inviteeIds: [friend.id] });
  await ok(user.post(`/walks/${cancelled.id}/cancel`));
  await ok(user.patch(`/businesses/${listing.id}`, { hours: '9–17', description: 'All pets.' }));
  for (const kind of ['view', 'call'])
    await ok(friend.post(`/businesses/${listing.id}/taps`, { kind }));
  const lapsed = `/businesses/${full.friendsListing.id}/subscription`;
  await ok(friend.put(lapsed, { subscriptionStatus: 'active' }));
  await ok(friend.put(lapsed, { subscriptionStatus: 'past_due' }));
  await ok(user.post('/me/export'));
  await server.runJobs();

  const { items: inbox } = await ok(user.get('/notifications'));
  await ok(user.post('/notifications/read', { upToId: inbox.at(-1).id }));
  const phone = newPhone();
  await ok(server.guest.post('/auth/code', { phone }));
  await ok(server.guest.post('/auth/code', { phone: newPhone() }));
  for (let tries = 0; tries < 5; tries++)
    await server.guest.post('/auth/verify', { phone, code: '000000' });
  const suspended = await server.signUp({ name: 'Suspended' });
  await addDog(suspended);
  await run(sql`update users set suspended_at = ${now} where id = ${suspended.id}`);
  await run(sql`update reports set resolved_at = ${now} where target_type = 'walk'`);
  await run(sql`update businesses set subscription_ref = 'receipt-1' where id = ${listing.id}`);
  await run(sql`update messages set photo_url = ${photos.chat}, read_at = ${now} where seq = 1`);
  await run(sql`update conversations set last_seq = 2, last_message_at = ${now}`);
  await run(sql`insert into cap_uses (cap_key, lifts_at) values ('cap', ${now})`);
  await ok(friend.post(`/saves/${listing.id}/close`));

  // Each of these leaves a job in the queue.
  await ok(friend.post('/me/export'));
  await ok(friend.post(`/businesses/${full.friendsListing.id}/announcements`, NEWS));
  const leaver = await server.signUp({ name: 'Leaver' });
  await ok(leaver.delete('/me', { confirm: 'DELETE' }));
  return full;
}

const NEWS = { text: 'Open on Sunday', radiusKm: 10 };

async function readEverything(reader) {
  const replies = {};
  async function read(url) {
    const { status, body } = await reader.get(url);
    if (status === 200) replies[url] = body;
    return body?.items?.map(({ id }) => id) ?? [];
  }
  async function readEach(list, base, ...parts) {
    for (const id of await read(list))
      for (const part of ['', ...parts]) await read(`${base}/${id}${part}`);
  }

  for (const url of [
    ...['/me', '/me/unread', '/me/invites', '/me/export', '/me/deletion', '/notifications'],
    ...['/nearby/dogs', '/nearby/dogs?breed=beagle', '/nearby/dogs?temperament=playful'],
    ...['/nearby/counts', '/nearby/cells', '/nearby/walks', '/walks?period=past'],
    ...['/friendships', '/blocks'],
  ])
    await read(url);
  await readEach('/me/dogs', '/dogs', '/health', '/carers');
  await readEach('/favourites', '/dogs');
  await readEach('/conversations', '/conversations', '/messages');
  await readEach('/walks', '/walks');
  await readEach('/businesses', '/businesses', '/reviews');
  await readEach('/me/businesses', '/businesses', '/subscription', '/announcements', '/statistics');
  return { token: reader.token, replies };
}

async function emptyColumns(db) {
  const empty = [];
  for (const { name, columns } of await backedUpTables(db)) {
    const { rows } = await db.execute(sql`table ${sql.identifier(name)}`);
    const isEmpty = (column) => rows.every((row) => String(row[column] ?? '') === '');
    empty.push(...columns.filter(isEmpty).map((column) => `${name}.${column}`));
  }
  return empty;
}

it.runIf(format)('records what this release stores, with every column in use', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { user, friend } = await populate(server);
  expect(await emptyColumns(server.db)).toEqual([]);

  const folder = join(import.meta.dirname, format);
  const { dataDir, databaseUrl } = server.context.settings;
  await mkdir(folder);
  const accounts = [await readEverything(user), await readEverything(friend)];
  const recording = JSON.stringify({ now: server.clock.now(), accounts });
  await writeFile(join(folder, 'replies.json'), recording);
  await writeBackup(server.context, join(folder, 'backup.zip'), () => {});
  await cp(join(dataDir, 'media'), join(folder, 'media'), { recursive: true });
  const flags = ['--no-owner', '--no-privileges', '--rows-per-insert=100'];
  execFileSync('pg_dump', [...flags, `--file=${join(folder, 'database.sql')}`, databaseUrl]);
});
