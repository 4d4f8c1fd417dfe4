import { expect, test } from '../support/fixtures';
import { newPhone } from '../support/people';

test('check 1: three wrong codes leave two attempts, and the right one leads to setup', async ({
  openApp,
  backend,
}) => {
  const phone = newPhone();
  const page = await openApp(null);
  await page.getByLabel('Phone number').fill(phone.replace('+44', '0044 (0)'));
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText(`We texted a 6-digit code to ${phone}.`)).toBeVisible();

  const code = backend.codeFor(phone);
  for (const attemptsLeft of [4, 3, 2]) {
    await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
    await expect(page.getByRole('alert')).toHaveText(`Wrong code. ${attemptsLeft} attempts left.`);
  }

  await page.getByLabel('6-digit code').fill(code);
  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});
