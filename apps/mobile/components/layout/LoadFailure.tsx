import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { OfflineError, failureMessage, isRefusal } from '@/lib/api/failures';

interface Props {
  error: Error;
  onRetry: () => void;
}

export function LoadFailure({ error, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const retry = { label: t('common.retry'), onPress: onRetry };
  if (error instanceof OfflineError) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title={t('common.offline')}
        message={t('common.offlineHint')}
        action={retry}
      />
    );
  }
  if (isRefusal(error, 'not_found', 'forbidden')) {
    return <Notice icon="eye-off-outline" title={t('common.gone')} message={error.message} />;
  }
  return (
    <Notice
      icon="alert-circle-outline"
      title={t('common.failed')}
      message={failureMessage(error)}
      action={retry}
    />
  );
}
