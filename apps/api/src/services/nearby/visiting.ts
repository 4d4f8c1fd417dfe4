import type { Account } from '@dos/core/api/account/profile';
import { cellCentre, cellOf, type Position } from '@dos/core/places/grid';
import { and, eq, sql } from 'drizzle-orm';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { users } from '../../db/schema/account/users';
import { readAccount } from '../account/profile';
import { spend } from '../safety/caps/caps';

/** Only the cell is kept, and only Nearby reads it. Null, or the home cell, ends the visit. */
export async function setVisiting(
  context: Context,
  viewer: Viewer,
  position: Position | null,
): Promise<Account> {
  const { db, gazetteer } = context;
  const cell = position && cellOf(position);
  const visitingCell = cell === viewer.cell ? null : cell;
  const town = visitingCell === null ? null : await gazetteer.nearest(cellCentre(visitingCell));
  return db.transaction(async (tx) => {
    const moved = await tx
      .update(users)
      .set({ visitingCell, visitingAreaName: town?.name ?? null })
      .where(
        and(eq(users.id, viewer.id), sql`${users.visitingCell} is distinct from ${visitingCell}`),
      )
      .returning({ id: users.id });
    // Going back home is always allowed.
    if (town && moved.length > 0) await spend(tx, context, ['areaChanges', viewer.id]);
    return readAccount(tx, viewer.id);
  });
}
