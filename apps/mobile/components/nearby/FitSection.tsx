import type { NeighbourDog } from '@dos/core/api/dogs';
import { fitHints, summariseFit } from '@dos/core/dogs/fit';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useOwnDogs } from '@/hooks/nearby/use-own-dogs';
import { today } from '@/lib/i18n/dates';
import { FitLines } from './FitLines';

interface Props {
  dog: NeighbourDog;
}

/** Every hint, for each of the viewer's dogs. */
export function FitSection({ dog }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { living, isKnown } = useOwnDogs();

  if (isKnown && living.length === 0) {
    return (
      <RowGroup>
        <Row
          icon="paw"
          label={t('nearby.fit.addDog')}
          detail={t('nearby.fit.addDogHint')}
          onPress={() => navigation.navigate('DogEditor')}
        />
      </RowGroup>
    );
  }
  return fitHints(dog, living, today()).map((fit, index, all) => (
    <Section
      key={fit.ownDog.id}
      title={t('nearby.fit.with', { name: fit.ownDog.name })}
      footer={index === all.length - 1 ? t('nearby.fit.source') : undefined}
    >
      <Card>
        <FitLines fit={summariseFit([fit])} />
      </Card>
    </Section>
  ));
}
