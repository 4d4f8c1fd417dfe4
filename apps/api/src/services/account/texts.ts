import { Refusal, fieldRefusal } from '@dos/core/api/errors';
import { readPhone } from '@dos/core/phone';
import { normalizeIP } from '@fastify/rate-limit';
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
async function claimsOf(tx: Database, context: Context, text: OutgoingText): Promise<Claim[]> {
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
  // An invite answers the same whether or not the number has an account.
  const isToAccount = !text.senderId && (await tx.$count(users, eq(users.phone, text.to))) > 0;
  const toNewNumbers: Claim[] = isToAccount ? [] : [['textsToNewNumbers']];
  return [...own, ['textsFromAddress', address], ...toNewNumbers, ['texts']];
}

/** Counts a text before it is sent, so that a slow gateway lets none past the caps. */
export async function countText(
  tx: Database,
  context: Context,
  text: OutgoingText,
): Promise<CountedText> {
  return { ...text, useIds: await spend(tx, context, ...(await claimsOf(tx, context, text))) };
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
