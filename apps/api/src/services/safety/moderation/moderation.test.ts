import { afterAll, expect, it, onTestFinished } from 'vitest';
import { MARK, addFullAccount } from '../../../../test/full-account';
import { addDog, ok, startTestServer } from '../../../../test/harness';
import { runCommand } from '../../../../test/process';
import { createStorage } from '../../../../test/storage';
import { listOpenReports } from './open-reports';
import { removeReportedContent } from './remove-content';
import { reinstateAccount, suspendAccount } from './suspension';

const server = await startTestServer();
afterAll(server.close);

it('shows and removes each kind of content, and keeps the health record', async () => {
  const { user, friend, dog, walk, listing, friendsListing, conversationId, photos } =
    await addFullAccount(server);
  const aboutUser = async () =>
    (await listOpenReports(server.db)).filter(({ reporterId }) => reporterId === friend.id);
  const open = await aboutUser();
  expect(open).toHaveLength(6);
  for (const report of open) {
    expect(report.authorId).toBe(user.id);
    expect(report.copy[0].words.join()).toContain(MARK);
    await removeReportedContent(server.context, report);
  }

  expect(await aboutUser()).toEqual([]);
  for (const url of [
    `/conversations/${conversationId}/messages`,
    `/walks/${walk.id}`,
    '/notifications',
    '/nearby/dogs',
    '/businesses',
  ]) {
    expect(JSON.stringify(await ok(friend.get(url))), url).not.toContain(MARK);
  }
  expect((await ok(friend.get(`/walks/${walk.id}`))).status).toBe('cancelled');
  expect((await friend.get(`/businesses/${listing.id}`)).status).toBe(404);
  expect((await ok(friend.get(`/businesses/${friendsListing.id}`))).ratingAvg).toBe(5);
  for (const url of Object.values(photos)) expect((await server.guest.get(url)).status).toBe(404);
  expect((await ok(user.get(`/dogs/${dog.id}/health`))).items).toHaveLength(1);
});

it('hides a suspended account and refuses its sign-in, until it is reinstated', async () => {
  const { user, friend, dog, friendsListing } = await addFullAccount(server);
  const seenByFriend = async () => [
    (await friend.get(`/dogs/${dog.id}`)).status,
    (await ok(friend.get(`/businesses/${friendsListing.id}`))).ratingCount,
  ];

  await suspendAccount(server.context, user.id);
  expect(await seenByFriend()).toEqual([404, 1]);
  expect((await user.get('/me')).status).toBe(401);
  await expect(server.signIn(user.phone)).rejects.toThrow(/suspended/);

  await reinstateAccount(server.context, user.id);
  expect(await seenByFriend()).toEqual([200, 2]);
  server.clock.advance({ minutes: 1 });
  expect((await server.signIn(user.phone)).id).toBe(user.id);
});

it("runs from the command line, where users' text cannot drive the terminal", async () => {
  const storage = await createStorage();
  onTestFinished(storage.remove);
  const site = await startTestServer({ env: storage.env });
  const dog = await addDog(await site.signUp(), { notes: 'Rude\u001b[2J' });
  await ok(
    (await site.signUp()).post('/reports', { targetType: 'dog', targetId: dog.id, reason: 'Look' }),
  );
  await site.close();
  async function reports(...args) {
    const command = runCommand(['reports', ...args], storage.env);
    await command.exitCode;
    return command.output();
  }

  const listed = await reports();
  expect(listed).toContain(String.raw`'Rude\x1B[2J'`);
  const [, id] = /Report (\S+),/.exec(listed);
  expect(await reports('dismiss', id)).toContain('Dismissed.');
  expect(await reports('remove', id)).toContain('No open report has the id');
});
