import { Refusal } from '@dos/core/api/errors';
import type { SaveResult } from '@dos/core/api/saving';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow } from '../db/database';
import { saveTickets } from '../db/schema/saving';

// A write and its sender's question about it race for one row. Whichever comes first decides, so
// the answer stays true however late the write arrives.

type Status = SaveResult['status'];

interface Ticket {
  userId: string;
  id: string;
}

/** A write that has run for this long was cut off with its server. */
const LONGEST_WRITE_MS = 5 * 60_000;
const KEPT_MS = 30 * 24 * 3_600_000;

function isTicket({ userId, id }: Ticket): SQL | undefined {
  return and(eq(saveTickets.userId, userId), eq(saveTickets.id, id));
}

/** Gives the ticket this status unless it has one, and returns the one that it has. */
async function claim({ db, clock }: Context, ticket: Ticket, status: Status): Promise<Status> {
  const now = clock.now();
  const isCutOff = and(
    eq(saveTickets.status, 'running'),
    lt(saveTickets.createdAt, new Date(now.getTime() - LONGEST_WRITE_MS)),
  );
  const rows = await db
    .insert(saveTickets)
    .values({ ...ticket, status, createdAt: now })
    .onConflictDoUpdate({
      target: [saveTickets.userId, saveTickets.id],
      set: { status: sql`case when ${isCutOff} then ${status} else ${saveTickets.status} end` },
    })
    .returning({ status: saveTickets.status });
  return onlyRow(rows).status;
}

/** Runs a write unless its sender has given it up, and notes the result under its ticket, if any. */
export async function withTicket<Reply>(
  context: Context,
  userId: string,
  id: string | undefined,
  write: () => Reply | Promise<Reply>,
): Promise<Reply> {
  if (id === undefined) return write();
  const { db, log } = context;
  const ticket = { userId, id };
  if ((await claim(context, ticket, 'running')) === 'missed') {
    throw new Refusal('conflict', 'This arrived after it was given up. Try again.');
  }
  // The write's own result still goes to its sender.
  const report = (err: unknown): void => log.error({ err }, 'A ticket could not be updated');
  try {
    const reply = await write();
    await db.update(saveTickets).set({ status: 'saved' }).where(isTicket(ticket)).catch(report);
    return reply;
  } catch (error) {
    const isUnsaved = and(isTicket(ticket), eq(saveTickets.status, 'running'));
    await db.delete(saveTickets).where(isUnsaved).catch(report);
    throw error;
  }
}

export async function closeTicket(context: Context, ticket: Ticket): Promise<SaveResult> {
  return { status: await claim(context, ticket, 'missed') };
}

export async function forgetOldTickets({ db, clock }: Context): Promise<void> {
  const oldest = new Date(clock.now().getTime() - KEPT_MS);
  await db.delete(saveTickets).where(lt(saveTickets.createdAt, oldest));
}
