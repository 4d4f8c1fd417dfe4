/** Stands in for expo-notifications. Tests read and set `device`. */
export const device = {
  permission: 'undetermined',
  answer: 'granted',
  scheduled: new Map(),
  shown: new Map(),
  lastTap: null,
  isExpoGo: false,
};

const tapListeners = new Set();

export function resetDevice() {
  Object.assign(device, {
    permission: 'undetermined',
    answer: 'granted',
    lastTap: null,
    isExpoGo: false,
  });
  device.scheduled.clear();
  device.shown.clear();
}

/** Android gets to an alarm some time after it is due, and holds it until then. */
export function fireDueAlarms() {
  for (const [id, request] of device.scheduled) {
    if (request.trigger.date > Date.now()) continue;
    device.scheduled.delete(id);
    device.shown.set(id, request);
  }
}

export function tap(data) {
  device.lastTap = { notification: { request: { content: { data } } } };
  tapListeners.forEach((listener) => listener(device.lastTap));
}

const status = () => ({
  status: device.permission,
  granted: device.permission === 'granted',
  canAskAgain: device.permission !== 'denied',
});

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const setNotificationHandler = (handler) => Object.assign(device, { handler });
export const setNotificationChannelAsync = jest.fn(async () => {
  if (device.isExpoGo) throw new Error('null cannot be cast to NotificationsChannelsProvider');
  return null;
});
export const getPermissionsAsync = async () => status();
export const requestPermissionsAsync = jest.fn(async () => {
  if (device.permission === 'undetermined') device.permission = device.answer;
  return status();
});
export const scheduleNotificationAsync = jest.fn(async (request) => {
  (request.trigger?.date ? device.scheduled : device.shown).set(request.identifier, request);
  return request.identifier;
});
export const getAllScheduledNotificationsAsync = async () => [...device.scheduled.values()];
export const cancelAllScheduledNotificationsAsync = async () => device.scheduled.clear();
export const dismissNotificationAsync = async (id) => void device.shown.delete(id);
export const dismissAllNotificationsAsync = async () => device.shown.clear();
export const getLastNotificationResponse = () => device.lastTap;
export const clearLastNotificationResponse = () => void (device.lastTap = null);
export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}
