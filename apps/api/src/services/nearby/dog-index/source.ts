import { sql, type SQL } from 'drizzle-orm';
import { ONE_ROW, onlyRow, type Database } from '../../../db/database';
import { isUnknownColumn } from '../../../db/errors';
import { READY, STATE } from './definition';
import { LIVE_ROWS } from './rows';

/** False during a rebuild, and once another release has given the index its own definition. */
export const isIndexReady = sql<boolean>`${sql.raw(`(select coalesce(${STATE} = '${READY}', false))`)}`;

type Query<Value> = (parameters: Record<string, unknown>) => Promise<Value>;

/**
 * Where listed dogs are read from: `nearby.dogs` while it is ready, and otherwise `dogs` and `users`
 * themselves, which is slower and gives the same answers.
 */
export class Source {
  /** As last seen. It only saves asking the table in vain. */
  isReady = true;

  constructor(private readonly db: Database) {}

  /** Prepares a query of one value, given how to select that from the rows. */
  prepare<Value>(name: string, select: (rows: SQL) => SQL<Value>): Query<Value> {
    const stored = this.db
      .select({ value: select(sql`nearby.dogs`), isReady: isIndexReady })
      .from(ONE_ROW)
      .prepare(`${name}_stored`);
    const live = this.db
      .select({ value: select(sql.raw(LIVE_ROWS)) })
      .from(ONE_ROW)
      .prepare(`${name}_live`);

    return async (parameters) => {
      try {
        const row = this.isReady ? onlyRow(await stored.execute(parameters)) : null;
        if (row?.isReady) return row.value;
      } catch (error) {
        // Another release may have replaced the table since the request began.
        if (!isUnknownColumn(error as Error)) throw error;
      }
      return onlyRow(await live.execute(parameters)).value;
    };
  }
}
