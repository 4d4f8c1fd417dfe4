import { HEALTH_TYPES } from '@dos/core/api/health';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryForm } from '@/components/health/EntryForm';
import { QueryPage } from '@/components/layout/QueryPage';
import { Notice } from '@/components/ui/Notice';
import { useHealthRecord } from '@/hooks/health/use-health-record';
import type { ScreenProps } from '@/navigation/params';

export function HealthEntryScreen({ route: { params } }: ScreenProps<'HealthEntry'>): ReactNode {
  const { t } = useTranslation();
  const { dogId, entryId } = params;
  const record = useHealthRecord(dogId);
  const current = record.data?.find(({ id }) => id === entryId);
  // Held on to, so that what is typed survives another carer deleting the entry.
  const [opened, setOpened] = useState(current);
  if (current && !opened) setOpened(current);

  const type = entryId ? opened?.type : HEALTH_TYPES.find((known) => known === params.type);
  if (!type) {
    return (
      <QueryPage query={record}>
        {() => (
          <Notice icon="eye-off-outline" title={t('common.gone')} message={t('health.notFound')} />
        )}
      </QueryPage>
    );
  }

  const saved = record.expected?.find(({ id }) => id === entryId);

  function explainProblem(): string | undefined {
    if (current?.problem === undefined) return undefined;
    if (record.hasLostAccess) return t('health.noAccess');
    return record.expected && !saved
      ? `${current.problem} ${t('health.addAgain')}`
      : current.problem;
  }

  return (
    <EntryForm dogId={dogId} type={type} entry={opened} saved={saved} problem={explainProblem()} />
  );
}
