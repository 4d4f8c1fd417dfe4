import { setTimeout as sleep } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { OperatorError } from '../operator-error';
import { drizzleOptions, type ChannelListener, type Database, type Driver } from './database';
import { isDeadlock } from './errors';
import { startWatchdog } from './watchdog';

const RECONNECT_AFTER_MS = 500;
const DEADLOCK_TRIES = 5;

async function connectClient(config: pg.ClientConfig): Promise<pg.Client> {
  const client = new pg.Client(config);
  // A lost connection also fails the query in flight and ends the client.
  client.on('error', () => undefined);
  await client.connect();
  return client;
}

/** Servers that start together take turns. The lock ends with the connection. */
async function inTurn<Result>(
  config: pg.ClientConfig,
  work: () => Promise<Result>,
): Promise<Result> {
  const client = await connectClient(config).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query("select pg_advisory_lock(hashtextextended('set-up', 0))");
    return await work();
  } finally {
    await client.end();
  }
}

/** Resolves once listening, and from then on reconnects by itself until `closing` aborts. */
async function keepListening(
  config: pg.ClientConfig,
  channel: string,
  listener: ChannelListener,
  closing: AbortSignal,
): Promise<void> {
  const client = await connectClient(config);
  const hangUp = (): void => void client.end();
  if (closing.aborted) return hangUp();
  client.on('notification', ({ payload = '' }) => listener.onPayload(payload));
  await client.query(`listen ${pg.escapeIdentifier(channel)}`);
  closing.addEventListener('abort', hangUp);

  client.once('end', async () => {
    closing.removeEventListener('abort', hangUp);
    while (!closing.aborted) {
      try {
        await keepListening(config, channel, listener, closing);
        return listener.onReconnect();
      } catch {
        await sleep(RECONNECT_AFTER_MS);
      }
    }
  });
}

/** Closing an account touches every feature, so no one order of locks suits all transactions. */
async function throughDeadlocks<Result>(transact: () => Promise<Result>): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await transact();
    } catch (error) {
      if (tries === DEADLOCK_TRIES || !isDeadlock(error as Error)) throw error;
    }
  }
}

/** Drizzle's own pooled transaction never gives back a connection on which BEGIN fails. */
function pooledDatabase(pool: pg.Pool): Database {
  const db: Database = drizzle(pool, drizzleOptions);
  const handles = new WeakMap<pg.PoolClient, Database>();
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const handle = handles.get(client) ?? drizzle(client, drizzleOptions);
    handles.set(client, handle);
    try {
      return await throughDeadlocks(() => handle.transaction(work, config));
    } finally {
      client.release();
    }
  };
  return db;
}

export function openPostgres(connectionString: string, log: Logger): Driver {
  const watchdog = startWatchdog(connectionString, log);
  const config = {
    connectionString,
    stream: watchdog.stream,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };

  const pool = new pg.Pool({ ...config, idleTimeoutMillis: 5 * 60_000 });
  pool.on('error', (err) => log.warn({ err }, 'Lost a database connection'));
  // The pool watches only idle connections, and an error that nobody hears ends the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  const closing = new AbortController();

  return {
    db: pooledDatabase(pool),
    runScript: (script) => pool.query(script),
    inTurn: (work) => inTurn(config, work),
    listen: (channel, listener) => keepListening(config, channel, listener, closing.signal),
    async close() {
      closing.abort();
      await pool.end().finally(watchdog.stop);
    },
  };
}
