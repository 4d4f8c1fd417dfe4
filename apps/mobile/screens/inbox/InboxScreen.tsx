import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HealthAlertRows } from '@/components/health/HealthAlertRows';
import { InboxCard } from '@/components/inbox/InboxCard';
import { PermissionNote } from '@/components/inbox/PermissionNote';
import { PagedList } from '@/components/layout/PagedList';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { useHealthAlerts } from '@/hooks/health/use-health-reminders';
import { useInbox } from '@/hooks/inbox/use-inbox';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, newIds } = useInbox();
  const health = useHealthAlerts();
  const hasHealthAlerts = health.reminders.length + health.refused.length > 0;
  return (
    <PagedList
      query={query}
      header={
        <>
          <PermissionNote />
          {hasHealthAlerts && (
            <Stack gap="xl">
              <HealthAlertRows {...health} />
              {Boolean(query.data?.length) && <Section title={t('inbox.latest')}>{null}</Section>}
            </Stack>
          )}
        </>
      }
      renderItem={(item) => <InboxCard item={item} isNew={newIds.has(item.id)} />}
      empty={
        !hasHealthAlerts && (
          <Notice
            icon="notifications-outline"
            title={t('inbox.empty')}
            message={t('inbox.emptyHint')}
          />
        )
      }
    />
  );
}
