import type { Change } from '@dos/core/api/changes';
import { sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Database, Driver } from '../db/database';

const CHANNEL = 'signals';
/** A payload holds 8,000 bytes, and an id takes 39. */
const USERS_PER_PAYLOAD = 180;

/** Tells every server that something changed for these users. It carries ids and nothing else. */
export type Signal = { userIds: string[] } & (
  | ({ kind: 'changed' } & Change)
  | { kind: 'message'; conversationId: string; messageId: string }
  | {
      kind: 'message-read';
      conversationId: string;
      readerId: string;
      fromSeq: number;
      upToSeq: number;
    }
  | { kind: 'friendship'; pair: [string, string] }
  | { kind: 'notification'; eventId: string }
  /** Without `sessionId`, all of the users' sessions ended. */
  | { kind: 'sessions-ended'; sessionId?: string }
);

export interface SignalSubscriber {
  onSignal: (signal: Signal) => void | Promise<void>;
  /** The database was out of reach, so signals may have been missed. */
  onReconnect?: () => void | Promise<void>;
}

export interface Signals {
  /** Returns the function that unsubscribes. */
  subscribe: (subscriber: SignalSubscriber) => () => void;
}

/** Delivered when the transaction commits, and never if it rolls back. */
export async function sendSignal(tx: Database, ...signals: Signal[]): Promise<void> {
  const payloads: string[] = [];
  for (const signal of signals) {
    for (let start = 0; start < signal.userIds.length; start += USERS_PER_PAYLOAD) {
      const userIds = signal.userIds.slice(start, start + USERS_PER_PAYLOAD);
      payloads.push(JSON.stringify({ ...signal, userIds }));
    }
  }
  if (payloads.length === 0) return;
  await tx.execute(
    sql`select pg_notify(${CHANNEL}, payload) from unnest(${sql.param(payloads)}::text[]) payload`,
  );
}

export async function listenForSignals(driver: Driver, log: Logger): Promise<Signals> {
  const subscribers = new Set<SignalSubscriber>();

  function tellAll(tell: (subscriber: SignalSubscriber) => void | Promise<void>): void {
    for (const subscriber of subscribers) {
      Promise.resolve(subscriber)
        .then(tell)
        .catch((err: unknown) => log.error({ err }, 'A signal could not be handled'));
    }
  }

  await driver.listen(CHANNEL, {
    onPayload: (payload) => tellAll(({ onSignal }) => onSignal(JSON.parse(payload) as Signal)),
    onReconnect: () => tellAll(({ onReconnect }) => onReconnect?.()),
  });

  return {
    subscribe(subscriber) {
      subscribers.add(subscriber);
      return () => void subscribers.delete(subscriber);
    },
  };
}
