import type { PersonPage } from '@dos/core/api/friends/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFriendshipActions } from '@/hooks/friends/use-friendships';
import { FriendButton } from './FriendButton';
import { InviteToWalk } from './InviteToWalk';
import type { Recipient } from './RequestSheet';

interface Props {
  person: PersonPage;
  /** A walk that both are on, through which someone without a dog can be asked. */
  walkId: string | undefined;
}

export function PersonActions({ person, walkId }: Props): ReactNode {
  const { t } = useTranslation();
  const {
    friendship,
    dogs: [dog, ...otherDogs],
  } = person;
  const { decline } = useFriendshipActions(person, friendship);
  const via = dog
    ? { dogs: [dog, ...otherDogs] satisfies Recipient['dogs'] }
    : walkId === undefined
      ? undefined
      : { viaWalkId: walkId };

  if (!friendship && !via) {
    return (
      <Text variant="detail" colour="secondary" centred>
        {t('friends.person.cannotAsk', { name: person.displayName })}
      </Text>
    );
  }
  return (
    <Stack gap="sm">
      <FriendButton person={person} link={friendship} via={via} />
      {friendship?.state === 'incoming' && (
        <Button variant="neutral" label={t('friends.decline')} onPress={decline} />
      )}
      {friendship?.conversationId && <InviteToWalk friendId={person.id} />}
    </Stack>
  );
}
