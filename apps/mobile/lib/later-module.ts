import { createStore, type StoreApi } from 'zustand';

const RETRY_MS = 2000;

/** A store, not `lazy`: that suspends once for each user, even when its code has arrived. */
export type LaterModule<Module> = StoreApi<{ module?: Module }> & {
  /** Starts the download, or joins it. A failed one is tried again until it succeeds. */
  load: () => Promise<Module>;
};

/** Code that the web build leaves out of its first download. */
export function laterModule<Module>(download: () => Promise<Module>): LaterModule<Module> {
  const store = createStore<{ module?: Module }>(() => ({}));
  let loading: Promise<Module> | undefined;

  async function keepDownloading(): Promise<Module> {
    try {
      const module = await download();
      store.setState({ module });
      return module;
    } catch {
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
      return keepDownloading();
    }
  }

  return { ...store, load: () => (loading ??= keepDownloading()) };
}
