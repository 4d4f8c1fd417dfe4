import type { Refusal } from '@dos/core/api/errors';

export interface Credentials {
  /** Null while nobody is signed in. */
  token: () => string | null;
  /** The server has refused that token. */
  onRefused: (refusal: Refusal) => Promise<void>;
}

/** The client sits below the session, so it is handed what it needs of it at start-up. */
export const credentials: Credentials = { token: () => null, onRefused: () => Promise.resolve() };

export function provideCredentials(provided: Credentials): void {
  Object.assign(credentials, provided);
}
