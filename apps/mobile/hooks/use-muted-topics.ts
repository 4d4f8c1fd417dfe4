import { meApi } from '@dos/core/api/me';
import type { NotificationTopic } from '@dos/core/api/notifications';
import { useMutation } from '@tanstack/react-query';
import { cacheReply } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import { showFailure } from '@/lib/toast';
import { useAccount } from './use-account';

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
    mutationFn: (mutedTopics: NotificationTopic[]) =>
      request(meApi.update, { body: { mutedTopics } }),
    onSuccess: (saved) => cacheReply(meApi.read, {}, saved),
    onError: showFailure,
  });
  const muted = isPending ? variables : account.mutedTopics;
  return {
    muted,
    setWanted: (topic, isWanted) =>
      mutate([...muted.filter((other) => other !== topic), ...(isWanted ? [] : [topic])]),
  };
}
