import { limits } from '@dos/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryPage } from '@/components/layout/QueryPage';
import { HintCard } from '@/components/services/HintCard';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useStatistics } from '@/hooks/use-listings';
import { formatDay } from '@/lib/dates';

const COUNTERS = [
  { counter: 'views', icon: 'eye' },
  { counter: 'callTaps', icon: 'call' },
  { counter: 'announcementReach', icon: 'megaphone' },
] as const;

interface Props {
  businessId: string;
}

export function StatisticsReport({ businessId }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryPage query={useStatistics(businessId)}>
      {({ items: days }) => (
        <>
          <Section
            title={t('business.statistics.period', { days: limits.statisticsDays })}
            footer={t('business.statistics.anonymous')}
          >
            <RowGroup>
              {COUNTERS.map(({ counter, icon }) => (
                <Row
                  key={counter}
                  icon={icon}
                  label={t(`business.statistics.${counter}`)}
                  value={days.reduce((sum, day) => sum + day[counter], 0).toLocaleString()}
                />
              ))}
            </RowGroup>
          </Section>
          <Section title={t('business.statistics.byDay')}>
            {days.length > 0 ? (
              <RowGroup>
                {days.map(({ day, ...counts }) => (
                  <Row
                    key={day}
                    label={formatDay(day)}
                    detail={t('business.statistics.day', counts)}
                  />
                ))}
              </RowGroup>
            ) : (
              <HintCard message={t('business.statistics.empty')} />
            )}
          </Section>
        </>
      )}
    </QueryPage>
  );
}
