import { openTab } from '../../support/app';
import { expect, test } from '../../support/fixtures';

test('a request is cancelled, sent again and declined, and then has to wait', async ({
  openApp,
  newUser,
}) => {
  const [a, b] = [await newUser('Owner A'), await newUser('Owner B')];
  await b.addDog();
  const [pageA, pageB] = [await openApp(a), await openApp(b, 'friends')];
  const ask = pageA.getByRole('button', { name: 'Friend request, Owner B' });
  const decline = pageB.getByRole('button', { name: 'Decline, Owner A' });

  await ask.click();
  await expect(decline).toBeVisible();
  await openTab(pageA, 'Chats');
  await pageA.getByRole('button', { name: 'Friends', exact: true }).click();
  await pageA.getByRole('radio', { name: 'Outgoing' }).click();
  await pageA.getByRole('button', { name: 'Cancel request, Owner B' }).click();
  await expect(decline).toBeHidden();

  await pageA.getByRole('button', { name: 'See dogs nearby' }).click();
  await ask.click();
  await decline.click();
  await ask.click();
  await expect(
    pageA.getByText('You can send this person another request in 7 days.'),
  ).toBeVisible();
  await expect(ask).toBeVisible();
});

test('without permission, badges lead to the inbox, whose items open their subject', async ({
  openApp,
  newUser,
}) => {
  const [a, b] = [await newUser('Owner A'), await newUser('Owner B')];
  const dog = await b.addDog();
  const page = await openApp(b, 'me');
  await a.call('POST', '/friendships', { viaDogId: dog.id });

  await expect(page.getByRole('tab', { name: 'Me, 1 new' })).toBeVisible();
  await page.getByRole('button', { name: 'Inbox, 1 new' }).click();
  await expect(page.getByText('New', { exact: true })).toBeVisible();
  await page
    .getByRole('button', { name: /Owner A would like to be friends with you and Rex/ })
    .click();
  await expect(page.getByRole('button', { name: 'Accept, Owner A' })).toBeVisible();

  await page.goBack();
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Me', exact: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();
});
