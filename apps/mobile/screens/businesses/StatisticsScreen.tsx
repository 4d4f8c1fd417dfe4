import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatisticsReport } from '@/components/businesses/StatisticsReport';
import { SubscribersOnly } from '@/components/businesses/SubscribersOnly';
import type { ScreenProps } from '@/navigation/params';

export function StatisticsScreen({ route }: ScreenProps<'Statistics'>): ReactNode {
  const { t } = useTranslation();
  const { businessId } = route.params;
  return (
    <SubscribersOnly
      businessId={businessId}
      lockedTitle={t('businesses.console.statistics.locked')}
    >
      <StatisticsReport businessId={businessId} />
    </SubscribersOnly>
  );
}
