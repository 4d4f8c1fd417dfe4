import { cutOffApi } from '../../support/app';
import { button, coloursOnScreen, fillBasics, saveDog } from '../../support/dog-editor';
import { expect, test } from '../../support/fixtures';
import { colourAt, plainPhoto } from '../../support/photos';

async function addPhotographedDog(owner, fields) {
  const photoUrls = [];
  for (const colour of ['red', 'green', 'blue'])
    photoUrls.push(await owner.uploadPhoto((await plainPhoto(colour)).buffer));
  return owner.addDog({ photoUrls, ...fields });
}

test('a birth date entered in Auckland reads the same there and in Winnipeg', async ({
  openApp,
  newUser,
}) => {
  const owner = await newUser('Owner A');
  const auckland = await openApp(owner, 'dog-editor', { timezoneId: 'Pacific/Auckland' });
  await fillBasics(auckland);
  const [dog] = await saveDog(auckland, owner);
  const winnipeg = await openApp(owner, `dogs/${dog.id}`, { timezoneId: 'America/Winnipeg' });
  for (const page of [auckland, winnipeg]) {
    await expect(page.getByText('22 July 2020')).toBeVisible();
    await button(page, 'Edit').click();
    await expect(page.getByLabel('Birth date')).toHaveValue('2020-07-22');
  }
});

test('the hero swipes, and the viewer opens and closes on the same photo', async ({
  openApp,
  newUser,
}) => {
  const owner = await newUser('Owner A');
  const page = await openApp(owner, `dogs/${(await addPhotographedDog(owner)).id}`);
  const colourAtHeight = (y) => expect.poll(async () => colourAt(await page.screenshot(), 0.5, y));
  await colourAtHeight(0.2).toBe('red');
  await page.mouse.move(200, 200);
  await page.mouse.wheel(390, 0);
  await colourAtHeight(0.2).toBe('green');

  await page.mouse.click(200, 200);
  await expect(page.getByRole('dialog', { name: 'Photos of Rex' })).toContainText('Photo 2 of 3');
  await colourAtHeight(0.5).toBe('green');
  await button(page, 'Next photo').click();
  await colourAtHeight(0.5).toBe('blue');
  await button(page, 'Close').click();
  await colourAtHeight(0.2).toBe('blue');
});

test('a neighbour’s dog opens offline from its card, without the carers’ controls', async ({
  openApp,
  newUser,
}) => {
  await addPhotographedDog(await newUser('Owner A'), {
    notes: 'Loves puddles',
    temperament: ['calm'],
  });
  const page = await openApp(await newUser('Owner B'));
  await expect(button(page, /^Rex, Beagle/)).toBeVisible();
  await cutOffApi(page);
  await button(page, /^Rex, Beagle/).click();

  for (const text of ['Loves puddles', 'Owner A', 'Male', 'Medium 10–25 kg / 22–55 lb'])
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Energy' })).toContainText('Calm');
  await expect.poll(() => coloursOnScreen(button(page, /^Photo 1 of 3/))).toEqual(['red']);
  await expect(button(page, /^(Edit|Health record|Carers)$/)).toHaveCount(0);
});

test('a dog deleted since the list was fetched does not stay on show', async ({
  openApp,
  newUser,
}) => {
  const owner = await newUser('Owner A');
  const rex = await owner.addDog({ notes: 'Loves puddles' });
  const page = await openApp(await newUser('Owner B'));
  await expect(button(page, /^Rex, Beagle/)).toBeVisible();
  await owner.call('DELETE', `/dogs/${rex.id}`);
  await button(page, /^Rex, Beagle/).click();
  await expect(page.getByRole('heading', { name: 'Not available' })).toBeVisible();
  await expect(page.getByText('Loves puddles')).toBeHidden();
});
