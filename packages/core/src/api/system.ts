import { z } from 'zod';
import { endpoint } from './endpoint';

export const systemApi = {
  health: endpoint({
    method: 'GET',
    path: '/healthz',
    summary: 'Check that the server and its database answer',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
};
