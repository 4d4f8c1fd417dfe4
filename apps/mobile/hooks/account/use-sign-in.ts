import { signInApi } from '@dos/core/api/account/sign-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/hooks/api/use-api';
import { failureMessage, isRefusal } from '@/lib/api/failures';
import { formatTime } from '@/lib/i18n/dates';
import { accountsReplacedBy } from '@/stores/account/dormant-accounts';
import { beginSession } from '@/stores/account/session-lifecycle';
import { eraseAccountWork } from './forget-account';

export interface SentCode {
  phone: string;
  resendAt: number;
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

export function useSignIn(): SignInFlow {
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

  const awaitCode = (phone: string, resendSeconds: number): void =>
    setSent({ phone, resendAt: Date.now() + resendSeconds * 1000 });
  const clearProblem = (): void => setProblem(undefined);

  const sending = useApiMutation(signInApi.requestCode, {
    onMutate: clearProblem,
    onSuccess: ({ phone, resendAfterSeconds }) => awaitCode(phone, resendAfterSeconds),
    // In these two cases a code may be out, so the user needs somewhere to enter it.
    onError: (error, { body }) => {
      if (isRefusal(error, 'resend_too_soon')) {
        return awaitCode(body.phone, error.details.retryAfterSeconds ?? 0);
      }
      if (isRefusal(error) && error.details.mayStillArrive) awaitCode(body.phone, 0);
      explain(error);
    },
  });
  const verifying = useApiMutation(signInApi.verifyCode, {
    onMutate: clearProblem,
    onSuccess: async ({ token, user }) => {
      for (const userId of await accountsReplacedBy(user)) await eraseAccountWork(userId);
      await beginSession(token, user);
    },
    onError: explain,
  });

  return {
    sent,
    problem,
    isSending: sending.isPending,
    isVerifying: verifying.isPending,
    sendCode: (phone) => sending.mutate({ body: { phone } }),
    verify: (phone, code, onWrongCode) =>
      verifying.mutate(
        { body: { phone, code } },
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
