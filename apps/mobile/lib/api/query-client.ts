import { QueryCache, QueryClient, focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { isRefusal } from './failures';

/** How long a reply stays on the phone: always, while there is room, or only in memory. */
export type Retention = 'always' | 'recent' | 'never';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { retention: Retention };
  }
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // What was deleted, blocked or taken away must not live on in the cache.
    onError: (error, query) => {
      if (isRefusal(error, 'not_found', 'forbidden')) query.setState({ data: undefined });
    },
  }),
  defaultOptions: {
    // Requests fail at once when offline instead of waiting, so that screens can say so.
    queries: {
      networkMode: 'always',
      retry: false,
      gcTime: Infinity,
      // cache-news.ts catches up after both, fresh replies included.
      refetchOnReconnect: false,
      refetchOnWindowFocus: false,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export function watchAppFocus(): void {
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
