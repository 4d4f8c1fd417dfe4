import { z } from 'zod';
import { create } from 'zustand';
import { createAccountStore } from '@/lib/storage/account-store';

export interface Transfer {
  /** What to show: the picked file at first, then our own resized copy. */
  uri?: string;
  /** From 0 to 1. */
  progress: number;
  /** How often the upload has failed although the phone seemed to be online. */
  interruptions?: number;
  failure?: { message: string; isWaitingForConnection: boolean };
}

/** The unsaved photos that this launch has handled, by key. */
export const useTransfers = create<Partial<Record<string, Transfer>>>(() => ({}));

export function updateTransfer(key: string, change: Partial<Transfer>): void {
  useTransfers.setState((all) => ({ [key]: { progress: 0, ...all[key], ...change } }));
}

/** Where unsaved photos were uploaded to, so that a restart does not send them again. */
export const useUploadedUrls = createAccountStore({
  name: 'uploaded-photos',
  schema: z.object({ version: z.literal(1), urls: z.record(z.string(), z.string()) }),
  initial: { version: 1, urls: {} },
});

export function noteUpload(key: string, url: string): void {
  useUploadedUrls.setState(({ urls }) => ({ urls: { ...urls, [key]: url } }));
}

/** Puts each uploaded photo's URL in place of its key, wherever in `data` that stands. */
export function withUploadedUrls<Data>(data: Data): Data {
  const urls = new Map(Object.entries(useUploadedUrls.getState().urls));
  function replace(value: unknown): unknown {
    if (typeof value === 'string') return urls.get(value) ?? value;
    if (Array.isArray(value)) return value.map(replace);
    if (typeof value !== 'object' || value === null) return value;
    return Object.fromEntries(Object.entries(value).map((entry) => entry.map(replace)));
  }
  return replace(data) as Data;
}

export function forgetUploads(keys: readonly string[]): void {
  useUploadedUrls.setState(({ urls }) => ({
    urls: Object.fromEntries(Object.entries(urls).filter(([key]) => !keys.includes(key))),
  }));
}
