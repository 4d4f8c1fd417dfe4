import type { FriendshipLink } from '@dos/core/api/friends/friendships';
import { setCachedField } from '@/lib/api/cached-records';
import { noteChanges } from '@/stores/account/outdated-reads';

/** Shows a new state of the friendship with this user on their dogs, in walks and on their page. */
function cacheLink(userId: string, friendship: FriendshipLink | null): void {
  setCachedField(
    'friendship',
    friendship,
    (record) => (record.ownerId ?? record.userId ?? record.id) === userId,
  );
}

/** What the server has announced about each user since this phone last acted towards them. */
const announced = new Map<string, FriendshipLink | null>();

export function cacheAnnouncedLink(userId: string, friendship: FriendshipLink | null): void {
  announced.set(userId, friendship);
  cacheLink(userId, friendship);
}

/** Shown until `settleLink`. */
export function expectLink(userId: string, friendship: FriendshipLink | null): void {
  announced.delete(userId);
  cacheLink(userId, friendship);
}

/** A slow reply can be older than an announcement. Where the two differ, a fresh read decides. */
export function settleLink(userId: string, friendship: FriendshipLink | null): void {
  if (announced.has(userId) && announced.get(userId)?.state !== friendship?.state) {
    noteChanges({ subject: 'person' });
  } else {
    cacheLink(userId, friendship);
  }
}
