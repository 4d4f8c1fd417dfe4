import { sql } from 'drizzle-orm';
import { text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** In milliseconds, as a `Date` is, so that cursors compare exactly. The clock supplies the value. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const textList = <Item extends string = string>() =>
  text()
    .array()
    .$type<Item[]>()
    .notNull()
    .default(sql`'{}'`);
