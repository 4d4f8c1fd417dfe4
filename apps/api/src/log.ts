import { pino, type DestinationStream, type Logger } from 'pino';
import { unwrapQueryError } from './db/errors';

/** PostgreSQL quotes the value at fault in the message of a "data exception". */
const DATA_EXCEPTION = /^22...$/;

/** An allow-list, because errors from the database carry the rows and parameters involved. */
function describeError(thrown: unknown): object {
  if (!(thrown instanceof Error)) return { type: typeof thrown };
  const { name, code, message, stack } = unwrapQueryError(thrown);
  return {
    type: name,
    code,
    message: DATA_EXCEPTION.test(code ?? '') ? 'Data exception' : message,
    stack: stack?.slice(stack.indexOf(message) + message.length).trim(),
  };
}

/** JSON lines. Give every entry its own message, and never a number, token, position or text. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  const serializers = {
    err: describeError,
    // Fastify adds these to its own warnings, by default with the address and the query string.
    req: ({ method }: { method: string }) => ({ method }),
  };
  return pino({ level, serializers }, destination);
}
