import type { UseQueryResult } from '@tanstack/react-query';

export type Loadable<Data> = Pick<UseQueryResult<Data>, 'data' | 'error'> & {
  refetch: () => Promise<unknown>;
};
