import { isCaredFor, type Dog } from '@dos/core/api/dogs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DogAvatar } from '@/components/dogs/DogAvatar';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useMyDogs } from '@/hooks/dogs/use-dogs';
import { breedAndAge } from '@/hooks/dogs/wording';

interface Props {
  dog: Dog;
}

export function LivesWith({ dog }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownDogs = useMyDogs().data?.items ?? [];
  const household = isCaredFor(dog)
    ? ownDogs.filter((own) => own.ownerId === dog.ownerId && !own.isHidden && !own.hasDied)
    : (dog.livesWith ?? []);
  const others = household.filter(({ id }) => id !== dog.id);
  if (others.length === 0) return null;
  return (
    <Section title={t('dogs.profile.livesWith')}>
      <RowGroup>
        {others.map((other) => (
          <Row
            key={other.id}
            leading={<DogAvatar dog={other} size={44} />}
            label={other.name}
            detail={breedAndAge(other)}
            onPress={() => navigation.navigate('Dog', { dogId: other.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
