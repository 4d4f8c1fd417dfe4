import { dogsApi } from '@dos/core/api/dogs';
import { friendsApi } from '@dos/core/api/friends/friendships';
import { peopleApi } from '@dos/core/api/friends/people';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { cacheAnnouncedLink } from '@/hooks/friends/link-cache';
import { serverUrl } from '@/lib/api/server-url';
import { DogProfileScreen } from '@/screens/dogs/DogProfileScreen';
import { FakeRefusal } from '@/test/fake-server';
import { neighbour, pageOf } from '@/test/neighbours';
import { renderScreen, server, signIn } from '@/test/phone';
import { PersonScreen } from './PersonScreen';

const [rex, moss] = [neighbour(1, 'Rex'), neighbour(2, 'Moss', { size: 'XL' })];
const person = { ...rex.owner, dogs: [rex, moss], friendship: null };
const own = (number, name, changes = {}) => ({
  ...neighbour(number, name),
  role: 'owner',
  isHidden: false,
  isShared: false,
  createdAt: '2025-01-01T00:00:00.000Z',
  ...changes,
});
const [bella, pip] = [own(3, 'Bella'), own(4, 'Pip', { size: 'S' })];

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function openPerson(ownDogs, changes = {}) {
  await signIn();
  server.on(dogsApi.mine, pageOf(...ownDogs));
  server.on(peopleApi.read, { ...person, ...changes });
  server.on(friendsApi.request, new FakeRefusal('limit_reached', 'Cancel one first.'));
  renderScreen(PersonScreen, { userId: person.id });
  await screen.findByRole('heading', { name: 'Owner 1' });
}

const sent = () =>
  server.requestsTo(friendsApi.request).map(({ body: { id: _, ...rest } }) => rest);

it('sends the dogs and reason that were chosen, and takes a refused request back', async () => {
  await openPerson([bella, pip]);
  await press('Friend request, Owner 1');
  expect(await screen.findByText('Bella and Rex')).toBeOnTheScreen();
  await press('Pip', 'radio');
  await press('Moss', 'radio');
  expect(sent()).toEqual([]);
  await press('Calm company');

  expect(await screen.findByText('Cancel one first.')).toBeOnTheScreen();
  expect(sent()).toEqual([{ viaDogId: moss.id, fromDogId: pip.id, reason: 'calm-company' }]);
  expect(await screen.findByRole('button', { name: 'Friend request, Owner 1' })).toBeOnTheScreen();
});

it('stays friends when the acceptance overtakes the slow reply to the request', async () => {
  const friendship = { id: 'link', state: 'friends', conversationId: 'chat' };
  await signIn();
  server.on(dogsApi.mine, pageOf());
  server.on(dogsApi.read, { ...rex, friendship: null });
  let reply;
  server.on(friendsApi.request, () => new Promise((resolve) => (reply = resolve)));
  renderScreen(DogProfileScreen, { dogId: rex.id });
  await screen.findByRole('button', { name: /^Add your dog/ });
  await press('Friend request, Owner 1');
  await waitFor(() => expect(reply).toBeDefined());

  server.on(dogsApi.read, { ...rex, friendship });
  await act(async () => cacheAnnouncedLink(person.id, friendship));
  const reads = server.requestsTo(dogsApi.read).length;
  await act(async () => reply(new FakeRefusal('unavailable', 'The reply was lost.')));
  await screen.findByText('The reply was lost.');
  await waitFor(() => expect(server.requestsTo(dogsApi.read).length).toBeGreaterThan(reads));
  expect(await screen.findByRole('button', { name: 'Message, Owner 1' })).toBeOnTheScreen();
});

it('never names a dog that is hidden, has died or belongs to someone else', async () => {
  await openPerson([
    { ...bella, isHidden: true },
    { ...pip, role: 'cocarer' },
    own(5, 'Old', { hasDied: true }),
  ]);
  await screen.findAllByText(/Bella/);
  await press('Friend request, Owner 1');
  await screen.findByText('Cancel one first.');
  expect(sent()).toEqual([{ viaDogId: rex.id }]);
});

it.each([
  [false, 1],
  [true, 0],
])('gives tips only before a first walk (walked: %s)', async (hasWalkedTogether, lists) => {
  const friendship = { id: 'link', state: 'friends', conversationId: 'chat' };
  await signIn();
  server.on(dogsApi.mine, pageOf(bella, pip));
  server.on(dogsApi.read, { ...moss, ownerId: person.id, owner: rex.owner, friendship });
  server.on(peopleApi.read, { ...person, friendship });
  server.on(peopleApi.acquaintance, { hasWalkedTogether, introducedDogIds: [rex.id, pip.id] });
  renderScreen(DogProfileScreen, { dogId: moss.id });

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Invite to a walk' })).toBeEnabled(),
  );
  expect(screen.queryAllByText(/^Moss is much bigger than Pip, so/)).toHaveLength(lists);
});

it("hands a dog's link to the phone's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await signIn();
  server.on(dogsApi.read, rex);
  renderScreen(DogProfileScreen, { dogId: rex.id });
  await press('Share Rex');
  expect(screen.getByRole('img', { name: 'QR code of the link to Rex' })).toBeOnTheScreen();
  await press('Share link');
  expect(share).toHaveBeenCalledWith({
    message: `Meet Rex on Dog Owner Social. ${serverUrl(`/app/dogs/${rex.id}`)}`,
  });
});
