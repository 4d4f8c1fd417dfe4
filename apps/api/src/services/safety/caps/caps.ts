import { Refusal } from '@dos/core/api/errors';
import { addHours } from 'date-fns/addHours';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { sql } from 'drizzle-orm';
import type { Context } from '../../../context';
import { onlyRow, type Database } from '../../../db/database';
import { lock } from '../../../db/locks';
import { capUses } from '../../../db/schema/safety';
import { CAPS, TEXT_SHARES, isTextCap, type Cap, type CapName } from './table';
import { capKey, liveUses } from './uses';

/** A cap, and the ids of whom it counts for: `['requestsToOne', senderId, recipientId]`. */
export type Claim = [name: CapName, ...holders: string[]];

type Surroundings = Pick<Context, 'clock' | 'settings'>;

function capInForce({ settings }: Surroundings, name: CapName): Cap | null {
  const cap: Cap = CAPS[name];
  if ('hours' in cap && !settings.hasRateLimits) return null;
  if (!(name in TEXT_SHARES)) return cap;
  return { ...cap, max: Math.ceil((settings.smsDailyLimit * cap.max) / 100) };
}

function refusalOf(name: CapName, cap: Cap, liftsAt: Date | null, now: Date): Refusal {
  const up = { roundingMethod: 'ceil' } as const;
  const sentences = [
    cap.rule.replace('{max}', String(cap.max)),
    liftsAt && `Try again in ${formatDistanceStrict(liftsAt, now, up)}.`,
    'held' in cap && cap.remedy,
  ];
  return new Refusal(
    isTextCap(name) ? 'rate_limited' : 'limit_reached',
    sentences.filter(Boolean).join(' '),
    liftsAt ? { retryAfterSeconds: differenceInSeconds(liftsAt, now, up) } : {},
  );
}

/** What a claim would be told now, if it is refused. It holds nothing and counts nothing. */
export async function refusalFor(
  db: Database,
  context: Surroundings,
  [name, ...holders]: Claim,
): Promise<Refusal | null> {
  const cap = capInForce(context, name);
  if (!cap) return null;
  const now = context.clock.now();
  const counted =
    'held' in cap ? cap.held(holders.join(), now) : liveUses(capKey(name, holders), now);
  // An account may be over a limit, so room comes when the earliest of the latest `max` lifts.
  const { rows } = await db.execute<{ count: number; liftsAt: string | null }>(sql`
    select count(*)::int, to_json(min(lifts_at)) as "liftsAt" from (
      select * from (${counted}) counted (lifts_at) order by lifts_at desc limit ${cap.max}) latest`);
  const { count, liftsAt } = onlyRow(rows);
  return count < cap.max ? null : refusalOf(name, cap, liftsAt ? new Date(liftsAt) : null, now);
}

/**
 * Counts one use of each cap, or refuses. Call it in the transaction that does the work, before it
 * adds a record: parallel claims on any server then take turns, and a failure counts nothing.
 * Returns the ids of the uses, for `refundUses`.
 */
export async function spend(
  tx: Database,
  context: Surroundings,
  ...claims: Claim[]
): Promise<string[]> {
  const uses = [];
  for (const claim of claims) {
    const [name, ...holders] = claim;
    const cap = capInForce(context, name);
    if (!cap) continue;
    await lock(tx, `cap:${name}`, ...holders);
    const refusal = await refusalFor(tx, context, claim);
    if (refusal) throw refusal;
    if ('hours' in cap) {
      const liftsAt = addHours(context.clock.now(), cap.hours);
      uses.push({ capKey: capKey(name, holders), liftsAt });
    }
  }
  if (uses.length === 0) return [];
  const spent = await tx.insert(capUses).values(uses).returning({ id: capUses.id });
  return spent.map(({ id }) => id);
}
