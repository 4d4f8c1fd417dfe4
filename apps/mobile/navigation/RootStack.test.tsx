/* eslint-disable @typescript-eslint/no-require-imports -- Mock factories run before imports. */
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Alert, BackHandler, Linking, Modal, Platform } from 'react-native';
import { App } from '@/App';
import { PlaceMap } from '@/components/places/map/PlaceMap';
import { queryClient } from '@/lib/api/query-client';
import { navigationRef } from '@/lib/navigation-ref';
import { luna, ownDog, serveBusyAccount } from '@/test/busy-account';
import { tap } from '@/test/fake-notifications';
import '@/test/fake-photos';
import { layOut } from '@/test/map';
import { signIn } from '@/test/phone';
import { PUSHED_PATHS } from './links';

jest.mock('expo-file-system', () => require('@/test/fake-photos').fileSystem);
// Loaded now, so that no test's time goes on compiling the drag libraries.
require('@/components/photos/gestures');

const dogId = ownDog.id;
const kennels = { businessId: 'kennels' };

/** Each route with its params, and something that shows once it has its data. */
const VISITS = [
  ['Tabs', { screen: 'Nearby' }, 'Luna'],
  ['Tabs', { screen: 'Walks' }, 'River loop'],
  ['Tabs', { screen: 'Businesses' }, /Suds & Snouts/],
  ['Tabs', { screen: 'Chats' }, 'Owner 1'],
  ['Tabs', { screen: 'Me' }, /^Rex/],
  ['Dog', { dogId }, 'Health record'],
  ['Dog', { dogId: luna.id }, 'Owner 1'],
  ['DogEditor', undefined, 'Add photos'],
  ['DogEditor', { dogId }, 'Cover'],
  ['Favourites', undefined, 'Milo'],
  ['Passes', undefined, /Milo/],
  ['Person', { userId: luna.owner.id }, /Luna/],
  ['HomeArea', undefined, 'London'],
  ['Report', { targetType: 'dog', targetId: luna.id }, 'Send report'],
  ['Friends', undefined, 'Owner 1'],
  ['Thread', { conversationId: 'chat' }, 'Park at six?'],
  ['Inbox', undefined, 'River loop'],
  ['Walk', { walkId: 'walk' }, 'North gate'],
  ['NewWalk', undefined, 'Owner 1'],
  ['Health', { dogId }, 'Rabies'],
  ['HealthEntry', { dogId, type: 'vaccination', entryId: 'Rabies' }, '1 March 2099'],
  ['Carers', { dogId }, /7700900002/],
  ['Invites', { inviteId: 'invite' }, /Milo/],
  ['Listing', { businessId: 'salon' }, 'Owner 1'],
  ['Review', { businessId: 'salon' }, /Suds & Snouts/],
  ['MyReviews', undefined, 'Suds & Snouts'],
  ['BusinessConsole', undefined, 'Hilltop Kennels'],
  ['ListingConsole', kennels, 'Owner 1'],
  ['ListingEditor', kennels, 'Cover'],
  ['Announcements', kennels, 'Open Sundays'],
  ['Statistics', kennels, /1,?234/],
  ['Settings', undefined, '+447700900001'],
  ['EditProfile', undefined, 'Save'],
  ['BlockedUsers', undefined, 'Owner 3'],
  ['DataExport', undefined, /ready/],
  ['Credits', undefined, /GeoNames/],
  ['DeleteAccount', undefined, 'Owner 1'],
];

const stack = () => navigationRef.getRootState().routes;
const names = () => stack().map(({ name }) => name);

async function open(name, params) {
  await act(async () => navigationRef.navigate(name, params));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

/** A phone throws on these, and the test renderer does not. */
function textOutsideText(nodes) {
  return [nodes ?? []].flat().flatMap((node) => {
    if (typeof node === 'string') return node;
    return node.type === 'Text' ? [] : textOutsideText(node.children);
  });
}

/** Android asks the newest listener first, and leaves the app if none takes it. */
const backListeners = new Set();
const pressBack = () => act(async () => [...backListeners].reverse().some((listen) => listen()));

let errors;

beforeEach(async () => {
  errors = jest.spyOn(console, 'error');
  jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  await signIn();
  serveBusyAccount();
  render(<App />);
  await screen.findByText('Luna');
});

it('has a visit for every route', () => {
  const tabs = VISITS.flatMap(([, params]) => params?.screen ?? []);
  expect(tabs).toEqual(stack()[0].state.routeNames);
  expect(new Set(VISITS.map(([name]) => name))).toEqual(
    new Set(['Tabs', ...Object.keys(PUSHED_PATHS)]),
  );
});

it.each(VISITS)('shows %s %j with no error', async (name, params, shown) => {
  await open(name, params);
  if (screen.UNSAFE_queryByType(PlaceMap)) layOut(PlaceMap);

  await waitFor(() =>
    expect([...screen.queryAllByText(shown), ...screen.queryAllByLabelText(shown)]).not.toEqual([]),
  );
  expect(textOutsideText(screen.toJSON())).toEqual([]);
  // The setup judges these itself.
  expect(errors.mock.calls.filter(([text]) => !/not wrapped in act/.test(text))).toEqual([]);
});

it('never moves a buried screen to the top, and gives each record its own', async () => {
  await open('Dog', { dogId });
  await open('Health', { dogId });
  const buried = stack().map(({ key }) => key);
  await open('Dog', { dogId });
  await open('Dog', { dogId });
  await open('Dog', { dogId: luna.id });

  expect(names()).toEqual(['Tabs', 'Dog', 'Health', 'Dog', 'Dog']);
  expect(stack().slice(0, 3)).toMatchObject(buried.map((key) => ({ key })));
});

it("opens a reminder's own tab, also in a record that is already open", async () => {
  for (const [tab, shown] of [
    ['deworming', 'No deworming yet'],
    ['visit', 'No visits yet'],
  ]) {
    await act(async () => tap({ type: 'health', id: dogId, tab }));
    await screen.findByText(shown);
  }
  expect(names()).toEqual(['Tabs', 'Health']);
});

it('follows links that arrive while it is open', async () => {
  const [, follow] = Linking.addEventListener.mock.calls.findLast(([event]) => event === 'url');
  await act(async () => follow({ url: 'dogownersocial://app/invites/first' }));
  await act(async () => follow({ url: 'dogownersocial://app/invites/second' }));
  expect(stack().map(({ params }) => params?.inviteId)).toEqual([undefined, 'first', 'second']);

  await act(async () => follow({ url: 'dogownersocial://app/walks' }));
  expect(names()).toEqual(['Tabs']);
  expect(screen.getByRole('tab', { name: 'Walks' })).toBeSelected();
});

it.each([
  ['Report', { targetType: 'dog', targetId: luna.id }],
  ['NewWalk', undefined],
  ['HealthEntry', { dogId, type: 'visit' }],
  ['EditProfile', undefined],
  ['ListingEditor', undefined],
  ['Review', { businessId: 'salon' }],
])('asks before Back drops what was typed in %s', async (name, params) => {
  await open(name, params);
  const [field] = await screen.findAllByDisplayValue(/^|$/);
  await act(async () => fireEvent.changeText(field, 'Typed'));
  await pressBack();
  expect(names()).toEqual(['Tabs', name]);

  const [, , [, discard]] = Alert.alert.mock.lastCall;
  await act(async () => discard.onPress());
  expect(names()).toEqual(['Tabs']);
});

it("closes a marker's list on Android's Back, but not from under another screen", async () => {
  fireEvent.press(screen.getByRole('button', { name: /map/i }));
  layOut(PlaceMap);
  fireEvent.press(await screen.findByRole('button', { name: /^2 dogs/ }));
  await open('Favourites');
  await pressBack();
  expect(names()).toEqual(['Tabs']);
  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();

  await pressBack();
  expect(screen.queryAllByRole('button', { name: 'Close' })).toHaveLength(
    Platform.OS === 'android' ? 0 : 1,
  );
});

it("closes only the upper of two sheets on Android's Back", async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Filters' }));
  fireEvent.press(screen.getByRole('button', { name: /breeds/i }));
  // iOS presents a second modal only from inside the first.
  const [lower] = screen.UNSAFE_getAllByType(Modal);
  const [, upper] = lower.findAllByType(Modal);
  await act(async () => upper.props.onRequestClose());

  expect(screen.UNSAFE_getAllByType(Modal).map(({ props }) => props['aria-label'])).toEqual([
    'Filters',
  ]);
});
