import { signInApi } from '@dos/core/api/account/sign-in';
import { onlineManager } from '@tanstack/react-query';
import { z } from 'zod';
import { statusWithToken } from '@/lib/api/client';
import { parseStored } from '@/lib/storage/json';
import { eraseSecret, readSecret, writeSecret } from '@/lib/storage/secrets';

// A session that was signed out of stays in the keychain, unusable, until the server has ended it.

const KEY = 'left-sessions';
const ENDED_STATUSES = [204, 401];

let lastUpdate: Promise<unknown> = Promise.resolve();

async function readTokens(): Promise<string[]> {
  return z.array(z.string()).safeParse(parseStored(await readSecret(KEY))).data ?? [];
}

/** One at a time, so that none undoes another. */
function updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
  const turn = lastUpdate.then(async () => {
    const tokens = update(await readTokens());
    await (tokens.length > 0 ? writeSecret(KEY, JSON.stringify(tokens)) : eraseSecret(KEY));
  });
  lastUpdate = turn.catch(() => undefined);
  return turn;
}

async function endLeftSessions(): Promise<void> {
  for (const token of await readTokens()) {
    const status = await statusWithToken(signInApi.signOut, token);
    if (status && ENDED_STATUSES.includes(status)) {
      await updateTokens((tokens) => tokens.filter((other) => other !== token));
    }
  }
}

/** Resolves once it is noted. The server is told now or, failing that, when it is next reached. */
export async function leaveSession(token: string): Promise<void> {
  await updateTokens((tokens) => [...tokens, token]);
  void endLeftSessions();
}

/** Tries now and after each reconnect, until the result is called. */
export function keepEndingLeftSessions(): () => void {
  void endLeftSessions();
  return onlineManager.subscribe((isOnline) => isOnline && void endLeftSessions());
}
