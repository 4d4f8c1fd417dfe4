import { expect, test } from '../support/fixtures';
import { addListing } from '../support/listings';
import { northOf } from '../support/people';

test('check 9: a test payment unlocks an announcement that reaches 5 km but not 12', async ({
  newUser,
  openApp,
  town,
}) => {
  const business = await newUser('Owner A');
  const near = await newUser('Owner B', { at: northOf(town, 5) });
  const far = await newUser('Owner C', { at: northOf(town, 12) });
  await addListing(business);

  const page = await openApp(business, 'business');
  await page.getByRole('button', { name: /^Suds & Snouts/ }).click();
  await page.getByRole('button', { name: 'Announcements, Locked' }).click();
  await expect(page.getByRole('heading', { name: 'Announcements are locked' })).toBeVisible();
  await page.getByRole('button', { name: 'Subscribe (test payment)' }).click();

  await page.getByRole('textbox', { name: 'Announcement' }).fill('Free nail trims on Saturday');
  await page.getByRole('button', { name: 'Send announcement' }).click();
  await expect(page.getByText(/^You can send your next announcement from/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send announcement' })).toBeHidden();

  const inboxOf = async (user) => (await user.call('GET', '/notifications')).items;
  await expect.poll(() => inboxOf(near)).toHaveLength(1);
  const inbox = await openApp(near, 'inbox');
  await inbox.getByRole('button', { name: /Free nail trims on Saturday/ }).click();
  await expect(inbox.getByRole('heading', { name: 'Suds & Snouts' })).toBeVisible();
  await expect(
    inbox.getByText('Free nail trims on Saturday').filter({ visible: true }),
  ).toBeVisible();
  expect(await inboxOf(far)).toEqual([]);
});
