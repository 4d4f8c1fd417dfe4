import { WALK_PERIODS, type WalkPeriod } from '@dos/core/api/walks';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/layout/PagedList';
import { TabPage } from '@/components/layout/TabPage';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Segments } from '@/components/ui/Segments';
import { Skeleton } from '@/components/ui/Skeleton';
import { OpenWalks } from '@/components/walks/OpenWalks';
import { WalkCard } from '@/components/walks/WalkCard';
import { useMyWalkList } from '@/hooks/walks/use-walks';

export function WalksScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [period, setPeriod] = useState<WalkPeriod>('upcoming');
  const query = useMyWalkList(period);
  const plan = (): void => navigation.navigate('NewWalk');
  return (
    <TabPage
      title={t('navigation.Walks')}
      action={<Button variant="plain" label={t('walks.new')} onPress={plan} />}
    >
      <PagedList
        query={query}
        renderItem={(walk) => <WalkCard walk={walk} />}
        header={
          <Segments
            label={t('walks.period')}
            options={WALK_PERIODS.map((value) => ({ value, label: t(`walks.${value}`) }))}
            value={period}
            onChange={setPeriod}
          />
        }
        skeleton={<Skeleton count={3} height={130} />}
        empty={
          <>
            <OpenWalks />
            <Notice
              icon="walk"
              title={t(`walks.empty.${period}`)}
              message={t(`walks.empty.${period}Hint`)}
              action={{ label: t('walks.empty.action'), onPress: plan }}
            />
          </>
        }
      />
    </TabPage>
  );
}
