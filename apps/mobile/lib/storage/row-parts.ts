import { newClientId } from '@/lib/ids';

// Android stores a row of any size, and then fails every read that includes one over 2 MB.
// A UTF-16 unit takes three bytes at most.
const PART_LENGTH = 600_000;
const PART_SUFFIX = /#\d+$/;

export type Row = [key: string, value: string];

/**
 * The rows that hold `json`: itself, or its parts under `key#0`, `key#1` and so on. Each part
 * begins with a line that names this write, so that the parts of two writes are never joined.
 */
export function splitIntoRows(key: string, json: string): Row[] {
  if (json.length <= PART_LENGTH) return [[key, json]];
  const stamp = newClientId();
  const rows: Row[] = [];
  for (let start = 0, end; start < json.length; start = end) {
    end = start + PART_LENGTH;
    // Half of an emoji would not survive being stored as UTF-8.
    if ((json.codePointAt(end - 1) ?? 0) > 0xffff) end--;
    rows.push([`${key}#${rows.length}`, `${stamp}\n${json.slice(start, end)}`]);
  }
  return rows;
}

function joinParts(key: string, rows: Map<string, string>): string {
  const first = rows.get(`${key}#0`) ?? '';
  const stampLine = first.slice(0, first.indexOf('\n') + 1);
  let json = '';
  for (let index = 0; ; index++) {
    const part = rows.get(`${key}#${index}`);
    if (!part?.startsWith(stampLine)) return json;
    json += part.slice(stampLine.length);
  }
}

/** Undoes `splitIntoRows`. After an interrupted write the JSON is cut off, and will not parse. */
export function joinRows(
  rows: Map<string, string>,
): { key: string; json: string; rowKeys: string[] }[] {
  const grouped = new Map<string, string[]>();
  for (const rowKey of rows.keys()) {
    const key = rowKey.replace(PART_SUFFIX, '');
    grouped.set(key, [...(grouped.get(key) ?? []), rowKey]);
  }
  return [...grouped].map(([key, rowKeys]) => ({
    key,
    rowKeys,
    json: rows.get(key) ?? joinParts(key, rows),
  }));
}
