import { afterAll, expect, it } from 'vitest';
import { addDog, ok, startTestServer } from '../../../test/harness';
import { addWalk } from '../../../test/walks';

const server = await startTestServer();
afterAll(server.close);

async function walkWithGuest(isOpen) {
  const [host, guest] = [await server.signUp(), await server.signUp()];
  await server.befriend(host, guest);
  const walk = await addWalk(server, host, { isOpen, inviteeIds: [guest.id] });
  const path = `/walks/${walk.id}`;
  await ok(guest.post(`${path}/join`));
  return { host, guest, walk, path };
}

it('keeps a removed walker out of an open walk, and tells them once', async () => {
  const { host, guest, walk, path } = await walkWithGuest(true);
  const remove = () => ok(host.delete(`${path}/participants/${guest.id}`));
  await Promise.all([remove(), remove()]);
  await ok(host.put(`/blocks/${guest.id}`));
  await ok(host.delete(`/blocks/${guest.id}`));

  expect((await guest.get(path)).status).toBe(404);
  expect((await guest.post(`${path}/join`)).status).toBe(404);
  for (const list of ['/walks', '/nearby/walks']) {
    expect(JSON.stringify(await ok(guest.get(list)))).not.toContain(walk.id);
  }
  expect(await ok(host.get(path))).toMatchObject({
    goingCount: 1,
    participants: [{ userId: host.id }],
  });
  expect((await ok(guest.get('/notifications'))).items).toMatchObject([
    { title: 'You were taken off a walk' },
  ]);
  await ok(guest.post('/reports', { targetType: 'walk', targetId: walk.id, reason: 'Unfair' }));
});

it.each(['host', 'guest'])(
  'gives no place on a private walk back when the %s unblocks, even as friends again',
  async (side) => {
    const { host, guest, path } = await walkWithGuest(false);
    const [blocker, blocked] = side === 'host' ? [host, guest] : [guest, host];
    await ok(blocker.put(`/blocks/${blocked.id}`));
    await ok(blocker.delete(`/blocks/${blocked.id}`));
    const request = await ok(guest.post('/friendships', { viaDogId: (await addDog(host)).id }));
    await ok(host.post(`/friendships/${request.id}/accept`));

    expect((await guest.get(path)).status).toBe(404);
    expect((await guest.post(`${path}/join`)).status).toBe(404);
    const next = await addWalk(server, host, { inviteeIds: [guest.id] });
    await ok(guest.post(`/walks/${next.id}/join`));
  },
);

it('takes the place away on undoing a block that an earlier release made', async () => {
  const { host, guest, path } = await walkWithGuest(true);
  await server.block(host, guest);
  await ok(host.delete(`/blocks/${guest.id}`));

  expect(await ok(guest.get(path))).not.toHaveProperty('areaLabel');
  expect(await ok(guest.post(`${path}/join`))).toHaveProperty('areaLabel');
});
