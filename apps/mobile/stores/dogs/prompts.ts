import { z } from 'zod';
import { createAccountStore } from '@/lib/storage/account-store';

/** The offers that the user has turned down, so that they are not made again. */
export const useDogPrompts = createAccountStore({
  name: 'dog-prompts',
  schema: z.object({
    version: z.literal(1),
    hasNoDog: z.boolean(),
    /** Dogs whose profile no longer suggests questions to answer. */
    unaskedDogIds: z.array(z.string()),
  }),
  initial: { version: 1, hasNoDog: false, unaskedDogIds: [] },
});

export function stopAskingAbout(dogId: string): void {
  useDogPrompts.setState(({ unaskedDogIds }) => ({ unaskedDogIds: [...unaskedDogIds, dogId] }));
}
