import { openTab } from '../../support/app';
import { expect, test } from '../../support/fixtures';
import { entryCard, inDays } from '../../support/health';
import { newPhone } from '../../support/people';

async function sharedDog(newUser) {
  const [owner, carer] = [await newUser('Owner A'), await newUser('Carer B')];
  const path = `dogs/${(await owner.addDog()).id}`;
  const invite = await owner.call('POST', `/${path}/carers`, { phone: carer.phone });
  await carer.call('POST', `/invites/${invite.id}/accept`);
  return { owner, carer, path };
}

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const stored = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

test('a number invited before it had an account notices the invite, and declines', async ({
  newUser,
  openApp,
}) => {
  const [owner, phone] = [await newUser('Owner A'), newPhone()];
  const path = `/dogs/${(await owner.addDog()).id}/carers`;
  const { id } = await owner.call('POST', path, { phone });
  const forwarded = await openApp(await newUser('Stranger C'), `invites/${id}`);
  await expect(forwarded.getByText(/went to another number/)).toBeVisible();
  await expect(forwarded.getByRole('button', { name: /^Accept/ })).toHaveCount(0);

  const page = await openApp(await newUser('Carer B', { phone }));
  await expect(page.getByRole('tab', { name: 'Me, 1 new' })).toBeVisible();
  await openTab(page, 'Me');
  await press(page, 'Invitations, 1 new');
  await press(page, 'Decline the invitation for Rex');
  await expect(page.getByText('No invitations')).toBeVisible();
  expect((await owner.call('GET', path)).items).toHaveLength(1);
});

test('a removed co-carer loses the cached record and its reminder', async ({
  newUser,
  openApp,
}) => {
  const { owner, carer, path } = await sharedDog(newUser);
  const entry = {
    type: 'vaccination',
    date: '2026-03-01',
    title: 'Rabies',
    nextDueDate: inDays(3),
  };
  await owner.call('POST', `/${path}/health`, entry);
  const page = await openApp(carer, `${path}/health`);
  await expect(entryCard(page, 'Rabies')).toBeVisible();

  const ownerPage = await openApp(owner, `${path}/carers`);
  await press(ownerPage, 'Options for Carer B');
  await press(ownerPage, 'Remove co-carer');
  await expect(ownerPage.getByText('Remove Carer B?')).toBeVisible();
  await ownerPage.getByRole('button', { name: 'Remove co-carer' }).last().click();

  await expect(page.getByText('Not available')).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain('Rabies');
  await page.goto('inbox');
  await expect(page.getByText('Owner A removed you as a co-carer.')).toBeVisible();
  await expect(page.getByText('Rex: Rabies')).toHaveCount(0);
});

test('the owner revokes an invite, hands the dog over and leaves', async ({ newUser, openApp }) => {
  const { owner, carer, path } = await sharedDog(newUser);
  const phone = newPhone();
  await owner.call('POST', `/${path}/carers`, { phone });
  const page = await openApp(owner, `${path}/carers`);
  await press(page, `Revoke the invite to ${phone}`);
  await expect(page.getByText('Pending invites')).toHaveCount(0);

  await press(page, 'Options for Carer B');
  await press(page, 'Make owner');
  await expect(page.getByText('Make Carer B the owner?')).toBeVisible();
  await page.getByRole('button', { name: 'Make owner' }).last().click();
  await press(page, 'Stop being a co-carer');
  await press(page, 'Leave');

  await expect(page.getByRole('tab', { name: /^Me/ })).toBeVisible();
  expect((await owner.call('GET', '/me/dogs')).items).toEqual([]);
  expect((await carer.call('GET', '/me/dogs')).items).toMatchObject([
    { role: 'owner', isShared: false },
  ]);
});
