import { TICKET_HEADER } from '@dos/core/api/endpoint';
import { ERROR_STATUS } from '@dos/core/api/errors';
import { inboxApi } from '@dos/core/api/inbox';
import { savesApi } from '@dos/core/api/saving';
import { mergeEdit } from '@dos/core/edits';
import { failTest } from './faults';

export class FakeRefusal {
  constructor(code, message = code, details = {}) {
    this.body = { code, message, ...details };
  }
}

/** Thrown by an answer whose write was saved. Any other error loses the request instead. */
export class LostReply extends TypeError {}

/** Changes `record` as a PATCH would, and gives the server's answer. */
export function patch(record, body, present = (it) => it, schema = undefined) {
  const { changes, conflicts } = mergeEdit(record, body, schema);
  if (conflicts.length === 0) return present(Object.assign(record, changes));
  const fields = Object.fromEntries(conflicts.map((field) => [field, 'Changed']));
  return new FakeRefusal('conflict', 'Changed', { fields, current: present(record) });
}

/**
 * Stands in for the network. `on` answers an endpoint with a value, a `FakeRefusal` or a function
 * of the request. Replies must fit the endpoint's schema. Other lists answer empty, and any
 * other write fails the test.
 */
export function installFakeServer() {
  const routes = [];
  const server = {
    isOffline: false,
    requests: [],
    sockets: [],
    /** The status of each save's ticket. */
    tickets: new Map(),
    on: (endpoint, answer) => void routes.unshift({ endpoint, answer }),
    requestsTo: (endpoint) => server.requests.filter((request) => matches(endpoint, request)),
  };
  const matches = ({ method, path }, request) =>
    method === request.method &&
    new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`).test(request.path);
  const reply = (status, body) => ({
    ok: status < 400,
    status,
    text: async () => JSON.stringify(body) ?? '',
  });

  /** As on the server, a record that is read after a write is the one that the write returned. */
  function keepWritten({ path, response }, record) {
    const read = routes.find(({ endpoint }) => endpoint.method === 'GET' && endpoint.path === path);
    const held = read?.answer;
    const isSameRecord = held?.constructor === Object && !held.items && held.id === record?.id;
    if (response && isSameRecord) server.on(read.endpoint, record);
  }

  async function answerUnderTicket(answer, request) {
    const ticket = request.headers[TICKET_HEADER];
    try {
      const result = typeof answer === 'function' ? await answer(request) : answer;
      if (ticket && !(result instanceof FakeRefusal)) server.tickets.set(ticket, 'saved');
      return result;
    } catch (error) {
      if (ticket && error instanceof LostReply) server.tickets.set(ticket, 'saved');
      throw error;
    }
  }

  globalThis.fetch = async (address, { method = 'GET', headers = {}, body } = {}) => {
    if (server.isOffline) throw new TypeError('Network request failed');
    const { pathname: path, searchParams } = new URL(address);
    const request = {
      method,
      path,
      headers,
      query: Object.fromEntries(searchParams),
      body: typeof body === 'string' ? JSON.parse(body) : body,
    };
    server.requests.push(request);
    const route = routes.find(({ endpoint }) => matches(endpoint, request));
    if (!route && method === 'GET') return reply(200, { items: [], nextCursor: null });
    if (!route)
      throw failTest(`The test did not expect ${method} ${path}. Answer it with server.on.`);
    const result = await answerUnderTicket(route.answer, request);
    if (method !== 'GET' && !(result instanceof FakeRefusal)) keepWritten(route.endpoint, result);
    return result instanceof FakeRefusal
      ? reply(ERROR_STATUS[result.body.code], result.body)
      : reply(route.endpoint.response ? 200 : 204, route.endpoint.response?.parse(result));
  };

  server.on(inboxApi.unread, { messages: 0, friendRequests: 0, inbox: 0 });
  server.on(savesApi.close, ({ path }) => ({
    status: server.tickets.get(path.split('/')[2]) ?? 'missed',
  }));

  // It opens only when a test calls `accept`, and no test reaches a real one.
  globalThis.WebSocket = class {
    sent = [];
    isClosed = false;
    constructor(url) {
      this.url = url;
      server.sockets.push(this);
    }
    send = (json) => this.sent.push(JSON.parse(json));
    close = () => (this.isClosed = true);
    emit = (frame) => this.onmessage?.({ data: JSON.stringify(frame) });
    drop = (code = 1006) => this.onclose?.({ code });
    accept() {
      this.onopen();
      this.emit({ type: 'ready' });
    }
  };
  return server;
}
