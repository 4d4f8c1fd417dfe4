import { open, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Makes a file's contents, or a folder's list of entries, survive a power cut. */
export async function flushToDisk(path: string): Promise<void> {
  // Windows can flush neither a folder nor a read-only handle.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

export function draftOf(folder: string): string {
  return `${folder}.new`;
}

/** Has a folder filled aside and then moves it into place, so a crash never leaves half of one. */
export async function buildFolder(
  path: string,
  fill: (draft: string) => Promise<void>,
): Promise<void> {
  const draft = draftOf(path);
  const removeDraft = (): Promise<void> => rm(draft, { recursive: true, force: true });
  await removeDraft();
  try {
    await fill(draft);
    const entries = await readdir(draft, { recursive: true });
    for (const entry of [...entries, '.']) await flushToDisk(join(draft, entry));
    await rename(draft, path);
    await flushToDisk(dirname(path));
  } finally {
    await removeDraft();
  }
}
