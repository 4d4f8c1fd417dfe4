import { meApi, type Account } from '@dos/core/api/me';
import { createContext, use } from 'react';
import { cacheReply } from '@/lib/api/cache';
import { useApiMutation, useApiQuery, type ApiMutation, type ApiQuery } from './use-api';

export const AccountContext = createContext<Account | null>(null);

export function useAccountQuery(): ApiQuery<typeof meApi.read> {
  return useApiQuery(meApi.read, {}, { retention: 'always' });
}

/** The signed-in user. Every screen past sign-in has one. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called while signed out.');
  return account;
}

export function useAccountUpdate(): ApiMutation<typeof meApi.update> {
  return useApiMutation(meApi.update, {
    onSuccess: (account) => cacheReply(meApi.read, {}, account),
  });
}
