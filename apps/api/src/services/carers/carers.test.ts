import { limits } from '@dos/core/limits';
import { addDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { addDog, newPhone, ok, startTestServer } from '../../../test/harness';
import { notifications } from '../../db/schema/inbox';
import { walkCompanions, walks } from '../../db/schema/walks';

const server = await startTestServer();
afterAll(server.close);

async function sharedDog() {
  const owner = await server.signUp({ name: 'Owner A' });
  const dog = await addDog(owner);
  const path = `/dogs/${dog.id}`;
  async function join(name) {
    const user = await server.signUp({ name });
    const { id } = await ok(owner.post(`${path}/carers`, { phone: user.phone }));
    await ok(user.post(`/invites/${id}/accept`));
    server.clock.advance({ seconds: 1 });
    return { ...user, carerId: id };
  }
  const listedFor = async (user) =>
    (await ok(user.get(`${path}/carers`))).items.map(
      ({ role, person, invitedPhone }) => `${role} ${person?.displayName ?? invitedPhone}`,
    );
  return { owner, dog, path, listedFor, b: await join('Carer B'), c: await join('Carer C') };
}

it('shows invited numbers to the owner alone, and the list to carers alone', async () => {
  const { owner, b, path, listedFor } = await sharedDog();
  const phone = newPhone();
  await ok(owner.post(`${path}/carers`, { phone }));
  const active = ['owner Owner A', 'cocarer Carer B', 'cocarer Carer C'];

  expect(await listedFor(owner)).toEqual([...active, `cocarer ${phone}`]);
  expect(await listedFor(b)).toEqual(active);
  expect(JSON.stringify(await ok(b.get(`${path}/carers`)))).not.toContain('+1');
  expect((await (await server.signUp()).get(`${path}/carers`)).status).toBe(404);
});

it('hides co-carers with a block between them from each other', async () => {
  const { b, c, listedFor } = await sharedDog();
  await server.block(b, c);
  expect(await listedFor(c)).toEqual(['owner Owner A', 'cocarer Carer C']);
});

it("refuses a co-carer everything that is the owner's", async () => {
  const { owner, b, c, path } = await sharedDog();
  const replies = [
    await b.post(`${path}/carers`, { phone: newPhone() }),
    await b.delete(`${path}/carers/${owner.id}`),
    await b.delete(`${path}/carers/${c.carerId}`),
    await b.post(`${path}/transfer`, { carerId: b.carerId }),
    await b.delete(path),
  ];
  expect(replies.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403]);
  expect((await owner.delete(`${path}/carers/${owner.id}`)).status).toBe(409);
});

it('ends access for good on removal or leaving, and tells the other side', async () => {
  const { owner, b, c, path, listedFor } = await sharedDog();
  await ok(owner.delete(`${path}/carers/${b.carerId}`));
  await ok(c.delete(`${path}/carers/${c.carerId}`));

  for (const user of [b, c]) {
    expect((await user.post(`/invites/${user.carerId}/accept`)).status).toBe(404);
    expect((await user.get(`${path}/health`)).status).toBe(404);
    expect((await ok(user.get('/me/dogs'))).items).toEqual([]);
  }
  expect(await listedFor(owner)).toEqual(['owner Owner A']);
  const told = await server.db.select().from(notifications);
  expect(told).toContainEqual(
    expect.objectContaining({ userId: b.id, body: 'Owner A removed you as a co-carer.' }),
  );
  expect(told).toContainEqual(
    expect.objectContaining({ userId: owner.id, body: 'Carer C is no longer a co-carer.' }),
  );
});

it("takes the dog off a removed co-carer's upcoming walks only", async () => {
  const { owner, b, dog, path } = await sharedDog();
  const now = server.clock.now();
  const walk = { organizerId: b.id, title: 'Walk', durationMin: 30, isOpen: false, createdAt: now };
  const area = { areaLat: 0, areaLng: 0, areaLabel: 'Gate', areaName: 'Town', cell: 0 };
  const [past, upcoming] = await server.db
    .insert(walks)
    .values([-1, 1].map((days) => ({ ...walk, ...area, startAt: addDays(now, days) })))
    .returning();
  await server.db
    .insert(walkCompanions)
    .values([past, upcoming].map(({ id }) => ({ walkId: id, userId: b.id, dogId: dog.id })));
  await ok(owner.delete(`${path}/carers/${b.carerId}`));

  expect(
    await server.db.select().from(walkCompanions).where(eq(walkCompanions.dogId, dog.id)),
  ).toMatchObject([{ walkId: past.id }]);
});

it('transfers to an active co-carer, who swaps places with the owner', async () => {
  const { owner, b, path, listedFor } = await sharedDog();
  const invite = await ok(owner.post(`${path}/carers`, { phone: newPhone() }));
  expect((await owner.post(`${path}/transfer`, { carerId: invite.id })).status).toBe(404);

  const dog = await ok(owner.post(`${path}/transfer`, { carerId: b.carerId }));
  expect(dog).toMatchObject({ ownerId: b.id, role: 'cocarer' });
  expect(await listedFor(b)).toEqual(['owner Carer B', 'cocarer Carer C', 'cocarer Owner A']);
  expect((await owner.delete(path)).status).toBe(403);
  expect((await b.delete(path)).status).toBe(204);
});

it('transfers once when asked twice at the same time', async () => {
  const { owner, b, c, path } = await sharedDog();
  const replies = await Promise.all(
    [b, c].map(({ carerId }) => owner.post(`${path}/transfer`, { carerId })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 403]);
});

it('does not transfer to someone whose account is full', async () => {
  const { owner, b, path } = await sharedDog();
  for (let count = 0; count < limits.dogsPerAccount; count++) await addDog(b);
  const { body } = await owner.post(`${path}/transfer`, { carerId: b.carerId });
  expect(body.code).toBe('limit_reached');
});

it('does not remove a co-carer on a Revoke that was meant for the invite', async () => {
  const { owner, b, path, listedFor } = await sharedDog();
  const invite = await ok(owner.post(`${path}/carers`, { phone: newPhone() }));
  const remove = (id, expected) => owner.delete(`${path}/carers/${id}?expected=${expected}`);

  expect((await remove(b.carerId, 'pending')).status).toBe(409);
  await ok(remove(invite.id, 'pending'));
  expect(await listedFor(owner)).toEqual(['owner Owner A', 'cocarer Carer B', 'cocarer Carer C']);
  await ok(remove(b.carerId, 'active'));
  expect(await listedFor(owner)).toEqual(['owner Owner A', 'cocarer Carer C']);
});
