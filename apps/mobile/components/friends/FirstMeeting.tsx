import type { ReactNode } from 'react';
import { useMeeting } from '@/hooks/friends/use-meeting';
import { MeetingTips } from './MeetingTips';

interface Props {
  friendId: string;
  /** The dogs that it is about, if they are known. */
  dogIds?: string[];
}

/** Tips, until the two owners have been on a walk together. */
export function FirstMeeting({ friendId, dogIds }: Props): ReactNode {
  const { pair, isFirst } = useMeeting(friendId, dogIds);
  return pair && isFirst && <MeetingTips pair={pair} />;
}
