import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { SOURCES, buildTables, type PlaceTables } from './build-tables';

/** Raise this when the tables' layout or the spelling of keys changes. */
const FORMAT = 3;

const NODE_MODULES = join(dirname(SOURCES.regions), '..');
const CACHE_DIR = join(NODE_MODULES, '.cache', 'dog-owner-social');

async function cacheName(): Promise<string> {
  const sources = await Promise.all(Object.values(SOURCES).map((path) => stat(path)));
  const version = [FORMAT, process.versions.v8, ...sources.map(({ size }) => size)].join();
  return `gazetteer-${createHash('sha256').update(version).digest('hex').slice(0, 16)}.bin`;
}

/** A rename is atomic, so processes that build at the same time never read half a file. */
async function save(path: string, tables: PlaceTables): Promise<void> {
  const draft = `${path}.${randomUUID()}`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(draft, serialize(tables), { flush: true });
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}

/** Reads the cached tables, or builds them when the cache is missing or damaged. */
export async function loadTables(cacheDir = CACHE_DIR): Promise<PlaceTables> {
  const path = join(cacheDir, await cacheName());
  try {
    return deserialize(await readFile(path)) as PlaceTables;
  } catch {
    const tables = await buildTables();
    // A read-only installation works all the same; it builds again after each start.
    await save(path, tables).catch(() => undefined);
    return tables;
  }
}
