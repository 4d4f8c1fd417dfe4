import { cutOffApi, openTab } from '../../support/app';
import { expect, test } from '../../support/fixtures';
import { newPhone } from '../../support/people';

async function sendCode(page, phone) {
  await page.getByLabel('Phone number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
}

test('a number without a country code is told so', async ({ openApp }) => {
  const page = await openApp(null);
  await sendCode(page, '07700 900123');
  await expect(page.getByRole('alert')).toContainText('country code');
});

test('offline, the number is kept and can be sent once back online', async ({ openApp }) => {
  const phone = newPhone();
  const page = await openApp(null);
  const reconnect = await cutOffApi(page);
  await sendCode(page, phone);
  await expect(page.getByRole('alert')).toHaveText("You're offline");
  await expect(page.getByLabel('Phone number')).toHaveValue(phone);

  await reconnect();
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
});

test('Resend waits 60 s, and a restart can still enter the code', async ({ openApp }) => {
  const phone = newPhone();
  const page = await openApp(null);
  await sendCode(page, phone);
  await expect(page.getByRole('button', { name: /^Resend code in \d+ s$/ })).toBeDisabled();

  await page.clock.install();
  await page.reload();
  await sendCode(page, phone);
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page.clock.fastForward(61_000);
  await expect(page.getByRole('button', { name: 'Resend code', exact: true })).toBeEnabled();
});

test('the fifth wrong code shows when the lock ends', async ({ openApp, backend }) => {
  const phone = newPhone();
  const page = await openApp(null);
  await sendCode(page, phone);
  const input = page.getByLabel('6-digit code');
  for (let attempt = 0; attempt < 5; attempt++) {
    await expect(input).toHaveValue('');
    await input.fill(backend.codeFor(phone) === '000000' ? '111111' : '000000');
  }
  await expect(page.getByRole('alert')).toHaveText(
    /Too many wrong codes\. Try again at \d+:\d\d\./,
  );
});

test('the app opens offline, and a session that has ended leads to sign-in', async ({
  openApp,
  newUser,
}) => {
  const user = await newUser('Owner A');
  const page = await openApp(user);
  await openTab(page, 'Walks');
  const reconnect = await cutOffApi(page);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Walks', exact: true })).toBeVisible();

  await user.call('POST', '/auth/sign-out');
  await reconnect();
  await expect(page.getByLabel('Phone number')).toBeVisible();
});
