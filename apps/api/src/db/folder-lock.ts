import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, realpath, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Server } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { OperatorError } from '../operator-error';

type Release = () => Promise<void>;

async function listenAt(path: string): Promise<Server> {
  const server = createServer((probe) => probe.destroy()).unref();
  await once(server.listen(path), 'listening');
  return server;
}

async function isListening(path: string): Promise<boolean> {
  const probe = connect(path);
  try {
    await once(probe, 'connect');
    return true;
  } catch (error) {
    return !['ECONNREFUSED', 'ENOENT'].includes((error as NodeJS.ErrnoException).code ?? '');
  } finally {
    probe.destroy();
  }
}

/** Each claimant listens first and looks for rivals second, so two can never both win. */
async function claimWithSocket(folder: string): Promise<Release | null> {
  const name = randomBytes(6).toString('hex');
  // A socket's path holds about 100 bytes, so it is reached through a short link.
  const link = join(tmpdir(), `dos-${name}`);
  await symlink(folder, link);
  try {
    const server = await listenAt(join(link, name));
    const release = async (): Promise<void> => {
      server.close();
      await rm(join(folder, name), { force: true });
    };
    for (const rival of (await readdir(folder)).filter((entry) => entry !== name)) {
      if (await isListening(join(link, rival))) return await release().then(() => null);
      await rm(join(folder, rival), { force: true });
    }
    return release;
  } finally {
    await rm(link);
  }
}

/** Windows has no socket files, but lets only one process own a pipe's name. */
async function claimWithPipe(folder: string): Promise<Release | null> {
  const pipe = `\\\\.\\pipe\\dos-${createHash('sha256').update(folder).digest('hex')}`;
  const server = await listenAt(pipe).catch(() => null);
  return server && (async () => void server.close());
}

/**
 * Keeps other processes out of a data folder. The lock is a listening socket, because the system
 * closes it the moment its holder dies, and never while the holder is merely busy or asleep.
 */
export async function lockFolder(dataDir: string): Promise<Release> {
  const folder = join(dataDir, 'lock');
  await mkdir(folder, { recursive: true });
  const claim = process.platform === 'win32' ? claimWithPipe : claimWithSocket;
  const release = await claim(await realpath(folder));
  if (release) return release;
  throw new OperatorError(
    `The data folder ${dataDir} is already in use by another server or command. ` +
      'Stop that one first, or set DATA_DIR to another folder.',
  );
}
