import type { HealthType } from '@dos/core/api/health';
import { toCalendarDate } from '@dos/core/calendar';
import {
  planReminders,
  raisedReminders,
  type Due,
  type Reminder,
} from '@dos/core/health/reminders';
import { t } from 'i18next';
import { push } from '@/hooks/inbox/push/local-push';
import type { LocalNotification } from '@/hooks/inbox/push/push';
import { formatDay } from '@/lib/i18n/dates';
import { showFailure } from '@/lib/toast';
import { useReminderLog } from '@/stores/health/reminder-log';

/** Often enough to notice a reminder's time passing, or a new time zone. */
const REPLAN_MS = 60_000;

export interface HealthDue extends Due {
  dogId: string;
  dogName: string;
  type: HealthType;
  title: string;
}

/** The words as they should read at `moment`. */
export function reminderWords(due: HealthDue, moment: Date): { title: string; body: string } {
  return {
    title: t('health.reminderTitle', { dog: due.dogName, title: due.title }),
    body:
      due.dueDate === toCalendarDate(moment)
        ? t('health.dueToday')
        : t('health.dueOn', { day: formatDay(due.dueDate) }),
  };
}

function toNotification({ id, due }: Reminder<HealthDue>, at: Date): LocalNotification {
  return {
    id,
    at,
    ...reminderWords(due, at),
    subject: { type: 'health', id: due.dogId, tab: due.type },
  };
}

/** Keeps the device's reminders and the log in step with `dues`, until the result is called. */
export function keepReminding(dues: HealthDue[], mayNotify: boolean): () => void {
  let handedOver: string | undefined;

  function replan(): void {
    const now = new Date();
    const before = useReminderLog.getState();
    const { raiseNow, schedule, log } = planReminders(dues, before, now);
    const scheduled = JSON.stringify(log.scheduled);
    if (scheduled === handedOver && raiseNow.length === 0) return;
    handedOver = scheduled;

    const seen = before.seen.filter((id) => id in log.raised);
    const owedIds = new Set([...before.unshown, ...raiseNow.map(({ id }) => id)]);
    const unseen = raisedReminders(dues, log).filter(({ id }) => !seen.includes(id));
    const owed = unseen.filter(({ id }) => owedIds.has(id));
    const leftToDevice = unseen.filter(({ id }) => !owedIds.has(id));
    useReminderLog.setState({ ...log, seen, unshown: mayNotify ? [] : owed.map(({ id }) => id) });
    Promise.all([
      push.replaceScheduled(
        schedule.map((one) => toNotification(one, new Date(one.at))),
        leftToDevice.map((one) => toNotification(one, now)),
      ),
      ...(mayNotify ? owed : []).map((one) => push.scheduleLocal(toNotification(one, now))),
    ]).catch(showFailure);
  }

  replan();
  const timer = setInterval(replan, REPLAN_MS);
  return () => clearInterval(timer);
}
