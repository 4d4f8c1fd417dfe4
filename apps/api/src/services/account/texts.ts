import { Refusal, fieldRefusal } from '@dos/core/api/errors';
import { readPhone } from '@dos/core/phone';
import { normalizeIP } from '@fastify/rate-limit';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { keyedHash } from '../../access/signing';
import type { Context } from '../../context';
import { lock } from '../../db/locks';
import { sentTexts } from '../../db/schema/account/sign-in';

export interface OutgoingText {
  /** E.164. */
  to: string;
  text: string;
  /** The network address that asked for it. */
  address: string;
  /** The user behind an invite. A sign-in code has none. */
  senderId?: string;
}

interface Cap {
  key: string[];
  max: number;
  hours: number;
}

/** The E.164 form of the request's `phone` field. */
export function requirePhone(typed: string): string {
  const reading = readPhone(typed);
  if ('problem' in reading) throw fieldRefusal('phone', reading.problem);
  return reading.e164;
}

/** Invites and codes are counted apart, so that invites cannot keep a number from signing in. */
function capsOn({ to, address, senderId }: OutgoingText): Cap[] {
  const perAddress = { key: ['address', normalizeIP(address)], max: 60, hours: 1 };
  return senderId
    ? [
        perAddress,
        { key: ['sender', senderId], max: 30, hours: 24 },
        { key: ['invited', to], max: 10, hours: 24 },
      ]
    : [perAddress, { key: ['code', to], max: 8, hours: 1 }];
}

/** Counts the text towards its caps before it is sent, and returns the rows that do so. */
function reserve(context: Context, text: OutgoingText): Promise<string[]> {
  const now = context.clock.now();
  return context.db.transaction(async (tx) => {
    const rows = [];
    for (const { key, max, hours } of capsOn(text)) {
      const capKey = keyedHash(context, ...key);
      await lock(tx, 'texts', capKey);
      const recent = and(eq(sentTexts.capKey, capKey), gt(sentTexts.sentAt, subHours(now, hours)));
      if ((await tx.$count(sentTexts, recent)) >= max) {
        const wait = hours === 1 ? 'in an hour' : 'tomorrow';
        throw new Refusal('rate_limited', `Too many texts have been sent. Try again ${wait}.`);
      }
      rows.push({ capKey, sentAt: now });
    }
    const reserved = await tx.insert(sentTexts).values(rows).returning({ id: sentTexts.id });
    return reserved.map(({ id }) => id);
  });
}

/** Sends a text within the caps. It waits for the gateway, so call it outside any transaction. */
export async function sendText(context: Context, text: OutgoingText): Promise<void> {
  const { db, log, settings, sms } = context;
  const reserved = settings.hasRateLimits ? await reserve(context, text) : [];
  try {
    await sms.send(text.to, text.text);
  } catch (err) {
    log.error({ err }, 'A text could not be sent');
    await db.delete(sentTexts).where(inArray(sentTexts.id, reserved));
    throw new Refusal('sms_failed', 'The text could not be sent. Try again.');
  }
}
