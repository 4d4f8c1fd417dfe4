import { z } from 'zod';
import { limits } from '../limits';
import { requiredText } from '../text';
import { id, page, pageQuery, person } from './common';
import { endpoint } from './endpoint';

/** A `reply` is named by its review's id. The first three take the last messages of the chat. */
export const REPORT_TARGETS = [
  'user',
  'conversation',
  'message',
  'dog',
  'walk',
  'business',
  'review',
  'reply',
] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

const userParams = z.object({ userId: id });

export const newReport = z.object({
  id: id.optional(),
  targetType: z.enum(REPORT_TARGETS),
  targetId: id,
  reason: requiredText(limits.reportReason, 'Say what is wrong.'),
});
export type NewReport = z.output<typeof newReport>;

export const DELETED_ACCOUNT = 'Deleted account';

const blockedPerson = person.extend({ isDeleted: z.boolean().default(false) });
export type BlockedPerson = z.output<typeof blockedPerson>;

const closedChat = z.object({ id: z.string(), lastMessageAt: z.string() });
export type ClosedChat = z.output<typeof closedChat>;

/** The limits that a form names before it is filled in. */
export const FORM_LIMITS = ['listings', 'plannedWalks', 'reports'] as const;
export type FormLimit = (typeof FORM_LIMITS)[number];

const reachedLimits = z.partialRecord(z.enum(FORM_LIMITS), z.string());
export type ReachedLimits = z.output<typeof reachedLimits>;

export const safetyApi = {
  blocked: endpoint({
    method: 'GET',
    path: '/blocks',
    summary: 'List the people you have blocked',
    access: 'session',
    query: pageQuery,
    response: page(blockedPerson),
  }),
  block: endpoint({
    method: 'PUT',
    path: '/blocks/:userId',
    summary: 'Hide you and this user from each other everywhere',
    access: 'session',
    params: userParams,
  }),
  unblock: endpoint({
    method: 'DELETE',
    path: '/blocks/:userId',
    summary: 'Undo a block. The friendship does not come back',
    access: 'session',
    params: userParams,
  }),
  closedChats: endpoint({
    method: 'GET',
    path: '/me/closed-chats',
    summary: 'List the chats that you can no longer open, and can still report',
    access: 'session',
    query: pageQuery,
    response: page(closedChat),
  }),
  reachedLimits: endpoint({
    method: 'GET',
    path: '/me/limits',
    summary:
      'Read the refusal that a new listing, walk or report would get, for those at their limit',
    access: 'session',
    response: reachedLimits,
  }),
  report: endpoint({
    method: 'POST',
    path: '/reports',
    summary: 'Report something to the operator',
    access: 'session',
    body: newReport,
  }),
};
