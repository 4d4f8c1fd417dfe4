import { toCalendarDate, type CalendarDate } from '@dos/core/calendar';
import type { LocalEntry } from '@dos/core/health/queue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { detailLines } from '@/hooks/health/fields';
import { useNextReminderAt } from '@/hooks/health/use-health-reminders';
import { formatDay, formatTime, today } from '@/lib/i18n/dates';

interface Props {
  entry: LocalEntry;
  /** Its next due date, unless a newer entry or the dog's death has ended that. */
  dueDate: CalendarDate | undefined;
  onPress: () => void;
}

export function EntryCard({ entry, dueDate, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const reminderAt = useNextReminderAt(entry.id, dueDate);
  const isOverdue = dueDate !== undefined && dueDate < today();
  const lines = detailLines(entry, ['date', 'title']);
  const isRefused = entry.problem !== undefined;
  return (
    <Tappable onPress={onPress}>
      <Card>
        <Inline>
          <Stack gap="xs" style={styles.grow}>
            <Text strong>{entry.title}</Text>
            <Text variant="footnote" colour="secondary">
              {formatDay(entry.date)}
            </Text>
          </Stack>
          <Icon name="chevron-forward" size={16} colour="secondary" />
        </Inline>
        {lines.length > 0 && <Text variant="detail">{lines.join('\n')}</Text>}
        {(isRefused || entry.isPending || isOverdue || reminderAt) && (
          <Inline wrap>
            {isRefused && <Tag tone="red" icon="alert-circle" label={t('health.attention')} />}
            {entry.isPending && <Tag tone="amber" icon="sync" label={t('health.pending')} />}
            {isOverdue && <Tag tone="red" icon="time-outline" label={t('health.overdue')} />}
            {reminderAt && !isRefused && (
              <Tag
                tone="blue"
                icon="notifications-outline"
                label={t('health.nextReminder', {
                  day: formatDay(toCalendarDate(reminderAt)),
                  time: formatTime(reminderAt),
                })}
              />
            )}
          </Inline>
        )}
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
