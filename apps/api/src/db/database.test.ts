import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../test/harness';
import { runSql } from './database';

const { db, close } = await startTestServer();
afterAll(close);

it("runs a library's SQL text with its parameters, and gives rows by name", async () => {
  const text = `select $2::int + $2::int as twice, $1::text[] as list, '$1' as quoted`;
  const { rows } = await runSql(db, text, [['a', 'b,"c'], 21]);
  expect(rows).toEqual([{ twice: 42, list: ['a', 'b,"c'], quoted: '$1' }]);
});

it("runs a library's SQL text inside the transaction that it is given", async () => {
  await runSql(db, 'create table undone (n int)', []);
  const rolledBack = db.transaction(async (tx) => {
    await runSql(tx, 'insert into undone values ($1)', [1]);
    expect((await runSql(tx, 'table undone', [])).rows).toEqual([{ n: 1 }]);
    tx.rollback();
  });
  await expect(rolledBack).rejects.toThrow(/rollback/i);
  expect((await runSql(db, 'table undone', [])).rows).toEqual([]);
});
