import { randomBytes } from 'node:crypto';
import { Refusal } from '@dos/core/api/errors';
import { limits } from '@dos/core/limits';
import { subHours } from 'date-fns/subHours';
import { and, eq, lte, ne, type SQL } from 'drizzle-orm';
import { hashToken, type Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { deletedSessions, sessions } from '../../db/schema/account/sign-in';
import { sendSignal, type Signal } from '../../realtime/signals';

/** Returns the token, of which only a hash is kept. */
export async function startSession(tx: Database, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx
    .insert(sessions)
    .values({ userId, tokenHash: hashToken(token), createdAt: now, lastUsedAt: now });
  return token;
}

/** Ends the sessions that match, and closes their sockets. */
function endSessions(db: Database, which: SQL | undefined): Promise<void> {
  return db.transaction(async (tx) => {
    const ended = await tx.delete(sessions).where(which).returning();
    const signals = ended.map(({ id, userId }): Signal => ({
      kind: 'sessions-ended',
      userIds: [userId],
      sessionId: id,
    }));
    await sendSignal(tx, ...signals);
  });
}

export function endSession({ db }: Context, { sessionId }: Viewer): Promise<void> {
  return endSessions(db, eq(sessions.id, sessionId));
}

export function endOtherSessions({ db }: Context, { id, sessionId }: Viewer): Promise<void> {
  return endSessions(db, and(eq(sessions.userId, id), ne(sessions.id, sessionId)));
}

const idleSince = (now: Date): Date => subHours(now, 24 * limits.idleSessionDays);

export function endIdleSessions({ db, clock }: Context): Promise<void> {
  return endSessions(db, lte(sessions.lastUsedAt, idleSince(clock.now())));
}

/** Keeps the session alive, with one write an hour at most, or ends it if it has lain idle. */
export async function renewSession(context: Context, viewer: Viewer): Promise<void> {
  const [now, lastUsedAt] = [context.clock.now(), new Date(viewer.sessionUsedAt)];
  if (lastUsedAt > subHours(now, 1)) return;
  if (lastUsedAt <= idleSince(now)) {
    // Refused even if it cannot be ended now. The daily job then does that.
    await endSession(context, viewer).catch(() => undefined);
    throw new Refusal('unauthenticated', 'Sign in to continue.');
  }
  await context.db
    .update(sessions)
    .set({ lastUsedAt: now })
    .where(eq(sessions.id, viewer.sessionId));
}

/** Call it before the sessions end. Their phones then erase what they hold of the account. */
export async function markSessionsDeleted(tx: Database, userId: string): Promise<void> {
  const { tokenHash } = sessions;
  const held = tx.select({ tokenHash }).from(sessions).where(eq(sessions.userId, userId));
  await tx.insert(deletedSessions).select(held);
}

/** Signs the user out everywhere, for deletion and suspension. */
export async function endAllSessions(tx: Database, userId: string): Promise<void> {
  await tx.delete(sessions).where(eq(sessions.userId, userId));
  await sendSignal(tx, { kind: 'sessions-ended', userIds: [userId] });
}
