import { profileApi, type Account, type AccountChanges } from '@dos/core/api/account/profile';
import { fieldsNotIn, reversed } from '@dos/core/edits';
import { t } from 'i18next';
import type { SaveKind } from '@/hooks/saving/save-kind';
import { cacheReply } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import { navigationRef } from '@/lib/navigation-ref';

function showAccount(account: Account): void {
  cacheReply(profileApi.read, {}, account);
}

export const profileSave: SaveKind<AccountChanges, Account> = {
  name: 'profile',
  send: (body) => request(profileApi.update, { body }),
  async find(body) {
    const account = await request(profileApi.read, {});
    return fieldsNotIn(account, body).length === 0 ? account : null;
  },
  undo: (body) => request(profileApi.update, { body: reversed(body) }),
  onSaved: showAccount,
  onConflict: showAccount,
  title: () => t('saving.titles.profile'),
  reopen: () => navigationRef.navigate('EditProfile'),
};
