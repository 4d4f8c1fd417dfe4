import { openTab } from '../support/app';
import { composer } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { addEntry, entryCard, exportedDocument, inDays } from '../support/health';
import { addListing } from '../support/listings';
import { northOf, signIn } from '../support/people';
import { addWalk } from '../support/walks';

const button = (page, name) => page.getByRole('button', { name });
const stored = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

test("two carers with every notice muted see each other's changes", async ({
  newUser,
  openApp,
}) => {
  const [owner, carer] = [await newUser('Owner A'), await newUser('Carer B')];
  const path = `dogs/${(await owner.addDog()).id}`;
  const invite = await owner.call('POST', `/${path}/carers`, { phone: carer.phone });
  await carer.call('POST', `/invites/${invite.id}/accept`);
  const mutedTopics = ['messages', 'friends', 'walks', 'carers'];
  for (const user of [owner, carer]) await user.call('PATCH', '/me', { mutedTopics });
  const [a, b] = [await openApp(owner, `${path}/health`), await openApp(carer, `${path}/health`)];
  await expect(button(a, 'Add entry')).toBeVisible();

  await addEntry(b, { Title: 'Rabies', 'Next due': inDays(30) });
  await expect(entryCard(a, 'Rabies')).toContainText(/remind/i);
  expect(await exportedDocument(a)).toContain('Rabies');

  await b.goto('me');
  await expect(button(b, /^Rex/)).toBeVisible();
  await owner.call('DELETE', `/${path}`);
  await expect(button(b, /^Rex/)).toBeHidden();
  await expect.poll(() => stored(b)).not.toContain('Rabies');

  const walk = await addWalk(owner, { isOpen: true });
  await Promise.all([a.goto(`walks/${walk.id}`), b.goto(`walks/${walk.id}`)]);
  await expect(a.getByRole('group', { name: 'Owner A' })).toBeVisible();
  await button(b, 'Join walk').click();
  const walker = a.getByRole('group', { name: 'Carer B' });
  await expect(walker).toContainText('Going');
  await carer.call('POST', `/walks/${walk.id}/leave`);
  await expect(walker).not.toContainText('Going');

  const { conversationId } = await owner.befriend(carer);
  await b.goto('chats');
  await button(b, /^Owner A/).click();
  await expect(b).toHaveURL(new RegExp(conversationId));
  await expect(composer(b)).toBeVisible();
  await owner.call('PUT', `/blocks/${carer.id}`);
  await expect(composer(b)).toBeHidden();
});

test('a second phone follows the first, up to the deletion of the account', async ({
  newUser,
  openApp,
  backend,
  remoteTown: at,
}) => {
  const away = northOf(at, 15);
  const [a, near, far] = [
    await newUser('Owner A', { at }),
    await newUser('Owner B', { at }),
    await newUser('Owner C', { at: away }),
  ];
  const [, { conversationId }] = [
    await far.addDog({ name: 'Pixel' }),
    await a.befriend(near, await near.addDog({ name: 'Biscuit' })),
  ];
  const first = await signIn(backend, a.phone);
  const page = await openApp(a, `chats/${conversationId}`);
  await composer(page).fill('Never sent');
  await page.goto('nearby');
  await expect(button(page, /^Biscuit/)).toBeVisible();

  await openTab(page, 'Map');
  await expect(page.getByText(/^Nothing is listed/)).toBeVisible();
  await openTab(page, 'Me');
  const listing = await addListing(near);
  await far.call('PUT', `/businesses/${listing.id}/review`, { stars: 4 });
  await openTab(page, 'Map');
  await button(page, 'Show list').click();
  await expect(button(page, /^Suds & Snouts/)).toContainText('4.0 (1)');

  await openTab(page, 'Nearby');
  await first.call('PATCH', '/me', {
    displayName: 'Sam',
    approxLat: away.lat,
    approxLng: away.lng,
  });
  await expect(button(page, /^Pixel/)).toBeVisible();
  await expect(button(page, /^Biscuit/)).toBeHidden();
  await openTab(page, 'Me');
  await expect(page.getByText('Sam', { exact: true })).toBeVisible();

  expect(await stored(page)).toContain('Never sent');
  await first.call('DELETE', '/me', { confirm: 'DELETE' });
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await stored(page)).not.toMatch(new RegExp(`Never sent|${a.id}`));
});
