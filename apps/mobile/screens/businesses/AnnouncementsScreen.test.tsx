import { announcementsApi } from '@dos/core/api/businesses/announcements';
import { billingApi } from '@dos/core/api/businesses/billing';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeRefusal } from '@/test/fake-server';
import { renderScreen, server, signIn } from '@/test/phone';
import { AnnouncementsScreen } from './AnnouncementsScreen';

const businessId = '00000000-0000-4000-8000-0000000000b1';
const NONE = { subscriptionStatus: 'none', isSubscribed: false, graceEndsAt: null };
const ACTIVE = { subscriptionStatus: 'active', isSubscribed: true, graceEndsAt: null };

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function openLocked() {
  await signIn();
  server.on(billingApi.read, NONE);
  renderScreen(AnnouncementsScreen, { businessId });
  await screen.findByText('Announcements are locked');
}

it('unlocks after a test purchase, which it reports to the server', async () => {
  await openLocked();
  server.on(billingApi.report, ACTIVE);
  press('Subscribe (test payment)');

  expect(await screen.findByLabelText('Announcement')).toBeOnTheScreen();
  expect(server.requestsTo(billingApi.report)).toMatchObject([
    {
      path: `/businesses/${businessId}/subscription`,
      body: { subscriptionStatus: 'active', subscriptionRef: expect.stringMatching(/^test-/) },
    },
  ]);
});

it('stays locked when the purchase cannot reach the server', async () => {
  await openLocked();
  server.isOffline = true;
  press('Subscribe (test payment)');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText('Announcements are locked')).toBeOnTheScreen();
});

it('restores a purchase from another device, and never buys one', async () => {
  await openLocked();
  press('Restore purchase');
  await screen.findByText('There is no subscription to restore.');

  server.on(billingApi.read, ACTIVE);
  press('Restore purchase');
  expect(await screen.findByLabelText('Announcement')).toBeOnTheScreen();
  expect(server.requestsTo(billingApi.report)).toEqual([]);
});

it('keeps a refused announcement, and retries it under the same id', async () => {
  await signIn();
  server.on(billingApi.read, ACTIVE);
  server.on(announcementsApi.send, new FakeRefusal('unavailable', 'Try again shortly.'));
  renderScreen(AnnouncementsScreen, { businessId });
  fireEvent.changeText(await screen.findByLabelText('Announcement'), 'Open day');
  fireEvent.press(screen.getByRole('radio', { name: '5 km' }));
  press('Send announcement');
  await screen.findByText('Try again shortly.');

  server.on(announcementsApi.send, ({ body }) => ({
    ...body,
    businessId,
    sentAt: new Date().toISOString(),
  }));
  press('Send announcement');
  await screen.findByText('Your announcement is on its way.');
  const [first, second] = server.requestsTo(announcementsApi.send).map(({ body }) => body);
  expect(first).toEqual({ id: expect.any(String), text: 'Open day', radiusKm: 5 });
  expect(second).toEqual(first);
});

it('keeps new words when it turns out that the first try went out', async () => {
  await signIn();
  server.on(billingApi.read, ACTIVE);
  server.on(announcementsApi.send, ({ body }) => ({
    ...body,
    text: 'Open day',
    businessId,
    sentAt: new Date().toISOString(),
  }));
  renderScreen(AnnouncementsScreen, { businessId });
  fireEvent.changeText(await screen.findByLabelText('Announcement'), 'Open day on Sunday');
  press('Send announcement');

  expect(await screen.findByText(/^Your first try had already gone out/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Announcement')).toHaveDisplayValue('Open day on Sunday');
});

it('offers no form while a slow history may still say that it must wait', async () => {
  await signIn();
  server.on(billingApi.read, ACTIVE);
  let answer;
  server.on(announcementsApi.list, () => new Promise((resolve) => (answer = resolve)));
  renderScreen(AnnouncementsScreen, { businessId });
  await waitFor(() => expect(answer).toBeDefined());
  await screen.findByText('Sent');
  expect(screen.queryByLabelText('Announcement')).toBeNull();

  const sentAt = new Date().toISOString();
  const sent = { id: businessId, businessId, text: 'Open day', radiusKm: 5, sentAt };
  answer({ items: [sent], nextCursor: null });
  expect(await screen.findByText(/^You can send your next/)).toBeOnTheScreen();
});
