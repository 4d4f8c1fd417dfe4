import * as laterApp from './later-app';

// A phone has its whole bundle on disk, so nothing needs deferring.

export async function loadLaterApp(): Promise<typeof laterApp> {
  return laterApp;
}

/** Undefined until it has arrived. */
export function useLaterApp(): typeof laterApp | undefined {
  return laterApp;
}
