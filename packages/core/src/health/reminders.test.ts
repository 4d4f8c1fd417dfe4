import { addDays } from 'date-fns/addDays';
import { afterEach, expect, it, vi } from 'vitest';
import { toCalendarDate } from '../calendar';
import { nextReminder, planReminders, raisedReminders } from './reminders';

const EMPTY = { scheduled: {}, raised: {} };

/** A local time, `day` days after 1 March 2027. */
const moment = (day, hour) => addDays(new Date(2027, 2, 1, hour), day);
const dueIn = (day, entryId = 'a') => ({ entryId, dueDate: toCalendarDate(moment(day, 12)) });
const timesOf = (reminders) => reminders.map(({ at }) => new Date(at));

afterEach(() => vi.unstubAllEnvs());

it.each(['Europe/London', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'sets 09:00 on days 23 and 30 for a date 30 days off, across a clock change in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const { raiseNow, schedule } = planReminders([dueIn(30)], EMPTY, moment(0, 18));
    expect(raiseNow).toEqual([]);
    expect(timesOf(schedule)).toEqual([new Date(2027, 2, 24, 9), new Date(2027, 2, 31, 9)]);
  },
);

it.each([
  [7, 18],
  [7, 6],
  [2, 18],
  [0, 6],
])('raises one now, and only once, when due in %i days and added at %i:00', (days, hour) => {
  const first = planReminders([dueIn(days)], EMPTY, moment(0, hour));
  const nextLaunch = planReminders([dueIn(days)], first.log, moment(0, hour + 1));

  expect(timesOf(first.raiseNow)).toEqual([moment(0, hour)]);
  expect(nextLaunch.raiseNow).toEqual([]);
  expect(timesOf(nextLaunch.schedule)).toEqual([moment(days, 9)]);
  expect(nextReminder(dueIn(days), first.log, moment(0, hour)).at).toBe(+moment(days, 9));
});

it('raises one, not two, late on the day itself, and none for a past date', () => {
  const { raiseNow, schedule } = planReminders([dueIn(0), dueIn(-1, 'b')], EMPTY, moment(0, 18));
  expect([raiseNow.map(({ due }) => due.entryId), schedule]).toEqual([['a'], []]);
});

it('leaves a scheduled reminder to the device, before and after it goes off', () => {
  const dues = [dueIn(30)];
  const { log } = planReminders(dues, EMPTY, moment(0, 18));
  const before = planReminders(dues, log, moment(23, 8));
  const after = planReminders(dues, before.log, moment(23, 10));

  expect([before.raiseNow, before.schedule.length]).toEqual([[], 2]);
  expect([after.raiseNow, after.schedule.length]).toEqual([[], 1]);
  expect(raisedReminders(dues, before.log)).toEqual([]);
  expect(timesOf(raisedReminders(dues, after.log))).toEqual([moment(23, 9)]);
});

it('keeps the soonest 60 of 40 due dates, and tops up later', () => {
  const dues = Array.from({ length: 40 }, (_, index) => dueIn(400 - index * 10, `e${index}`));
  const { schedule, log } = planReminders(dues, EMPTY, moment(0, 12));
  const days = Array.from({ length: 30 }, (_, index) => [index * 10 + 3, index * 10 + 10]).flat();
  expect(timesOf(schedule)).toEqual(days.map((day) => moment(day, 9)));

  const later = planReminders(dues, log, moment(11, 12));
  expect(timesOf(later.schedule.slice(58))).toEqual([moment(303, 9), moment(310, 9)]);
});

it('reminds afresh of a moved date, but not of one that was out of sight for a while', () => {
  const { log } = planReminders([dueIn(5)], EMPTY, moment(0, 12));
  const unloaded = planReminders([], log, moment(0, 13));

  expect(unloaded.schedule).toEqual([]);
  expect(planReminders([dueIn(5)], unloaded.log, moment(1, 12)).raiseNow).toEqual([]);
  expect(planReminders([dueIn(6)], log, moment(1, 12)).raiseNow).toHaveLength(1);
  expect(planReminders([], log, moment(36, 12)).log).toEqual(EMPTY);
});
