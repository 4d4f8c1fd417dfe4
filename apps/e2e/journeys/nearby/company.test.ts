import { cutOffApi, openTab } from '../../support/app';
import { searchPlace } from '../../support/area';
import { expect, test } from '../../support/fixtures';
import { addPack, cards, dogButton, expectDogs, expectOrder } from '../../support/nearby';
import { northOf } from '../../support/people';
import { doubleText } from '../../support/text-size';

const TALL = { viewport: { width: 390, height: 2400 } };
const GALWAY = { lat: 53.2724, lng: -9.0509 };

const button = (page, name) => page.getByRole('button', { name, exact: true });
const radio = (page, name) => page.getByRole('radio', { name: new RegExp(`^${name}`) });
const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true });

test('sorts and filters find company for each dog, and the choices are remembered', async ({
  newUser,
  openApp,
  town,
}) => {
  const viewer = await newUser('Owner A');
  await viewer.addDog({ name: 'Ace', temperament: ['calm', 'sniff'], birthDate: '2012-01-01' });
  await viewer.addDog({ name: 'Bolt', temperament: ['wrestle'] });
  const ownerAt = (km) => newUser(`Owner ${km}`, { at: northOf(town, km) });
  const [next, near, far] = [await ownerAt(0), await ownerAt(1.1), await ownerAt(2.2)];
  const walkTimes = ['weekend-morning'];
  await near.addDog({ name: 'Zoë', temperament: ['easygoing', 'sniff', 'gentle-play'], walkTimes });
  await next.addDog({ name: 'Tank', temperament: ['wrestle', 'energetic'] });
  const pip = await far.addDog({ name: 'Pip', temperament: ['calm'], breed: 'pug', isMix: true });
  await viewer.befriend(far, pip);
  const page = await openApp(viewer, '', TALL);

  await expectOrder(page, 'Pip', 'Zoë', 'Tank');
  await expect(dogButton(page, 'Pip')).toHaveAccessibleName(/Male · Medium, New, Friend, Calm$/);
  await expect(page.getByText('Plays rough, and Ace is a senior')).toBeVisible();
  await expect(page.getByText('Plays more gently than Bolt')).toBeVisible();

  await button(page, 'For: all my dogs').click();
  await radio(page, 'Bolt').click();
  await expectOrder(page, 'Tank', 'Pip', 'Zoë');
  await expect(page.getByText('Both love to wrestle')).toBeVisible();
  await button(page, 'Sort: Best match').click();
  await radio(page, 'Nearest').click();
  await expectOrder(page, 'Tank', 'Zoë', 'Pip');
  await button(page, 'Sort: Nearest').click();
  await radio(page, 'Newest').click();
  await expectOrder(page, 'Pip', 'Tank', 'Zoë');

  await button(page, 'Search by name').click();
  await page.keyboard.type('OE');
  await expectDogs(page, 'Zoë');
  await page.keyboard.type('x');
  await expect(page.getByText('No “OEx” within 3 km')).toBeVisible();
  await button(page, 'Cancel').click();
  await expectDogs(page, 'Pip', 'Tank', 'Zoë');

  await button(page, 'Filters').click();
  await checkbox(page, 'Calm').click();
  await checkbox(page, 'Easygoing').click();
  await expect(button(page, 'Show 2 dogs')).toBeVisible();
  await page.getByRole('switch', { name: "Leave out friends' dogs" }).click();
  await checkbox(page, 'Weekends, Morning').click();
  await button(page, 'Show 1 dog').click();
  await expectDogs(page, 'Zoë');

  await button(page, 'Filters, 4 on').click();
  await button(page, 'Reset').click();
  await page.getByRole('switch', { name: 'Suits Bolt' }).click();
  await expect(button(page, 'Show 2 dogs')).toBeVisible();
  await radio(page, 'Avoid').click();
  await checkbox(page, 'Calm').click();
  await button(page, 'Show 1 dog').click();
  await page.reload();
  await expectDogs(page, 'Tank');
  await expect(button(page, 'For: Bolt')).toBeVisible();
  await expect(button(page, 'Sort: Newest')).toBeVisible();
});

test('"Not for us" takes a dog from list, count and map until it is undone', async ({
  newUser,
  openApp,
}) => {
  const other = await newUser('Owner B');
  for (const name of ['Pip', 'Rex', 'Dot']) await other.addDog({ name });
  const viewer = await newUser('Owner A');
  const page = await openApp(viewer, '', TALL);

  await page
    .getByRole('button', { name: /^Not for us, / })
    .first()
    .dblclick();
  await expect(page.getByText('2 dogs within 3 km')).toBeVisible();
  await button(page, 'Undo').click();
  await expectDogs(page, 'Pip', 'Rex', 'Dot');

  await button(page, 'Not for us, Rex').click();
  await dogButton(page, 'Dot').click();
  await page.getByRole('button', { name: /^Not for us, Leave Dot/ }).click();
  await expectDogs(page, 'Pip');
  await button(page, 'Show map').click();
  await expect(button(page, '1 dog, <1 km')).toBeVisible();
  expect((await other.call('GET', '/notifications')).items).toEqual([]);

  await page.goto('settings');
  await button(page, 'Not for us').click();
  await button(page, 'Show again, Rex').click();
  await expect(button(page, 'Show again, Rex')).toBeHidden();
  await expect(button(page, 'Show again, Dot')).toBeVisible();
  await page.goto('nearby');
  await expectDogs(page, 'Pip', 'Rex');
});

test('the first screen holds five compact dogs, and a name at 200% text', async ({
  newUser,
  openApp,
}) => {
  const temperament = ['calm', 'friendly', 'on-lead-only'];
  await addPack(newUser, 8, async () => ({ breed: 'labrador-retriever', temperament }));
  const viewer = await newUser('Owner A');
  for (const name of ['Ace', 'Bolt']) await viewer.addDog({ name, temperament });
  const page = await openApp(viewer);
  const isAboveTabs = async (element) => {
    const [box, tabs] = [
      await element.boundingBox(),
      await page.getByRole('tablist').boundingBox(),
    ];
    return box.y + box.height < tabs.y;
  };

  await button(page, 'Compact view').click();
  await page.reload();
  await expect(button(page, 'Card view')).toBeVisible();
  const fifthRequest = page.getByRole('button', { name: /^Friend request/ }).nth(4);
  await expect.poll(() => isAboveTabs(fifthRequest)).toBe(true);

  await button(page, 'Card view').click();
  await button(page, 'Compact view').waitFor();
  await doubleText(page);
  await expect
    .poll(() =>
      isAboveTabs(
        cards(page)
          .first()
          .getByText(/^Dog \d$/),
      ),
    )
    .toBe(true);
});

test('looking around another town moves only Nearby, on every phone', async ({
  newUser,
  openApp,
}) => {
  await (await newUser('Owner C', { at: GALWAY })).addDog({ name: 'Finn' });
  const [viewer, neighbour] = [await newUser('Owner A'), await newUser('Owner B')];
  await viewer.addDog({ name: 'Ace' });
  await neighbour.addDog({ name: 'Rex' });
  const [page, secondPhone] = [await openApp(viewer), await openApp(viewer)];
  await expectDogs(secondPhone, 'Rex');

  await page.getByRole('button', { name: /^Your area: / }).click();
  await searchPlace(page, 'galway ireland', 'Ga');
  await button(page, 'Look around here').click();
  await expect(page.getByText(/^You're looking around Ga/)).toBeVisible();
  await expectDogs(page, 'Finn');
  await expectDogs(secondPhone, 'Finn');
  expect((await neighbour.call('GET', '/nearby/dogs')).items).toMatchObject([{ name: 'Ace' }]);
  await button(page, 'Show map').click();
  await expect(button(page, '1 dog, <1 km')).toBeInViewport();

  await button(secondPhone, 'Back home').click();
  await expect(button(page, 'Back home')).toBeHidden();
  await expect(button(page, '1 dog, <1 km')).toBeInViewport();
  await expectDogs(secondPhone, 'Rex');
});

test('the first owner in town can add a dog, invite someone and ask to be told', async ({
  backend,
  newUser,
  openApp,
}) => {
  const viewer = await newUser('Owner A');
  const page = await openApp(viewer, '', { permissions: ['clipboard-read', 'clipboard-write'] });
  await expect(page.getByText('No dogs nearby yet – widen radius')).toBeVisible();
  await button(page, "I don't have one").click();
  await button(page, 'Try 10 km').click();
  await expect(page.getByRole('button', { name: /^Add your dog/ })).toBeVisible();

  await page.getByRole('button', { name: /^Invite someone/ }).click();
  await expect(page.getByText('The link is copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`${backend.url}/app/`);

  const tellMe = page.getByRole('switch', { name: 'Tell me when dogs join' });
  const isWanted = async () => (await viewer.call('GET', '/me')).wantsNewDogs;
  await tellMe.click();
  await expect.poll(isWanted).toBe(true);
  await openTab(page, 'Me');
  await button(page, 'Settings').click();
  await expect(tellMe).toBeChecked();
  await tellMe.click();
  await expect.poll(isWanted).toBe(false);
});

test('offline, the radius, filters and map work over the saved dogs', async ({
  newUser,
  openApp,
  town,
}) => {
  const near = await newUser('Owner B');
  await near.addDog({ name: 'Pip', size: 'S' });
  await near.addDog({ name: 'Rex' });
  await (await newUser('Owner C', { at: northOf(town, 2.2) })).addDog({ name: 'Far', size: 'S' });
  const page = await openApp(await newUser('Owner A'), '', TALL);
  await expectDogs(page, 'Pip', 'Rex', 'Far');
  const reconnect = await cutOffApi(page);
  await page.reload();

  await radio(page, '1 km').click();
  await expectDogs(page, 'Pip', 'Rex');
  await expect(page.getByText(/^The saved dogs end here/)).toBeVisible();
  await button(page, 'Filters').click();
  await checkbox(page, 'Small').click();
  await button(page, 'Show 1 saved dog').click();
  await expectDogs(page, 'Pip');

  await radio(page, '5 km').click();
  await button(page, 'Show map').click();
  await button(page, '1 dog, ~3 km').click();
  await expect(dogButton(page.getByRole('dialog'), 'Far')).toBeVisible();
  await button(page, 'Show list').click();

  await near.addDog({ name: 'Dot', size: 'S' });
  await reconnect();
  await expectDogs(page, 'Pip', 'Far', 'Dot');
  await expect(page.getByText(/^The saved dogs end here/)).toBeHidden();
});
