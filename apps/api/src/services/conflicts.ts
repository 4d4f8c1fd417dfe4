import { Refusal } from '@dos/core/api/errors';
import { mergeEdit, type Fields } from '@dos/core/edits';
import type { z } from 'zod';

const MESSAGE = 'This was changed while you were editing.';

/**
 * What a PATCH may write to `current`, the record as its editor reads it. Call it while holding
 * the record's lock, with the edit's values as they would be stored.
 */
export function requireMergeable<Edit extends { base?: Fields }>(
  { body, response }: { body: z.ZodObject; response: z.ZodType },
  current: Fields,
  edit: Edit,
): Omit<Edit, 'base'> {
  const { changes, conflicts } = mergeEdit(current, edit, body);
  if (conflicts.length === 0) return changes;
  throw new Refusal('conflict', MESSAGE, {
    fields: Object.fromEntries(conflicts.map((field) => [field, MESSAGE])),
    current: response.parse(current),
  });
}
