import { isDeepStrictEqual } from 'node:util';

type Tables = Record<string, object[]>;

/**
 * Each `schema.table.column` that a migration rewrites or drops on purpose, with the reason. That
 * migration needs a test of its own.
 */
const CHANGED_ON_PURPOSE: Record<string, string> = {};

function hasColumn(tables: Tables, table: string, column: string) {
  return column in (tables[table]?.[0] ?? {});
}

/**
 * Names what `before` held and `after` does not. A column that keeps its name must keep its values,
 * row by row. The values of one that is gone must turn up in a column that is new.
 */
export function lostValues(before: Tables, after: Tables): string[] {
  const inNewColumns = Object.entries(after).flatMap(([table, rows]) =>
    rows
      .flatMap(Object.entries)
      .filter(([column]) => !hasColumn(before, table, column))
      .map(([, value]) => value),
  );

  return Object.entries(before).flatMap(([table, rows]) =>
    rows.flatMap((row) => {
      const cells = Object.entries(row).filter(([name]) => !CHANGED_ON_PURPOSE[`${table}.${name}`]);
      const stayed = cells.filter(([column]) => hasColumn(after, table, column));
      const isSameRow = (other) =>
        stayed.every(([column, value]) => isDeepStrictEqual(other[column], value));
      if (stayed.length > 0 && !after[table].some(isSameRow))
        return [`${table} ${JSON.stringify(row)}`];

      return cells
        .filter(([column, value]) => value !== null && !hasColumn(after, table, column))
        .filter(([, value]) => !inNewColumns.some((other) => isDeepStrictEqual(other, value)))
        .map(([column, value]) => `${table}.${column} ${JSON.stringify(value)}`);
    }),
  );
}
