import { signInOnScreen } from '../support/app';
import { expect, test } from '../support/fixtures';
import { newPhone } from '../support/people';

test('check 8: an invitee signs in, accepts and edits, and a sixth invite is refused', async ({
  newUser,
  openApp,
  backend,
}) => {
  const owner = await newUser('Owner A');
  const { phone } = await newUser('Carer B');
  const dog = await owner.addDog();
  const ownerPage = await openApp(owner, `dogs/${dog.id}`);
  await ownerPage.getByRole('button', { name: 'Carers' }).click();
  async function invite(number) {
    // The last invite can be listed before its reply has cleared the form.
    await expect(ownerPage.getByLabel('Their phone number')).toHaveValue('');
    await ownerPage.getByLabel('Their phone number').fill(number);
    await ownerPage.getByRole('button', { name: 'Invite', exact: true }).click();
  }
  await invite(phone);
  await expect(
    ownerPage.getByRole('button', { name: `Revoke the invite to ${phone}` }),
  ).toBeVisible();

  const page = await openApp(null, backend.linkSentTo(phone));
  await signInOnScreen(page, backend, phone);
  await expect(page.getByText('Owner A invited you to be a co-carer')).toBeVisible();
  await page.getByRole('button', { name: 'Accept the invitation for Rex' }).click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByLabel('Notes (visible to others)').fill('Afraid of bicycles');
  await expect(page.getByRole('button', { name: 'Delete dog' })).toHaveCount(0);
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect
    .poll(async () => (await owner.call('GET', `/dogs/${dog.id}`)).notes)
    .toBe('Afraid of bicycles');

  await expect(ownerPage.getByRole('button', { name: 'Options for Carer B' })).toBeVisible();
  for (let pending = 1; pending <= 4; pending++) {
    await invite(newPhone());
    await expect(ownerPage.getByRole('button', { name: /^Revoke/ })).toHaveCount(pending);
  }
  const sixth = newPhone();
  await invite(sixth);
  await expect(ownerPage.getByText('A dog can have 5 co-carers at most')).toBeVisible();
  expect(backend.lastTextTo(sixth)).toBeUndefined();
});
