import { afterAll, describe, expect, it } from 'vitest';
import { addListing } from '../../test/businesses';
import { addDog, ok, startTestServer, uploadPhoto } from '../../test/harness';

const server = await startTestServer();
afterAll(server.close);

/** By route: where a fresh record is, a field that two editors change, and one that only one does. */
const RECORDS = {
  '/dogs/{id}': {
    make: async (user) => `/dogs/${(await addDog(user)).id}`,
    fields: ['notes', 'name'],
  },
  '/dogs/{id}/health/{entryId}': {
    async make(user) {
      const path = `/dogs/${(await addDog(user)).id}/health`;
      const entry = await ok(user.post(path, { type: 'visit', date: '2026-01-01', title: 'Vet' }));
      return `${path}/${entry.id}`;
    },
    fields: ['notes', 'title'],
  },
  '/businesses/{id}': {
    make: async (user) => `/businesses/${(await addListing(user)).id}`,
    fields: ['hours', 'name'],
  },
  '/me': { make: async () => '/me', fields: ['displayName'] },
};

it('covers every PATCH in the contract', async () => {
  const { paths } = await ok(server.guest.get('/openapi.json'));
  const patched = Object.keys(paths).filter((path) => paths[path].patch);
  expect(patched.sort()).toEqual(Object.keys(RECORDS).sort());
});

describe.each(Object.entries(RECORDS))('PATCH %s', (_, { make, fields: [field, other] }) => {
  async function open() {
    const user = await server.signUp();
    const path = await make(user);
    const read = () => ok(user.patch(path, {}));
    return { user, path, read, base: { [field]: (await read())[field] } };
  }

  it('writes nothing of a second edit to one field, and answers with the record', async () => {
    const { user, path, read, base } = await open();
    const first = await ok(user.patch(path, { [field]: 'First', base }));
    const second = await user.patch(path, {
      [field]: 'Second',
      ...(other && { [other]: 'Also' }),
      base,
    });

    expect(second.status).toBe(409);
    expect(second.body).toEqual({
      code: 'conflict',
      message: expect.any(String),
      fields: { [field]: expect.any(String) },
      current: first,
    });
    expect(await read()).toEqual(first);
  });

  it('takes a repeat, a choice made on the current value, and an edit without a base', async () => {
    const { user, path, read, base } = await open();
    await ok(user.patch(path, { [field]: 'First', base }));
    await ok(user.patch(path, { [field]: ' First ', base }));
    await ok(user.patch(path, { [field]: 'Chosen', base: { [field]: 'First' } }));
    await ok(user.patch(path, { [field]: 'Last' }));
    expect((await read())[field]).toBe('Last');
  });

  it('lets one of two parallel edits through', async () => {
    const { user, path, base } = await open();
    const replies = await Promise.all(
      ['A', 'B'].map((value) => user.patch(path, { [field]: value, base })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

it('merges two carers’ tags and walk times, but not into a contradiction', async () => {
  const [owner, carer] = [await server.signUp(), await server.signUp()];
  const base = { temperament: ['fetch', 'swim'], walkTimes: [] };
  const { id } = await addDog(owner, base);
  await server.addCoCarer(id, carer);
  const path = `/dogs/${id}`;
  await ok(
    owner.patch(path, { temperament: ['swim', 'calm'], walkTimes: ['weekday-early'], base }),
  );

  const clash = await carer.patch(path, { temperament: ['fetch', 'swim', 'energetic'], base });
  expect(clash.body).toMatchObject({
    code: 'conflict',
    current: { role: 'cocarer', temperament: ['swim', 'calm'] },
  });
  const edit = { temperament: ['fetch', 'shy'], walkTimes: ['weekend-early'], base };
  expect(await ok(carer.patch(path, edit))).toMatchObject({
    temperament: ['calm', 'shy'],
    walkTimes: ['weekday-early', 'weekend-early'],
  });
});

it('keeps both phones’ notification switches, and puts a second avatar to its editor', async () => {
  const user = await server.signUp();
  const [first, second] = [await uploadPhoto(user), await uploadPhoto(user)];
  const base = { mutedTopics: [], avatarUrl: null };
  await ok(user.patch('/me', { mutedTopics: ['walks'], avatarUrl: first, base }));
  await ok(user.patch('/me', { avatarUrl: `https://example.org${first}`, base }));
  await ok(user.patch('/me', { mutedTopics: ['messages'], base }));

  expect((await user.patch('/me', { avatarUrl: second, base })).body).toMatchObject({
    code: 'conflict',
    current: { mutedTopics: ['walks', 'messages'], avatarUrl: first },
  });
});

it('compares a listing’s phone as it is stored, and merges its photos', async () => {
  const user = await server.signUp();
  const [a, b, c] = [await uploadPhoto(user), await uploadPhoto(user), await uploadPhoto(user)];
  const { id, phoneLabel: phone } = await addListing(user, { photoUrls: [a] });
  const edit = { phone: '+44 20 7946 0001', base: { phone }, basePhotoUrls: [a] };
  await ok(user.patch(`/businesses/${id}`, { ...edit, photoUrls: [b] }));
  const saved = await ok(user.patch(`/businesses/${id}`, { ...edit, photoUrls: [a, c] }));
  expect(saved.photoUrls).toEqual([b, c]);
});

it('tells a stranger nothing of the record', async () => {
  const { id } = await addDog(await server.signUp());
  const stranger = await server.signUp();
  const { body } = await stranger.patch(`/dogs/${id}`, { notes: 'a', base: { notes: 'b' } });
  expect(body).toEqual({ code: 'not_found', message: expect.any(String) });
});
