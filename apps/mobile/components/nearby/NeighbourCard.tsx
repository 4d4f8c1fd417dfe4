import type { CaredDog, NeighbourDog } from '@dos/core/api/dogs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DogCard } from '@/components/dogs/DogCard';
import { FriendButton } from '@/components/friends/FriendButton';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Inline';
import { passOn } from '@/hooks/nearby/passes';
import { FitHints } from './FitHints';
import { Heart } from './Heart';

interface Props {
  dog: NeighbourDog;
  ownDogs: CaredDog[];
  offersUndo?: boolean;
  offersPass?: boolean;
}

export function NeighbourCard({ dog, ownDogs, offersUndo, offersPass }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DogCard
      dog={dog}
      onPress={() => navigation.navigate('Dog', { dogId: dog.id })}
      heart={<Heart dog={dog} place="onPhoto" offersUndo={offersUndo} />}
      hints={<FitHints dog={dog} ownDogs={ownDogs} />}
      action={
        <Inline wrap>
          <FriendButton
            compact
            person={dog.owner}
            link={dog.friendship}
            via={{ dogs: [dog] }}
            style={styles.friend}
          />
          {offersPass && (
            <Button
              compact
              variant="neutral"
              label={t('nearby.passes.add')}
              accessibleName={t('nearby.passes.addNamed', { name: dog.name })}
              onPress={() => void passOn(dog)}
              style={styles.pass}
            />
          )}
        </Inline>
      }
    />
  );
}

const styles = StyleSheet.create({
  friend: { flexGrow: 100, maxWidth: '100%' },
  pass: { flexGrow: 1, maxWidth: '100%' },
});
