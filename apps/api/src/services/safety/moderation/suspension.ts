import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { users } from '../../../db/schema/account/users';
import { formerAccounts } from '../../../db/schema/safety';
import { OperatorError } from '../../../operator-error';
import { closeAccount, recalculateRatingsBy, signalAccountStatus } from '../../account/closing';

/**
 * The account that answers for this id: its own, or its number's next one. If the number has none
 * now, it gives null, and the number itself is marked as suspended or not.
 */
async function holdAccount(
  tx: Database,
  id: string,
  suspendedAt: Date | null,
): Promise<string | null> {
  const isThisOne = eq(formerAccounts.id, id);
  const [former] = await tx.select().from(formerAccounts).where(isThisOne).for('no key update');
  if (former?.numberHash) {
    const hadSameNumber = eq(formerAccounts.numberHash, former.numberHash);
    await tx.update(formerAccounts).set({ suspendedAt }).where(hadSameNumber);
    return null;
  }
  const [user] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, former?.successorId ?? id), isNull(users.deletedAt)))
    .for('no key update');
  if (!user) throw new OperatorError(`No account has the id ${id}.`);
  return user.id;
}

/** Hides the account everywhere and keeps its number from signing in. Nothing is deleted. */
export function suspendAccount({ db, clock }: Context, id: string): Promise<void> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    const userId = await holdAccount(tx, id, now);
    if (!userId) return;
    await closeAccount(tx, userId, { suspendedAt: now }, now);
    await signalAccountStatus(tx, userId, now);
  });
}

export function reinstateAccount({ db, clock }: Context, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    const userId = await holdAccount(tx, id, null);
    if (!userId) return;
    await tx.update(users).set({ suspendedAt: null }).where(eq(users.id, userId));
    await recalculateRatingsBy(tx, userId);
    await signalAccountStatus(tx, userId, clock.now());
  });
}
