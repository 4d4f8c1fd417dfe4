import { z } from 'zod';
import { create } from 'zustand';
import { parseStored } from '@/lib/storage/json';
import { readSecret } from '@/lib/storage/secrets';

export const SESSION_KEY = 'session';

const storedSession = z.object({ token: z.string(), userId: z.string() });
export type Session = z.output<typeof storedSession>;

interface SessionState {
  session: Session | null;
  /** True until the keychain has been read at launch. */
  isResuming: boolean;
}

export const useSession = create<SessionState>(() => ({ session: null, isResuming: true }));

export async function readStoredSession(): Promise<Session | undefined> {
  return storedSession.safeParse(parseStored(await readSecret(SESSION_KEY))).data;
}
