import { changesOfCall, type Change } from '@dos/core/api/changes';
import type { Endpoint } from '@dos/core/api/endpoint';
import {
  readAudience,
  readDependantAudiences,
  readSharedAudiences,
  type Listener,
} from '../access/audiences';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { sendSignal, type Signal } from '../realtime/signals';

function tell(db: Database, listeners: Listener[]): Promise<void> {
  const signals = new Map<string, Signal>();
  for (const { subject, id, userId } of listeners) {
    const signal = signals.get(subject + id) ?? { kind: 'changed', subject, id, userIds: [] };
    if (!signal.userIds.includes(userId)) signal.userIds.push(userId);
    signals.set(subject + id, signal);
  }
  return sendSignal(db, ...signals.values());
}

/** For a change that no request makes. Call it before anyone loses sight of the record. */
export async function signalChange(tx: Database, change: Change, now: Date): Promise<void> {
  await tell(tx, await readAudience(tx, change, now));
}

/** For an account that closes or comes back. Call it while the account is open. */
export async function signalSharedRecords(tx: Database, userId: string, now: Date): Promise<void> {
  await tell(tx, await readSharedAudiences(tx, userId, now));
}

function inOnlyOne(before: Listener[], after: Listener[]): Listener[] {
  const keyOf = ({ subject, id, userId }: Listener): string => subject + id + userId;
  const [had, has] = [new Set(before.map(keyOf)), new Set(after.map(keyOf))];
  return [...before, ...after].filter((one) => had.has(keyOf(one)) !== has.has(keyOf(one)));
}

/**
 * Runs a request and, once it has committed, signals what its operation declares: to the editor,
 * to whoever could see the record before or can now, and to whoever gained or lost another by it.
 */
export async function withChangeSignals<Reply>(
  { db, clock, log }: Context,
  endpoint: Endpoint,
  call: { me: string; params: unknown },
  write: () => Reply | Promise<Reply>,
): Promise<Reply> {
  const changesGiven = (reply?: Reply): Change[] =>
    changesOfCall(endpoint, { ...call, reply }).flatMap(({ subject, id }) =>
      id ? { subject, id } : [],
    );
  const named = changesGiven();

  async function listenersNow(changes: Change[]): Promise<[Listener[], Listener[]]> {
    const now = clock.now();
    const [direct, dependant] = await Promise.all([
      Promise.all(changes.map((change) => readAudience(db, change, now))),
      Promise.all(named.map((change) => readDependantAudiences(db, change, call.me, now))),
    ]);
    return [direct.flat(), dependant.flat()];
  }

  const [before, dependantBefore] = await listenersNow(named);
  const reply = await write();
  try {
    const changes = changesGiven(reply);
    const [after, dependantAfter] = await listenersNow(changes);
    const editor = changes.map((change) => ({ ...change, userId: call.me }));
    await tell(db, [...editor, ...before, ...after, ...inOnlyOne(dependantBefore, dependantAfter)]);
  } catch (err) {
    // The write stands. When the database is back, every socket reconnects and catches up.
    log.error({ err }, 'A change could not be signalled');
  }
  return reply;
}
