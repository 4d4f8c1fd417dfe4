import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { Loadable } from '@/hooks/api/loadable';
import { useIsOnline } from '@/hooks/api/use-is-online';
import { OfflineError, failureMessage } from '@/lib/api/failures';

interface Props {
  query: Loadable<unknown>;
}

/** Says why the data on screen may be out of date, when it may be. */
export function StaleNote({ query: { data, error, refetch } }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (data === undefined) return null;
  if (!isOnline) {
    return <Banner icon="cloud-offline-outline" tone="amber" message={t('common.offlineNote')} />;
  }
  if (!error || error instanceof OfflineError) return null;
  const action = { label: t('common.retry'), onPress: () => void refetch() };
  return (
    <Banner
      icon="alert-circle-outline"
      tone="red"
      message={failureMessage(error)}
      action={action}
    />
  );
}
