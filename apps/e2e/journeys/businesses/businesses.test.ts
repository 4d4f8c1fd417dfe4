import { greatCircleKm } from '@dos/core/places/distance';
import { cutOffApi } from '../../support/app';
import { expect, test } from '../../support/fixtures';
import { addListing } from '../../support/listings';
import { jpeg, northOf } from '../../support/people';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const onlyListingOf = async (owner) => (await owner.call('GET', '/me/businesses')).items[0];

test('a business creates, edits and deletes a listing', async ({ newUser, openApp }) => {
  const owner = await newUser('Owner A');
  const page = await openApp(owner, 'business');
  await button(page, 'Create listing').click();
  await expect(field(page, 'Business phone')).toHaveValue('');
  await field(page, 'Name').fill('Seafront Vets');
  await page.getByRole('radio', { name: 'Vet' }).click();
  await field(page, 'Address').fill('1 London Road, Brighton, UK');
  await expect(button(page, /^Pin on the map, Brighton, England/)).toBeVisible();
  await expect(shown(page, 'Found the town only.')).toBeVisible();
  await field(page, 'Business phone').fill('020 7946 0000');
  await field(page, 'Hours').fill('Always open');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (
    await chooser
  ).setFiles({ name: 'door.jpg', mimeType: 'image/jpeg', buffer: await jpeg() });
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, 'Create listing').click();
  await expect(page.getByRole('alert')).toHaveText(/country code/);
  await field(page, 'Business phone').fill('+44 20 7946 0000');
  await button(page, 'Create listing').click();

  await button(page, 'Edit listing').click();
  const created = await onlyListingOf(owner);
  expect(greatCircleKm(created, { lat: 50.83, lng: -0.14 })).toBeLessThan(2);
  await field(page, 'Name').fill('Pier Vets');
  await button(page, /^Pin on the map/).click();
  await page.getByLabel('Map for choosing a place').tap({ position: { x: 60, y: 60 } });
  await button(page, 'Put the pin here').click();
  await owner.call('PATCH', `/businesses/${created.id}`, { hours: 'Changed on another phone' });
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Pier Vets' })).toBeVisible();
  const edited = await onlyListingOf(owner);
  expect(edited).toMatchObject({
    hours: 'Changed on another phone',
    photoUrls: [expect.any(String)],
  });
  expect(greatCircleKm(created, edited)).toBeGreaterThan(0.5);

  await button(page, 'Delete listing').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'Run a dog business?' })).toBeVisible();
  expect(await onlyListingOf(owner)).toBeUndefined();
});

test('an unknown address gets a message and the picker', async ({ newUser, openApp, town }) => {
  const owner = await newUser('Owner A');
  const page = await openApp(owner, 'listing-editor');
  await field(page, 'Name').fill('Barn Boarding');
  await page.getByRole('radio', { name: 'Boarding' }).click();
  await field(page, 'Address').fill('The barn behind the qqzzxx');
  await field(page, 'Business phone').fill('+44 20 7946 0000');
  await button(page, 'Create listing').click();

  const picker = page.getByRole('dialog');
  await expect(picker.getByText('We could not tell where that is.')).toBeVisible();
  await picker.getByLabel('Map for choosing a place').tap({ position: { x: 100, y: 100 } });
  await button(picker, 'Put the pin here').click();
  await button(page, 'Create listing').click();
  await expect(page.getByRole('heading', { name: 'Barn Boarding' })).toBeVisible();
  expect(greatCircleKm(await onlyListingOf(owner), town)).toBeLessThan(4);
});

test('the map and the list filter by category, nearest first', async ({
  newUser,
  openApp,
  remoteTown: at,
}) => {
  const owner = await newUser('Owner A', { at });
  await addListing(owner, { name: 'Far Vet', category: 'vet', ...northOf(at, 6) });
  await addListing(owner, { name: 'Near Vet', category: 'vet', ...northOf(at, -3) });
  await addListing(owner, { name: 'Upstairs Groomer' });
  await addListing(owner, { name: 'Downstairs Walker', category: 'walker' });
  const page = await openApp(await newUser('Owner B', { at }), 'services');

  for (const name of ['Groomer', 'Vet', 'Boarding', 'Trainer', 'Walker']) {
    await expect(page.getByRole('radio', { name })).toBeInViewport({ ratio: 1 });
  }
  await button(page, '2 services').click();
  await button(page, /^Upstairs Groomer/).click();
  await expect(button(page, 'Call +44 20 7946 0000')).toBeVisible();
  await expect(shown(page, 'Mon–Fri 9:00–17:00')).toBeVisible();
  await page.goBack();

  await page.getByRole('radio', { name: 'Vet' }).click();
  await expect(button(page, '2 services')).toBeHidden();
  await expect(button(page, 'Near Vet, Vet')).toBeVisible();
  await button(page, 'Show list').click();
  await expect(button(page, / Vet, /)).toHaveText([/Near Vet.*~4 km/, /Far Vet.*~6 km/]);

  await cutOffApi(page);
  await button(page, /^Far Vet/).click();
  await expect(button(page, 'Call +44 20 7946 0000')).toBeVisible();
});

test('a review waits out being offline, gets a reply, and is deleted', async ({
  newUser,
  openApp,
}) => {
  const [owner, author] = [await newUser('Owner A'), await newUser('Owner B')];
  const { id } = await addListing(owner);
  const page = await openApp(author, `services/${id}`);
  await button(page, 'Write review').click();
  await field(page, 'Your review').fill('Lovely people');
  await button(page, 'Submit review').click();
  await expect(page.getByRole('alert')).toHaveText('Choose from 1 to 5 stars.');
  await page.getByRole('radio', { name: '5 stars' }).click();

  const reconnect = await cutOffApi(page);
  await button(page, 'Submit review').click();
  await expect(page.getByText("You're offline", { exact: true })).toBeVisible();
  await expect(field(page, 'Your review')).toHaveValue('Lovely people');
  await reconnect();
  await button(page, 'Submit review').click();
  await expect(shown(page, '5.0 (1)')).toBeVisible();

  const office = await openApp(owner, `business/${id}`);
  await button(office, 'Reply to Owner B').click();
  await field(office, 'Your reply').fill('Thank you');
  await button(office, 'Save reply').click();
  await expect(button(office, 'Edit reply to Owner B')).toBeVisible();
  await button(office, 'View as owners see it').click();
  await expect(button(office, 'Manage listing')).toBeVisible();
  await expect(button(office, 'Write review')).toBeHidden();
  await expect(shown(office, 'Thank you')).toBeVisible();

  await author.call('PUT', `/businesses/${id}/review`, { stars: 1, text: 'Not any more' });
  await expect(shown(office, 'Written before the review was edited')).toBeVisible();
  await button(page, 'Delete review of Suds & Snouts').dblclick();
  await button(page, 'Delete').click();
  await expect(button(page, 'Write review')).toBeVisible();
  await expect(shown(office, 'No reviews yet')).toBeVisible();
});

test('a visitor reports a listing and blocks a reviewer', async ({ newUser, openApp }) => {
  const { id } = await addListing(await newUser('Owner A'));
  const author = await newUser('Owner B');
  await author.call('PUT', `/businesses/${id}/review`, { stars: 1, text: 'Rude words' });
  const page = await openApp(await newUser('Owner C'), `services/${id}`);

  await button(page, 'Report this listing').click();
  await field(page, 'What is wrong?').fill('Closed last year');
  await button(page, 'Send report').click();
  await expect(shown(page, 'Your report was sent.')).toBeVisible();

  await button(page, 'More for the review by Owner B').click();
  await button(page, 'Block Owner B').click();
  await button(page, 'Block').click();
  await expect(shown(page, 'Owner B is blocked.')).toBeVisible();
  await expect(shown(page, 'Rude words')).toBeHidden();
});

test('statistics stay open while overdue, and lock on cancelling', async ({ newUser, openApp }) => {
  const owner = await newUser('Owner A');
  const { id } = await addListing(owner);
  for (const subscriptionStatus of ['active', 'past_due']) {
    await owner.call('PUT', `/businesses/${id}/subscription`, { subscriptionStatus });
  }
  await openApp(await newUser('Owner B'), `services/${id}`);
  await expect
    .poll(async () => (await owner.call('GET', `/businesses/${id}/statistics`)).items)
    .toHaveLength(1);

  const page = await openApp(owner, `business/${id}`);
  await expect(shown(page, 'Payment overdue')).toBeVisible();
  await expect(shown(page, 'Announcements and statistics stay open until')).toBeVisible();
  await button(page, 'Statistics').click();
  await expect(shown(page, 'Views 1 · Call taps 0 · Reach 0')).toBeVisible();
  await page.goBack();

  await button(page, 'Cancel subscription').click();
  await button(page.getByRole('dialog'), 'Cancel subscription').click();
  await button(page, 'Statistics, Locked').click();
  await expect(page.getByRole('heading', { name: 'Statistics are locked' })).toBeVisible();
});
