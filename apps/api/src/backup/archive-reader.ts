import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import { fromBuffer, open, type Entry, type Options, type ZipFile } from 'yauzl';
import { OperatorError } from '../operator-error';

export interface ArchiveReader {
  /** Refuses an entry that is missing or damaged. */
  read: (name: string) => Promise<Buffer>;
  /** Reads an entry that is itself an archive. */
  openInner: (name: string) => Promise<ArchiveReader>;
  close: () => void;
}

async function readerOf(opening: Promise<ZipFile>, path: string): Promise<ArchiveReader> {
  function refuse({ message }: Error): never {
    throw new OperatorError(`${path} is not a whole backup: ${message}`);
  }

  const zip = await opening.catch(refuse);
  const entries = new Map<string, Entry>();
  zip.on('entry', (entry: Entry) => entries.set(entry.fileName, entry));
  await once(zip, 'end').catch(refuse);

  async function read(name: string): Promise<Buffer> {
    const entry = entries.get(name);
    if (!entry) throw new Error(`${name} is missing.`);
    const bytes = await buffer(await promisify(zip.openReadStream.bind(zip))(entry));
    // yauzl does not check this itself.
    if (crc32(bytes) !== entry.crc32) throw new Error(`${name} is damaged.`);
    return bytes;
  }

  return {
    read: (name) => read(name).catch(refuse),
    openInner: (name) => readerOf(read(name).then(promisify<Buffer, ZipFile>(fromBuffer)), path),
    close: () => zip.close(),
  };
}

export function openArchive(path: string): Promise<ArchiveReader> {
  return readerOf(promisify<string, Options, ZipFile>(open)(path, { autoClose: false }), path);
}
