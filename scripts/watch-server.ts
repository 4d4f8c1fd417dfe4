// Runs the server, and starts it anew from a fresh bundle after each saved edit.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { watch } from 'chokidar';
import { context } from 'esbuild';
import { bundleOptions, SERVER_ENTRY } from './bundle-server';

const OUTDIR = resolve('apps/api/.dev');
const SOURCES = ['apps/api/src', 'apps/api/migrations', 'packages/core/src'];
/** An editor or a checkout often writes several times for one change. */
const SETTLE_MS = 50;

rmSync(OUTDIR, { recursive: true, force: true });
const bundler = await context(bundleOptions(SERVER_ENTRY, OUTDIR));
let stopServer = async (): Promise<void> => {};

async function restart(): Promise<void> {
  // esbuild prints its errors itself.
  const [build] = await Promise.allSettled([bundler.rebuild(), stopServer()]);
  if (build.status === 'rejected') return;
  const server = spawn(process.execPath, [join(OUTDIR, 'cli.js'), 'serve'], { stdio: 'inherit' });
  const exited = once(server, 'exit');
  stopServer = async () => {
    server.kill();
    await exited;
  };
}

// One step at a time, since only one server can hold the data folder.
let lastStep = restart();
let settling: NodeJS.Timeout | undefined;

const watcher = watch(SOURCES, { ignoreInitial: true, ignored: /\.test\.ts$/ }).on('all', () => {
  clearTimeout(settling);
  settling = setTimeout(() => (lastStep = lastStep.then(restart)), SETTLE_MS);
});

async function stop(): Promise<void> {
  clearTimeout(settling);
  await watcher.close();
  await lastStep;
  await stopServer();
  process.exit(0);
}
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stop());
