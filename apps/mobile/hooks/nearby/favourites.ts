import type { NeighbourDog } from '@dos/core/api/dogs';
import { favouritesApi } from '@dos/core/api/nearby';
import { create } from 'zustand';
import { editCachedPages } from '@/lib/api/cache';
import { setCachedField } from '@/lib/api/cached-records';
import { request } from '@/lib/api/client';
import { showFailure } from '@/lib/toast';

/**
 * What the user last asked for, by dog id, until the server agrees or refuses. Hearts show this
 * over the cache, so no reply can flip one back, and dropping it is the rollback.
 */
export const useHeartWishes = create<Partial<Record<string, boolean>>>(() => ({}));

function cacheFavourite(dog: NeighbourDog, isFavourite: boolean): void {
  setCachedField('isFavourite', isFavourite, ({ id }) => id === dog.id);
  editCachedPages(favouritesApi.list, (dogs, pageIndex) => [
    ...(isFavourite && pageIndex === 0 ? [{ ...dog, isFavourite }] : []),
    ...dogs.filter(({ id }) => id !== dog.id),
  ]);
}

async function save(dog: NeighbourDog, isFavourite: boolean): Promise<void> {
  await request(favouritesApi[isFavourite ? 'add' : 'remove'], { params: { dogId: dog.id } });
  cacheFavourite(dog, isFavourite);
}

/** Sends one write at a time for a dog, so however fast the taps come, the last one wins. */
export async function setFavourite(dog: NeighbourDog, isFavourite: boolean): Promise<void> {
  const wish = (): boolean | undefined => useHeartWishes.getState()[dog.id];
  const isSending = wish() !== undefined;
  useHeartWishes.setState({ [dog.id]: isFavourite });
  if (isSending) return;
  try {
    for (let next = isFavourite; wish() === next; next = !next) await save(dog, next);
  } catch (error) {
    showFailure(error);
  } finally {
    useHeartWishes.setState({ [dog.id]: undefined });
  }
}
