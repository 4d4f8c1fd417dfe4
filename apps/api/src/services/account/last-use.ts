import { utcToday } from '@dos/core/calendar';
import { and, eq, lt } from 'drizzle-orm';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { isUnwritable } from '../../db/errors';
import { users } from '../../db/schema/account/users';
import { renewSession } from './sessions';

async function recordUse(context: Context, viewer: Viewer): Promise<void> {
  const { db, clock } = context;
  await renewSession(context, viewer);
  const today = utcToday(clock.now());
  if (viewer.lastUsedOn >= today) return;
  await db
    .update(users)
    .set({ lastUsedOn: today })
    .where(and(eq(users.id, viewer.id), lt(users.lastUsedOn, today)));
}

/** Keeps the viewer's session alive and, with one write a day, their dogs in Nearby. */
export function noteUse(context: Context, viewer: Viewer): Promise<void> {
  // Reading goes on while the disk is full.
  return recordUse(context, viewer).catch((error: Error) => {
    if (!isUnwritable(error)) throw error;
  });
}
