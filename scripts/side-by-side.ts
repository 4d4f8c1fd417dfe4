import { availableParallelism } from 'node:os';
import concurrently, { type CloseEvent } from 'concurrently';

export interface Stage {
  name: string;
  command: string;
}

const STAGES_AT_ONCE = 2;
const LINES_REPEATED = 150;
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

/**
 * Runs every stage to its end, prints how long each took, and fails if any did. A failed stage's
 * last lines are printed again, since the stages that ended after it have buried them.
 */
export async function runSideBySide(stages: Stage[]): Promise<void> {
  const { commands, result } = concurrently(stages, {
    maxProcesses: STAGES_AT_ONCE,
    timings: true,
  });
  const printed = commands.map(({ stdout, stderr }) => {
    const chunks: Buffer[] = [];
    for (const stream of [stdout, stderr]) stream.subscribe((chunk) => chunks.push(chunk));
    return chunks;
  });
  await result.catch((endings: CloseEvent[]) => {
    process.exitCode = 1;
    for (const { command, index } of endings.filter(({ exitCode }) => exitCode !== 0)) {
      const lines = Buffer.concat(printed[index] ?? [])
        .toString()
        .split('\n');
      console.error(`\n== ${command.name} failed\n${lines.slice(-LINES_REPEATED).join('\n')}`);
    }
  });
}
