import { useEffect } from 'react';
import { create, useStore, type StoreApi } from 'zustand';
import { useIsOnline } from '@/hooks/api/use-is-online';

type LaterModule<Module> = StoreApi<{ module?: Module; load: () => void }>;

/** Code that the web build leaves out of its first download. */
export function laterModule<Module>(download: () => Promise<Module>): LaterModule<Module> {
  return create<ReturnType<LaterModule<Module>['getState']>>((set, get) => ({
    load: () => {
      if (get().module) return;
      download().then(
        (module) => set({ module }),
        () => undefined,
      );
    },
  }));
}

/** Undefined until it has arrived. A failed download is tried again when the connection returns. */
export function useLaterModule<Module>(later: LaterModule<Module>): Module | undefined {
  const { module, load } = useStore(later);
  const isOnline = useIsOnline();
  useEffect(load, [load, isOnline]);
  return module;
}
