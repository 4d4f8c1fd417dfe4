import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { inject } from 'vitest';

/** With this set, tests run on that PostgreSQL server instead of the embedded database. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A fresh data folder and database, as the settings that name them. */
export async function createStorage({ embedded = !postgresUrl } = {}) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'dos-test-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (embedded) {
    await cp(inject('templateDir'), DATA_DIR, { recursive: true });
    return { env: { DATA_DIR, DATABASE_URL: '' }, remove: removeFolder };
  }

  const name = `dos_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(postgresUrl ?? '');
  url.pathname = name;
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    remove: () => administer(`drop database ${name} with (force)`).then(removeFolder),
  };
}
