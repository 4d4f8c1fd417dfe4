import { cutOffApi, loseReplyTo } from '../../support/app';
import {
  button,
  coloursOnScreen,
  fillBasics,
  photoColours,
  photoTiles,
  pickPhotos,
  saveDog,
  textbox,
  uploadsSettled,
} from '../../support/dog-editor';
import { expect, test } from '../../support/fixtures';
import { plainPhoto } from '../../support/photos';

const NOTES = 'Notes (visible to others)';

test('after a restart Rex’s draft comes back with Rex, and Bella is untouched', async ({
  openApp,
  newUser,
  backend,
}) => {
  const owner = await newUser('Owner A');
  const [rex, bella] = [await owner.addDog(), await owner.addDog({ name: 'Bella' })];
  const page = await openApp(owner, `dog-editor/${rex.id}`);
  await textbox(page, NOTES).fill('Scared of bins');
  await pickPhotos(page, [plainPhoto('red')]);
  await uploadsSettled(page, 1);

  await page.goto(`dog-editor/${bella.id}`);
  await expect(textbox(page, 'Name')).toHaveValue('Bella');
  await expect(textbox(page, NOTES)).toHaveValue('');
  await expect(photoTiles(page)).toHaveCount(0);

  await page.goto('me');
  await button(page, /^Rex, .*Unsaved changes$/).click();
  await button(page, 'Edit').click();
  await expect(textbox(page, NOTES)).toHaveValue('Scared of bins');
  await expect.poll(() => coloursOnScreen(photoTiles(page))).toEqual(['red']);

  const [savedRex, savedBella] = await saveDog(page, owner);
  expect(savedRex.notes).toBe('Scared of bins');
  expect(await photoColours(backend, savedRex)).toEqual(['red']);
  expect(savedBella).toEqual(bella);
  await expect(page.getByText('Unsaved changes')).toHaveCount(0);
});

test('a dog begun offline survives Back and a restart, and its photo uploads on reconnecting', async ({
  openApp,
  newUser,
  backend,
}) => {
  const owner = await newUser('Owner A');
  const page = await openApp(owner, 'me');
  await button(page, 'Add your first dog').click();
  const reconnect = await cutOffApi(page);
  await fillBasics(page);
  await pickPhotos(page, [plainPhoto('blue')]);
  await expect(page.getByText("Photo 1 has not uploaded. You're offline")).toBeVisible();
  await page.goBack();
  await expect(button(page, /^Rex, .*Draft$/)).toBeVisible();

  await page.reload();
  await expect(page.getByText(/You're offline/)).toBeVisible();
  await button(page, /^Rex, .*Draft$/).click();
  await expect(button(page, 'Retry photo 1')).toBeVisible();
  await reconnect();
  await expect(button(page, 'Retry photo 1')).toBeHidden();
  const [dog] = await saveDog(page, owner);
  expect(dog).toMatchObject({ name: 'Rex', breed: 'beagle', birthDate: '2020-07-22' });
  expect(await photoColours(backend, dog)).toEqual(['blue']);
});

test('a draft can be discarded', async ({ openApp, newUser }) => {
  const owner = await newUser('Owner A');
  const page = await openApp(owner, `dog-editor/${(await owner.addDog()).id}`);
  await textbox(page, 'Name').fill('Rexx');
  const editorUrl = page.url();
  await page.reload();
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(textbox(page, 'Name')).toBeHidden();
  await page.goto(editorUrl);
  await expect(textbox(page, 'Name')).toHaveValue('Rex');
});

test('tapping Save again after its reply was lost makes one dog', async ({ openApp, newUser }) => {
  const owner = await newUser('Owner A');
  const page = await openApp(owner, 'dog-editor');
  await pickPhotos(page, [plainPhoto('red')]);
  await fillBasics(page);
  const reconnect = await loseReplyTo(page, 'dogs', button(page, 'Save'));

  await textbox(page, 'Name').fill('Rexy');
  await reconnect();
  expect(await saveDog(page, owner)).toMatchObject([
    { name: 'Rexy', photoUrls: [expect.any(String)] },
  ]);
});

test('changes made elsewhere merge, and a refetch leaves the typing alone', async ({
  openApp,
  newUser,
  backend,
}) => {
  const owner = await newUser('Owner A');
  const upload = async (colour) => owner.uploadPhoto((await plainPhoto(colour)).buffer);
  const [red, yellow] = [await upload('red'), await upload('yellow')];
  const rex = await owner.addDog({ photoUrls: [red, yellow] });
  const page = await openApp(owner, `dog-editor/${rex.id}`);
  await textbox(page, NOTES).fill('Mine');
  await button(page, 'Remove photo 2').click();
  await pickPhotos(page, [plainPhoto('blue')]);
  await uploadsSettled(page, 2);

  const photoUrls = [red, yellow, await upload('green')];
  await owner.call('PATCH', `/dogs/${rex.id}`, { name: 'Rexy', photoUrls });
  await page.reload();
  await expect(textbox(page, 'Name')).toHaveValue('Rexy');
  await expect(textbox(page, NOTES)).toHaveValue('Mine');

  const patch = page.waitForRequest((request) => request.method() === 'PATCH');
  const [dog] = await saveDog(page, owner);
  expect(Object.keys((await patch).postDataJSON()).sort()).toEqual([
    'base',
    'basePhotoUrls',
    'notes',
    'photoUrls',
  ]);
  expect(dog).toMatchObject({ name: 'Rexy', notes: 'Mine' });
  expect(await photoColours(backend, dog)).toEqual(['red', 'green', 'blue']);
});
