import { subDays } from 'date-fns/subDays';
import { toCalendarDate, type CalendarDate } from '../calendar';

const NOTICE_DAYS = 7;
const LOCAL_TIME = '09:00:00';
/** iOS silently drops those past 64. */
const MAX_SCHEDULED = 60;
/** Longer than the notice, so that nothing still due is forgotten and raised again. */
const REMEMBERED_DAYS = 30;

export interface Due {
  entryId: string;
  dueDate: CalendarDate;
}

export interface Reminder<D extends Due = Due> {
  /** Changes with the due date, so a moved date is reminded of afresh. */
  id: string;
  /** Epoch milliseconds. */
  at: number;
  due: D;
}

/** Times by reminder id: those that the device holds, and those that have gone off. */
export interface ReminderLog {
  scheduled: Record<string, number>;
  raised: Record<string, number>;
}

export interface ReminderPlan<D extends Due> {
  raiseNow: Reminder<D>[];
  /** Everything that the device should hold, soonest first. */
  schedule: Reminder<D>[];
  log: ReminderLog;
}

/** The early reminder and the one on the day, in this device's time zone. */
function remindersFor<D extends Due>(due: D): [early: Reminder<D>, onTheDay: Reminder<D>] {
  const dueAt = new Date(`${due.dueDate}T${LOCAL_TIME}`);
  const reminder = (daysBefore: number): Reminder<D> => ({
    id: `${due.entryId}/${due.dueDate}/${daysBefore}`,
    at: subDays(dueAt, daysBefore).getTime(),
    due,
  });
  return [reminder(NOTICE_DAYS), reminder(0)];
}

/** Due dates in the past are history, as when an old vaccination card is typed in. */
export function planReminders<D extends Due>(
  dues: D[],
  before: ReminderLog,
  now: Date,
): ReminderPlan<D> {
  const today = toCalendarDate(now);
  const forgetBefore = subDays(now, REMEMBERED_DAYS).getTime();
  const wentOff = Object.entries(before.scheduled).filter(([, at]) => at <= now.getTime());
  const raised = Object.fromEntries(
    [...Object.entries(before.raised), ...wentOff].filter(([, at]) => at > forgetBefore),
  );
  const raiseNow: Reminder<D>[] = [];
  const upcoming: Reminder<D>[] = [];

  for (const due of dues.filter(({ dueDate }) => dueDate >= today)) {
    const [early, onTheDay] = remindersFor(due);
    const isNewToday =
      !(early.id in before.scheduled) && toCalendarDate(new Date(early.at)) === today;
    const open = [early, onTheDay].filter(({ id }) => !(id in raised));
    const late = open.filter((one) => one.at <= now.getTime() || (one === early && isNewToday));
    for (const { id } of late) raised[id] = now.getTime();
    // When both are late, one says it all.
    raiseNow.push(...late.slice(-1).map((one) => ({ ...one, at: now.getTime() })));
    upcoming.push(...open.filter((one) => !late.includes(one)));
  }

  const schedule = upcoming.sort((a, b) => a.at - b.at).slice(0, MAX_SCHEDULED);
  const scheduled = Object.fromEntries(schedule.map(({ id, at }) => [id, at]));
  return { raiseNow, schedule, log: { scheduled, raised } };
}

/** For each due date, the latest reminder that has gone off. Newest first. */
export function raisedReminders<D extends Due>(dues: D[], { raised }: ReminderLog): Reminder<D>[] {
  return dues
    .flatMap((due) =>
      remindersFor(due)
        .filter(({ id }) => id in raised)
        .slice(-1),
    )
    .sort((a, b) => b.at - a.at);
}

export function nextReminder(due: Due, { raised }: ReminderLog, now: Date): Reminder | undefined {
  return remindersFor(due).find(({ id, at }) => at > now.getTime() && !(id in raised));
}
