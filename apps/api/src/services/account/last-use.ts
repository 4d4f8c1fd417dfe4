import { utcToday } from '@dos/core/calendar';
import { and, eq, lt } from 'drizzle-orm';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { users } from '../../db/schema/account/users';

/** Keeps the viewer's dogs in Nearby. It writes once a day at most. */
export async function noteUse({ db, clock }: Context, viewer: Viewer): Promise<void> {
  const today = utcToday(clock.now());
  if (viewer.lastUsedOn >= today) return;
  await db
    .update(users)
    .set({ lastUsedOn: today })
    .where(and(eq(users.id, viewer.id), lt(users.lastUsedOn, today)));
}
