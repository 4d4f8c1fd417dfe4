import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { lockFolder } from './folder-lock';

const root = await mkdtemp(join(tmpdir(), 'dos-test-'));
afterAll(() => rm(root, { recursive: true }));

it('holds a folder until it is released, however long its path', async () => {
  const folder = join(root, 'deep'.repeat(50));
  const release = await lockFolder(folder);
  await expect(lockFolder(folder)).rejects.toThrow(/already in use/);
  await release();
  await (
    await lockFolder(folder)
  )();
});

it('never lets in two of several that claim at once', async () => {
  const claims = await Promise.allSettled(Array.from({ length: 6 }, () => lockFolder(root)));
  const winners = claims.filter((claim) => claim.status === 'fulfilled');
  expect(winners.length).toBeLessThanOrEqual(1);
  await winners[0]?.value();
});
