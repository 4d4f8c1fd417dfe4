import { dogsApi } from '@dos/core/api/dogs';
import { ERROR_STATUS, type Refusal } from '@dos/core/api/errors';
import { healthApi, type HealthEntry } from '@dos/core/api/health';
import {
  changesOf,
  isWaiting,
  withAccepted,
  withRefused,
  type QueuedEdit,
} from '@dos/core/health/queue';
import { onlineManager } from '@tanstack/react-query';
import { t } from 'i18next';
import { openSubject } from '@/hooks/inbox/open-subject';
import { refresh } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import { isRefusal } from '@/lib/api/failures';
import { showToast } from '@/lib/toast';
import { useSession } from '@/stores/account/session';
import { updateHealthQueue, useHealthQueue } from '@/stores/health/queue';
import { cacheEntry } from './records';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

/** The entry as the server now has it, or null if it has none. */
async function send(edit: QueuedEdit): Promise<HealthEntry | null> {
  const { kind, dogId, entry } = edit;
  const params = { id: dogId, entryId: entry.id };
  try {
    if (kind === 'delete') return await request(healthApi.remove, { params }).then(() => null);
    const reply = await (kind === 'add'
      ? request(healthApi.create, { params, body: entry })
      : request(healthApi.update, { params, body: { ...changesOf(edit), editId: edit.id } }));
    // An empty 200 from a captive portal must not count as saved.
    return healthApi.create.response.parse(reply);
  } catch (error) {
    // An earlier try went through and its reply was lost, or another carer got there first.
    if (isRefusal(error, kind === 'delete' ? 'not_found' : 'already_deleted')) return null;
    throw error;
  }
}

/** The server read the edit and said no, so sending it again would not help. */
function isFinal(error: unknown): error is Refusal {
  if (!isRefusal(error)) return false;
  const status = ERROR_STATUS[error.code];
  return status < 500 && status !== 401 && status !== 429;
}

function flag({ id, dogId, entry }: QueuedEdit, { code, message }: Refusal): void {
  if (!useHealthQueue.getState().edits.some((edit) => edit.id === id)) return;
  const problem = code === 'not_found' ? t('health.notFound') : message;
  updateHealthQueue((queue) => withRefused(queue, id, problem));
  if (code === 'not_found') void refresh(dogsApi.mine);
  showToast(t('health.refusedToast', { title: entry.title }), {
    tone: 'error',
    action: {
      label: t('health.review'),
      onPress: () => openSubject({ type: 'health', id: dogId }),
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
  let isStopped = false;
  let isSending = false;
  let retryMs = FIRST_RETRY_MS;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function nextEdit(): QueuedEdit | undefined {
    if (isStopped || useSession.getState().session !== session) return undefined;
    return onlineManager.isOnline() ? useHealthQueue.getState().edits.find(isWaiting) : undefined;
  }

  async function drain(): Promise<void> {
    if (isSending) return;
    isSending = true;
    clearTimeout(retry);
    try {
      for (let edit = nextEdit(); edit; edit = nextEdit()) {
        await replay(edit);
        retryMs = FIRST_RETRY_MS;
      }
    } catch {
      if (nextEdit()) retry = setTimeout(drain, retryMs);
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    } finally {
      isSending = false;
    }
  }

  const subscriptions = [useHealthQueue.subscribe(drain), onlineManager.subscribe(drain)];
  void drain();
  return () => {
    isStopped = true;
    clearTimeout(retry);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
