import type { Refusal } from '@dos/core/api/errors';
import { healthApi, healthEntry, type HealthEntry } from '@dos/core/api/health';
import {
  changesOf,
  isWaiting,
  withAccepted,
  withRefused,
  type QueuedEdit,
} from '@dos/core/health/queue';
import { t } from 'i18next';
import { openSubject } from '@/hooks/inbox/open-subject';
import { keepTrying } from '@/hooks/saving/keep-trying';
import { request } from '@/lib/api/client';
import { currentIn, isFinal, isRefusal } from '@/lib/api/failures';
import { showToast } from '@/lib/toast';
import { useSession } from '@/stores/account/session';
import { updateHealthQueue, useHealthQueue } from '@/stores/health/queue';
import { cacheEntry } from './records';

/** The entry as the server now has it, or null if it has none. */
async function send(edit: QueuedEdit): Promise<HealthEntry | null> {
  const { kind, dogId, entry } = edit;
  const params = { id: dogId, entryId: entry.id };
  try {
    if (kind === 'delete') return await request(healthApi.remove, { params }).then(() => null);
    const reply = await (kind === 'add'
      ? request(healthApi.create, { params, body: entry })
      : request(healthApi.update, {
          params,
          body: { ...changesOf(edit), base: edit.base, editId: edit.id },
        }));
    // A captive portal's JSON must not count as saved.
    return healthApi.create.response.parse(reply);
  } catch (error) {
    // An earlier try went through and its reply was lost, or another carer got there first.
    if (isRefusal(error, kind === 'delete' ? 'not_found' : 'already_deleted')) return null;
    throw error;
  }
}

function flag({ id, dogId, entry }: QueuedEdit, refusal: Refusal): void {
  if (!useHealthQueue.getState().edits.some((edit) => edit.id === id)) return;
  const { code, message } = refusal;
  const current = healthEntry.safeParse(currentIn(refusal)).data;
  if (current) cacheEntry(dogId, entry.id, current);
  const reason = current ? t('saving.entryConflict') : message;
  const problem = code === 'not_found' ? t('health.notFound') : reason;
  updateHealthQueue((queue) => withRefused(queue, id, problem));
  showToast(t('health.refusedToast', { title: entry.title }), {
    tone: 'error',
    action: {
      label: t('health.review'),
      onPress: () => openSubject({ type: 'health', id: dogId, tab: entry.type }),
    },
  });
}

/** Rejects if the edit is worth trying again. */
async function replay(edit: QueuedEdit): Promise<void> {
  try {
    // The cache first, so that the entry is on the phone at every moment.
    cacheEntry(edit.dogId, edit.entry.id, await send(edit));
    updateHealthQueue((queue) => withAccepted(queue, edit));
  } catch (error) {
    if (!isFinal(error)) throw error;
    flag(edit, error);
  }
}

/** Sends this session's queued edits one at a time, in order, until the result is called. */
export function startHealthSync(): () => void {
  const { session } = useSession.getState();
  return keepTrying(async () => {
    const edit = useHealthQueue.getState().edits.find(isWaiting);
    // Its result changes the queue, which brings the next.
    if (edit && useSession.getState().session === session) await replay(edit);
  }, useHealthQueue.subscribe);
}
