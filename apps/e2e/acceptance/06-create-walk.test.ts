import { expect, test } from '../support/fixtures';
import { dayFromNow, fillNewWalk } from '../support/walks';

test('check 6: a past walk is rejected, and a friend joins one for tomorrow', async ({
  newUser,
  openApp,
}) => {
  const [a, b] = [await newUser('Owner A'), await newUser('Owner B')];
  await a.befriend(b);
  const organiser = await openApp(a, 'walks');
  await organiser.getByRole('button', { name: 'New walk' }).click();
  await fillNewWalk(organiser, { title: 'Park loop', date: dayFromNow(-1) });
  await organiser.getByRole('checkbox', { name: 'Owner B' }).click();
  await organiser.getByRole('button', { name: 'Create walk' }).click();
  const rejection = organiser.getByText('Choose a time in the future.');
  await expect(rejection).toBeVisible();
  expect((await a.call('GET', '/walks?period=past')).items).toEqual([]);

  await organiser.getByLabel('Date').fill(dayFromNow(1));
  await expect(rejection).toBeHidden();
  await organiser.getByRole('button', { name: 'Create walk' }).click();
  const friendsRow = organiser.getByRole('group', { name: 'Owner B' });
  await expect(friendsRow).toContainText('Invited');

  const friend = await openApp(b, 'walks');
  await friend.getByRole('button', { name: /Park loop.*10:30.*Invited/ }).click();
  await friend.getByRole('button', { name: 'Join walk' }).click();
  await expect(friend.getByText('By the north gate')).toBeVisible();

  await expect(friendsRow).toContainText('Going');
  await expect(friendsRow).toContainText('Rex');
});
