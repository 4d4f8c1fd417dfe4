import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { copyEmptyCluster } from '../../api/test/empty-cluster';

const CLI = fileURLToPath(new URL('../../api/dist/cli.js', import.meta.url));
/** Only texts name it. The server's own port is not known until it listens. */
const PUBLIC_URL = 'https://dogs.example';

/** Runs the real command line on a fresh data folder, until it prints its address. */
export async function launchServer(argsFor, env, onLine) {
  const dataDir = await mkdtemp(join(tmpdir(), 'dos-e2e-'));
  await copyEmptyCluster(dataDir);
  const server = spawn(process.execPath, [CLI, ...argsFor(dataDir)], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      PATH: process.env.PATH,
      PORT: '0',
      DATA_DIR: dataDir,
      RATE_LIMITS: 'off',
      LOG_LEVEL: 'error',
      ...env,
    },
  });
  const url = await new Promise((resolve, reject) => {
    server.once('exit', () => reject(new Error('The server did not start.')));
    createInterface(server.stdout).on('line', (line) => {
      const origin = /(http:\S+)\/app\//.exec(line)?.[1];
      if (origin) resolve(origin);
      else onLine(line);
    });
  });
  return {
    url,
    dataDir,
    async stop() {
      server.kill();
      await once(server, 'exit');
      await rm(dataDir, { recursive: true });
    },
  };
}

/** An empty server, with an SMS gateway that keeps what it is sent. */
export async function startBackend(settings = {}) {
  const texts = [];
  const gateway = createServer(async (request, response) => {
    texts.push(await json(request));
    response.end();
  }).unref();
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  const env = {
    ...settings,
    PUBLIC_URL,
    SMS_GATEWAY_URL: `http://127.0.0.1:${gateway.address().port}`,
  };

  const lastTextTo = (phone) => texts.findLast(({ to }) => to === phone)?.text;
  const server = await launchServer(() => ['serve'], env, console.log);
  return {
    ...server,
    lastTextTo,
    linkSentTo: (phone) => /http\S+/.exec(lastTextTo(phone))[0].replace(PUBLIC_URL, server.url),
    codeFor: (phone) => /\d{6}/.exec(lastTextTo(phone))[0],
  };
}
