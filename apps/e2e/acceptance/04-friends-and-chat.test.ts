import { openTab } from '../support/app';
import { bubbles, say, watchNotifications } from '../support/chat';
import { fullBrowser } from '../support/chromium';
import { expect, test } from '../support/fixtures';

test.use(fullBrowser());

test('check 4: Message appears once a request is accepted, and a message arrives with a notification', async ({
  openApp,
  newUser,
}) => {
  const [a, b] = [await newUser('Owner A'), await newUser('Owner B')];
  const dog = await b.addDog();
  const pageA = await openApp(a, `dogs/${dog.id}`);
  const pageB = await openApp(b, 'chats', { permissions: ['notifications'] });
  const message = pageA.getByRole('button', { name: /^Message/ });

  await pageA.getByRole('button', { name: /^Friend request/ }).click();
  await expect(pageA.getByRole('button', { name: /^Requested/ })).toBeVisible();
  await pageB.getByRole('button', { name: 'Friend requests, 1 new' }).click();
  await expect(message).toBeHidden();
  await pageB.getByRole('button', { name: 'Accept, Owner A' }).click();
  await message.click();

  await pageB.goBack();
  await openTab(pageB, 'Chats');
  await watchNotifications(pageB);
  await say(pageA, 'Park at six?');
  // The three seconds are the product's promise.
  await expect(pageB.getByText('Park at six?')).toBeVisible({ timeout: 3000 });
  await expect(pageB.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();
  await expect
    .poll(() => pageB.evaluate(() => window.raised.map(({ title, body }) => [title, body])))
    .toEqual([['Owner A', 'Park at six?']]);
  await expect(pageA.getByRole('img', { name: 'Sent' })).toBeVisible();

  await pageB.evaluate(() => window.raised[0].dispatchEvent(new Event('click')));
  await expect(bubbles(pageB)).toContainText(['Park at six?']);
  await expect(pageA.getByRole('img', { name: 'Read' })).toBeVisible();
});
