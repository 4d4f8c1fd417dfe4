import { addDays, format } from 'date-fns';
import { openTab } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  addEntry,
  entryCard,
  exportedDocument,
  inDays,
  pdfPages,
  renderPdf,
} from '../support/health';

test('check 7: a vaccination due in 7 days gets a reminder and is in the PDF', async ({
  newUser,
  openApp,
}) => {
  const title = '<b>Rabies</b> & co';
  const dueDay = format(addDays(new Date(), 7), 'd MMMM yyyy');
  const owner = await newUser('Owner A');
  const dog = await owner.addDog();
  const page = await openApp(owner, `dogs/${dog.id}`);
  await page.getByRole('button', { name: 'Health record' }).click();
  await addEntry(page, { Title: title, 'Next due': inDays(7), Vet: 'Park Vets' });
  await expect(entryCard(page, title)).toContainText(new RegExp(`Next reminder ${dueDay}, 0?9:00`));

  const [text] = await pdfPages(await renderPdf(page, await exportedDocument(page)));
  expect(text).toMatch(/Rex's health record.*Beagle.*22 July 2020/);
  expect(text).toContain(`${title} Vet: Park Vets ${dueDay}`);

  // The browser may not notify, so the 7-day reminder shows in the app.
  await page.goto('nearby');
  await expect(page.getByRole('tab', { name: 'Me, 1 new' })).toBeVisible();
  await openTab(page, 'Me');
  await page.getByRole('button', { name: /^Inbox/ }).click();
  await expect(page.getByRole('button', { name: `Rex: ${title}, Due on ${dueDay}` })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Me', exact: true })).toBeVisible();
});
