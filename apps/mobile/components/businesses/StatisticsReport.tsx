import { limits } from '@dos/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryPage } from '@/components/layout/QueryPage';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useStatistics } from '@/hooks/businesses/use-listings';
import { formatDay } from '@/lib/i18n/dates';
import { HintCard } from './HintCard';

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
            title={t('businesses.console.statistics.period', { days: limits.statisticsDays })}
            footer={t('businesses.console.statistics.anonymous')}
          >
            <RowGroup>
              {COUNTERS.map(({ counter, icon }) => (
                <Row
                  key={counter}
                  icon={icon}
                  label={t(`businesses.console.statistics.${counter}`)}
                  value={days.reduce((sum, day) => sum + day[counter], 0).toLocaleString()}
                />
              ))}
            </RowGroup>
          </Section>
          <Section title={t('businesses.console.statistics.byDay')}>
            {days.length > 0 ? (
              <RowGroup>
                {days.map(({ day, ...counts }) => (
                  <Row
                    key={day}
                    label={formatDay(day)}
                    detail={t('businesses.console.statistics.day', counts)}
                  />
                ))}
              </RowGroup>
            ) : (
              <HintCard message={t('businesses.console.statistics.empty')} />
            )}
          </Section>
        </>
      )}
    </QueryPage>
  );
}
