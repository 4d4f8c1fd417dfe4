import { randomInt } from 'node:crypto';
import type { Account } from '@dos/core/api/account/profile';
import { Refusal } from '@dos/core/api/errors';
import { limits } from '@dos/core/limits';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subDays } from 'date-fns/subDays';
import { subSeconds } from 'date-fns/subSeconds';
import { and, eq, lt } from 'drizzle-orm';
import { isSameHash, keyedHash } from '../../access/signing';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { lock } from '../../db/locks';
import { signIns } from '../../db/schema/account/sign-in';
import { announceInvites } from '../carers/invites';
import { findOrCreateAccount } from './profile';
import { startSession } from './sessions';
import { codeText } from './text-wording';
import { countCode, mayStillArrive, requirePhone, sendFromReserve, sendText } from './texts';

/** Each code that works adds to a guesser's chance. */
const MOST_EARLIER_CODES = 3;

type SignIn = typeof signIns.$inferSelect;

function lockedOut(lockedUntil: Date, now: Date): Refusal {
  const retryAfterSeconds = differenceInSeconds(lockedUntil, now, { roundingMethod: 'ceil' });
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  return new Refusal('locked', `Too many wrong codes. Try again in ${wait}.`, {
    lockedUntil: lockedUntil.toISOString(),
    retryAfterSeconds,
  });
}

/** The number's state, held so that parallel requests take turns. Refuses a locked number. */
async function holdSignIn(tx: Database, phoneHash: string, now: Date): Promise<SignIn> {
  await lock(tx, 'sign-in', phoneHash);
  const [signIn] = await tx.select().from(signIns).where(eq(signIns.phoneHash, phoneHash));
  if (signIn?.lockedUntil && signIn.lockedUntil > now) throw lockedOut(signIn.lockedUntil, now);
  return (
    signIn ?? {
      phoneHash,
      codeHash: null,
      sentAt: new Date(0),
      earlierCodes: [],
      wrongAttempts: 0,
      lockedUntil: null,
    }
  );
}

/** The codes that work now, oldest first. */
function liveCodes({ codeHash, sentAt, earlierCodes }: SignIn, now: Date): SignIn['earlierCodes'] {
  const newest = codeHash ? [{ hash: codeHash, sentAt: sentAt.toISOString() }] : [];
  return [...earlierCodes, ...newest].filter(
    (code) => addMinutes(code.sentAt, limits.codeLifetimeMinutes) > now,
  );
}

export async function requestCode(
  context: Context,
  typedPhone: string,
  address: string,
): Promise<{ phone: string; resendAfterSeconds: number }> {
  const phone = requirePhone(typedPhone);
  const now = context.clock.now();
  const phoneHash = keyedHash(context, 'phone', phone);
  const code = String(randomInt(10 ** limits.codeDigits)).padStart(limits.codeDigits, '0');
  const codeHash = keyedHash(context, 'code', phone, code);
  const text = { to: phone, text: codeText(code, context.settings.publicUrl), address };

  const { previous, counted } = await context.db.transaction(async (tx) => {
    const signIn = await holdSignIn(tx, phoneHash, now);
    const retryAfterSeconds = limits.resendSeconds - differenceInSeconds(now, signIn.sentAt);
    if (retryAfterSeconds > 0) {
      const message = `A code was just sent. You can ask for another in ${retryAfterSeconds} s.`;
      throw new Refusal('resend_too_soon', message, { retryAfterSeconds });
    }
    const earlierCodes = liveCodes(signIn, now).slice(-MOST_EARLIER_CODES);
    const issued = { codeHash, sentAt: now, earlierCodes };
    await tx
      .insert(signIns)
      .values({ phoneHash, ...issued })
      .onConflictDoUpdate({ target: signIns.phoneHash, set: issued });
    return { previous: signIn, counted: await countCode(tx, context, text) };
  });
  if (counted instanceof Refusal) {
    void sendFromReserve(context, text);
    throw counted;
  }

  const settle = (outcome: Partial<SignIn>): Promise<unknown> =>
    context.db
      .update(signIns)
      .set(outcome)
      .where(and(eq(signIns.phoneHash, phoneHash), eq(signIns.codeHash, codeHash)));
  try {
    await sendText(context, counted);
  } catch (error) {
    // Either way the wait does not start, and the earlier codes still work.
    const earlierCodes = liveCodes(previous, now);
    if (mayStillArrive(error)) earlierCodes.push({ hash: codeHash, sentAt: now.toISOString() });
    await settle({ codeHash: null, sentAt: subSeconds(now, limits.resendSeconds), earlierCodes });
    throw error;
  }
  await settle({ earlierCodes: [] });
  return { phone, resendAfterSeconds: limits.resendSeconds };
}

async function countWrongCode(tx: Database, signIn: SignIn, now: Date): Promise<Refusal> {
  const thisNumber = eq(signIns.phoneHash, signIn.phoneHash);
  const wrongAttempts = signIn.wrongAttempts + 1;
  const attemptsLeft = limits.codeAttempts - wrongAttempts;
  if (attemptsLeft > 0) {
    await tx.update(signIns).set({ wrongAttempts }).where(thisNumber);
    return new Refusal('wrong_code', 'That code is not right.', { attemptsLeft });
  }
  const lockedUntil = addMinutes(now, limits.lockMinutes);
  await tx
    .update(signIns)
    .set({ wrongAttempts: 0, codeHash: null, earlierCodes: [], lockedUntil })
    .where(thisNumber);
  return lockedOut(lockedUntil, now);
}

export async function verifyCode(
  context: Context,
  typedPhone: string,
  code: string,
): Promise<{ token: string; user: Account }> {
  const phone = requirePhone(typedPhone);
  const now = context.clock.now();
  const phoneHash = keyedHash(context, 'phone', phone);

  const outcome = await context.db.transaction(async (tx) => {
    const signIn = await holdSignIn(tx, phoneHash, now);
    const codes = liveCodes(signIn, now);
    if (codes.length === 0) {
      throw new Refusal(
        'code_expired',
        'That code has expired or was already used. Ask for a new one.',
        {
          attemptsLeft: limits.codeAttempts - signIn.wrongAttempts,
        },
      );
    }
    const typedHash = keyedHash(context, 'code', phone, code);
    if (!codes.some(({ hash }) => isSameHash(hash, typedHash))) {
      // Returned, because throwing would roll the count back.
      return countWrongCode(tx, signIn, now);
    }
    await tx.delete(signIns).where(eq(signIns.phoneHash, phoneHash));
    const user = await findOrCreateAccount(tx, phone, now);
    await announceInvites(tx, phone, now);
    return { token: await startSession(tx, user.id, now), user };
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

/** No code or lock lasts longer than a day. */
export async function forgetOldSignIns({ db, clock }: Context): Promise<void> {
  const cutOff = subDays(clock.now(), 2);
  await db.delete(signIns).where(lt(signIns.sentAt, cutOff));
}
