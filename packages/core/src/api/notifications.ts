import { z } from 'zod';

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
] as const;
export type NotificationSubject = (typeof NOTIFICATION_SUBJECTS)[number];

export const notification = z.object({
  id: z.string(),
  topic: z.enum(NOTIFICATION_TOPICS),
  title: z.string(),
  body: z.string(),
  subjectType: z.enum(NOTIFICATION_SUBJECTS),
  subjectId: z.string(),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});
export type InboxItem = z.output<typeof notification>;
