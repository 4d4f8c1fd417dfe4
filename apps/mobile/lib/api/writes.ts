import type { Endpoint } from '@dos/core/api/endpoint';

export interface AnsweredWrite {
  endpoint: Endpoint;
  params: unknown;
  reply?: unknown;
  refusal?: unknown;
}

type WriteListener = (write: AnsweredWrite) => void;

const listeners = new Set<WriteListener>();

/** Returns the function that stops listening. */
export function onAnsweredWrite(listener: WriteListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Waits for the caller to cache the reply, so that no read starts before that edit. */
export function noteAnsweredWrite(write: AnsweredWrite): void {
  for (const listener of listeners) setTimeout(() => listeners.has(listener) && listener(write));
}
