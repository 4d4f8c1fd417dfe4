import { WRITES } from '@dos/core/api/changes';
import { afterAll, expect, it, vi } from 'vitest';
import { addDog, ok, startTestServer, uploadPhoto } from '../../test/harness';
import { addWalk } from '../../test/walks';
import { createWorld, describedOperations } from '../../test/world';
import { sendSignal } from '../realtime/signals';
import { listOpenReports } from '../services/safety/moderation/open-reports';
import { removeReportedContent } from '../services/safety/moderation/remove-content';
import { reinstateAccount, suspendAccount } from '../services/safety/moderation/suspension';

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

it('tells an invited friend of the walk that crossing requests give them back', async () => {
  const world = await createWorld(server);
  const { owner, friend } = world.users;
  await ok(owner.request(world.requestFor('POST /friendships/{id}/cancel')));
  await ok(owner.post('/friendships', { viaDogId: (await addDog(friend)).id }));
  await heardDuring(world, () => {});
  const cross = () => ok(friend.request(world.requestFor('POST /friendships')));
  expect(await heardDuring(world, cross)).toContain('friend:walk');
});

/** As `heardDuring`, on one line and without the roles that are left out. */
async function othersHearing(world, act, ...leftOut) {
  const heard = await heardDuring(world, act);
  return heard.filter((one) => !leftOut.includes(one.split(':')[0])).join(' ');
}

/** The stranger joins a walk of the owner's, to which `bringer` takes the owner's dog. */
async function worldOnWalk(bringer = 'owner') {
  const world = await createWorld(server);
  const { url: dogUrl } = world.requestFor('GET /dogs/{id}');
  const dogId = dogUrl.split('/').at(-1);
  const walk = await addWalk(server, world.users.owner, { isOpen: true, dogIds: [] });
  await ok(world.users[bringer].post(`/walks/${walk.id}/join`, { dogIds: [dogId] }));
  await ok(world.users.stranger.post(`/walks/${walk.id}/join`, { dogIds: [] }));
  await heardDuring(world, () => {});
  return { ...world, dogUrl, dogId };
}

it("tells a planned walk of its dog's new name or cover, and a past one of neither", async () => {
  const world = await worldOnWalk();
  const { owner } = world.users;
  const hearing = (edit) =>
    othersHearing(world, () => ok(owner.patch(world.dogUrl, edit)), 'owner', 'coCarer');
  const photoUrls = [await uploadPhoto(owner), await uploadPhoto(owner)];

  expect(await hearing({ name: 'Max' })).toBe('stranger:walk');
  expect(await hearing({ photoUrls })).toBe('stranger:walk');
  expect(await hearing({ photoUrls: photoUrls.slice(0, 1) })).toBe('');
  server.clock.advance({ days: 3 });
  expect(await hearing({ name: 'Rex' })).toBe('');
});

it('tells a walk when the co-carer who brings a dog stops caring for it', async () => {
  const world = await worldOnWalk('coCarer');
  const { owner, coCarer } = world.users;
  const { items } = await ok(owner.get(`${world.dogUrl}/carers`));
  const { id } = items.find(({ person }) => person?.id === coCarer.id);
  const remove = () => ok(owner.delete(`${world.dogUrl}/carers/${id}`));
  expect(await othersHearing(world, remove, 'owner', 'coCarer')).toBe('stranger:walk');
});

it.each([
  ['owner', 'coCarer'],
  ['coCarer', 'owner'],
])('tells the rest of a walk when the %s blocks the %s', async (blocker, blocked) => {
  const world = await worldOnWalk('coCarer');
  const block = () => ok(world.users[blocker].put(`/blocks/${world.users[blocked].id}`));
  expect(await othersHearing(world, block, blocker, blocked)).toBe('stranger:walk');
});

it.each([
  ['owner', 'coCarer:dog friend:conversation friend:invite friend:walk'],
  ['friend', 'owner:conversation owner:invite owner:walk'],
  ['coCarer', 'owner:dog'],
  ['blocked', ''],
])('tells those who shared a record with the %s of their deletion', async (role, heard) => {
  const world = await createWorld(server);
  await heardDuring(world, server.runJobs);
  const remove = () =>
    ok(world.users[role].request(world.requestFor('DELETE /me'))).then(server.runJobs);
  expect(await othersHearing(world, remove, role)).toBe(heard);
});

it('tells them of a suspension too, and of its end', async () => {
  const world = await quietWorld();
  for (const act of [suspendAccount, reinstateAccount]) {
    expect(
      await othersHearing(world, () => act(server.context, world.users.owner.id), 'owner'),
    ).toBe('coCarer:dog friend:conversation friend:invite friend:walk');
  }
});

it.each([
  ['user', 'GET /people/{id}', 'owner:account'],
  [
    'dog',
    'GET /dogs/{id}',
    'coCarer:dog friend:invite owner:dog owner:invite owner:walk stranger:walk',
  ],
  ['conversation', 'GET /conversations/{id}', 'friend:conversation owner:conversation'],
  ['walk', 'GET /walks/{id}', 'friend:walk owner:walk'],
  ['business', 'GET /businesses/{id}', 'owner:business'],
  ['review', 'DELETE /reviews/{id}', 'asker:review owner:review'],
  ['reply', 'DELETE /reviews/{id}', 'asker:review owner:review'],
])('tells those entitled when the moderators remove a %s', async (targetType, operation, heard) => {
  const world = await worldOnWalk();
  await ok(world.users.owner.request(world.requestFor('PUT /reviews/{id}/reply')));
  const [id, targetId] = [crypto.randomUUID(), world.requestFor(operation).url.split('/').at(-1)];
  await ok(world.users.friend.post('/reports', { id, targetType, targetId, reason: 'Abuse' }));
  const [report] = await listOpenReports(server.db, id);
  await heardDuring(world, () => {});
  expect(await othersHearing(world, () => removeReportedContent(server.context, report))).toBe(
    heard,
  );
});

it('tells only its owner that an export is ready', async () => {
  const world = await createWorld(server);
  await heardDuring(world, () => ok(world.users.owner.post('/me/export')));
  expect(await othersHearing(world, server.runJobs)).toBe('owner:export');
});
