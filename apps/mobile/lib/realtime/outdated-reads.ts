import { accountApi } from '@dos/core/api/account';
import { businessesApi } from '@dos/core/api/businesses';
import { carersApi, invitesApi } from '@dos/core/api/carers';
import { dogsApi } from '@dos/core/api/dogs';
import type { Endpoint } from '@dos/core/api/endpoint';
import type { NotificationSubject } from '@dos/core/api/notifications';
import { reviewsApi } from '@dos/core/api/reviews';
import { walksApi } from '@dos/core/api/walks';

/** What to fetch again when an inbox item about each subject arrives. */
export const OUTDATED_READS: Partial<Record<NotificationSubject, Endpoint[]>> = {
  // Chats and friendships have frames of their own, which muting does not stop.
  walk: [walksApi.mine, walksApi.nearby, walksApi.read],
  invite: [invitesApi.mine],
  dog: [dogsApi.mine, dogsApi.read, carersApi.list],
  business: [businessesApi.mine, businessesApi.read, reviewsApi.list],
  export: [accountApi.latestExport],
};
