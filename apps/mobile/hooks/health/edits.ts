import type { EntryContent, EntryField, EntryFields } from '@dos/core/api/health';
import { changedFields, refusedEdits, withEdit, type QueuedEdit } from '@dos/core/health/queue';
import { newClientId } from '@/lib/ids';
import { updateHealthQueue } from '@/stores/health/queue';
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

/** Also the way to fix refused edits: this one replaces them and carries their fields. */
export function queueChange(dogId: string, before: EntryContent, after: EntryFields): void {
  const { id, type } = before;
  const isGone = cachedRecord(dogId)?.every((entry) => entry.id !== id);
  updateHealthQueue((queue) => {
    const refused = refusedEdits(queue, id);
    if (refused.length > 0 && isGone) {
      // The server never takes a deleted entry's id again.
      const revived = newEdit('add', dogId, { ...after, type, id: newClientId() });
      const others = queue.filter(({ entry }) => entry.id !== id);
      return withEdit(others, revived);
    }
    const fields = new Set([...changedFields(before, after), ...refused.flatMap((e) => e.fields)]);
    const change = newEdit('change', dogId, { ...after, type, id }, [...fields]);
    const rest = withoutRefused(queue, id);
    return fields.size > 0 ? withEdit(rest, change) : rest;
  });
}

export function queueDelete(dogId: string, entry: EntryContent): void {
  updateHealthQueue((queue) => withEdit(queue, newEdit('delete', dogId, entry)));
}

export function discardRefused(entryId: string): void {
  updateHealthQueue((queue) => withoutRefused(queue, entryId));
}
