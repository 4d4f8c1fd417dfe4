import { linkOf, type Friendship } from '@dos/core/api/friends/friendships';
import { t } from 'i18next';
import { dotted } from '@/lib/i18n/dotted';

/** The line under a name: which dogs the request was about, and why while it waits. */
export function describeFriendship(friendship: Friendship): string {
  const { viaDogName: dog, fromDogName, reason, status } = friendship;
  if (dog && linkOf(friendship)?.state === 'incoming') {
    return t(`friends.wants.${reason ?? 'meet'}`, { dog });
  }
  const dogs =
    dog &&
    (fromDogName
      ? t('friends.pair', { first: fromDogName, second: dog })
      : t('friends.via', { dog }));
  const why = status === 'pending' && reason && t(`friends.reason.${reason}`);
  return dotted(dogs, why);
}
