import { button, chooseBreed, pickPhotos, saveDog, textbox } from '../../support/dog-editor';
import { expect, test } from '../../support/fixtures';
import { colourAt, plainPhoto, sidewaysPhoto } from '../../support/photos';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });

test('a dog described as people really do is saved, and shown, as meant', async ({
  openApp,
  newUser,
}) => {
  const owner = await newUser('Owner A');
  const page = await openApp(owner, 'dog-editor');
  await pickPhotos(page, [plainPhoto('green'), sidewaysPhoto()]);
  await button(page, 'Photo 2 of 2').click();
  for (let step = 0; step < 4; step++) await button(page, 'Move the focal point up').press('Enter');
  await button(page, 'Done').click();

  await chooseBreed(page, 'black lab mix', 'Labrador Retriever mix');
  await expect(page.getByRole('switch', { name: 'Mix' })).toBeChecked();
  await chooseBreed(page, 'lab x poodle', 'Labrador Retriever × Poodle');
  await radio(page, 'Male').click();
  await textbox(page, 'Name').fill('\u3164');
  await page.getByLabel('Birth date').fill('1922-06-01');
  await button(page, 'Save').click();
  await expect(page.getByText("Enter your dog's name.")).toBeVisible();
  await expect(page.getByText(/more than 30 years old/)).toBeVisible();

  await textbox(page, 'Name').fill('\u202eRex');
  await radio(page, 'Estimate').click();
  await textbox(page, 'About how old?').fill('2½');
  await expect(page.getByText(/× Poodle · about 2½ years$/)).toBeVisible();
  await textbox(page, 'About how old?').fill('16');
  await radio(page, 'Weeks').click();
  const [dog] = await saveDog(page, owner);
  expect(dog).toMatchObject({ name: 'Rex', secondBreed: 'poodle', isMix: true });
  expect(dog.focalPoints).toEqual({ [dog.photoUrls[1]]: { x: 0.5, y: 0.1 } });

  await button(page, 'Edit').click();
  await button(page, 'Photo 2 of 2').click();
  await button(page, 'Make this the cover').click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();

  const card = button(await openApp(await newUser('Owner B')), /^Rex, Labrador/);
  await expect(card).toContainText('Labrador Retriever × Poodle · about 16 weeks');
  await expect.poll(async () => colourAt(await card.screenshot(), 0.8, 0.5)).toBe('red');
});
