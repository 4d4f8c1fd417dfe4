import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import { flushToDisk } from './disk';

/** Text that is read only when the archive reaches it, or a file that is already compressed. */
export type ArchiveEntry = { name: string } & ({ text: AsyncIterable<string> } | { path: string });

export interface ExportStore {
  /** Streams the entries into a ZIP, which appears only once it is whole. */
  save: (id: string, entries: ArchiveEntry[]) => Promise<void>;
  pathOf: (id: string) => string;
  /** Deletes the files, finished or not, of every other export. */
  keepOnly: (readWantedIds: () => Promise<string[]>) => Promise<void>;
}

function zipOf(entries: ArchiveEntry[]): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const fail = (error: Error): void => void output.destroy(error);
  zip.on('error', fail);
  for (const entry of entries) {
    if ('path' in entry) zip.addFile(entry.path, entry.name, { compress: false });
    else {
      zip.addReadStreamLazy(entry.name, (ready) =>
        ready(null, Readable.from(entry.text, { objectMode: false }).on('error', fail)),
      );
    }
  }
  zip.end();
  return output;
}

/** Keeps each export at `<root>/<id>.zip`. */
export function createExportStore(root: string): ExportStore {
  const pathOf = (id: string): string => join(root, `${id}.zip`);

  return {
    async save(id, entries) {
      await mkdir(root, { recursive: true });
      // A name of its own, since a retry can overlap a slow first run.
      const draft = join(root, `${id}.${randomUUID()}.new`);
      try {
        // Opened first, or a quick failure could remove the draft before it appears.
        const file = await open(draft, 'w');
        await pipeline(zipOf(entries), file.createWriteStream({ flush: true }));
        await rename(draft, pathOf(id));
        await flushToDisk(root);
      } finally {
        await rm(draft, { force: true });
      }
    },
    pathOf,
    async keepOnly(readWantedIds) {
      await mkdir(root, { recursive: true });
      // Listed first, so that an export which begins meanwhile is not taken for an unwanted one.
      const names = await readdir(root);
      const wanted = new Set(await readWantedIds());
      for (const name of names) {
        if (!wanted.has(name.replace(/\..*/, ''))) await rm(join(root, name), { force: true });
      }
    },
  };
}
