/* eslint-disable @typescript-eslint/no-require-imports -- Mock factories run before imports. */
import { dogsApi } from '@dos/core/api/dogs';
import { photoUrl } from '@dos/core/photos';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { forgetAccount } from '@/hooks/account/forget-account';
import { refresh } from '@/lib/api/cache';
import { expireSession } from '@/stores/account/session-lifecycle';
import { sweepPhotos } from '@/stores/photos/cleanup';
import { useTransfers } from '@/stores/photos/uploads';
import { device, documentFiles, imagePicker, picturesAt, willPick } from '@/test/fake-photos';
import { FakeRefusal } from '@/test/fake-server';
import { account, renderScreen, server, signIn } from '@/test/phone';
import { DogEditorScreen } from './DogEditorScreen';

jest.mock('expo-file-system', () => require('@/test/fake-photos').fileSystem);
jest.mock('expo-image-picker', () => require('@/test/fake-photos').imagePicker);
jest.mock('expo-image-manipulator', () => require('@/test/fake-photos').imageManipulator);

const NOTES = 'Notes (visible to others)';
const cover = photoUrl({ id: '00000000-0000-4000-8000-0000000000c0', thumbhash: 'AAAA' });
const rex = {
  id: '00000000-0000-4000-8000-0000000000d1',
  ownerId: account.id,
  owner: account,
  name: 'Rex',
  breed: 'beagle',
  breedOther: '',
  isMix: false,
  secondBreed: null,
  isNeutered: null,
  inSeasonUntil: null,
  meetsDogsFrom: null,
  walkTimes: [],
  pace: null,
  birthDate: '2020-07-22',
  isBirthDateEstimated: false,
  sex: 'male',
  size: 'M',
  temperament: ['fetch', 'calm'],
  notes: '',
  photoUrls: [cover],
  coverFocus: { x: 0.3, y: 0.2 },
  role: 'owner',
  isHidden: false,
  hasDied: false,
  isShared: false,
  createdAt: account.createdAt,
};

const press = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const patches = () => server.requestsTo(dogsApi.update).map(({ body }) => body);
const goBack = jest.fn();

async function openEditor(dog = rex) {
  await signIn();
  server.on(dogsApi.read, dog);
  server.on(dogsApi.update, dog);
  renderScreen((props) => <DogEditorScreen {...props} navigation={{ goBack }} />, {
    dogId: dog.id,
  });
  await screen.findByLabelText('Name');
}

async function save() {
  await press('Save changes');
  await waitFor(() => expect(goBack).toHaveBeenCalled());
  return patches().at(-1);
}

/** All that is left is on the disk, and the system has emptied the cache folder. */
async function restart() {
  screen.unmount();
  await expireSession();
  useTransfers.setState({}, true);
  for (const uri of device.disk.keys()) if (uri.includes('/cache/')) device.disk.delete(uri);
}

it('sends only what changed, not what was changed back', async () => {
  await openEditor();
  type('Name', 'Rexx');
  type('Name', 'Rex ');
  await press(/^Temperament/);
  await press('Clear Energy');
  await press('Calm', 'radio');
  await press('Done');
  await press('Estimate', 'radio');
  await press('Exact date', 'radio');
  type(NOTES, 'Scared of bins');
  expect(await save()).toEqual({ notes: 'Scared of bins', base: { notes: '' } });
});

it('leaves an estimated birth date alone while other fields are edited', async () => {
  await openEditor({ ...rex, isBirthDateEstimated: true });
  type('Name', 'Rexy');
  expect(await save()).toEqual({ name: 'Rexy', base: { name: 'Rex' } });
});

it('says that the moderators removed a dog, and offers no way to show it', async () => {
  await openEditor({ ...rex, isHidden: true, isRemoved: true });
  expect(screen.getByText(/^The moderators removed this profile/)).toBeOnTheScreen();
  expect(screen.queryByText('Show in Nearby')).toBeNull();
});

it('takes a refetch into untouched fields only', async () => {
  await openEditor();
  type(NOTES, 'Mine');
  server.on(dogsApi.read, { ...rex, name: 'Rexy', notes: 'Theirs' });
  await act(() => refresh(dogsApi.read));
  await screen.findByDisplayValue('Rexy');
  expect(screen.getByLabelText(NOTES)).toHaveDisplayValue('Mine');
});

it('asks the picker for the room that is left, and saves photos in the order picked', async () => {
  await openEditor();
  willPick({ shows: 'C' }, { shows: 'A' }, { shows: 'B' });
  let finishC;
  device.beforeUploadReply = async ({ file }) =>
    file.shows === 'C' && new Promise((done) => (finishC = done));
  await press('Add photos');
  expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: 9,
    }),
  );
  await waitFor(() => expect(device.uploads).toHaveLength(3));
  await press('Remove photo 1');
  await act(async () => finishC());

  const { photoUrls, ...rest } = await save();
  expect(picturesAt(photoUrls)).toEqual(['C', 'A', 'B']);
  expect(rest).toEqual({ basePhotoUrls: [cover] });
  expect(documentFiles()).toEqual([]);
});

it('gives the cover its focal point back when its removal is undone', async () => {
  await openEditor();
  await press('Remove photo 1');
  await press('Undo');
  await press('Photo 1 of 1, cover');
  await press('Move the focal point right');
  await press('Done');
  expect(await save()).toEqual({ coverFocus: { x: 0.4, y: 0.2 }, basePhotoUrls: [cover] });
});

it('uploads from its own copy after a restart, and sweeps only files that no draft holds', async () => {
  await openEditor();
  willPick({ shows: 'kept' }, { shows: 'removed' });
  device.beforeUploadReply = () => Promise.reject(new Error('No signal'));
  await press('Add photos');
  await screen.findByRole('button', { name: 'Retry photo 3' });
  await press('Remove photo 3');
  const [keptFile] = documentFiles();

  await restart();
  device.beforeUploadReply = async () => {};
  await sweepPhotos(account.id, [keptFile.split('/').at(-1)]);
  expect(documentFiles()).toEqual([keptFile]);
  await openEditor();
  expect(picturesAt((await save()).photoUrls.slice(1))).toEqual(['kept']);
});

it('sends a photo again if the server has dropped the upload while the draft waited', async () => {
  await openEditor();
  willPick({ shows: 'A' });
  await press('Add photos');
  await waitFor(() => expect(device.uploads).toHaveLength(1));
  server.on(dogsApi.update, ({ body }) =>
    body.photoUrls.includes(device.uploads[0].savedUrl)
      ? new FakeRefusal('photo_unavailable')
      : rex,
  );
  expect((await save()).photoUrls).toEqual([cover, device.uploads[1].savedUrl]);
});

it('shows the server’s refusal at its field and keeps the draft', async () => {
  await openEditor();
  type('Name', 'Rexy');
  server.on(
    dogsApi.update,
    new FakeRefusal('invalid', 'No', { fields: { photoUrls: 'Remove 2.' } }),
  );
  await press('Save changes');
  await screen.findByText('Remove 2.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rexy');
  expect(goBack).not.toHaveBeenCalled();
});

it('erases drafts and their photos at sign-out', async () => {
  await openEditor();
  type(NOTES, 'Private');
  willPick({ shows: 'A' });
  await press('Add photos');
  await waitFor(() => expect(documentFiles()).toHaveLength(1));

  screen.unmount();
  await forgetAccount(account.id);
  expect(documentFiles()).toEqual([]);
  await openEditor();
  expect(screen.getByLabelText(NOTES)).toHaveDisplayValue('');
});
