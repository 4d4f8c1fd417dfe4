import { profileApi } from '@dos/core/api/account/profile';
import type { NotificationTopic } from '@dos/core/api/inbox';
import { useMutation } from '@tanstack/react-query';
import { useAccount } from '@/hooks/account/use-account';
import { cacheReply } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import { showFailure } from '@/lib/toast';

interface MutedTopics {
  muted: NotificationTopic[];
  setWanted: (topic: NotificationTopic, isWanted: boolean) => void;
}

/** A switch moves at once, and moves back with a toast if the change is not saved. */
export function useMutedTopics(): MutedTopics {
  const account = useAccount();
  const { mutate, isPending, variables } = useMutation({
    // In turn, so that the last of several quick changes is the one that holds.
    scope: { id: 'muted-topics' },
    mutationFn: ({ was, mutedTopics }: Record<'was' | 'mutedTopics', NotificationTopic[]>) =>
      request(profileApi.update, { body: { mutedTopics, base: { mutedTopics: was } } }),
    onSuccess: (saved) => cacheReply(profileApi.read, {}, saved),
    onError: showFailure,
  });
  const muted = isPending ? variables.mutedTopics : account.mutedTopics;
  return {
    muted,
    setWanted: (topic, isWanted) =>
      mutate({
        was: muted,
        mutedTopics: [...muted.filter((other) => other !== topic), ...(isWanted ? [] : [topic])],
      }),
  };
}
