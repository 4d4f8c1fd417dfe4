import { businessesApi } from '@dos/core/api/businesses/listings';
import { placesApi } from '@dos/core/api/places';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { ownListing } from '@/test/busy-account';
import { renderScreen, server, signIn } from '@/test/phone';
import { ListingForm } from './ListingForm';

const saved = { ...ownListing, photoUrls: [] };
const sentChanges = () => server.requestsTo(businessesApi.update).map(({ body }) => body);

async function saveWith(label, text, answer) {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _hint, choices) =>
      choices.find((c) => c.text === answer).onPress(),
    );
  await signIn();
  server.on(placesApi.geocode, { lat: 51, lng: 0, label: 'London', precision: 'town' });
  server.on(businessesApi.update, saved);
  const onSaved = jest.fn();
  renderScreen(() => <ListingForm saved={saved} onSaved={onSaved} />);
  fireEvent.changeText(await screen.findByLabelText(label), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(answer === 'Cancel' ? Alert.alert : onSaved).toHaveBeenCalled());
}

it.each([
  ['Keep pin', [['41 Market Street', saved.lat, saved.lng]]],
  ['Move pin', [['41 Market Street', undefined, undefined]]],
  ['Cancel', []],
])('asks about the pin when the address is corrected: %s', async (answer, sent) => {
  await saveWith('Address', '41 Market Street', answer);
  expect(Alert.alert).toHaveBeenCalledTimes(1);
  expect(sentChanges().map(({ address, lat, lng }) => [address, lat, lng])).toEqual(sent);
});

it('asks nothing when the address stays', async () => {
  await saveWith('Hours', 'Always');
  expect(Alert.alert).not.toHaveBeenCalled();
});
