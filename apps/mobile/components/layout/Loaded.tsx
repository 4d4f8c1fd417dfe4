import type { ReactNode } from 'react';
import { Skeleton } from '@/components/ui/Skeleton';
import type { Loadable } from '@/hooks/api/loadable';
import { LoadFailure } from './LoadFailure';

interface Props<Data> {
  query: Loadable<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Chooses between a query's data, its skeleton and its failure. Cached data wins over a failure. */
export function Loaded<Data>({ query, skeleton = <Skeleton />, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <LoadFailure error={query.error} onRetry={() => void query.refetch()} />;
  return skeleton;
}
