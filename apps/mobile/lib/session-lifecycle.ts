import { meApi, type Account } from '@dos/core/api/me';
import { storedSession, useSession, type Session } from '@/stores/session';
import { cacheReply } from './api/cache';
import { queryClient } from './api/query-client';
import { eraseShelf, shelfPrefix } from './storage/account-rows';
import { closeAccountStores, openAccountStores } from './storage/account-store';
import { persistQueries } from './storage/query-persistence';
import { eraseSecret, readSecret, writeSecret } from './storage/secrets';

const SESSION_KEY = 'session';

let stopPersisting: (() => void) | undefined;

async function loadAccountData({ userId }: Session): Promise<void> {
  stopPersisting?.();
  queryClient.clear();
  [stopPersisting] = await Promise.all([persistQueries(userId), openAccountStores(userId)]);
}

/** Opens the last session from the phone alone, so the app starts offline. */
export async function resumeSession(): Promise<void> {
  try {
    const json = await readSecret(SESSION_KEY);
    if (json === null) return;
    const session = storedSession.parse(JSON.parse(json));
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
  cacheReply(meApi.read, {}, account);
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
