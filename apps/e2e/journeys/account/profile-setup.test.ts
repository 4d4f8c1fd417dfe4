import { approximate } from '@dos/core/places/grid';
import { cutOffApi, signInOnScreen } from '../../support/app';
import { deviceAt, searchPlace } from '../../support/area';
import { expect, test } from '../../support/fixtures';
import { newPhone } from '../../support/people';
import { plainPhoto } from '../../support/photos';

const OXFORD = { lat: 51.753_21, lng: -1.257_89 };

async function openSetup({ openApp, backend }, options) {
  const page = await openApp(null, '', options);
  await signInOnScreen(page, backend, newPhone());
  await page.getByLabel('Display name').fill('Sam');
  return page;
}

/** Presses Continue, and returns the account that the server then holds. */
async function finish(page) {
  const saved = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('tab', { name: /^Nearby/ })).toBeVisible();
  return (await saved).json();
}

test("takes a name and the device's area, and says what is missing", async ({
  openApp,
  backend,
}) => {
  const page = await openSetup({ openApp, backend }, deviceAt(OXFORD));
  await page.getByLabel('Display name').fill('  ');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter the name that other owners will see.',
    'Use your location or choose a city.',
  ]);

  await page.getByLabel('Display name').fill(' Sam ');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByRole('status').filter({ hasText: 'Oxford' })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);

  const account = await finish(page);
  const { lat, lng } = approximate(OXFORD, account.locationOffset);
  expect(account).toMatchObject({
    displayName: 'Sam',
    areaName: 'Oxford',
    approxLat: lat,
    approxLng: lng,
  });
});

test('offers the city search when location is refused', async ({ openApp, backend }) => {
  const page = await openSetup({ openApp, backend }, { permissions: [] });
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Location is not allowed for this app.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Use this place' })).toBeDisabled();

  await page.getByRole('textbox', { name: 'Town or city' }).fill('qqzzxx');
  await expect(page.getByText('No town has that name.')).toBeVisible();
  await searchPlace(page, 'münchen', 'Munich, Bavaria');
  await page.getByRole('button', { name: 'Use this place' }).click();
  expect((await finish(page)).areaName).toBe('Munich');
});

test('finds a city by tapping ever closer on the map of the world', async ({
  openApp,
  backend,
}) => {
  const page = await openSetup({ openApp, backend });
  await page.getByRole('button', { name: 'Choose a city' }).click();
  const map = page.getByRole('group', { name: 'Map for choosing a place' });
  const london = map.locator('g', { hasText: /^(London){2}$/ }).locator('circle');

  for (const scale of ['5000 km', '500 km', '50 km', '5 km']) {
    await expect(map.getByText(scale, { exact: true })).toBeVisible();
    const { x, y, width, height } = await london.boundingBox();
    await page.touchscreen.tap(x + width / 2, y + height / 2);
  }
  await expect(page.getByText('Near London, England, United Kingdom')).toBeVisible();
  await page.getByRole('button', { name: 'Use this place' }).click();
  expect((await finish(page)).areaName).toBe('London');
});

test('a position request that never answers ends in the city picker', async ({
  openApp,
  backend,
}) => {
  const page = await openSetup({ openApp, backend }, deviceAt(OXFORD));
  await page.evaluate(() => void (navigator.geolocation.getCurrentPosition = () => {}));
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Your position is taking too long.')).toBeVisible({
    timeout: 30_000,
  });

  await searchPlace(page, 'Springfield, IL', 'Springfield, Illinois');
  await page.getByRole('button', { name: 'Use this place' }).click();
  expect(await finish(page)).toMatchObject({ displayName: 'Sam', areaName: 'Springfield' });
});

test('saves an avatar, and keeps everything through a lost connection', async ({
  openApp,
  backend,
}) => {
  const page = await openSetup({ openApp, backend }, deviceAt(OXFORD));
  await page.getByRole('button', { name: 'Add a profile photo' }).click();
  const choosing = page.waitForEvent('filechooser');
  const uploaded = page.waitForResponse('**/media');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await choosing).setFiles(await plainPhoto('green'));
  const { url } = await (await uploaded).json();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByRole('status').filter({ hasText: 'Oxford' })).toBeVisible();

  const reconnect = await cutOffApi(page);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await reconnect();
  expect(await finish(page)).toMatchObject({
    displayName: 'Sam',
    avatarUrl: url,
    areaName: 'Oxford',
  });
});
