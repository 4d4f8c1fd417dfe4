import { randomUUID } from 'node:crypto';
import { authenticate } from '../src/access/viewer';
import { sendMessage } from '../src/services/chat/messages';
import { LISTING, addListing, reportSubscription } from './businesses';
import { BERLIN, DOG, addDog, newPhone, ok } from './harness';
import { addWalk, walkFields } from './walks';

/** One of every kind of record, all the owner's, and a user in each relation to them. */
export async function createWorld(server) {
  const [owner, coCarer, friend, blocked, stranger, asker] = await Promise.all(
    Array.from({ length: 6 }, () => server.signUp()),
  );
  const dog = await addDog(owner);
  await server.addCoCarer(dog.id, coCarer);
  const [, carer] = (await ok(owner.get(`/dogs/${dog.id}/carers`))).items;
  const invite = await ok(owner.post(`/dogs/${dog.id}/carers`, { phone: friend.phone }));
  const entry = await ok(
    owner.post(`/dogs/${dog.id}/health`, {
      type: 'visit',
      date: '2024-02-29',
      title: 'Private ailment',
    }),
  );
  const { conversationId, friendshipId } = await server.befriend(owner, friend);
  const request = await ok(asker.post('/friendships', { viaDogId: dog.id }));
  const viewer = await authenticate(server.db, owner.token);
  await sendMessage(server.context, viewer, { conversationId, text: 'Private words' });
  const walk = await addWalk(server, owner, { inviteeIds: [friend.id] });
  const openWalk = await addWalk(server, owner, { isOpen: true });
  const listing = await addListing(owner, BERLIN);
  await ok(reportSubscription(owner, listing.id, 'active'));
  const review = await ok(asker.put(`/businesses/${listing.id}/review`, { stars: 4 }));
  await ok(blocked.put(`/favourites/${dog.id}`));
  await ok(owner.put(`/blocks/${blocked.id}`));
  const [notification] = (await ok(owner.get('/notifications'))).items;

  const ofDog = `/dogs/${dog.id}`;
  const ofListing = `/businesses/${listing.id}`;
  const id = randomUUID();
  /** A valid request for each operation, as its URL and body. Those left out take neither. */
  const requests = {
    'POST /auth/code': ['/auth/code', { phone: newPhone() }],
    'POST /auth/verify': ['/auth/verify', { phone: newPhone(), code: '000000' }],
    'PATCH /me': [
      '/me',
      {
        displayName: 'Sam',
        approxLat: 52.5,
        approxLng: 13.4,
        avatarUrl: null,
        mutedTopics: ['walks'],
      },
    ],
    'DELETE /me': ['/me', { confirm: 'DELETE' }],
    'PUT /me/visiting': ['/me/visiting', { approxLat: 48.86, approxLng: 2.35 }],
    'PUT /me/device': ['/me/device', { platform: 'ios', token: 'device' }],
    'POST /notifications/read': ['/notifications/read', { upToId: notification.id }],
    'GET /places': ['/places?q=berlin'],
    'GET /places/map': ['/places/map'],
    'GET /places/nearest': ['/places/nearest?cell=495091340'],
    'GET /places/tiles/{zoom}/{x}/{y}': ['/places/tiles/4/8/5'],
    'POST /geocode': ['/geocode', { address: 'Berlin, Germany', near: BERLIN }],
    'POST /saves/{id}/close': [`/saves/${id}/close`],
    'POST /dogs': [
      '/dogs',
      { ...DOG, temperament: ['calm'], photoUrls: [], coverFocus: { x: 0, y: 1 } },
    ],
    'GET /dogs/{id}': [ofDog],
    'PATCH /dogs/{id}': [ofDog, { notes: 'Edited' }],
    'DELETE /dogs/{id}': [ofDog],
    'PUT /passes/{dogId}': [`/passes/${dog.id}`],
    'DELETE /passes/{dogId}': [`/passes/${dog.id}`],
    'PUT /favourites/{dogId}': [`/favourites/${dog.id}`],
    'DELETE /favourites/{dogId}': [`/favourites/${dog.id}`],
    'GET /dogs/{id}/health': [`${ofDog}/health`],
    'POST /dogs/{id}/health': [
      `${ofDog}/health`,
      { id, type: 'visit', date: '2024-03-01', title: 'Check-up', nextDueDate: '2025-03-01' },
    ],
    'PATCH /dogs/{id}/health/{entryId}': [`${ofDog}/health/${entry.id}`, { vet: 'Park Vets' }],
    'DELETE /dogs/{id}/health/{entryId}': [`${ofDog}/health/${entry.id}`],
    'GET /dogs/{id}/carers': [`${ofDog}/carers`],
    'POST /dogs/{id}/carers': [`${ofDog}/carers`, { id, phone: newPhone() }],
    'DELETE /dogs/{id}/carers/{carerId}': [`${ofDog}/carers/${invite.id}`],
    'POST /dogs/{id}/transfer': [`${ofDog}/transfer`, { carerId: carer.id }],
    'POST /invites/{id}/accept': [`/invites/${invite.id}/accept`],
    'POST /invites/{id}/decline': [`/invites/${invite.id}/decline`],
    'GET /people/{id}': [`/people/${owner.id}`],
    'GET /people/{id}/acquaintance': [`/people/${owner.id}/acquaintance`],
    'POST /friendships': ['/friendships', { viaDogId: dog.id, reason: 'play' }],
    'POST /friendships/{id}/accept': [`/friendships/${request.id}/accept`],
    'POST /friendships/{id}/decline': [`/friendships/${request.id}/decline`],
    'POST /friendships/{id}/cancel': [`/friendships/${friendshipId}/cancel`],
    'PUT /blocks/{userId}': [`/blocks/${asker.id}`],
    'DELETE /blocks/{userId}': [`/blocks/${asker.id}`],
    'POST /reports': ['/reports', { targetType: 'dog', targetId: dog.id, reason: 'Spam' }],
    'GET /conversations/{id}': [`/conversations/${conversationId}`],
    'GET /conversations/{id}/messages': [`/conversations/${conversationId}/messages`],
    'POST /walks': ['/walks', walkFields(server, { inviteeIds: [], dogIds: [] })],
    'GET /walks/{id}': [`/walks/${walk.id}`],
    'POST /walks/{id}/join': [`/walks/${openWalk.id}/join`, { dogIds: [] }],
    'POST /walks/{id}/leave': [`/walks/${walk.id}/leave`],
    'DELETE /walks/{id}/participants/{userId}': [`/walks/${walk.id}/participants/${friend.id}`],
    'POST /walks/{id}/cancel': [`/walks/${walk.id}/cancel`],
    'POST /businesses': ['/businesses', { ...LISTING, ...BERLIN }],
    'GET /businesses/{id}': [ofListing],
    'PATCH /businesses/{id}': [ofListing, { hours: 'Always' }],
    'DELETE /businesses/{id}': [ofListing],
    'POST /businesses/{id}/taps': [`${ofListing}/taps`, { kind: 'view' }],
    'GET /businesses/{id}/statistics': [`${ofListing}/statistics`],
    'GET /businesses/{id}/reviews': [`${ofListing}/reviews`],
    'PUT /businesses/{id}/review': [`${ofListing}/review`, { stars: 5, text: 'Good' }],
    'DELETE /reviews/{id}': [`/reviews/${review.id}`],
    'PUT /reviews/{id}/reply': [`/reviews/${review.id}/reply`, { reply: 'Thanks' }],
    'GET /businesses/{id}/subscription': [`${ofListing}/subscription`],
    'PUT /businesses/{id}/subscription': [
      `${ofListing}/subscription`,
      { subscriptionStatus: 'past_due' },
    ],
    'GET /businesses/{id}/announcements': [`${ofListing}/announcements`],
    'POST /businesses/{id}/announcements': [
      `${ofListing}/announcements`,
      { text: 'News', radiusKm: 5 },
    ],
  };

  return {
    // The asker has asked to be friends and written a review.
    users: { signedOut: server.guest, stranger, blocked, friend, coCarer, owner, asker },
    requestFor(operation) {
      const [method, path] = operation.split(' ');
      const [url, payload] = requests[operation] ?? [path];
      return { method, url, payload };
    },
  };
}

/** Every operation that /openapi.json describes, by method and path. */
export async function describedOperations(server) {
  const { paths } = await ok(server.guest.get('/openapi.json'));
  return new Map(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        `${method.toUpperCase()} ${path}`,
        operation,
      ]),
    ),
  );
}
