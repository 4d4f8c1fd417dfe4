import { cutOffApi, openTab } from '../../support/app';
import { expect, test } from '../../support/fixtures';
import { dogButton, expectDogs, holdRequests } from '../../support/nearby';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const favouritesOf = async (user) =>
  (await user.call('GET', '/favourites')).items.map(({ name }) => name);

test('quick taps on a heart end the same on every screen and the server', async ({
  newUser,
  openApp,
}) => {
  await (await newUser('Owner B')).addDog();
  const viewer = await newUser('Owner A');
  const page = await openApp(viewer);
  const [add, remove] = [
    button(page, 'Add Rex to favourites'),
    button(page, 'Remove Rex from favourites'),
  ];

  const release = await holdRequests(page, ({ pathname }) => pathname.startsWith('/favourites/'));
  for (const heart of [add, remove, add, remove, add]) await heart.click();
  await dogButton(page, 'Rex').click();
  await expect(page.getByRole('heading', { name: 'Rex' })).toBeVisible();
  await expect(remove).toBeVisible();
  await release();
  expect(await favouritesOf(viewer)).toEqual(['Rex']);

  await button(page, 'Go back').click();
  await openTab(page, 'Me');
  await page.getByRole('button', { name: /^Favourites/ }).click();
  await remove.click();
  await expect(page.getByText('No favourites yet')).toBeVisible();
  await button(page, 'Undo').click();
  await remove.click();
  await button(page, 'See dogs nearby').click();
  await expect(add).toBeVisible();
  await expect.poll(() => favouritesOf(viewer)).toEqual([]);
});

test('a favourite that cannot be removed comes back, with the reason', async ({
  newUser,
  openApp,
}) => {
  const dog = await (await newUser('Owner B')).addDog();
  const viewer = await newUser('Owner A');
  await viewer.call('PUT', `/favourites/${dog.id}`);
  const page = await openApp(viewer, 'favourites');
  await expect(dogButton(page, 'Rex')).toBeVisible();

  await cutOffApi(page);
  await button(page, 'Remove Rex from favourites').click();
  await expect(page.getByText("You're offline", { exact: true })).toBeVisible();
  await expect(button(page, 'Remove Rex from favourites')).toBeVisible();
});

test('a request shows its state on both sides, and only friends get "Message"', async ({
  newUser,
  openApp,
}) => {
  const [a, b] = [await newUser('Owner A'), await newUser('Owner B')];
  await a.addDog({ name: 'Ace' });
  await b.addDog({ name: 'Bella' });
  const pageA = await openApp(a);
  await button(pageA, 'Friend request, Owner B').click();
  await button(pageA, 'Send without a reason').click();
  await dogButton(pageA, 'Bella').click();
  await expect(pageA.getByRole('button', { name: /^Requested/ })).toBeVisible();
  await expect(pageA.getByRole('button', { name: /^Message/ })).toBeHidden();

  const pageB = await openApp(b);
  await expect(button(pageB, 'Accept request, Owner A')).toBeVisible();
  await dogButton(pageB, 'Ace').click();
  await expect(pageB.getByText('Owner A sent you a friend request')).toBeVisible();
  await button(pageB, 'Accept request, Owner A').click();
  await expect(pageB.getByText('You and Owner A are friends')).toBeVisible();
  await expect(button(pageB, 'Message, Owner A')).toBeEnabled();
});

test('a profile leads to a report, and a block clears the list', async ({ newUser, openApp }) => {
  await (await newUser('Owner B')).addDog();
  const page = await openApp(await newUser('Owner A'));
  await dogButton(page, 'Rex').click();

  await button(page, 'Report or block').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Report/ })
    .click();
  await expect(page).toHaveURL(/report\/dog\//);
  await page.goBack();

  await button(page, 'Report or block').click();
  await button(page, 'Block Owner B').click();
  await button(page, 'Block').click();
  await expect(page.getByText('No dogs nearby yet – widen radius')).toBeVisible();
  await expectDogs(page);
});
