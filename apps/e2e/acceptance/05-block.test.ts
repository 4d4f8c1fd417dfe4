import { openTab } from '../support/app';
import { bubbles, composer, say, sendAs } from '../support/chat';
import { expect, test } from '../support/fixtures';

test("check 5: after a block, B cannot send and A leaves B's Nearby", async ({
  openApp,
  newUser,
  backend,
}) => {
  const [a, b] = [await newUser('Owner A'), await newUser('Owner B')];
  const { conversationId } = await b.befriend(a, await a.addDog({ name: 'Pixel' }));
  const [pageA, pageB] = [await openApp(a, `chats/${conversationId}`), await openApp(b)];
  await pageB.getByRole('button', { name: 'Message, Owner A' }).click();
  await say(pageB, 'Hello');
  await expect(bubbles(pageA)).toContainText(['Hello']);

  await pageA.getByRole('button', { name: 'More', exact: true }).click();
  await pageA.getByRole('button', { name: 'Block Owner B' }).click();
  await pageA.getByRole('button', { name: 'Block', exact: true }).click();
  await openTab(pageA, 'Chats');
  await expect(pageA.getByText('No chats yet')).toBeVisible();

  await expect(pageB.getByText('This chat is closed')).toBeVisible();
  await expect(composer(pageB)).toBeHidden();
  await expect(sendAs(backend, b, conversationId, ['Still there?'])).rejects.toThrow(
    'That chat could not be found.',
  );
  await pageB.goBack();
  await expect(pageB.getByText('No dogs nearby yet')).toBeVisible();
  await expect(pageB.getByText('Pixel')).toBeHidden();
});
