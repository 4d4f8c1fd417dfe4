import type { Account } from '@dos/core/api/account/profile';
import { cellCentre, cellOf, type Position } from '@dos/core/places/grid';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { users } from '../../db/schema/account/users';
import { readAccount } from '../account/profile';

/** Only the cell is kept, and only Nearby reads it. Null, or the home cell, ends the visit. */
export async function setVisiting(
  { db, gazetteer }: Context,
  viewer: Viewer,
  position: Position | null,
): Promise<Account> {
  const cell = position && cellOf(position);
  const visitingCell = cell === viewer.cell ? null : cell;
  const town = visitingCell === null ? null : await gazetteer.nearest(cellCentre(visitingCell));
  await db
    .update(users)
    .set({ visitingCell, visitingAreaName: town?.name ?? null })
    .where(eq(users.id, viewer.id));
  return readAccount(db, viewer.id);
}
