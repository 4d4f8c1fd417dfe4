import { profileApi, type Account, type AccountChanges } from '@dos/core/api/account/profile';
import { reversed } from '@dos/core/edits';
import { t } from 'i18next';
import type { SaveKind } from '@/hooks/saving/save-kind';
import { cacheReply } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import { navigationRef } from '@/lib/navigation-ref';
import { useSetupDraft } from '@/stores/account/setup-draft';

function showAccount(account: Account): void {
  cacheReply(profileApi.read, {}, account);
}

export const profileSave: SaveKind<AccountChanges, Account> = {
  name: 'profile',
  send: (body, ticket) => request(profileApi.update, { body }, ticket),
  read: () => request(profileApi.read, {}),
  undo: (body) => request(profileApi.update, { body: reversed(body) }),
  onSaved: (account) => {
    showAccount(account);
    // Profile setup may have closed by itself, before its lost reply was asked after.
    useSetupDraft.setState(useSetupDraft.getInitialState(), true);
  },
  onConflict: showAccount,
  title: () => t('saving.titles.profile'),
  reopen: () => navigationRef.navigate('EditProfile'),
};
