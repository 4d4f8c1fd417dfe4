import type { CaredDog } from '@dos/core/api/dogs';
import type { EntryContent } from '@dos/core/api/health';
import { applyEdits, isWaiting, type LocalEntry } from '@dos/core/health/queue';
import { useQuery } from '@tanstack/react-query';
import type { Loadable } from '@/hooks/api/loadable';
import { useMyDogs } from '@/hooks/dogs/use-dogs';
import { isRefusal } from '@/lib/api/failures';
import { useIsKeptOnPhone } from '@/lib/storage/query-persistence';
import { useHealthQueue } from '@/stores/health/queue';
import { recordQuery } from './records';

export interface HealthRecord extends Loadable<LocalEntry[]> {
  dog: CaredDog | undefined;
  /** The record once the queue has gone through, so without refused edits. */
  expected: EntryContent[] | undefined;
  waitingCount: number;
  hasLostAccess: boolean;
  isKeptOnPhone: boolean;
}

/** A dog's entries with this phone's edits on top. Those edits show even without the record. */
export function useHealthRecord(dogId: string): HealthRecord {
  const query = recordQuery(dogId);
  const { data: saved, error, refetch } = useQuery(query);
  const isKeptOnPhone = useIsKeptOnPhone(query.queryKey);
  const dog = useMyDogs().data?.items.find(({ id }) => id === dogId);
  const edits = useHealthQueue((queue) => queue.edits).filter((edit) => edit.dogId === dogId);
  const waiting = edits.filter(isWaiting);
  return {
    data: saved || edits.length > 0 ? applyEdits(saved ?? [], edits) : undefined,
    error,
    refetch,
    dog,
    expected: saved && applyEdits(saved, waiting),
    waitingCount: waiting.length,
    hasLostAccess: isRefusal(error, 'not_found'),
    isKeptOnPhone,
  };
}
