import { isSQLWrapper, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

interface JsonFields {
  [key: string]: SQLWrapper | JsonFields;
}

/**
 * Selects a wide row as one JSON value, which Node reads much faster than the same columns and
 * arrays one by one. Keys are written into the statement, so they must come from the code.
 */
export function jsonObject<Value>(fields: JsonFields): SQL<Value> {
  const pairs = Object.entries(fields).map(
    ([key, value]) =>
      sql`${sql.raw(`'${key}'`)}, ${isSQLWrapper(value) ? value : jsonObject(value)}`,
  );
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}
