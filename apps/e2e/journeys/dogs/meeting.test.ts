import { addDays, format } from 'date-fns';
import { button, fillBasics, inSection, saveDog, textbox } from '../../support/dog-editor';
import { expect, test } from '../../support/fixtures';

const control = (role) => (page, name) => page.getByRole(role, { name, exact: true });
const [radio, checkbox, toggle] = ['radio', 'checkbox', 'switch'].map(control);
const inDays = (days, pattern) => format(addDays(new Date(), days), pattern);
const text = (page, words) => page.getByText(words).filter({ visible: true });
const topOf = async (locator) => (await locator.boundingBox()).y;

test('what an owner says before meeting reaches a neighbour, what matters most first', async ({
  openApp,
  newUser,
}) => {
  const [owner, neighbour] = [await newUser('Owner A'), await newUser('Owner B')];
  await owner.addDog({ name: 'Pip' });
  await owner.addDog({ name: 'Secret', isHidden: true });
  await neighbour.addDog({ name: 'Bolt', walkTimes: ['weekday-evening', 'weekend-early'] });
  const page = await openApp(owner, 'dog-editor');
  await fillBasics(page, 'Luna');
  await radio(page, 'Female').click();
  await toggle(page, 'Mix').click();
  await button(page, /^Crossed with,/).click();
  await textbox(page, 'Search breeds').fill('pug');
  await radio(page, 'Pug').click();

  await inSection(page, 'Temperament', async (sheet) => {
    await expect(sheet).toContainText('Anyone who is signed in can see these answers.');
    await radio(sheet, 'Calm').click();
    for (const tag of ['Friendly with dogs', 'Ask first', 'Reactive'])
      await checkbox(sheet, tag).click();
    await expect(text(sheet, '“Reactive” switched off “Friendly with dogs”.')).toBeVisible();
  });
  await inSection(page, 'Usual walks', async (sheet) => {
    await checkbox(sheet, 'Weekends, Morning').click();
    await checkbox(sheet, 'Weekdays, Evening').click();
    await radio(sheet, 'Brisk').click();
  });
  await inSection(page, 'Meeting other dogs', async (sheet) => {
    await radio(sheet, 'Yes').click();
    await expect(toggle(sheet, 'In season')).toBeHidden();
    await radio(sheet, 'No').click();
    await toggle(sheet, 'In season').click();
    await toggle(sheet, 'Not meeting dogs yet').click();
    await sheet.getByLabel('Ready to meet from').fill(inDays(-1, 'yyyy-MM-dd'));
    await expect(text(sheet, /^Choose .* or later\.$/)).toBeVisible();
    await sheet.getByLabel('Ready to meet from').fill(inDays(30, 'yyyy-MM-dd'));
  });
  await page.reload();
  await expect(button(page, 'Temperament, Reactive · Ask first · Calm')).toBeVisible();
  await expect(
    button(page, 'Usual walks, Weekdays: evening · Weekends: morning · Brisk'),
  ).toBeVisible();
  const luna = (await saveDog(page, owner)).at(-1);
  await expect(text(page, 'Better matches for Luna')).toBeHidden();

  const seen = await openApp(neighbour, `dogs/${luna.id}`);
  await expect(text(seen, /^Beagle × Pug · /)).toBeInViewport();
  await expect(text(seen, `In season until ${inDays(21, 'd MMMM')}`)).toBeInViewport();
  await expect(text(seen, `Ready to meet from ${inDays(30, 'd MMMM')}`)).toBeInViewport();
  await expect(text(seen, /^Reactive$/).first()).toBeInViewport();
  const approach = seen.getByRole('group', { name: 'How to approach' });
  await expect(approach).toContainText('Ask first');
  const walks = seen.getByRole('img', { name: /Shared with you: Weekdays: evening$/ });
  expect(await topOf(approach)).toBeLessThan(await topOf(walks));
  for (const words of ['You share 1 walk time', 'Likes a brisk walk', 'Female · Not neutered'])
    await expect(text(seen, words)).toBeVisible();
  await expect(text(seen, 'Secret')).toBeHidden();
  await button(seen, /^Pip, Beagle/).click();
  await expect(button(seen, /^Luna, Beagle × Pug/)).toBeVisible();

  const later = await openApp(neighbour, 'me');
  await later.clock.setFixedTime(addDays(new Date(), 22));
  await later.goto(`dogs/${luna.id}`);
  await expect(text(later, /^Ready to meet from/)).toBeVisible();
  await expect(text(later, /^In season/)).toBeHidden();
});

test('Home offers to add a dog, and saving it offers two questions', async ({
  openApp,
  newUser,
}) => {
  const owner = await newUser('Owner A');
  const page = await openApp(owner);
  await button(page, 'Add your dog').click();
  await fillBasics(page);
  await saveDog(page, owner);

  await button(page, 'How lively is Rex?').click();
  await radio(page, 'Easygoing').click();
  let edits = 0;
  await page.route('**/dogs/*', (route) =>
    route.request().method() === 'PATCH' && ++edits === 1 ? route.abort() : route.continue(),
  );
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: "You're offline" })).toBeVisible();
  await button(page, 'Save').dblclick();
  await expect(page.getByRole('group', { name: 'Energy' })).toContainText('Easygoing');
  await expect(button(page, /\?$/)).toHaveText([/When do you usually walk\?/]);
  await button(page, 'No more suggestions for Rex').click();
  await page.reload();
  await expect(button(page, 'Edit')).toBeVisible();
  await expect(button(page, /\?$/)).toHaveCount(0);

  const dogless = await openApp(await newUser('Owner B'));
  await expect(button(dogless, /^Rex, Beagle/)).toBeVisible();
  await button(dogless, "I don't have one").click();
  await dogless.reload();
  await expect(button(dogless, /^Rex, Beagle/)).toBeVisible();
  await expect(button(dogless, 'Add your dog')).toBeHidden();
});

test('a dog that has died is remembered, leaves Nearby, and can be brought back', async ({
  openApp,
  newUser,
}) => {
  const [owner, neighbour] = [await newUser('Owner A'), await newUser('Owner B')];
  const { id } = await owner.addDog();
  await owner.call('POST', `/dogs/${id}/health`, {
    ...{ type: 'vaccination', title: 'Rabies', date: inDays(-300, 'yyyy-MM-dd') },
    nextDueDate: inDays(3, 'yyyy-MM-dd'),
  });
  const nearby = async () => (await neighbour.call('GET', '/nearby/dogs')).items.length;
  const page = await openApp(owner, 'me');
  await expect(button(page, /^Inbox, 1/)).toBeVisible();
  await button(page, /^Rex/).click();
  await button(page, 'Edit').click();
  await button(page, 'Rex has died').click();
  await button(page, 'Remember Rex').click();
  await expect(page.getByRole('heading', { name: 'Remembering Rex' })).toBeVisible();
  expect(await nearby()).toBe(0);

  await button(page, 'Health record').click();
  await expect(text(page, 'Rabies')).toBeVisible();
  await expect(text(page, /^Next reminder/)).toBeHidden();
  await page.goto('me');
  await expect(button(page, 'Inbox')).toBeVisible();
  await button(page, 'Rex, Beagle, In memory').click();
  await button(page, /Undo$/).click();
  await expect(page.getByRole('heading', { name: 'Remembering Rex' })).toBeHidden();
  expect(await nearby()).toBe(1);
});

test('a 21st dog is refused at Add dog, and a long name clears the header’s buttons', async ({
  openApp,
  newUser,
}) => {
  const owner = await newUser('Owner A');
  const name = 'W'.repeat(40);
  const { id } = await owner.addDog({ name });
  for (let count = 1; count < 20; count++) await owner.addDog();
  const page = await openApp(owner, 'me', { viewport: { width: 320, height: 640 } });
  await button(page, 'Add dog').click();
  await expect(page.getByRole('heading', { name: 'You have 20 dogs' })).toBeVisible();
  await expect(textbox(page, 'Name')).toBeHidden();

  await page.goto(`dog-editor/${id}`);
  const title = await page.getByRole('heading', { name: `Edit ${name}` }).boundingBox();
  const back = await page.getByLabel(/back/i).boundingBox();
  const save = await button(page, 'Save').boundingBox();
  expect(title.x).toBeGreaterThanOrEqual(back.x + back.width);
  expect(title.x + title.width).toBeLessThanOrEqual(save.x);
});
