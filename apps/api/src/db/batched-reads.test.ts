import { expect, it, vi } from 'vitest';
import { inBatches } from './batched-reads';

const double = async (keys: readonly number[]) => keys.map((key) => 2 * key);

it('reads the calls of one turn together, and each key once', async () => {
  const readAll = vi.fn(double);
  const read = inBatches(readAll);
  expect(await Promise.all([1, 2, 1].map(read))).toEqual([2, 4, 2]);
  expect(readAll.mock.calls).toEqual([[[1, 2]]]);
});

it('answers no call from a query that began before it, nor waits for one that hangs', async () => {
  const readAll = vi.fn(double).mockReturnValueOnce(new Promise(() => undefined));
  const read = inBatches(readAll);
  void read(1);
  await vi.waitFor(() => expect(readAll).toHaveBeenCalledOnce());
  expect(await read(1)).toBe(2);
});
