import { sql, type SQLWrapper } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { listedColumns } from '../../../access/dog-fields';
import { isOnShow } from '../../../access/dogs';
import { drizzleOptions } from '../../../db/database';
import { jsonObject } from '../../../db/json';
import { users } from '../../../db/schema/account/users';
import { dogs } from '../../../db/schema/dogs';
import { TRAITS } from './codes';
import { recordOfDog } from './record';

// What the index holds of a dog, as SQL over `dogs` and its owner's `users`. Triggers, rebuilds and
// live reads all use this one definition, and it follows the schema when a column is renamed.

/** Servers read and keep dogs a strip at a time: this many cells, side by side in a row. */
export const STRIP_CELLS = 32;

const dialect = new PgDialect(drizzleOptions);
const text = (value: SQLWrapper): string => dialect.sqlToQuery(sql`${value}`).sql;

export const IS_LISTED = text(sql`${isOnShow} and ${users.cell} is not null
  and ${users.deletedAt} is null and ${users.suspendedAt} is null`);

export const TRAIT_NAMES = `'{${TRAITS.join()}}'::text[]`;

interface Column {
  type: string;
  value: string;
}

/** `traitNames` is the SQL for `TRAITS`. */
export function columnsWith(traitNames: string): Record<string, Column> {
  return {
    id: { type: 'uuid', value: text(dogs.id) },
    owner_id: { type: 'uuid', value: text(dogs.ownerId) },
    cell: { type: 'integer', value: text(users.cell) },
    record: { type: 'bytea', value: text(recordOfDog(sql.raw(traitNames))) },
    name: { type: 'text', value: text(dogs.name) },
    // The cover's URL, a tab, and the JSON that every neighbour gets.
    card: {
      type: 'text',
      value: text(sql`concat(${dogs.photoUrls}[1], E'\t', ${jsonObject(listedColumns)})`),
    },
  };
}

export function selectList(columns: Record<string, Column>): string {
  return Object.entries(columns)
    .map(([name, { value }]) => `${value} as ${name}`)
    .join();
}

/** A live row has no revision, so its card is never kept. */
export const NO_REVISION = 0;

/** The rows that `nearby.dogs` would hold, worked out as they are read. */
export const LIVE_ROWS = `(
  select ${selectList(columnsWith(TRAIT_NAMES))}, ${NO_REVISION}::bigint as revision
  from public.dogs join public.users on users.id = dogs.owner_id where ${IS_LISTED})`;
