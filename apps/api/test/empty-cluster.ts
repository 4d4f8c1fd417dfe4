import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import manifest from '../package.json' with { type: 'json' };

const version = manifest.dependencies['@electric-sql/pglite'];
const CLUSTER = fileURLToPath(
  new URL(`../../../node_modules/.cache/empty-cluster-${version}`, import.meta.url),
);

async function createCluster() {
  const { PGlite } = await import('@electric-sql/pglite');
  await mkdir(dirname(CLUSTER), { recursive: true });
  const draft = await mkdtemp(`${CLUSTER}-`);
  await (await PGlite.create(draft)).close();
  // Another process may have got there first.
  await rename(draft, CLUSTER).catch(() => rm(draft, { recursive: true }));
}

/** Gives a data folder an embedded database without tables, which takes seconds to create anew. */
export async function copyEmptyCluster(dataDir: string) {
  if (!existsSync(CLUSTER)) await createCluster();
  await cp(CLUSTER, join(dataDir, 'database'), { recursive: true });
}
