import { Refusal, fieldRefusal } from '@dos/core/api/errors';
import { limits } from '@dos/core/limits';
import { readPhone } from '@dos/core/phone';
import { normalizeIP } from '@fastify/rate-limit';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { eq } from 'drizzle-orm';
import { keyedHash } from '../../access/signing';
import { UnconfirmedText } from '../../adapters/sms';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/account/users';
import { spend, type Claim } from '../safety/caps/caps';
import { refundUses } from '../safety/caps/uses';

export interface OutgoingText {
  /** E.164. */
  to: string;
  text: string;
  /** The network address that asked for it. */
  address: string;
  /** The user behind an invite. A sign-in code has none. */
  senderId?: string;
}

type CountedText = OutgoingText & { useIds: string[] };

/** The E.164 form of the request's `phone` field. */
export function requirePhone(typed: string): string {
  const reading = readPhone(typed);
  if ('problem' in reading) throw fieldRefusal('phone', reading.problem);
  return reading.e164;
}

/** Invites and codes are counted apart, so that invites cannot keep a number from signing in. */
function askersClaims(context: Context, text: OutgoingText): Claim[] {
  const number = keyedHash(context, 'phone', text.to);
  const address = keyedHash(context, 'address', normalizeIP(text.address));
  const own: Claim[] = text.senderId
    ? [
        ['invitesFromSender', text.senderId],
        ['invitesFromAddress', number, address],
        ['invitesToNumber', number],
      ]
    : [
        ['codesFromAddress', number, address],
        ['codesToNumber', number],
      ];
  return [...own, ['textsFromAddress', address]];
}

const SERVERS_CLAIMS: Claim[] = [['textsToAnyone'], ['texts']];

/** Counts a text before it is sent, so that a slow gateway lets none past the caps. */
export async function countText(
  tx: Database,
  context: Context,
  text: OutgoingText,
): Promise<CountedText> {
  const useIds = await spend(tx, context, ...askersClaims(context, text), ...SERVERS_CLAIMS);
  return { ...text, useIds };
}

/** As `countText`. When the texts for anyone are spent, it gives the reply for `sendFromReserve`. */
export async function countCode(
  tx: Database,
  context: Context,
  text: OutgoingText,
): Promise<CountedText | Refusal> {
  const useIds = await spend(tx, context, ...askersClaims(context, text));
  try {
    return { ...text, useIds: [...useIds, ...(await spend(tx, context, ...SERVERS_CLAIMS))] };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const wait = formatDistanceStrict(0, 1000 * (error.details.retryAfterSeconds ?? 0), {
      roundingMethod: 'ceil',
    });
    const message = `Texts are short today, so the last ones go only to numbers that already have an account. If no code comes, try again in ${wait}.`;
    return new Refusal('rate_limited', message, {
      mayStillArrive: true,
      retryAfterSeconds: limits.resendSeconds,
    });
  }
}

/**
 * Sends a code if its number has an account and any texts are left. The caller must neither wait for
 * it nor tell its outcome, since both would show whether the number has one.
 */
export async function sendFromReserve(context: Context, text: OutgoingText): Promise<void> {
  const { db, log } = context;
  log.warn('SMS_DAILY_LIMIT is nearly spent, so new numbers get no code');
  try {
    if ((await db.$count(users, eq(users.phone, text.to))) === 0) return;
    const useIds = await db.transaction((tx) => spend(tx, context, ['texts']));
    await sendText(context, { ...text, useIds });
  } catch (err) {
    log.error({ err }, 'An account got no code');
  }
}

/** It waits for the gateway, so call it outside any transaction. */
export async function sendText({ db, log, sms }: Context, counted: CountedText): Promise<void> {
  try {
    await sms.send(counted.to, counted.text);
  } catch (err) {
    log.error({ err }, 'A text could not be sent');
    if (err instanceof UnconfirmedText) {
      const message = 'The text may be late or lost. If it comes, it will work.';
      throw new Refusal('sms_failed', message, { mayStillArrive: true });
    }
    await refundUses(db, counted.useIds);
    throw new Refusal('sms_failed', 'The text could not be sent. Try again.');
  }
}

export function mayStillArrive(failure: unknown): boolean {
  return failure instanceof Refusal && failure.details.mayStillArrive === true;
}
