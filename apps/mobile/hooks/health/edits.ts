import type { EntryContent, EntryField, EntryFields } from '@dos/core/api/health';
import { pick } from '@dos/core/edits';
import { changedFields, refusedEdits, withEdit, type QueuedEdit } from '@dos/core/health/queue';
import { newClientId } from '@/lib/ids';
import { updateHealthQueue, useHealthQueue } from '@/stores/health/queue';
import { cachedRecord } from './records';

function newEdit(
  kind: QueuedEdit['kind'],
  dogId: string,
  entry: EntryContent,
  fields: EntryField[] = [],
): QueuedEdit {
  return { id: newClientId(), kind, dogId, entry, fields };
}

function withoutRefused(queue: QueuedEdit[], entryId: string): QueuedEdit[] {
  const refused = refusedEdits(queue, entryId);
  return queue.filter((edit) => !refused.includes(edit));
}

export function queueAdd(dogId: string, entry: EntryContent): void {
  updateHealthQueue((queue) => withEdit(queue, newEdit('add', dogId, entry)));
}

/** What the fields of an entry's refused edits held before them, as far as that is known. */
export function useBaseOfRefused(
  entryId: string,
  saved: EntryContent | undefined,
): Partial<EntryFields> {
  const refused = refusedEdits(useHealthQueue().edits, entryId);
  const bases = refused.map(({ base, fields }) => base ?? (saved && pick(saved, fields)));
  return Object.assign({}, ...bases.reverse());
}

/** `before` is what the form began from. This replaces the entry's refused edits. */
export function queueChange(dogId: string, before: EntryContent, after: EntryFields): void {
  const { id, type } = before;
  const record = cachedRecord(dogId);
  updateHealthQueue((queue) => {
    const refused = refusedEdits(queue, id);
    const isGone = record?.every((entry) => entry.id !== id);
    if (refused.length > 0 && (isGone || refused.some(({ kind }) => kind === 'add'))) {
      // The server never takes a deleted entry's id again.
      const added = newEdit('add', dogId, { ...after, type, id: isGone ? newClientId() : id });
      return withEdit(
        queue.filter(({ entry }) => entry.id !== id),
        added,
      );
    }
    // Without the record there is no telling what a refused edit would change, so it stays whole.
    const carried = record ? [] : refused.flatMap((edit) => edit.fields);
    const fields = [...new Set([...changedFields(before, after), ...carried])];
    const change = {
      ...newEdit('change', dogId, { ...after, type, id }, fields),
      base: pick(before, fields),
    };
    const rest = withoutRefused(queue, id);
    return fields.length > 0 ? withEdit(rest, change) : rest;
  });
}

export function queueDelete(dogId: string, entry: EntryContent): void {
  updateHealthQueue((queue) => withEdit(queue, newEdit('delete', dogId, entry)));
}

export function discardRefused(entryId: string): void {
  updateHealthQueue((queue) => withoutRefused(queue, entryId));
}
