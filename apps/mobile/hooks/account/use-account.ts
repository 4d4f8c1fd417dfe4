import { profileApi, type Account } from '@dos/core/api/account/profile';
import { createContext, use } from 'react';
import { useApiQuery, type ApiQuery } from '@/hooks/api/use-api';

export const AccountContext = createContext<Account | null>(null);

export function useAccountQuery(): ApiQuery<typeof profileApi.read> {
  return useApiQuery(profileApi.read, {}, { retention: 'always' });
}

/** The signed-in user. Every screen past sign-in has one. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called while signed out.');
  return account;
}
