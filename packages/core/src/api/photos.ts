import { z } from 'zod';
import { endpoint } from './endpoint';

export const photosApi = {
  upload: endpoint({
    method: 'POST',
    path: '/media',
    summary: 'Upload a photo as the multipart field `file`',
    access: 'session',
    response: z.object({ url: z.string() }),
  }),
};
