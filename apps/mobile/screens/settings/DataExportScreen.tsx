import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { QueryPage } from '@/components/layout/QueryPage';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useDataExport } from '@/hooks/use-data-export';
import { formatMoment } from '@/lib/dates';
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
            title={t('settings.export.none')}
            message={t('settings.export.noneHint')}
            action={{ label: t('settings.export.start'), ...prepare }}
          />
        ) : !latest.expiresAt ? (
          <Notice
            icon="hourglass"
            title={t('settings.export.preparing')}
            message={t('settings.export.preparingHint')}
          >
            <ActivityIndicator aria-label={t('settings.export.preparing')} color={palette.blue} />
          </Notice>
        ) : (
          <Notice
            icon="checkmark-circle"
            title={t('settings.export.ready')}
            message={t('settings.export.readyHint', {
              prepared: formatMoment(latest.requestedAt),
              expires: formatMoment(latest.expiresAt),
            })}
            action={{ label: t('settings.export.download'), ...download }}
          >
            <Button variant="plain" label={t('settings.export.again')} {...prepare} />
          </Notice>
        )
      }
    </QueryPage>
  );
}
