import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/lib/toast';
import { keepEndingLeftSessions } from '@/stores/account/left-sessions';
import { onAccountDeleted } from '@/stores/account/session-lifecycle';
import { forgetAccount } from './forget-account';

/** What runs whether or not anyone is signed in. */
export function useSessionUpkeep(): void {
  const { t } = useTranslation();
  useEffect(() => keepEndingLeftSessions(), []);
  useEffect(
    () =>
      onAccountDeleted(async (userId) => {
        await forgetAccount(userId);
        showToast(t('account.settings.deletion.done'));
      }),
    [t],
  );
}
