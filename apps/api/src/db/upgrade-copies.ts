import { cp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { subDays } from 'date-fns/subDays';
import { buildFolder } from '../adapters/disk';
import { OperatorError } from '../operator-error';
import { embeddedFolder } from '../paths';

const PREFIX = 'database-before-upgrade-';
/** A copy holds accounts that may since have been deleted. */
const KEPT_DAYS = 7;

/** Nothing may write to the database meanwhile. Returns the copy's folder. */
export async function keepUpgradeCopy(dataDir: string, name: string): Promise<string> {
  const copy = join(dataDir, PREFIX + name);
  // One of this name is from an upgrade that failed or was undone, so the database is newer.
  await rm(copy, { recursive: true, force: true });
  await buildFolder(copy, (draft) => cp(embeddedFolder(dataDir), draft, { recursive: true })).catch(
    ({ message }: Error) => {
      throw new OperatorError(
        `The database was not upgraded, because copying it failed: ${message}`,
      );
    },
  );
  return copy;
}

export async function removeOldUpgradeCopies(dataDir: string): Promise<void> {
  const copies = (await readdir(dataDir)).filter((name) => name.startsWith(PREFIX));
  for (const copy of copies.map((name) => join(dataDir, name))) {
    const { mtime } = await stat(copy);
    if (mtime < subDays(new Date(), KEPT_DAYS)) await rm(copy, { recursive: true });
  }
}
