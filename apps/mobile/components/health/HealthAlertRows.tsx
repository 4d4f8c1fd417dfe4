import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { reminderWords } from '@/hooks/health/reminding';
import type { HealthAlerts } from '@/hooks/health/use-health-reminders';
import { markRemindersSeen } from '@/stores/health/reminder-log';

/** Entries that need attention, and reminders that have gone off, which then count as seen. */
export function HealthAlertRows({ reminders, refused }: HealthAlerts): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  useEffect(() => {
    const unseen = reminders.filter(({ isSeen }) => !isSeen);
    if (unseen.length > 0) markRemindersSeen(unseen.map(({ id }) => id));
  }, [reminders]);

  return (
    <Section title={t('health.alerts')}>
      <RowGroup>
        {refused.map(({ dogId, entry: { id: entryId, type, title } }) => (
          <Row
            key={entryId}
            icon="alert-circle-outline"
            label={title}
            detail={t('health.attention')}
            onPress={() => navigation.navigate('HealthEntry', { dogId, type, entryId })}
          />
        ))}
        {reminders.map(({ id, due }) => {
          const { title, body } = reminderWords(due, new Date());
          const { dogId, type, entryId } = due;
          return (
            <Row
              key={id}
              icon="medkit-outline"
              label={title}
              detail={body}
              onPress={() => navigation.navigate('HealthEntry', { dogId, type, entryId })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
