import { accountDataApi } from '@dos/core/api/account/data';
import { useTranslation } from 'react-i18next';
import { useApiMutation, useApiQuery, type ApiMutation, type ApiQuery } from '@/hooks/api/use-api';
import { usePendingEditCount } from '@/hooks/health/use-pending-edit-count';
import { confirm } from '@/lib/device/confirm/confirm';
import { showToast } from '@/lib/toast';
import { leaveSession } from '@/stores/account/left-sessions';
import { useSession } from '@/stores/account/session';
import { forgetAccount } from './forget-account';
import { useAccount } from './use-account';

/** Asks first, and says so if unsynced edits would be lost. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { id } = useAccount();
  const count = usePendingEditCount();

  return async () => {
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

export function useDogsAtStake(): ApiQuery<typeof accountDataApi.dogsAtStake> {
  return useApiQuery(accountDataApi.dogsAtStake, {}, { retention: 'never', staleTime: 0 });
}

export function useAccountDeletion(): ApiMutation<typeof accountDataApi.remove> {
  const { t } = useTranslation();
  const { id } = useAccount();
  return useApiMutation(accountDataApi.remove, {
    onSuccess: async () => {
      await forgetAccount(id);
      showToast(t('account.settings.deletion.done'));
    },
  });
}
