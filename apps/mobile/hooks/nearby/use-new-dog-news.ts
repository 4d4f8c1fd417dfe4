import { profileApi } from '@dos/core/api/account/profile';
import { useMutation } from '@tanstack/react-query';
import { useAccount } from '@/hooks/account/use-account';
import { cacheReply } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import { showFailure } from '@/lib/toast';

interface NewDogNews {
  /** What the user last asked for, so that a switch moves at once. */
  isWanted: boolean;
  setWanted: (isWanted: boolean) => void;
}

export function useNewDogNews(): NewDogNews {
  const account = useAccount();
  const { mutate, isPending, variables } = useMutation({
    // In turn, so that the last of several quick changes is the one that holds.
    scope: { id: 'new-dog-news' },
    mutationFn: (wantsNewDogs: boolean) => request(profileApi.update, { body: { wantsNewDogs } }),
    onSuccess: (saved) => cacheReply(profileApi.read, {}, saved),
    onError: showFailure,
  });
  return {
    isWanted: isPending ? variables : account.wantsNewDogs,
    setWanted: (isWanted) => mutate(isWanted),
  };
}
