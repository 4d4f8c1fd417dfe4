import type { NeighbourDog } from '@dos/core/api/dogs';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FriendButton } from '@/components/friends/FriendButton';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Stack } from '@/components/ui/Stack';
import { useFriendshipActions } from '@/hooks/friends/use-friendships';
import { useSafetyMenu } from '@/hooks/safety/use-safety';
import { space } from '@/theme/tokens';
import { FitSection } from './FitSection';
import { Heart } from './Heart';

interface Props {
  dog: NeighbourDog;
}

/** What the profile of someone else's dog adds: friendship, heart, safety and fit. */
export function NeighbourActions({ dog }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { owner, friendship } = dog;
  const name = owner.displayName;
  const { decline } = useFriendshipActions(owner, friendship);
  const safetyItems = useSafetyMenu({
    person: owner,
    target: { type: 'dog', id: dog.id },
    onBlocked: () => navigation.goBack(),
  });

  return (
    <Stack gap="xl">
      <Stack gap="sm">
        {friendship?.state === 'friends' && (
          <Banner icon="people" message={t('nearby.friendship.friends', { name })} />
        )}
        {friendship?.state === 'incoming' && (
          <Banner
            icon="person-add"
            message={t('nearby.friendship.incoming', { name })}
            action={{ label: t('friends.decline'), onPress: decline }}
          />
        )}
        <Inline gap="xs">
          <FriendButton
            person={owner}
            link={friendship}
            via={{ viaDogId: dog.id }}
            style={styles.friend}
          />
          <Heart dog={dog} />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('nearby.moreAbout')}
            colour="text"
            ground="fill"
            onPress={() => setIsMenuOpen(true)}
          />
        </Inline>
      </Stack>
      <FitSection dog={dog} />
      <MenuSheet
        title={dog.name}
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={safetyItems}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ friend: { flex: 1, marginRight: space.xs } });
