import { accountDataApi } from '@dos/core/api/account/data';
import { businessesApi } from '@dos/core/api/businesses/listings';
import { reviewsApi } from '@dos/core/api/businesses/reviews';
import { carersApi, invitesApi } from '@dos/core/api/carers';
import { dogsApi } from '@dos/core/api/dogs';
import type { Endpoint } from '@dos/core/api/endpoint';
import type { NotificationSubject } from '@dos/core/api/inbox';
import { walksApi } from '@dos/core/api/walks';

/** What to fetch again when an inbox item about each subject arrives. */
export const OUTDATED_READS: Partial<Record<NotificationSubject, Endpoint[]>> = {
  // Chats and friendships have frames of their own, which muting does not stop.
  walk: [walksApi.mine, walksApi.nearby, walksApi.read],
  invite: [invitesApi.mine],
  dog: [dogsApi.mine, dogsApi.read, carersApi.list],
  business: [businessesApi.mine, businessesApi.read, reviewsApi.list],
  export: [accountDataApi.latestExport],
};
