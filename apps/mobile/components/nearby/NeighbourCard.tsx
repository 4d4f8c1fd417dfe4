import type { CaredDog, NeighbourDog } from '@dos/core/api/dogs';
import { fitHints } from '@dos/core/dogs/fit';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DogCard } from '@/components/dogs/DogCard';
import { FriendButton } from '@/components/friends/FriendButton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { today } from '@/lib/i18n/dates';
import { FitLines } from './FitLines';
import { Heart } from './Heart';

const HINT_LINES = 2;

interface Props {
  dog: NeighbourDog;
  ownDogs: readonly CaredDog[] | undefined;
  offersUndo?: boolean;
}

export function NeighbourCard({ dog, ownDogs = [], offersUndo }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [bestFit] = fitHints(dog, ownDogs, today());
  return (
    <DogCard
      dog={dog}
      onPress={() => navigation.navigate('Dog', { dogId: dog.id })}
      heart={<Heart dog={dog} place="onPhoto" offersUndo={offersUndo} />}
      hints={
        bestFit && (
          <Stack gap="xs">
            {ownDogs.length > 1 && (
              <Text variant="label" colour="secondary">
                {t('nearby.fit.with', { name: bestFit.ownDog.name })}
              </Text>
            )}
            <FitLines fit={bestFit} room={HINT_LINES} />
          </Stack>
        )
      }
      action={
        <FriendButton compact person={dog.owner} link={dog.friendship} via={{ viaDogId: dog.id }} />
      }
    />
  );
}
