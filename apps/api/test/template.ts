import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { placeIndex } from '../src/adapters/gazetteer/gazetteer';
import { openContext } from '../src/open-context';
import { readSettings } from '../src/settings';

declare module 'vitest' {
  interface ProvidedContext {
    templateDir: string;
  }
}

/** Creates one embedded database for the run. Each test server starts from a copy. */
export default async function setup(project: TestProject) {
  const templateDir = await mkdtemp(join(tmpdir(), 'dos-template-'));
  const { close } = await openContext(readSettings({ DATA_DIR: templateDir }));
  await close();
  // Fills the gazetteer's cache, which each test file would otherwise build.
  await placeIndex();
  project.provide('templateDir', templateDir);
  return () => rm(templateDir, { recursive: true, force: true });
}
