import { execSync } from 'node:child_process';

/** Brings the web build and the server's bundle up to date, so no run tests a stale one. */
export default function build() {
  execSync('npm run --silent build:web && npm run --silent build:server', {
    cwd: new URL('../../..', import.meta.url),
    stdio: 'inherit',
  });
}
