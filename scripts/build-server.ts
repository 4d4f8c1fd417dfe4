// Bundles the server, which then starts sooner and takes less memory than through a TypeScript loader.
import { bundleServer } from './bundle-server';

await bundleServer('apps/api/src/cli/main.ts', 'apps/api/dist');
