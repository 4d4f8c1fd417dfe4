import { NavigationContext } from '@react-navigation/native';
import { hashKey, type QueryKey } from '@tanstack/react-query';
import { use, useEffect } from 'react';
import { coveredReaders, refreshQuery } from '@/lib/api/cache-news';
import { queryClient } from '@/lib/api/query-client';
import { isPublicRead } from '@/stores/account/outdated-reads';

/** A screen stays mounted behind others, so coming back to it would otherwise fetch nothing. */
export function useRefreshOnFocus(queryKey: QueryKey): void {
  const navigation = use(NavigationContext);
  const hash = hashKey(queryKey);
  const isPublic = isPublicRead(queryKey);

  useEffect(() => {
    if (!navigation) return;
    const reader = Symbol();
    // A new screen's first focus comes after its first fetch has begun.
    let hasBeenAway = false;

    function onBlur(): void {
      hasBeenAway = true;
      if (isPublic) coveredReaders.set(reader, hash);
    }

    function onFocus(): void {
      coveredReaders.delete(reader);
      const query = queryClient.getQueryCache().get(hash);
      if (!hasBeenAway || query?.state.fetchStatus !== 'idle') return;
      if (isPublic || query.isStale()) void refreshQuery(query);
    }

    if (!navigation.isFocused()) onBlur();
    const subscriptions = [
      navigation.addListener('blur', onBlur),
      navigation.addListener('focus', onFocus),
    ];
    return () => {
      coveredReaders.delete(reader);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [navigation, hash, isPublic]);
}
