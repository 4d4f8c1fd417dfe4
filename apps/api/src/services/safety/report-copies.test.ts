import { existsSync } from 'node:fs';
import { parsePhotoUrl } from '@dos/core/photos';
import { afterAll, expect, it } from 'vitest';
import { LISTING, addListing, reportSubscription } from '../../../test/businesses';
import { BERLIN, addDog, ok, startTestServer, uploadPhoto } from '../../../test/harness';
import { addWalk } from '../../../test/walks';
import { authenticate } from '../../access/viewer';
import { sendMessage } from '../chat/messages';
import { listOpenReports } from './moderation/open-reports';
import { reinstateDog, removeReportedContent } from './moderation/remove-content';
import { tendSafetyRecords } from './upkeep';

const server = await startTestServer();
afterAll(server.close);

const signUpTwo = async () => [await server.signUp(), await server.signUp()];
const isOnDisk = (url) =>
  existsSync(server.context.mediaStore.pathOf(parsePhotoUrl(url).id, 'full'));
const stored = async (id) => (await listOpenReports(server.db, id))[0];

async function report(reporter, targetType, targetId) {
  const id = crypto.randomUUID();
  await ok(reporter.post('/reports', { id, targetType, targetId, reason: 'Abuse' }));
  return stored(id);
}

async function longChat() {
  const [victim, author] = await signUpTwo();
  const { conversationId } = await server.befriend(victim, author);
  const photoUrl = await uploadPhoto(author);
  for (let seq = 1; seq <= 22; seq++) {
    const viewer = await authenticate(server.db, (seq === 21 ? victim : author).token);
    const message = { conversationId, text: `No. ${seq}`, ...(seq === 5 && { photoUrl }) };
    server.clock.advance({ seconds: 1 });
    await sendMessage(server.context, viewer, message);
  }
  return { victim, author, conversationId, photoUrl };
}

it("copies a chat's last 20 messages with their photos, for 30 days after a deletion", async () => {
  const { victim, author, conversationId, photoUrl } = await longChat();
  const inbox = await ok(author.get('/notifications'));
  const { id, authorId, copy } = await report(victim, 'conversation', conversationId);
  expect(authorId).toBe(author.id);
  expect(copy.flatMap(({ words }) => words)).toEqual(
    Array.from({ length: 20 }, (_, index) => `No. ${index + 3}`),
  );
  expect([copy[2].photoUrls, copy[18].authorId]).toEqual([[photoUrl], victim.id]);
  expect(await ok(author.get('/notifications'))).toEqual(inbox);

  await ok(author.delete('/me', { confirm: 'DELETE' }));
  await server.runJobs();
  expect([(await stored(id)).copy, isOnDisk(photoUrl)]).toEqual([copy, true]);
  server.clock.advance({ days: 30, hours: 1 });
  await tendSafetyRecords(server.context);
  expect([await stored(id), isOnDisk(photoUrl)]).toEqual([undefined, false]);
});

it('lets either side of a block report the chat, and removes only what was copied', async () => {
  const { victim, author, conversationId } = await longChat();
  await ok(author.put(`/blocks/${victim.id}`));
  expect((await ok(victim.get('/me/closed-chats'))).items).toEqual([
    { id: conversationId, lastMessageAt: server.clock.now().toISOString() },
  ]);
  expect((await ok(author.get('/me/closed-chats'))).items).toEqual([]);
  expect((await report(author, 'user', victim.id)).copy).toHaveLength(21);
  const counterReport = await report(author, 'conversation', conversationId);

  await removeReportedContent(server.context, await report(victim, 'conversation', conversationId));
  expect(await stored(counterReport.id)).toMatchObject({ authorId: victim.id });
  await ok(author.delete(`/blocks/${victim.id}`));
  const { items } = await ok(victim.get(`/conversations/${conversationId}/messages?limit=50`));
  const left = items.map(({ text }) => text).filter((text) => !text.startsWith('Removed'));
  expect(left).toEqual(['No. 21', 'No. 2', 'No. 1']);
});

it('takes a report from someone met on a walk, and of what a block has just hidden', async () => {
  const [host, walker] = await signUpTwo();
  const dog = await addDog(host);
  await ok(walker.post(`/walks/${(await addWalk(server, host, { isOpen: true })).id}/join`));
  await ok(walker.put(`/blocks/${host.id}`));
  expect((await report(host, 'user', walker.id)).authorId).toBe(walker.id);
  expect((await report(walker, 'dog', dog.id)).authorId).toBe(host.id);
});

it("names a reply's author, and removes the reply alone", async () => {
  const [reviewer, owner] = await signUpTwo();
  const path = `/businesses/${(await addListing(owner, BERLIN)).id}`;
  const review = await ok(reviewer.put(`${path}/review`, { stars: 2, text: 'Late' }));
  await ok(owner.put(`/reviews/${review.id}/reply`, { reply: 'Get lost' }));
  const ofReview = await report(owner, 'review', review.id);
  const ofReply = await report(reviewer, 'reply', review.id);
  expect(ofReview).toMatchObject({ authorId: reviewer.id, copy: [{ words: ['Late'] }] });
  expect(ofReply).toMatchObject({ authorId: owner.id, copy: [{ words: ['Get lost'] }] });

  await removeReportedContent(server.context, ofReply);
  expect((await ok(owner.get(`${path}/reviews`))).items).toMatchObject([
    { text: 'Late', reply: null },
  ]);
  expect(await stored(ofReview.id)).toBeDefined();
});

it("copies a listing's address, and the announcements that the reporter was sent", async () => {
  const [reporter, owner] = await signUpTwo();
  const { id } = await addListing(owner, BERLIN);
  await ok(reportSubscription(owner, id, 'active'));
  await ok(owner.post(`/businesses/${id}/announcements`, { text: 'Puppies, no questions asked' }));
  await server.runJobs();
  const [{ words }] = (await report(reporter, 'business', id)).copy;
  expect(words).toEqual(expect.arrayContaining([LISTING.address, 'Puppies, no questions asked']));
});

it('keeps a removed dog hidden and tells its owner, whatever they have muted', async () => {
  const [reporter, owner] = await signUpTwo();
  await ok(owner.patch('/me', { mutedTopics: ['account'] }));
  const dog = await addDog(owner, { notes: 'For sale' });
  const path = `/dogs/${dog.id}`;
  const { id } = await report(reporter, 'dog', dog.id);
  await ok(owner.patch(path, { notes: 'Nothing to see' }));
  expect((await stored(id)).copy[0].words).toContain('For sale');
  await removeReportedContent(server.context, await stored(id));

  expect((await owner.patch(path, { isHidden: false })).status).toBe(403);
  expect((await owner.post('/dogs', { ...dog, isHidden: false })).status).toBe(403);
  expect(await ok(owner.patch(path, { name: 'Max' }))).toMatchObject({ isRemoved: true });
  expect((await reporter.get(path)).status).toBe(404);
  expect((await ok(owner.get('/notifications'))).items).toMatchObject([
    { title: "Rex's profile was removed", subjectId: dog.id },
  ]);

  expect(await reinstateDog(server.context, dog.id)).toBe(true);
  expect((await reporter.get(path)).status).toBe(404);
  await ok(owner.patch(path, { isHidden: false }));
  expect(await reinstateDog(server.context, dog.id)).toBe(false);
});

it('outlasts its author and its reporter', async () => {
  const [reporter, owner] = await signUpTwo();
  const { id } = await report(reporter, 'dog', (await addDog(owner, { notes: 'For sale' })).id);
  for (const user of [owner, reporter]) await ok(user.delete('/me', { confirm: 'DELETE' }));
  await server.runJobs();

  expect(await stored(id)).toMatchObject({
    reporterId: null,
    authorId: owner.id,
    copy: [{ words: ['Rex', 'For sale'] }],
  });
});
