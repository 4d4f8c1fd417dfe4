import { useEffect } from 'react';
import { create } from 'zustand';
import type * as LaterApp from './later-app';

const RETRY_MS = 2000;
/** Sign-in has the connection and the processor to itself for this long. */
const HEAD_START_MS = 1500;

const useArrived = create<{ app?: typeof LaterApp }>(() => ({}));

let loading: Promise<typeof LaterApp> | undefined;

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

async function download(): Promise<typeof LaterApp> {
  try {
    await loadSharedCode();
    const app = await import('./later-app');
    useArrived.setState({ app });
    return app;
  } catch {
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    return download();
  }
}

export function loadLaterApp(): Promise<typeof LaterApp> {
  return (loading ??= download());
}

export function useLaterApp(): typeof LaterApp | undefined {
  useEffect(() => {
    const timer = setTimeout(loadLaterApp, HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
  return useArrived(({ app }) => app);
}
