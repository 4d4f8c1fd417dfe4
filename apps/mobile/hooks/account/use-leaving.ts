import { accountDataApi } from '@dos/core/api/account/data';
import { signInApi } from '@dos/core/api/account/sign-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation, useApiQuery, type ApiQuery } from '@/hooks/api/use-api';
import { isFinal, isRefusal } from '@/lib/api/failures';
import { confirm } from '@/lib/device/confirm/confirm';
import { showFailure, showToast } from '@/lib/toast';
import { leaveSession } from '@/stores/account/left-sessions';
import { useSession } from '@/stores/account/session';
import { useHealthQueue } from '@/stores/health/queue';
import { useSaves } from '@/stores/saving/saves';
import { forgetAccount } from './forget-account';
import { useAccount, useAccountQuery } from './use-account';

/** What the user has saved or taken back, and the server may not know. A failed save is a draft. */
function countUnsynced(): number {
  const saves = useSaves.getState().saves.filter(({ stage }) => stage !== 'failed');
  return saves.length + useHealthQueue.getState().edits.length;
}

/** Asks first, and says so if unsynced changes would be lost. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { id } = useAccount();

  return async () => {
    const count = countUnsynced();
    const isSure = await confirm(
      count > 0
        ? {
            title: t('account.settings.signOut.pendingTitle', { count }),
            message: t('account.settings.signOut.pendingHint'),
            confirmLabel: t('account.settings.signOut.anyway'),
          }
        : {
            title: t('account.settings.signOut.title'),
            message: t('account.settings.signOut.hint'),
            confirmLabel: t('account.settings.signOut.action'),
          },
    );
    if (!isSure) return;
    const { session } = useSession.getState();
    if (session) await leaveSession(session.token);
    await forgetAccount(id);
  };
}

export function useSignOutOthers(): () => Promise<void> {
  const { t } = useTranslation();
  const { mutate } = useApiMutation(signInApi.signOutOthers, {
    onSuccess: () => showToast(t('account.settings.signOutOthers.done')),
  });
  return async () => {
    const isSure = await confirm({
      title: t('account.settings.signOutOthers.title'),
      message: t('account.settings.signOutOthers.hint'),
      confirmLabel: t('account.settings.signOutOthers.action'),
    });
    if (isSure) mutate({});
  };
}

export function useDogsAtStake(): ApiQuery<typeof accountDataApi.dogsAtStake> {
  return useApiQuery(accountDataApi.dogsAtStake, {}, { retention: 'never', staleTime: 0 });
}

interface AccountDeletion {
  deleteAccount: (confirm: string) => void;
  isPending: boolean;
  /** What is known of a try that got no answer. */
  note: string | undefined;
}

/** It is never sent again by itself. The next request tells whether the account is still there. */
export function useAccountDeletion(): AccountDeletion {
  const { t } = useTranslation();
  const { id } = useAccount();
  const { dataUpdatedAt: seenAt, refetch } = useAccountQuery();
  const [unansweredAt, setUnansweredAt] = useState<number>();
  const { mutate, isPending } = useApiMutation(accountDataApi.remove, {
    onMutate: () => setUnansweredAt(undefined),
    onSuccess: async () => {
      await forgetAccount(id);
      showToast(t('account.settings.deletion.done'));
    },
    onError: (error) => {
      // An earlier try went through, and the app has already said so.
      if (isRefusal(error) && error.details.accountDeleted) return;
      if (isFinal(error) || isRefusal(error, 'unauthenticated', 'rate_limited')) {
        return showFailure(error);
      }
      setUnansweredAt(Date.now());
      if (useSession.getState().session) void refetch();
    },
  });
  return {
    deleteAccount: (confirm) => mutate({ body: { confirm } }),
    isPending,
    note:
      unansweredAt === undefined
        ? undefined
        : t(seenAt > unansweredAt ? 'saving.deletionMissed' : 'saving.deletionInDoubt'),
  };
}
