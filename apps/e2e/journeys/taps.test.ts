import { sendAs } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { addWalk } from '../support/walks';

const button = (page, name) => page.getByRole('button', { name });

/**
 * Taps one spot twice, and lets the screen change in between. The touches carry their own times,
 * 150 ms apart, so they are a double tap however slow the machine is.
 */
async function doubleTap(target, between) {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const touchscreen = await target.page().context().newCDPSession(target.page());
  async function tap(timestamp) {
    const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
    await touchscreen.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints,
      timestamp,
    });
    await touchscreen.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
  }
  const start = Date.now() / 1000;
  await tap(start);
  await between();
  await tap(start + 0.15);
}

/** Keeps a page from hearing of changes, as a slow connection would. */
async function deafen(page) {
  await page.routeWebSocket('**/ws', () => {});
  await page.reload();
}

function recordWrites(page) {
  const writes = [];
  page.on('request', (request) => request.method() !== 'GET' && writes.push(request.url()));
  return writes;
}

test('a double tap acts once, and a late Cancel or Revoke undoes nothing', async ({
  openApp,
  newUser,
}) => {
  const [a, b, c] = [await newUser('Owner A'), await newUser('Owner B'), await newUser('Owner C')];
  const [rex, pip] = [await b.addDog(), await c.addDog({ name: 'Pip' })];
  await c.call('POST', '/friendships', { viaDogId: rex.id });
  const [pageA, pageB] = [await openApp(a), await openApp(b, 'friends')];
  await deafen(pageA);
  const [writesA, writesB] = [recordWrites(pageA), recordWrites(pageB)];

  const requested = button(pageA, 'Requested · Cancel, Owner B');
  await button(pageA, 'Friend request, Owner B').dblclick();
  const answers = button(pageB, /^Accept, /);
  await expect(answers).toHaveCount(2);
  await expect(requested).toBeVisible();
  expect(writesA).toHaveLength(1);

  await doubleTap(answers.first(), () => expect(answers).toHaveCount(1));
  await answers.click();
  await expect(answers).toHaveCount(0);
  expect(writesB).toHaveLength(2);

  await requested.click();
  await expect(
    pageA.getByText('Owner B has already accepted, so you are now friends.'),
  ).toBeVisible();
  await expect(button(pageA, 'Message, Owner B')).toBeVisible();

  for (const { id } of [rex, pip]) await a.call('PUT', `/favourites/${id}`);
  await pageA.goto('favourites');
  const hearts = button(pageA, /^Remove .* from favourites/);
  await expect(hearts).toHaveCount(2);
  await doubleTap(hearts.first(), () => expect(hearts).toHaveCount(1));
  await button(pageA, 'Undo').click();
  await expect(hearts).toHaveCount(2);

  const walk = await addWalk(c, { isOpen: true });
  await pageA.goto(`walks/${walk.id}`);
  const askOrganizer = button(pageA, 'Friend request, Owner C');
  await doubleTap(button(pageA, /^Join/), () => expect(askOrganizer).toBeVisible());

  const moss = await a.addDog({ name: 'Moss' });
  const invite = await a.call('POST', `/dogs/${moss.id}/carers`, { phone: b.phone });
  await expect(askOrganizer).toBeVisible();
  await pageA.goto(`dogs/${moss.id}/carers`);
  await button(pageA, /^Revoke/).waitFor();
  await b.call('POST', `/invites/${invite.id}/accept`);
  await button(pageA, /^Revoke/).click();
  await expect(pageA.getByText(/already been accepted/)).toBeVisible();
  await expect(pageA.getByText('Owner B', { exact: true })).toBeVisible();

  await pageA.goto(`dog-editor/${moss.id}`);
  const question = pageA.getByRole('dialog');
  await doubleTap(button(pageA, /^Delete/), () => question.waitFor());
  await button(question, /^Delete/).dblclick();
  await expect(pageA.getByRole('tab', { name: /^Me/, selected: true })).toBeVisible();
  expect(writesA.filter((url) => url.endsWith(moss.id))).toHaveLength(1);
});

test('only messages that came into view are read, and a form goes to its first error', async ({
  openApp,
  newUser,
  backend,
}) => {
  const [a, b] = [await newUser('Owner A'), await newUser('Owner B')];
  const { conversationId } = await a.befriend(b);
  const lines = Array.from({ length: 30 }, (_, index) => `Line ${index + 1}.`);
  await sendAs(backend, b, conversationId, lines);
  const unread = async () =>
    (await b.call('GET', `/conversations/${conversationId}/messages?limit=50`)).items
      .filter(({ readAt }) => !readAt)
      .map(({ text }) => text);

  const page = await openApp(a, `chats/${conversationId}`);
  await expect.poll(unread).not.toContain('Line 30.');
  expect(await unread()).toContain('Line 1.');

  for (const line of ['Line 16.', 'Line 8.', 'Line 1.']) {
    await page.getByText(line).evaluate((text) => text.scrollIntoView({ block: 'center' }));
    await expect.poll(unread).not.toContain(line);
  }
  await expect.poll(unread).toEqual([]);
  await sendAs(backend, b, conversationId, ['Out of sight']);
  await expect(page.getByText('Out of sight')).not.toBeInViewport();
  await page.getByText('Out of sight').waitFor();
  expect(await unread()).toEqual(['Out of sight']);
  await page.getByText('Out of sight').scrollIntoViewIfNeeded();
  await expect.poll(unread).toEqual([]);

  await page.setViewportSize({ width: 360, height: 560 });
  await page.goto('new-walk');
  await page.getByLabel('Title').fill('River loop');
  await button(page, 'Create walk').click();
  await expect(page.getByLabel('Date')).toBeFocused();
  await expect(page.getByRole('alert').first()).toBeInViewport();

  await page.goto('listing-editor');
  await page.getByLabel('Name', { exact: true }).fill('Corner Vets');
  await button(page, 'Create listing').click();
  await expect(page.getByRole('radio').first()).toBeFocused();
  await expect(page.getByRole('alert').first()).toBeInViewport();
});
