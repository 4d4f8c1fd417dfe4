import { bubbles, composer, say, sendAs } from '../../support/chat';
import { expect, test as base } from '../../support/fixtures';
import { plainPhoto } from '../../support/photos';

const test = base.extend({
  chat: async ({ newUser }, use) => {
    const [a, b] = [await newUser('Owner A'), await newUser('Owner B')];
    const { conversationId: id } = await a.befriend(b);
    await use({ a, b, id, path: `chats/${id}` });
  },
});

/** The list is upside down, so the newest comes first. */
const textsOf = (...texts) => texts.toReversed().map((text) => new RegExp(`^${text}`));

test('a dropped acknowledgement leads to a resend, and one message', async ({ openApp, chat }) => {
  const page = await openApp(chat.a, chat.path);
  const sends = [];
  await page.routeWebSocket('**/ws', (app) => {
    const server = app.connectToServer();
    app.onMessage((frame) => {
      if (frame.includes('message:send')) sends.push(frame);
      server.send(frame);
    });
    server.onMessage(
      (frame) => (frame.includes('message:new') && sends.length === 1) || app.send(frame),
    );
  });
  await page.reload();
  await say(page, 'Only once');

  await expect.poll(() => sends.length).toBe(2);
  await expect(composer(page)).toHaveValue('');
  await expect(bubbles(page)).toHaveText(textsOf('Only once'));
  expect(sends[1]).toBe(sends[0]);
  expect((await chat.b.call('GET', `/conversations/${chat.id}/messages`)).items).toHaveLength(1);
});

test('two messages while offline and one during the reconnect show once, in order', async ({
  openApp,
  backend,
  chat,
}) => {
  const page = await openApp(chat.a, chat.path);
  await say(page, 'Zero');
  await expect(composer(page)).toHaveValue('');
  await page.context().setOffline(true);
  await expect(page.getByRole('status').getByText("You're offline. This is")).toBeVisible();
  await sendAs(backend, chat.b, chat.id, ['One', 'Two']);

  // Whatever is asked before the third message is answered after it, and without it.
  let third;
  const beforeThird = await chat.a.call('GET', `/conversations/${chat.id}/messages`);
  let noteThird;
  const announced = new Promise((resolve) => (noteThird = resolve));
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => {
      if (payload.includes('"ready"')) third ??= sendAs(backend, chat.b, chat.id, ['Three']);
      if (payload.includes('Three')) noteThird();
    }),
  );
  await page.route('**/messages?*', async (route) => {
    if (third) return route.continue();
    await announced;
    await route.fulfill({ json: beforeThird });
  });
  await page.context().setOffline(false);

  await expect(bubbles(page)).toHaveText(textsOf('Zero', 'One', 'Two', 'Three'));
  await third;
});

test('sending offline says so, and the text survives a restart', async ({ openApp, chat }) => {
  const page = await openApp(chat.a, chat.path);
  await composer(page).waitFor();
  await page.context().setOffline(true);
  await say(page, 'See you there');
  await expect(page.getByText("You're offline", { exact: true })).toBeVisible();

  await page.context().setOffline(false);
  await page.reload();
  await expect(composer(page)).toHaveValue('See you there');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(bubbles(page)).toHaveText(textsOf('See you there'));
});

test('a photo with a caption reaches the friend and opens full screen', async ({
  openApp,
  chat,
}) => {
  const [pageA, pageB] = [await openApp(chat.a, chat.path), await openApp(chat.b, chat.path)];
  await pageA.getByRole('button', { name: 'Add a photo' }).click();
  const chooser = pageA.waitForEvent('filechooser');
  await pageA.getByRole('button', { name: 'Choose from library' }).click();
  await (await chooser).setFiles(await plainPhoto('green'));
  await pageA.getByRole('button', { name: 'Remove photo' }).waitFor();
  await say(pageA, '<b>Muddy</b>');

  await expect(bubbles(pageB)).toContainText(['<b>Muddy</b>']);
  await expect(pageA.getByRole('button', { name: 'Remove photo' })).toBeHidden();
  const fullSize = pageB.waitForResponse(/full\.webp\?expires=/);
  await pageB.getByRole('button', { name: 'Open photo' }).click();
  expect((await fullSize).status()).toBe(200);
});

test('scrolling up loads older pages', async ({ openApp, backend, chat }) => {
  await sendAs(
    backend,
    chat.b,
    chat.id,
    Array.from({ length: 120 }, (_, index) => `Line ${index + 1}.`),
  );
  const page = await openApp(chat.a, chat.path);
  await expect(page.getByText('Line 120.')).toBeInViewport();

  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(page.getByText('Line 1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('unfriending closes an open thread, which can still be read and reported', async ({
  openApp,
  backend,
  chat,
}) => {
  await sendAs(backend, chat.a, chat.id, ['Goodbye']);
  const [pageA, pageB] = [await openApp(chat.a, 'friends'), await openApp(chat.b, chat.path)];
  await composer(pageB).waitFor();
  await pageA.getByRole('button', { name: 'More, Owner B' }).click();
  await pageA.getByRole('button', { name: 'Unfriend' }).click();
  await pageA
    .getByRole('dialog', { name: 'Unfriend Owner B?' })
    .getByRole('button', { name: 'Unfriend' })
    .click();
  await expect(pageA.getByText('No friends yet')).toBeVisible();

  await expect(pageB.getByText('This chat is closed. Only friends')).toBeVisible();
  await expect(bubbles(pageB)).toHaveText(textsOf('Goodbye'));
  await pageB.getByRole('button', { name: 'More', exact: true }).click();
  await pageB.getByRole('button', { name: 'Report this chat' }).click();
  await pageB.getByRole('button', { name: 'Send report' }).click();
  await expect(pageB.getByText('Say what is wrong.')).toBeVisible();
  await pageB.getByLabel('What is wrong?').fill('Unkind');
  await pageB.getByRole('button', { name: 'Send report' }).click();
  await expect(pageB.getByText('Your report was sent.')).toBeVisible();
  await expect(pageB.getByRole('heading', { name: 'Owner A' })).toBeVisible();
});
