import { z } from 'zod';
import { limits } from '../limits';
import { requiredText } from '../text';
import { id, page, pageQuery, person } from './common';
import { endpoint } from './endpoint';

export const REPORT_TARGETS = ['user', 'dog', 'message', 'walk', 'business', 'review'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

const userParams = z.object({ userId: id });

export const newReport = z.object({
  id: id.optional(),
  targetType: z.enum(REPORT_TARGETS),
  targetId: id,
  reason: requiredText(limits.reportReason, 'Say what is wrong.'),
});
export type NewReport = z.output<typeof newReport>;

export const safetyApi = {
  blocked: endpoint({
    method: 'GET',
    path: '/blocks',
    summary: 'List the people you have blocked',
    access: 'session',
    query: pageQuery,
    response: page(person),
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
  report: endpoint({
    method: 'POST',
    path: '/reports',
    summary: 'Report something to the operator',
    access: 'session',
    body: newReport,
  }),
};
