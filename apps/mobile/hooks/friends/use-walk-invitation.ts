import { nextSharedWalk } from '@dos/core/friends/next-walk';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Meeting } from './use-meeting';

interface WalkInvitation {
  /** The next time that both dogs usually walk. */
  startAt: Date | undefined;
  /** Opens the form for a new walk, filled in as far as it can be. */
  open: () => void;
}

export function useWalkInvitation({ friendId, pair }: Meeting): WalkInvitation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextStart = (): Date | undefined => pair && nextSharedWalk(pair, new Date());
  return {
    startAt: nextStart(),
    open() {
      // The screen may have been open for hours.
      const startAt = nextStart();
      navigation.navigate('NewWalk', {
        inviteeId: friendId,
        ...(startAt && { startAt: startAt.toISOString() }),
        ...(pair && {
          dogId: pair.ours.id,
          title: t('friends.pair', { first: pair.ours.name, second: pair.theirs.name }),
        }),
      });
    },
  };
}
