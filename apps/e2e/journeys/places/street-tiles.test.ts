import { once } from 'node:events';
import { createServer } from 'node:http';
import sharp from 'sharp';
import { startBackend } from '../../support/backend';
import { expect, test as base } from '../../support/fixtures';
import { openPhone } from '../../support/app';
import { signUp } from '../../support/people';

const OXFORD = { lat: 51.76, lng: -1.25 };

function drawTile(name) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
    <rect width="256" height="256" fill="#f2efe9"/><rect x="30" y="150" width="70" height="70" fill="#c8facc"/>
    <path d="M0 128H256M128 0V256M0 0L256 256" stroke="#fcd6a4" stroke-width="7"/>
    <text x="140" y="60" font-size="13">${name}</text></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

const test = base.extend({
  /** A tile server, and a server of ours that points to it. */
  streets: async ({}, use) => {
    const state = { isDown: false, referrers: new Set() };
    const tiles = createServer(async ({ url, headers }, response) => {
      state.referrers.add(headers.referer);
      if (state.isDown) response.writeHead(503).end();
      else response.setHeader('content-type', 'image/png').end(await drawTile(url));
    });
    await once(tiles.listen(0, '127.0.0.1'), 'listening');
    const backend = await startBackend({
      MAP_TILES_URL: `http://127.0.0.1:${tiles.address().port}/{z}/{x}/{y}.png`,
      MAP_TILES_ATTRIBUTION: '© <b>Town</b> surveyors',
    });
    await use({ backend, state });
    await backend.stop();
    tiles.close().closeAllConnections();
  },
});

/** The position that the sharpest loaded tile shows at a point of the screen, and its level. */
function groundAt(map, point) {
  return map.evaluate((element, { x, y }) => {
    const shown = [...element.querySelectorAll('img')].flatMap((image) => {
      const box = image.getBoundingClientRect();
      const [across, down] = [(x - box.x) / box.width, (y - box.y) / box.height];
      if (!image.naturalWidth || Math.min(across, down) < 0 || Math.max(across, down) > 1)
        return [];
      const [zoom, column, row] = new URL(image.src).pathname.match(/\d+/g).map(Number);
      const stretched = Math.PI * (1 - (2 * (row + down)) / 2 ** zoom);
      const lat = (Math.atan(Math.sinh(stretched)) * 180) / Math.PI;
      return { zoom, lat, lng: ((column + across) / 2 ** zoom) * 360 - 180 };
    });
    return shown.at(-1);
  }, point);
}

test("draws the operator's tiles in place, zooms about the pointer, and outlives them", async ({
  browser,
  streets: { backend, state },
}) => {
  const page = await openPhone(browser, backend, await signUp(backend, { name: 'A', at: OXFORD }));
  await page.goto('area');
  await page.getByRole('button', { name: 'Choose a city' }).click();
  const map = page.getByRole('group', { name: 'Map for choosing a place' });
  await expect(map.getByText('© <b>Town</b> surveyors')).toBeVisible();
  await map.hover();

  const { x, y, width, height } = await map.boundingBox();
  await expect
    .poll(() => groundAt(map, { x: x + width / 2, y: y + height / 2 }))
    .toMatchObject({ lat: expect.closeTo(OXFORD.lat, 1.5), lng: expect.closeTo(OXFORD.lng, 1.5) });

  const pointer = { x: Math.round(x + 70), y: Math.round(y + 90) };
  await expect.poll(() => groundAt(map, pointer)).toBeDefined();
  const before = await groundAt(map, pointer);
  await page.mouse.click(pointer.x, pointer.y);
  await page.mouse.wheel(0, -480);
  await expect
    .poll(() => groundAt(map, pointer))
    .toEqual({
      zoom: before.zoom + 2,
      lat: expect.closeTo(before.lat, 3),
      lng: expect.closeTo(before.lng, 3),
    });
  expect([...state.referrers]).toEqual([undefined]);

  state.isDown = true;
  await page.getByRole('textbox', { name: 'Town or city' }).fill('Whitchurch');
  await page.getByRole('button', { name: /Whitchurch.*Shropshire/ }).click();
  await expect(map.getByText('Whitchurch', { exact: true }).first()).toBeVisible();
  await expect(map.locator('img')).toHaveCount(0);
  await expect(map.getByRole('img', { name: 'Chosen point' })).toBeVisible();
  await page.context().close();
});
