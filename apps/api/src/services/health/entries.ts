import { randomUUID } from 'node:crypto';
import type { Page, PageQuery } from '@dos/core/api/common';
import { Refusal, fieldRefusal } from '@dos/core/api/errors';
import {
  BLANK_DETAILS,
  healthApi,
  wholeEntry,
  type EntryChanges,
  type EntryFields,
  type HealthEntry,
  type NewEntry,
} from '@dos/core/api/health';
import { latestToday } from '@dos/core/calendar';
import { TOO_FAR_AHEAD, isTooFarAhead } from '@dos/core/health/dates';
import { and, eq, type SQL } from 'drizzle-orm';
import { requireCarer } from '../../access/dogs';
import { found } from '../../access/found';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { isRepeatedCreate } from '../../db/client-ids';
import { onlyRow, type Database } from '../../db/database';
import { pastTimeCursor, toPage } from '../../db/paging';
import { healthEntries, spentHealthIds } from '../../db/schema/health';
import { requireMergeable } from '../conflicts';

interface EntryAddress {
  dogId: string;
  entryId: string;
}

function isAt({ dogId, entryId }: EntryAddress): SQL | undefined {
  return and(eq(healthEntries.dogId, dogId), eq(healthEntries.id, entryId));
}

/** False if the id was already spent. */
async function spend(tx: Database, dogId: string, id: string): Promise<boolean> {
  const rows = await tx
    .insert(spentHealthIds)
    .values({ dogId, id })
    .onConflictDoNothing()
    .returning();
  return rows.length > 0;
}

function requireWhole(fields: EntryFields): EntryFields {
  const { data, error } = wholeEntry.safeParse(fields);
  if (data) return data;
  const { path, message } = onlyRow(error.issues);
  throw fieldRefusal(path.join('.'), message);
}

function requireNearDate(date: string, now: Date): void {
  if (isTooFarAhead(date, latestToday(now))) throw fieldRefusal('date', TOO_FAR_AHEAD);
}

/** In an order that no edit changes, so that paging never skips or repeats an entry. */
export async function listEntries(
  { db }: Context,
  viewer: Viewer,
  dogId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<HealthEntry>> {
  await requireCarer(db, viewer.id, dogId);
  const { createdAt, id } = healthEntries;
  const rows = await db
    .select()
    .from(healthEntries)
    .where(and(eq(healthEntries.dogId, dogId), pastTimeCursor(cursor, [createdAt, id], 'asc')))
    .orderBy(createdAt, id)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}

/** A repeat returns the entry as it is now, since another carer may have edited it meanwhile. */
export function addEntry(
  { db, clock }: Context,
  viewer: Viewer,
  dogId: string,
  { id = randomUUID(), type, ...given }: NewEntry,
): Promise<HealthEntry> {
  return db.transaction(async (tx) => {
    await requireCarer(tx, viewer.id, dogId, { forUpdate: true });
    if (await isRepeatedCreate(tx, healthEntries.id, id, eq(healthEntries.dogId, dogId))) {
      return onlyRow(await tx.select().from(healthEntries).where(eq(healthEntries.id, id)));
    }
    if (!(await spend(tx, dogId, id))) {
      throw new Refusal('already_deleted', 'That entry has been deleted.');
    }
    requireNearDate(given.date, clock.now());
    const fields = requireWhole({ ...BLANK_DETAILS, ...given });
    return onlyRow(
      await tx
        .insert(healthEntries)
        .values({ ...fields, id, dogId, type, createdBy: viewer.id, createdAt: clock.now() })
        .returning(),
    );
  });
}

export function updateEntry(
  { db, clock }: Context,
  viewer: Viewer,
  address: EntryAddress,
  { editId, ...edit }: EntryChanges,
): Promise<HealthEntry> {
  return db.transaction(async (tx) => {
    await requireCarer(tx, viewer.id, address.dogId, { forUpdate: true });
    const entry = found(await tx.select().from(healthEntries).where(isAt(address)), 'entry');
    if (editId && !(await spend(tx, address.dogId, editId))) return entry;
    const fields = requireWhole({ ...entry, ...requireMergeable(healthApi.update, entry, edit) });
    // An entry that was stored with such a date can still be edited.
    if (fields.date !== entry.date) requireNearDate(fields.date, clock.now());
    return onlyRow(await tx.update(healthEntries).set(fields).where(isAt(address)).returning());
  });
}

export async function deleteEntry(
  { db }: Context,
  viewer: Viewer,
  address: EntryAddress,
): Promise<void> {
  const deleted = await db.transaction(async (tx) => {
    await requireCarer(tx, viewer.id, address.dogId, { forUpdate: true });
    // Spent even if there is no such entry: its add may have timed out and still be on its way.
    await spend(tx, address.dogId, address.entryId);
    return tx.delete(healthEntries).where(isAt(address)).returning({ id: healthEntries.id });
  });
  found(deleted, 'entry');
}
