import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { cleanName } from '@dos/core/names';
import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { addDog, ok, startTestServer } from '../../test/harness';
import { MIGRATIONS_DIR } from '../paths';
import { dogs } from './schema/dogs';

const server = await startTestServer();
afterAll(server.close);

const DISGUISED = [
  '\u202ExeR',
  'R\u200Be\u200Dx\uFE0F',
  'Rex\n\nthe  Second\u3164',
  'Re\u0301\u0302\u0303\u0304\u0306x',
  '\u2800',
];
const GENUINE = ['Zoë', '🐕\u200D🦺 ❤\uFE0F 1\uFE0F\u20E3', 'می\u200Cخواهم', '山田\u3000太郎'];

it('cleans the names that format 1 stored, as new ones are, and keeps genuine ones', async () => {
  const owner = await server.signUp();
  const stored = [...DISGUISED, ...GENUINE];
  const ids = [];
  for (const name of stored) {
    ids.push((await addDog(owner)).id);
    await server.db
      .update(dogs)
      .set({ name })
      .where(eq(dogs.id, ids.at(-1)));
  }
  const migration = await readFile(join(MIGRATIONS_DIR, '0010_clean_names.sql'), 'utf8');
  await server.db.execute(sql.raw(migration));

  const shown = await Promise.all(ids.map(async (id) => (await ok(owner.get(`/dogs/${id}`))).name));
  expect(shown).toEqual([...DISGUISED.map((name) => cleanName(name) || '?'), ...GENUINE]);
});
