import type { LocalEntry } from '@dos/core/health/queue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/hooks/api/use-is-online';
import type { HealthRecord } from '@/hooks/health/use-health-record';

interface Props {
  record: HealthRecord;
  onReview: (entry: LocalEntry) => void;
}

/** Tells of edits that a card cannot: those on another tab, and deletions. */
export function SyncNotes({ record, onReview }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refused = record.data?.filter(({ problem }) => problem !== undefined) ?? [];
  const [first] = refused;
  return (
    <>
      {!isOnline && record.waitingCount > 0 && (
        <Banner icon="sync" message={t('health.waiting', { count: record.waitingCount })} />
      )}
      {!record.isKeptOnPhone && (
        <Banner icon="alert-circle-outline" tone="amber" message={t('health.notKept')} />
      )}
      {first && (
        <Banner
          icon="alert-circle-outline"
          tone="red"
          message={
            record.hasLostAccess
              ? t('health.noAccess')
              : t('health.attentionCount', { count: refused.length })
          }
          action={{ label: t('health.review'), onPress: () => onReview(first) }}
        />
      )}
    </>
  );
}
