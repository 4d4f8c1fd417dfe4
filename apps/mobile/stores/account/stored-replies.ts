import { profileApi } from '@dos/core/api/account/profile';
import { announcementsApi } from '@dos/core/api/businesses/announcements';
import { billingApi } from '@dos/core/api/businesses/billing';
import { businessesApi } from '@dos/core/api/businesses/listings';
import { reviewsApi } from '@dos/core/api/businesses/reviews';
import { carersApi, invitesApi } from '@dos/core/api/carers';
import { chatApi } from '@dos/core/api/chat';
import { dogsApi } from '@dos/core/api/dogs';
import type { Endpoint } from '@dos/core/api/endpoint';
import { friendsApi } from '@dos/core/api/friends/friendships';
import { peopleApi } from '@dos/core/api/friends/people';
import { healthApi, healthEntry } from '@dos/core/api/health';
import { inboxApi } from '@dos/core/api/inbox';
import { favouritesApi, nearbyApi, passesApi } from '@dos/core/api/nearby';
import { safetyApi } from '@dos/core/api/safety';
import { walksApi } from '@dos/core/api/walks';
import { z } from 'zod';
import type { ReplyShapes } from '@/lib/storage/query-persistence';

const APIS: Record<string, Endpoint>[] = [
  announcementsApi,
  billingApi,
  businessesApi,
  carersApi,
  chatApi,
  dogsApi,
  favouritesApi,
  friendsApi,
  inboxApi,
  invitesApi,
  nearbyApi,
  passesApi,
  peopleApi,
  profileApi,
  reviewsApi,
  safetyApi,
  walksApi,
];

/** A stored reply is read through today's contract, so no screen meets a shape it does not know. */
export const storedReplies: ReplyShapes = new Map([
  ...APIS.flatMap((api) => Object.values(api))
    .filter(({ method }) => method === 'GET')
    .map(({ path, response }) => [path, response] as const),
  // A health record is kept whole, not in pages.
  [healthApi.list.path, z.array(healthEntry)],
]);
