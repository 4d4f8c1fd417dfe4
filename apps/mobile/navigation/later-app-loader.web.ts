import { useEffect } from 'react';
import { useStore } from 'zustand';
import { laterModule } from '@/lib/later-module';
import type * as LaterApp from './later-app';

/** Sign-in has the connection and the processor to itself for this long. */
const HEAD_START_MS = 1500;

/** The build takes the code that later downloads share out of the page, and names it here. */
async function loadSharedCode(): Promise<void> {
  const name = document.querySelector<HTMLMetaElement>('meta[name=shared-code]');
  if (!name) return;
  await new Promise((onload, onerror) =>
    document.head.append(
      Object.assign(document.createElement('script'), { src: name.content, onload, onerror }),
    ),
  );
  name.remove();
}

const app = laterModule(() => loadSharedCode().then(() => import('./later-app')));

export const loadLaterApp = app.load;

export function useLaterApp(): typeof LaterApp | undefined {
  useEffect(() => {
    const timer = setTimeout(loadLaterApp, HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
  return useStore(app, ({ module }) => module);
}
