import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';

/** Writes `cli.js` and its chunks. `outdir` must be as deep as the source, so `paths.ts` holds. */
export async function bundleServer(entry: string, outdir: string): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: { cli: entry },
    outdir,
    write: false,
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

  // Another server may be starting from this folder, so each file changes in one step.
  await mkdir(outdir, { recursive: true });
  for (const { path, contents } of outputFiles) {
    await writeFile(`${path}.${process.pid}`, contents, { mode: 0o755 });
    await rename(`${path}.${process.pid}`, path);
  }
  const written = outputFiles.map(({ path }) => basename(path));
  for (const name of await readdir(outdir)) {
    if (name.endsWith('.js') && !written.includes(name))
      await rm(join(outdir, name), { force: true });
  }
}
