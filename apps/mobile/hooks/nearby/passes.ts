import type { NeighbourDog } from '@dos/core/api/dogs';
import { nearbyApi, passesApi } from '@dos/core/api/nearby';
import { t } from 'i18next';
import { create } from 'zustand';
import { useApiPages, type PagedQuery } from '@/hooks/api/use-api';
import { editCachedPages } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import { showFailure, showToast } from '@/lib/toast';

/** By id, the dogs whose pass is on its way. They leave at the tap, and return if it is refused. */
export const useLeavingDogs = create<Partial<Record<string, true>>>(() => ({}));

export function usePassedDogs(): PagedQuery<NeighbourDog> {
  return useApiPages(passesApi.list, { query: {} });
}

export async function bringBack({ id, name }: NeighbourDog): Promise<void> {
  try {
    await request(passesApi.remove, { params: { dogId: id } });
    editCachedPages(passesApi.list, (dogs) => dogs.filter((dog) => dog.id !== id));
    showToast(t('nearby.passes.back', { name }));
  } catch (error) {
    showFailure(error);
  }
}

/** "Not for us". Undo is offered once the pass is saved, so the two writes cannot cross. */
export async function passOn(dog: NeighbourDog): Promise<void> {
  const { id, name } = dog;
  useLeavingDogs.setState({ [id]: true });
  try {
    await request(passesApi.add, { params: { dogId: id } });
    editCachedPages(nearbyApi.dogs, (dogs) => dogs.filter((other) => other.id !== id));
    const action = { label: t('common.undo'), onPress: () => void bringBack(dog) };
    showToast(t('nearby.passes.done', { name }), { action });
  } catch (error) {
    showFailure(error);
  } finally {
    useLeavingDogs.setState({ [id]: undefined });
  }
}
