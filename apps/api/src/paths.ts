import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_BUILD_DIR = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

export function embeddedFolder(dataDir: string): string {
  return join(dataDir, 'database');
}

export function mediaFolder(dataDir: string): string {
  return join(dataDir, 'media');
}
