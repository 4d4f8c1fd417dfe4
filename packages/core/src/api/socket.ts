import { z } from 'zod';
import { limits } from '../limits';
import { text } from '../text';
import type { Change } from './changes';
import type { Message } from './chat';
import { id, uploadedPhotoUrl } from './common';
import type { ErrorBody } from './errors';
import type { FriendshipLink } from './friends/friendships';
import type { InboxItem } from './inbox';
import { saveTicket } from './saving';

export const SOCKET_PATH = '/ws';

export const CLOSE_CODES = {
  /** The session is bad or has ended. */
  unauthenticated: 4401,
  /** No `auth` frame came in time, or the account has too many sockets or floods them. */
  refused: 1008,
  /** Events may have been missed: connect again and fetch them. */
  reconnect: 1012,
} as const;

const messageSend = z
  .object({
    type: z.literal('message:send'),
    /** The same one on a resend makes one message. */
    id: id.optional(),
    ticket: saveTicket,
    conversationId: id,
    text: text(limits.message).default(''),
    photoUrl: uploadedPhotoUrl.nullish(),
  })
  .refine((frame) => frame.text !== '' || Boolean(frame.photoUrl), {
    path: ['text'],
    error: 'Write a message or add a photo.',
  });
export type MessageSend = z.output<typeof messageSend>;

const messageRead = z.object({
  type: z.literal('message:read'),
  conversationId: id,
  /** Without it, from the first message. */
  fromSeq: z.int32().optional(),
  /** Without it, everything so far. */
  upToSeq: z.int32().optional(),
});
export type MessageRead = z.output<typeof messageRead>;

export const clientFrame = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.literal('auth'), token: z.string() }),
    z.object({ type: z.literal('ping') }),
    messageSend,
    messageRead,
  ],
  'Send a JSON object whose type is auth, ping, message:send or message:read.',
);
export type ClientFrame = z.output<typeof clientFrame>;

export interface ReadReceipt {
  conversationId: string;
  readerId: string;
  fromSeq: number;
  upToSeq: number;
}

export type ServerFrame =
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'message:new'; message: Message }
  | ({ type: 'message:read' } & ReadReceipt)
  /** `link` is null once a request or friendship with that user has ended, for whatever reason. */
  | { type: 'friendship:changed'; userId: string; link: FriendshipLink | null }
  | ({ type: 'changed' } & Change)
  | { type: 'notification:new'; notification: InboxItem }
  /** `id` is that of the refused frame, if it had one. */
  | ({ type: 'error'; id?: string } & ErrorBody);
