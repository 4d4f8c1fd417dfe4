import { z } from 'zod';
import { limits } from '../../limits';
import { requiredText } from '../../text';
import { id, idParams, page, pageQuery } from '../common';
import { endpoint } from '../endpoint';

const DAY_MS = 24 * 60 * 60 * 1000;
const RADIUS_MESSAGE = `Choose a radius from 1 to ${limits.announcementKm} km.`;

/** "One a day" is a rolling 24 hours. */
export function nextAnnouncementAt(lastSentAt: Date | string): Date {
  return new Date(new Date(lastSentAt).getTime() + DAY_MS);
}

export const announcement = z.object({
  id: z.string(),
  businessId: z.string(),
  text: z.string(),
  radiusKm: z.int(),
  sentAt: z.string(),
});
export type Announcement = z.output<typeof announcement>;

export const newAnnouncement = z.object({
  id: id.optional(),
  text: requiredText(limits.announcement, 'Write your announcement.'),
  radiusKm: z
    .int(RADIUS_MESSAGE)
    .min(1, RADIUS_MESSAGE)
    .max(limits.announcementKm, RADIUS_MESSAGE)
    .default(limits.announcementKm),
});
export type NewAnnouncement = z.output<typeof newAnnouncement>;

const ofListing = {
  path: '/businesses/:id/announcements',
  access: 'session',
  params: idParams,
} as const;

export const announcementsApi = {
  list: endpoint({
    ...ofListing,
    method: 'GET',
    summary: 'List what your listing has announced, newest first. Needs a subscription',
    query: pageQuery,
    response: page(announcement),
  }),
  send: endpoint({
    ...ofListing,
    method: 'POST',
    summary: 'Send an announcement to owners around your listing. Needs a subscription',
    body: newAnnouncement,
    response: announcement,
  }),
};
