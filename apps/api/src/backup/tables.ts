import { sql, type SQLWrapper } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { ROWS_PER_ENTRY, type Manifest } from './format';

/** Exports expire, and their files stay behind. Derived tables are outside the `public` schema. */
const LEFT_OUT = new Set(['data_exports']);

interface Table {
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

async function countRows(db: Database, table: SQLWrapper): Promise<number> {
  const { rows } = await db.execute<{ count: number }>(sql`select count(*)::int from ${table}`);
  return onlyRow(rows).count;
}

export async function describeTables(db: Database): Promise<Manifest['tables']> {
  const tables: Manifest['tables'] = [];
  for (const table of await backedUpTables(db))
    tables.push({ ...table, rows: await countRows(db, sql.identifier(table.name)) });
  return tables;
}

/** A table's next rows, as a JSON array. */
export async function fetchRows(tx: Database, table: string, isFirst: boolean): Promise<Buffer> {
  const cursor = sql.identifier(`backup_${table}`);
  if (isFirst) {
    await tx.execute(sql`declare ${cursor} no scroll cursor for
      select to_jsonb(stored)::text as json from ${sql.identifier(table)} stored`);
  }
  const { rows } = await tx.execute<{ json: string }>(
    sql`fetch ${sql.raw(String(ROWS_PER_ENTRY))} from ${cursor}`,
  );
  return Buffer.from(`[${rows.map(({ json }) => json).join(',\n')}]`);
}

export async function insertRows(
  tx: Database,
  { name, columns }: Table,
  json: Buffer,
): Promise<void> {
  const table = sql.identifier(name);
  const list = sql.join(
    columns.map((column) => sql.identifier(column)),
    sql`, `,
  );
  await tx.execute(sql`
    insert into ${table} (${list})
    select ${list} from jsonb_populate_recordset(null::${table}, ${String(json)}::text::jsonb)`);
}
