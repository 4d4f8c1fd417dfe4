import { linkOf, type Friendship } from '@dos/core/api/friends/friendships';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DogCard } from '@/components/dogs/DogCard';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { MoreMenu } from '@/components/ui/MoreMenu';
import { Row } from '@/components/ui/Row';
import { useFriendshipActions } from '@/hooks/friends/use-friendships';
import { describeFriendship } from '@/hooks/friends/wording';
import { useSafetyMenu } from '@/hooks/safety/use-safety';
import type { MenuItem } from '@/hooks/ui/menu-item';
import { space } from '@/theme/tokens';
import { HouseholdFit } from './HouseholdFit';

interface Props {
  friendship: Friendship;
}

export function FriendshipCard({ friendship }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { person, theirDog, conversationId } = friendship;
  const link = linkOf(friendship);
  const actions = useFriendshipActions(person, link);
  const safety = useSafetyMenu({ person, target: { type: 'user', id: person.id } });
  const unfriend: MenuItem = {
    label: t('friends.unfriend'),
    icon: 'person-remove-outline',
    danger: true,
    onPress: actions.cancel,
  };
  const named = (label: string): string => `${label}, ${person.displayName}`;

  const button = (label: string, variant: 'filled' | 'neutral', onPress: () => void): ReactNode => (
    <Button
      compact
      {...{ label, variant, onPress }}
      accessibleName={named(label)}
      style={styles.button}
    />
  );

  const body = (
    <>
      <Row
        leading={<Avatar person={person} size={48} />}
        label={person.displayName}
        labelLines={2}
        detail={describeFriendship(friendship)}
        onPress={() => navigation.navigate('Person', { userId: person.id })}
        trailing={
          <>
            {conversationId && (
              <IconButton
                icon="chatbubble-outline"
                ground="blueTint"
                label={named(t('friends.message'))}
                onPress={() => navigation.navigate('Thread', { conversationId })}
              />
            )}
            <MoreMenu
              label={named(t('common.more'))}
              title={person.displayName}
              items={link?.state === 'friends' ? [unfriend, ...safety] : safety}
            />
          </>
        }
      />
      {link?.state === 'incoming' && (
        <Inline wrap style={styles.answers}>
          {button(t('friends.accept'), 'filled', actions.accept)}
          {button(t('friends.decline'), 'neutral', actions.decline)}
        </Inline>
      )}
      {link?.state === 'requested' && (
        <Inline style={styles.answers}>
          {button(t('friends.cancelRequest'), 'neutral', actions.cancel)}
        </Inline>
      )}
    </>
  );

  if (link?.state !== 'incoming' || !theirDog) return <Card flush>{body}</Card>;
  return (
    <DogCard
      dog={theirDog}
      onPress={() => navigation.navigate('Dog', { dogId: theirDog.id })}
      hints={<HouseholdFit dog={theirDog} />}
      action={<View style={styles.toEdges}>{body}</View>}
    />
  );
}

const styles = StyleSheet.create({
  answers: { paddingHorizontal: space.lg, paddingBottom: space.md },
  toEdges: { marginHorizontal: -space.lg, marginTop: -space.sm, marginBottom: -space.md },
  button: { flexGrow: 1 },
});
