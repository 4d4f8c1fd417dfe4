import { z } from 'zod';
import { createAccountStore } from '@/lib/storage/account-store';

/** What has been entered in profile setup, until it is saved. */
export const useSetupDraft = createAccountStore({
  name: 'profile-setup',
  schema: z.object({
    version: z.literal(1),
    displayName: z.string().optional(),
    avatarUrl: z.string().nullable().optional(),
    /** Already approximate: the exact position is never kept. */
    area: z.object({ lat: z.number(), lng: z.number() }).optional(),
  }),
  initial: { version: 1 },
});
