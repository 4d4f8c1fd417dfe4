// Runs the API tests on a throwaway PostgreSQL, with those that only a real server can pass.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from './throwaway-postgres';

const postgres = await startPostgres();
const tests = spawn('npm', ['run', 'test:api', '--', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
const [exitCode] = await once(tests, 'exit');
await postgres.stop();
process.exitCode = exitCode ?? 1;
