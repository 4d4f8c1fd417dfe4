import type { JoinedWalk } from '@dos/core/api/walks';
import type { ReactNode } from 'react';
import { FirstMeeting } from '@/components/friends/FirstMeeting';
import { useAccount } from '@/hooks/account/use-account';

interface Props {
  walk: JoinedWalk;
}

/** The tips are about two dogs, so only a walk of two friends has them. */
export function WalkTips({ walk }: Props): ReactNode {
  const me = useAccount().id;
  const walkers = walk.participants.filter(({ status }) => status !== 'left');
  const [other, ...more] = walkers.filter(({ userId }) => userId !== me);
  if (!other?.friendship?.conversationId || more.length > 0) return null;
  return <FirstMeeting friendId={other.userId} dogIds={walkers.flatMap(({ dogIds }) => dogIds)} />;
}
