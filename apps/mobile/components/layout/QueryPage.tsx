import type { ReactNode } from 'react';
import type { Loadable } from '@/hooks/api/loadable';
import { Loaded } from './Loaded';
import { Page } from './Page';
import { StaleNote } from './StaleNote';

interface Props<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** A page that shows one query, with its loading, failed and offline states. */
export function QueryPage<Data>({ query, children }: Props<Data>): ReactNode {
  return (
    <Page>
      <StaleNote query={query} />
      <Loaded query={query}>{children}</Loaded>
    </Page>
  );
}
