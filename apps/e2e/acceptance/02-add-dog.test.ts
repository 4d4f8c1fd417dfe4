import { openTab } from '../support/app';
import {
  button,
  coloursOnScreen,
  fillBasics,
  photoColours,
  pickPhotos,
  saveDog,
} from '../support/dog-editor';
import { expect, test } from '../support/fixtures';
import { plainPhoto } from '../support/photos';

test('check 2: a dog added with two photos is in My dogs and in a neighbour’s Nearby', async ({
  openApp,
  newUser,
  backend,
}) => {
  const [owner, neighbour] = [await newUser('Owner A'), await newUser('Owner B')];
  const page = await openApp(owner);
  await openTab(page, 'Me');
  await expect(page.getByText('No dogs yet')).toBeVisible();

  await button(page, 'Add dog').click();
  await pickPhotos(page, [plainPhoto('red'), plainPhoto('blue')]);
  await fillBasics(page, 'Rex');
  const [dog] = await saveDog(page, owner);
  expect(await photoColours(backend, dog)).toEqual(['red', 'blue']);

  await button(page, 'Go back').click();
  await expect(button(page, /^Rex, Beagle · \d+ years$/)).toBeVisible();

  const card = button(await openApp(neighbour), /^Rex, Beagle · \d+ years, <1 km/);
  await expect.poll(() => coloursOnScreen(card)).toEqual(['red']);
});
