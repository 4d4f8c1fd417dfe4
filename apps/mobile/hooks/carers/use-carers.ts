import { carersApi, invitesApi } from '@dos/core/api/carers';
import { dogsApi, type CaredDog } from '@dos/core/api/dogs';
import { useApiMutation, useApiQuery, type ApiMutation, type ApiQuery } from '@/hooks/api/use-api';
import { useIfStillShown } from '@/hooks/ui/use-if-still-shown';
import { cacheReply, editCachedPages } from '@/lib/api/cache';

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

export function useCarerRemoval(): ApiMutation<typeof carersApi.remove> {
  return useApiMutation(carersApi.remove);
}

export function useLeaving(onLeft: () => void): ApiMutation<typeof carersApi.remove> {
  const leaveScreen = useIfStillShown(onLeft);
  return useApiMutation(carersApi.remove, {
    onSuccess: (_reply, { params }) => {
      leaveScreen();
      editCachedPages(dogsApi.mine, (dogs) => dogs.filter(({ id }) => id !== params.id));
    },
  });
}

export function useOwnershipTransfer(): ApiMutation<typeof carersApi.transfer> {
  return useApiMutation(carersApi.transfer, {
    onSuccess: cacheCaredDog,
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
  });
}

export function useInviteDeclining(onDeclined: () => void): ApiMutation<typeof invitesApi.decline> {
  return useApiMutation(invitesApi.decline, {
    onSuccess: (_reply, { params }) => {
      onDeclined();
      dropInvite(params.id);
    },
  });
}
