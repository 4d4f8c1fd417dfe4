import { expect, it, onTestFinished } from 'vitest';
import { DOG, newPhone } from '../../test/harness';
import { runCommand, serveInProcess } from '../../test/process';
import { createStorage, postgresUrl } from '../../test/storage';

async function freshEnv(options?: { embedded: boolean }) {
  const { env, remove } = await createStorage(options);
  onTestFinished(remove);
  return env;
}

it('keeps everything that it acknowledged through kill -9, and then stops cleanly', async () => {
  const env = await freshEnv();
  const first = await serveInProcess(env);
  const token = await first.signIn(newPhone());
  const acknowledged: string[] = [];
  await Promise.allSettled(
    Array.from({ length: 20 }, async () => {
      acknowledged.push((await first.call('POST', '/dogs', DOG, token)).body.id);
      if (acknowledged.length === 8) await first.kill('SIGKILL');
    }),
  );

  const second = await serveInProcess(env);
  const { body } = await second.call('GET', '/me/dogs', undefined, token);
  expect(acknowledged.length).toBeGreaterThanOrEqual(8);
  expect(body.items.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
  expect(await second.kill('SIGTERM')).toBe(0);
});

it('refuses a second server on the same data folder, and the first carries on', async () => {
  const env = await freshEnv({ embedded: true });
  const first = await serveInProcess(env);
  const second = runCommand(['serve'], env);

  expect(await second.exitCode).toBe(1);
  expect(second.output()).toContain(`The data folder ${env.DATA_DIR} is already in use`);
  expect((await first.call('GET', '/healthz')).status).toBe(200);
});

it('names each bad setting, without a stack trace', async () => {
  const command = runCommand(['serve'], { PORT: 'eighty', RATE_LIMITS: 'no' });
  expect(await command.exitCode).toBe(1);
  expect(command.output()).toBe(
    'PORT must be a whole number from 0 to 65535.\nRATE_LIMITS must be "on" or "off".\n',
  );
});

it.runIf(postgresUrl)('starts twice at once on one empty PostgreSQL database', async () => {
  const env = await freshEnv();
  const [a, b] = await Promise.all([serveInProcess(env), serveInProcess(env)]);
  const token = await a.signIn(newPhone());
  expect((await b.call('GET', '/me', undefined, token)).status).toBe(200);
});
