import { Refusal } from '@dos/core/api/errors';
import { savesApi } from '@dos/core/api/saving';
import { t } from 'i18next';
import { create } from 'zustand';
import { PhotoProblem } from '@/hooks/photos/problem';
import { uploadPhotos } from '@/hooks/photos/uploads';
import { request } from '@/lib/api/client';
import { currentIn, failureMessage, isFinal, isRefusal } from '@/lib/api/failures';
import { newClientId } from '@/lib/ids';
import { showToast } from '@/lib/toast';
import { releasePhotos } from '@/stores/photos/cleanup';
import { forgetUploads, withUploadedUrls } from '@/stores/photos/uploads';
import {
  dropSave,
  isAt,
  putSave,
  saveAt,
  type Save,
  type SaveAddress,
} from '@/stores/saving/saves';
import { FailedUploadError, type Outcome, type SaveKind } from './save-kind';

// A save waits for its photos, is sent once, and ends as saved or failed. If no answer comes, the
// server is asked about its ticket. Nothing is sent again unless the user says so.

export type SaveContent<Input> = Pick<Save<Input>, 'input' | 'photoKeys' | 'form' | 'subject'>;

type AnyKind = SaveKind<unknown, unknown>;
type Result = Outcome<unknown> | undefined;
type Watcher = SaveAddress & { hear: (outcome: Outcome<unknown>) => void };

const watchers = new Set<Watcher>();
const underWay = new Map<string, Promise<Result>>();

/** By ticket, whether a save's request is out. It also changes at the end of every try. */
export const useRequestsOut = create<Partial<Record<string, boolean>>>(() => ({}));

/** While a form watches, it reports the outcome. Otherwise a toast does. */
export function watchSave(watcher: Watcher): () => void {
  watchers.add(watcher);
  return () => void watchers.delete(watcher);
}

/** The save as it now stands, unless it was replaced, dropped or signed out meanwhile. */
function latest(save: Save): Save | undefined {
  const current = saveAt(save);
  return current?.ticket === save.ticket ? current : undefined;
}

function watchersOf(save: Save): Watcher[] {
  return [...watchers].filter(isAt(save));
}

function announce(kind: AnyKind, save: Save, outcome: Outcome<unknown>): Result {
  const listening = watchersOf(save);
  for (const { hear } of listening) hear(outcome);
  if (listening.length > 0 || outcome.type === 'unknown') return outcome;

  const title = kind.title(save);
  if (outcome.type === 'saved') showToast(t('saving.saved', { title }));
  else {
    const action = { label: t('saving.review'), onPress: () => kind.reopen(save) };
    showToast(t('saving.failed', { title }), { tone: 'error', action });
  }
  return outcome;
}

async function concludeWithdrawn(
  kind: AnyKind,
  save: Save,
  ending: Outcome<unknown>,
): Promise<Result> {
  if (ending.type === 'unknown') return ending;
  try {
    if (ending.type === 'saved') await kind.undo?.(save.input);
  } catch (error) {
    if (!isFinal(error)) return { type: 'unknown', error: error as Error };
  }
  if (latest(save)) dropSave(save);
  if (ending.type === 'saved' && !kind.undo) {
    showToast(t('saving.tooLate', { title: kind.title(save) }));
  }
  return undefined;
}

/** `ending` is what the server said, or would have said. */
async function conclude(kind: AnyKind, tried: Save, ending: Outcome<unknown>): Promise<Result> {
  const save = latest(tried);
  if (!save) return undefined;
  if (save.stage === 'withdrawn') return concludeWithdrawn(kind, save, ending);
  if (ending.type === 'unknown') return announce(kind, save, ending);
  if (ending.type !== 'saved') {
    const error = ending.type === 'refused' ? ending.error : undefined;
    const current = currentIn(error);
    if (current) kind.onConflict?.(current);
    putSave({ ...save, stage: 'failed', reason: error && failureMessage(error) });
    return announce(kind, save, ending);
  }
  kind.onSaved?.(ending.reply, save);
  dropSave(save);
  announce(kind, save, ending);
  void releasePhotos(save.photoKeys);
  return ending;
}

/** The save as its form held it, with each photo under the URL that it was saved with. */
function asSaved(reply: unknown, save: Save): Outcome<unknown> {
  return { type: 'saved', reply, save: { ...save, form: withUploadedUrls(save.form) } };
}

async function send(kind: AnyKind, save: Save, mayUploadAgain = true): Promise<Result> {
  const uploadError = await uploadPhotos(save.photoKeys);
  if (latest(save)?.stage !== 'waiting') return undefined;
  if (uploadError) {
    // With nobody there to tap Retry, it waits for the connection.
    const mayPass = !isFinal(uploadError) && !(uploadError instanceof PhotoProblem);
    const isWorthWaiting = mayPass && watchersOf(save).length === 0;
    const type = isWorthWaiting ? 'unknown' : 'refused';
    return conclude(kind, save, { type, error: new FailedUploadError() });
  }

  const input = withUploadedUrls(save.input);
  useRequestsOut.setState({ [save.ticket]: true });
  putSave({ ...save, input, stage: 'sent' });
  const ending = await kind.send(input, save.ticket).then(
    (reply) => asSaved(reply, save),
    (error: Error): Outcome<unknown> => {
      const isAnswer = isFinal(error) || isRefusal(error, 'rate_limited');
      return { type: isAnswer ? 'refused' : 'unknown', error };
    },
  );
  const isUploadGone = ending.type === 'refused' && isRefusal(ending.error, 'photo_unavailable');
  if (!isUploadGone || !mayUploadAgain || latest(save)?.stage !== 'sent') {
    return conclude(kind, save, ending);
  }
  // The server deletes uploads that wait too long for a save. This phone still has its copies.
  forgetUploads(save.photoKeys);
  putSave(save);
  return send(kind, save, false);
}

/** Asking closes the ticket, so a request that is still on its way will be refused. */
async function findOut(kind: AnyKind, save: Save): Promise<Result> {
  try {
    const { status } = await request(savesApi.close, { params: { id: save.ticket } });
    if (status === 'running')
      return { type: 'unknown', error: new Refusal('unavailable', t('saving.inDoubt')) };
    const reply = status === 'saved' ? await kind.read(save.input) : null;
    return await conclude(kind, save, reply === null ? { type: 'missed' } : asSaved(reply, save));
  } catch (error) {
    if (isFinal(error)) return conclude(kind, save, { type: 'refused', error });
    return { type: 'unknown', error: error as Error };
  }
}

/** Takes a record's save as far as it will go now, or joins the try that is under way. */
export function advanceSave<Reply>(
  kind: SaveKind<unknown, Reply>,
  id: string,
): Promise<Outcome<Reply> | undefined> {
  const save = saveAt({ kind: kind.name, id });
  if (!save || save.stage === 'failed') return Promise.resolve(undefined);
  const { ticket } = save;
  const result =
    underWay.get(ticket) ??
    (save.stage === 'waiting' ? send(kind, save) : findOut(kind, save)).finally(() => {
      underWay.delete(ticket);
      useRequestsOut.setState({ [ticket]: false });
    });
  underWay.set(ticket, result);
  return result as Promise<Outcome<Reply> | undefined>;
}

/** Replaces any earlier save of the record, so first see that none is still in doubt. */
export function startSave<Input, Reply>(
  kind: SaveKind<Input, Reply>,
  id: string,
  content: SaveContent<Input>,
): Promise<Outcome<Reply> | undefined> {
  putSave({ ...content, kind: kind.name, id, ticket: newClientId(), stage: 'waiting' });
  return advanceSave(kind, id);
}
