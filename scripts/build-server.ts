// Bundles the server for the package. The output is as deep as the source, so `paths.ts` holds.
import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json';

const outdir = 'apps/api/dist';

await rm(outdir, { recursive: true, force: true });
await build({
  entryPoints: { cli: 'apps/api/src/cli/main.ts' },
  outdir,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // These carry binaries or data files, so npm installs them beside the bundle.
  external: Object.keys(manifest.dependencies),
  // The CommonJS libraries inside the bundle still call `require` for Node's own modules.
  banner: {
    js: "#!/usr/bin/env node\nimport { createRequire as requireAt } from 'node:module';\nconst require = requireAt(import.meta.url);",
  },
});
