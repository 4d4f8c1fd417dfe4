import { profileApi } from '@dos/core/api/account/profile';
import { chatApi } from '@dos/core/api/chat';
import { CLOSE_CODES } from '@dos/core/api/socket';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useAccountQuery } from '@/hooks/account/use-account';
import { useLiveUpdates } from '@/hooks/shell/use-live-updates';
import { serverSocket } from '@/lib/socket/socket';
import { useSession } from '@/stores/account/session';
import { FakeRefusal } from '@/test/fake-server';
import { acceptSocket, account, renderScreen, server, signIn } from '@/test/phone';
import { ThreadScreen } from './ThreadScreen';

const person = { id: 'friend', displayName: 'Owner B', avatarUrl: null };
const message = (seq, changes) => ({
  id: `message-${seq}`,
  conversationId: 'chat',
  seq,
  senderId: person.id,
  text: `Text ${seq}`,
  photoUrl: null,
  sentAt: '2027-01-01T10:00:00.000Z',
  readAt: null,
  ...changes,
});
const pageOf = (...items) => ({ items: items.reverse(), nextCursor: null });
const socket = () => server.sockets.at(-1);
const emit = (frame) => act(async () => socket().emit(frame));
const shown = () =>
  screen
    .queryAllByText(/^Text/)
    .map(({ props }) => props.children)
    .reverse();
const field = () => screen.getByLabelText('Write a message');
const sends = () => socket().sent.filter(({ type }) => type === 'message:send');
const pressSend = () =>
  act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));

function LiveThread(props) {
  useAccountQuery();
  useLiveUpdates();
  return <ThreadScreen {...props} />;
}

async function openThread() {
  await signIn();
  server.on(chatApi.read, {
    id: 'chat',
    memberIds: [],
    person,
    isOpen: true,
    lastMessageAt: null,
    lastMessage: null,
    unreadCount: 0,
  });
  server.on(chatApi.messages, pageOf(message(1)));
  renderScreen(LiveThread, { conversationId: 'chat' });
  await acceptSocket();
  await screen.findByText('Text 1');
}

it('keeps a message that arrives while an older reply is still on its way', async () => {
  await openThread();
  const reply = {};
  server.on(chatApi.messages, () => new Promise((resolve) => (reply.resolve = resolve)));
  await act(async () => socket().drop());
  await acceptSocket();
  await emit({ type: 'message:new', message: message(4) });
  server.on(chatApi.messages, pageOf(...[1, 2, 3, 4].map((seq) => message(seq))));
  await act(async () => reply.resolve(pageOf(message(1), message(2), message(3))));

  await waitFor(() => expect(shown()).toEqual(['Text 1', 'Text 2', 'Text 3', 'Text 4']));
});

it('marks as read only the messages that come into view', async () => {
  const all = [1, 2, 3, 4, 5].map((seq) => message(seq));
  const marks = () =>
    socket()
      .sent.filter(({ type }) => type === 'message:read')
      .map(({ fromSeq, upToSeq }) => [fromSeq, upToSeq]);
  const bringIntoView = (...seqs) =>
    fireEvent(screen.getByLabelText('Messages'), 'viewableItemsChanged', {
      viewableItems: seqs.map((seq) => ({ key: `message-${seq}` })),
    });
  await openThread();
  for (const next of all.slice(1)) await emit({ type: 'message:new', message: next });
  await screen.findByText('Text 5');
  expect(marks()).toEqual([]);

  bringIntoView(4, 3);
  expect(marks()).toEqual([[3, 4]]);
  await emit({
    type: 'message:read',
    conversationId: 'chat',
    readerId: account.id,
    fromSeq: 3,
    upToSeq: 4,
  });
  await emit({ type: 'message:new', message: message(6) });
  await screen.findByText('Text 6');
  expect(marks()).toEqual([[3, 4]]);

  bringIntoView(3, 2);
  expect(marks()).toEqual([
    [3, 4],
    [2, 3],
  ]);
});

it('fetches the thread again after a gap, and ignores a repeat', async () => {
  await openThread();
  server.on(chatApi.messages, pageOf(message(1), message(2), message(3)));
  await emit({ type: 'message:new', message: message(1) });
  await emit({ type: 'message:new', message: message(3) });
  await waitFor(() => expect(shown()).toEqual(['Text 1', 'Text 2', 'Text 3']));
});

it('keeps the text when the socket drops, resends it under the same id, and keeps what was added', async () => {
  await openThread();
  fireEvent.changeText(field(), 'Hello');
  await pressSend();
  const [first] = sends();
  expect(screen.getByRole('button', { name: 'Send' })).toBeBusy();
  await act(async () => socket().drop());
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText(/^No answer came/)).toBeOnTheScreen();

  await acceptSocket();
  await pressSend();
  expect(sends()).toEqual([{ ...first, ticket: expect.not.stringMatching(first.ticket) }]);
  fireEvent.changeText(field(), 'Hello and more');
  await emit({ type: 'message:new', message: message(2, { id: first.id, senderId: account.id }) });
  expect(field()).toHaveDisplayValue('and more');
});

it('counts text past the limit and neither cuts nor sends it', async () => {
  await openThread();
  fireEvent.changeText(field(), '🐕'.repeat(2001));
  expect(screen.getByText('2001 / 2000. Shorten the message to send it.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('returns to sign-in when the session has ended elsewhere', async () => {
  await openThread();
  server.on(profileApi.read, new FakeRefusal('unauthenticated'));
  await act(async () => socket().drop(CLOSE_CODES.unauthenticated));
  expect(useSession.getState().session).not.toBeNull();

  await act(async () => {
    serverSocket.check();
    socket().drop(CLOSE_CODES.unauthenticated);
  });
  await waitFor(() => expect(useSession.getState().session).toBeNull());
});
