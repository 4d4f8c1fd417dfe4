import {
  TICKET_HEADER,
  type Endpoint,
  type ParsedRequestOf,
  type ResponseOf,
} from '@dos/core/api/endpoint';
import { errorBody } from '@dos/core/api/errors';
import { saveTicket } from '@dos/core/api/saving';
import type { FastifyContextConfig, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Authenticator, Viewer } from '../access/viewer';
import type { Context } from '../context';
import { ReadyJson } from '../ready-json';
import { withChangeSignals } from '../services/changes';
import { withTicket } from '../services/saving';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route needs a session unless this says `public`. */
    access?: Endpoint['access'];
    /** For a route that reads more with the session, to save a round trip. */
    authenticate?: Authenticator;
  }
  interface FastifyInstance {
    context: Context;
  }
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

/** Registers one subject's routes. */
export type Routes = (app: FastifyInstance, context: Context) => void | Promise<void>;

type Call<E extends Endpoint, V> = ParsedRequestOf<E> & {
  viewer: E['access'] extends 'session' ? V : null;
  request: FastifyRequest;
  reply: FastifyReply;
};

type Result<E extends Endpoint> = E extends { response: z.ZodType }
  ? ResponseOf<E> | ReadyJson<ResponseOf<E>>
  : unknown;

const writeHeaders = z.looseObject({ [TICKET_HEADER]: saveTicket });

/** Serves an endpoint: checks the session and the request, signals a write and trims the reply. */
export function handle<E extends Endpoint, V extends Viewer = Viewer>(
  app: FastifyInstance,
  endpoint: E,
  handler: (call: Call<E, V>) => Result<E> | Promise<Result<E>>,
  config: Pick<FastifyContextConfig, 'rateLimit'> & { authenticate?: Authenticator<V> } = {},
): void {
  const { method, path, summary, access, params, query, body, response } = endpoint;
  app.route({
    method,
    url: path,
    config: { ...config, access },
    schema: {
      summary,
      security: access === 'session' ? [{ session: [] }] : [],
      ...(access === 'session' && method !== 'GET' && { headers: writeHeaders }),
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { ...(response ? { 200: response } : { 204: z.null() }), default: errorBody },
    },
    async handler(request, reply) {
      const { viewer, params, query, body } = request;
      const run = (): ReturnType<typeof handler> =>
        handler({ viewer, params, query, body, request, reply } as Call<E, V>);
      const result = await (viewer && method !== 'GET'
        ? withChangeSignals(app.context, endpoint, { me: viewer.id, params }, () =>
            withTicket(app.context, viewer.id, request.headers[TICKET_HEADER]?.toString(), run),
          )
        : run());
      if (result instanceof ReadyJson) {
        reply.type('application/json; charset=utf-8');
        return result.bytes;
      }
      return response ? result : reply.code(204).send();
    },
  });
}
