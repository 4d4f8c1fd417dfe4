import { changesOfCall, type Change } from '@dos/core/api/changes';
import type { Endpoint } from '@dos/core/api/endpoint';
import {
  readAudiences,
  readDependantMarks,
  readSharedAudiences,
  type Listener,
  type Mark,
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
export async function signalChange(
  tx: Database,
  changes: Change | Change[],
  now: Date,
): Promise<void> {
  await tell(tx, await readAudiences(tx, [changes].flat(), now));
}

/** As `signalChange`, and likewise for every record that this one reaches now. */
export async function signalWithDependants(
  tx: Database,
  change: Change,
  authorId: string,
  now: Date,
): Promise<void> {
  await signalChange(tx, [change, ...(await readDependantMarks(tx, [change], authorId, now))], now);
}

/** For an account that has closed or come back. */
export async function signalSharedRecords(tx: Database, userId: string, now: Date): Promise<void> {
  await tell(tx, await readSharedAudiences(tx, userId, now));
}

function inOnlyOne(before: Mark[], after: Mark[]): Mark[] {
  const keyOf = ({ subject, id, userId, detail }: Mark): string => subject + id + userId + detail;
  const [had, has] = [new Set(before.map(keyOf)), new Set(after.map(keyOf))];
  return [...before, ...after].filter((one) => had.has(keyOf(one)) !== has.has(keyOf(one)));
}

/**
 * Runs a request and, once it has committed, signals what its operation declares: to the editor,
 * to whoever could see the record before or can now, and likewise for each record that it reached.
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
  const readMarks = (): Promise<Mark[]> => readDependantMarks(db, named, call.me, clock.now());

  const [before, marks] = await Promise.all([readAudiences(db, named, clock.now()), readMarks()]);
  const reply = await write();
  try {
    const changes = changesGiven(reply);
    const reached = inOnlyOne(marks, await readMarks());
    await tell(db, [
      ...changes.map((change) => ({ ...change, userId: call.me })),
      ...before,
      ...reached.filter((mark): mark is Listener => mark.userId !== null),
      ...(await readAudiences(db, [...changes, ...reached], clock.now())),
    ]);
  } catch (err) {
    // The write stands. When the database is back, every socket reconnects and catches up.
    log.error({ err }, 'A change could not be signalled');
  }
  return reply;
}
