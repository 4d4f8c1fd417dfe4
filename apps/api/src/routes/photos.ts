import { Refusal, fieldRefusal } from '@dos/core/api/errors';
import { photosApi } from '@dos/core/api/photos';
import { limits } from '@dos/core/limits';
import { PHOTO_SIZES, parsePhotoUrl, photoUrl } from '@dos/core/photos';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { notFound } from '../access/found';
import { handle, type Routes } from '../http/handle';
import { readPhoto, uploadPhoto } from '../services/photos/uploads';

const UPLOADS_PER_MINUTE = 120;
const FORM_OVERHEAD_BYTES = 64 * 1024;

const photoRequest = z.object({
  id: z.string(),
  thumbhash: z.string(),
  size: z.enum(PHOTO_SIZES),
  expires: z.string().optional(),
  signature: z.string().optional(),
});

function tooLarge(): Refusal {
  return new Refusal('too_large', `Use a photo of ${limits.photoBytes / 2 ** 20} MB or less.`);
}

async function receiveFile(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > limits.photoBytes + FORM_OVERHEAD_BYTES) {
    throw tooLarge();
  }
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
  }
  throw fieldRefusal('file', 'Send one whole photo as the multipart field "file".');
}

export const photoRoutes: Routes = async (app, context) => {
  await app.register(multipart, {
    limits: { fileSize: limits.photoBytes, files: 1, fields: 10, fieldSize: 1024 },
  });

  handle(
    app,
    photosApi.upload,
    async ({ viewer, request }) => uploadPhoto(context, viewer, await receiveFile(request)),
    { rateLimit: { max: UPLOADS_PER_MINUTE } },
  );

  // Image views cannot send a session, so the unguessable URL or its signature is the key.
  app.get<{ Params: Record<string, string>; Querystring: Record<string, unknown> }>(
    '/media/:id/:thumbhash/:size.webp',
    { config: { access: 'public' }, schema: { hide: true } },
    async ({ params, query }, reply) => {
      const { data } = photoRequest.safeParse({ ...query, ...params });
      const photo = data && parsePhotoUrl(photoUrl(data));
      if (!photo) throw notFound('photo');
      const { bytes, maxAgeSeconds } = await readPhoto(context, photo, data.size, data);
      return reply
        .type('image/webp')
        .header('cache-control', `private, max-age=${maxAgeSeconds}, immutable`)
        .send(bytes);
    },
  );
};
