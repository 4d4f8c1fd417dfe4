import { profileApi, type Account } from '@dos/core/api/account/profile';
import type { Refusal } from '@dos/core/api/errors';
import { cacheReply } from '@/lib/api/cache';
import { provideCredentials } from '@/lib/api/credentials';
import { queryClient } from '@/lib/api/query-client';
import { eraseShelf, shelfPrefix } from '@/lib/storage/account-rows';
import { closeAccountStores, openAccountStores } from '@/lib/storage/account-store';
import { persistQueries } from '@/lib/storage/query-persistence';
import { eraseSecret, writeSecret } from '@/lib/storage/secrets';
import { cachedAccount, startCacheUpkeep } from './cache-upkeep';
import { clearDormant, noteDormant } from './dormant-accounts';
import { SESSION_KEY, readStoredSession, useSession, type Session } from './session';
import { storedReplies } from './stored-replies';

const cacheWatchers: (() => void)[] = [];

function stopWatchingCache(): void {
  cacheWatchers.splice(0).forEach((stop) => stop());
}

async function loadAccountData({ userId }: Session): Promise<void> {
  stopWatchingCache();
  queryClient.clear();
  const [stopPersisting] = await Promise.all([
    persistQueries(userId, storedReplies),
    openAccountStores(userId),
  ]);
  cacheWatchers.push(stopPersisting, startCacheUpkeep(userId));
}

/** Opens the last session from the phone alone, so the app starts offline. */
export async function resumeSession(): Promise<void> {
  try {
    const session = await readStoredSession();
    if (!session) return;
    await loadAccountData(session);
    useSession.setState({ session });
  } finally {
    useSession.setState({ isResuming: false });
  }
}

export async function beginSession(token: string, account: Account): Promise<void> {
  const session = { token, userId: account.id };
  await writeSecret(SESSION_KEY, JSON.stringify(session));
  await Promise.all([loadAccountData(session), clearDormant(account.id)]);
  cacheReply(profileApi.read, {}, account);
  useSession.setState({ session });
}

/** Returns to sign-in. Drafts and queued edits wait for the same account to come back. */
export async function expireSession(): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return;
  stopWatchingCache();
  useSession.setState({ session: null });
  closeAccountStores();
  queryClient.clear();
  await Promise.all([eraseSecret(SESSION_KEY), eraseShelf(shelfPrefix(session.userId, 'cache'))]);
}

let eraseDeletedAccount: ((userId: string) => Promise<void>) | undefined;

/** Erasing reaches into every feature, so it is handed in. Returns the function that takes it back. */
export function onAccountDeleted(erase: (userId: string) => Promise<void>): () => void {
  eraseDeletedAccount = erase;
  return () => void (eraseDeletedAccount = undefined);
}

async function onRefused({ details }: Refusal): Promise<void> {
  const { session } = useSession.getState();
  if (session && details.accountDeleted && eraseDeletedAccount) {
    return eraseDeletedAccount(session.userId);
  }
  const account = cachedAccount();
  await Promise.all([account && noteDormant(account), expireSession()]);
}

export function lendSessionToClient(): void {
  provideCredentials({
    token: () => useSession.getState().session?.token ?? null,
    onRefused,
  });
}
