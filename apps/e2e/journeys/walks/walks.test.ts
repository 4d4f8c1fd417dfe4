import { cutOffApi } from '../../support/app';
import { expect, test } from '../../support/fixtures';
import { addWalk, dayFromNow, fillNewWalk } from '../../support/walks';

test('a stranger joins an open walk from Nearby, asks to be friends, and leaves', async ({
  newUser,
  openApp,
}) => {
  const [a, b] = [await newUser('Owner A'), await newUser('Owner B')];
  const { areaLat, areaLng } = await addWalk(a, {
    isOpen: true,
    dogIds: [(await a.addDog({ name: 'Pip' })).id],
  });
  const page = await openApp(b, 'nearby');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.getByRole('button', { name: /^River loop/ }).click();
  const invitationToJoin = page.getByText('Join to see the meeting point and who is going.');
  await expect(invitationToJoin).toBeVisible();
  await expect(page.getByText('By the green gate')).toBeHidden();

  await page.getByRole('button', { name: 'Join walk' }).click();
  await page.getByRole('button', { name: /^By the green gate/ }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${areaLat.toFixed(5)}, ${areaLng.toFixed(5)}`);
  const organiser = page.getByRole('group', { name: 'Owner A' });
  await expect(organiser).toContainText('Pip');
  await organiser.getByRole('button', { name: /^Friend request/ }).click();
  await expect(organiser.getByRole('button', { name: /^Requested/ })).toBeVisible();
  await expect
    .poll(async () => (await a.call('GET', '/friendships?state=incoming')).items)
    .toMatchObject([{ fromUserId: b.id }]);

  await page.getByRole('button', { name: 'Leave walk' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Leave walk' }).click();
  await expect(invitationToJoin).toBeVisible();
  await expect(page.getByText('By the green gate')).toBeHidden();
});

test("a cancellation reaches a friend's open list", async ({ newUser, openApp }) => {
  const [a, b] = [await newUser('Owner A'), await newUser('Owner B')];
  await a.befriend(b);
  const { id } = await addWalk(a, { inviteeIds: [b.id] });
  const card = (await openApp(b, 'walks')).getByRole('button', { name: /River loop.*min/ });
  await expect(card).toContainText('Invited');

  const organiser = await openApp(a, `walks/${id}`);
  await organiser.getByRole('button', { name: 'Cancel walk' }).click();
  await organiser.getByRole('dialog').getByRole('button', { name: 'Cancel walk' }).click();
  await expect(card).toContainText('Cancelled');
});

test('offline, a new walk is refused and kept, and then starts at the local time', async ({
  newUser,
  openApp,
}) => {
  const a = await newUser('Owner A');
  const page = await openApp(a, 'new-walk', { timezoneId: 'Asia/Kolkata' });
  const date = dayFromNow(3);
  await fillNewWalk(page, { title: 'Hill climb', date });
  const reconnect = await cutOffApi(page);
  await page.getByRole('button', { name: 'Create walk' }).click();
  await expect(page.getByText("You're offline", { exact: true })).toBeVisible();

  await reconnect();
  await page.getByRole('button', { name: 'Create walk' }).click();
  await expect(page.getByRole('heading', { name: 'Hill climb' })).toBeVisible();
  expect((await a.call('GET', '/walks')).items).toMatchObject([
    { startAt: `${date}T05:00:00.000Z`, durationMin: 60 },
  ]);
});

test('a time that the clocks skip is named as the cause', async ({ newUser, openApp }) => {
  const page = await openApp(await newUser('Owner A'), 'new-walk', { timezoneId: 'Europe/London' });
  await fillNewWalk(page, { title: 'Night walk', date: '2037-03-29' });
  await page.getByLabel('Time').fill('01:30');
  await page.getByRole('button', { name: 'Create walk' }).click();
  await expect(page.getByText('The clocks go forward then. Choose another time.')).toBeVisible();
});
