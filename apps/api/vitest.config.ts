import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { defaultExclude, defineConfig } from 'vitest/config';

const root = import.meta.dirname;

/** `vi.mock` cannot replace a module that an earlier file has loaded. */
const mockingFiles = ['src', 'test']
  .flatMap((folder) =>
    readdirSync(join(root, folder), { recursive: true, encoding: 'utf8' }).map((file) =>
      join(folder, file).replaceAll('\\', '/'),
    ),
  )
  .filter((file) => file.endsWith('.test.ts'))
  .filter((file) => readFileSync(join(root, file), 'utf8').includes('vi.mock('));

const common = {
  setupFiles: './test/reset.ts',
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 20_000 } },
};

export default defineConfig({
  test: {
    globalSetup: './test/template.ts',
    projects: [
      // Loading the server and compiling PGlite cost more than most files' tests, so files share both.
      {
        test: {
          ...common,
          name: 'shared',
          isolate: false,
          exclude: [...defaultExclude, ...mockingFiles],
        },
      },
      { test: { ...common, name: 'isolated', include: mockingFiles } },
    ],
  },
});
