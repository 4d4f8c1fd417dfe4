import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '@/components/ui/Button';
import { healthDocument } from '@/hooks/health/document';
import type { HealthRecord } from '@/hooks/health/use-health-record';
import { sharePdf } from '@/lib/device/pdf/share-pdf';
import { today } from '@/lib/i18n/dates';
import { showFailure } from '@/lib/toast';

interface Props {
  record: HealthRecord;
  style: StyleProp<ViewStyle>;
}

/** Waits for the whole record: a vet must not be handed part of one. */
export function ExportButton({ record: { dog, expected }, style }: Props): ReactNode {
  const { t } = useTranslation();
  const { mutate: share, isPending } = useMutation({ mutationFn: sharePdf, onError: showFailure });
  return (
    <Button
      label={t('health.export')}
      icon="share-outline"
      variant="tinted"
      compact
      disabled={!dog || !expected}
      busy={isPending}
      onPress={() => dog && expected && share(healthDocument(dog, expected, today()))}
      style={style}
    />
  );
}
