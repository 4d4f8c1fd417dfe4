import { carersApi, invitesApi } from '@dos/core/api/carers';
import { dogsApi, type CaredDog } from '@dos/core/api/dogs';
import { nearbyApi } from '@dos/core/api/nearby';
import { useApiMutation, useApiQuery, type ApiMutation, type ApiQuery } from '@/hooks/api/use-api';
import { cacheReply, editCachedPages, refresh } from '@/lib/api/cache';
import { showFailure } from '@/lib/toast';

/** A dog is in none of its carers' Nearby. */
const NEARBY_READS = [nearbyApi.dogs, nearbyApi.counts, nearbyApi.cells];

export function useCarers(id: string): ApiQuery<typeof carersApi.list> {
  return useApiQuery(carersApi.list, { params: { id } }, { staleTime: 0 });
}

export function useMyInvites(): ApiQuery<typeof invitesApi.mine> {
  return useApiQuery(invitesApi.mine, {}, { staleTime: 0 });
}

function cacheCaredDog(dog: CaredDog): void {
  cacheReply(dogsApi.read, { params: { id: dog.id } }, dog);
  editCachedPages(dogsApi.mine, (dogs) => [...dogs.filter(({ id }) => id !== dog.id), dog]);
}

function dropInvite(inviteId: string): void {
  editCachedPages(invitesApi.mine, (invites) => invites.filter(({ id }) => id !== inviteId));
}

/** A refusal usually means that the list is out of date. */
function explainAndRefresh(error: Error): void {
  showFailure(error);
  void refresh(carersApi.list, invitesApi.mine);
}

export function useCarerInvitation(
  onError: (error: Error) => void,
): ApiMutation<typeof carersApi.invite> {
  return useApiMutation(carersApi.invite, { refreshes: [carersApi.list], onError });
}

export function useCarerRemoval(): ApiMutation<typeof carersApi.remove> {
  return useApiMutation(carersApi.remove, {
    refreshes: [carersApi.list, dogsApi.mine, dogsApi.read],
    onError: explainAndRefresh,
  });
}

export function useLeaving(onLeft: () => void): ApiMutation<typeof carersApi.remove> {
  return useApiMutation(carersApi.remove, {
    onSuccess: (_reply, { params }) => {
      onLeft();
      editCachedPages(dogsApi.mine, (dogs) => dogs.filter(({ id }) => id !== params.id));
    },
    refreshes: [dogsApi.mine, ...NEARBY_READS],
  });
}

export function useOwnershipTransfer(): ApiMutation<typeof carersApi.transfer> {
  return useApiMutation(carersApi.transfer, {
    onSuccess: cacheCaredDog,
    refreshes: [carersApi.list, dogsApi.mine],
    onError: explainAndRefresh,
  });
}

export function useInviteAcceptance(
  onAccepted: (dog: CaredDog) => void,
): ApiMutation<typeof invitesApi.accept> {
  return useApiMutation(invitesApi.accept, {
    onSuccess: (dog, { params }) => {
      cacheCaredDog(dog);
      onAccepted(dog);
      dropInvite(params.id);
    },
    refreshes: [dogsApi.mine, ...NEARBY_READS],
    onError: explainAndRefresh,
  });
}

export function useInviteDeclining(onDeclined: () => void): ApiMutation<typeof invitesApi.decline> {
  return useApiMutation(invitesApi.decline, {
    onSuccess: (_reply, { params }) => {
      onDeclined();
      dropInvite(params.id);
    },
    onError: explainAndRefresh,
  });
}
