import type { Endpoint, ParsedRequestOf, ResponseOf } from '@dos/core/api/endpoint';
import { errorBody } from '@dos/core/api/errors';
import type { FastifyContextConfig, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Viewer } from '../access/viewer';
import type { Context } from '../context';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route needs a session unless this says `public`. */
    access?: Endpoint['access'];
  }
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

/** Registers one subject's routes. */
export type Routes = (app: FastifyInstance, context: Context) => void | Promise<void>;

type Call<E extends Endpoint> = ParsedRequestOf<E> & {
  viewer: E['access'] extends 'session' ? Viewer : null;
  request: FastifyRequest;
  reply: FastifyReply;
};

type Result<E extends Endpoint> = E extends { response: z.ZodType } ? ResponseOf<E> : unknown;

/** Serves an endpoint: checks the session, validates the request and trims the reply. */
export function handle<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handler: (call: Call<E>) => Result<E> | Promise<Result<E>>,
  config: Pick<FastifyContextConfig, 'rateLimit'> = {},
): void {
  const { method, path, summary, access, params, query, body, response } = endpoint;
  app.route({
    method,
    url: path,
    config: { ...config, access },
    schema: {
      summary,
      security: access === 'session' ? [{ session: [] }] : [],
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { ...(response ? { 200: response } : { 204: z.null() }), default: errorBody },
    },
    async handler(request, reply) {
      const { viewer, params, query, body } = request;
      const result = await handler({ viewer, params, query, body, request, reply } as Call<E>);
      return response ? result : reply.code(204).send();
    },
  });
}
