import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { addDog, ok, startTestServer } from '../../../test/harness';
import { healthEntries } from '../../db/schema/health';

const server = await startTestServer();
afterAll(server.close);

const RABIES = { type: 'vaccination', date: '2026-03-01', title: 'Rabies' };

async function sharedRecord() {
  const [owner, coCarer] = [await server.signUp(), await server.signUp()];
  const dog = await addDog(owner);
  await server.addCoCarer(dog.id, coCarer);
  const path = `/dogs/${dog.id}/health`;
  const entries = async () => (await ok(owner.get(path))).items;
  return { owner, coCarer, dog, path, entries };
}

it('adds, edits and deletes an entry, and stores blank details as null', async () => {
  const { owner, coCarer, dog, path, entries } = await sharedRecord();
  const added = await ok(coCarer.post(path, { ...RABIES, vet: '  ', notes: 'Left shoulder' }));
  expect(added).toMatchObject({ ...RABIES, dogId: dog.id, createdBy: coCarer.id, vet: null });

  await ok(owner.patch(`${path}/${added.id}`, { notes: '', nextDueDate: '2027-03-01' }));
  expect(await entries()).toEqual([{ ...added, notes: null, nextDueDate: '2027-03-01' }]);
  await ok(owner.delete(`${path}/${added.id}`));
  expect(await entries()).toEqual([]);
});

it.each([
  [{ nextDueDate: '2026-03-01' }, 'nextDueDate'],
  [{ validUntil: '2026-02-28' }, 'validUntil'],
  [{ date: '2026-02-30' }, 'date'],
  [{ date: '2072-03-01' }, 'date'],
  [{ title: ' ' }, 'title'],
  [{ notes: '🐕'.repeat(1001) }, 'notes'],
  [{ vet: 'a\0b' }, 'vet'],
  [{ type: 'grooming' }, 'type'],
])('refuses bad entry %#, and accepts its id once corrected', async (fault, field) => {
  const { owner, path } = await sharedRecord();
  const id = randomUUID();
  const { status, body } = await owner.post(path, { id, ...RABIES, ...fault });
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  expect((await owner.post(path, { id, ...RABIES })).status).toBe(200);
});

it('takes a booked visit, and edits an entry stored with a date that it would now refuse', async () => {
  const { owner, path } = await sharedRecord();
  const booked = new Date(+server.clock.now() + 360 * 86_400_000).toISOString().slice(0, 10);
  const { id } = await ok(owner.post(path, { ...RABIES, type: 'visit', date: booked }));
  const edit = (fields) => owner.patch(`${path}/${id}`, fields);
  expect((await edit({ date: '2072-03-01' })).body.fields.date).toMatch(/more than a year ahead/);

  await server.db.update(healthEntries).set({ date: '2072-03-01' }).where(eq(healthEntries.id, id));
  expect(await ok(edit({ vet: 'Park Vets' }))).toMatchObject({ date: '2072-03-01' });
  await ok(edit({ date: '2072-03-01', notes: 'Sent whole' }));
  expect((await ok(edit({ date: RABIES.date }))).date).toBe(RABIES.date);
});

it("keeps two carers' edits to different fields, and checks the merged entry", async () => {
  const { owner, coCarer, path, entries } = await sharedRecord();
  const entry = `${path}/${(await ok(owner.post(path, RABIES))).id}`;
  await Promise.all([
    ok(owner.patch(entry, { nextDueDate: '2026-06-01' })),
    ok(coCarer.patch(entry, { vet: 'Park Vets' })),
  ]);

  expect((await coCarer.patch(entry, { date: '2026-07-01' })).body.fields).toHaveProperty(
    'nextDueDate',
  );
  expect(await entries()).toMatchObject([
    { date: '2026-03-01', nextDueDate: '2026-06-01', vet: 'Park Vets' },
  ]);
});

it('applies a repeated add or edit once, without undoing what came in between', async () => {
  const { owner, coCarer, path, entries } = await sharedRecord();
  const add = { ...RABIES, id: randomUUID() };
  const edit = { editId: randomUUID(), title: 'First' };
  await Promise.all([ok(owner.post(path, add)), ok(owner.post(path, add))]);
  await ok(owner.patch(`${path}/${add.id}`, edit));
  await ok(coCarer.patch(`${path}/${add.id}`, { title: 'Second' }));

  expect((await ok(owner.post(path, add))).title).toBe('Second');
  expect((await ok(owner.patch(`${path}/${add.id}`, edit))).title).toBe('Second');
  expect(await entries()).toHaveLength(1);
});

it('never brings back a deleted entry, even if the delete overtook the add', async () => {
  const { owner, coCarer, path, entries } = await sharedRecord();
  const [deleted, overtaken] = [randomUUID(), randomUUID()];
  await ok(owner.post(path, { ...RABIES, id: deleted }));
  await ok(coCarer.delete(`${path}/${deleted}`));
  expect((await owner.delete(`${path}/${overtaken}`)).status).toBe(404);

  for (const id of [deleted, overtaken]) {
    expect((await owner.post(path, { ...RABIES, id })).body.code).toBe('already_deleted');
  }
  expect(await entries()).toEqual([]);
});

it('pages through every entry while dates are being edited', async () => {
  const { owner, path } = await sharedRecord();
  const ids = [];
  for (let count = 0; count < 5; count++) {
    ids.push((await ok(owner.post(path, RABIES))).id);
    server.clock.advance({ seconds: 1 });
  }
  const first = await ok(owner.get(`${path}?limit=3`));
  await ok(owner.patch(`${path}/${ids[4]}`, { date: '2020-01-01' }));
  const second = await ok(owner.get(`${path}?limit=3&cursor=${first.nextCursor}`));

  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  expect((await owner.get(`${path}?limit=51`)).status).toBe(400);
});

it('answers a stranger as if the dog did not exist, also through their own dog', async () => {
  const { owner, path, entries } = await sharedRecord();
  const entry = await ok(owner.post(path, RABIES));
  const stranger = await server.signUp();
  const ownPath = `/dogs/${(await addDog(stranger)).id}/health`;
  const missing = await stranger.get(`/dogs/${randomUUID()}/health`);

  for (const reply of [
    await stranger.get(path),
    await stranger.post(path, RABIES),
    await stranger.patch(`${path}/${entry.id}`, { title: 'Mine' }),
    await stranger.delete(`${path}/${entry.id}`),
  ]) {
    expect([reply.status, reply.body]).toEqual([404, missing.body]);
  }
  expect((await stranger.post(ownPath, { ...RABIES, id: entry.id })).status).toBe(409);
  expect((await stranger.patch(`${ownPath}/${entry.id}`, { title: 'Mine' })).status).toBe(404);
  expect((await stranger.delete(`${ownPath}/${entry.id}`)).status).toBe(404);
  expect(await entries()).toEqual([entry]);
});
