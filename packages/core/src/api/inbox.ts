import { z } from 'zod';
import { requiredText } from '../text';
import { id, page, pageQuery } from './common';
import { endpoint } from './endpoint';

/** What Settings can switch off. */
export const NOTIFICATION_TOPICS = [
  'messages',
  'friends',
  'walks',
  'carers',
  'health',
  'reviews',
  'announcements',
  'account',
] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

/** The last two cannot be muted. `nearby` is sent only to an account with `wantsNewDogs`. */
export const INBOX_TOPICS = [...NOTIFICATION_TOPICS, 'nearby', 'moderation'] as const;
export type InboxTopic = (typeof INBOX_TOPICS)[number];

/** What tapping a notification opens. */
export const NOTIFICATION_SUBJECTS = [
  'conversation',
  'friendship',
  'walk',
  'invite',
  'dog',
  'health',
  'business',
  'export',
  'nearby',
] as const;
export type NotificationSubject = (typeof NOTIFICATION_SUBJECTS)[number];

export const notification = z.object({
  id: z.string(),
  topic: z.enum(INBOX_TOPICS),
  title: z.string(),
  body: z.string(),
  subjectType: z.enum(NOTIFICATION_SUBJECTS),
  subjectId: z.string(),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});
export type InboxItem = z.output<typeof notification>;

const device = z.object({
  platform: z.enum(['ios', 'android', 'web']),
  token: requiredText(1000, 'Send the token of this device.'),
});
export type Device = z.output<typeof device>;

const unreadCounts = z.object({ messages: z.int(), friendRequests: z.int(), inbox: z.int() });
export type UnreadCounts = z.output<typeof unreadCounts>;

export const inboxApi = {
  list: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'List your inbox, newest first',
    access: 'session',
    query: pageQuery,
    response: page(notification),
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark an inbox item, and all that are older, as read',
    access: 'session',
    body: z.object({ upToId: id }),
  }),
  unread: endpoint({
    method: 'GET',
    path: '/me/unread',
    summary: 'Count what waits for you, for badges',
    access: 'session',
    response: unreadCounts,
  }),
  registerDevice: endpoint({
    method: 'PUT',
    path: '/me/device',
    summary: 'Register this device for notifications until its session ends',
    access: 'session',
    body: device,
  }),
};
