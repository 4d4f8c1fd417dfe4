import { accountDataApi } from '@dos/core/api/account/data';
import { announcementsApi } from '@dos/core/api/businesses/announcements';
import { billingApi } from '@dos/core/api/businesses/billing';
import { businessesApi } from '@dos/core/api/businesses/listings';
import { reviewsApi } from '@dos/core/api/businesses/reviews';
import { carersApi, invitesApi } from '@dos/core/api/carers';
import { chatApi } from '@dos/core/api/chat';
import { dogsApi } from '@dos/core/api/dogs';
import { friendsApi } from '@dos/core/api/friends/friendships';
import { peopleApi } from '@dos/core/api/friends/people';
import { inboxApi } from '@dos/core/api/inbox';
import { favouritesApi, nearbyApi, passesApi } from '@dos/core/api/nearby';
import { placesApi } from '@dos/core/api/places';
import { safetyApi } from '@dos/core/api/safety';
import { walksApi } from '@dos/core/api/walks';
import { photoUrl } from '@dos/core/photos';
import { cellOf } from '@dos/core/places/grid';
import { entryOf, rex, serveRecord } from './health';
import { neighbour, pageOf } from './neighbours';
import { account, server } from './phone';

// Texts are empty and counts are zero wherever they can be: a phone crashes on either outside Text.
const THEN = account.createdAt;
const SOON = '2099-01-01T10:00:00.000Z';
const photo = (number) => photoUrl({ id: neighbour(number).id, thumbhash: '3OcRJYB4d3h_iIe-Eg' });

export const ownDog = { ...rex, isShared: true, photoUrls: [photo(1), photo(2)] };
export const luna = neighbour(1, 'Luna', { photoUrls: [photo(3)], temperament: ['playful'] });
const milo = neighbour(2, 'Milo');
const friend = luna.owner;
const cell = cellOf({ lat: luna.approxLat, lng: luna.approxLng });

const message = (seq, senderId, content) => ({
  id: `message-${seq}`,
  conversationId: 'chat',
  seq,
  senderId,
  text: '',
  photoUrl: null,
  sentAt: THEN,
  readAt: null,
  ...content,
});
const messages = [
  message(2, account.id, { photoUrl: `${photo(4)}?signature=1` }),
  message(1, friend.id, { text: 'Park at six?' }),
];
const conversation = {
  id: 'chat',
  memberIds: [account.id, friend.id],
  person: friend,
  isOpen: true,
  lastMessageAt: THEN,
  lastMessage: messages[0],
  unreadCount: 0,
};
const friendship = {
  id: 'friendship',
  fromUserId: account.id,
  toUserId: friend.id,
  viaDogId: null,
  viaDogName: null,
  status: 'accepted',
  conversationId: conversation.id,
  person: friend,
};

const participant = (person, dogs) => ({
  userId: person.id,
  person,
  status: 'going',
  dogIds: dogs.map(({ id }) => id),
  dogs: dogs.map(({ id, name }) => ({ id, name, photoUrl: null })),
  friendship: null,
});
export const walk = {
  id: 'walk',
  organizerId: friend.id,
  organizer: friend,
  title: 'River loop',
  startAt: SOON,
  durationMin: 45,
  isOpen: true,
  status: 'planned',
  areaLat: 51.5,
  areaLng: -0.12,
  areaName: 'London',
  distanceKm: 0,
  goingCount: 2,
  myStatus: 'going',
  areaLabel: 'North gate',
  participants: [participant(friend, [luna]), participant(account, [])],
};

const subscription = { subscriptionStatus: 'active', isSubscribed: true, graceEndsAt: null };
const salon = {
  id: 'salon',
  name: 'Suds & Snouts',
  category: 'groomer',
  address: '14 Market Street',
  lat: 51.5,
  lng: -0.12,
  phone: '+442079460000',
  phoneLabel: '+44 20 7946 0000',
  hours: '',
  description: '',
  photoUrls: [],
  ratingAvg: 0,
  ratingCount: 0,
  distanceKm: 0,
  isMine: false,
  myReview: null,
};
export const ownListing = {
  ...salon,
  ...subscription,
  id: 'kennels',
  name: 'Hilltop Kennels',
  photoUrls: [photo(5)],
  isMine: true,
  ownerId: account.id,
};
export const review = {
  id: 'review',
  businessId: ownListing.id,
  authorId: friend.id,
  author: friend,
  stars: 4,
  text: '',
  reply: null,
  createdAt: THEN,
};

const byId =
  (...records) =>
  ({ path }) =>
    records.find(({ id }) => path.endsWith(id));

const ANSWERS = [
  [dogsApi.mine, pageOf(ownDog)],
  [dogsApi.read, byId(ownDog, luna, milo)],
  [nearbyApi.dogs, pageOf(luna, milo)],
  [nearbyApi.counts, pageOf({ radiusKm: 1, count: 0 }, { radiusKm: 3, count: 2 })],
  [nearbyApi.cells, pageOf({ cell, distanceKm: 2, count: 2, photoUrl: null })],
  [favouritesApi.list, pageOf({ ...milo, isFavourite: true })],
  [placesApi.tile, { towns: [], settled: [] }],
  [friendsApi.list, pageOf(friendship)],
  [chatApi.list, pageOf(conversation)],
  [chatApi.read, conversation],
  [chatApi.messages, pageOf(...messages)],
  [passesApi.list, pageOf(milo)],
  [peopleApi.read, { ...friend, dogs: [luna], friendship: null }],
  [walksApi.mine, pageOf(walk)],
  [walksApi.nearby, pageOf({ ...walk, myStatus: null })],
  [walksApi.read, walk],
  [businessesApi.search, pageOf(salon)],
  [businessesApi.countTap, undefined],
  [businessesApi.mine, pageOf(ownListing)],
  [businessesApi.read, byId(salon, ownListing)],
  [
    businessesApi.statistics,
    pageOf({ day: '2027-01-01', views: 1234, callTaps: 0, announcementReach: 0 }),
  ],
  [billingApi.read, subscription],
  [reviewsApi.list, pageOf(review)],
  [reviewsApi.mine, pageOf({ ...review, businessName: salon.name, isListed: true })],
  [
    announcementsApi.list,
    pageOf({ id: 'news', businessId: 'kennels', text: 'Open Sundays', radiusKm: 5, sentAt: THEN }),
  ],
  [
    carersApi.list,
    pageOf(
      { id: 'a', role: 'owner', status: 'active', person: account },
      { id: 'b', role: 'cocarer', status: 'active', person: friend },
      {
        id: 'c',
        role: 'cocarer',
        status: 'pending',
        invitedPhone: '+447700900002',
        expiresAt: SOON,
      },
    ),
  ],
  [
    invitesApi.mine,
    pageOf({
      id: 'invite',
      dogName: 'Milo',
      dogPhotoUrl: null,
      owner: milo.owner,
      expiresAt: SOON,
    }),
  ],
  [
    inboxApi.list,
    pageOf({
      id: 'item',
      topic: 'walks',
      title: 'River loop',
      body: '',
      subjectType: 'walk',
      subjectId: walk.id,
      createdAt: THEN,
      readAt: null,
    }),
  ],
  [safetyApi.blocked, pageOf(neighbour(3).owner)],
  [
    accountDataApi.latestExport,
    { id: 'export', status: 'ready', requestedAt: THEN, expiresAt: SOON, url: '/exports/1' },
  ],
  [accountDataApi.dogsAtStake, pageOf({ id: rex.id, name: rex.name, coCarers: [friend] })],
];

/** Serves an account that has at least one of everything. */
export function serveBusyAccount() {
  serveRecord(entryOf('Rabies', { nextDueDate: '2099-03-01' }));
  for (const [endpoint, answer] of ANSWERS) server.on(endpoint, answer);
}
