import { cutOffApi } from '../../support/app';
import { deviceAt, searchPlace } from '../../support/area';
import { expect, test } from '../../support/fixtures';

const BATH = { lat: 51.3751, lng: -2.3617 };
const PORTO = { lat: 41.1485, lng: -8.611 };
const UPPSALA = { lat: 59.8588, lng: 17.6389 };

const card = (page, name) => page.getByRole('button', { name: new RegExp(`^${name},`) });
const areaName = (page, name) => page.getByRole('status').filter({ hasText: name });

test('changing city changes label, position and list together', async ({ openApp, newUser }) => {
  await (await newUser('Owner B', { at: BATH })).addDog({ name: 'Crumpet' });
  await (await newUser('Owner C', { at: PORTO })).addDog({ name: 'Nata' });
  const user = await newUser('Owner A', { at: BATH });
  const page = await openApp(user);
  await expect(card(page, 'Crumpet')).toBeVisible();

  // The new list is held back, which is when an old one could show under the new name.
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/nearby/dogs*', (route) => released.then(() => route.continue()));

  await page.getByRole('button', { name: 'Your area: Bath' }).click();
  await page.getByRole('button', { name: /^Change your area/ }).click();
  await page.getByRole('button', { name: 'Choose a city' }).click();
  await searchPlace(page, 'porto portugal', 'Porto, Porto');
  await page.getByRole('button', { name: 'Use this place' }).click();
  await expect(areaName(page, 'Porto')).toBeVisible();
  await expect(page.getByText('Your area is saved.')).toBeVisible();
  const { approxLat, approxLng } = await user.call('GET', '/me');
  await expect(page.getByText(`${approxLat}, ${approxLng}`)).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('button', { name: 'Your area: Porto' })).toBeVisible();
  expect(await card(page, 'Crumpet').count()).toBe(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Crumpet|Bath/);
  release();
  await expect(card(page, 'Nata')).toBeVisible();
});

test('takes a fresh position each time it is asked, and only then', async ({
  openApp,
  newUser,
}) => {
  const page = await openApp(await newUser('Owner A', { at: UPPSALA }), 'area', deviceAt(PORTO));
  await expect(areaName(page, 'Uppsala')).toBeVisible();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(areaName(page, 'Porto')).toBeVisible();

  await page.context().setGeolocation(deviceAt(BATH).geolocation);
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(areaName(page, 'Bath')).toBeVisible();
});

test('keeps the old area and the chosen city when saving fails', async ({ openApp, newUser }) => {
  const page = await openApp(await newUser('Owner A', { at: UPPSALA }), 'area');
  await page.getByRole('button', { name: 'Choose a city' }).click();
  await searchPlace(page, 'bath', 'Bath, England');
  const reconnect = await cutOffApi(page);
  await page.getByRole('button', { name: 'Use this place' }).click();
  await expect(page.getByRole('dialog').getByText("You're offline")).toBeVisible();
  await expect(areaName(page, 'Uppsala')).toBeAttached();

  await reconnect();
  await page.getByRole('button', { name: 'Use this place' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(areaName(page, 'Bath')).toBeVisible();
});
