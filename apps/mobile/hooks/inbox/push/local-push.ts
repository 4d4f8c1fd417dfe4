import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { pushSubject, type LocalNotification, type Push, type PushPermission } from './push';
import { registerLocally } from './register-locally';

const CHANNEL_ID = 'default';

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/**
 * Android 13 asks for permission only once a channel exists. Expo Go throws when asked for one, and
 * shows notifications on a channel of its own.
 */
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android' || isRunningInExpoGo()) return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('inbox.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function readPermission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function schedule(notifications: LocalNotification[]): Promise<void> {
  if ((await readPermission()) !== 'granted') return;
  await openChannel();
  for (const { id, title, body, subject, at } of notifications) {
    const now = Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: subject, sound: true },
      // iOS counts whole seconds, and refuses a date that is not at least one ahead.
      trigger:
        at && at.getTime() > Date.now() + 2000
          ? {
              type: Notifications.SchedulableTriggerInputTypes.DATE,
              date: at,
              channelId: CHANNEL_ID,
            }
          : now,
    });
  }
}

let lastChange = Promise.resolve();

/** A slow change must not finish after a later one and bring back what that removed. */
function inTurn(change: () => Promise<void>): Promise<void> {
  lastChange = lastChange.then(change, change);
  return lastChange;
}

export const push: Push = {
  readPermission,
  async requestPermission() {
    await openChannel();
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },
  registerDevice: registerLocally,
  scheduleLocal: (notification) => inTurn(() => schedule([notification])),
  replaceScheduled: (upcoming, past) =>
    inTurn(async () => {
      const held = await Notifications.getAllScheduledNotificationsAsync();
      const late = past.filter(({ id }) => held.some(({ identifier }) => identifier === id));
      await Notifications.cancelAllScheduledNotificationsAsync();
      await schedule([...late, ...upcoming]);
    }),
  dismiss: (id) => inTurn(() => Notifications.dismissNotificationAsync(id)),
  clear: () =>
    inTurn(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),
  onTap(listener) {
    function report(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const { data: subject } = pushSubject.safeParse(response.notification.request.content.data);
      if (subject) listener(subject);
    }
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
