import { businessesApi } from '@dos/core/api/businesses/listings';
import { reviewsApi } from '@dos/core/api/businesses/reviews';
import { chatApi } from '@dos/core/api/chat';
import { dogsApi, isCaredFor } from '@dos/core/api/dogs';
import type { Endpoint } from '@dos/core/api/endpoint';
import { friendsApi, type FriendshipLink } from '@dos/core/api/friends';
import { inboxApi } from '@dos/core/api/inbox';
import { favouritesApi, nearbyApi } from '@dos/core/api/nearby';
import { safetyApi } from '@dos/core/api/safety';
import { hasJoined, walksApi } from '@dos/core/api/walks';
import { discard, editCachedPages, editCachedReplies, refresh } from '@/lib/api/cache';
import { editThroughFetches } from '@/lib/api/live-cache';

// Every cached read that shows other people is named here.

const DOG_LISTS = [nearbyApi.dogs, favouritesApi.list];

/** Outdated by any change to a request or friendship. */
export const FRIENDSHIP_READS: Endpoint[] = [
  chatApi.list,
  chatApi.read,
  friendsApi.list,
  inboxApi.list,
  inboxApi.unread,
];

/** Reads that nobody can be picked out of, so a block drops them whole. */
const MIXED_READS: Endpoint[] = [
  chatApi.read,
  chatApi.messages,
  dogsApi.read,
  nearbyApi.cells,
  nearbyApi.counts,
  inboxApi.list,
  walksApi.mine,
  walksApi.nearby,
  walksApi.read,
];

export const PEOPLE_READS = [
  ...new Set([
    ...DOG_LISTS,
    ...FRIENDSHIP_READS,
    ...MIXED_READS,
    dogsApi.mine,
    businessesApi.read,
    businessesApi.search,
    reviewsApi.list,
    safetyApi.blocked,
  ]),
];

function editLinks(userId: string, friendship: FriendshipLink | null): void {
  for (const list of DOG_LISTS) {
    editCachedPages(list, (dogs) =>
      dogs.map((dog) => (dog.ownerId === userId ? { ...dog, friendship } : dog)),
    );
  }
  editCachedReplies(dogsApi.read, (dog) =>
    dog.ownerId === userId && !isCaredFor(dog) ? { ...dog, friendship } : dog,
  );
  editCachedReplies(walksApi.read, (walk) => {
    if (!hasJoined(walk)) return walk;
    const participants = walk.participants.map((walker) =>
      walker.userId === userId ? { ...walker, friendship } : walker,
    );
    return { ...walk, participants };
  });
}

/** Shows a new state of the friendship with this user wherever it is cached. */
export function cacheLink(userId: string, friendship: FriendshipLink | null): void {
  editThroughFetches([...DOG_LISTS, dogsApi.read, walksApi.read], () =>
    editLinks(userId, friendship),
  );
}

/** For when someone may have been hidden or shown again. */
export function refreshPeople(): Promise<void> {
  return refresh(...PEOPLE_READS);
}

/** Takes a blocked user off the phone at once. */
export function forgetPerson(userId: string): void {
  for (const list of DOG_LISTS) {
    editCachedPages(list, (dogs) => dogs.filter(({ ownerId }) => ownerId !== userId));
  }
  editCachedPages(friendsApi.list, (items) => items.filter(({ person }) => person.id !== userId));
  editCachedPages(chatApi.list, (chats) => chats.filter(({ person }) => person.id !== userId));
  editCachedPages(reviewsApi.list, (items) => items.filter(({ authorId }) => authorId !== userId));
  void discard(...MIXED_READS);
  void refreshPeople();
}
