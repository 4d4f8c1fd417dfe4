import { setTimeout as delay } from 'node:timers/promises';
import { openTab, signInOnScreen } from '../../support/app';
import { deviceAt, setUpProfile } from '../../support/area';
import { button, chooseBreed, inSection, pickPhotos, textbox } from '../../support/dog-editor';
import { expect, test } from '../../support/fixtures';
import { jpeg, newPhone } from '../../support/people';

/** Every request is slow, and the first reply to each kind of request is lost on its way back. */
async function spoilConnection(page) {
  const seen = new Set();
  await page.route(
    ({ protocol, pathname }) =>
      protocol === 'http:' && !/^\/(app\/|media\/.|healthz)/.test(pathname),
    async (route) => {
      const kind = `${route.request().method()} ${new URL(route.request().url()).pathname}`;
      await delay(400);
      if (seen.has(kind)) return route.continue();
      seen.add(kind);
      // Playwright cannot replay a file upload, so that one is lost on its way out.
      if (kind !== 'POST /media') await route.fetch();
      return route.abort('connectionreset');
    },
  );
}

test('the owner of a nervous rescue gets set up on a slow, flaky connection', async ({
  openApp,
  backend,
  newUser,
  town,
}) => {
  const neighbour = await newUser('Owner B');
  await neighbour.addDog({ name: 'Bolt', temperament: ['energetic', 'wrestle'] });
  const page = await openApp(null, '', deviceAt(town));
  await signInOnScreen(page, backend, newPhone());
  await setUpProfile(page, 'Owner A');
  await spoilConnection(page);

  await openTab(page, 'Me');
  await button(page, 'Add dog').first().click();
  await pickPhotos(page, [{ name: 'pip.jpg', mimeType: 'image/jpeg', buffer: await jpeg() }]);
  await textbox(page, 'Name').fill('Pip');
  await chooseBreed(page, 'mutt', 'Mixed breed');
  await page.getByRole('radio', { name: 'Estimate' }).click();
  await textbox(page, 'About how old?').fill('4');
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByRole('radio', { name: /^Medium/ }).click();
  await inSection(page, 'Temperament', (sheet) =>
    sheet.getByRole('checkbox', { name: 'Needs space' }).click(),
  );
  await expect(button(page, 'Retry photo 1')).toBeVisible();

  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: "You're offline" })).toBeVisible();
  await button(page, 'Save').click();
  await expect(textbox(page, 'Name')).toBeHidden();

  expect((await neighbour.call('GET', '/nearby/dogs')).items).toMatchObject([
    { name: 'Pip', isBirthDateEstimated: true, photoUrls: [expect.any(String)] },
  ]);
  await page.goto('nearby');
  await expect(page.getByText('May not give Pip enough space')).toBeVisible();
});

test('someone with no dog finds one and befriends its owner by keyboard alone', async ({
  openApp,
  newUser,
}) => {
  const owner = await newUser('Owner A');
  await owner.addDog({ size: 'S' });
  const page = await openApp(await newUser('Owner B'));

  async function tabTo(control) {
    await control.waitFor();
    for (let presses = 0; presses < 80; presses++) {
      if (await control.evaluate((element) => element === document.activeElement)) return;
      await page.keyboard.press('Tab');
    }
    throw new Error('Tab never reached the control.');
  }
  async function choose(role, name, key = 'Space') {
    await tabTo(page.getByRole(role, { name }));
    await page.keyboard.press(key);
  }

  await choose('radio', '10 km');
  await expect(page.getByRole('radio', { name: '10 km' })).toBeChecked();
  await choose('button', /^Filters/);
  await choose('checkbox', /^Small$/);
  await expect(page.getByRole('checkbox', { name: /^Small$/ })).toBeChecked();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();

  await choose('button', /^Rex, /, 'Enter');
  await page.getByRole('heading', { name: 'Rex' }).waitFor();
  await choose('button', /^Friend request/);
  await expect
    .poll(async () => (await owner.call('GET', '/friendships')).items)
    .toMatchObject([{ status: 'pending' }]);
});
