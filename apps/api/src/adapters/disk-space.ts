import { constants, statfsSync, type StatsFs } from 'node:fs';
import { access, statfs } from 'node:fs/promises';

/** Free space that each kind of write leaves alone, so that uploads stop well before the rest. */
export const RESERVE_BYTES = {
  uploads: 100 * 2 ** 20,
  /** The embedded database's log grows 16 MB at a time, and it cannot survive a failure there. */
  writes: 40 * 2 ** 20,
};

const availableIn = ({ bavail, bsize }: StatsFs): number => bavail * bsize;

export async function freeBytes(folder: string): Promise<number> {
  return availableIn(await statfs(folder));
}

/** Synchronous, because the embedded database asks before every statement. */
export function isDiskFull(folder: string): boolean {
  return availableIn(statfsSync(folder)) < RESERVE_BYTES.writes;
}

/** A folder that is yet to be made is no obstacle. */
export async function areWritable(...folders: string[]): Promise<boolean> {
  const answers = folders.map((folder) =>
    access(folder, constants.W_OK).then(
      () => true,
      ({ code }: NodeJS.ErrnoException) => code === 'ENOENT',
    ),
  );
  return (await Promise.all(answers)).every(Boolean);
}
