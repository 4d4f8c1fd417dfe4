import { Socket } from 'node:net';
import pg from 'pg';
import type { Logger } from 'pino';

const BEAT_MS = 1000;
/** Counted and not timed, so that a stall in this process is not blamed on the database. */
const SILENT_BEATS = 5;

interface Watchdog {
  /** For the `stream` option of every connection that it should watch. */
  stream: () => Socket;
  stop: () => Promise<void>;
}

/**
 * Cuts every connection when the database stops answering, which fails whatever waits on one. A
 * timeout on each query would also fail those that are rightly slow, such as a migration's.
 */
export function startWatchdog(connectionString: string, log: Logger): Watchdog {
  const sockets = new Set<Socket>();
  function stream(): Socket {
    const socket = new Socket();
    sockets.add(socket);
    return socket.once('close', () => sockets.delete(socket));
  }

  const probe = new pg.Pool({ connectionString, stream, max: 1, idleTimeoutMillis: 0 });
  probe.on('error', () => undefined);
  let silentBeats = 0;
  // A refusal is an answer too, and requests then fail by themselves.
  const onAnswer = (): void => void (silentBeats = 0);
  function beat(): void {
    if (silentBeats === 0) probe.query('select').then(onAnswer, onAnswer);
    if (silentBeats++ < SILENT_BEATS) return;
    log.error('The database does not answer, so its connections were cut');
    for (const socket of sockets) socket.destroy();
  }
  beat();
  const timer = setInterval(beat, BEAT_MS).unref();

  return { stream, stop: () => probe.end().finally(() => clearInterval(timer)) };
}
