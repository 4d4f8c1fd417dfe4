import { execFileSync } from 'node:child_process';
import { cutOffApi } from '../../support/app';
import { expect, test } from '../../support/fixtures';
import { jpeg } from '../../support/people';

test('the name, avatar and notification switches are saved', async ({ newUser, openApp }) => {
  const a = await newUser('Owner A');
  const page = await openApp(a, 'settings');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByLabel('Display name').fill(' Owner Z ');
  await page.getByRole('button', { name: /^Add.*photo/ }).click();
  const chooser = page.waitForEvent('filechooser');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Choose/ })
    .click();
  await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await jpeg() });
  await page.getByRole('button', { name: /^Change.*photo/ }).waitFor();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Owner Z', { exact: true })).toBeVisible();

  for (const name of ['Messages', 'Walks', 'Local announcements', 'Walks']) {
    await page.getByRole('switch', { name }).click();
  }
  await expect
    .poll(() => a.call('GET', '/me'))
    .toMatchObject({
      displayName: 'Owner Z',
      avatarUrl: expect.stringContaining('/media/'),
      mutedTopics: ['messages', 'announcements'],
    });
});

test('a blocked user is listed, and seen again once unblocked', async ({ newUser, openApp }) => {
  const [a, b] = [await newUser('Owner A'), await newUser('Owner B')];
  await b.addDog();
  await a.call('PUT', `/blocks/${b.id}`);
  const page = await openApp(a, 'settings');
  await page.getByRole('button', { name: 'Blocked users' }).click();
  await page.getByRole('button', { name: 'Unblock Owner B' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Unblock' }).click();

  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  expect((await a.call('GET', '/nearby/dogs')).items).toHaveLength(1);
});

test('the data downloads as a ZIP', async ({ newUser, openApp }) => {
  const a = await newUser('Owner A');
  await a.addDog({ name: 'Biscuit', photoUrls: [await a.uploadPhoto()] });
  const page = await openApp(a, 'settings');
  await page.getByRole('button', { name: 'Download my data' }).click();
  await page.getByRole('button', { name: 'Prepare my data' }).click();
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download ZIP' }).click();
  const download = await downloading;

  const path = await download.path();
  expect(download.suggestedFilename()).toMatch(/^dog-owner-social-[\d-]+\.zip$/);
  expect(String(execFileSync('unzip', ['-t', path]))).toMatch(/photos\/.+\.webp +OK/);
  expect(JSON.parse(String(execFileSync('unzip', ['-p', path, 'dogs.json'])))).toMatchObject([
    { name: 'Biscuit' },
  ]);
});

for (const isOffline of [false, true]) {
  test(`signing out ${isOffline ? 'offline' : 'online'} leaves nothing on the phone`, async ({
    newUser,
    openApp,
    backend,
  }) => {
    const a = await newUser('Owner A');
    const page = await openApp(a, 'settings');
    await page.getByRole('button', { name: 'Sign out', exact: true }).click();
    const reconnect = isOffline && (await cutOffApi(page));
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

    await expect(page.getByLabel('Phone number')).toBeVisible();
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(a.id);
    if (isOffline) await reconnect();
    const headers = { authorization: `Bearer ${a.token}` };
    await expect.poll(async () => (await fetch(`${backend.url}/me`, { headers })).status).toBe(401);
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain(a.token);
  });
}
