import { signInOnScreen } from '../support/app';
import { expect, test } from '../support/fixtures';

test('check 12: after deletion the number starts an empty profile, and the dog is gone', async ({
  newUser,
  openApp,
  backend,
}) => {
  const [a, b] = [await newUser('Owner A'), await newUser('Owner B')];
  const photoUrl = await a.uploadPhoto();
  await a.addDog({ name: 'Biscuit', photoUrls: [photoUrl] });
  const neighbour = await openApp(b, 'nearby');
  await expect(neighbour.getByText('Biscuit')).toBeVisible();

  const page = await openApp(a, 'settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  const submit = page.getByRole('button', { name: 'Delete my account' });
  await expect(submit).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await submit.click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(a.id);

  await signInOnScreen(page, backend, a.phone);
  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
  await expect(page.getByLabel('Display name')).toHaveValue('');

  await (await openApp(b, 'nearby')).getByText(/^No dogs nearby yet/).waitFor();
  expect((await fetch(backend.url + photoUrl)).status).toBe(404);
});
