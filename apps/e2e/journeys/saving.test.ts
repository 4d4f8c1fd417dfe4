import { loseReplyTo } from '../support/app';
import { button, fillBasics, textbox } from '../support/dog-editor';
import { expect, test } from '../support/fixtures';
import { dayFromNow, fillNewWalk } from '../support/walks';

const NOTES = 'Notes (visible to others)';

test('two carers edit one dog: the tags merge, and the second chooses between the notes', async ({
  openApp,
  newUser,
}) => {
  const [owner, carer] = [await newUser('Owner A'), await newUser('Carer B')];
  const { id } = await owner.addDog({ notes: 'Likes the park' });
  const invite = await owner.call('POST', `/dogs/${id}/carers`, { phone: carer.phone });
  await carer.call('POST', `/invites/${invite.id}/accept`);
  const [first, second] = [
    await openApp(owner, `dog-editor/${id}`),
    await openApp(carer, `dog-editor/${id}`),
  ];
  for (const [page, notes, tag] of [
    [first, 'Scared of bins', 'Loves fetch'],
    [second, 'Pulls on the lead near the river', 'Loves water'],
  ]) {
    await textbox(page, NOTES).fill(notes);
    await button(page, /^Temperament/).click();
    await page.getByRole('checkbox', { name: tag }).click();
    await button(page, 'Done').click();
  }

  await button(first, 'Save').click();
  await expect(textbox(first, 'Name')).toBeHidden();
  await button(second, 'Save').click();
  const chooser = second.getByRole('dialog', { name: 'Choose what to keep' });
  await expect(chooser.getByRole('radio')).toHaveText([/Pulls on the lead/, /Scared of bins/]);
  await chooser.getByRole('radio', { name: /^Yours/ }).click();
  await button(chooser, 'Save this choice').click();

  await expect(textbox(second, 'Name')).toBeHidden();
  expect(await owner.call('GET', `/dogs/${id}`)).toMatchObject({
    notes: 'Pulls on the lead near the river',
    temperament: ['fetch', 'swim'],
  });
});

test('a dog added during a slow save is a second dog, and a discarded one does not stay public', async ({
  openApp,
  newUser,
}) => {
  const owner = await newUser('Owner A');
  const names = async () => (await owner.call('GET', '/me/dogs')).items.map(({ name }) => name);
  const page = await openApp(owner, 'me');
  const held = [];
  const isCreate = ({ pathname }) => pathname === '/dogs';
  await page.route(isCreate, (route) => (held.length === 0 ? held.push(route) : route.fallback()));
  await button(page, 'Add your first dog').click();
  await fillBasics(page, 'Rex');
  await button(page, 'Save').click();
  await expect.poll(() => held).toHaveLength(1);
  await page.goBack();
  await expect(button(page, /^Rex, .*Saving$/)).toBeVisible();

  await button(page, 'Add dog').click();
  await expect(textbox(page, 'Name')).toHaveValue('');
  await held[0].continue();
  await expect(page.getByText("Your save of Rex's profile went through.")).toBeVisible();
  await fillBasics(page, 'Bella');
  const reconnect = await loseReplyTo(page, 'dogs', button(page, 'Save'));
  expect(await names()).toEqual(['Rex', 'Bella']);

  await button(page, 'Discard draft').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(textbox(page, 'Name')).toBeHidden();
  await page.reload();
  await reconnect();
  await expect.poll(names).toEqual(['Rex']);
});

test('a walk that was answered after a lost reply says that it cannot take later changes', async ({
  openApp,
  newUser,
}) => {
  const [organiser, joiner] = [await newUser('Owner A'), await newUser('Owner B')];
  const page = await openApp(organiser, 'new-walk');
  await fillNewWalk(page, { title: 'Hill climb', date: dayFromNow(3) });
  await page.getByRole('switch').click();
  const reconnect = await loseReplyTo(page, 'walks', button(page, 'Create walk'));
  const [{ id }] = (await organiser.call('GET', '/walks')).items;
  await joiner.call('POST', `/walks/${id}/join`);

  await page.getByLabel('Title').fill('River loop');
  await reconnect();
  await button(page, 'Create walk').click();
  await expect(page.getByText(/cannot take your later changes/)).toBeVisible();
  await expect(page.getByLabel('Title')).toHaveValue('River loop');
  await button(page, 'Open walk').click();
  await expect(page.getByRole('heading', { name: 'Hill climb' })).toBeVisible();
});
