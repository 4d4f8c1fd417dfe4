import { dogsApi, isCaredFor, type NeighbourDog } from '@dos/core/api/dogs';
import { favouritesApi, nearbyApi } from '@dos/core/api/nearby';
import { create } from 'zustand';
import { editCachedPages, editCachedReplies, refresh } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import { editThroughFetches } from '@/lib/api/live-cache';
import { showFailure } from '@/lib/toast';

/**
 * What the user last asked for, by dog id, until the server agrees or refuses. Hearts show this
 * over the cache, so no reply can flip one back, and dropping it is the rollback.
 */
export const useHeartWishes = create<Partial<Record<string, boolean>>>(() => ({}));

function cacheFavourite(dog: NeighbourDog, isFavourite: boolean): void {
  editCachedPages(nearbyApi.dogs, (dogs) =>
    dogs.map((other) => (other.id === dog.id ? { ...other, isFavourite } : other)),
  );
  editCachedReplies(dogsApi.read, (other) =>
    other.id === dog.id && !isCaredFor(other) ? { ...other, isFavourite } : other,
  );
  editCachedPages(favouritesApi.list, (dogs, pageIndex) => [
    ...(isFavourite && pageIndex === 0 ? [{ ...dog, isFavourite }] : []),
    ...dogs.filter(({ id }) => id !== dog.id),
  ]);
}

async function save(dog: NeighbourDog, isFavourite: boolean): Promise<void> {
  await request(favouritesApi[isFavourite ? 'add' : 'remove'], { params: { dogId: dog.id } });
  editThroughFetches([nearbyApi.dogs, favouritesApi.list, dogsApi.read], () =>
    cacheFavourite(dog, isFavourite),
  );
}

/** Sends one write at a time for a dog, so however fast the taps come, the last one wins. */
export async function setFavourite(dog: NeighbourDog, isFavourite: boolean): Promise<void> {
  const wish = (): boolean | undefined => useHeartWishes.getState()[dog.id];
  const isSending = wish() !== undefined;
  useHeartWishes.setState({ [dog.id]: isFavourite });
  if (isSending) return;
  try {
    for (let next = isFavourite; wish() === next; next = !next) await save(dog, next);
    void refresh(favouritesApi.list);
  } catch (error) {
    showFailure(error);
  } finally {
    useHeartWishes.setState({ [dog.id]: undefined });
  }
}
