/* eslint-disable @typescript-eslint/no-require-imports -- Mock factories run before imports. */
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/App';
import { navigationRef } from '@/lib/navigation-ref';
import { closeAccountStores } from '@/lib/storage/account-store';
import { useSession } from '@/stores/account/session';
import { device, imagePicker, willPick } from '@/test/fake-photos';
import { signIn } from '@/test/phone';

jest.mock('expo-file-system', () => require('@/test/fake-photos').fileSystem);
jest.mock('expo-image-picker', () => require('@/test/fake-photos').imagePicker);
jest.mock('expo-image-manipulator', () => require('@/test/fake-photos').imageManipulator);

async function launch() {
  render(<App />);
  // The first render also loads the native components.
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

async function restart() {
  screen.unmount();
  closeAccountStores();
  useSession.setState(useSession.getInitialState());
  await launch();
}

async function openCameraForRex() {
  await signIn();
  await launch();
  await act(async () => navigationRef.navigate('DogEditor'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Rex');
  fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));
  await waitFor(() => expect(imagePicker.launchCameraAsync).toHaveBeenCalled());
  await act(async () => {});
}

it('returns to the editor with the photo, once, after Android closed the app behind the camera', async () => {
  device.isShortOfMemory = true;
  willPick({ shows: 'puppy' });
  await openCameraForRex();

  await restart();
  expect(await screen.findByDisplayValue('Rex')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Photo 1 of 1/ })).toBeOnTheScreen();
  await waitFor(() => expect(device.uploads).toMatchObject([{ file: { shows: 'puppy' } }]));

  await restart();
  expect(navigationRef.getCurrentRoute().name).toBe('Nearby');
});

it('starts as usual after a camera that was closed without a photo', async () => {
  await openCameraForRex();
  await restart();
  expect(navigationRef.getCurrentRoute().name).toBe('Nearby');
});
