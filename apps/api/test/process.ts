import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { inject, onTestFinished, vi } from 'vitest';

/** Runs the real command line. It is killed, if still running, when the test ends. */
export function runCommand(args: string[], env: Record<string, string>) {
  const child = spawn(process.execPath, [inject('commandLine'), ...args], {
    env: { PATH: process.env.PATH, PORT: '0', RATE_LIMITS: 'off', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);

  function kill(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }
  onTestFinished(async () => void (await kill('SIGKILL')));

  /** Waits for the pattern to be printed, and returns its first group. */
  function printed(pattern: RegExp) {
    return vi.waitFor(
      () => {
        const match = pattern.exec(output);
        if (!match) throw new Error(`${pattern} was not printed in:\n${output}`);
        return match[1];
      },
      { timeout: 150_000 },
    );
  }

  return { output: () => output, exitCode, kill, printed };
}

export async function serveInProcess(env: Record<string, string>, args = ['serve']) {
  const command = runCommand(args, env);
  const url = await command.printed(/(http:\S+)\/app\//);

  async function call(method: string, path: string, body?: object, token = '') {
    const reply = await fetch(url + path, {
      method,
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
    return { status: reply.status, body: reply.status === 204 ? null : await reply.json() };
  }

  /** Reads the code from the terminal, as someone without a gateway does. Returns the token. */
  async function signIn(phone: string): Promise<string> {
    await call('POST', '/auth/code', { phone });
    const code = await command.printed(new RegExp(`SMS to \\${phone}: (\\d{6})`));
    return (await call('POST', '/auth/verify', { phone, code })).body.token;
  }

  return { ...command, url, call, signIn };
}
