import { cutOffApi } from '../support/app';
import { expect, test } from '../support/fixtures';
import { addEntry, entryCard } from '../support/health';

test('check 11: an entry added offline is pending, survives a restart and syncs once', async ({
  newUser,
  openApp,
}) => {
  const owner = await newUser('Owner A');
  const path = `dogs/${(await owner.addDog()).id}/health`;
  const page = await openApp(owner, path);
  await expect(page.getByText('No vaccinations yet')).toBeVisible();

  await page.context().setOffline(true);
  await addEntry(page, { Title: 'Kennel cough' });
  await expect(entryCard(page, 'Kennel cough')).toContainText('Pending sync');

  const reconnect = await cutOffApi(page);
  await page.context().setOffline(false);
  await page.reload();
  await expect(entryCard(page, 'Kennel cough')).toContainText('Pending sync');
  expect((await owner.call('GET', `/${path}`)).items).toEqual([]);

  await reconnect();
  await expect(entryCard(page, 'Kennel cough')).not.toContainText('Pending sync');
  expect((await owner.call('GET', `/${path}`)).items).toMatchObject([{ title: 'Kennel cough' }]);
});
