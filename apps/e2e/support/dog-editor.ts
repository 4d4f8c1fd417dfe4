import { expect } from '@playwright/test';
import { colourAt } from './photos';

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });
export const textbox = (page, name) => page.getByRole('textbox', { name, exact: true });
export const photoTiles = (page) => button(page, /^Photo \d+ of \d+(, cover)?$/);

export async function pickPhotos(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await chooser).setFiles(await Promise.all(files));
}

export async function chooseBreed(page, query, name) {
  await button(page, /^Breed,/).click();
  await textbox(page, 'Search breeds').fill(query);
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Everything that a new dog needs. */
export async function fillBasics(page, name = 'Rex') {
  await textbox(page, 'Name').fill(name);
  await chooseBreed(page, 'beagle', 'Beagle');
  await page.getByLabel('Birth date').fill('2020-07-22');
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
}

export async function uploadsSettled(page, count) {
  await expect(photoTiles(page)).toHaveCount(count);
  await expect(page.getByRole('progressbar', { name: /^Uploading/ })).toHaveCount(0);
}

/** Saves, waits for the editor to close, and returns the user's dogs as the server has them. */
export async function saveDog(page, user) {
  await button(page, 'Save').click();
  await expect(textbox(page, 'Name')).toBeHidden();
  return (await user.call('GET', '/me/dogs')).items;
}

export async function download(backend, url) {
  return Buffer.from(await (await fetch(backend.url + url)).arrayBuffer());
}

export function photoColours(backend, dog) {
  return Promise.all(dog.photoUrls.map(async (url) => colourAt(await download(backend, url))));
}

/** The colour in the middle of each element, as it is drawn. */
export async function coloursOnScreen(locator) {
  const colours = [];
  for (const element of await locator.all())
    colours.push(await colourAt(await element.screenshot()));
  return colours;
}

/** Opens one of the editor's sections, lets `answer` work in its sheet, and closes it. */
export async function inSection(page, title, answer) {
  await button(page, new RegExp(`^${title},`)).click();
  await answer(page.getByRole('dialog', { name: title }));
  await button(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
