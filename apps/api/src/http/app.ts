import { limits } from '@dos/core/limits';
import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { notFound } from '../access/found';
import type { Context } from '../context';
import {
  RequestThatUpgradesOnlyToSocket,
  cutConnectionsAfterGrace,
  lingerAfterEarlyReplies,
} from './connections';
import { replyWithError } from './errors';
import type { Routes } from './handle';
import { addProtection } from './protection';
import { addValidation } from './validation';

/** Logs the route's pattern and never the URL, which can hold ids, searches and signatures. */
function addRequestLog(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    request.log.debug({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'Request');
    done();
  });
}

export async function createHttpApp(context: Context, routes: Routes[]): Promise<FastifyInstance> {
  const { settings } = context;
  const loggerInstance: FastifyBaseLogger = context.log;
  const app = Fastify({
    http: { IncomingMessage: RequestThatUpgradesOnlyToSocket },
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: limits.jsonBytes,
    requestTimeout: 5 * 60_000,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: replyWithError,
    return503OnClosing: false,
  });

  app.decorate('context', context);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
  if (settings.logLevel === 'debug') addRequestLog(app);
  lingerAfterEarlyReplies(app);
  cutConnectionsAfterGrace(app);
  addValidation(app);
  await addProtection(app, context);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Dog Owner Social', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  for (const register of routes) await app.register(async (scope) => register(scope, context));
  return app;
}
