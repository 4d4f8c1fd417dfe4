import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dogFields } from '@dos/core/api/dogs';
import { expect, it, onTestFinished } from 'vitest';
import { runCommand, serveInProcess } from '../../test/process';
import { CHARACTERS, HOUSEHOLDS } from '../demo/roster';

async function tempFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'dos-demo-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

it('fills a town once, away from the real data, and prints a number that signs in', async () => {
  const folder = await tempFolder();
  const args = ['demo', '--city', 'Lyon', '--dir', join(folder, 'demo')];
  const env = {
    DATA_DIR: join(folder, 'real'),
    DATABASE_URL: `postgres:///real?host=${folder}`,
  };

  const first = await serveInProcess(env, args);
  const token = await first.signIn(await first.printed(/(\+447700900\d{3}) .*start here/));
  const read = async (server, path) => (await server.call('GET', path, undefined, token)).body;
  expect((await read(first, '/me')).areaName).toContain('Lyon');
  const counts = (await read(first, '/nearby/counts')).items.map(({ count }) => count);
  expect(new Set(counts).size).toBe(4);
  expect(counts.at(-1)).toBe(HOUSEHOLDS.flat().length - 1);
  const { items } = await read(first, '/nearby/dogs');
  expect((await fetch(first.url + items[0].photoUrls[0])).status).toBe(200);
  await first.kill('SIGTERM');

  const second = await serveInProcess(env, args);
  expect(second.output()).not.toContain('Filling');
  expect((await read(second, '/nearby/dogs')).items).toEqual(items);
  expect(existsSync(env.DATA_DIR)).toBe(false);
  await second.kill('SIGTERM');
}, 300_000);

it('names what is wrong with the city or the photos, and leaves nothing behind', async () => {
  const [dir, photos] = [await tempFolder(), await tempFolder()];
  async function refusal(...args: string[]) {
    const command = runCommand(['demo', '--dir', dir, ...args], {});
    expect(await command.exitCode).toBe(1);
    return command.output();
  }

  expect(await refusal('--city', 'Qqqxzz')).toContain('No town called "Qqqxzz"');
  expect(await refusal('--photos', photos)).toContain('has no JPEG, PNG or WebP photos');
  await writeFile(join(photos, 'broken.jpg'), 'not a photo');
  expect(await refusal('--photos', photos)).toContain('broken.jpg: That file is not an image');
  expect(await readdir(dir)).toEqual([]);
}, 120_000);

it('has only dogs that the editor would accept', () => {
  const schema = dogFields.pick({ name: true, breed: true, temperament: true });
  for (const [name, breed, , , character] of HOUSEHOLDS.flat()) {
    expect(schema.safeParse({ name, breed, ...CHARACTERS[character] }).error).toBeUndefined();
  }
});
