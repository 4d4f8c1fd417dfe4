import type { FriendshipLink } from '@dos/core/api/friends';
import { setCachedField } from '@/lib/api/cached-records';

/** Shows a new state of the friendship with this user on their dogs, in walks and on their page. */
export function cacheLink(userId: string, friendship: FriendshipLink | null): void {
  setCachedField(
    'friendship',
    friendship,
    (record) => (record.ownerId ?? record.userId ?? record.id) === userId,
  );
}
