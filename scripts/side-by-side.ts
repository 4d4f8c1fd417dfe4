import { availableParallelism } from 'node:os';
import concurrently from 'concurrently';

export interface Stage {
  name: string;
  command: string;
}

const STAGES_AT_ONCE = 2;
const workers = Math.ceil(availableParallelism() / STAGES_AT_ONCE);

/** The four suites, longest first so that the short ones fill the end. `only` filters by path. */
export function suites(only = ''): Stage[] {
  const suite = (name: string, flags: string): Stage => ({
    name,
    command: `npm run --silent test:${name} -- ${only} ${flags}`,
  });
  const unitFlags = `--maxWorkers=${workers} ${only && '--passWithNoTests'}`;
  return [
    suite('e2e', `--workers=${workers} ${only && '--pass-with-no-tests'}`),
    suite('api', unitFlags),
    suite('mobile', unitFlags),
    suite('core', unitFlags),
  ];
}

/** Runs every stage to its end, prints how long each took, and fails if any did. */
export async function runSideBySide(stages: Stage[]): Promise<void> {
  const { result } = concurrently(stages, { maxProcesses: STAGES_AT_ONCE, timings: true });
  await result.catch(() => (process.exitCode = 1));
}
