import { cutOffApi, openTab } from '../../support/app';
import { expect, test } from '../../support/fixtures';
import {
  addPack,
  cards,
  dogButton,
  expectDogs,
  holdRequests,
  scrollListTo,
} from '../../support/nearby';
import { northOf } from '../../support/people';

const TALL = { viewport: { width: 390, height: 1800 } };
const isList = ({ pathname }) => pathname === '/nearby/dogs';
const button = (page, name) => page.getByRole('button', { name, exact: true });
const radius = (page, km) => page.getByRole('radio', { name: `${km} km`, exact: true });

test('a card shows the dog, its distance band and how it fits yours', async ({
  newUser,
  openApp,
  town,
}) => {
  const [viewer, other] = [
    await newUser('Owner A'),
    await newUser('Owner B', { at: northOf(town, 2.2) }),
  ];
  await viewer.addDog({ name: 'Ace', temperament: ['chase'] });
  await other.addDog({ name: 'Bella', temperament: ['chase', 'prefers-small-dogs'] });
  const page = await openApp(viewer);

  await expectDogs(page, 'Bella');
  await expect(cards(page)).toHaveAccessibleName(
    /^Bella, Beagle · \d+ years, ~3 km, Male · Medium, New, Prefers small dogs/,
  );
  await expect(page.getByText('Both love to chase')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Caution' })).toBeVisible();

  const release = await holdRequests(page, ({ pathname }) => pathname.startsWith('/dogs/'));
  await dogButton(page, 'Bella').click();
  await expect(page.getByRole('heading', { name: 'Bella' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'With Ace' })).toBeVisible();
  await release();
});

test('filters are counted first, remembered, and removed one by one', async ({
  newUser,
  openApp,
}) => {
  const other = await newUser('Owner B');
  const small = { size: 'S', sex: 'female', temperament: ['calm'], birthDate: '2012-01-01' };
  await other.addDog({ name: 'Pip', breed: 'pug', ...small });
  await other.addDog({ name: 'Dot', breed: 'french-bulldog', ...small, sex: 'male' });
  await other.addDog({ name: 'Rex' });
  const page = await openApp(await newUser('Owner A'), '', TALL);

  await button(page, 'Filters').click();
  await expect(button(page, 'Show 3 dogs')).toBeVisible();
  await button(page, 'Choose breeds').click();
  for (const [typed, breed] of [
    ['frenchie', 'French Bulldog'],
    ['pug', 'Pug'],
  ]) {
    await page.getByLabel('Search breeds').fill(typed);
    await page.getByRole('checkbox', { name: breed, exact: true }).click();
  }
  await button(page, 'Done').click();
  await expect(button(page, 'Show 2 dogs')).toBeVisible();
  for (const name of ['Small', 'Senior, 8+', 'Calm']) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await page.getByRole('radio', { name: 'Female' }).click();
  await button(page, 'Show 1 dog').click();
  await radius(page, 5).click();
  await expectDogs(page, 'Pip');

  await page.reload();
  await expect(radius(page, 5)).toBeChecked();
  await expect(button(page, 'Filters, 6 on')).toBeVisible();
  await expectDogs(page, 'Pip');
  await button(page, 'Remove filter: Female').click();
  await expectDogs(page, 'Pip', 'Dot');
});

test('a slow reply to an earlier search is never shown', async ({ newUser, openApp, town }) => {
  await (await newUser('Owner B')).addDog({ name: 'Near', size: 'S' });
  await (await newUser('Owner C', { at: northOf(town, 8) })).addDog({ name: 'Far' });
  const page = await openApp(await newUser('Owner A'), '', TALL);
  await expectDogs(page, 'Near');

  const releaseList = await holdRequests(page, ({ search }) => search.includes('radiusKm=10'));
  await radius(page, 10).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expectDogs(page);
  await radius(page, 1).click();
  await expectDogs(page, 'Near');
  await releaseList();

  const releaseCount = await holdRequests(
    page,
    ({ searchParams }) => searchParams.get('size') === 'L',
  );
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Large', exact: true }).click();
  await expect(button(page, 'Apply filters')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Small', exact: true }).click();
  await expect(button(page, 'Show 1 dog')).toBeVisible();
  await releaseCount();
  await expectDogs(page, 'Near');
  await button(page, 'Show 1 dog').click();
  await expectDogs(page, 'Near');
});

test('an empty list leads to the nearest dogs, or out of the filters', async ({
  newUser,
  openApp,
  town,
}) => {
  const other = await newUser('Owner B', { at: northOf(town, 8) });
  await other.addDog({ name: 'Far' });
  const page = await openApp(await newUser('Owner A'));

  await expect(page.getByText('No dogs nearby yet – widen radius')).toBeVisible();
  await button(page, 'Show 1 dog within 10 km').click();
  await expectDogs(page, 'Far');

  await button(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Female' }).click();
  await expect(page.getByText('No matches within 10 km.')).toBeVisible();
  await button(page, 'Apply filters').click();
  await expect(page.getByText('No dogs match these filters')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expectDogs(page, 'Far');
});

test('failed and offline are told apart, and both recover', async ({ newUser, openApp }) => {
  await (await newUser('Owner B')).addDog();
  const page = await openApp(await newUser('Owner A'));
  await expectDogs(page, 'Rex');

  // Until Retry is pressed, since the app may also fetch by itself as its socket connects.
  await page.route(isList, async (route) =>
    (await page.evaluate(() => window.isMended))
      ? route.fallback()
      : route.fulfill({ status: 502 }),
  );
  await radius(page, 5).click();
  await expect(page.getByRole('heading', { name: "That didn't load" })).toBeVisible();
  await page.evaluate(() => addEventListener('pointerup', () => (window.isMended = true), true));
  await button(page, 'Retry').click();
  await expectDogs(page, 'Rex');

  const reconnect = await cutOffApi(page);
  await radius(page, 10).click();
  await expect(page.getByText('1 saved dog within 10 km')).toBeVisible();
  await reconnect();
  await expect(page.getByText('1 dog within 10 km')).toBeVisible();
  await expectDogs(page, 'Rex');
});

test('offline, the last list opens with its photos and details, even a day later', async ({
  newUser,
  openApp,
}) => {
  await addPack(newUser, 12, async (owner) => ({
    notes: 'Likes sticks.',
    birthDate: '2012-01-01',
    photoUrls: [await owner.uploadPhoto()],
  }));
  const page = await openApp(await newUser('Owner A'));
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: /^Senior/ }).click();
  await button(page, 'Show 12 dogs').click();
  await expect(cards(page).first()).toBeVisible();
  const savedCovers = () =>
    page.evaluate(
      () =>
        new Set(
          performance
            .getEntriesByType('resource')
            .map(({ name }) => name)
            .filter((name) => name.endsWith('card.webp')),
        ).size,
    );
  await expect.poll(savedCovers).toBe(12);

  // Routing would switch the browser's cache off, so the rest of this test uses the real switch.
  await page.context().setOffline(true);
  await expect(page.getByText("You're offline. This is what was last saved.")).toBeVisible();
  await scrollListTo(page, 4000);
  const loadedPhotos = () =>
    page
      .locator('img[src$="card.webp"]')
      .evaluateAll(
        (all) =>
          all.filter(
            (photo) =>
              photo.naturalWidth > 0 &&
              photo.getBoundingClientRect().top > 0 &&
              photo.getBoundingClientRect().top < innerHeight,
          ).length,
      );
  await expect.poll(loadedPhotos).toBeGreaterThan(0);

  await cutOffApi(page);
  await page.context().setOffline(false);
  await page.clock.setFixedTime(Date.now() + 24 * 60 * 60 * 1000);
  await page.reload();
  await cards(page).first().click();
  await expect(page.getByText('Likes sticks.')).toBeVisible();
});

test('the list keeps its place through a profile, the map and another tab', async ({
  newUser,
  openApp,
}) => {
  await addPack(newUser, 30);
  const page = await openApp(await newUser('Owner A'));
  // Well into the second page.
  await scrollListTo(page, 8500);
  const nameInView = () =>
    cards(page).evaluateAll(
      (all) => all.find((card) => Math.abs(card.getBoundingClientRect().y - 330) < 220)?.ariaLabel,
    );
  await expect.poll(nameInView).toBeDefined();
  const card = button(page, await nameInView());
  await card.hover();
  const place = await card.boundingBox();
  const expectSamePlace = () => expect.poll(() => card.boundingBox()).toEqual(place);

  await card.click();
  await button(page, 'Go back').click();
  await expectSamePlace();
  await button(page, 'Show map').click();
  await button(page, 'Show list').click();
  await expectSamePlace();
  await openTab(page, 'Me');
  await openTab(page, 'Nearby');
  await expectSamePlace();
});

test('scrolling to the last of 500 dogs keeps few cards mounted', async ({ newUser, openApp }) => {
  test.slow();
  await addPack(newUser, 500);
  const viewer = await newUser('Owner A');
  let lastPage = await viewer.call('GET', '/nearby/dogs');
  while (lastPage.nextCursor) {
    lastPage = await viewer.call('GET', `/nearby/dogs?cursor=${lastPage.nextCursor}`);
  }
  const page = await openApp(viewer);
  await expect(page.getByText('500 dogs within 3 km')).toBeVisible();

  const mostMounted = await page.getByTestId('nearby-list').evaluate(async (list, lastName) => {
    let most = 0;
    let movedAt = Date.now();
    while (!list.querySelector(`[aria-label^="${lastName},"]`)) {
      const from = list.scrollTop;
      list.scrollTop += innerHeight;
      await new Promise(requestAnimationFrame);
      if (list.scrollTop !== from) movedAt = Date.now();
      if (Date.now() - movedAt > 60_000) {
        const state = { from, isConnected: list.isConnected, text: list.innerText };
        throw new Error(`The list stopped before ${lastName}: ${JSON.stringify(state)}`);
      }
      most = Math.max(most, list.querySelectorAll('[aria-label^="Dog "]').length);
    }
    return most;
  }, lastPage.items.at(-1).name);
  expect(mostMounted).toBeGreaterThan(0);
  expect(mostMounted).toBeLessThanOrEqual(20);
});

test('the map shows the same dogs by area, and merges areas when zoomed out', async ({
  newUser,
  openApp,
  town,
}) => {
  const near = await newUser('Owner B');
  await near.addDog({ name: 'Pip', size: 'S' });
  await near.addDog({ name: 'Rex' });
  await (await newUser('Owner C', { at: northOf(town, 2.2) })).addDog({ name: 'Far' });
  const page = await openApp(await newUser('Owner A'));
  await button(page, 'Show map').click();
  await expect(button(page, '1 dog, ~3 km')).toBeVisible();

  await button(page, '2 dogs, <1 km').click();
  const sheet = page.getByRole('dialog', { name: '2 dogs in this area' });
  await expect(dogButton(sheet, 'Rex')).toBeVisible();
  await expect(dogButton(sheet, 'Far')).toBeHidden();
  await button(sheet, 'Add Pip to favourites').click();
  await dogButton(sheet, 'Pip').click();
  await expect(page.getByRole('heading', { name: 'Pip' })).toBeVisible();
  await expect(button(page, 'Remove Pip from favourites')).toBeVisible();
  await button(page, 'Go back').click();
  await button(sheet, 'Close').click();

  await button(page, 'Zoom out').click({ clickCount: 3 });
  await expect(button(page, '3 dogs, <1 km to ~3 km')).toBeVisible();
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Small', exact: true }).click();
  await button(page, 'Show 1 dog').click();
  await expect(button(page, '1 dog, <1 km')).toBeVisible();
});

test('the map moves a tapped marker clear of its sheet', async ({ newUser, openApp, town }) => {
  const south = await newUser('Owner B', { at: northOf(town, -2.2) });
  for (const name of ['Pip', 'Rex', 'Dot', 'Ace']) await south.addDog({ name });
  const page = await openApp(await newUser('Owner A'));
  await button(page, 'Show map').click();
  const marker = button(page, '4 dogs, ~3 km');
  await marker.click();

  const sheet = page.getByRole('dialog', { name: '4 dogs in this area' });
  await sheet.waitFor();
  await expect(async () => {
    const { y, height } = await marker.boundingBox();
    expect(y + height).toBeLessThan((await sheet.boundingBox()).y);
  }).toPass({ timeout: 15_000 });
});

test('the town in the header leads to "Your area"', async ({ newUser, openApp }) => {
  const viewer = await newUser('Owner A');
  const { areaName } = await viewer.call('GET', '/me');
  const page = await openApp(viewer);
  await button(page, `Your area: ${areaName}`).click();
  await page.getByRole('button', { name: /^Change your area/ }).click();
  await expect(page.getByRole('heading', { name: 'Your area', exact: true })).toBeVisible();
});

test('a sheet answers Escape from the moment that it opens', async ({ newUser, openApp }) => {
  const page = await openApp(await newUser('Owner A'));
  await page.addStyleTag({ content: '* { animation-play-state: paused !important }' });
  await button(page, 'Filters').click();
  await expect(page.getByRole('dialog', { name: 'Filters' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('heading', { name: 'Filters' })).toBeHidden();
});
