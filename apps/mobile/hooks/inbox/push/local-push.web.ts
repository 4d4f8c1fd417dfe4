import type { LocalNotification, Push, PushPermission, PushSubject } from './push';
import { registerLocally } from './register-locally';

// A browser has no scheduler, so what is to come waits in timers while the page is open.

const LONGEST_TIMER_MS = 2 ** 31 - 1;

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const showing = new Map<string, Notification>();
const tapListeners = new Set<(subject: PushSubject) => void>();

function currentPermission(): PushPermission {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

function show({ id, title, body, subject }: LocalNotification): void {
  timers.delete(id);
  if (currentPermission() !== 'granted') return;
  try {
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      notification.close();
      tapListeners.forEach((listener) => listener(subject));
    };
    showing.set(id, notification);
  } catch {
    // Chrome on Android lets only a service worker notify. The badges still show.
  }
}

function schedule(notification: LocalNotification): void {
  const wait = (notification.at?.getTime() ?? 0) - Date.now();
  clearTimeout(timers.get(notification.id));
  if (wait <= 0) show(notification);
  else if (wait <= LONGEST_TIMER_MS)
    timers.set(
      notification.id,
      setTimeout(() => show(notification), wait),
    );
}

function cancelScheduled(): void {
  timers.forEach((timer) => clearTimeout(timer));
  timers.clear();
}

export const push: Push = {
  readPermission: async () => currentPermission(),
  async requestPermission() {
    if (currentPermission() === 'undetermined') await Notification.requestPermission();
    return currentPermission() === 'granted' ? 'granted' : 'denied';
  },
  registerDevice: registerLocally,
  scheduleLocal: async (notification) => schedule(notification),
  async replaceScheduled(upcoming, past) {
    const late = past.filter(({ id }) => timers.has(id));
    cancelScheduled();
    [...late, ...upcoming].forEach(schedule);
  },
  dismiss: async (id) => showing.get(id)?.close(),
  async clear() {
    cancelScheduled();
    showing.forEach((notification) => notification.close());
    showing.clear();
  },
  onTap(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
