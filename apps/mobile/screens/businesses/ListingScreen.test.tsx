import { businessesApi } from '@dos/core/api/businesses/listings';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { renderScreen, server, signIn } from '@/test/phone';
import { ListingScreen } from './ListingScreen';

const listing = {
  id: '00000000-0000-4000-8000-0000000000b1',
  name: 'Suds & Snouts',
  category: 'groomer',
  address: '14 Market Street',
  lat: 51.5,
  lng: -0.12,
  phone: '+442079460000',
  phoneLabel: '+44 20 7946 0000',
  hours: '',
  description: '',
  photoUrls: [],
  ratingAvg: 87 / 20,
  ratingCount: 20,
  distanceKm: 1,
  isMine: false,
  myReview: null,
};

async function openListing(changes) {
  await signIn();
  server.on(businessesApi.read, { ...listing, ...changes });
  server.on(businessesApi.countTap);
  renderScreen(ListingScreen, { businessId: listing.id });
  return screen.findByRole('button', { name: 'Call +44 20 7946 0000' });
}

it('dials the number, and counts one view and one call', async () => {
  fireEvent.press(await openListing());

  expect(openURL).toHaveBeenCalledWith('tel:+442079460000');
  await waitFor(() =>
    expect(server.requestsTo(businessesApi.countTap).map(({ body }) => body.kind)).toEqual([
      'view',
      'call',
    ]),
  );
});

it('dials while offline', async () => {
  const call = await openListing();
  server.isOffline = true;
  fireEvent.press(call);

  expect(openURL).toHaveBeenCalledWith('tel:+442079460000');
  await screen.findByText("You're offline. This is what was last saved.");
  expect(screen.queryByText("You're offline")).toBeNull();
});

it('gives the number on a device that cannot call', async () => {
  openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  fireEvent.press(await openListing());

  expect(await screen.findByText(/cannot make calls. Dial \+44 20 7946 0000/)).toBeOnTheScreen();
});

it('rounds an average of 4.35 up', async () => {
  await openListing();
  expect(screen.getByText('4.4 (20)')).toBeOnTheScreen();
});

it("looks for the address around the pin in the phone's maps", async () => {
  await openListing();
  fireEvent.press(screen.getByRole('button', { name: '14 Market Street, Maps' }));

  expect(openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'https://maps.apple.com/?q=14%20Market%20Street&sll=51.500000,-0.120000'
      : 'geo:51.500000,-0.120000?q=14%20Market%20Street',
  );
});

it('shows the latest announcement that the viewer got, and earlier ones on request', async () => {
  const sentAt = '2027-01-01T10:00:00.000Z';
  const announcements = ['Open day', 'New hours'].map((text) => ({
    id: text,
    businessId: listing.id,
    text,
    sentAt,
  }));
  await openListing({ announcements });
  expect(screen.getByText('Open day')).toBeOnTheScreen();
  expect(screen.queryByText('New hours')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Show earlier ones' }));
  expect(screen.getByText('New hours')).toBeOnTheScreen();
});
