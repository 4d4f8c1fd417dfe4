import { approximate } from '@dos/core/places/grid';
import { eq } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { ok, startTestServer, uploadPhoto } from '../../../test/harness';
import { users } from '../../db/schema/account/users';

const server = await startTestServer();
afterAll(server.close);

it('never stores an exact position, and moving within a cell changes nothing', async () => {
  const user = await server.signUp({ at: null });
  const storedRow = () => server.db.select().from(users).where(eq(users.id, user.id));
  const exact = { lat: 51.507351, lng: -0.127758 };

  const account = await ok(user.patch('/me', { approxLat: exact.lat, approxLng: exact.lng }));
  const { lat, lng } = approximate(exact, account.locationOffset);
  expect(account).toMatchObject({ approxLat: lat, approxLng: lng });

  const before = await storedRow();
  await ok(user.patch('/me', { approxLat: 51.5149, approxLng: -0.1349 }));
  expect(await storedRow()).toEqual(before);
});

it('refuses half a position and a polar one', async () => {
  const user = await server.signUp();
  for (const position of [{ approxLat: 50 }, { approxLat: 86, approxLng: 0 }]) {
    expect((await user.patch('/me', position)).body.fields).toHaveProperty('approxLat');
  }
});

it('changes only the fields that are sent', async () => {
  const user = await server.signUp({ name: 'Kim' });
  const avatarUrl = await uploadPhoto(user);
  await ok(user.patch('/me', { avatarUrl }));
  await ok(user.patch('/me', { mutedTopics: ['walks'] }));
  expect(await ok(user.patch('/me', {}))).toMatchObject({
    displayName: 'Kim',
    avatarUrl,
    mutedTopics: ['walks'],
  });
  expect((await ok(user.patch('/me', { avatarUrl: null }))).avatarUrl).toBeNull();
});

it('shuts a suspended account out at once', async () => {
  const user = await server.signUp();
  await server.db.update(users).set({ suspendedAt: new Date() }).where(eq(users.id, user.id));
  expect((await user.get('/me')).status).toBe(401);
  await expect(server.signIn(user.phone)).rejects.toThrow(/suspended/);
});
