import type { Query } from '@tanstack/react-query';
import { discardQueries, isListing, itemsOf, withEditedItems } from './cache';
import { changeableQueries, editQuery } from './cache-news';

// These find a record in whichever replies hold it, so nobody keeps a list of those.

type CachedRecord = Readonly<Record<string, unknown>>;

function withEditedRecords(value: unknown, edit: (record: CachedRecord) => CachedRecord): unknown {
  if (typeof value !== 'object' || value === null) return value;
  const record = value as CachedRecord;
  const changed = Object.entries(record)
    .map(([key, part]) => [key, withEditedRecords(part, edit)] as const)
    .filter(([key, part]) => part !== record[key]);
  const parts = Object.fromEntries(changed);
  if (Array.isArray(value)) return changed.length > 0 ? Object.assign([...value], parts) : value;
  return edit(changed.length > 0 ? { ...record, ...parts } : record);
}

/** Sets a field of each matching record that has it, however deep in a reply. */
export function setCachedField(
  field: string,
  value: unknown,
  matches: (record: CachedRecord) => boolean,
): void {
  const edit = (record: CachedRecord): CachedRecord =>
    field in record && matches(record) ? { ...record, [field]: value } : record;
  for (const query of changeableQueries()) {
    editQuery(query, (data) => withEditedRecords(data, edit));
  }
}

/** Returns the lists that held any. */
function dropItems(queries: Query[], matches: (item: object) => boolean): Query[] {
  const without = (data: unknown): unknown =>
    isListing(data) && itemsOf(data).some(matches)
      ? withEditedItems(data, (items) => items.filter((item) => !matches(item)))
      : data;
  const holders = queries.filter(({ state: { data } }) => without(data) !== data);
  for (const query of queries) editQuery(query, without);
  return holders;
}

/** Takes a record out of every list. Returns the lists that held it. */
export function dropFromLists(id: string): Query[] {
  return dropItems(changeableQueries(), (item) => 'id' in item && item.id === id);
}

/** Drops each list item and each single reply that names this id, but none of the user's own data. */
export function dropMentionsOf(id: string): void {
  const mentions = (data: unknown): boolean => JSON.stringify(data ?? null).includes(id);
  const queries = changeableQueries().filter(({ meta }) => meta?.retention !== 'always');
  dropItems(queries, mentions);
  discardQueries(queries.filter(({ state: { data } }) => mentions(data)));
}
