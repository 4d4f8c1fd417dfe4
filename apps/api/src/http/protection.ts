import cors from '@fastify/cors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import helmet from 'helmet';
import { authenticate } from '../access/viewer';
import type { Context } from '../context';
import { noteUse } from '../services/account/last-use';
import { addRequestLimits } from './request-limits';

const DEV_SERVER_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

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
  // What a phone's HTTP cache keeps would outlast sign-out, so a route has to ask for it.
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    done();
  });
  await app.register(cors, {
    origin: DEV_SERVER_ORIGIN,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 3600,
  });
}

async function findViewer({ db }: Context, request: FastifyRequest): Promise<void> {
  const { config } = request.routeOptions;
  if (request.is404 || config.access === 'public') return;
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const checkSession = config.authenticate ?? authenticate;
  request.viewer = await checkSession(db, token, request.query as object);
}

export async function addProtection(app: FastifyInstance, context: Context): Promise<void> {
  await addHeaders(app, context);
  const checkLimit = context.settings.hasRateLimits ? await addRequestLimits(app) : undefined;

  app.decorateRequest('viewer', null);
  // Before any body is read. A request whose session is bad counts against its address.
  app.addHook('preParsing', async (request) => {
    await findViewer(context, request).finally(() => checkLimit?.(request));
    if (request.viewer) await noteUse(context, request.viewer);
  });
}
