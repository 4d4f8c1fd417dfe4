import { accountApi } from '@dos/core/api/account';
import { authApi } from '@dos/core/api/auth';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/ui/confirm';
import { request } from '@/lib/api/client';
import { forgetAccount } from '@/lib/forget-account';
import { showToast } from '@/lib/toast';
import { useAccount } from './use-account';
import { useApiMutation, useApiQuery, type ApiMutation, type ApiQuery } from './use-api';
import { usePendingEditCount } from './use-pending-edit-count';

/** Asks first, and says so if unsynced edits would be lost. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { id } = useAccount();
  const count = usePendingEditCount();

  return async () => {
    const isSure = await confirm(
      count > 0
        ? {
            title: t('settings.signOut.pendingTitle', { count }),
            message: t('settings.signOut.pendingHint'),
            confirmLabel: t('settings.signOut.anyway'),
          }
        : {
            title: t('settings.signOut.title'),
            message: t('settings.signOut.hint'),
            confirmLabel: t('settings.signOut.action'),
          },
    );
    if (!isSure) return;
    // Not waited for: offline, the phone still forgets the only copy of the token.
    request(authApi.signOut, {}).catch(() => undefined);
    await forgetAccount(id);
  };
}

export function useDogsAtStake(): ApiQuery<typeof accountApi.dogsAtStake> {
  return useApiQuery(accountApi.dogsAtStake, {}, { retention: 'never', staleTime: 0 });
}

export function useAccountDeletion(): ApiMutation<typeof accountApi.remove> {
  const { t } = useTranslation();
  const { id } = useAccount();
  return useApiMutation(accountApi.remove, {
    onSuccess: async () => {
      await forgetAccount(id);
      showToast(t('settings.deletion.done'));
    },
  });
}
