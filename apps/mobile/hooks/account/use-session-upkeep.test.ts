import { profileApi } from '@dos/core/api/account/profile';
import { signInApi } from '@dos/core/api/account/sign-in';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { onlineManager } from '@tanstack/react-query';
import { request } from '@/lib/api/client';
import { noteReachability } from '@/lib/api/connection';
import { leaveSession } from '@/stores/account/left-sessions';
import { useSession } from '@/stores/account/session';
import { editDraft } from '@/stores/chat/drafts';
import { FakeRefusal } from '@/test/fake-server';
import { Providers, account, server, signIn } from '@/test/phone';
import { enterAccount } from './enter-account';
import { useSessionUpkeep } from './use-session-upkeep';
import { useSignIn } from './use-sign-in';

const launch = () =>
  renderHook(() => (useSessionUpkeep(), useSignIn(enterAccount)), { wrapper: Providers });
const rowsOf = async ({ id }) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes(id));

async function refuseWithDraft(details) {
  await signIn();
  editDraft('chat', { text: 'Unsent' });
  const { result } = launch();
  server.on(profileApi.read, new FakeRefusal('unauthenticated', 'No', details));
  await act(() => request(profileApi.read, {}).catch(() => {}));
  expect(useSession.getState().session).toBeNull();
  return result;
}

it('erases the work of an account that the server says was deleted', async () => {
  await refuseWithDraft({ accountDeleted: true });
  expect(await rowsOf(account)).toEqual([]);
});

it.each([
  ['the same account', account, true],
  ['another number', { ...account, id: 'new', phone: '+447700900002' }, true],
  ['its number as a new account', { ...account, id: 'new' }, false],
])('after a plain 401, when %s signs in', async (_, user, isKept) => {
  const flow = await refuseWithDraft();
  const isStored = async () => (await rowsOf(account)).some((key) => key.includes('/store/'));
  expect(await isStored()).toBe(true);

  server.on(signInApi.verifyCode, { token: 'next', user });
  await act(async () => flow.current.verify(user.phone, '123456', () => {}));
  await waitFor(() => expect(useSession.getState().session).not.toBeNull());
  expect(await isStored()).toBe(isKept);
});

it.each(['reconnect', 'restart'])('ends a session that was left offline, on a %s', async (when) => {
  if (when === 'reconnect') launch();
  server.isOffline = true;
  await leaveSession('left');
  await waitFor(() => expect(onlineManager.isOnline()).toBe(false));
  await signIn({ id: 'someone-else' });

  server.isOffline = false;
  server.on(signInApi.signOut);
  await act(async () => noteReachability(true));
  if (when === 'restart') launch();
  await waitFor(async () => expect(await getItemAsync('left-sessions')).toBeNull());
  expect(server.requestsTo(signInApi.signOut)).toMatchObject([
    { headers: { authorization: 'Bearer left' } },
  ]);
});
