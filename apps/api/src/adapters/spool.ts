import { randomUUID } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';

/** However many streams arrive, they then take one thread and one chunk's work at a time. */
const inTurn = pLimit(1);

/**
 * Keeps a stream's bytes on disk, instead of in memory, until `use` asks for them. The file has no
 * name, so even a crash leaves nothing of it.
 */
export async function withSpooled<Result>(
  folder: string,
  source: AsyncIterable<Buffer>,
  use: (read: () => Promise<Buffer>) => Promise<Result>,
): Promise<Result> {
  const path = join(folder, `incoming-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await rm(path);
    for await (const chunk of source) await inTurn(() => file.writeFile(chunk));
    return await use(async () => {
      const bytes = Buffer.alloc((await file.stat()).size);
      await file.read(bytes, 0, bytes.length, 0);
      return bytes;
    });
  } finally {
    await file.close();
  }
}
