import { dogsApi } from '@dos/core/api/dogs';
import { inboxApi } from '@dos/core/api/inbox';
import { toCalendarDate } from '@dos/core/calendar';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { scheduleNotificationAsync } from 'expo-notifications';
import { createElement } from 'react';
import { AccountContext } from '@/hooks/account/use-account';
import { askForNotifications } from '@/hooks/inbox/use-push';
import { refresh } from '@/lib/api/cache';
import { expireSession, resumeSession } from '@/stores/account/session-lifecycle';
import { device, fireDueAlarms } from '@/test/fake-notifications';
import { entryOf, launchApp, serveRecord } from '@/test/health';
import { Providers, account, server, signIn } from '@/test/phone';
import { queueAdd, queueChange, queueDelete } from './edits';
import { useHealthDues } from './use-health-reminders';

const morningOf = (day) => addDays(new Date(2027, 2, 1, 9), day);
const dueIn = (days, id = 'Rabies') =>
  entryOf(id, { nextDueDate: toCalendarDate(morningOf(days)) });
const raisedCount = () =>
  scheduleNotificationAsync.mock.calls.filter(([{ trigger }]) => !trigger?.date).length;

function expectScheduled(days) {
  return waitFor(() =>
    expect([...device.scheduled.values()].map(({ trigger }) => trigger.date)).toEqual(
      days.map(morningOf),
    ),
  );
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 1, 18) });
  device.permission = 'granted';
  server.on(inboxApi.registerDevice);
  await signIn();
});
afterEach(() => jest.useRealTimers());

it('sets days 23 and 30, moves them with an edit and drops them with the entry', async () => {
  serveRecord(dueIn(30));
  await launchApp();
  await expectScheduled([23, 30]);
  expect([...device.scheduled.values()].map(({ content }) => content)).toMatchObject([
    {
      title: 'Rex: Rabies',
      body: 'Due on 31 March 2027',
      data: { type: 'health', id: 'rex', tab: 'vaccination' },
    },
    { body: 'Due today' },
  ]);

  act(() => queueChange('rex', dueIn(30), dueIn(40)));
  await expectScheduled([33, 40]);
  act(() => queueDelete('rex', dueIn(40)));
  await expectScheduled([]);
  expect(raisedCount()).toBe(0);
});

it('raises one now for a date 7 days off, and not again at the next launch', async () => {
  serveRecord();
  const first = await launchApp();
  act(() => queueAdd('rex', dueIn(7)));
  await waitFor(() => expect(raisedCount()).toBe(1));
  first.unmount();

  await resumeSession();
  device.scheduled.clear();
  await launchApp();
  await expectScheduled([7]);
  expect(raisedCount()).toBe(1);
});

it.each([
  ['has gone off', fireDueAlarms, 0],
  ['is late', () => {}, 1],
])('shows a reminder once when its alarm %s at the next plan', async (_, passAlarms, raised) => {
  serveRecord(dueIn(8));
  await launchApp();
  await expectScheduled([1, 8]);

  jest.setSystemTime(morningOf(1));
  passAlarms();
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await expectScheduled([8]);
  act(() => queueAdd('rex', dueIn(30, 'Kennel cough')));
  await expectScheduled([8, 23, 30]);
  expect([...device.shown.values()]).toMatchObject([{ content: { body: 'Due on 9 March 2027' } }]);
  expect(raisedCount()).toBe(raised);
});

it('sets the soonest 60 for 40 due dates', async () => {
  serveRecord(...Array.from({ length: 40 }, (_, index) => dueIn(400 - index * 10, `e${index}`)));
  await launchApp();
  await expectScheduled(Array.from({ length: 30 }, (_, n) => [n * 10 + 3, n * 10 + 10]).flat());
});

it('raises what was waiting once permission is given', async () => {
  device.permission = 'undetermined';
  serveRecord(dueIn(3));
  const { result } = await launchApp();
  await waitFor(() => expect(result.current.badge).toBe(1));
  expect(raisedCount()).toBe(0);

  await act(askForNotifications);
  await expectScheduled([3]);
  await waitFor(() => expect(raisedCount()).toBe(1));
});

it('shows a badge when the time comes while notifications are denied', async () => {
  device.permission = 'denied';
  serveRecord(dueIn(8));
  const { result } = await launchApp();
  expect(result.current.badge).toBe(0);

  jest.setSystemTime(morningOf(1));
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(result.current.badge).toBe(1);
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('has nothing to remind of while the health topic is off', async () => {
  serveRecord(dueIn(30));
  await launchApp();
  const duesWith = (mutedTopics) =>
    renderHook(useHealthDues, {
      wrapper: ({ children }) =>
        createElement(
          Providers,
          null,
          createElement(AccountContext, { value: { ...account, mutedTopics } }, children),
        ),
    }).result.current;
  expect([duesWith(['walks']).length, duesWith(['health']).length]).toEqual([1, 0]);
});

it('drops the reminders at the next contact after access is lost', async () => {
  const { takeAway } = serveRecord(dueIn(30));
  await launchApp();
  await expectScheduled([23, 30]);
  takeAway();
  await act(() => refresh(dogsApi.mine));
  await expectScheduled([]);
});

it('keeps them when the app closes, but not when the session ends', async () => {
  serveRecord(dueIn(30));
  const first = await launchApp();
  await expectScheduled([23, 30]);
  first.unmount();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(device.scheduled.size).toBe(2);

  const second = await launchApp();
  await act(expireSession);
  second.unmount();
  await expectScheduled([]);
});
