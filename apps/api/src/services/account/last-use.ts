import { utcToday } from '@dos/core/calendar';
import { and, eq, lt } from 'drizzle-orm';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { users } from '../../db/schema/account/users';
import { renewSession } from './sessions';

/** Keeps the viewer's session alive and, with one write a day, their dogs in Nearby. */
export async function noteUse(context: Context, viewer: Viewer): Promise<void> {
  const { db, clock } = context;
  await renewSession(context, viewer);
  const today = utcToday(clock.now());
  if (viewer.lastUsedOn >= today) return;
  await db
    .update(users)
    .set({ lastUsedOn: today })
    .where(and(eq(users.id, viewer.id), lt(users.lastUsedOn, today)));
}
