import { isCaredFor, type Dog } from '@dos/core/api/dogs';
import { sharedWalkTimes } from '@dos/core/dogs/routine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WalkTimesGrid } from '@/components/dogs/WalkTimesGrid';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { walkTimesText } from '@/hooks/dogs/detail-wording';
import { useOwnDogs } from '@/hooks/nearby/use-own-dogs';

interface Props {
  dog: Dog;
}

export function UsualWalks({ dog }: Props): ReactNode {
  const { t } = useTranslation();
  const { living } = useOwnDogs();
  const { walkTimes, pace } = dog;
  if (walkTimes.length === 0 && !pace) return null;

  const ownTimes = living.flatMap((own) => own.walkTimes);
  const shared = isCaredFor(dog) ? [] : sharedWalkTimes(walkTimes, ownTimes);
  const times = walkTimesText(walkTimes);
  const spoken =
    shared.length > 0
      ? t('dogs.walks.spokenShared', { times, shared: walkTimesText(shared) })
      : times;

  return (
    <Section title={t('dogs.walks.title')}>
      <Card>
        {walkTimes.length > 0 && (
          <View accessible role="img" aria-label={spoken}>
            <WalkTimesGrid value={walkTimes} shared={shared} />
          </View>
        )}
        {(shared.length > 0 || pace) && (
          <Inline wrap>
            {shared.length > 0 && (
              <Tag
                tone="green"
                icon="checkmark-circle"
                label={t('dogs.walks.shared', { count: shared.length })}
              />
            )}
            {pace && <Tag icon="walk" label={t(`dogs.walks.paceLine.${pace}`)} />}
          </Inline>
        )}
      </Card>
    </Section>
  );
}
