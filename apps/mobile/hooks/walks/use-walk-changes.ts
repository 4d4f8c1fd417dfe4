import type { CaredDog } from '@dos/core/api/dogs';
import { walksApi, type Walk } from '@dos/core/api/walks';
import { useState } from 'react';
import { useApiMutation, type ApiMutation } from '@/hooks/api/use-api';
import { useMyDogs } from '@/hooks/dogs/use-dogs';
import { askForNotifications } from '@/hooks/inbox/use-push';
import { cacheReply, refresh } from '@/lib/api/cache';
import { showFailure } from '@/lib/toast';

type Changes = { [Name in 'join' | 'leave' | 'cancel']: ApiMutation<(typeof walksApi)[Name]> };

export interface CompanionChoice {
  dogs: CaredDog[];
  dogIds: string[];
  setDogIds: (ids: string[]) => void;
}

const refreshes = [walksApi.mine, walksApi.nearby];

function cacheWalk(walk: Walk): void {
  cacheReply(walksApi.read, { params: { id: walk.id } }, walk);
}

function noteGoing(walk: Walk): void {
  cacheWalk(walk);
  void askForNotifications();
}

/** A refusal usually means that the walk on screen is out of date. */
function onError(error: Error): void {
  showFailure(error);
  void refresh(walksApi.read, ...refreshes);
}

export function useWalkCreation(
  onRefused: (error: Error) => void,
): ApiMutation<typeof walksApi.create> {
  return useApiMutation(walksApi.create, { refreshes, onSuccess: noteGoing, onError: onRefused });
}

export function useWalkChanges(): Changes {
  return {
    join: useApiMutation(walksApi.join, { refreshes, onError, onSuccess: noteGoing }),
    leave: useApiMutation(walksApi.leave, {
      refreshes,
      onError,
      onSuccess: () => refresh(walksApi.read),
    }),
    cancel: useApiMutation(walksApi.cancel, { refreshes, onError, onSuccess: cacheWalk }),
  };
}

/** Which dogs come along. An only dog does, unless the user says otherwise. */
export function useCompanionChoice(): CompanionChoice {
  const dogs = useMyDogs().data?.items.filter(({ hasDied }) => !hasDied) ?? [];
  const [chosen, setDogIds] = useState<string[]>();
  const ids = dogs.map(({ id }) => id);
  const dogIds = ids.filter((id) => chosen?.includes(id) ?? ids.length === 1);
  return { dogs, dogIds, setDogIds };
}
