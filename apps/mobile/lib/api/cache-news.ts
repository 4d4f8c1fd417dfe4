import { focusManager, onlineManager, type Query } from '@tanstack/react-query';
import { queryClient } from './query-client';

// A reply that is on its way may be older than what the app has just learnt. So each read keeps the
// news that came while it was out, and gets it again as it lands. This is the cache's only defence
// against races: every edit and refresh goes through the two functions below.

type Edit = (data: unknown) => unknown;

interface News {
  edits: Edit[];
  isOutdated: boolean;
}

const cache = queryClient.getQueryCache();
const readsUnderWay = new WeakMap<Query, News>();

/** The query hashes of readers that are behind another screen, and fetch anew when they come back. */
export const coveredReaders = new Map<symbol, string>();

function isOnScreen(query: Query): boolean {
  const covered = [...coveredReaders.values()].filter((hash) => hash === query.queryHash);
  return query.isActive() && query.getObserversCount() > covered.length;
}

/** An edit is no fetch, so the reply keeps its age and staleness. */
function apply(query: Query, edit: Edit): void {
  const { data, dataUpdatedAt, isInvalidated } = query.state;
  const edited = data === undefined ? data : edit(data);
  if (edited === data) return;
  query.setData(edited, { updatedAt: dataUpdatedAt, manual: true });
  if (isInvalidated) query.invalidate();
}

/** Edits a cached reply now, and the one on its way. The edit must be safe to repeat. */
export function editQuery(query: Query, edit: Edit): void {
  readsUnderWay.get(query)?.edits.push(edit);
  apply(query, edit);
}

/**
 * Fetches a reply again if it is on screen, and otherwise when it is next shown. Any number of calls
 * during a read cause one more after it.
 */
export async function refreshQuery(query: Query): Promise<void> {
  const news = readsUnderWay.get(query);
  query.invalidate();
  if (news) news.isOutdated = true;
  // Joins the read under way, if there is one. Screens learn of a failure from the query.
  if (news || isOnScreen(query)) await query.fetch().catch(() => undefined);
  if (news && readsUnderWay.has(query)) await query.fetch().catch(() => undefined);
}

cache.subscribe((event) => {
  if (event.type !== 'updated') return;
  const query = event.query as Query;
  const news = readsUnderWay.get(query);
  if (event.action.type === 'fetch') {
    // One more page makes a list count as fresh, and cancels a refresh of the pages before it.
    const skipsRefresh =
      Boolean(event.action.meta?.fetchMore) && (news !== undefined || query.state.isInvalidated);
    readsUnderWay.set(query, { edits: [], isOutdated: skipsRefresh });
  } else if (news && query.state.fetchStatus === 'idle') {
    readsUnderWay.delete(query);
    for (const edit of news.edits) apply(query, edit);
    if (news.isOutdated) void refreshQuery(query);
  }
});

/** Leaves out replies that never change, such as map tiles, once they have arrived. */
export function changeableQueries(): Query[] {
  return cache.findAll({
    predicate: ({ options, state }) =>
      (options as { staleTime?: unknown }).staleTime !== Infinity || state.data === undefined,
  });
}

/** A read that went out before a break in the connection would hang until its timeout. */
function catchUp(): void {
  for (const query of changeableQueries()) {
    const wasUnderWay = readsUnderWay.has(query);
    void refreshQuery(query);
    if (wasUnderWay) void query.cancel({ revert: true });
  }
}

onlineManager.subscribe((isOnline) => isOnline && catchUp());
focusManager.subscribe((isFocused) => isFocused && catchUp());
