import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** What an operator would set on a small server with SSDs. Durability stays on. */
const TUNING = {
  shared_buffers: '2GB',
  effective_cache_size: '4GB',
  work_mem: '32MB',
  maintenance_work_mem: '512MB',
  max_wal_size: '8GB',
  random_page_cost: '1.1',
  jit: 'off',
};

export interface ThrowawayPostgres {
  url: string;
  /** Copies the database at `url`, which nobody may be using. Returns the copy's address. */
  copy: (name: string) => string;
  restart: () => Promise<void>;
  /** Stops it and deletes its files. */
  stop: () => Promise<void>;
}

/** Debian keeps the server's programs off the PATH. */
function program(name: string): string {
  if (!existsSync(DEBIAN_VERSIONS)) return name;
  const newest = Math.max(...readdirSync(DEBIAN_VERSIONS).map(Number));
  return join(DEBIAN_VERSIONS, String(newest), 'bin', name);
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

function untilReady(server: ChildProcess): Promise<void> {
  return new Promise((resolve, reject) => {
    let output = '';
    server.stderr?.on('data', (chunk) => {
      output = (output + String(chunk)).slice(-2000);
      if (output.includes('ready to accept connections')) resolve();
    });
    server.once('exit', () => reject(new Error(`PostgreSQL did not start:\n${output}`)));
  });
}

/** A new PostgreSQL cluster in a temporary folder, on a free port. */
export async function startPostgres(): Promise<ThrowawayPostgres> {
  const folder = mkdtempSync(join(tmpdir(), 'dos-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };
  const initFlags = ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale'];
  execFileSync(program('initdb'), [...initFlags, '--no-sync', folder], options);

  const port = await freePort();
  const settings = { ...TUNING, port, listen_addresses: '127.0.0.1', unix_socket_directories: '' };
  const flags = Object.entries(settings).map(([name, value]) => `--${name}=${value}`);

  /** Returns the function that stops it. */
  async function launch(): Promise<() => Promise<void>> {
    const server = spawn(program('postgres'), ['-D', folder, ...flags], options);
    const exited = once(server, 'exit');
    const halt = (): void => void server.kill('SIGQUIT');
    process.once('exit', halt);
    await untilReady(server);
    return async () => {
      process.off('exit', halt);
      halt();
      await exited;
    };
  }

  let shutDown = await launch();
  const urlOf = (database: string): string => `postgres://postgres@127.0.0.1:${port}/${database}`;
  return {
    url: urlOf('postgres'),
    copy(name) {
      execFileSync(program('createdb'), [
        `--maintenance-db=${urlOf('template1')}`,
        '--template=postgres',
        name,
      ]);
      return urlOf(name);
    },
    async restart() {
      await shutDown();
      shutDown = await launch();
    },
    async stop() {
      await shutDown();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
