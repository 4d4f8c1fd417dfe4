import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, describe, expect, inject, it, onTestFinished, vi } from 'vitest';
import { createClient } from '../../test/client';
import {
  DOG,
  addDog,
  newPhone,
  ok,
  plainImage,
  startTestServer,
  uploadPhoto,
} from '../../test/harness';
import { runCommand, serveInProcess } from '../../test/process';
import { RESERVE_BYTES } from '../adapters/disk-space';

// A small disk in memory. Mounting it takes root, and without that these tests are skipped.
const disk = mkdtempSync(join(tmpdir(), 'dos-disk-'));
const isMounted =
  spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=200m', 'tmpfs', disk]).status === 0;
afterAll(() => {
  if (isMounted) execFileSync('umount', ['--lazy', disk]);
  rmSync(disk, { recursive: true });
});

const filler = join(disk, 'filler');
const makeRoom = () => rmSync(filler, { force: true });
afterEach(makeRoom);

function leaveFree(bytes: number) {
  makeRoom();
  const { bavail, bsize } = statfsSync(disk);
  writeFileSync(filler, Buffer.alloc(bavail * bsize - bytes));
}

const env = { DATA_DIR: disk, DATABASE_URL: '', LOG_LEVEL: 'silent' };

describe.runIf(isMounted)('on a small disk', () => {
  it('refuses to start in a read-only folder', async () => {
    execFileSync('mount', ['-o', 'remount,ro', disk]);
    const command = runCommand(['serve'], env);
    const code = await command.exitCode.finally(() =>
      execFileSync('mount', ['-o', 'remount,rw', disk]),
    );
    expect([code, command.output()]).toEqual([
      1,
      expect.stringMatching(/^Cannot write to the data folder/),
    ]);
  });

  it('refuses uploads, then writes, goes on reading, and recovers', async () => {
    cpSync(inject('templateDir'), disk, { recursive: true });
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const server = await startTestServer({ env });
    onTestFinished(server.close);
    const user = await server.signUp();
    const answerOf = ({ status, body }) => [status, body.message ?? body.status];
    const health = () => server.guest.get('/healthz').then(answerOf);

    leaveFree(RESERVE_BYTES.uploads - 2 ** 20);
    const upload = await user.upload(await plainImage().jpeg().toBuffer());
    expect(answerOf(upload)).toEqual([503, expect.stringMatching(/no room for photos/)]);
    expect(await health()).toEqual([200, 'low_disk']);
    const dog = await addDog(user);

    leaveFree(0);
    // A checkpoint falls due, and so does the note that the session is in use.
    vi.advanceTimersByTime(60_000);
    server.clock.advance({ days: 2 });
    expect(answerOf(await user.post('/dogs', DOG))).toEqual([
      503,
      expect.stringMatching(/cannot save/),
    ]);
    expect(await health()).toEqual([503, 'The disk is full.']);
    expect((await ok(user.get('/me/dogs'))).items).toMatchObject([{ id: dog.id }]);
    await ok(user.get('/nearby/dogs'));

    makeRoom();
    expect(await health()).toEqual([200, 'ok']);
    await addDog(user, { photoUrls: [await uploadPhoto(user)] });
  });

  it('exits instead of spinning if the database meets the end of the disk', async () => {
    const server = await serveInProcess({ ...env, LOG_LEVEL: 'error' });
    const phone = newPhone();
    const token = await server.signIn(phone);
    leaveFree(0);
    // Stopping writes a checkpoint.
    expect(await server.kill('SIGTERM')).toBe(1);
    expect(server.output()).toContain('The embedded database has stopped');
    await expect(startTestServer({ env })).rejects.toThrow(/is full. It needs 40 MB free/);

    makeRoom();
    const restarted = await startTestServer({ env });
    onTestFinished(restarted.close);
    expect(await ok(createClient(restarted.app, token).get('/me'))).toMatchObject({ phone });
  });
});
