import { randomUUID } from 'node:crypto';
import { carers } from '../src/db/schema/carers';
import { messages } from '../src/db/schema/chat';
import { healthEntries } from '../src/db/schema/health';
import { setPhotos } from '../src/services/photos/attachments';
import {
  BERLIN,
  DOG_DETAILS,
  addDog,
  ok,
  uploadPhoto,
  type TestServer,
  type TestUser,
} from './harness';
import { addWalk } from './walks';

/** Every text that the user writes holds this, so a scan can find it. */
export const MARK = 'Zebedee';

function addListing(owner: TestUser, fields: object) {
  const listing = { category: 'vet', address: 'Berlin', phone: '+4930901820', ...BERLIN };
  return ok(owner.post('/businesses', { ...listing, ...fields }));
}

/** An account that has used every feature, and the people around it. */
export async function addFullAccount(server: TestServer) {
  const { db, clock } = server;
  const user = await server.signUp({ name: MARK });
  const friend = await server.signUp({ name: 'Friend' });
  const carer = await server.signUp({ name: 'Carer' });
  const rival = await server.signUp({ name: 'Rival' });
  const photos = {
    avatar: await uploadPhoto(user),
    dog: await uploadPhoto(user),
    listing: await uploadPhoto(user),
    chat: await uploadPhoto(user),
    fromCarer: await uploadPhoto(carer),
  };
  const unusedPhoto = await uploadPhoto(user);
  const friendsPhoto = await uploadPhoto(friend);
  await ok(user.patch('/me', { avatarUrl: photos.avatar }));

  const dog = await addDog(user, { name: `${MARK} dog`, photoUrls: [photos.dog], ...DOG_DETAILS });
  const friendsDog = await addDog(friend, { name: 'Pip', photoUrls: [friendsPhoto] });
  const carersDog = await addDog(carer, { name: 'Bo' });
  const rivalsDog = await addDog(rival);
  await server.addCoCarer(dog.id, carer);
  await server.addCoCarer(carersDog.id, user);
  await ok(carer.patch(`/dogs/${dog.id}`, { photoUrls: [photos.dog, photos.fromCarer] }));
  const invite = { dogId: friendsDog.id, invitedPhone: user.phone, invitedAt: clock.now() };
  await db.insert(carers).values({ ...invite, status: 'pending' });
  const visit = { type: 'visit', date: '2024-02-29', createdBy: user.id, createdAt: clock.now() };
  await db.insert(healthEntries).values([
    { ...visit, dogId: dog.id, title: `${MARK} check-up` },
    { ...visit, dogId: carersDog.id, title: 'Limp' },
  ]);
  await ok(user.put(`/favourites/${friendsDog.id}`));
  await ok(friend.put(`/favourites/${dog.id}`));

  const request = await ok(
    user.post('/friendships', { viaDogId: friendsDog.id, fromDogId: dog.id, reason: 'play' }),
  );
  const { conversationId } = await ok(friend.post(`/friendships/${request.id}/accept`));
  const messageId = randomUUID();
  const inThread = { conversationId, sentAt: clock.now() };
  await db.insert(messages).values([
    { ...inThread, seq: 1, senderId: user.id, id: messageId, text: `"${MARK}" says\nhello 🐕` },
    { ...inThread, seq: 2, senderId: friend.id, text: 'Hello back' },
  ]);
  await setPhotos(db, user.id, { type: 'message', id: messageId }, [photos.chat]);

  const walk = await addWalk(server, user, {
    title: `${MARK} walk`,
    areaLabel: `${MARK} gate`,
    isOpen: true,
    inviteeIds: [friend.id],
    dogIds: [dog.id],
  });
  await ok(carer.post(`/walks/${walk.id}/join`, { dogIds: [dog.id] }));
  await ok(rival.post(`/walks/${walk.id}/join`));
  const friendsPoint = { areaLat: 52.518642, areaLng: 13.397531 };
  const friendsWalk = await addWalk(server, friend, { ...friendsPoint, inviteeIds: [user.id] });
  await ok(user.post(`/walks/${friendsWalk.id}/join`, { dogIds: [dog.id] }));
  await addWalk(server, friend, {
    title: 'Unanswered',
    areaLabel: 'Secret bench',
    inviteeIds: [user.id],
  });

  const listing = await addListing(user, { name: `${MARK} vets`, photoUrls: [photos.listing] });
  const friendsListing = await addListing(friend, { name: 'Paws' });
  const review = (author, { id }, stars, text) =>
    ok(author.put(`/businesses/${id}/review`, { stars, text }));
  const ownReview = await review(user, friendsListing, 1, `${MARK} review`);
  await review(carer, friendsListing, 5, 'Great');
  const received = await review(friend, listing, 4, 'Good');
  await ok(user.put(`/reviews/${received.id}/reply`, { reply: `${MARK} reply` }));
  await ok(user.put(`/businesses/${listing.id}/subscription`, { subscriptionStatus: 'active' }));
  const news = { text: `${MARK} news`, radiusKm: 10 };
  await ok(user.post(`/businesses/${listing.id}/announcements`, news));

  const targets = {
    user: user.id,
    dog: dog.id,
    message: messageId,
    walk: walk.id,
    business: listing.id,
    review: ownReview.id,
  };
  for (const [targetType, targetId] of Object.entries(targets)) {
    await ok(friend.post('/reports', { targetType, targetId, reason: `About ${MARK}` }));
  }
  await ok(user.post('/reports', { targetType: 'dog', targetId: rivalsDog.id, reason: MARK }));
  await ok(user.put(`/blocks/${rival.id}`));
  await server.runJobs();

  return {
    ...{ user, friend, carer, rival, dog, friendsDog, carersDog, conversationId, messageId },
    ...{ walk, friendsWalk, friendsPoint, listing, friendsListing },
    ...{ photos, unusedPhoto, friendsPhoto },
  };
}
