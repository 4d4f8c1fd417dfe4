import { profileApi } from '@dos/core/api/account/profile';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, render } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Toasts } from '@/components/ui/Toasts';
import { AccountContext } from '@/hooks/account/use-account';
import { noteReachability } from '@/lib/api/connection';
import { queryClient } from '@/lib/api/query-client';
import { serverSocket } from '@/lib/socket/socket';
import { beginSession, expireSession } from '@/stores/account/session-lifecycle';
import { resetDevice } from './fake-notifications';
import { installFakeServer } from './fake-server';

export const account = {
  id: '00000000-0000-4000-8000-000000000001',
  phone: '+447700900001',
  displayName: 'Owner A',
  avatarUrl: null,
  approxLat: 51.501,
  approxLng: -0.119,
  areaName: 'London',
  visiting: null,
  locationOffset: { lat: 0.001, lng: 0.001 },
  mutedTopics: [],
  wantsNewDogs: false,
  createdAt: '2027-01-01T00:00:00.000Z',
};

/** The network of the current test. Importing this file gives each test a wiped phone. */
export let server;

beforeEach(async () => {
  jest.clearAllMocks();
  Reflect.get(SecureStore, 'keychain').clear();
  resetDevice();
  await AsyncStorage.clear();
  server = installFakeServer();
});

afterEach(async () => {
  cleanup();
  await expireSession();
  queryClient.clear();
  noteReachability(true);
});

export async function signIn(changes = {}) {
  const user = { ...account, ...changes };
  server.on(profileApi.read, user);
  await beginSession(`token-${user.id}`, user);
  return user;
}

/** Lets the app's socket connect, without waiting for its next attempt. */
export function acceptSocket() {
  return act(async () => {
    serverSocket.check();
    server.sockets.at(-1).accept();
  });
}

/** Wraps a component or a hook in what the app provides, for `render` and `renderHook`. */
export function Providers({ children }) {
  return (
    <QueryClientProvider client={queryClient}>
      <AccountContext value={account}>{children}</AccountContext>
      <Toasts />
    </QueryClientProvider>
  );
}

const Stack = createNativeStackNavigator();

/** Shows one screen in a real stack, without loading the rest of the app. */
export function renderScreen(Screen, params) {
  return render(
    <NavigationContainer onUnhandledAction={() => {}}>
      <Stack.Navigator>
        <Stack.Screen name="Screen" component={Screen} initialParams={params} />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: Providers },
  );
}
