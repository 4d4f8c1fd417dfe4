import type { DogProfile } from '@dos/core/api/dogs';
import { peopleApi } from '@dos/core/api/friends/people';
import { bestPair, type Pair } from '@dos/core/friends/pairing';
import { useApiQuery } from '@/hooks/api/use-api';
import { useOwnDogs } from '@/hooks/nearby/use-own-dogs';
import { today } from '@/lib/i18n/dates';
import { usePerson } from './use-person';

export interface Meeting {
  friendId: string;
  /** The two dogs that it is about, if each side has one. */
  pair: Pair<DogProfile> | undefined;
  /** The two owners have not finished a walk together yet. */
  isFirst: boolean;
  isLoading: boolean;
}

/** The next meeting with a friend. `dogIds` names dogs that it must be about, on either side. */
export function useMeeting(friendId: string, dogIds: readonly string[] = []): Meeting {
  const person = usePerson(friendId);
  const acquaintance = useApiQuery(peopleApi.acquaintance, { params: { id: friendId } });
  const { living } = useOwnDogs();
  const preferences = [dogIds, acquaintance.data?.introducedDogIds ?? []];
  return {
    friendId,
    pair: bestPair<DogProfile>(person.data?.dogs ?? [], living, preferences, today()),
    isFirst: acquaintance.data?.hasWalkedTogether === false,
    isLoading: person.isLoading || acquaintance.isLoading,
  };
}
