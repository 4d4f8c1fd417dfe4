import { expect } from '@playwright/test';

const button = (name) => (page) => page.getByRole('button', { name }).first().click();
const type = (label, text) => (page) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input')).fill(text);

async function firstId(user, path, isWanted = () => true) {
  return (await user.call('GET', path)).items.find(isWanted).id;
}

/** Every screen and sheet of the sample town, by user, as a name, a link and the steps from there. */
export async function tourOf({ owner, business, newcomer }) {
  const ownDog = await firstId(owner, '/me/dogs');
  const dog = await firstId(owner, '/nearby/dogs', ({ photoUrls }) => photoUrls.length > 0);
  const inSeason = await firstId(owner, '/nearby/dogs', (one) => one.inSeasonUntil);
  const thread = await firstId(owner, '/conversations');
  const friend = (await owner.call('GET', `/conversations/${thread}`)).person.id;
  const ownWalk = await firstId(owner, '/walks', ({ myStatus }) => myStatus === 'going');
  const openWalk = await firstId(owner, '/nearby/walks', ({ myStatus }) => myStatus !== 'going');
  const listing = await firstId(business, '/me/businesses');
  // Only someone with several dogs is asked which needs company. Hidden, they meet no other test.
  for (const name of ['Bramble', 'Clementine']) {
    const fields = { breed: 'beagle', birthDate: '2020-07-22', sex: 'female', size: 'M' };
    await business.call('POST', '/dogs', { ...fields, name, isHidden: true });
  }

  /** Another phone changes the hours while they are being edited here. */
  async function clashOverHours(page) {
    await page.getByLabel('Hours', { exact: true }).fill('Weekdays, 8 to 6');
    const { hours } = await business.call('GET', `/businesses/${listing}`);
    const theirs = hours === 'Every day, 9 to 5' ? 'Every day, 9 to 4' : 'Every day, 9 to 5';
    await business.call('PATCH', `/businesses/${listing}`, { hours: theirs });
    await button(/^Save$/)(page);
    await page.getByRole('radio', { name: `Saved now, ${theirs}` }).waitFor();
  }

  const signedOut = [
    ['sign-in', ''],
    [
      'sign-in-code',
      '',
      type('Phone number', '+1 202 555 0198'),
      button('Send code'),
      (page) => page.getByLabel('6-digit code').waitFor(),
    ],
  ];
  const settingUp = [
    ['profile-setup', ''],
    ['city-picker', '', button(/city/i)],
  ];
  const dogs = [
    ['nearby', 'nearby'],
    ['nearby-filters', 'nearby', button(/^Filters/)],
    ['nearby-sort', 'nearby', button(/^Sort: /)],
    ['nearby-name', 'nearby', button('Search by name')],
    ['nearby-visit', 'nearby', button(/^Your area/)],
    ['nearby-map', 'nearby', button('Show map')],
    ['nearby-map-area', 'nearby', button('Show map'), button(/^\d+ dogs, /)],
    ['nearby-compact', 'nearby', button('Compact view')],
    ['your-area', 'area'],
    ['favourites', 'favourites'],
    ['dog', `dogs/${dog}`],
    ['dog-menu', `dogs/${dog}`, button('Report or block')],
    ['friend-request', 'nearby', button(/^Friend request/)],
    ['share-dog', `dogs/${dog}`, button(/^Share /)],
    ['photo-viewer', `dogs/${dog}`, button(/view full screen/)],
    ['report', `report/dog/${dog}`],
    ['me', 'me'],
    ['own-dog', `dogs/${ownDog}`],
    ['dog-question', `dogs/${ownDog}`, button(/with other dogs\?$/)],
    ['dog-editor', `dog-editor/${ownDog}`],
    ['photo-options', `dog-editor/${ownDog}`, button(/^Photo 1 of \d+, cover/)],
    ['dog-temperament', `dog-editor/${ownDog}`, button(/^Temperament/)],
    ['dog-walks', `dog-editor/${ownDog}`, button(/^Usual walks/)],
    ['dog-meeting', `dog-editor/${ownDog}`, button(/^Meeting other dogs/)],
    ['dog-died', `dog-editor/${ownDog}`, button(/has died$/)],
    ['dog-in-season', `dogs/${inSeason}`],
    ['new-dog', 'dog-editor'],
    ['new-dog-errors', 'dog-editor', button('Save dog')],
    ['breed-picker', 'dog-editor', button(/^Breed/), type('Search breeds', 'lab')],
    ['health', `dogs/${ownDog}/health`],
    ['health-entry', `dogs/${ownDog}/health/vaccination`],
    ['carers', `dogs/${ownDog}/carers`],
    ['carer-options', `dogs/${ownDog}/carers`, button(/^Options for/)],
    ['invites', 'invites'],
  ];
  const community = [
    ['walks', 'walks'],
    ['walk', `walks/${ownWalk}`],
    ['participant-menu', `walks/${ownWalk}`, button(/^More about/)],
    ['open-walk', `walks/${openWalk}`],
    ['new-walk', 'new-walk'],
    ['walk-area', 'new-walk', button(/^Meeting area/)],
    ['chats', 'chats'],
    ['thread', `chats/${thread}`],
    ['photo-source', `chats/${thread}`, button('Add a photo')],
    ['friends', 'friends'],
    ['friend-menu', 'friends', button(/^More, /)],
    ['person', `people/${friend}`],
    ['person-menu', `people/${friend}`, button(/^More$/)],
    ['meeting-tips', `chats/${thread}`, button('Tips for a first meeting')],
    ['inbox', 'inbox'],
    ['services', 'services'],
    ['services-at-a-spot', 'services', button(/^\d+ services$/)],
    ['services-list', 'services', button('Show list')],
    ['listing', `services/${listing}`],
    ['review-menu', `services/${listing}`, button(/^More for the review/)],
    ['review', `services/${listing}/review`],
    ['no-listings', 'business'],
    ['settings', 'settings'],
    ['sign-out', 'settings', button('Sign out')],
    ['sign-out-others', 'settings', button('Sign out other devices')],
    ['report-chat', `report/conversation/${thread}`],
    ['edit-profile', 'settings/profile'],
    ['passes', 'settings/not-for-us'],
    ['my-reviews', 'settings/reviews'],
    ['blocked', 'settings/blocked'],
    ['export', 'settings/export'],
    ['credits', 'settings/credits'],
    ['delete-account', 'settings/delete'],
  ];
  const businessConsole = [
    ['nearby-for-dog', 'nearby', button(/^For: /)],
    ['listings', 'business'],
    ['listing-console', `business/${listing}`],
    ['review-reply', `services/${listing}`, button(/^(Edit reply|Reply) to /)],
    ['listing-editor', `listing-editor/${listing}`],
    ['announcements', `business/${listing}/announcements`],
    ['statistics', `business/${listing}/statistics`],
    ['conflict', `listing-editor/${listing}`, clashOverHours],
  ];
  return [
    [null, signedOut],
    [newcomer, settingUp],
    [owner, [...dogs, ...community]],
    [business, businessConsole],
  ];
}

async function settle(page) {
  await page
    .getByRole('heading')
    .or(page.getByRole('button'))
    .first()
    .waitFor({ state: 'attached' });
  await page.waitForLoadState('networkidle');
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).not.toBeInViewport();
  await page.evaluate(() =>
    Promise.allSettled(document.getAnimations().map(({ finished }) => finished)),
  );
}

/** Goes to a stop and waits until it has finished drawing. */
export async function visit(page, [, path, ...steps]) {
  await page.goto(path);
  for (const step of steps) await step(page);
  await settle(page);
}
