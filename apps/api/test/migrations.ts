import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { MIGRATIONS_DIR } from '../src/paths';

/** A folder with the real migrations and one more, as a later release might have. */
export async function withNextMigration(...statements: string[]) {
  const folder = await mkdtemp(join(tmpdir(), 'dos-migrations-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await cp(MIGRATIONS_DIR, folder, { recursive: true });
  await writeFile(join(folder, 'next.sql'), statements.join('--> statement-breakpoint\n'));

  const journalPath = join(folder, 'meta', '_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  const last = journal.entries.at(-1);
  journal.entries.push({ ...last, idx: last.idx + 1, when: last.when + 1, tag: 'next' });
  await writeFile(journalPath, JSON.stringify(journal));
  return folder;
}
