// Bundles the server, which then starts sooner and takes less memory than through a TypeScript loader.
import { rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { buildCommandLine, COMMAND_LINE } from './bundle-server';

if (process.argv.includes('--clean')) {
  await rm(dirname(COMMAND_LINE), { recursive: true, force: true });
}
await buildCommandLine();
