import { open } from 'node:fs/promises';

/** Makes a file's contents, or a folder's list of entries, survive a power cut. */
export async function flushToDisk(path: string): Promise<void> {
  // Windows can flush neither a folder nor a read-only handle.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}
