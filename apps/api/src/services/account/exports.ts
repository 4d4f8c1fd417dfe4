import { open, type FileHandle } from 'node:fs/promises';
import type { DataExport } from '@dos/core/api/account/data';
import { limits } from '@dos/core/limits';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, isNull, lte, or } from 'drizzle-orm';
import { found, notFound } from '../../access/found';
import { isLinkValid, signLink, type LinkProof } from '../../access/signing';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { onlyRow } from '../../db/database';
import { lock } from '../../db/locks';
import { dataExports } from '../../db/schema/account/exports';
import { signalChange } from '../changes';
import { notify } from '../inbox/notify';
import { exportContents } from './export-contents';

const { id: exportId, userId, readyAt, expiresAt } = dataExports;

function toDataExport(context: Context, row: typeof dataExports.$inferSelect): DataExport {
  return {
    id: row.id,
    status: row.readyAt ? 'ready' : 'preparing',
    requestedAt: row.requestedAt.toISOString(),
    expiresAt: row.expiresAt?.toISOString() ?? null,
    url: row.readyAt && `/me/export/${row.id}.zip?${signLink(context, `export:${row.id}`)}`,
  };
}

/** An account has one export at a time. Asking again while it is prepared changes nothing. */
export function requestExport(context: Context, viewer: Viewer): Promise<DataExport> {
  return context.db.transaction(async (tx) => {
    await lock(tx, 'export', viewer.id);
    const [latest] = await tx.select().from(dataExports).where(eq(userId, viewer.id));
    if (latest && !latest.readyAt) return toDataExport(context, latest);

    await tx.delete(dataExports).where(eq(userId, viewer.id));
    const values = { userId: viewer.id, requestedAt: context.clock.now() };
    const created = onlyRow(await tx.insert(dataExports).values(values).returning());
    await context.jobs.enqueue(tx, 'build-export', { exportId: created.id });
    return toDataExport(context, created);
  });
}

export async function readLatestExport(
  context: Context,
  viewer: Viewer,
): Promise<DataExport | null> {
  const [latest] = await context.db
    .select()
    .from(dataExports)
    .where(and(eq(userId, viewer.id), or(isNull(expiresAt), gt(expiresAt, context.clock.now()))));
  return latest ? toDataExport(context, latest) : null;
}

export async function openExport(
  context: Context,
  viewer: Viewer,
  id: string,
  proof: LinkProof,
): Promise<FileHandle> {
  if (!isLinkValid(context, `export:${id}`, proof)) throw notFound('export');
  const isTheirs = and(eq(exportId, id), eq(userId, viewer.id), gt(expiresAt, context.clock.now()));
  found(await context.db.select().from(dataExports).where(isTheirs), 'export');
  return open(context.exportStore.pathOf(id));
}

/** Deletes exports that expired, were replaced or whose account is gone. */
export async function sweepExports({ db, clock, exportStore }: Context): Promise<void> {
  await db.delete(dataExports).where(lte(expiresAt, clock.now()));
  await exportStore.keepOnly(async () =>
    (await db.select({ id: exportId }).from(dataExports)).map(({ id }) => id),
  );
}

function markReady({ db, clock }: Context, id: string): Promise<void> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    const [done] = await tx
      .update(dataExports)
      .set({ readyAt: now, expiresAt: addDays(now, limits.exportDays) })
      .where(and(eq(exportId, id), isNull(readyAt)))
      .returning();
    if (!done) return;
    await signalChange(tx, { subject: 'export', id: done.userId }, now);
    if (now <= addMinutes(done.requestedAt, 1)) return;
    await notify(tx, {
      recipients: [done.userId],
      topic: 'account',
      title: 'Your data is ready',
      body: `You can download it for the next ${limits.exportDays} days.`,
      subject: { type: 'export', id },
      actorId: null,
      at: now,
    });
  });
}

export async function buildExport(context: Context, job: { exportId: string }): Promise<void> {
  const [waiting] = await context.db
    .select()
    .from(dataExports)
    .where(and(eq(exportId, job.exportId), isNull(readyAt)));
  if (waiting) {
    await context.exportStore.save(waiting.id, await exportContents(context, waiting.userId));
    await markReady(context, waiting.id);
  }
  // Takes the export before this one, and this one too if its account was deleted meanwhile.
  await sweepExports(context);
}
