import DataLoader from 'dataloader';

const MOST_KEYS_PER_QUERY = 100;

/**
 * Answers the calls of one turn of the event loop with one query, since a round trip costs Node more
 * than most queries do. Nothing is remembered, and a query starts after each of its calls was made.
 */
export function inBatches<Key, Value>(
  readAll: (keys: readonly Key[]) => Promise<Value[]>,
  maxBatchSize = MOST_KEYS_PER_QUERY,
): (key: Key) => Promise<Value> {
  async function readEachOnce(keys: readonly Key[]): Promise<Value[]> {
    const distinct = [...new Set(keys)];
    const values = await readAll(distinct);
    return keys.map((key) => values[distinct.indexOf(key)] as Value);
  }

  const loader = new DataLoader(readEachOnce, {
    cache: false,
    maxBatchSize,
    batchScheduleFn: (send) => setImmediate(send),
  });
  return (key) => loader.load(key);
}
