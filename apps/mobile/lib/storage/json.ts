/** Undefined for a row that is missing, cut off or garbled. */
export function parseStored(json: string | null): unknown {
  if (json === null) return undefined;
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}
