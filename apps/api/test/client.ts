import type { FastifyInstance, InjectOptions } from 'fastify';

export interface Reply {
  status: number;
  /** Parsed when it is JSON. */
  body: any;
  bytes: Buffer;
  headers: Record<string, unknown>;
}

export type Client = ReturnType<typeof createClient>;

export function createClient(app: FastifyInstance, token?: string) {
  async function request(options: InjectOptions): Promise<Reply> {
    const headers = { ...(token && { authorization: `Bearer ${token}` }), ...options.headers };
    const reply = await app.inject({ ...options, headers });
    const isJson = String(reply.headers['content-type']).includes('json');
    return {
      status: reply.statusCode,
      body: isJson ? reply.json() : reply.body,
      bytes: reply.rawPayload,
      headers: reply.headers,
    };
  }
  const method = (method: InjectOptions['method']) => (url: string, payload?: object) =>
    request({ method, url, payload });

  return {
    request,
    get: method('GET'),
    post: method('POST'),
    put: method('PUT'),
    patch: method('PATCH'),
    delete: method('DELETE'),
    upload(bytes: Buffer, field = 'file') {
      const form = new FormData();
      form.append(field, new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
      return request({ method: 'POST', url: '/media', payload: form });
    },
  };
}

/** The body of a reply that a test's set-up relies on. */
export async function ok(pending: Reply | Promise<Reply>) {
  const { status, body } = await pending;
  if (status >= 300) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
}
