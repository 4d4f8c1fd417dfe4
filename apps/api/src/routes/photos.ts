import { Refusal, fieldRefusal } from '@dos/core/api/errors';
import { photosApi } from '@dos/core/api/photos';
import { limits } from '@dos/core/limits';
import { PHOTO_SIZES, parsePhotoUrl, photoUrl } from '@dos/core/photos';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { notFound } from '../access/found';
import { handle, type Routes } from '../http/handle';
import { createIntake } from '../services/photos/intake';
import { readPhoto } from '../services/photos/uploads';

const UPLOADS_PER_MINUTE = 120;
const LARGEST_FORM_BYTES = limits.photoBytes + 64 * 1024;
const KEEP_FOR_A_YEAR = `private, max-age=${365 * 24 * 60 * 60}, immutable`;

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

/** Reads nothing until it is asked to, and stops as soon as the photo is past the limit. */
async function* contentOfFile(request: FastifyRequest): AsyncGenerator<Buffer> {
  const malformed = fieldRefusal('file', 'Send one whole photo as the multipart field "file".');
  // The parser would wait for ever on a client that has already left.
  if (request.raw.destroyed) throw malformed;
  try {
    const part = await request.file();
    if (part?.fieldname !== 'file') throw malformed;
    part.file.once('limit', () => part.file.destroy(tooLarge()));
    yield* part.file;
    if (part.file.truncated) throw tooLarge();
  } catch (error) {
    throw error instanceof Refusal ? error : malformed;
  }
}

export const photoRoutes: Routes = async (app, context) => {
  await app.register(multipart, {
    limits: { fileSize: limits.photoBytes, files: 1, fields: 10, fieldSize: 1024 },
  });

  const takeIn = createIntake(context);
  handle(
    app,
    photosApi.upload,
    ({ viewer, request }) => {
      const bytes = Number(request.headers['content-length'] ?? LARGEST_FORM_BYTES);
      if (bytes > LARGEST_FORM_BYTES) throw tooLarge();
      return takeIn(viewer, { bytes, content: contentOfFile(request) });
    },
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
      const { bytes, isPrivate } = await readPhoto(context, photo, data.size, data);
      return reply
        .type('image/webp')
        .header('cache-control', isPrivate ? 'no-store' : KEEP_FOR_A_YEAR)
        .send(bytes);
    },
  );
};
