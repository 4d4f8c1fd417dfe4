import type { Account } from '@dos/core/api/account/profile';
import { signInApi } from '@dos/core/api/account/sign-in';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { request } from '@/lib/api/client';
import { failureMessage, isRefusal } from '@/lib/api/failures';
import { formatTime } from '@/lib/i18n/dates';

export interface SentCode {
  phone: string;
  resendAt: number;
  /** The server could not say that a text went. */
  isUnconfirmed: boolean;
}

export interface SignInFlow {
  /** Null until a code is on its way. */
  sent: SentCode | null;
  problem: string | undefined;
  isSending: boolean;
  isVerifying: boolean;
  sendCode: (phone: string) => void;
  verify: (phone: string, code: string, onWrongCode: () => void) => void;
  changeNumber: () => void;
}

export type EnterAccount = (token: string, account: Account) => Promise<void>;

export function useSignIn(enterAccount: EnterAccount): SignInFlow {
  const { t } = useTranslation();
  const [sent, setSent] = useState<SentCode | null>(null);
  const [problem, setProblem] = useState<string>();

  function explain(error: Error): void {
    const { lockedUntil, attemptsLeft, fields } = isRefusal(error) ? error.details : {};
    if (lockedUntil) setProblem(t('account.signIn.locked', { time: formatTime(lockedUntil) }));
    else if (attemptsLeft && isRefusal(error, 'wrong_code'))
      setProblem(t('account.signIn.attemptsLeft', { count: attemptsLeft }));
    else setProblem(Object.values(fields ?? {})[0] ?? failureMessage(error));
  }

  const awaitCode = (phone: string, resendSeconds: number, isUnconfirmed = false): void =>
    setSent({ phone, resendAt: Date.now() + resendSeconds * 1000, isUnconfirmed });
  const clearProblem = (): void => setProblem(undefined);

  // `useApiMutation` would bring navigation and every contract into the first download.
  const sending = useMutation({
    mutationFn: (phone: string) => request(signInApi.requestCode, { body: { phone } }),
    onMutate: clearProblem,
    onSuccess: ({ phone, resendAfterSeconds }) => awaitCode(phone, resendAfterSeconds),
    // In these two cases a code may be out, so the user needs somewhere to enter it.
    onError: (error, phone) => {
      if (isRefusal(error, 'resend_too_soon')) {
        return awaitCode(phone, error.details.retryAfterSeconds ?? 0);
      }
      if (isRefusal(error) && error.details.mayStillArrive) {
        awaitCode(phone, error.details.retryAfterSeconds ?? 0, true);
      }
      explain(error);
    },
  });
  const verifying = useMutation({
    mutationFn: (body: { phone: string; code: string }) => request(signInApi.verifyCode, { body }),
    onMutate: clearProblem,
    onSuccess: ({ token, user }) => enterAccount(token, user),
    onError: explain,
  });

  return {
    sent,
    problem,
    isSending: sending.isPending,
    isVerifying: verifying.isPending,
    sendCode: (phone) => sending.mutate(phone),
    verify: (phone, code, onWrongCode) =>
      verifying.mutate(
        { phone, code },
        {
          onError: (error) =>
            isRefusal(error, 'wrong_code', 'code_expired', 'locked') && onWrongCode(),
        },
      ),
    changeNumber: () => {
      clearProblem();
      setSent(null);
    },
  };
}
