import { randomUUID } from 'node:crypto';
import { open, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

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
    await writeFile(file, source);
    return await use(async () => {
      const bytes = Buffer.alloc((await file.stat()).size);
      await file.read(bytes, 0, bytes.length, 0);
      return bytes;
    });
  } finally {
    await file.close();
  }
}
