import { once } from 'node:events';
import { createServer } from 'node:http';
import { cellOf } from '@dos/core/places/grid';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { ok, startTestServer } from '../../../test/harness';

const server = await startTestServer();
afterAll(server.close);
const user = await server.signUp();

describe('places', () => {
  it('finds a town by name', async () => {
    const { items } = await ok(user.get(`/places?q=${encodeURIComponent('München')}`));
    expect(items[0]).toEqual({
      name: 'Munich',
      region: 'Bavaria',
      country: 'Germany',
      lat: 48.13743,
      lng: 11.57549,
    });
  });

  it("prefers the country of the user's area, or of their number until they have one", async () => {
    const countryFor = async (options) =>
      (await ok((await server.signUp(options)).get('/places?q=perth'))).items[0].country;
    expect(await countryFor({ at: null, phone: '+447400123456' })).toBe('United Kingdom');
    expect(await countryFor({ at: { lat: -33.87, lng: 151.2 } })).toBe('Australia');
  });

  it('names no tile server unless the operator does', async () => {
    expect(await ok(user.get('/places/map'))).toEqual({ streetTiles: null });
  });

  it('names the town nearest to a cell', async () => {
    const town = await ok(user.get(`/places/nearest?cell=${cellOf({ lat: 51.76, lng: -1.24 })}`));
    expect(town.name).toBe('Oxford');
  });

  it('gives the towns of a map tile', async () => {
    expect((await ok(user.get('/places/tiles/6/31/21'))).towns[0].name).toBe('London');
  });

  it.each(['/places', '/places?q='])('finds nothing for %s', async (path) => {
    expect(await ok(user.get(path))).toEqual({ items: [], nextCursor: null });
  });

  it.each([
    `/places?q=${'a'.repeat(201)}`,
    '/places/nearest?cell=-1',
    '/places/tiles/12/0/0',
    '/places/tiles/2/4/0',
  ])('refuses %s', async (path) => {
    expect(await user.get(path)).toMatchObject({ status: 400, body: { code: 'invalid' } });
  });
});

describe("an account's area name", () => {
  it('changes with its position', async () => {
    const mover = await server.signUp({ at: null });
    expect((await ok(mover.get('/me'))).areaName).toBeNull();
    const moveTo = (approxLat, approxLng) => ok(mover.patch('/me', { approxLat, approxLng }));
    expect((await moveTo(51.752, -1.256)).areaName).toBe('Oxford');
    expect((await moveTo(48.137, 11.575)).areaName).toBe('Munich');
  });
});

describe('geocoding', () => {
  const address = '500 Main St, Springfield';

  it('refuses an ambiguous address beside its field', async () => {
    expect(await user.post('/geocode', { address })).toMatchObject({
      status: 422,
      body: {
        code: 'address_unknown',
        fields: { address: expect.stringMatching(/^Did you mean “Springfield.*map/) },
      },
    });
  });

  it("settles it by the user's area, or by a position given with it", async () => {
    const local = await server.signUp({ at: { lat: 39.84, lng: -88.95 } });
    expect(await ok(local.post('/geocode', { address }))).toMatchObject({
      label: 'Springfield, Illinois, United States',
      precision: 'town',
    });
    const near = { lat: 37.2, lng: -93.3 };
    expect((await ok(local.post('/geocode', { address, near }))).label).toContain('Missouri');
  });

  it('asks the server at GEOCODER_URL when there is one', async () => {
    const reply = [{ lat: '39.8', lon: '-89.6', display_name: '500, Main Street', place_rank: 30 }];
    const fake = createServer((_, response) => response.end(JSON.stringify(reply)));
    await once(fake.listen(0, '127.0.0.1'), 'listening');
    const other = await startTestServer({
      env: { GEOCODER_URL: `http://127.0.0.1:${fake.address().port}` },
    });
    onTestFinished(() => other.close().finally(() => fake.close()));

    const owner = await other.signUp();
    expect(await ok(owner.post('/geocode', { address }))).toEqual({
      lat: 39.8,
      lng: -89.6,
      label: '500, Main Street',
      precision: 'building',
    });
  });
});
