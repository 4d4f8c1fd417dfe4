import { profileApi, type Account } from '@dos/core/api/account/profile';
import { useMutation } from '@tanstack/react-query';
import { cacheReply } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import { showFailure } from '@/lib/toast';
import { useAccount } from './use-account';

/** A setting that moves at once, and moves back with a toast if the change is not saved. */
export function useAccountSetting<Name extends 'mutedTopics' | 'wantsNewDogs'>(
  name: Name,
): [Account[Name], (value: Account[Name]) => void] {
  const account = useAccount();
  const { mutate, isPending, variables } = useMutation({
    // In turn, so that the last of several quick changes is the one that holds.
    scope: { id: 'account-settings' },
    mutationFn: ({ was, value }: Record<'was' | 'value', Account[Name]>) =>
      request(profileApi.update, { body: { [name]: value, base: { [name]: was } } }),
    onSuccess: (saved) => cacheReply(profileApi.read, {}, saved),
    onError: showFailure,
  });
  const shown = isPending ? variables.value : account[name];
  return [shown, (value) => mutate({ was: shown, value })];
}
