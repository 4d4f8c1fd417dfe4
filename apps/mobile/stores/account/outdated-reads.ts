import { accountDataApi } from '@dos/core/api/account/data';
import { profileApi } from '@dos/core/api/account/profile';
import { announcementsApi } from '@dos/core/api/businesses/announcements';
import { billingApi } from '@dos/core/api/businesses/billing';
import { businessesApi } from '@dos/core/api/businesses/listings';
import { reviewsApi } from '@dos/core/api/businesses/reviews';
import { carersApi, invitesApi } from '@dos/core/api/carers';
import type { Subject } from '@dos/core/api/changes';
import { chatApi } from '@dos/core/api/chat';
import { dogsApi } from '@dos/core/api/dogs';
import type { Endpoint } from '@dos/core/api/endpoint';
import { friendsApi } from '@dos/core/api/friends/friendships';
import { peopleApi } from '@dos/core/api/friends/people';
import { healthApi } from '@dos/core/api/health';
import { inboxApi } from '@dos/core/api/inbox';
import { favouritesApi, nearbyApi, passesApi } from '@dos/core/api/nearby';
import { walksApi } from '@dos/core/api/walks';
import type { Query, QueryKey } from '@tanstack/react-query';
import { queriesOf, refreshQueries } from '@/lib/api/cache';
import { changeableQueries } from '@/lib/api/cache-news';

interface Reads {
  /** Those whose `:id` is the changed record's. */
  byId?: Endpoint[];
  all: Endpoint[];
}

export const NEARBY_TALLIES = [nearbyApi.counts, nearbyApi.cells];
export const NEARBY = [nearbyApi.dogs, ...NEARBY_TALLIES];
const INBOX = [inboxApi.list, inboxApi.unread];
const LISTINGS = [businessesApi.mine, businessesApi.search];

/** What a change outdates, whether this phone made it or the server has told of it. */
const OUTDATED_READS: Record<Subject, Reads | 'everything'> = {
  account: { all: [profileApi.read] },
  export: { all: [accountDataApi.latestExport] },
  inbox: { all: INBOX },
  favourite: { byId: [dogsApi.read], all: [favouritesApi.list] },
  pass: { byId: [dogsApi.read], all: [passesApi.list, ...NEARBY] },
  person: 'everything',
  dog: {
    byId: [dogsApi.read, carersApi.list],
    // Nearby leaves out the user's own dogs, and judges the others against them.
    all: [
      dogsApi.mine,
      peopleApi.read,
      friendsApi.list,
      walksApi.read,
      accountDataApi.dogsAtStake,
      ...NEARBY,
    ],
  },
  health: { byId: [healthApi.list], all: [] },
  invite: { all: [invitesApi.mine, carersApi.list] },
  friendship: {
    all: [
      friendsApi.list,
      chatApi.list,
      chatApi.read,
      peopleApi.read,
      peopleApi.acquaintance,
      ...INBOX,
    ],
  },
  conversation: { byId: [chatApi.read, chatApi.messages], all: [chatApi.list, ...INBOX] },
  walk: { byId: [walksApi.read], all: [walksApi.mine, walksApi.nearby] },
  business: {
    byId: [
      businessesApi.read,
      businessesApi.statistics,
      reviewsApi.list,
      billingApi.read,
      announcementsApi.list,
    ],
    all: [...LISTINGS, reviewsApi.mine],
  },
  review: { all: [reviewsApi.list, reviewsApi.mine, businessesApi.read, ...LISTINGS] },
};

/** Strangers change these unannounced, so they are fetched again whenever they come into view. */
const PUBLIC_READS: Endpoint[] = [
  ...NEARBY,
  ...LISTINGS,
  favouritesApi.list,
  passesApi.list,
  dogsApi.read,
  peopleApi.read,
  friendsApi.list,
  walksApi.nearby,
  walksApi.read,
  businessesApi.read,
  reviewsApi.list,
  reviewsApi.mine,
];

export function isPublicRead([path]: QueryKey): boolean {
  return PUBLIC_READS.some((read) => read.path === path);
}

/** Their contents, order or distances depend on the user's area. */
export const AREA_BOUND_READS = [...PUBLIC_READS, walksApi.mine];

function queriesShowing(subject: Subject, id?: string): Query[] {
  // A later server may know more subjects.
  const reads = OUTDATED_READS[subject] ?? 'everything';
  if (reads === 'everything') return changeableQueries();
  return [
    ...(reads.byId ?? []).flatMap((read) => queriesOf(read, id ? { params: { id } } : {})),
    ...reads.all.flatMap((read) => queriesOf(read)),
  ];
}

/** Without an id, any record of that subject may have changed. */
export function noteChanges(...changes: { subject: Subject; id?: string | undefined }[]): void {
  void refreshQueries(changes.flatMap(({ subject, id }) => queriesShowing(subject, id)));
}
