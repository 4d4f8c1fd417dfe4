import type { Person } from '@dos/core/api/common';
import type { FriendshipLink } from '@dos/core/api/friends/friendships';
import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { hasNoListedDog } from '@/hooks/friends/own-listed-dogs';
import { useFriendshipActions, type Via } from '@/hooks/friends/use-friendships';
import { RequestSheet, type Recipient } from './RequestSheet';

type ButtonProps = ComponentProps<typeof Button>;

const ICON_LOOKS = {
  none: { colour: 'blue', ground: 'blueTint' },
  requested: { colour: 'text', ground: 'fill' },
  incoming: { colour: 'white', ground: 'solidBlue' },
  friends: { colour: 'white', ground: 'solidBlue' },
} as const;

interface Props extends Pick<ButtonProps, 'compact' | 'style'> {
  person: Person;
  link: FriendshipLink | null;
  /** What a new request would go through: one of their dogs, or a walk. */
  via: Pick<Recipient, 'dogs'> | Via | undefined;
  /** For a row with no room for words. */
  iconOnly?: boolean;
}

/** The next step with someone: ask, withdraw, accept, or write to a friend. */
export function FriendButton({ person, link, via, iconOnly, ...rest }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useFriendshipActions(person, link);
  const conversationId = link?.conversationId;
  // Held here, so that an open sheet keeps its recipient when a list reuses this card for another.
  const [recipient, setRecipient] = useState<Recipient>();

  function ask(): void {
    if (!via) return;
    if (!('dogs' in via)) return actions.request(via);
    if (hasNoListedDog()) return actions.request({ viaDogId: via.dogs[0].id });
    setRecipient({ person, dogs: via.dogs });
  }

  const steps = {
    none: {
      label: t('friends.request'),
      icon: 'person-add-outline',
      variant: rest.compact ? 'tinted' : 'filled',
      onPress: ask,
    },
    requested: {
      label: t('friends.requested'),
      icon: 'time-outline',
      variant: 'neutral',
      onPress: actions.cancel,
    },
    incoming: { label: t('friends.acceptRequest'), icon: 'checkmark', onPress: actions.accept },
    friends: {
      label: t('friends.message'),
      icon: 'chatbubble-outline',
      busy: !conversationId,
      onPress: () => conversationId && navigation.navigate('Thread', { conversationId }),
    },
  } satisfies Record<string, ButtonProps>;
  const step = steps[link?.state ?? 'none'];

  const name = `${step.label}, ${person.displayName}`;
  const look = ICON_LOOKS[link?.state ?? 'none'];

  return (
    <>
      {iconOnly ? (
        <IconButton {...look} icon={step.icon} label={name} onPress={step.onPress} />
      ) : (
        <Button {...step} {...rest} accessibleName={name} />
      )}
      {recipient && <RequestSheet {...recipient} onClose={() => setRecipient(undefined)} />}
    </>
  );
}
