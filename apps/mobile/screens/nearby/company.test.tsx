import { profileApi } from '@dos/core/api/account/profile';
import { dogsApi } from '@dos/core/api/dogs';
import { nearbyApi, passesApi, visitingApi } from '@dos/core/api/nearby';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Dimensions, Share } from 'react-native';
import { AccountContext, useAccountQuery } from '@/hooks/account/use-account';
import { openSubject } from '@/hooks/inbox/open-subject';
import { noteReachability } from '@/lib/api/connection';
import { navigationRef } from '@/lib/navigation-ref';
import { DogProfileScreen } from '@/screens/dogs/DogProfileScreen';
import { expireSession } from '@/stores/account/session-lifecycle';
import { NO_FILTERS } from '@/stores/nearby/filters';
import { setCompact, setFilters, setForDog, setRadius, setSort } from '@/stores/nearby/search';
import { FakeRefusal } from '@/test/fake-server';
import { Nearby, button, countsOf, ownDog, press } from '@/test/nearby';
import { neighbour, pageOf } from '@/test/neighbours';
import { account, renderScreen, server, signIn } from '@/test/phone';

const rex = neighbour(1, 'Rex', { temperament: ['calm', 'prefers-calm-dogs', 'sniff'] });
const ace = ownDog(8, 'Ace', { temperament: ['calm', 'sniff'] });
const bolt = ownDog(9, 'Bolt', { temperament: ['energetic'] });

const tick = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
const lastQuery = () => server.requestsTo(nearbyApi.dogs).at(-1)?.query;
const expectAsked = (query) => waitFor(() => expect(lastQuery()).toMatchObject(query));
const shownNames = () =>
  screen
    .queryAllByRole('button', { name: /, [<~]\d+ km/ })
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);

beforeEach(async () => {
  jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  await signIn();
});

it("shows every own dog's caution, until one dog is chosen", async () => {
  server.on(nearbyApi.dogs, pageOf(rex));
  server.on(dogsApi.mine, pageOf(ace, bolt, ownDog(7, 'Gone', { hasDied: true })));
  renderScreen(Nearby);
  expect(await screen.findByText('Prefers calm dogs, and Bolt is lively')).toBeOnTheScreen();
  expect(screen.getByText('Ace: Both love a good sniff')).toBeOnTheScreen();
  expect(lastQuery().forDog).toBeUndefined();

  await press('For: all my dogs');
  expect(screen.queryByRole('radio', { name: /^Gone/ })).toBeNull();
  tick('radio', /^Ace/);
  await expectAsked({ sort: 'match', forDog: ace.id });
  expect(await screen.findByText('Both love a good sniff')).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: 'Caution' })).toBeNull();
});

it('says once that a dog is not ready, however many dogs the viewer has', async () => {
  server.on(nearbyApi.dogs, pageOf({ ...rex, meetsDogsFrom: '2999-01-01' }));
  server.on(dogsApi.mine, pageOf(ace, bolt));
  renderScreen(Nearby);
  await button('For: all my dogs');
  expect(await screen.findAllByText(/Not ready to meet/)).toHaveLength(1);
  expect(screen.getByText('Not ready to meet other dogs yet')).toBeOnTheScreen();
});

it('goes back to all dogs when the chosen one is gone', async () => {
  setForDog(ownDog(7, 'Gone').id);
  server.on(nearbyApi.dogs, pageOf(rex));
  server.on(dogsApi.mine, pageOf(ace, bolt));
  renderScreen(Nearby);
  expect(await button('For: all my dogs')).toBeOnTheScreen();
  expect(lastQuery().forDog).toBeUndefined();
});

it('offers Best match only to someone with a dog', async () => {
  server.on(nearbyApi.dogs, pageOf(rex));
  renderScreen(Nearby);
  await press('Sort: Nearest');
  expect(screen.queryByRole('radio', { name: /^Best match/ })).toBeNull();
  tick('radio', /^Newest/);
  await expectAsked({ sort: 'newest' });
  await button(/^Rex, /);
});

it.each([false, true])('leaves nothing off a card (compact: %s)', async (isCompact) => {
  const care = ['reactive', 'needs-space', 'ask-first', 'on-lead-only', 'in-training'];
  const friendship = { id: rex.id, state: 'friends', conversationId: rex.id };
  const details = { sex: 'female', inSeasonUntil: '2999-01-01', isNew: true, friendship };
  setCompact(isCompact);
  server.on(nearbyApi.dogs, pageOf({ ...rex, ...details, temperament: ['calm', ...care] }));
  server.on(dogsApi.mine, pageOf({ ...ace, isNeutered: false }));
  renderScreen(Nearby);

  const card = await button(/^Rex, /);
  for (const words of [
    ...[/Beagle · \d+ years/, /~2 km/, /Female · Medium/, /In season/],
    ...[/Reactive/, /Needs space/, /Ask/, /lead/, /training/],
  ]) {
    expect(card).toHaveTextContent(words);
  }
  for (const mark of ['New', 'Friend']) {
    expect(screen.getByText(mark, { includeHiddenElements: true })).toBeOnTheScreen();
  }
  expect(card).toHaveAccessibleName(/New, Friend/);
  expect(await screen.findByText("In season, and Ace isn't neutered")).toBeOnTheScreen();
  expect(await button('Add Rex to favourites')).toBeOnTheScreen();
  expect(await button('Message, Owner 1')).toBeOnTheScreen();
});

it.each([
  [1, ['Add your dog', 'Rex']],
  [2, ['Rex', 'Add your dog']],
])('at a font scale of %d, shows in order %j', async (fontScale, order) => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, fontScale } });
  server.on(nearbyApi.dogs, pageOf(rex));
  renderScreen(Nearby);
  await button(/^Rex, /);
  await button('Add your dog');
  const shown = screen.getAllByText(/^(Rex|Add your dog)$/).map(({ props }) => props.children);
  await act(async () => Dimensions.set({ window }));
  expect(shown).toEqual(order);
});

it('looks for either of two tags, and never both wants and avoids one', async () => {
  server.on(nearbyApi.counts, ({ query }) => countsOf(0, query.anyTag ? 0 : 4, 0, 0));
  renderScreen(Nearby);
  await press('Filters');
  for (const name of ['Easygoing', 'Calm', 'Playful']) tick('checkbox', name);
  tick('radio', 'Avoid');
  tick('checkbox', 'Playful');
  tick('checkbox', 'Weekdays, Early');
  await press('Apply filters');

  await expectAsked({ anyTag: 'calm,easygoing', avoidTag: 'playful', walkTime: 'weekday-early' });
  expect(await button('Remove filter: or Calm')).toBeOnTheScreen();
  await button('Clear filters');
});

it('keeps one saved list for filters ticked in any order', async () => {
  server.on(nearbyApi.dogs, pageOf(rex));
  setFilters({ ...NO_FILTERS, size: ['S', 'M'], wantedTags: ['sniff', 'calm'] });
  renderScreen(Nearby);
  await button(/^Rex, /);
  await act(async () =>
    setFilters({ ...NO_FILTERS, size: ['M', 'S'], wantedTags: ['calm', 'sniff'] }),
  );
  expect(server.requestsTo(nearbyApi.dogs)).toHaveLength(1);
});

it('still asks for every tag of a search that format 1 saved', async () => {
  server.on(nearbyApi.dogs, pageOf(rex));
  await expireSession();
  const filters = { breed: ['pug'], size: [], ageBand: [], temperament: ['calm', 'sniff'] };
  await AsyncStorage.setItem(
    `account/${account.id}/store/nearby-search`,
    JSON.stringify({ version: 1, radiusKm: 5, filters }),
  );
  await signIn();
  renderScreen(Nearby);
  await expectAsked({ radiusKm: '5', breed: 'pug', temperament: 'calm,sniff' });
  expect(await button('Remove filter: and Keen sniffer')).toBeOnTheScreen();
  await button(/^Rex, /);
});

it('takes a dog away at the tap, and puts it back if the pass is refused', async () => {
  let answer;
  server.on(nearbyApi.dogs, pageOf(rex, neighbour(2, 'Pip')));
  server.on(passesApi.add, () => new Promise((resolve) => (answer = resolve)));
  renderScreen(Nearby);

  await press('Not for us, Rex');
  expect(shownNames()).toEqual(['Pip']);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  await act(async () => answer(new FakeRefusal('limit_reached', 'That is too many.')));
  expect(await screen.findByText('That is too many.')).toBeOnTheScreen();
  expect(shownNames().sort()).toEqual(['Pip', 'Rex']);
});

it("offers the way back on a passed dog's profile, however long ago the pass was", async () => {
  let isPassed = true;
  server.on(dogsApi.read, () => ({ ...rex, isPassed }));
  server.on(passesApi.remove, () => void (isPassed = false));
  renderScreen(DogProfileScreen, { dogId: rex.id });

  await press(/^Show again/);
  expect(await button(/^Not for us/)).toBeOnTheScreen();
});

it('narrows the saved dogs offline, and says where they end', async () => {
  const dogs = [neighbour(2, 'Zoë', { size: 'S', distanceKm: 1 }), rex];
  server.on(nearbyApi.dogs, { items: dogs, nextCursor: null });
  renderScreen(Nearby);
  await button(/^Rex, /);
  server.isOffline = true;
  await act(async () => noteReachability(false));
  expect(screen.queryByText(/^The saved dogs end here/)).toBeNull();

  await act(async () => setSort('newest'));
  await act(async () => setRadius(1));
  expect(await screen.findByText('1 saved dog within 1 km')).toBeOnTheScreen();
  expect(shownNames()).toEqual(['Zoë']);
  expect(screen.getByText(/^The saved dogs end here/)).toBeOnTheScreen();

  await act(async () => setFilters({ ...NO_FILTERS, size: ['M'] }));
  expect(await screen.findByText('No saved dogs match')).toBeOnTheScreen();
  await press('Show 1 dog within 3 km');
  await waitFor(() => expect(shownNames()).toEqual(['Rex']));
});

it("drops a visited town's dogs on the way back home", async () => {
  await expireSession();
  await signIn({ visiting: { approxLat: 53.801, approxLng: -1.549, areaName: 'Leeds' } });
  server.on(nearbyApi.dogs, pageOf(rex));
  renderScreen(Nearby);
  await button(/^Rex, /);
  expect(screen.getByText(/^You're looking around Leeds/)).toBeOnTheScreen();

  server.on(visitingApi.end, account);
  server.on(profileApi.read, account);
  let answer;
  const reply = new Promise((resolve) => (answer = resolve));
  server.on(nearbyApi.dogs, () => reply);
  await press('Back home');
  await button('Your area: London');
  expect(shownNames()).toEqual([]);
  await act(async () => answer(pageOf(neighbour(2, 'Pip'))));
  await button(/^Pip, /);
});

it('goes back home to show the new dogs that a notification tells of', async () => {
  jest.spyOn(navigationRef, 'isReady').mockReturnValueOnce(true);
  jest.spyOn(navigationRef, 'navigate').mockImplementationOnce(() => {});
  await expireSession();
  await signIn({ visiting: { approxLat: 53.801, approxLng: -1.549, areaName: 'Leeds' } });
  renderScreen(Nearby);
  await screen.findByText(/^You're looking around Leeds/);
  server.on(visitingApi.end, () => (server.on(profileApi.read, account), account));

  await act(async () => openSubject({ type: 'nearby', id: account.id }));
  await button('Your area: London');
  await expectAsked({ sort: 'newest' });
});

it("never gives a visited dog's profile the distance from the visited town", async () => {
  await expireSession();
  await signIn({ visiting: { approxLat: 53.801, approxLng: -1.549, areaName: 'Leeds' } });
  server.on(nearbyApi.dogs, pageOf(rex));
  renderScreen(Nearby);
  await button(/^Rex, .*~2 km/);
  screen.unmount();

  let answer;
  server.on(dogsApi.read, () => new Promise((resolve) => (answer = resolve)));
  function Profile(props) {
    return (
      <AccountContext value={useAccountQuery().data}>
        <DogProfileScreen {...props} />
      </AccountContext>
    );
  }
  renderScreen(Profile, { dogId: rex.id });
  await screen.findByRole('heading', { name: 'Rex' });
  expect(screen.queryByText(/ km/)).toBeNull();
  await waitFor(() => expect(answer).toBeDefined());
  await act(async () => answer({ ...rex, distanceKm: 272 }));
  await screen.findByText('~272 km from home');
});

it("gives the first owner in town the phone's share sheet, and a switch that is off", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  setRadius(10);
  server.on(nearbyApi.counts, countsOf(0, 0, 0, 0));
  server.on(profileApi.update, new FakeRefusal('internal', 'Not saved.'));
  renderScreen(Nearby);

  await press(/^Invite someone/);
  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/ http.*\/app\/$/) });
  expect(await screen.findAllByRole('button', { name: /^Add your dog/ })).toHaveLength(1);

  const toggle = () => screen.getByLabelText('Tell me when dogs join');
  // Android's switch calls it `on`.
  const isOn = () => toggle().props.value ?? toggle().props.on;
  expect(isOn()).toBe(false);
  fireEvent(toggle(), 'valueChange', true);
  await screen.findByText('Not saved.');
  expect(server.requestsTo(profileApi.update)[0].body).toMatchObject({ wantsNewDogs: true });
  await waitFor(() => expect(isOn()).toBe(false));
});
