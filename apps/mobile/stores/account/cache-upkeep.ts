import { profileApi, type Account } from '@dos/core/api/account/profile';
import { changesOfCall } from '@dos/core/api/changes';
import type { Endpoint } from '@dos/core/api/endpoint';
import type { Query, QueryCacheNotifyEvent } from '@tanstack/react-query';
import { discardQueries, keyOf, queriesOf, refresh, refreshQueries } from '@/lib/api/cache';
import { changeableQueries } from '@/lib/api/cache-news';
import { dropFromLists } from '@/lib/api/cached-records';
import { isRefusal } from '@/lib/api/failures';
import { queryClient } from '@/lib/api/query-client';
import { onAnsweredWrite, type AnsweredWrite } from '@/lib/api/writes';
import { AREA_BOUND_READS, NEARBY, NEARBY_TALLIES, noteChanges } from './outdated-reads';

type Area = Pick<Account, 'approxLat' | 'approxLng'>;

export function cachedAccount(): Account | undefined {
  return queryClient.getQueryData(keyOf(profileApi.read));
}

function isSameArea(a: Area | null, b: Area | null): boolean {
  return a?.approxLat === b?.approxLat && a?.approxLng === b?.approxLng;
}

function readsMovedBy(before: Account, now: Account): Endpoint[] {
  if (!isSameArea(before, now)) return AREA_BOUND_READS;
  return isSameArea(before.visiting, now.visiting) ? [] : NEARBY;
}

/** A record that turns out to be gone leaves every list, or a card would lead nowhere. */
function dropIfGone({ queryKey, state }: Query): void {
  const [path, input] = queryKey as [string, { params?: { id?: string } }];
  if (!isRefusal(state.error, 'not_found') || !path.endsWith('/:id') || !input.params?.id) return;
  const lists = dropFromLists(input.params.id);
  if (lists.length === 0) return;
  void refreshQueries(lists);
  void refresh(...NEARBY_TALLIES);
}

/** Keeps cached replies in step with this phone's writes and with each other, until stopped. */
export function startCacheUpkeep(me: string): () => void {
  let account = cachedAccount();

  function onCacheEvent(event: QueryCacheNotifyEvent): void {
    if (event.type !== 'updated') return;
    if (event.action.type === 'error') dropIfGone(event.query as Query);
    if (event.query.queryKey[0] !== profileApi.read.path) return;
    // In the same step as the area's name, whichever phone moved it.
    const before = account;
    account = cachedAccount() ?? before;
    const moved = before && account ? readsMovedBy(before, account) : [];
    discardQueries(moved.flatMap((read) => queriesOf(read)));
  }

  function onWrite({ endpoint, params, reply, refusal }: AnsweredWrite): void {
    // Whichever screen offered that action was out of date.
    if (isRefusal(refusal, 'not_found', 'conflict')) void refreshQueries(changeableQueries());
    else noteChanges(...changesOfCall(endpoint, { me, params, reply }));
  }

  const subscriptions = [
    queryClient.getQueryCache().subscribe(onCacheEvent),
    onAnsweredWrite(onWrite),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
