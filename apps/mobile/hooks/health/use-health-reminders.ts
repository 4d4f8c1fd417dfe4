import type { HealthEntry } from '@dos/core/api/health';
import { openDueDates } from '@dos/core/health/dates';
import { applyEdits, isWaiting, type QueuedEdit } from '@dos/core/health/queue';
import { nextReminder, raisedReminders, type Reminder } from '@dos/core/health/reminders';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '@/hooks/account/use-account';
import { useMyDogs } from '@/hooks/dogs/use-dogs';
import { today } from '@/lib/i18n/dates';
import { useHealthQueue } from '@/stores/health/queue';
import { useReminderLog } from '@/stores/health/reminder-log';
import { recordQuery } from './records';
import type { HealthDue } from './reminding';

export interface HealthAlerts {
  reminders: (Reminder<HealthDue> & { isSeen: boolean })[];
  /** One refused edit for each entry that needs attention. */
  refused: QueuedEdit[];
}

function entriesOf(results: UseQueryResult<HealthEntry[]>[]): HealthEntry[][] {
  return results.map(({ data }) => data ?? []);
}

function useWantsReminders(): boolean {
  return !useAccount().mutedTopics.includes('health');
}

/** What to remind of. Reading it also keeps every cared-for dog's record on the phone. */
export function useHealthDues(): HealthDue[] {
  const dogs = useMyDogs().data?.items;
  const records = useQueries({
    queries: dogs?.map(({ id }) => recordQuery(id)) ?? [],
    combine: entriesOf,
  });
  const edits = useHealthQueue((queue) => queue.edits);
  const isWanted = useWantsReminders();
  return useMemo(() => {
    if (!isWanted || !dogs) return [];
    return dogs.flatMap(({ id: dogId, name: dogName, hasDied }, index) => {
      if (hasDied) return [];
      const waiting = edits.filter((edit) => edit.dogId === dogId && isWaiting(edit));
      const entries = applyEdits(records[index] ?? [], waiting);
      const dueDates = openDueDates(entries, today());
      return entries.flatMap(({ id: entryId, type, title }) => {
        const dueDate = dueDates.get(entryId);
        return dueDate ? { entryId, dueDate, dogId, dogName, type, title } : [];
      });
    });
  }, [dogs, records, edits, isWanted]);
}

export function useNextReminderAt(entryId: string, dueDate: string | undefined): Date | undefined {
  const isWanted = useWantsReminders();
  const at = useReminderLog((log) =>
    dueDate && isWanted ? nextReminder({ entryId, dueDate }, log, new Date())?.at : undefined,
  );
  return at === undefined ? undefined : new Date(at);
}

/** What the app itself shows, whether or not the system may notify. */
export function useHealthAlerts(): HealthAlerts {
  const dues = useHealthDues();
  const log = useReminderLog();
  const refused = useHealthQueue((queue) => queue.edits).filter((edit) => !isWaiting(edit));
  return {
    reminders: raisedReminders(dues, log).map((reminder) => ({
      ...reminder,
      isSeen: log.seen.includes(reminder.id),
    })),
    refused: [...new Map(refused.map((edit) => [edit.entry.id, edit])).values()],
  };
}

export function useHealthAlertCount(): number {
  const { reminders, refused } = useHealthAlerts();
  return reminders.filter(({ isSeen }) => !isSeen).length + refused.length;
}
