import { Refusal } from '@dos/core/api/errors';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { authenticate } from '../access/viewer';
import type { Context } from '../context';
import { noteUse } from '../services/account/last-use';

const DEV_SERVER_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
/** For each address, photos included. Many phones can share one. */
const REQUESTS_PER_MINUTE = 3000;

async function addHeaders(app: FastifyInstance, { settings }: Context): Promise<void> {
  const tileHosts = settings.streetTiles ? [new URL(settings.streetTiles.urlTemplate).origin] : [];
  // Fastify's plugin for Helmet would compile these options again for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'", 'blob:', 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:', ...tileHosts],
        scriptSrc: ["'self'"],
        // The HEIC decoder starts its worker from a blob.
        workerSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
    // The dev server's pages load photos from here.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
  await app.register(cors, {
    origin: DEV_SERVER_ORIGIN,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 3600,
  });
}

async function addRateLimit(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    errorResponseBuilder: (_request, { ttl }) =>
      new Refusal('rate_limited', 'Too many requests. Wait a minute and try again.', {
        retryAfterSeconds: Math.ceil(ttl / 1000),
      }),
  });
}

export async function addProtection(app: FastifyInstance, context: Context): Promise<void> {
  await addHeaders(app, context);
  if (context.settings.hasRateLimits) await addRateLimit(app);

  app.decorateRequest('viewer', null);
  // After the rate limit, and before any body is read.
  app.addHook('preParsing', async (request) => {
    const { config } = request.routeOptions;
    if (request.is404 || config.access === 'public') return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const checkSession = config.authenticate ?? authenticate;
    request.viewer = await checkSession(context.db, token, request.query as object);
    await noteUse(context, request.viewer);
  });
}
