import { z } from 'zod';
import { endpoint } from './endpoint';

/** With `low_disk`, everything works but uploads. */
const health = z.object({ status: z.enum(['ok', 'low_disk']) });
export type Health = z.output<typeof health>;

export const systemApi = {
  health: endpoint({
    method: 'GET',
    path: '/healthz',
    summary: 'Check that the server, its database and its disk work',
    access: 'public',
    response: health,
  }),
};
