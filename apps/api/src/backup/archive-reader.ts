import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import { open, type Entry, type Options, type ZipFile } from 'yauzl';
import { OperatorError } from '../operator-error';

export interface ArchiveReader {
  /** Refuses an entry that is missing or damaged. */
  read: (name: string) => Promise<Buffer>;
  close: () => void;
}

export async function openArchive(path: string): Promise<ArchiveReader> {
  function refuse({ message }: Error): never {
    throw new OperatorError(`${path} is not a whole backup: ${message}`);
  }

  const zip = await promisify<string, Options, ZipFile>(open)(path, { autoClose: false }).catch(
    refuse,
  );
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

  return { read: (name) => read(name).catch(refuse), close: () => zip.close() };
}
