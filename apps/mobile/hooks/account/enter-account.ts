import type { Account } from '@dos/core/api/account/profile';
import { accountsReplacedBy } from '@/stores/account/dormant-accounts';
import { beginSession } from '@/stores/account/session-lifecycle';
import { eraseAccountWork } from './forget-account';

export async function enterAccount(token: string, account: Account): Promise<void> {
  for (const userId of await accountsReplacedBy(account)) await eraseAccountWork(userId);
  await beginSession(token, account);
}
