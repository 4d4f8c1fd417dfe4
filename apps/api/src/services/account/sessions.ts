import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { hashToken, type Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { deletedSessions, sessions } from '../../db/schema/account/sign-in';
import { sendSignal } from '../../realtime/signals';

/** Returns the token, of which only a hash is kept. */
export async function startSession(tx: Database, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx.insert(sessions).values({ userId, tokenHash: hashToken(token), createdAt: now });
  return token;
}

export function endSession({ db }: Context, { id, sessionId }: Viewer): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.delete(sessions).where(eq(sessions.id, sessionId));
    await sendSignal(tx, { kind: 'sessions-ended', userIds: [id], sessionId });
  });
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
