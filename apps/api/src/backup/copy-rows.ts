import type { Database } from '../db/database';
import { ROWS_PER_ENTRY, rowEntries, type Manifest, type ReportProgress } from './format';
import { insertRows } from './tables';

export interface RowSource {
  /** Parents come first. */
  tables: Manifest['tables'];
  /** Called for each of a table's `rowEntries`, in order. */
  read: (part: { table: string; entry: string; isFirst: boolean }) => Promise<Buffer>;
}

export async function copyRows(
  { tables, read }: RowSource,
  tx: Database,
  progress: ReportProgress,
): Promise<void> {
  for (const table of tables) {
    for (const [index, entry] of rowEntries(table).entries()) {
      await insertRows(tx, table, await read({ table: table.name, entry, isFirst: index === 0 }));
      progress(table.name, Math.min(table.rows, (index + 1) * ROWS_PER_ENTRY), table.rows);
    }
  }
}
