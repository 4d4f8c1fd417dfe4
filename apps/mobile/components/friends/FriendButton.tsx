import type { Person } from '@dos/core/api/common';
import type { FriendshipLink } from '@dos/core/api/friends';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useFriendshipActions, type Via } from '@/hooks/friends/use-friendships';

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
  via: Via;
  /** For a row with no room for words. */
  iconOnly?: boolean;
}

/** The next step with someone: ask, withdraw, accept, or write to a friend. */
export function FriendButton({ person, link, via, iconOnly, ...rest }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useFriendshipActions(person, link);
  const conversationId = link?.conversationId;

  const steps = {
    none: {
      label: t('friends.request'),
      icon: 'person-add-outline',
      variant: rest.compact ? 'tinted' : 'filled',
      onPress: () => actions.request(via),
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

  if (iconOnly) {
    const look = ICON_LOOKS[link?.state ?? 'none'];
    return <IconButton {...look} icon={step.icon} label={name} onPress={step.onPress} />;
  }
  return <Button {...step} {...rest} accessibleName={name} />;
}
