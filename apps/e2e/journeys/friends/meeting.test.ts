import jsQR from 'jsqr';
import sharp from 'sharp';
import { signInOnScreen } from '../../support/app';
import { expect, test } from '../../support/fixtures';
import { northOf } from '../../support/people';
import { addWalk, pickMeetingPlace } from '../../support/walks';

const button = (page, name) => page.getByRole('button', { name });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('two taps ask to meet, and the new friends get tips and a walk that is filled in', async ({
  openApp,
  newUser,
  town,
}) => {
  const [a, b] = [await newUser('Owner A'), await newUser('Owner B', { at: northOf(town, 2.4) })];
  const walkTimes = ['weekend-morning'];
  const photoUrls = [await a.uploadPhoto()];
  await a.addDog({ name: 'Bella', walkTimes, photoUrls, temperament: ['chase', 'shy'] });
  await a.addDog({ name: 'Tank', size: 'XL' });
  await a.addDog({ name: 'Secret', isHidden: true });
  const rex = await b.addDog({ walkTimes, temperament: ['chase'] });
  const [pageA, pageB] = [await openApp(a, `dogs/${rex.id}`), await openApp(b, 'friends')];

  await button(pageA, 'Friend request, Owner B').click();
  const sheet = pageA.getByRole('dialog');
  await expect(sheet.getByRole('radio')).toHaveText(['Bella', 'Tank']);
  await expect(sheet.getByText('Bella and Rex')).toBeVisible();
  await button(sheet, 'Play, Suggested for these two').dblclick();

  const bella = button(pageB, /^Bella, Beagle.*~\d km/);
  await expect(bella.locator('img').first()).toBeVisible();
  await expect(pageB.getByText('Both love to chase').last()).toBeVisible();
  expect((await b.call('GET', '/friendships')).items).toHaveLength(1);
  await bella.click();
  await expect(heading(pageB, 'Bella')).toBeVisible();
  await pageB.goBack();
  await button(pageB, 'Owner A, Suggests some play with Rex').click();
  await expect(button(pageB, /^Tank, /)).toBeVisible();
  await expect(pageB.getByText('Secret')).toHaveCount(0);
  await button(pageB, 'Accept request, Owner A').click();
  await expect(button(pageB, 'Invite to a walk')).toBeEnabled();

  const shyTip = 'Bella is shy with people, so no reaching out or stroking.';
  await expect(button(pageA, 'Invite to a walk')).toBeEnabled();
  await expect(pageA.getByRole('listitem')).toContainText([shyTip, /^2/, /^3/]);

  await button(pageB, 'Message, Owner A').click();
  await button(pageB, 'Tips for a first meeting').click();
  await expect(pageB.getByRole('dialog').getByText(shyTip)).toBeVisible();
  await button(pageB, 'Close').click();
  await pageB.getByRole('button', { name: 'Owner A', exact: true }).click();
  await expect(pageB).toHaveURL(new RegExp(`people/${a.id}$`));
  await pageB.goBack();
  await button(pageB, 'Invite to a walk').click();
  await expect(pageB.getByRole('checkbox', { name: 'Owner A' })).toBeChecked();
  await expect(pageB.getByRole('textbox', { name: 'Title' })).toHaveValue('Rex and Bella');
  await expect(pageB.locator('input[type=time]')).toHaveValue('10:00');
  const date = await pageB.locator('input[type=date]').inputValue();
  expect([0, 6]).toContain(new Date(date).getUTCDay());
  await pickMeetingPlace(pageB);
  await button(pageB, 'Create walk').click();
  await expect(pageB.getByRole('group', { name: 'Owner A' })).toContainText('Invited');
  await expect(pageB.getByRole('listitem').first()).toContainText(shyTip);
});

test("a walk, a review and a dog lead to a person's page, which befriends, reports and blocks", async ({
  openApp,
  newUser,
}) => {
  const [a, b] = [await newUser('Owner A'), await newUser('Walker B')];
  const dog = await a.addDog();
  const walk = await addWalk(a, { isOpen: true });
  await b.call('POST', `/walks/${walk.id}/join`, {});
  const listing = await a.call('POST', '/businesses', {
    name: 'Paws',
    category: 'vet',
    address: 'Berlin, Germany',
    phone: '+442079460000',
    hours: 'Always',
    description: 'Vets',
  });
  await b.call('PUT', `/businesses/${listing.id}/review`, { stars: 4 });

  const page = await openApp(a, `services/${listing.id}`);
  await button(page, /^Walker B/).click();
  await expect(page.getByText(/^Walker B has no dog listed/)).toBeVisible();

  await page.goto(`dogs/${dog.id}`);
  await page.getByRole('button', { name: 'Owner A', exact: true }).click();
  await expect(page.getByText('This is how others see you')).toBeVisible();

  await page.goto(`walks/${walk.id}`);
  await page.getByRole('button', { name: 'Walker B', exact: true }).click();
  await expect(heading(page, 'Walker B')).toBeVisible();
  await button(page, 'Friend request, Walker B').click();
  await expect(page.getByText('Has not answered your request yet')).toBeVisible();
  await expect.poll(async () => (await b.call('GET', '/friendships')).items).toHaveLength(1);
  await button(page, 'More').click();
  await expect(button(page, /^Report/)).toBeVisible();
  await button(page, 'Block Walker B').click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page).toHaveURL(new RegExp(`walks/${walk.id}$`));
  await page.goto(`people/${b.id}`);
  await expect(page.getByText('That person could not be found.')).toBeVisible();
});

test("a dog's QR code opens it after sign-in, unless it is hidden or its owner has blocked you", async ({
  openApp,
  newUser,
  backend,
}) => {
  const [a, b] = [await newUser('Owner A'), await newUser('Owner B')];
  const dog = await a.addDog();
  const pageA = await openApp(a, `dogs/${dog.id}`, {
    colorScheme: 'dark',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(pageA, 'Share Rex').click();
  await pageA.getByRole('img', { name: 'QR code of the link to Rex' }).waitFor();
  const { data, info } = await sharp(await pageA.screenshot({ scale: 'css' }))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const link = jsQR(new Uint8ClampedArray(data), info.width, info.height, {
    inversionAttempts: 'dontInvert',
  }).data;
  expect(link).toBe(`${backend.url}/app/dogs/${dog.id}`);
  await button(pageA, 'Share link').click();
  await expect.poll(() => pageA.evaluate(() => navigator.clipboard.readText())).toBe(link);

  const pageB = await openApp(null, link);
  await expect(pageB.getByLabel('Phone number')).toBeVisible();
  await expect(pageB.getByText('Rex')).toHaveCount(0);
  await signInOnScreen(pageB, backend, b.phone);
  await expect(heading(pageB, 'Rex')).toBeVisible();

  const isGone = async () => {
    await pageB.reload();
    await expect(pageB.getByText('That dog could not be found.')).toBeVisible();
    await expect(heading(pageB, 'Rex')).toBeHidden();
    await expect(button(pageB, 'Share Rex')).toBeHidden();
  };
  await a.call('PATCH', `/dogs/${dog.id}`, { isHidden: true });
  await expect(heading(pageA, 'Rex is hidden')).toBeVisible();
  await expect(button(pageA, 'Share link')).toBeHidden();
  await isGone();
  await a.call('PATCH', `/dogs/${dog.id}`, { isHidden: false });
  await a.call('PUT', `/blocks/${b.id}`);
  await isGone();
});
