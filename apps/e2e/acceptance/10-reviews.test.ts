import { openTab } from '../support/app';
import { expect, test } from '../support/fixtures';
import { addListing } from '../support/listings';

test('check 10: a 4-star review shows 4.0 (1), and a second one replaces it', async ({
  newUser,
  openApp,
}) => {
  await addListing(await newUser('Owner A'), { name: 'The Tidy Terrier' });
  const page = await openApp(await newUser('Owner B'));
  const shown = (text) => page.getByText(text, { exact: true }).filter({ visible: true });
  await openTab(page, 'Map');
  await page.getByRole('button', { name: 'Show list' }).click();
  await page.getByRole('button', { name: /^The Tidy Terrier/ }).click();

  await page.getByRole('button', { name: 'Write review' }).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill('Gentle and quick');
  await page.getByRole('button', { name: 'Submit review' }).click();
  await expect(shown('4.0 (1)')).toBeVisible();
  await expect(shown('Gentle and quick')).toBeVisible();

  await page.getByRole('button', { name: 'Edit review' }).click();
  await expect(page.getByRole('radio', { name: '4 stars' })).toBeChecked();
  await expect(page.getByRole('textbox', { name: 'Your review' })).toHaveValue('Gentle and quick');
  await page.getByRole('radio', { name: '2 stars' }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill('Late the second time');
  await page.getByRole('button', { name: 'Submit review' }).click();
  await expect(shown('2.0 (1)')).toBeVisible();
  await expect(shown('Late the second time')).toBeVisible();
  await expect(shown('Gentle and quick')).toBeHidden();

  await page.goBack();
  await expect(
    page.getByRole('button', { name: /^The Tidy Terrier.*2\.0 stars from 1 review$/ }),
  ).toBeVisible();
});
