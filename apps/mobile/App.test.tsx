import { profileApi } from '@dos/core/api/account/profile';
import { signInApi } from '@dos/core/api/account/sign-in';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { BackHandler, Platform } from 'react-native';
import { App } from './App';
import { refresh } from './lib/api/cache';
import { navigationRef } from './lib/navigation-ref';
import { useSession } from './stores/account/session';
import { FakeRefusal } from './test/fake-server';
import { account, server, signIn } from './test/phone';

async function enterNumberAndCode(code) {
  server.on(signInApi.requestCode, { phone: account.phone, resendAfterSeconds: 60 });
  server.on(signInApi.verifyCode, { token: 'secret', user: account });
  server.on(profileApi.read, account);
  fireEvent.changeText(await screen.findByLabelText('Phone number'), '+44 7700 900001');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

it.each(['Valid for 10 minutes: 123456 is your code', '١٢٣٤٥٦'])(
  'signs in with “%s” and keeps the token in the keychain',
  async (typed) => {
    render(<App />);
    await enterNumberAndCode(typed);

    expect(server.requestsTo(signInApi.verifyCode)[0].body.code).toBe('123456');
    expect(setItemAsync).toHaveBeenCalledWith('session', expect.stringContaining('secret'), {
      keychainAccessible: 'this-device-only',
    });
  },
);

it('says that a code has expired, and not that it is wrong', async () => {
  server.on(signInApi.requestCode, { phone: account.phone, resendAfterSeconds: 60 });
  server.on(
    signInApi.verifyCode,
    new FakeRefusal('code_expired', 'Ask for a new one.', { attemptsLeft: 5 }),
  );
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('Phone number'), '+44 7700 900001');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');

  expect(await screen.findByText('Ask for a new one.')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(''));
});

it('takes a code whose text may be late, and says so', async () => {
  const late = new FakeRefusal('sms_failed', 'It may be late.', { mayStillArrive: true });
  server.on(signInApi.requestCode, late);
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('Phone number'), account.phone);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));

  await screen.findByLabelText('6-digit code');
  expect(screen.getByText('It may be late.')).toBeOnTheScreen();
  expect(screen.getByText(/^If a 6-digit code reaches/)).toBeOnTheScreen();
});

it("returns from the code to the number on Android's Back", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  server.on(signInApi.requestCode, { phone: account.phone, resendAfterSeconds: 60 });
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('Phone number'), account.phone);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByLabelText('6-digit code');
  act(() => listen.mock.calls.forEach(([, onBack]) => onBack()));

  expect(screen.queryByDisplayValue(account.phone) !== null).toBe(Platform.OS === 'android');
});

it('resumes a link that was opened while signed out', async () => {
  getLinkingURL.mockReturnValueOnce('dogownersocial://app/settings/credits');
  render(<App />);
  await enterNumberAndCode('123456');

  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'Credits']);
});

it('opens offline after a restart', async () => {
  await signIn();
  useSession.setState(useSession.getInitialState());
  server.isOffline = true;
  render(<App />);

  expect(await screen.findByRole('tab', { name: 'Nearby' })).toBeSelected();
});

it('starts signed out after a reinstall, which iOS lets the keychain outlive', async () => {
  await signIn();
  useSession.setState(useSession.getInitialState());
  await AsyncStorage.clear();
  render(<App />);

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
  expect(await getItemAsync('session')).toBeNull();
});

it('returns to sign-in on a 401', async () => {
  await signIn();
  render(<App />);
  await screen.findByRole('tab', { name: 'Nearby' });
  server.on(profileApi.read, new FakeRefusal('unauthenticated'));
  await act(() => refresh(profileApi.read));

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});
