import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { buildCommandLine, COMMAND_LINE } from '../../../scripts/bundle-server';
import { placeIndex } from '../src/adapters/gazetteer/gazetteer';
import { openContext } from '../src/open-context';
import { readSettings } from '../src/settings';
import { copyEmptyCluster } from './empty-cluster';

declare module 'vitest' {
  interface ProvidedContext {
    templateDir: string;
    commandLine: string;
  }
}

/** Migrates one embedded database for the run. Each test server starts from a copy. */
export default async function setup(project: TestProject) {
  const templateDir = await mkdtemp(join(tmpdir(), 'dos-template-'));
  await copyEmptyCluster(templateDir);
  const { close } = await openContext(readSettings({ DATA_DIR: templateDir }));
  await close();
  // Fills the gazetteer's cache, which each worker would otherwise build.
  await placeIndex();
  await buildCommandLine();
  project.provide('templateDir', templateDir);
  project.provide('commandLine', COMMAND_LINE);
  return () => rm(templateDir, { recursive: true, force: true });
}
