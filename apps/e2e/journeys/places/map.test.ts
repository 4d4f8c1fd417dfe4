import { cutOffApi } from '../../support/app';
import { expect, test } from '../../support/fixtures';

const OXFORD = { lat: 51.76, lng: -1.25 };

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

async function openPicker({ openApp, newUser }) {
  const page = await openApp(await newUser('Owner A', { at: OXFORD }), 'area');
  await page.getByRole('button', { name: 'Choose a city' }).click();
  const map = page.getByRole('group', { name: 'Map for choosing a place' });
  await expect(map.getByText('2 km', { exact: true })).toBeVisible();
  return {
    page,
    map,
    middle: await centreOf(map),
    pin: map.getByRole('img', { name: 'Chosen point' }),
    control: (name) => page.getByRole('dialog').getByRole('button', { name }),
    scale: map.getByText(/^\d+ k?m$/),
  };
}

/** The pin's tip is 24 below its middle. */
function expectPinAt(pin, { x, y }) {
  const gap = async () => {
    const at = await centreOf(pin);
    return Math.hypot(at.x - x, at.y + 24 - y);
  };
  return expect.poll(gap).toBeLessThan(3);
}

test('opens on the home area with its towns, and follows the mouse', async ({
  openApp,
  newUser,
}) => {
  const { page, map, middle, pin, control, scale } = await openPicker({ openApp, newUser });
  await expect(map.getByText('Oxford', { exact: true }).first()).toBeVisible();
  await expect(map.getByText('© GeoNames')).toBeVisible();

  await page.mouse.move(middle.x, middle.y);
  await page.mouse.down();
  await page.mouse.move(middle.x - 60, middle.y + 80, { steps: 4 });
  await page.mouse.up();
  await expect(pin).toHaveCount(0);

  const home = { x: middle.x - 60, y: middle.y + 80 };
  await page.mouse.click(home.x, home.y);
  await expectPinAt(pin, home);
  await page.mouse.wheel(0, -480);
  await expect(scale).toHaveText('1 km');
  await expectPinAt(pin, home);

  await control('Recentre').click();
  await expectPinAt(pin, middle);
  await control('Zoom out').click();
  await expect(scale).toHaveText('5 km');
  await control('Zoom in').click();
  await expect(scale).toHaveText('2 km');
});

test('zooms about the point between two fingers', async ({ openApp, newUser }) => {
  const { page, middle, pin, scale } = await openPicker({ openApp, newUser });
  const between = { x: middle.x - 40, y: middle.y + 70 };
  await page.touchscreen.tap(between.x, between.y);
  await expectPinAt(pin, between);

  const screen = await page.context().newCDPSession(page);
  const touch = (type, gap) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: gap ? [-gap, gap].map((dx) => ({ x: between.x + dx, y: between.y })) : [],
    });
  await touch('touchStart', 25);
  for (const gap of [25, 45, 70, 100]) await touch('touchMove', gap);
  await touch('touchEnd');
  await expect(scale).toHaveText('1 km');
  await expectPinAt(pin, between);
});

test('pans, zooms and picks by keyboard', async ({ openApp, newUser }) => {
  const { page, map, middle, pin, scale } = await openPicker({ openApp, newUser });
  await page.getByRole('textbox', { name: 'Town or city' }).focus();
  await page.keyboard.press('Tab');
  await expect(map.getByText('Enter picks the middle.')).toBeVisible();

  await page.keyboard.press('Enter');
  await expectPinAt(pin, middle);
  await expect(page.getByText('Near Oxford, England')).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await expectPinAt(pin, { x: middle.x - 64, y: middle.y });
  await page.keyboard.press('-');
  await expect(scale).toHaveText('5 km');
});

test('still picks offline, while the search says why it cannot', async ({ openApp, newUser }) => {
  const { page, middle, pin } = await openPicker({ openApp, newUser });
  await cutOffApi(page);
  await page.getByRole('textbox', { name: 'Town or city' }).fill('Paris');
  await expect(page.getByRole('dialog').getByText("You're offline")).toBeVisible();
  await page.getByRole('textbox', { name: 'Town or city' }).clear();
  await page.touchscreen.tap(middle.x, middle.y);
  await expectPinAt(pin, middle);
});

test('a drag that starts on a marker moves the map and opens nothing', async ({
  openApp,
  newUser,
}) => {
  await (await newUser('Owner B')).addDog();
  const page = await openApp(await newUser('Owner A'));
  await page.getByRole('button', { name: 'Show map' }).click();
  const marker = page.getByRole('button', { name: '1 dog, <1 km' });
  const { x, y } = await centreOf(marker);

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 70, y + 50, { steps: 5 });
  await page.mouse.up();
  await expect.poll(() => centreOf(marker)).toEqual({ x: x - 70, y: y + 50 });
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await marker.click();
  await expect(page.getByRole('dialog')).toBeVisible();
});
