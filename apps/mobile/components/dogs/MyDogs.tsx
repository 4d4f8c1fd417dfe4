import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/layout/Loaded';
import { StaleNote } from '@/components/layout/StaleNote';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useStrandedDrafts, useUnfinishedDogs } from '@/hooks/dogs/use-dog-drafts';
import { useMyDogs } from '@/hooks/dogs/use-dogs';
import { SavedDogRow } from './SavedDogRow';
import { UnfinishedDogRow } from './UnfinishedDogRow';

export function MyDogs(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useMyDogs();
  const unfinished = useUnfinishedDogs();
  const stranded = useStrandedDrafts();
  const openEditor = (): void => navigation.navigate('DogEditor');

  const invitation = (
    <Card flush>
      <Notice
        icon="paw"
        title={t('account.me.noDogs')}
        message={t('account.me.noDogsHint')}
        action={{ label: t('account.me.addFirstDog'), onPress: openEditor }}
      />
    </Card>
  );

  return (
    <Section title={t('account.me.myDogs')}>
      <StaleNote query={query} />
      <Loaded query={query} skeleton={<Skeleton count={2} height={80} />}>
        {({ items }) =>
          items.length === 0 && unfinished.length === 0
            ? invitation
            : [...items]
                .sort((a, b) => Number(a.hasDied) - Number(b.hasDied))
                .map((dog) => <SavedDogRow key={dog.id} dog={dog} />)
        }
      </Loaded>
      {unfinished.map((dog) => (
        <UnfinishedDogRow key={dog.id} {...dog} />
      ))}
      {stranded.map((dog) => (
        <UnfinishedDogRow key={dog.id} {...dog} isStranded />
      ))}
    </Section>
  );
}
