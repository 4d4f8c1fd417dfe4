import { randomUUID } from 'node:crypto';
import { greatCircleKm } from '@dos/core/places/distance';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { LISTING, addListing } from '../../../test/businesses';
import { ok, startTestServer, uploadPhoto } from '../../../test/harness';
import { users } from '../../db/schema/account/users';

const server = await startTestServer();
afterAll(server.close);
const [owner, visitor] = [await server.signUp(), await server.signUp()];
const MUNICH = { lat: 48.14, lng: 11.58 };

describe('creating a listing', () => {
  it.each([
    ['Hauptstr. 5, 80331 München', MUNICH],
    ['12 high street, oxford, uk', { lat: 51.75, lng: -1.26 }],
    ['500 Main St, Springfield, IL', { lat: 39.8, lng: -89.64 }],
    ['1 London Road, Brighton, UK', { lat: 50.83, lng: -0.14 }],
  ])('puts %s in its town', async (address, town) => {
    expect(greatCircleKm(await addListing(owner, { address }), town)).toBeLessThan(2);
  });

  it('refuses an unknown address, and takes it with a pin', async () => {
    const address = 'The barn behind the qqzzxx';
    expect(await owner.post('/businesses', { ...LISTING, address })).toMatchObject({
      status: 422,
      body: { fields: { address: expect.stringContaining('map') } },
    });
    const pin = { lat: 52.123456, lng: 13.654321 };
    expect(await addListing(owner, { address, ...pin })).toMatchObject(pin);
  });

  it('reads the phone number as typed', async () => {
    expect(await addListing(owner, { phone: '0044 (0)20 7946-0000' })).toMatchObject({
      phone: '+442079460000',
      phoneLabel: '+44 20 7946 0000',
    });
  });

  it.each([
    ['name', ' '],
    ['category', 'baker'],
    ['phone', '020 7946 0000'],
    ['hours', 'x'.repeat(301)],
    ['description', 'a\0b'],
    ['lat', 52.5],
  ])('names the %s field when it is wrong', async (field, value) => {
    const { status, body } = await owner.post('/businesses', { ...LISTING, [field]: value });
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });

  it("makes one listing from a double tap, and refuses another person's id", async () => {
    const [user, id] = [await server.signUp(), randomUUID()];
    await Promise.all([addListing(user, { id }), addListing(user, { id })]);
    await addListing(user, { id, name: 'Corrected' });
    expect((await ok(user.get('/me/businesses'))).items).toMatchObject([{ id, name: 'Corrected' }]);
    expect((await visitor.post('/businesses', { ...LISTING, id })).status).toBe(409);
  });
});

describe('editing a listing', () => {
  it('keeps a moved pin until the address changes', async () => {
    const pin = { lat: 52.5, lng: 13.3 };
    const { id } = await addListing(owner, pin);
    const edit = (changes) => ok(owner.patch(`/businesses/${id}`, changes));
    expect(await edit({})).toMatchObject(pin);
    expect(await edit({ ...LISTING, hours: '' })).toMatchObject({ ...pin, hours: '' });
    expect(greatCircleKm(await edit({ address: 'München' }), MUNICH)).toBeLessThan(2);
  });

  it("attaches only the owner's photos, and stops serving them with the listing", async () => {
    const photoUrls = [await uploadPhoto(owner)];
    const { id } = await addListing(owner, { photoUrls });
    const borrowed = { photoUrls: [await uploadPhoto(visitor)] };
    expect((await owner.patch(`/businesses/${id}`, borrowed)).body.code).toBe('photo_unavailable');
    expect(await ok(visitor.get(`/businesses/${id}`))).toMatchObject({ photoUrls });

    await ok(owner.delete(`/businesses/${id}`));
    expect((await visitor.get(`/businesses/${id}`)).status).toBe(404);
    expect((await visitor.get(photoUrls[0])).status).toBe(404);
  });

  it('is for the owner alone', async () => {
    const path = `/businesses/${(await addListing(owner)).id}`;
    const replies = await Promise.all([
      visitor.patch(path, { name: 'Mine' }),
      visitor.delete(path),
      visitor.get(`${path}/subscription`),
      visitor.put(`${path}/subscription`, { subscriptionStatus: 'active' }),
      visitor.get(`${path}/statistics`),
      visitor.get(`${path}/announcements`),
      visitor.post(`${path}/announcements`, { text: 'Hello' }),
    ]);
    expect(replies.map(({ status }) => status)).toEqual(replies.map(() => 403));
  });
});

describe('who sees a listing', () => {
  it('tells visitors nothing of the owner or the subscription', async () => {
    const { id } = await addListing(owner);
    const seen = [await ok(visitor.get(`/businesses/${id}`)), await ok(visitor.get('/businesses'))];
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${owner.id}|subscri`, 'i'));
    expect(await ok(owner.get(`/businesses/${id}`))).toMatchObject({
      isMine: true,
      subscriptionStatus: 'none',
    });
  });

  const mark = (user, change) => server.db.update(users).set(change).where(eq(users.id, user.id));
  it.each([
    ['blocks the visitor', (seller, buyer) => server.block(seller, buyer)],
    ['is suspended', (seller) => mark(seller, { suspendedAt: new Date() })],
    ['is deleted', (seller) => mark(seller, { deletedAt: new Date() })],
  ])('answers as if it did not exist once its owner %s', async (_, hide) => {
    const at = { lat: 10, lng: 20 };
    const [seller, buyer] = [await server.signUp(), await server.signUp({ at })];
    const { id } = await addListing(seller, at);
    const listed = async () => (await ok(buyer.get('/businesses'))).items.map((item) => item.id);
    expect(await listed()).toContain(id);

    await hide(seller, buyer);
    expect(await listed()).not.toContain(id);
    const missing = await buyer.get(`/businesses/${randomUUID()}`);
    for (const reply of [
      await buyer.get(`/businesses/${id}`),
      await buyer.get(`/businesses/${id}/reviews`),
      await buyer.put(`/businesses/${id}/review`, { stars: 1 }),
      await buyer.post(`/businesses/${id}/taps`, { kind: 'view' }),
    ]) {
      expect([reply.status, reply.body]).toEqual([404, missing.body]);
    }
  });
});
