// Bundles the server, which then starts sooner and takes less memory than through a TypeScript loader.
import { rm } from 'node:fs/promises';
import { bundleServer } from './bundle-server';

const OUTDIR = 'apps/api/dist';

if (process.argv.includes('--clean')) await rm(OUTDIR, { recursive: true, force: true });
await bundleServer('apps/api/src/cli/main.ts', OUTDIR);
