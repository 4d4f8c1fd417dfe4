import { inboxApi } from '@dos/core/api/inbox';
import { focusManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { requestPermissionsAsync, setNotificationChannelAsync } from 'expo-notifications';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '@/App';
import { forgetAccount } from '@/hooks/account/forget-account';
import { askForNotifications } from '@/hooks/inbox/use-push';
import { navigationRef } from '@/lib/navigation-ref';
import { device, tap } from '@/test/fake-notifications';
import { acceptSocket, account, server, signIn } from '@/test/phone';
import { push } from './local-push';

jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => jest.requireMock('expo-notifications').device.isExpoGo,
  getExpoGoProjectConfig: () => null,
}));

const subject = { type: 'health', id: 'dog-1' };
const reminder = (id, at) => ({ id, title: 'Rabies', body: 'Due soon', subject, at });
const tomorrow = new Date(Date.now() + 86_400_000);
const isAndroid = Platform.OS === 'android';

async function launch() {
  server.on(inboxApi.registerDevice);
  await signIn();
  render(createElement(App));
  // The first render also loads the native components.
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

it('asks only when told to, once, and then registers the device', async () => {
  await launch();
  expect(requestPermissionsAsync).not.toHaveBeenCalled();

  await act(askForNotifications);
  await act(askForNotifications);
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  const [channelOpened] = setNotificationChannelAsync.mock.invocationCallOrder;
  const [asked] = requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelOpened < asked).toBe(isAndroid);
  expect(server.requestsTo(inboxApi.registerDevice)).toMatchObject([
    { body: { platform: Platform.OS } },
  ]);
});

it('does not ask again after a no, even where the system would let it', async () => {
  device.answer = 'undetermined';
  await launch();
  await act(askForNotifications);
  await act(async () => [false, undefined].forEach((state) => focusManager.setFocused(state)));
  await act(askForNotifications);
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('shows a badge instead when permission is denied', async () => {
  device.permission = 'denied';
  await launch();
  server.on(inboxApi.unread, { messages: 0, friendRequests: 0, inbox: 1 });
  const notification = {
    id: 'item',
    title: 'Walk',
    body: '',
    subjectType: 'walk',
    subjectId: 'walk-1',
  };
  await acceptSocket();
  await act(async () => server.sockets.at(-1).emit({ type: 'notification:new', notification }));

  expect(await screen.findByRole('tab', { name: 'Me, 1 new' })).toBeOnTheScreen();
  expect(device.shown.size).toBe(0);
});

it('shows what is due at once, also in the foreground, and schedules the rest', async () => {
  device.permission = 'granted';
  await push.scheduleLocal(reminder('past', new Date(0)));
  await push.scheduleLocal(reminder('later', tomorrow));

  expect(device.shown.get('past').trigger).toEqual(isAndroid ? { channelId: 'default' } : null);
  expect(device.scheduled.get('later').trigger).toEqual({
    type: 'date',
    date: tomorrow,
    channelId: 'default',
  });
  expect(await device.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('asks and notifies in Expo Go, which cannot make a channel', async () => {
  device.isExpoGo = true;
  expect(await push.requestPermission()).toBe('granted');
  await push.scheduleLocal(reminder('now'));
  expect([...device.shown.keys()]).toEqual(['now']);
});

it('keeps only the last of overlapping replacements, and nothing after sign-out', async () => {
  device.permission = 'granted';
  await Promise.all([
    push.replaceScheduled([reminder('a', tomorrow), reminder('b', tomorrow)], []),
    push.replaceScheduled([reminder('c', tomorrow), reminder('now')], []),
  ]);
  expect([...device.scheduled.keys()]).toEqual(['c']);

  await signIn();
  await forgetAccount(account.id);
  expect([device.scheduled.size, device.shown.size]).toEqual([0, 0]);
});

it('opens the subject of the tap that started the app, and of later ones', async () => {
  tap({ type: 'friendship', id: 'request-1' });
  await launch();
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Friends'));
  expect(device.lastTap).toBeNull();

  await act(async () => tap({ type: 'unknown' }));
  await act(async () => tap({ type: 'invite', id: 'invite-1' }));
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Invites',
    params: { inviteId: 'invite-1' },
  });
});
