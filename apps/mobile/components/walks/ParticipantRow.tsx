import type { JoinedWalk, WalkParticipant } from '@dos/core/api/walks';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FriendButton } from '@/components/friends/FriendButton';
import { ParticipantMenu } from '@/components/safety/ParticipantMenu';
import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Inline';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { useAccount } from '@/hooks/account/use-account';
import { useOwnListedDogs } from '@/hooks/friends/own-listed-dogs';
import { STANDING_TONES } from '@/hooks/walks/wording';
import { space } from '@/theme/tokens';

interface Props {
  walk: JoinedWalk;
  participant: WalkParticipant;
}

export function ParticipantRow({ walk, participant }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { person, status, dogs, friendship } = participant;
  const name = person.displayName;
  const me = useAccount().id;
  const isMe = person.id === me;
  const brought = walk.participants.find(({ userId }) => userId === me)?.dogIds;
  const ownDog = useOwnListedDogs().find(({ id }) => brought?.includes(id));
  const canBefriend = !isMe && status === 'going' && friendship?.state !== 'friends';
  return (
    <View role="group" aria-label={name}>
      <Row
        leading={<Avatar person={person} />}
        label={isMe ? t('walks.you', { name }) : name}
        detail={person.id === walk.organizerId ? t('walks.organiser') : undefined}
        onPress={() =>
          navigation.navigate('Person', {
            userId: person.id,
            ...(canBefriend && { walkId: walk.id }),
          })
        }
        trailing={
          <>
            <View>
              {walk.status === 'planned' ? (
                <Tag label={t(`walks.standing.${status}`)} tone={STANDING_TONES[status]} />
              ) : (
                <Tag label={t(`walks.pastStanding.${status}`)} tone="neutral" />
              )}
            </View>
            {!isMe && <ParticipantMenu walk={walk} person={person} />}
          </>
        }
      />
      {(dogs.length > 0 || canBefriend) && (
        <Inline wrap="chips" style={styles.extras}>
          {dogs.map((dog) => (
            <Chip
              key={dog.id}
              role="button"
              icon="paw"
              label={dog.name}
              onPress={() => navigation.navigate('Dog', { dogId: dog.id })}
            />
          ))}
          {canBefriend && (
            <FriendButton
              compact
              person={person}
              link={friendship}
              via={{ viaWalkId: walk.id, fromDogId: ownDog?.id }}
            />
          )}
        </Inline>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Starts under the name.
  extras: { paddingLeft: 68, paddingRight: space.lg, paddingBottom: space.md },
});
