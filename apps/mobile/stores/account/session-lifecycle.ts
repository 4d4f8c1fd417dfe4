import { profileApi, type Account } from '@dos/core/api/account/profile';
import { cacheReply } from '@/lib/api/cache';
import { provideCredentials } from '@/lib/api/credentials';
import { queryClient } from '@/lib/api/query-client';
import { eraseShelf, shelfPrefix } from '@/lib/storage/account-rows';
import { closeAccountStores, openAccountStores } from '@/lib/storage/account-store';
import { parseStored } from '@/lib/storage/json';
import { persistQueries } from '@/lib/storage/query-persistence';
import { eraseSecret, readSecret, writeSecret } from '@/lib/storage/secrets';
import { storedSession, useSession, type Session } from './session';
import { storedReplies } from './stored-replies';

const SESSION_KEY = 'session';

let stopPersisting: (() => void) | undefined;

async function loadAccountData({ userId }: Session): Promise<void> {
  stopPersisting?.();
  queryClient.clear();
  [stopPersisting] = await Promise.all([
    persistQueries(userId, storedReplies),
    openAccountStores(userId),
  ]);
}

/** Opens the last session from the phone alone, so the app starts offline. */
export async function resumeSession(): Promise<void> {
  try {
    const session = storedSession.safeParse(parseStored(await readSecret(SESSION_KEY))).data;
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
  await loadAccountData(session);
  cacheReply(profileApi.read, {}, account);
  useSession.setState({ session });
}

/** Returns to sign-in. Drafts and queued edits wait for the same account to come back. */
export async function expireSession(): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return;
  stopPersisting?.();
  useSession.setState({ session: null });
  closeAccountStores();
  queryClient.clear();
  await Promise.all([eraseSecret(SESSION_KEY), eraseShelf(shelfPrefix(session.userId, 'cache'))]);
}

export function lendSessionToClient(): void {
  provideCredentials({
    token: () => useSession.getState().session?.token ?? null,
    onRefused: expireSession,
  });
}
