import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { addDog, ok, startTestServer, uploadPhoto } from '../../../test/harness';
import { connect } from '../../../test/socket';

const server = await startTestServer();
afterAll(server.close);

async function chat() {
  const [a, b] = [
    await server.signUp({ name: 'Owner A' }),
    await server.signUp({ name: 'Owner B' }),
  ];
  const { conversationId: id, friendshipId } = await server.befriend(a, b);
  return {
    a,
    b,
    id,
    friendshipId,
    socketA: await connect(server, a),
    socketB: await connect(server, b),
  };
}
const textsIn = async (user, id) =>
  (await ok(user.get(`/conversations/${id}/messages`))).items.map(({ text }) => text);
const take = async (socket, count) => {
  const messages = [];
  while (messages.length < count) messages.push((await socket.next('message:new')).message);
  return messages;
};

it('delivers a committed message to both members, with an inbox item for the recipient', async () => {
  const { a, b, id, socketA, socketB } = await chat();
  const sent = socketA.say(id, ' Park at six? ');
  const { message } = await socketA.next('message:new');

  expect(message).toMatchObject({
    id: sent.id,
    seq: 1,
    senderId: a.id,
    text: 'Park at six?',
    readAt: null,
  });
  expect((await socketB.next('message:new')).message).toEqual(message);
  expect((await socketB.next('notification:new')).notification).toMatchObject({
    title: 'Owner A',
    body: 'Park at six?',
    subjectId: id,
  });
  expect((await ok(b.get('/conversations'))).items).toMatchObject([
    { id, person: { id: a.id }, isOpen: true, unreadCount: 1, lastMessage: message },
  ]);
});

it('makes one message of a resend, and acknowledges it again', async () => {
  const { a, b, id, socketA, socketB } = await chat();
  const sent = socketA.say(id, 'Once');
  const secondSocket = await connect(server, a);
  secondSocket.send(sent);
  expect((await secondSocket.next('message:new')).message).toMatchObject({ id: sent.id, seq: 1 });

  socketB.send(sent);
  expect(await socketB.next('error')).toMatchObject({ id: sent.id, code: 'conflict' });
  expect(await textsIn(b, id)).toEqual(['Once']);
  expect(socketB.frames.filter(({ type }) => type === 'message:new')).toHaveLength(1);
});

it('numbers crossing messages without gaps, delivers them in order and pages back through them', async () => {
  const { b, id, socketA, socketB } = await chat();
  for (let index = 0; index < 6; index++)
    [socketA, socketB].forEach((socket) => socket.say(id, `${index}`));
  const received = await take(socketB, 12);
  expect(received.map(({ seq }) => seq)).toEqual(received.map((_, index) => index + 1));

  const first = await ok(b.get(`/conversations/${id}/messages?limit=7`));
  const second = await ok(
    b.get(`/conversations/${id}/messages?limit=7&cursor=${first.nextCursor}`),
  );
  expect([...first.items, ...second.items].reverse()).toEqual(received);
  expect(second.nextCursor).toBeNull();
});

it('marks only what was seen as read, and clears the badges with the last of it', async () => {
  const { a, b, id, socketA, socketB } = await chat();
  ['One', 'Two'].forEach((text) => socketA.say(id, text));
  await take(socketB, 2);
  expect(await ok(b.get('/me/unread'))).toEqual({ messages: 2, friendRequests: 0, inbox: 1 });

  socketB.send({ type: 'message:read', conversationId: id, upToSeq: 1 });
  expect(await socketA.next('message:read')).toMatchObject({ readerId: b.id, upToSeq: 1 });
  const { items } = await ok(a.get(`/conversations/${id}/messages`));
  expect(items.map(({ readAt }) => readAt !== null)).toEqual([false, true]);
  expect(await ok(b.get('/me/unread'))).toMatchObject({ messages: 1, inbox: 1 });

  socketB.send({ type: 'message:read', conversationId: id, upToSeq: 99 });
  expect((await socketA.next('message:read')).upToSeq).toBe(2);
  expect(await ok(b.get('/me/unread'))).toMatchObject({ messages: 0, inbox: 0 });
});

it('leaves unread the older messages that were not seen', async () => {
  const { a, b, id, socketA, socketB } = await chat();
  ['One', 'Two', 'Three'].forEach((text) => socketA.say(id, text));
  await take(socketB, 3);

  socketB.send({ type: 'message:read', conversationId: id, fromSeq: 2, upToSeq: 3 });
  expect(await socketA.next('message:read')).toMatchObject({ fromSeq: 2, upToSeq: 3 });
  const { items } = await ok(a.get(`/conversations/${id}/messages`));
  expect(items.map(({ readAt }) => readAt !== null)).toEqual([true, true, false]);
  expect(await ok(b.get('/me/unread'))).toMatchObject({ messages: 1, inbox: 0 });
});

it('stops an open socket sending after an unfriending, and keeps the history', async () => {
  const { a, b, id, friendshipId, socketB } = await chat();
  socketB.say(id, 'Before');
  await socketB.next('message:new');
  await ok(a.post(`/friendships/${friendshipId}/cancel`));
  expect(await socketB.next('friendship:changed')).toMatchObject({ userId: a.id, link: null });

  const sent = socketB.say(id, 'After');
  expect(await socketB.next('error')).toMatchObject({ id: sent.id, code: 'forbidden' });
  expect(await textsIn(b, id)).toEqual(['Before']);
  expect((await ok(b.get(`/conversations/${id}`))).isOpen).toBe(false);
});

it('closes the thread for both after a block, while what was received can be reported', async () => {
  const { a, b, id, socketA, socketB } = await chat();
  const sent = socketA.say(id, 'Rude');
  await socketB.next('message:new');
  await ok(a.put(`/blocks/${b.id}`));

  for (const [user, socket] of [
    [a, socketA],
    [b, socketB],
  ] as const) {
    socket.say(id, 'After');
    expect((await socket.next('error')).code).toBe('not_found');
    expect((await ok(user.get('/conversations'))).items).toEqual([]);
    expect(await ok(user.get('/me/unread'))).toMatchObject({ messages: 0, inbox: 0 });
  }
  await ok(b.post('/reports', { targetType: 'message', targetId: sent.id, reason: 'Rude' }));
});

it('keeps a thread and its photos from a third user', async () => {
  const { a, id, socketA, socketB } = await chat();
  const third = await server.signUp();
  const [thirdSocket, photoUrl] = [await connect(server, third), await uploadPhoto(a)];
  socketA.say(id, '', { photoUrl });
  const { message } = await socketB.next('message:new');
  expect((await server.guest.get(message.photoUrl)).status).toBe(200);
  expect((await third.get(photoUrl)).status).toBe(404);

  for (const path of ['', '/messages']) {
    const missing = await third.get(`/conversations/${randomUUID()}${path}`);
    expect(await third.get(`/conversations/${id}${path}`)).toMatchObject({
      status: 404,
      body: missing.body,
    });
  }
  expect(
    (await third.post('/reports', { targetType: 'message', targetId: message.id, reason: 'x' }))
      .status,
  ).toBe(404);
  thirdSocket.say(id, 'Hello');
  thirdSocket.send({ type: 'message:read', conversationId: id });
  await thirdSocket.next('error');
  await thirdSocket.next('error');
  expect(thirdSocket.frames.map(({ type, code }) => code ?? type)).toEqual([
    'ready',
    'not_found',
    'not_found',
  ]);

  socketB.say(id, '', { photoUrl });
  expect((await socketB.next('error')).code).toBe('photo_unavailable');
  server.clock.advance({ hours: 1 });
  expect((await server.guest.get(message.photoUrl)).status).toBe(404);
});

it('takes 2,000 code points, and refuses more, nothing and what cannot be stored', async () => {
  const { b, id, socketA } = await chat();
  for (const text of ['🐕'.repeat(2001), '  ', 'a\0b']) {
    const sent = socketA.say(id, text);
    expect(await socketA.next('error')).toMatchObject({ id: sent.id, code: 'invalid' });
  }
  socketA.say(id, '🐕'.repeat(2000));
  await socketA.next('message:new');
  expect(await textsIn(b, id)).toEqual(['🐕'.repeat(2000)]);
});

it('keeps messages and friendships live for someone who has muted them', async () => {
  const { b, id, socketA, socketB } = await chat();
  await ok(b.patch('/me', { mutedTopics: ['messages', 'friends'] }));
  const stranger = await server.signUp();
  await ok(stranger.post('/friendships', { viaDogId: (await addDog(b)).id }));
  socketA.say(id, 'Hello');

  expect(await socketB.next('friendship:changed')).toMatchObject({
    userId: stranger.id,
    link: { state: 'incoming' },
  });
  await socketB.next('message:new');
  expect(await ok(b.get('/me/unread'))).toEqual({ messages: 1, friendRequests: 1, inbox: 0 });
});
