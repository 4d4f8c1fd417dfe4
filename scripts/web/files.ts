import { createHash } from 'node:crypto';
import { readdir } from 'node:fs/promises';

/** Where the server puts the build. */
export const BASE = '/app/';

/** Paths from the build's folder, as URLs spell them. */
export async function filesMatching(build: string, pattern: RegExp): Promise<string[]> {
  const files = await readdir(build, { recursive: true });
  return files
    .map((file) => file.replaceAll('\\', '/'))
    .filter((file) => pattern.test(file))
    .sort();
}

/** In a file's name, this tells the server that it can be cached for good. */
export function hashOf(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 32);
}
