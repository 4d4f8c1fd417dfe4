import { openPhone, openTab } from '../support/app';
import { fullBrowser } from '../support/chromium';
import { button, photoTiles, pickPhotos, textbox } from '../support/dog-editor';
import { firstVisit } from '../support/first-visit';
import { expect, test } from '../support/fixtures';
import { addEntry, entryCard } from '../support/health';
import { northOf } from '../support/people';
import { plainPhoto } from '../support/photos';
import { startReleases } from '../support/releases';

// The headless shell cannot say whether an app installs.
test.use(fullBrowser());

const FIRST_VISIT_BYTES = 350_000;
const WITH_WORKER = { serviceWorkers: 'allow' };

const workerStarted = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);
const cachedUrls = (page) =>
  page.evaluate(async () => {
    const opened = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(opened.map((cache) => cache.keys()))).flat().map(({ url }) => url);
  });
const cachedPhotos = async (page) =>
  (await cachedUrls(page)).filter((url) => !url.includes('/app/'));

/** Playwright keeps every page in front, so this tells the page what a browser would. */
const setHidden = (page, value) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

async function signOut(page) {
  await openTab(page, 'Me');
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sign out/ })
    .click();
  await expect(page.getByLabel('Phone number')).toBeVisible();
}

test('a first visit reaches sign-in within its byte budget', async ({ browser, backend }) => {
  const { bytes, files } = await firstVisit(browser, backend.url);
  expect(Object.keys(files).join()).toMatch(/index-\w+\.js/);
  expect(bytes, JSON.stringify(files, null, 2)).toBeLessThanOrEqual(FIRST_VISIT_BYTES);
});

test('it installs, opens offline with what it has shown, and forgets that at sign-out', async ({
  newUser,
  openApp,
  town,
}) => {
  const owner = await newUser('Owner A');
  const health = `dogs/${(await owner.addDog()).id}/health`;
  const neighbour = await newUser('Owner B', { at: northOf(town, 1) });
  const photoUrls = [await neighbour.uploadPhoto()];
  await neighbour.addDog({ name: 'Łatka Шарик', photoUrls });

  const page = await openApp(null, '', WITH_WORKER);
  await workerStarted(page);
  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  // Every profile of Playwright's is a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect((await devTools.send('Page.getAppManifest')).data).toContain('"display":"standalone"');
  expect((await cachedUrls(page)).join()).not.toContain('heic');

  await page.evaluate(
    (session) => localStorage.setItem('session', session),
    JSON.stringify({ token: owner.token, userId: owner.id }),
  );
  await page.reload();
  const card = page.getByText('Łatka Шарик').first();
  await expect(card).toBeVisible();
  const loadedFonts = () =>
    page.evaluate(() =>
      [...document.fonts]
        .filter(({ status }) => status === 'loaded')
        .map((font) => font.unicodeRange),
    );
  await expect.poll(async () => (await loadedFonts()).join()).toMatch(/U\+100-36F.*U\+370-52F/);
  await expect.poll(() => cachedPhotos(page)).not.toEqual([]);
  await page.goto(health);
  await addEntry(page, { Title: 'Kennel cough' });
  await expect(entryCard(page, 'Kennel cough')).toBeVisible();

  // Only the worker can answer from here on.
  await devTools.send('Network.clearBrowserCache');
  await page.context().setOffline(true);
  await page.reload();
  await expect(entryCard(page, 'Kennel cough')).toBeVisible();
  await page.goto('');
  await expect(card).toBeVisible();
  const photo = page.locator('img[src*="/media/"]').first();
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);

  await signOut(page);
  await expect.poll(() => cachedPhotos(page)).toEqual([]);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(owner.id);
  await page.reload();
  await expect(page.getByLabel('Phone number')).toBeVisible();
});

test("a photo shown without the worker leaves the browser's cache after a sign-out offline", async ({
  newUser,
  openApp,
  town,
}) => {
  const neighbour = await newUser('Owner B', { at: northOf(town, 1) });
  await neighbour.addDog({ photoUrls: [await neighbour.uploadPhoto()] });
  const page = await openApp(await newUser('Owner A'));
  const url = await page.locator('img[src*="/media/"]').first().getAttribute('src');
  const isCached = () =>
    page.evaluate(
      (url) =>
        fetch(url, { cache: 'only-if-cached', mode: 'same-origin' }).then(Boolean, () => false),
      url,
    );
  await expect.poll(isCached).toBe(true);
  await openTab(page, 'Me');
  await button(page, 'Settings').waitFor();

  await page.context().setOffline(true);
  await signOut(page);
  await page.context().setOffline(false);
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);
  await expect.poll(isCached).toBe(false);
});

test('a release waits for an open draft, and never leaves the old one stuck', async ({
  browser,
  backend,
  newUser,
}) => {
  const site = await startReleases(backend);
  const page = await openPhone(browser, site, await newUser('Owner A'), WITH_WORKER);
  const runs = (name) => expect(page.locator('html')).toHaveAttribute('data-release', name);
  async function release(name) {
    await site.release(name);
    await setHidden(page, false);
    await expect
      .poll(() => page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting))
      .toBe(true);
  }

  await site.release('first');
  await page.goto('dog-editor');
  await workerStarted(page);
  await textbox(page, 'Name').fill('Half typed');
  await page.evaluate(() => (window.isSamePage = true));
  await release('second');

  // Leaving to pick a photo hides the page. Resizing it needs a script that the server has lost.
  await setHidden(page, true);
  await pickPhotos(page, [plainPhoto('red')]);
  await expect(
    photoTiles(page).locator('img[src^="blob:"], img[src*="/media/"]').first(),
  ).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^Uploading/ })).toHaveCount(0);
  await expect(textbox(page, 'Name')).toHaveValue('Half typed');
  expect(await page.evaluate(() => window.isSamePage)).toBe(true);

  await page.reload();
  await runs('second');
  await expect(textbox(page, 'Name')).toHaveValue('Half typed');
  await expect(photoTiles(page)).toHaveCount(1);

  // An app that is never closed moves on once it is out of sight with no form open.
  await page.goto('');
  await openTab(page, 'Walks');
  await release('third');
  await runs('second');
  await setHidden(page, true);
  await runs('third');
  await expect(page.getByRole('tab', { name: /^Walks/ })).toHaveAttribute('aria-selected', 'true');
  expect((await cachedUrls(page)).join()).not.toMatch(/-(first|second)\.js/);

  await page.context().close();
  await site.stop();
});
