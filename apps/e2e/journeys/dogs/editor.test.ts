import { addDays, format } from 'date-fns';
import { openTab } from '../../support/app';
import {
  button,
  chooseBreed,
  fillBasics,
  inSection,
  pickPhotos,
  saveDog,
  textbox,
} from '../../support/dog-editor';
import { expect, test } from '../../support/fixtures';
import { plainPhoto } from '../../support/photos';

const NOTES = 'Notes (visible to others)';
const radio = (page, name) => page.getByRole('radio', { name, exact: typeof name === 'string' });
const tag = (page, name) => page.getByRole('checkbox', { name, exact: true });

test('from launch, a dog with a photo takes 12 taps or fewer', async ({ openApp, newUser }) => {
  const owner = await newUser('Owner A');
  const page = await openApp(owner);
  await page.evaluate(() => {
    globalThis.taps = 0;
    addEventListener('pointerdown', () => globalThis.taps++, true);
  });
  const tapsInSystemPicker = 2;

  await openTab(page, 'Me');
  await button(page, 'Add dog').click();
  await pickPhotos(page, [plainPhoto('red')]);
  await textbox(page, 'Name').click();
  await page.keyboard.type('Rex');
  await button(page, /^Breed,/).click();
  await expect(textbox(page, 'Search breeds')).toBeFocused();
  await page.keyboard.type('lab');
  await radio(page, 'Labrador Retriever').click();
  await radio(page, 'Estimate').click();
  await expect(textbox(page, 'About how old?')).toBeFocused();
  await page.keyboard.type('4');
  await radio(page, 'Female').click();

  expect(await saveDog(page, owner)).toMatchObject([
    { name: 'Rex', breed: 'labrador-retriever', size: 'L', photoUrls: [expect.any(String)] },
  ]);
  await expect(page.getByText('Labrador Retriever · about 4 years').last()).toBeVisible();
  expect((await page.evaluate(() => globalThis.taps)) + tapsInSystemPicker).toBeLessThanOrEqual(12);
});

test('a breed suggests the size, but never over the owner’s choice', async ({
  openApp,
  newUser,
}) => {
  const page = await openApp(await newUser('Owner A'), 'dog-editor');
  await chooseBreed(page, 'dachsund', 'Dachshund');
  await expect(radio(page, /^Small, Under 10 kg/)).toBeChecked();
  await chooseBreed(page, 'gsd', 'German Shepherd');
  await expect(radio(page, /^Large/)).toBeChecked();

  await radio(page, /^Medium/).click();
  await chooseBreed(page, 'dane', 'Great Dane');
  await expect(radio(page, /^Medium/)).toBeChecked();
});

test('every field shows in the live preview and is saved', async ({ openApp, newUser }) => {
  const owner = await newUser('Owner A');
  const page = await openApp(owner, 'dog-editor');
  await fillBasics(page, 'Žofka 🐾');
  await chooseBreed(page, 'collie border', 'Border Collie');
  await page.getByRole('switch', { name: 'Mix' }).click();
  await expect(page.getByText(/^Border Collie mix · \d+ years$/)).toBeVisible();
  await chooseBreed(page, 'Kokoni Alopekis', 'Other: “Kokoni Alopekis”');
  await expect(page.getByText(/^Kokoni Alopekis mix · /)).toBeVisible();
  await radio(page, /^Small/).click();

  await inSection(page, 'Temperament', async () => {
    for (const name of ['Calm', 'Energetic']) await radio(page, name).click();
    for (const name of ['Come and say hello', 'Needs space']) await tag(page, name).click();
    await expect(radio(page, 'Calm')).not.toBeChecked();
  });
  await textbox(page, NOTES).fill('<b>Good</b> girl');
  await page.getByRole('switch', { name: 'Show in Nearby' }).click();

  expect(await saveDog(page, owner)).toMatchObject([
    {
      name: 'Žofka 🐾',
      breed: 'other',
      breedOther: 'Kokoni Alopekis',
      isMix: true,
      temperament: ['energetic', 'needs-space'],
      isHidden: true,
    },
  ]);
  await expect(page.getByText('<b>Good</b> girl')).toBeVisible();
  await expect(page.getByRole('group', { name: 'How to approach' })).toContainText('Needs space');
  await page.goto('me');
  await expect(button(page, /^Žofka 🐾, .*, Hidden$/)).toBeVisible();
});

test('errors sit at their fields, and Save scrolls to the first', async ({ openApp, newUser }) => {
  const owner = await newUser('Owner A');
  const page = await openApp(owner, 'dog-editor');
  await button(page, 'Save dog').click();
  await expect(page.getByText("Enter your dog's name.")).toBeInViewport();
  await expect(page.getByRole('alert')).toHaveCount(5);

  await fillBasics(page);
  await page.getByLabel('Birth date').fill(format(addDays(new Date(), 1), 'yyyy-MM-dd'));
  await textbox(page, NOTES).fill('🐶'.repeat(1001));
  await expect(page.getByText('1001 / 1000')).toBeVisible();
  await button(page, 'Save dog').click();
  await expect(page.getByText('The birth date cannot be in the future.')).toBeInViewport();

  await page.getByLabel('Birth date').fill('2020-07-22');
  await button(page, 'Save').click();
  await expect(page.getByText('Use 1000 characters or fewer.')).toBeInViewport();
  await textbox(page, NOTES).fill('🐶'.repeat(1000));
  expect(await saveDog(page, owner)).toMatchObject([{ notes: '🐶'.repeat(1000) }]);
});

test('deleting warns that the health record goes too', async ({ openApp, newUser }) => {
  const owner = await newUser('Owner A');
  await owner.addDog();
  const page = await openApp(owner, 'me');
  await button(page, /^Rex/).click();
  await button(page, 'Edit').click();
  await button(page, 'Delete dog').click();
  await expect(page.getByRole('dialog')).toContainText('health record will be deleted');
  await button(page, 'Delete').click();
  await expect(page.getByText('No dogs yet')).toBeVisible();
  expect((await owner.call('GET', '/me/dogs')).items).toEqual([]);
});

test('a co-carer sees the dog as shared and can edit it, but not hide or delete it', async ({
  openApp,
  newUser,
}) => {
  const [owner, carer] = [await newUser('Owner A'), await newUser('Owner B')];
  const rex = await owner.addDog();
  await owner.call('POST', `/dogs/${rex.id}/carers`, { phone: carer.phone });
  const [invite] = (await carer.call('GET', '/me/invites')).items;
  await carer.call('POST', `/invites/${invite.id}/accept`);

  const page = await openApp(carer, 'me');
  await button(page, /^Rex, .*, Shared$/).click();
  await button(page, 'Edit').click();
  await textbox(page, NOTES).fill('Pulls on the lead');
  await expect(button(page, 'Delete dog')).toBeHidden();
  await expect(page.getByRole('switch', { name: 'Show in Nearby' })).toBeHidden();
  expect(await saveDog(page, owner)).toMatchObject([{ notes: 'Pulls on the lead' }]);
});
