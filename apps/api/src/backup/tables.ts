import { sql } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';

/** Exports expire, and their files stay behind. Derived tables are outside the `public` schema. */
const LEFT_OUT = new Set(['data_exports']);

export interface Table {
  name: string;
  columns: string[];
}

/** Read from the catalogue, so that a new table cannot be forgotten. Parents come first. */
export async function backedUpTables(db: Database): Promise<Table[]> {
  const { rows } = await db.execute<{ name: string; columns: string[]; parents: string[] }>(sql`
    select relname as name,
      array(select attname::text from pg_attribute
            where attrelid = class.oid and attnum > 0 and not attisdropped and attgenerated = ''
            order by attnum) as columns,
      array(select confrelid::regclass::text from pg_constraint
            where conrelid = class.oid and contype = 'f' and confrelid <> class.oid) as parents
    from pg_class class
    where relnamespace = 'public'::regnamespace and relkind = 'r'
      and not exists (select from pg_depend where objid = class.oid and deptype = 'e')
    order by relname`);

  const ordered = new Map<string, Table>();
  function place({ name, columns, parents }: (typeof rows)[number]): void {
    rows.filter((row) => parents.includes(row.name) && !ordered.has(row.name)).forEach(place);
    if (!LEFT_OUT.has(name)) ordered.set(name, { name, columns });
  }
  rows.forEach(place);
  return [...ordered.values()];
}

export async function countRows(db: Database, { name }: Table): Promise<number> {
  const { rows } = await db.execute<{ count: number }>(
    sql`select count(*)::int from ${sql.identifier(name)}`,
  );
  return onlyRow(rows).count;
}
