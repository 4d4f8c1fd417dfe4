/* eslint-disable @typescript-eslint/no-require-imports -- Mock factories run before imports. */
import { dogsApi } from '@dos/core/api/dogs';
import { TICKET_HEADER } from '@dos/core/api/endpoint';
import { savesApi } from '@dos/core/api/saving';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert, Switch } from 'react-native';
import { MyDogs } from '@/components/dogs/MyDogs';
import { QuestionSheet } from '@/components/dogs/profile/QuestionSheet';
import { useSavingUpkeep } from '@/hooks/saving/use-saving-upkeep';
import { refresh } from '@/lib/api/cache';
import { noteReachability } from '@/lib/api/connection';
import { expireSession } from '@/stores/account/session-lifecycle';
import { forgetUploads, useTransfers, useUploadedUrls } from '@/stores/photos/uploads';
import { useSaves } from '@/stores/saving/saves';
import { device, imageManipulator, picturesAt, willPick } from '@/test/fake-photos';
import { FakeRefusal, LostReply, patch } from '@/test/fake-server';
import { rex } from '@/test/health';
import { renderScreen, server, signIn } from '@/test/phone';
import { DogEditorScreen } from './DogEditorScreen';

jest.mock('expo-file-system', () => require('@/test/fake-photos').fileSystem);
jest.mock('expo-image-picker', () => require('@/test/fake-photos').imagePicker);
jest.mock('expo-image-manipulator', () => require('@/test/fake-photos').imageManipulator);

const NOTES = 'Notes (visible to others)';
const goBack = jest.fn();
let dog;

const press = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const update = ({ body }) => patch(dog, body, undefined, dogsApi.update.body);
const closed = () => waitFor(() => expect(goBack).toHaveBeenCalled());
const hide = () =>
  fireEvent(
    screen
      .UNSAFE_getAllByType(Switch)
      .find((it) => it.props.accessibilityLabel === 'Show in Nearby'),
    'valueChange',
    false,
  );

function Phone({ isEditing = true, ...props }) {
  useSavingUpkeep();
  return isEditing ? <DogEditorScreen {...props} navigation={{ goBack }} /> : null;
}

async function openEditor() {
  renderScreen(Phone, { dogId: dog.id });
  await screen.findByLabelText('Name');
}

async function changeElsewhere(changes) {
  Object.assign(dog, changes);
  await act(() => refresh(dogsApi.read));
}

/** The next save arrives, and then the connection goes. */
function loseNextReply() {
  const lose = (request) => {
    update(request);
    server.isOffline = true;
    throw new LostReply();
  };
  server.on(dogsApi.update, jest.fn(update).mockImplementationOnce(lose));
}

function reconnect() {
  server.isOffline = false;
  return act(async () => noteReachability(true));
}

async function restartWithoutEditor() {
  screen.unmount();
  await expireSession();
  useTransfers.setState({}, true);
  await signIn();
  renderScreen(() => <Phone isEditing={false} />);
}

beforeEach(async () => {
  dog = { ...rex, notes: 'Old', temperament: ['fetch'] };
  await signIn();
  server.on(dogsApi.read, () => dog);
  server.on(dogsApi.update, update);
  await openEditor();
});

describe('when another carer has edited too', () => {
  it('shows both values of each field, and saves each as chosen', async () => {
    await type('Name', 'My name');
    await type(NOTES, 'My notes');
    Object.assign(dog, { name: 'Their name', notes: 'Their notes', pace: 'run' });
    await press('Save changes');
    await screen.findByRole('radio', { name: 'Saved now, Their notes' });
    await press('Close');
    expect(screen.getByLabelText(NOTES)).toHaveDisplayValue('My notes');
    expect(dog.notes).toBe('Their notes');

    await press('Save changes');
    await press('Yours, My notes', 'radio');
    expect(screen.getByRole('button', { name: 'Save these choices' })).toBeDisabled();
    await press('Saved now, Their name', 'radio');
    await press('Save these choices');
    await closed();
    expect(dog).toMatchObject({ name: 'Their name', notes: 'My notes', pace: 'run' });
  });

  it('also asks about a single question that both have answered', async () => {
    screen.unmount();
    const asked = { ...dog };
    renderScreen(() => <QuestionSheet dog={asked} question="pace" onClose={goBack} />);
    await press('Stroll', 'radio');
    dog.pace = 'run';
    await press('Save');
    await screen.findByRole('radio', { name: 'Saved now, Run' });
    await press('Yours, Stroll', 'radio');
    await press('Save this choice');
    await closed();
    expect(dog.pace).toBe('stroll');
  });

  it('keeps a draft that a hand-over has outdated saveable, and says what is left out', async () => {
    await type(NOTES, 'Mine');
    hide();
    await changeElsewhere({ role: 'cocarer' });
    await screen.findByText(/^Only the owner can show or hide Rex now/);
    await press('Save changes');
    await closed();
    expect(dog).toMatchObject({ notes: 'Mine', isHidden: false });
  });

  it('keeps the text on screen when access is lost', async () => {
    await type(NOTES, 'Mine');
    for (const endpoint of [dogsApi.read, dogsApi.update])
      server.on(endpoint, new FakeRefusal('not_found'));
    await press('Save changes');
    await screen.findByText(/^You can no longer edit this profile/);
    expect(screen.getByText('Mine')).toBeOnTheScreen();
  });

  it('lists a draft under My dogs when its dog has left them', async () => {
    await type('Name', 'Rexy');
    screen.unmount();
    server.on(dogsApi.mine, () => ({ items: [dog], nextCursor: null }));
    renderScreen(MyDogs);
    await act(() => refresh(dogsApi.mine));
    await screen.findByText('Rex');
    expect(screen.queryByText('No longer in your care')).toBeNull();

    server.on(dogsApi.mine, () => ({ items: [], nextCursor: null }));
    await act(() => refresh(dogsApi.mine));
    await screen.findByRole('button', { name: /Rexy.*No longer in your care/ });
  });
});

it('changes the unit of an estimate that was saved without one', async () => {
  await changeElsewhere({ isBirthDateEstimated: true, estimateUnit: null });
  await screen.findByRole('radio', { name: 'Months' });
  await press('Months', 'radio');
  await press('Save changes');
  await closed();
  expect(dog.estimateUnit).toBe('months');
});

it('says "Hidden" only once that is saved', async () => {
  hide();
  expect(screen.getByText(/^Once you save, this card will not appear/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Hidden/)).toBeNull();
  await press('Save changes');
  await screen.findByText(/^Hidden/);
});

describe('a photo that is removed', () => {
  async function saveNewPhoto() {
    willPick({ shows: 'A' });
    await press('Add photos');
    await waitFor(() => expect(device.uploads).toHaveLength(1));
    await press('Save changes');
    await waitFor(() => expect(dog.photoUrls).toHaveLength(1));
  }

  async function expectItToStayRemoved() {
    await screen.findByText(/went through, without what you changed since/);
    expect(goBack).not.toHaveBeenCalled();
    expect(screen.queryByRole('button', { name: 'Remove photo 1' })).toBeNull();
    await press('Save changes');
    await closed();
    expect(server.requestsTo(dogsApi.update).at(-1).body).toMatchObject({
      photoUrls: [],
      basePhotoUrls: [device.uploads[0].savedUrl],
    });
  }

  it('after a lost reply stays removed', async () => {
    loseNextReply();
    await saveNewPhoto();
    await screen.findByText(/^No answer came/);
    await press('Remove photo 1');
    await reconnect();
    await expectItToStayRemoved();
  });

  it('during Save stays removed', async () => {
    let reply;
    const slowly = (request) => {
      const saved = update(request);
      return new Promise((resolve) => (reply = () => resolve(saved)));
    };
    server.on(dogsApi.update, jest.fn(update).mockImplementationOnce(slowly));
    await saveNewPhoto();
    await press('Remove photo 1');
    await changeElsewhere({});
    await act(async () => reply());
    await expectItToStayRemoved();
  });
});

it('takes back a save that was discarded before its result was known', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  await type(NOTES, 'Private after all');
  loseNextReply();
  await press('Save changes');
  await screen.findByText(/^No answer came/);
  await press('Discard draft');
  await act(async () => alert.mock.lastCall[2].find(({ text }) => text === 'Discard').onPress());
  expect(dog.notes).toBe('Private after all');

  await restartWithoutEditor();
  await reconnect();
  await waitFor(() => expect(dog.notes).toBe('Old'));
});

describe('a save whose request is lost', () => {
  async function discard() {
    const alert = jest.spyOn(Alert, 'alert');
    await press('Discard draft');
    await act(async () => alert.mock.lastCall[2].find(({ text }) => text === 'Discard').onPress());
  }

  beforeEach(async () => {
    const lose = () => {
      server.isOffline = true;
      throw new TypeError('Network request failed');
    };
    server.on(dogsApi.update, jest.fn(update).mockImplementationOnce(lose));
    await type(NOTES, 'Mine');
    await press('Save changes');
    await screen.findByText(/^No answer came/);
  });

  it('"did not go through" once the server has closed its ticket', async () => {
    await reconnect();
    await screen.findByText('This did not go through. Try again.');
    const ticket = server.requestsTo(dogsApi.update)[0].headers[TICKET_HEADER];
    expect(server.requestsTo(savesApi.close)).toMatchObject([{ path: `/saves/${ticket}/close` }]);
  });

  it('stays in doubt while the server is still at it', async () => {
    server.on(savesApi.close, { status: 'running' });
    await reconnect();
    await waitFor(() => expect(server.requestsTo(savesApi.close)).not.toEqual([]));
    await press('Save changes');
    expect(useSaves.getState().saves).toMatchObject([{ stage: 'sent' }]);
    expect(server.requestsTo(dogsApi.update)).toHaveLength(1);
  });

  it('is discarded without undoing the same edit by another carer', async () => {
    await discard();
    dog.notes = 'Mine';
    await reconnect();
    await waitFor(() => expect(useSaves.getState().saves).toEqual([]));
    expect(dog.notes).toBe('Mine');
  });
});

it('knows that a save went through when another carer has replaced it since', async () => {
  await type(NOTES, 'Mine');
  loseNextReply();
  await press('Save changes');
  await screen.findByText(/^No answer came/);
  dog.notes = 'Theirs';
  await reconnect();
  await closed();
  expect(dog.notes).toBe('Theirs');
});

it('says so if the save is found while the user is asked about discarding it', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  await type(NOTES, 'Mine');
  loseNextReply();
  await press('Save changes');
  await screen.findByText(/^No answer came/);
  await press('Discard draft');
  await reconnect();
  await closed();
  await act(async () => alert.mock.lastCall[2].find(({ text }) => text === 'Discard').onPress());

  await screen.findByText(/^It had been saved by then/);
  expect(goBack).toHaveBeenCalledTimes(1);
});

it('tells the result of a lost reply after a restart, without sending again', async () => {
  await type(NOTES, 'Mine');
  loseNextReply();
  await press('Save changes');
  await screen.findByText(/^No answer came/);
  await restartWithoutEditor();
  await reconnect();

  await screen.findByText("Your save of Rex's profile went through.");
  expect(server.requestsTo(dogsApi.update)).toHaveLength(1);
});

it.each(['{"id":"re', ''])('reads the reply %j as lost, and finds out', async (text) => {
  const { fetch } = globalThis;
  globalThis.fetch = async (address, options) => {
    const reply = await fetch(address, options);
    return options?.method === 'PATCH' ? { ...reply, text: async () => text } : reply;
  };
  await type(NOTES, 'Mine');
  await press('Save changes');
  await screen.findByText("You're offline");
  await reconnect();
  await closed();
  expect(server.requestsTo(dogsApi.update)).toHaveLength(1);
});

it('keeps all of eight photos through a restart after the second was resized', async () => {
  const pictures = [...'ABCDEFGH'];
  const { manipulate } = imageManipulator.ImageManipulator;
  let diskAtTheTime;
  jest.spyOn(imageManipulator.ImageManipulator, 'manipulate').mockImplementation((image) => {
    if (image.shows === 'C') diskAtTheTime ??= [...device.disk];
    return manipulate(image);
  });
  willPick(...pictures.map((shows) => ({ shows })));
  await press('Add photos');
  await waitFor(() => expect(Object.keys(useUploadedUrls.getState().urls)).toHaveLength(8));

  screen.unmount();
  forgetUploads(Object.keys(useUploadedUrls.getState().urls));
  device.disk = new Map(diskAtTheTime.filter(([uri]) => !uri.includes('/cache/')));
  expect([...device.disk.values()].filter(({ hasMetadata }) => hasMetadata)).toHaveLength(6);
  useTransfers.setState({}, true);
  await openEditor();
  await press('Save changes');
  await closed();

  expect(picturesAt(dog.photoUrls)).toEqual(pictures);
  expect(device.uploads.filter(({ file }) => file.hasMetadata)).toEqual([]);
  expect([...device.disk.keys()]).toEqual([]);
});

it('resumes an interrupted upload, and the save that waits for it, with the editor closed', async () => {
  let interrupt;
  device.beforeUploadReply = () => new Promise((_, reject) => (interrupt = reject));
  willPick({ shows: 'A' });
  await press('Add photos');
  await waitFor(() => expect(device.uploads).toHaveLength(1));
  await press('Save changes');
  screen.unmount();
  renderScreen(() => <Phone isEditing={false} />);
  device.beforeUploadReply = async () => {};
  await act(async () => interrupt(new Error('Connection lost')));
  expect(dog.photoUrls).toEqual([]);

  await reconnect();
  await screen.findByText("Your save of Rex's profile went through.");
  expect(picturesAt(dog.photoUrls)).toEqual(['A']);
});
