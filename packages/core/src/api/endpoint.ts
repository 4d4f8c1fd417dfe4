import type { z } from 'zod';

/**
 * One HTTP operation. The server validates requests and trims replies by it, the app takes its
 * types from it, and /openapi.json is generated from it.
 */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: 'public' | 'session';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** An allow-list: fields that it does not name never leave the server. Absent means 204. */
  response?: z.ZodType;
}

/** Any write may name its try here: see `savesApi`. */
export const TICKET_HEADER = 'save-ticket';

type RequestPart = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RequestOf<E extends Endpoint> = { [P in keyof E & RequestPart]: z.input<E[P]> };

/** What a handler receives, with defaults filled in. */
export type ParsedRequestOf<E extends Endpoint> = { [P in keyof E & RequestPart]: z.output<E[P]> };

export type ResponseOf<E extends Endpoint> = E extends { response: infer Schema }
  ? z.output<Schema>
  : undefined;

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}
