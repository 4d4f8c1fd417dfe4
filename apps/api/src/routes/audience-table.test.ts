import { WRITES } from '@dos/core/api/changes';
import { afterAll, expect, it, vi } from 'vitest';
import { ok, startTestServer } from '../../test/harness';
import { addWalk } from '../../test/walks';
import { createWorld, describedOperations } from '../../test/world';
import { sendSignal } from '../realtime/signals';

const server = await startTestServer();
afterAll(server.close);

const writes = [...(await describedOperations(server)).keys()].filter(
  (operation) => !operation.startsWith('GET'),
);
const inContract = (operation) => operation.replace(/\{(\w+)\}/g, ':$1');

/** Who makes the request, if not the owner. */
const EDITORS = {
  'PUT /favourites/{dogId}': 'stranger',
  'PUT /passes/{dogId}': 'stranger',
  'POST /dogs/{id}/health': 'coCarer',
  'POST /invites/{id}/accept': 'friend',
  'POST /invites/{id}/decline': 'friend',
  'POST /friendships': 'stranger',
  'POST /walks/{id}/join': 'stranger',
  'POST /walks/{id}/leave': 'friend',
  'PUT /businesses/{id}/review': 'stranger',
  'DELETE /reviews/{id}': 'asker',
};

/** Who hears of what, beside the editor. For any other operation, nobody does. */
const OTHERS_WHO_HEAR = {
  'PATCH /dogs/{id}': 'coCarer:dog',
  'DELETE /dogs/{id}': 'coCarer:dog friend:invite',
  'POST /dogs/{id}/health': 'owner:health',
  'PATCH /dogs/{id}/health/{entryId}': 'coCarer:health',
  'DELETE /dogs/{id}/health/{entryId}': 'coCarer:health',
  'DELETE /dogs/{id}/carers/{carerId}': 'coCarer:dog friend:invite',
  'POST /dogs/{id}/transfer': 'coCarer:dog friend:invite',
  'POST /invites/{id}/accept': 'coCarer:dog owner:dog owner:invite',
  'POST /invites/{id}/decline': 'owner:invite',
  'POST /friendships': 'owner:friendship',
  'POST /friendships/{id}/accept': 'asker:friendship',
  'POST /friendships/{id}/decline': 'asker:friendship',
  'POST /friendships/{id}/cancel': 'friend:friendship friend:walk',
  'POST /walks/{id}/join': 'owner:walk',
  'POST /walks/{id}/leave': 'owner:walk',
  'POST /walks/{id}/cancel': 'friend:walk',
  'DELETE /walks/{id}/participants/{userId}': 'friend:walk',
  'PUT /businesses/{id}/review': 'owner:business',
  'DELETE /reviews/{id}': 'owner:review',
  'PUT /reviews/{id}/reply': 'asker:review',
};

/** Each `role:subject` that is signalled while `act` runs. */
async function heardDuring({ users }, act) {
  const heard = new Set<string>();
  let isOver = false;
  const roleOf = (userId) => Object.keys(users).find((role) => users[role].id === userId);
  const stop = server.context.signals.subscribe({
    onSignal(signal) {
      isOver ||= signal.userIds[0] === 'end';
      if (signal.kind !== 'changed') return;
      for (const role of signal.userIds.map(roleOf)) heard.add(`${role}:${signal.subject}`);
    },
  });
  await act();
  // Signals keep their order, so all the others have come by the time this one does.
  await sendSignal(server.db, { kind: 'sessions-ended', userIds: ['end'] });
  await vi.waitUntil(() => isOver, { interval: 2, timeout: 20_000 });
  stop();
  return [...heard].sort();
}

async function quietWorld() {
  const world = await createWorld(server);
  await heardDuring(world, () => {});
  return world;
}

it.each(writes)('%s declares who hears of it', (operation) => {
  const line = `'${inContract(operation)}': { subject: 'params.id' | 'reply.id' | 'me' } or NOBODY_HEARS`;
  expect(
    WRITES[inContract(operation)],
    `Add to WRITES in packages/core/src/api/changes.ts:\n  ${line}\n`,
  ).toBeDefined();
});

it('declares nothing that the contract lacks', () => {
  expect(writes.map(inContract)).toEqual(expect.arrayContaining(Object.keys(WRITES)));
});

const subjectsOf = (operation) => Object.keys(WRITES[inContract(operation)] ?? {});

it.each(writes.filter((operation) => subjectsOf(operation).length > 0))(
  '%s is heard by those entitled, and by nobody else',
  async (operation) => {
    const world = await quietWorld();
    const editor = EDITORS[operation] ?? 'owner';
    const heard = await heardDuring(world, () =>
      ok(world.users[editor].request(world.requestFor(operation))),
    );
    const others = heard.filter((one) => !one.startsWith(`${editor}:`));
    expect(others.join(' '), 'Name them in OTHERS_WHO_HEAR').toBe(OTHERS_WHO_HEAR[operation] ?? '');
    for (const subject of subjectsOf(operation)) expect(heard).toContain(`${editor}:${subject}`);
  },
);

it('tells nobody of a refused write', async () => {
  const world = await quietWorld();
  const edit = () => world.users.stranger.request(world.requestFor('PATCH /dogs/{id}'));
  expect(await heardDuring(world, edit)).toEqual([]);
});

it('tells a co-carer who muted carer notices that they were removed, and then no more', async () => {
  const world = await createWorld(server);
  const { owner, coCarer } = world.users;
  await ok(coCarer.patch('/me', { mutedTopics: ['carers', 'health'] }));
  const { url } = world.requestFor('GET /dogs/{id}/carers');
  const carer = (await ok(owner.get(url))).items.find(({ person }) => person?.id === coCarer.id);

  const remove = () => ok(owner.delete(`${url}/${carer.id}`));
  expect(await heardDuring(world, remove)).toContain('coCarer:dog');
  const edit = () => ok(owner.request(world.requestFor('PATCH /dogs/{id}')));
  expect(await heardDuring(world, edit)).toEqual(['owner:dog']);
});

it.each(['isHidden', 'hasDied'])(
  'tells a walk when its dog leaves or returns by %s',
  async (field) => {
    const world = await createWorld(server);
    const { owner, stranger } = world.users;
    const { url } = world.requestFor('GET /dogs/{id}');
    const walk = await addWalk(server, owner, { isOpen: true, dogIds: [url.split('/').at(-1)] });
    await ok(stranger.post(`/walks/${walk.id}/join`, { dogIds: [] }));
    await heardDuring(world, () => {});
    const isHeard = async (edit) =>
      (await heardDuring(world, () => ok(owner.patch(url, edit)))).includes('stranger:walk');

    expect(await isHeard({ notes: 'Likes mud' })).toBe(false);
    expect(await isHeard({ [field]: true })).toBe(true);
    expect(await isHeard({ notes: 'Liked mud' })).toBe(false);
    expect(await isHeard({ [field]: false })).toBe(true);
  },
);

it('tells a blocked person only of what they lose or regain, and only once', async () => {
  const world = await quietWorld();
  const { owner, friend, stranger } = world.users;
  const heardBy = async (role, act) =>
    (await heardDuring(world, () => ok(act()))).filter((one) => one.startsWith(role)).join(' ');

  expect(await heardBy('stranger', () => owner.put(`/blocks/${stranger.id}`))).toBe('');
  const block = () => owner.put(`/blocks/${friend.id}`);
  expect(await heardBy('friend', block)).toBe('friend:conversation friend:invite friend:walk');
  expect(await heardBy('friend', block)).toBe('');
  const unblock = () => owner.delete(`/blocks/${friend.id}`);
  expect(await heardBy('friend', unblock)).toBe('friend:conversation friend:invite');
});

it('tells those who shared a record with an account that is deleted', async () => {
  const world = await quietWorld();
  const remove = () => ok(world.users.owner.request(world.requestFor('DELETE /me')));
  const heard = await heardDuring(world, remove);
  expect(heard.filter((one) => !one.startsWith('owner:')).join(' ')).toBe(
    'coCarer:dog friend:conversation friend:invite friend:walk',
  );
});
