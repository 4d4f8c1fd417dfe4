import { z } from 'zod';
import { create } from 'zustand';

export const storedSession = z.object({ token: z.string(), userId: z.string() });
export type Session = z.output<typeof storedSession>;

interface SessionState {
  session: Session | null;
  /** True until the keychain has been read at launch. */
  isResuming: boolean;
}

export const useSession = create<SessionState>(() => ({ session: null, isResuming: true }));
