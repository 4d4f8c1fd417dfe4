import { isSQLWrapper, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

export interface JsonFields {
  [key: string]: SQLWrapper | JsonFields;
}

/**
 * Selects a wide row as one JSON value, which Node reads much faster than the same columns and
 * arrays one by one.
 */
export function jsonObject<Value>(fields: JsonFields): SQL<Value> {
  const columns = Object.entries(fields).map(
    ([key, value]) =>
      sql`${isSQLWrapper(value) ? value : jsonObject(value)} as ${sql.identifier(key)}`,
  );
  // Unlike `json_build_object`, this writes no spaces.
  return sql`(select to_json(fields) from (select ${sql.join(columns, sql`, `)}) fields)`;
}
