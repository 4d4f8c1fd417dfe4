import { z } from 'zod';
import {
  entryContent,
  entryField,
  type EntryContent,
  type EntryField,
  type EntryFields,
} from '../api/health';

/**
 * One change that the server has not yet acknowledged. A later change is never folded into it,
 * because the server may have applied it and only the reply was lost.
 */
export const queuedEdit = z.object({
  id: z.string(),
  kind: z.enum(['add', 'change', 'delete']),
  dogId: z.string(),
  /** The whole entry as its author left it, so that the text outlives the server's copy. */
  entry: entryContent,
  /** The fields that the author set. */
  fields: z.array(entryField),
  /** What those fields held when the author began. Without it, the last write wins. */
  base: entryContent.partial().optional(),
  /** Why the server refused it. It then waits for its author and is not sent again. */
  problem: z.string().optional(),
});
export type QueuedEdit = z.output<typeof queuedEdit>;

/** An entry with this phone's queued edits on top. */
export interface LocalEntry extends EntryContent {
  isPending?: boolean;
  problem?: string;
}

export function changedFields(before: EntryFields, after: EntryFields): EntryField[] {
  return entryField.options.filter((field) => before[field] !== after[field]);
}

export function changesOf({ entry, fields }: QueuedEdit): Partial<EntryFields> {
  return Object.fromEntries(fields.map((field) => [field, entry[field]]));
}

export function isWaiting({ problem }: QueuedEdit): boolean {
  return problem === undefined;
}

/** One dog's record as it will be once its edits have gone through. */
export function applyEdits(saved: EntryContent[], edits: QueuedEdit[]): LocalEntry[] {
  const entries = new Map<string, LocalEntry>(saved.map((entry) => [entry.id, entry]));
  for (const edit of edits) {
    const { id } = edit.entry;
    if (edit.kind === 'delete' && isWaiting(edit)) {
      entries.delete(id);
      continue;
    }
    entries.set(id, {
      ...(entries.get(id) ?? edit.entry),
      ...changesOf(edit),
      ...(isWaiting(edit) ? { isPending: true } : { problem: edit.problem }),
    });
  }
  return [...entries.values()];
}

/** A delete makes the entry's earlier edits pointless. It is sent anyway: the add may have landed. */
export function withEdit(queue: QueuedEdit[], edit: QueuedEdit): QueuedEdit[] {
  const isKept = ({ entry }: QueuedEdit): boolean =>
    edit.kind !== 'delete' || entry.id !== edit.entry.id;
  return [...queue.filter(isKept), edit];
}

/** Takes out an acknowledged edit, and whatever it has since overwritten in a refused one. */
export function withAccepted(queue: QueuedEdit[], accepted: QueuedEdit): QueuedEdit[] {
  return queue.flatMap((edit) => {
    if (edit.id === accepted.id) return [];
    if (isWaiting(edit) || edit.entry.id !== accepted.entry.id) return [edit];
    const fields = edit.fields.filter((field) => !accepted.fields.includes(field));
    return fields.length > 0 ? [{ ...edit, fields }] : [];
  });
}

export function withRefused(queue: QueuedEdit[], editId: string, problem: string): QueuedEdit[] {
  return queue.map((edit) => (edit.id === editId ? { ...edit, problem } : edit));
}

export function refusedEdits(queue: QueuedEdit[], entryId: string): QueuedEdit[] {
  return queue.filter((edit) => edit.entry.id === entryId && !isWaiting(edit));
}
