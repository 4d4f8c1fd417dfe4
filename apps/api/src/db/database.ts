import { sql, type SQL } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

interface ResultWithRows extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

/**
 * Either driver, or an open transaction on one. Inside a transaction, always pass its handle down:
 * the embedded database has one connection, so a query on `context.db` would wait for ever.
 * A transaction runs again after a deadlock, so its work must be safe to repeat.
 */
export type Database = PgDatabase<ResultWithRows>;

export interface ChannelListener {
  onPayload: (payload: string) => void;
  /** Payloads may have been missed while the connection was down. */
  onReconnect: () => void;
}

export interface Driver {
  db: Database;
  /** Runs SQL without parameters, which may hold several statements. */
  runScript: (script: string) => Promise<{ rows: unknown[] }>;
  /** Runs set-up work while no other server runs its own. */
  inTurn: <Result>(work: () => Promise<Result>) => Promise<Result>;
  listen: (channel: string, listener: ChannelListener) => Promise<void>;
  /** Sets a copy of the database aside, on a driver that owns its files. */
  keepCopy?: (name: string) => Promise<void>;
  close: () => Promise<void>;
}

export const drizzleOptions = { casing: 'snake_case' } as const;

/**
 * Runs SQL text that a library wrote, with `$1` parameters. Drizzle has no public way to, so
 * database.test.ts pins this one.
 */
export function runSql(
  db: Database,
  text: string,
  values: unknown[],
): Promise<{ rows: unknown[] }> {
  return db._.session
    .prepareQuery({ sql: text, params: values }, undefined, undefined, false)
    .execute() as Promise<{ rows: unknown[] }>;
}

/** Builds a statement once for each database, for the queries that every request makes. */
export function prepared<Statement extends object>(
  build: (db: Database) => Statement,
): (db: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? build(db);
    statements.set(db, statement);
    return statement;
  };
}

/** As `prepared`, for a statement whose text depends on a few switches. */
export function preparedVariants<Switches extends object, Statement extends object>(
  name: string,
  build: (db: Database, switches: Switches, name: string) => Statement,
): (db: Database, switches: Switches) => Statement {
  const variantsOn = prepared(() => new Map<string, Statement>());
  return (db, switches) => {
    const variant = `${name}_${Object.values(switches).join('_')}`;
    const statement = variantsOn(db).get(variant) ?? build(db, switches, variant);
    variantsOn(db).set(variant, statement);
    return statement;
  };
}

/**
 * A parameter for lists and limits, which would sway the planner. Unable to see it, PostgreSQL
 * settles on one plan instead of planning each call afresh, which takes longer than running it.
 */
export function opaqueParameter(name: string, type: string): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)}`;
}

/** Drizzle prepares no select that lacks a `from`. */
export const ONE_ROW = sql`(select) one_row`;

/** The row of a query that always gives one, such as an insert's `returning`. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The query returned no row.');
  return row;
}
