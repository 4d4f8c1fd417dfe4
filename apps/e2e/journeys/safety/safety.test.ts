import { sendAs } from '../../support/chat';
import { expect, test } from '../../support/fixtures';
import { addListing } from '../../support/listings';
import { signIn } from '../../support/people';
import { addWalk } from '../../support/walks';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

/** Sends the open report, and gives what the server was told and answered. */
async function sendReport(page) {
  await page.getByLabel('What is wrong?').fill('Threats');
  const sending = page.waitForResponse('**/reports');
  await button(page, 'Send report').click();
  const response = await sending;
  await expect(button(page, 'Send report')).toBeHidden();
  return { status: response.status(), ...response.request().postDataJSON() };
}

test('both sides of a block can report, and the block outlasts a deletion', async ({
  newUser,
  openApp,
  backend,
}) => {
  const [a, b] = [await newUser('Owner A'), await newUser('Owner B')];
  const { conversationId } = await b.befriend(a, await a.addDog({ name: 'Pixel' }));
  await sendAs(backend, b, conversationId, ['Watch out']);
  const path = `chats/${conversationId}`;
  const [pageA, pageB] = [await openApp(a, path), await openApp(b, path)];
  const aboutChat = { status: 204, targetType: 'conversation', targetId: conversationId };

  await button(pageA, 'More').click();
  await button(pageA, 'Block Owner B').click();
  await button(pageA, 'Block and report').dblclick();
  await expect(pageA.getByText('A copy of the last 20 messages')).toBeVisible();
  expect(await sendReport(pageA)).toMatchObject(aboutChat);

  await expect(pageB.getByText('This chat is closed')).toBeVisible();
  await button(pageB, 'Report this chat').click();
  expect(await sendReport(pageB)).toMatchObject(aboutChat);
  await pageB.goto('settings/blocked');
  await expect(pageB.getByRole('button', { name: /^Report this chat, Last/ })).toBeVisible();

  await pageB.goto('settings/delete');
  await expect(pageB.getByText('Blocks and suspensions, for a year')).toBeVisible();
  await expect(pageB.getByText('Reports, for 30 days')).toBeVisible();
  await pageB.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(pageB, 'Delete my account').click();
  await expect(pageB.getByLabel('Phone number')).toBeVisible();
  const returned = await openApp(await newUser('Owner C', { phone: b.phone }));
  await expect(returned.getByText('No dogs nearby yet')).toBeVisible();

  await pageA.goto('settings/blocked');
  await button(pageA, 'Report Deleted account').waitFor();
  await button(pageA, 'Report Deleted account').click();
  expect(await sendReport(pageA)).toMatchObject({ status: 204, targetId: b.id });
  await expect(pageA.getByText('Owner C')).toHaveCount(0);
});

test('an organiser reports, removes and blocks walkers, and unblocking gives no place back', async ({
  newUser,
  openApp,
}) => {
  const [a, b, c] = [await newUser('Owner A'), await newUser('Owner B'), await newUser('Owner C')];
  const walk = await addWalk(a, { isOpen: true });
  await a.befriend(c);
  const closed = await addWalk(a, { inviteeIds: [c.id] });
  await c.call('POST', `/walks/${closed.id}/join`);
  for (const walker of [b, c]) await walker.call('POST', `/walks/${walk.id}/join`);
  const [page, pageB] = [
    await openApp(a, `walks/${walk.id}`),
    await openApp(b, `walks/${walk.id}`),
  ];
  await expect(pageB.getByText('By the green gate')).toBeVisible();

  await button(page, 'More about Owner B').click();
  await button(page, 'Report this person').click();
  expect(await sendReport(page)).toMatchObject({ status: 204, targetId: b.id });

  await button(page, 'More about Owner B').click();
  await button(page, 'Remove from this walk').click();
  await button(page, 'Remove').click();
  await expect(page.getByRole('group', { name: 'Owner B' })).toBeHidden();
  await expect(pageB.getByText('By the green gate')).toBeHidden();
  await expect(b.call('POST', `/walks/${walk.id}/join`)).rejects.toThrow('404');

  await button(page, 'More about Owner C').click();
  await button(page, 'Block Owner C').click();
  await button(page, 'Block').click();
  await expect(page.getByRole('group', { name: 'Owner C' })).toBeHidden();
  await expect(shown(page, 'By the green gate')).toBeVisible();

  await page.goto('settings/blocked');
  await button(page, 'Unblock Owner C').click();
  await button(page, 'Unblock').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await expect(c.call('GET', `/walks/${closed.id}`)).rejects.toThrow('404');
});

test('a reply is reported, a limit is named first, and a lost phone is signed out', async ({
  newUser,
  openApp,
  backend,
}) => {
  const [a, b] = [await newUser('Owner A'), await newUser('Owner B')];
  const listing = await addListing(b);
  const review = await a.call('PUT', `/businesses/${listing.id}/review`, { stars: 2 });
  await b.call('PUT', `/reviews/${review.id}/reply`, { reply: 'Never come back' });
  const page = await openApp(a, `services/${listing.id}`);
  await page.getByRole('button', { name: /^More.*Owner A/ }).click();
  await button(page, 'Report the reply').click();
  expect(await sendReport(page)).toMatchObject({ status: 204, targetType: 'reply' });

  for (let count = 1; count < 10; count++) await addListing(b);
  const lost = await openApp(b, 'listing-editor');
  await expect(lost.getByText('An account can have 10 listings at most.')).toBeVisible();

  const spare = await openApp(await signIn(backend, b.phone), 'settings');
  await button(spare, 'Sign out other devices').click();
  await button(spare.getByRole('dialog'), 'Sign out other devices').click();
  await expect(spare.getByText('Your other devices are signed out.')).toBeVisible();
  await expect(lost.getByLabel('Phone number')).toBeVisible();
});
