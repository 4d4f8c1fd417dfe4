import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, type BuildOptions, type OutputFile } from 'esbuild';
import manifest from '../package.json';

export const SERVER_ENTRY = fileURLToPath(new URL('../apps/api/src/cli/main.ts', import.meta.url));
export const COMMAND_LINE = fileURLToPath(new URL('../apps/api/dist/cli.js', import.meta.url));

/** For `cli.js` and its chunks. `outdir` must be as deep as the source, so `paths.ts` holds. */
export function bundleOptions(entry: string, outdir: string): BuildOptions {
  return {
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    entryPoints: { cli: entry },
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
  };
}

export async function bundleServer(entry: string, outdir: string): Promise<void> {
  const { outputFiles } = await build({ ...bundleOptions(entry, outdir), write: false });

  // Other servers may be running from this folder, and load some chunks late. So old chunks stay,
  // each file changes in one step, and the entry comes last.
  await mkdir(outdir, { recursive: true });
  const isEntry = ({ path }: OutputFile): number => Number(path.endsWith('cli.js'));
  for (const { path, contents } of outputFiles.toSorted((a, b) => isEntry(a) - isEntry(b))) {
    await writeFile(`${path}.${process.pid}`, contents, { mode: 0o755 });
    await rename(`${path}.${process.pid}`, path);
  }
}

export function buildCommandLine(): Promise<void> {
  return bundleServer(SERVER_ENTRY, dirname(COMMAND_LINE));
}
