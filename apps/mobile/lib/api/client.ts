import {
  TICKET_HEADER,
  type Endpoint,
  type RequestOf,
  type ResponseOf,
} from '@dos/core/api/endpoint';
import { Refusal, errorBody } from '@dos/core/api/errors';
import { onlineManager } from '@tanstack/react-query';
import { t } from 'i18next';
import { overConnection } from './connection';
import { credentials } from './credentials';
import { OfflineError } from './failures';
import { serverUrl } from './server-url';
import { noteAnsweredWrite } from './writes';

const TIMEOUT_MS = 15_000;
/** The connection may just have come back, so a request still tries, but not for long. */
const TIMEOUT_WHILE_OFFLINE_MS = 3000;

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | (string | number)[] | undefined>;
  body?: unknown;
}

export interface Reply {
  status: number;
  text: string;
}

function urlOf(endpoint: Endpoint, { params = {}, query = {} }: RequestParts): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const search = new URLSearchParams(
    Object.entries(query)
      .map(([name, value]) => [name, String(value ?? '')])
      .filter(([, value]) => value !== ''),
  ).toString();
  return serverUrl(search ? `${path}?${search}` : path);
}

function refusalFrom({ text }: Reply): Refusal {
  try {
    const { code, message, ...details } = errorBody.parse(JSON.parse(text));
    return new Refusal(code, message, details);
  } catch {
    // A proxy or a captive portal answered in the server's place.
    return new Refusal('unavailable', t('common.serverUnavailable'));
  }
}

/** A body that was cut off, or came from a captive portal, says no more than no reply at all. */
function withBody(reply: Reply): Reply & { body: unknown } {
  const hasBody = reply.status < 400 && reply.status !== 204;
  return { ...reply, body: hasBody ? JSON.parse(reply.text) : undefined };
}

export function sessionHeaders(): Record<string, string> {
  const token = credentials.token();
  return token ? { authorization: `Bearer ${token}` } : {};
}

/**
 * Runs one exchange with the server and gives every reply the same meaning. `send` rejects when no
 * reply arrives. Uploads bring their own transport; everything else goes through `request`.
 */
export async function exchange<Result>(
  send: (headers: Record<string, string>) => Promise<Reply>,
): Promise<Result> {
  const token = credentials.token();
  const reply = await overConnection(() => send(sessionHeaders()).then(withBody));

  // A late reply must not reach the cache of whoever signed in since. An empty one that finds nobody
  // is let through: deleting an account ends its session, and that news can arrive first.
  const current = credentials.token();
  if (current !== token && (current || reply.status !== 204)) {
    throw new Refusal('unauthenticated', t('common.signedOut'));
  }
  if (reply.status === 401) await credentials.onRefused(refusalFrom(reply));
  if (reply.status >= 400) throw refusalFrom(reply);
  return reply.body as Result;
}

async function send(
  endpoint: Endpoint,
  parts: RequestParts,
  headers: Record<string, string>,
): Promise<Reply> {
  const abort = new AbortController();
  const timeoutMs = onlineManager.isOnline() ? TIMEOUT_MS : TIMEOUT_WHILE_OFFLINE_MS;
  const timeout = setTimeout(() => abort.abort(), timeoutMs);
  try {
    const response = await fetch(urlOf(endpoint, parts), {
      method: endpoint.method,
      headers: endpoint.body ? { ...headers, 'content-type': 'application/json' } : headers,
      body: endpoint.body ? JSON.stringify(parts.body) : undefined,
      signal: abort.signal,
    });
    return { status: response.status, text: await response.text() };
  } finally {
    clearTimeout(timeout);
  }
}

/** Calls an endpoint, under a save's ticket if given. Rejects with a `Refusal` or an `OfflineError`. */
export function request<E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E>,
  ticket?: string,
): Promise<ResponseOf<E>> {
  const parts = input as RequestParts;
  const result = exchange<ResponseOf<E>>((headers) =>
    send(endpoint, parts, ticket ? { ...headers, [TICKET_HEADER]: ticket } : headers),
  );
  if (endpoint.method !== 'GET') {
    const write = { endpoint, params: parts.params };
    result.then(
      (reply) => noteAnsweredWrite({ ...write, reply }),
      // After a lost reply, everything is fetched again when the connection returns.
      (refusal) => refusal instanceof OfflineError || noteAnsweredWrite({ ...write, refusal }),
    );
  }
  return result;
}

/** Calls an endpoint for a session that this phone has left. Undefined when no reply arrives. */
export async function statusWithToken(
  endpoint: Endpoint,
  token: string,
): Promise<number | undefined> {
  const headers = { authorization: `Bearer ${token}` };
  const reply = await overConnection(() => send(endpoint, {}, headers)).catch(() => null);
  return reply?.status;
}
