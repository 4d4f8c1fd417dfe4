import { cutOffApi } from '../../support/app';
import { expect, test } from '../../support/fixtures';
import {
  addEntry,
  entryCard,
  exportedDocument,
  pdfPages,
  renderPdf,
  saveEntry,
} from '../../support/health';

async function ownedRecord(newUser) {
  const owner = await newUser('Owner A');
  const path = `dogs/${(await owner.addDog()).id}/health`;
  const add = (title, fields) =>
    owner.call('POST', `/${path}`, { type: 'vaccination', date: '2026-03-01', title, ...fields });
  const saved = async () => (await owner.call('GET', `/${path}`)).items;
  return { owner, path, add, saved };
}

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const stored = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

test('each tab adds, edits and deletes with its own fields', async ({ newUser, openApp }) => {
  const { owner, path, saved } = await ownedRecord(newUser);
  const page = await openApp(owner, path);
  for (const [tab, label, field] of [
    ['Vaccinations', 'Product', 'product'],
    ['Deworming', 'Product', 'product'],
    ['Visits', 'Vet', 'vet'],
    ['Insurance', 'Policy number', 'policyNo'],
  ]) {
    await page.getByRole('radio', { name: tab }).click();
    await addEntry(page, { Title: 'First', [label]: 'One' });
    await entryCard(page, 'First').click();
    await saveEntry(page, { [label]: 'Two' });
    await expect(entryCard(page, 'First')).toContainText(`${label}: Two`);
    await expect.poll(saved).toMatchObject([{ [field]: 'Two' }]);

    await entryCard(page, 'First').click();
    await press(page, 'Delete entry');
    await press(page, 'Delete');
    await expect.poll(saved).toEqual([]);
  }
});

test('a due date that is not after the date is refused at its field', async ({
  newUser,
  openApp,
}) => {
  const { owner, path, saved } = await ownedRecord(newUser);
  const page = await openApp(owner, path);
  await addEntry(page, { Title: 'Rabies', 'Date given': '2026-03-01', 'Next due': '2026-03-01' });
  await expect(page.getByText("The next due date must be after the entry's date.")).toBeVisible();

  await saveEntry(page, { 'Next due': '' });
  await expect.poll(saved).toMatchObject([{ title: 'Rabies', nextDueDate: null }]);
});

test('a record that was never opened can be read offline', async ({ newUser, openApp }) => {
  const { owner, path, add } = await ownedRecord(newUser);
  await add('Rabies');
  const page = await openApp(owner);
  await expect.poll(() => stored(page)).toContain('Rabies');
  await cutOffApi(page);
  await page.goto(path);

  await expect(entryCard(page, 'Rabies')).toBeVisible();
  await expect(page.getByRole('status')).toContainText(
    "You're offline. This is what was last saved.",
  );
});

test('refused edits keep their text, let the next sync, and are fixed or discarded', async ({
  newUser,
  openApp,
}) => {
  const { owner, path, add, saved } = await ownedRecord(newUser);
  const [deleted, moved] = [await add('Deleted'), await add('Moved')];
  const page = await openApp(owner, path);
  await expect(entryCard(page, 'Deleted')).toBeVisible();
  const reconnect = await cutOffApi(page);
  await entryCard(page, 'Deleted').click();
  await saveEntry(page, { Notes: 'Worth keeping' });
  await entryCard(page, 'Moved').click();
  await saveEntry(page, { 'Next due': '2026-04-01' });
  await addEntry(page, { Title: 'Good' });
  await owner.call('DELETE', `/${path}/${deleted.id}`);
  await owner.call('PATCH', `/${path}/${moved.id}`, { date: '2026-05-01' });
  await reconnect();

  await expect(entryCard(page, 'Worth keeping')).toContainText('Needs attention');
  await expect
    .poll(saved)
    .toMatchObject([{ title: 'Moved', nextDueDate: null }, { title: 'Good' }]);
  await entryCard(page, 'Moved').click();
  await expect(page.getByText("The next due date must be after the entry's date.")).toBeVisible();
  await press(page, 'Discard changes');
  await press(page, 'Discard');
  await entryCard(page, 'Worth keeping').click();
  await expect(page.getByText('Saving adds it as a new entry.')).toBeVisible();
  await saveEntry(page, {});

  await expect.poll(async () => (await saved()).at(-1).notes).toBe('Worth keeping');
  await expect(page.getByText('Needs attention')).toHaveCount(0);
});

test('a long record prints every entry in date order across pages', async ({
  newUser,
  openApp,
}) => {
  const { owner, path, add } = await ownedRecord(newUser);
  const years = Array.from({ length: 70 }, (_, index) => 1950 + index);
  for (const year of years.toReversed()) await add(`Dose ${year}`, { date: `${year}-06-01` });
  const page = await openApp(owner, path);
  await expect(entryCard(page, 'Dose 2019')).toBeVisible();
  const pages = await pdfPages(await renderPdf(page, await exportedDocument(page)));

  expect(pages.length).toBeGreaterThan(1);
  expect(pages.join(' ').match(/Dose \d+/g)).toEqual(years.map((year) => `Dose ${year}`));
  expect(pages[1]).toContain('DATE GIVEN');
});

test("two browser tabs keep each other's offline entries", async ({ newUser, openApp }) => {
  const { owner, path, saved } = await ownedRecord(newUser);
  const first = await openApp(owner, path);
  const second = await first.context().newPage();
  await second.goto(path);
  for (const tab of [first, second]) await tab.getByRole('button', { name: 'Add entry' }).waitFor();
  const [reconnect] = [await cutOffApi(first), await cutOffApi(second)];

  await addEntry(first, { Title: 'Rabies' });
  await addEntry(second, { Title: 'Lepto' });
  await expect(entryCard(second, 'Lepto')).toBeVisible();
  await first.reload();
  await reconnect();

  await expect
    .poll(async () => (await saved()).map(({ title }) => title))
    .toEqual(['Rabies', 'Lepto']);
});
