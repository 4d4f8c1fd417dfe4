import type { NeighbourDog } from '@dos/core/api/dogs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FirstMeeting } from '@/components/friends/FirstMeeting';
import { FriendButton } from '@/components/friends/FriendButton';
import { InviteToWalk } from '@/components/friends/InviteToWalk';
import { Banner } from '@/components/ui/Banner';
import { Inline } from '@/components/ui/Inline';
import { MoreMenu } from '@/components/ui/MoreMenu';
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
  const { owner, friendship } = dog;
  const name = owner.displayName;
  // An acceptance has no conversation until the server confirms it.
  const isFriend = Boolean(friendship?.conversationId);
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
        <Inline wrap gap="xs">
          <FriendButton
            person={owner}
            link={friendship}
            via={{ dogs: [dog] }}
            style={styles.friend}
          />
          <Inline gap="xs">
            <Heart dog={dog} />
            <MoreMenu
              label={t('nearby.moreAbout')}
              colour="text"
              ground="fill"
              title={dog.name}
              items={safetyItems}
            />
          </Inline>
        </Inline>
        {isFriend && <InviteToWalk friendId={owner.id} dogIds={[dog.id]} />}
      </Stack>
      <FitSection dog={dog} />
      {isFriend && <FirstMeeting friendId={owner.id} dogIds={[dog.id]} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  friend: { flexGrow: 1, marginRight: space.xs },
});
