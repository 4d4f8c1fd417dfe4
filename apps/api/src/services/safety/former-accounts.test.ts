import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { addDog, ok, startTestServer } from '../../../test/harness';
import { restoreBackup } from '../../backup/restore-backup';
import { writeBackup } from '../../backup/write-backup';
import { formerAccounts } from '../../db/schema/safety';
import { listOpenReports } from './moderation/open-reports';
import { reinstateAccount, suspendAccount } from './moderation/suspension';
import { tendSafetyRecords } from './upkeep';

const server = await startTestServer();
afterAll(server.close);

const sees = async (user, dog) => (await user.get(`/dogs/${dog.id}`)).status === 200;
const blockList = async (user) => (await ok(user.get('/blocks'))).items;
const keptOf = (id) => server.db.select().from(formerAccounts).where(eq(formerAccounts.id, id));
const comeBack = ({ phone }) => server.signUp({ phone, name: 'Returner' });

async function leave(user) {
  await ok(user.delete('/me', { confirm: 'DELETE' }));
  await server.runJobs();
}

async function blockedLeaver() {
  const [blocker, leaver] = [await server.signUp(), await server.signUp({ name: 'Leaver' })];
  const dog = await addDog(blocker);
  await ok(blocker.put(`/blocks/${leaver.id}`));
  await leave(leaver);
  return { blocker, leaver, dog };
}

async function aYearPasses() {
  server.clock.advance({ hours: 365 * 24 });
  await tendSafetyRecords(server.context);
}

it('keeps a block through two deletions, and shows the blocker one deleted account', async () => {
  const { blocker, leaver, dog } = await blockedLeaver();
  const listed = [
    { id: leaver.id, displayName: 'Deleted account', avatarUrl: null, isDeleted: true },
  ];
  expect(await blockList(blocker)).toEqual(listed);

  await leave(await comeBack(leaver));
  const returner = await comeBack(leaver);
  const newDog = await addDog(returner);
  expect([await sees(returner, dog), await sees(blocker, newDog)]).toEqual([false, false]);
  const nearby = (await ok(returner.get('/nearby/dogs'))).items;
  expect(nearby.map(({ id }) => id)).not.toContain(dog.id);
  expect(await blockList(blocker)).toEqual(listed);

  // Nothing that the blocker does with the new id gives the link away or undoes the block.
  const report = { targetType: 'user', targetId: returner.id, reason: 'Is it them?' };
  expect((await blocker.post('/reports', report)).status).toBe(404);
  await ok(blocker.put(`/blocks/${returner.id}`));
  await ok(blocker.delete(`/blocks/${returner.id}`));
  expect(await sees(returner, dog)).toBe(false);

  await ok(blocker.delete(`/blocks/${leaver.id}`));
  expect(await sees(returner, dog)).toBe(true);
  expect(await blockList(blocker)).toEqual([]);
});

it('keeps nothing of an account with nothing against it, nor the blocks that it made', async () => {
  const [leaver, other] = [await server.signUp(), await server.signUp()];
  await ok(leaver.put(`/blocks/${other.id}`));
  await leave(leaver);
  expect(await keptOf(leaver.id)).toEqual([]);
  expect(await sees(await comeBack(leaver), await addDog(other))).toBe(true);
});

it('forgets the hash after a year, but holds the block on someone who came back', async () => {
  const [away, back] = [await blockedLeaver(), await blockedLeaver()];
  await comeBack(back.leaver);
  await aYearPasses();

  for (const [{ blocker, leaver, dog }, isSeen] of [
    [away, true],
    [back, false],
  ]) {
    expect(await keptOf(leaver.id)).toMatchObject([{ numberHash: null }]);
    expect(await sees(await comeBack(leaver), dog)).toBe(isSeen);
    expect(await blockList(await server.signIn(blocker.phone))).toMatchObject([{ id: leaver.id }]);
  }
});

async function reportedLeaver() {
  const [reporter, leaver] = [await server.signUp(), await server.signUp({ name: 'Leaver' })];
  await ok(reporter.post('/reports', { targetType: 'user', targetId: leaver.id, reason: 'Rude' }));
  await leave(leaver);
  return leaver;
}

it('keeps a report, whose author can be suspended in their next account', async () => {
  const leaver = await reportedLeaver();
  const returner = await comeBack(leaver);
  expect(await listOpenReports(server.db)).toContainEqual(
    expect.objectContaining({
      authorId: leaver.id,
      copy: [{ authorId: leaver.id, words: ['Leaver'], photoUrls: [] }],
    }),
  );
  await suspendAccount(server.context, leaver.id);
  expect((await returner.get('/me')).status).toBe(401);
  await expect(comeBack(leaver)).rejects.toThrow(/suspended/);
});

it('keeps a deleted, suspended number out until it is reinstated or a year has passed', async () => {
  const [forgiven, patient] = [await reportedLeaver(), await reportedLeaver()];
  for (const leaver of [forgiven, patient]) {
    await suspendAccount(server.context, leaver.id);
    await expect(comeBack(leaver)).rejects.toThrow(/suspended/);
  }
  await reinstateAccount(server.context, forgiven.id);
  server.clock.advance({ days: 31 });
  await tendSafetyRecords(server.context);
  await comeBack(forgiven);
  await expect(comeBack(patient)).rejects.toThrow(/suspended/);

  await aYearPasses();
  expect(await keptOf(patient.id)).toEqual([]);
  await comeBack(patient);
});

it('still knows the number after a backup is restored on another server', async () => {
  const { leaver, dog } = await blockedLeaver();
  const folder = await mkdtemp(join(tmpdir(), 'dos-former-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeBackup(server.context, join(folder, 'backup.zip'), () => {});
  const restored = await startTestServer();
  onTestFinished(restored.close);
  await restoreBackup(restored.context, join(folder, 'backup.zip'), () => {});

  restored.context.secret = 'A backup leaves the secret out.';
  expect(await sees(await restored.signUp({ phone: leaver.phone }), dog)).toBe(false);
  expect(await sees(await restored.signUp(), dog)).toBe(true);
});
