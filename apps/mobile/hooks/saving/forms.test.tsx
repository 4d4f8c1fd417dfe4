/* eslint-disable @typescript-eslint/no-require-imports -- Mock factories run before imports. */
import { accountDataApi } from '@dos/core/api/account/data';
import { profileApi } from '@dos/core/api/account/profile';
import { businessesApi } from '@dos/core/api/businesses/listings';
import { placesApi } from '@dos/core/api/places';
import { photoUrl } from '@dos/core/photos';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert, Modal, Switch } from 'react-native';
import { Composer } from '@/components/chat/Composer';
import { AccountContext, useAccountQuery } from '@/hooks/account/use-account';
import { useSessionUpkeep } from '@/hooks/account/use-session-upkeep';
import { queueAdd, queueChange } from '@/hooks/health/edits';
import { useHealthUpkeep } from '@/hooks/health/use-health-upkeep';
import { usePickRescue } from '@/hooks/photos/interrupted-pick';
import { useLiveUpdates } from '@/hooks/shell/use-live-updates';
import { refresh } from '@/lib/api/cache';
import { noteReachability } from '@/lib/api/connection';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '@/screens/account/EditProfileScreen';
import { SettingsScreen } from '@/screens/account/SettingsScreen';
import { ListingEditorScreen } from '@/screens/businesses/ListingEditorScreen';
import { HealthEntryScreen } from '@/screens/health/HealthEntryScreen';
import { NewWalkScreen } from '@/screens/walks/NewWalkScreen';
import { useSession } from '@/stores/account/session';
import { expireSession } from '@/stores/account/session-lifecycle';
import { useSetupDraft } from '@/stores/account/setup-draft';
import { useHealthQueue } from '@/stores/health/queue';
import { putSave } from '@/stores/saving/saves';
import { ownListing } from '@/test/busy-account';
import { device, picturesAt, willPick } from '@/test/fake-photos';
import { FakeRefusal, patch } from '@/test/fake-server';
import { entryOf, launchApp, serveRecord } from '@/test/health';
import { acceptSocket, renderScreen, server, signIn } from '@/test/phone';
import { useSavingUpkeep } from './use-saving-upkeep';

jest.mock('expo-file-system', () => require('@/test/fake-photos').fileSystem);
jest.mock('expo-image-picker', () => require('@/test/fake-photos').imagePicker);
jest.mock('expo-image-manipulator', () => require('@/test/fake-photos').imageManipulator);

const goBack = jest.fn();
let account;

const press = async (name, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};
const type = async (label, text) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
};

async function pickFromLibrary(opener, shows) {
  willPick({ shows });
  await press(opener);
  await press('Choose from library');
  await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());
}

function show(Screen, params) {
  function Phone(props) {
    useSavingUpkeep();
    usePickRescue();
    useSessionUpkeep();
    useLiveUpdates();
    return (
      <AccountContext value={useAccountQuery().data ?? account}>
        <Screen {...props} navigation={{ goBack }} />
      </AccountContext>
    );
  }
  renderScreen(Phone, params);
}

beforeEach(async () => {
  account = { ...(await signIn()) };
  server.on(profileApi.read, () => account);
  server.on(profileApi.update, ({ body }) => patch(account, body));
});

it('leaves another phone’s notification switch alone', async () => {
  show(SettingsScreen);
  account.mutedTopics = ['messages'];
  const switches = screen.UNSAFE_getAllByType(Switch);
  fireEvent(
    switches.find(({ props }) => props.accessibilityLabel === 'Walks'),
    'valueChange',
    false,
  );
  await waitFor(() => expect(account.mutedTopics).toEqual(['messages', 'walks']));
});

describe('the profile', () => {
  const theirs = photoUrl({ id: '00000000-0000-4000-8000-0000000000a1', thumbhash: 'AAAA' });

  it('leaves another phone’s avatar alone when only the name is edited', async () => {
    show(EditProfileScreen);
    await type('Display name', 'Sam');
    account.avatarUrl = theirs;
    await press('Save');
    await waitFor(() => expect(goBack).toHaveBeenCalled());
    expect(account).toMatchObject({ displayName: 'Sam', avatarUrl: theirs });
  });

  it('shows both avatars when both phones chose one', async () => {
    show(EditProfileScreen);
    await pickFromLibrary('Add a profile photo', 'mine');
    account.avatarUrl = theirs;
    await press('Save');
    await screen.findByRole('radio', { name: 'Saved now, Photo' });
    await press('Yours, Photo', 'radio');
    await press('Save this choice');
    await waitFor(() => expect(picturesAt([account.avatarUrl])).toEqual(['mine']));
  });

  it('leaves no setup draft when the result of its save is learnt after setup has closed', async () => {
    useSetupDraft.setState({ displayName: 'Sam', area: { lat: 51.751, lng: -1.259 } });
    server.tickets.set('one', 'saved');
    const sent = { id: account.id, ticket: 'one', input: {}, photoKeys: [], stage: 'sent' };
    putSave({ ...sent, kind: 'profile' });
    show(() => null);
    await screen.findByText('Your profile edit went through.');
    expect(useSetupDraft.getState()).toEqual({ version: 1 });
  });

  it('keeps the typed name when Android closes the app behind the picker', async () => {
    show(EditProfileScreen);
    await type('Display name', 'Sam');
    device.isShortOfMemory = true;
    await pickFromLibrary('Add a profile photo', 'mine');
    screen.unmount();
    await expireSession();
    await signIn();
    server.on(profileApi.read, () => account);

    show(EditProfileScreen);
    await screen.findByDisplayValue('Sam');
    screen.unmount();
    show(EditProfileScreen);
    await screen.findByDisplayValue(account.displayName);
  });

  it('comes back with what was typed, if its save fails after the form has closed', async () => {
    let refuse;
    server.on(profileApi.update, () => new Promise((resolve) => (refuse = resolve)));
    show(EditProfileScreen);
    await type('Display name', 'Sam');
    await press('Save');
    screen.unmount();
    show(() => null);
    await act(async () => refuse(new FakeRefusal('invalid')));
    await screen.findByText('Your profile edit did not go through.');

    screen.unmount();
    show(EditProfileScreen);
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Sam');
  });
});

it('opens a listing on current data, and asks about a field that both phones changed', async () => {
  const listing = {
    ...{ id: 'shop', ownerId: account.id, name: 'Suds', category: 'groomer', address: 'High St' },
    ...{ lat: 51.5, lng: -0.12, phone: '+442079460000', phoneLabel: '+44 20 7946 0000' },
    ...{ hours: 'Old', description: '', photoUrls: [], ratingAvg: 0, ratingCount: 0 },
    ...{ distanceKm: 1, isMine: true, subscriptionStatus: 'none', isSubscribed: false },
    graceEndsAt: null,
  };
  server.on(businessesApi.read, () => listing);
  server.on(businessesApi.update, ({ body }) => patch(listing, body));
  show(ListingEditorScreen, { businessId: listing.id });
  await type('Hours', 'Mine');
  Object.assign(listing, { name: 'Suds & Snouts', hours: 'Theirs' });
  await act(() => refresh(businessesApi.read));
  await screen.findByDisplayValue('Suds & Snouts');

  await press('Save');
  await screen.findByRole('radio', { name: 'Saved now, Theirs' });
  await press('Yours, Mine', 'radio');
  await press('Save this choice');
  await waitFor(() => expect(goBack).toHaveBeenCalled());
  expect(listing).toMatchObject({ name: 'Suds & Snouts', hours: 'Mine' });
});

it('asks about the pin, though the address was edited while the save waited for a photo', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  const listing = { ...ownListing, photoUrls: [] };
  let finishUpload;
  device.beforeUploadReply = () => new Promise((resolve) => (finishUpload = resolve));
  server.on(placesApi.geocode, { lat: 51, lng: 0, label: 'London', precision: 'town' });
  server.on(businessesApi.read, () => listing);
  server.on(businessesApi.update, ({ body }) => patch(listing, body));
  show(ListingEditorScreen, { businessId: listing.id });
  willPick({ shows: 'shop' });
  await press('Add photos');
  await waitFor(() => expect(device.uploads).toHaveLength(1));
  await press('Save');
  await type('Address', '41 Market Street');
  await act(async () => finishUpload());
  expect(server.requestsTo(businessesApi.update)).toEqual([]);

  await press('Save');
  await act(async () => alert.mock.lastCall[2].find(({ text }) => text === 'Keep pin').onPress());
  await waitFor(() => expect(goBack).toHaveBeenCalled());
  expect(server.requestsTo(businessesApi.update)).toMatchObject([
    { body: { address: '41 Market Street', lat: ownListing.lat, lng: ownListing.lng } },
  ]);
});

it('brings a failed walk back only for the friend whom it invited', async () => {
  const form = { values: { title: 'With Sam', inviteeIds: ['sam'] }, base: {} };
  const failed = { id: 'walk', ticket: 'one', input: {}, photoKeys: [], stage: 'failed' };
  putSave({ ...failed, kind: 'walk', subject: 'sam', form });
  show(NewWalkScreen, { inviteeId: 'kim', title: 'With Kim' });
  await screen.findByDisplayValue('With Kim');
  screen.unmount();

  show(NewWalkScreen, { inviteeId: 'sam' });
  await screen.findByDisplayValue('With Sam');
});

describe('a health entry', () => {
  const queued = () => useHealthQueue.getState().edits;
  function EntryForm(props) {
    useHealthUpkeep();
    return <HealthEntryScreen {...props} />;
  }
  async function review(entryId) {
    await waitFor(() => expect(queued()).toMatchObject([{ problem: expect.any(String) }]));
    renderScreen(EntryForm, { dogId: 'rex', type: 'vaccination', entryId });
    await press('Save');
  }

  it('asks about a queued edit of a field that another carer has changed', async () => {
    const { entries } = serveRecord(entryOf('a', { vet: 'Old' }));
    const { result } = await launchApp();
    const [opened] = result.current.data;
    entries.get('a').vet = 'Theirs';
    act(() => queueChange('rex', opened, { ...opened, vet: 'Mine', notes: 'Also' }));
    await review('a');
    await screen.findByRole('radio', { name: 'Yours, Mine' });
    await press('Saved now, Theirs', 'radio');
    await press('Save this choice');

    await waitFor(() => expect(queued()).toEqual([]));
    expect(entries.get('a')).toMatchObject({ vet: 'Theirs', notes: 'Also' });
  });

  it.each([
    ['added', () => queueAdd('rex', entryOf('a', { notes: 'Mine' }))],
    ['edited', () => queueChange('rex', entryOf('a'), entryOf('a', { notes: 'Mine' }))],
  ])('that was %s keeps its text through Save after access is lost', async (_, edit) => {
    const { takeAway } = serveRecord();
    const { result } = await launchApp();
    takeAway();
    act(() => edit());
    await waitFor(() => expect(result.current.hasLostAccess).toBe(true));
    await review('a');

    await waitFor(() =>
      expect(result.current.data).toMatchObject([{ notes: 'Mine', problem: expect.any(String) }]),
    );
  });
});

it('keeps a chat photo on leaving the thread, and sends it after leaving again', async () => {
  const Thread = () => <Composer conversationId="chat" messages={[]} />;
  let finishUpload;
  device.beforeUploadReply = () => new Promise((resolve) => (finishUpload = resolve));
  show(Thread);
  await pickFromLibrary('Add a photo', 'muddy');
  await waitFor(() => expect(device.uploads).toHaveLength(1));
  screen.unmount();

  show(Thread);
  await screen.findByRole('button', { name: 'Remove photo' });
  await press('Send');
  screen.unmount();
  show(() => null);
  await acceptSocket();
  await act(async () => finishUpload());

  const socket = server.sockets.at(-1);
  const sends = () => socket.sent.filter((frame) => frame.type === 'message:send');
  await waitFor(() => expect(picturesAt(sends().map((it) => it.photoUrl))).toEqual(['muddy']));
  await act(async () =>
    socket.emit({ type: 'error', id: sends()[0].id, code: 'forbidden', message: 'No' }),
  );
  await screen.findByText('Your message did not go through.');
});

describe('a lost reply to Delete account', () => {
  async function loseReply() {
    server.on(accountDataApi.remove, () => {
      server.isOffline = true;
      throw new TypeError('Network request failed');
    });
    show(DeleteAccountScreen);
    await type('Type DELETE to confirm', 'DELETE');
    await press('Delete my account');
    await screen.findByText(/^No answer came, so your account may already be deleted/);
    server.isOffline = false;
  }

  it('ends as deleted if it was', async () => {
    await loseReply();
    server.on(profileApi.read, new FakeRefusal('unauthenticated', 'No', { accountDeleted: true }));
    await act(async () => noteReachability(true));
    await screen.findByText('Your account has been deleted.');
    expect(useSession.getState().session).toBeNull();
  });

  it('ends as not deleted if it was not, and is not sent again', async () => {
    await loseReply();
    await act(async () => noteReachability(true));
    await screen.findByText('Your account was not deleted. Try again.');
    expect(server.requestsTo(accountDataApi.remove)).toHaveLength(1);
  });
});
