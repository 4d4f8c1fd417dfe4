import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createLog } from '../../log';
import { nominatimGeocoder } from './nominatim-geocoder';

/** A match in the documented `jsonv2` format. */
function match(fields = {}) {
  return {
    place_id: 100149,
    licence: 'Data © OpenStreetMap contributors, ODbL 1.0. https://osm.org/copyright',
    osm_type: 'node',
    osm_id: 107775,
    boundingbox: ['51.7520', '51.7522', '-1.2561', '-1.2559'],
    lat: '51.7521',
    lon: '-1.2560',
    display_name: '12, High Street, Oxford, England, United Kingdom',
    category: 'place',
    type: 'house',
    place_rank: 30,
    importance: 0.00001,
    ...fields,
  };
}

async function fakeNominatim(answer, { path = '', timeoutMs = 10_000 } = {}) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(new URL(request.url, 'http://localhost'));
    if (typeof answer === 'function') answer(response);
    else response.setHeader('content-type', 'application/json').end(JSON.stringify(answer));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}${path}`;
  return { geocoder: nominatimGeocoder(url, createLog('silent'), timeoutMs), requests };
}

describe('the Nominatim geocoder', () => {
  it("sends the address as text, and the user's area to a whole degree", async () => {
    const { geocoder, requests } = await fakeNominatim([match()]);
    const address = '12 High St & Co #2, Oxford';
    expect(await geocoder.locate(address, { near: { lat: 51.75, lng: -1.25 } })).toEqual([
      {
        lat: 51.7521,
        lng: -1.256,
        label: '12, High Street, Oxford, England, United Kingdom',
        precision: 'building',
      },
    ]);
    expect(Object.fromEntries(requests[0].searchParams)).toEqual({
      q: address,
      format: 'jsonv2',
      limit: '10',
      viewbox: '-2.5,50.5,0.5,53.5',
    });
  });

  it.each([
    ['', '/search'],
    ['/osm/', '/osm/search'],
    ['/osm/search', '/osm/search'],
  ])('accepts a base address ending in %j', async (path, searched) => {
    const { geocoder, requests } = await fakeNominatim([], { path });
    await geocoder.locate('Oxford');
    expect(requests[0].pathname).toBe(searched);
  });

  it.each([
    [{ place_rank: 26 }, 'street'],
    [{ place_rank: 16 }, 'town'],
    [{ place_rank: 8, addresstype: 'city' }, 'town'],
    [{ place_rank: 12, addresstype: 'town' }, 'town'],
    [{ place_rank: 12 }, 'town'],
    [{ place_rank: 12, addresstype: 'county' }, undefined],
    [{ place_rank: 4, addresstype: 'country' }, undefined],
  ])('reads the precision of %j', async (fields, precision) => {
    const { geocoder } = await fakeNominatim([match(fields)]);
    expect((await geocoder.locate('somewhere'))[0]?.precision).toBe(precision);
  });

  it('finds nothing in an empty reply', async () => {
    const { geocoder } = await fakeNominatim([]);
    expect(await geocoder.locate('nowhere')).toEqual([]);
  });

  it('does not choose between equal matches in different towns unless one is near', async () => {
    const { geocoder } = await fakeNominatim([match(), match({ lat: '55.95', lon: '-3.19' })]);
    expect(await geocoder.locate('12 High Street')).toHaveLength(2);
    const near = { lat: 56, lng: -3 };
    expect(await geocoder.locate('12 High Street', { near })).toMatchObject([{ lat: 55.95 }]);
  });

  it.each([
    ['a server error', (response) => response.writeHead(500).end('{"error":{"code":500}}')],
    ['a rate limit', (response) => response.writeHead(429).end()],
    ['a web page', (response) => response.end('<html></html>')],
    ['a match without a position', [match({ lat: '' })]],
    ['a dropped connection', (response) => response.destroy()],
    ['silence', () => {}],
  ])('reports %s as unavailable, not as an unknown address', async (_, answer) => {
    const { geocoder } = await fakeNominatim(answer, { timeoutMs: 500 });
    await expect(geocoder.locate('Oxford')).rejects.toMatchObject({ code: 'unavailable' });
  });
});
