import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { users } from '../../../db/schema/account/users';
import { OperatorError } from '../../../operator-error';
import { closeAccount, spreadAccountStatus } from '../../account/closing';
import { signalSharedRecords } from '../../changes';

async function holdAccount(tx: Database, userId: string): Promise<void> {
  const [user] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .for('no key update');
  if (!user) throw new OperatorError(`No account has the id ${userId}.`);
}

/** Hides the account everywhere and keeps its number from signing in. Nothing is deleted. */
export function suspendAccount({ db, clock }: Context, userId: string): Promise<void> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    await holdAccount(tx, userId);
    await closeAccount(tx, userId, { suspendedAt: now }, now);
  });
}

export function reinstateAccount({ db, clock }: Context, userId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await holdAccount(tx, userId);
    await tx.update(users).set({ suspendedAt: null }).where(eq(users.id, userId));
    await spreadAccountStatus(tx, userId);
    await signalSharedRecords(tx, userId, clock.now());
  });
}
