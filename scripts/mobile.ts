// Runs Expo's dev server, with the API beside it on the local network unless the app has its own.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const api = process.env.EXPO_PUBLIC_API_URL
  ? null
  : spawn(process.execPath, ['--import', 'tsx', 'apps/api/src/cli/main.ts', 'serve'], {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: { HOST: '0.0.0.0', ...process.env },
    });

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
const expo = spawn(process.execPath, [expoCli, 'start', ...process.argv.slice(2)], {
  cwd: 'apps/mobile',
  stdio: 'inherit',
  env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_PORT: process.env.PORT },
});

function stopBoth(): void {
  api?.kill();
  expo.kill();
}

for (const child of [api, expo]) {
  child?.once('exit', (code) => {
    process.exitCode ??= code ?? 0;
    stopBoth();
  });
}
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
