import { z } from 'zod';
import { idParams, page, pageQuery, person } from './common';
import { endpoint } from './endpoint';

const message = z.object({
  id: z.string(),
  conversationId: z.string(),
  /** Counts up from 1 within the conversation, so a gap means that a message was missed. */
  seq: z.int(),
  senderId: z.string(),
  text: z.string(),
  /** A link that lasts 30 minutes or more. */
  photoUrl: z.string().nullable(),
  sentAt: z.string(),
  readAt: z.string().nullable(),
});
export type Message = z.output<typeof message>;

const conversation = z.object({
  id: z.string(),
  memberIds: z.array(z.string()),
  /** The other member. */
  person,
  /** False while the two are not friends. */
  isOpen: z.boolean(),
  lastMessageAt: z.string().nullable(),
  lastMessage: message.nullable(),
  unreadCount: z.int(),
});
export type Conversation = z.output<typeof conversation>;

export const chatApi = {
  list: endpoint({
    method: 'GET',
    path: '/conversations',
    summary: 'List your conversations, latest first',
    access: 'session',
    query: pageQuery,
    response: page(conversation),
  }),
  read: endpoint({
    method: 'GET',
    path: '/conversations/:id',
    summary: 'Read a conversation',
    access: 'session',
    params: idParams,
    response: conversation,
  }),
  messages: endpoint({
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: "List a conversation's messages, newest first. They are sent over /ws",
    access: 'session',
    params: idParams,
    query: pageQuery,
    response: page(message),
  }),
};
