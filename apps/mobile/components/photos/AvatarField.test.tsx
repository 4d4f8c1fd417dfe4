/* eslint-disable @typescript-eslint/no-require-imports -- Mock factories run before imports. */
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { Alert, Modal } from 'react-native';
import { withUploadedUrls } from '@/stores/photos/uploads';
import { device, documentFiles, imagePicker, picturesAt, willPick } from '@/test/fake-photos';
import { Providers, signIn } from '@/test/phone';
import { AvatarField } from './AvatarField';

jest.mock('expo-file-system', () => require('@/test/fake-photos').fileSystem);
jest.mock('expo-image-picker', () => require('@/test/fake-photos').imagePicker);
jest.mock('expo-image-manipulator', () => require('@/test/fake-photos').imageManipulator);

async function chooseFrom(source) {
  await signIn();
  const onChange = jest.fn((key) => key);
  function Holder() {
    const [key, setKey] = useState(null);
    return <AvatarField value={key} onChange={(next) => setKey(onChange(next))} />;
  }
  render(<Holder />, { wrapper: Providers });
  fireEvent.press(screen.getByRole('button', { name: 'Add a profile photo' }));
  fireEvent.press(screen.getByRole('button', { name: source }));
  await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());
  return () => picturesAt(withUploadedUrls(onChange.mock.lastCall));
}

it('uploads an upright, resized copy as a multipart form, and keeps only that', async () => {
  willPick({ shows: 'selfie', width: 1800, height: 1200, isSideways: true });
  const uploaded = await chooseFrom('Take photo');

  await waitFor(() => expect(uploaded()).toEqual(['selfie']));
  expect(imagePicker.launchCameraAsync).toHaveBeenCalledTimes(1);
  const [{ file, url, options }] = device.uploads;
  expect(file).toEqual({ shows: 'selfie', format: 'jpeg', width: 1067, height: 1600 });
  expect(url).toMatch(/\/media$/);
  expect(options).toMatchObject({
    uploadType: 1,
    fieldName: 'file',
    headers: { authorization: expect.stringMatching(/^Bearer token/) },
  });
  expect([...device.disk.values()]).toEqual([file]);
});

it('keeps the transparency of a PNG for the server to put on white', async () => {
  willPick({
    shows: 'cut-out',
    bytes: [...Buffer.from('\x89PNG....IEND', 'latin1')],
    width: 400,
    height: 400,
  });
  await chooseFrom('Choose from library');
  await waitFor(() =>
    expect(device.uploads).toMatchObject([{ file: { format: 'webp', width: 400 } }]),
  );
});

it('shows real progress, and Retry after a failure', async () => {
  willPick({ shows: 'selfie' });
  let fail;
  device.beforeUploadReply = ({ options }) => {
    options.onProgress({ bytesSent: 40, totalBytes: 100 });
    return new Promise((_, reject) => (fail = reject));
  };
  const uploaded = await chooseFrom('Choose from library');
  await screen.findByRole('progressbar', { value: { now: 40 } });

  device.beforeUploadReply = async () => {};
  await act(async () => fail(new Error('Connection lost')));
  expect(uploaded()).toEqual([undefined]);
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await waitFor(() => expect(uploaded()).toEqual(['selfie']));
});

it('names HEIC when the phone cannot convert it, and never sends the original', async () => {
  willPick({ shows: 'IMG_1.HEIC', bytes: [...Buffer.from('....ftypheic')], isUndecodable: true });
  await chooseFrom('Choose from library');
  await screen.findByText(/IMG_1.HEIC: This device cannot convert HEIC/);
  expect(device.uploads).toEqual([]);
  expect(documentFiles()).toEqual([]);
});

it("needs no permission for the system's photo picker", async () => {
  device.isAllowed = false;
  willPick({ shows: 'selfie' });
  const pictures = await chooseFrom('Choose from library');
  await waitFor(() => expect(pictures()).toEqual(['selfie']));
});

it('explains a denied camera and leads to the system settings', async () => {
  device.isAllowed = false;
  const alert = jest.spyOn(Alert, 'alert');
  await chooseFrom('Take photo');

  const [[shownTitle, , buttons]] = alert.mock.calls;
  expect(shownTitle).toBe('Allow access to the camera');
  await act(async () => buttons.find(({ text }) => text === 'Open Settings').onPress());
  expect(openSettings).toHaveBeenCalledTimes(1);
});
