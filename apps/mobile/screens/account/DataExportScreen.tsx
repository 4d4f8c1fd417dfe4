import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { QueryPage } from '@/components/layout/QueryPage';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useDataExport } from '@/hooks/account/use-data-export';
import { formatMoment } from '@/lib/i18n/dates';
import { usePalette } from '@/theme/styles';

export function DataExportScreen(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { query, prepare, download } = useDataExport();
  return (
    <QueryPage query={query}>
      {(latest) =>
        !latest ? (
          <Notice
            icon="download"
            title={t('account.settings.export.none')}
            message={t('account.settings.export.noneHint')}
            action={{ label: t('account.settings.export.start'), ...prepare }}
          />
        ) : !latest.expiresAt ? (
          <Notice
            icon="hourglass"
            title={t('account.settings.export.preparing')}
            message={t('account.settings.export.preparingHint')}
          >
            <ActivityIndicator
              aria-label={t('account.settings.export.preparing')}
              color={palette.blue}
            />
          </Notice>
        ) : (
          <Notice
            icon="checkmark-circle"
            title={t('account.settings.export.ready')}
            message={t('account.settings.export.readyHint', {
              prepared: formatMoment(latest.requestedAt),
              expires: formatMoment(latest.expiresAt),
            })}
            action={{ label: t('account.settings.export.download'), ...download }}
          >
            <Button variant="plain" label={t('account.settings.export.again')} {...prepare} />
          </Notice>
        )
      }
    </QueryPage>
  );
}
