import { z } from 'zod';
import { id, idParams } from './common';
import { endpoint } from './endpoint';

export const saveTicket = id
  .optional()
  .describe('A UUID for this try. If its reply is lost, POST /saves/{id}/close gives its result');

const saveResult = z.object({ status: z.enum(['saved', 'running', 'missed']) });
export type SaveResult = z.output<typeof saveResult>;

export const savesApi = {
  close: endpoint({
    method: 'POST',
    path: '/saves/:id/close',
    summary: 'Learn whether the write with this ticket was saved. If not, it never will be',
    access: 'session',
    params: idParams,
    response: saveResult,
  }),
};
