import { randomInt } from 'node:crypto';
import type { Account } from '@dos/core/api/account/profile';
import { Refusal } from '@dos/core/api/errors';
import { limits } from '@dos/core/limits';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subDays } from 'date-fns/subDays';
import { and, eq, lt } from 'drizzle-orm';
import { isSameHash, keyedHash } from '../../access/signing';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { lock } from '../../db/locks';
import { sentTexts, signIns } from '../../db/schema/account/sign-in';
import { announceInvites } from '../carers/invites';
import { findOrCreateAccount } from './profile';
import { startSession } from './sessions';
import { codeText } from './text-wording';
import { requirePhone, sendText } from './texts';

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
      wrongAttempts: 0,
      lockedUntil: null,
    }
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
  const issued = { codeHash: keyedHash(context, 'code', phone, code), sentAt: now };

  const previous = await context.db.transaction(async (tx) => {
    const signIn = await holdSignIn(tx, phoneHash, now);
    const retryAfterSeconds = limits.resendSeconds - differenceInSeconds(now, signIn.sentAt);
    if (retryAfterSeconds > 0) {
      const message = `A code was just sent. You can ask for another in ${retryAfterSeconds} s.`;
      throw new Refusal('resend_too_soon', message, { retryAfterSeconds });
    }
    await tx
      .insert(signIns)
      .values({ phoneHash, ...issued })
      .onConflictDoUpdate({ target: signIns.phoneHash, set: issued });
    return signIn;
  });

  try {
    const text = codeText(code, context.settings.publicUrl);
    await sendText(context, { to: phone, text, address });
  } catch (error) {
    // Nothing arrived, so the wait does not start and the earlier code still works.
    await context.db
      .update(signIns)
      .set({ codeHash: previous.codeHash, sentAt: previous.sentAt })
      .where(and(eq(signIns.phoneHash, phoneHash), eq(signIns.codeHash, issued.codeHash)));
    throw error;
  }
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
  await tx.update(signIns).set({ wrongAttempts: 0, codeHash: null, lockedUntil }).where(thisNumber);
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
    if (!signIn.codeHash || addMinutes(signIn.sentAt, limits.codeLifetimeMinutes) <= now) {
      throw new Refusal(
        'code_expired',
        'That code has expired or was already used. Ask for a new one.',
        {
          attemptsLeft: limits.codeAttempts - signIn.wrongAttempts,
        },
      );
    }
    if (!isSameHash(signIn.codeHash, keyedHash(context, 'code', phone, code))) {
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

/** No code, lock or cap lasts longer than a day. */
export async function forgetOldSignIns({ db, clock }: Context): Promise<void> {
  const cutOff = subDays(clock.now(), 2);
  await db.delete(signIns).where(lt(signIns.sentAt, cutOff));
  await db.delete(sentTexts).where(lt(sentTexts.sentAt, cutOff));
}
