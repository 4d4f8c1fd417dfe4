import type { CaredDog } from '@dos/core/api/dogs';
import { walksApi, type Walk } from '@dos/core/api/walks';
import { useState } from 'react';
import { useApiMutation, type ApiMutation } from '@/hooks/api/use-api';
import { useMyDogs } from '@/hooks/dogs/use-dogs';
import { askForNotifications } from '@/hooks/inbox/use-push';
import { cacheReply } from '@/lib/api/cache';

type Changes = { [Name in 'join' | 'leave' | 'cancel']: ApiMutation<(typeof walksApi)[Name]> };

export interface CompanionChoice {
  dogs: CaredDog[];
  dogIds: string[];
  setDogIds: (ids: string[]) => void;
}

function cacheWalk(walk: Walk): void {
  cacheReply(walksApi.read, { params: { id: walk.id } }, walk);
}

function noteGoing(walk: Walk): void {
  cacheWalk(walk);
  void askForNotifications();
}

export function useWalkChanges(): Changes {
  return {
    join: useApiMutation(walksApi.join, { onSuccess: noteGoing }),
    leave: useApiMutation(walksApi.leave),
    cancel: useApiMutation(walksApi.cancel, { onSuccess: cacheWalk }),
  };
}

/** Which dogs come along. The suggested or only dog does, unless the user says otherwise. */
export function useCompanionChoice(suggestedId?: string): CompanionChoice {
  const dogs = useMyDogs().data?.items.filter(({ hasDied }) => !hasDied) ?? [];
  const [chosen, setDogIds] = useState(suggestedId ? [suggestedId] : undefined);
  const ids = dogs.map(({ id }) => id);
  const dogIds = ids.filter((id) => chosen?.includes(id) ?? ids.length === 1);
  return { dogs, dogIds, setDogIds };
}
