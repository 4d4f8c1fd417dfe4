import { signInOnScreen } from '../../support/app';
import { deviceAt } from '../../support/area';
import { button } from '../../support/dog-editor';
import { expect, test } from '../../support/fixtures';
import { newPhone } from '../../support/people';

test('profile setup keeps its input over a restart, and can be left by signing out', async ({
  openApp,
  backend,
  town,
}) => {
  const page = await openApp(null, '', deviceAt(town));
  await signInOnScreen(page, backend, newPhone());
  await page.getByLabel('Display name').fill('Owner A');
  await button(page, 'Use my location').click();
  await expect(page.getByRole('group', { name: 'Map of your area' })).toBeVisible();

  await page.reload();
  await expect(page.getByLabel('Display name')).toHaveValue('Owner A');
  await expect(page.getByRole('group', { name: 'Map of your area' })).toBeVisible();

  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByLabel('Phone number')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Owner A');
});
