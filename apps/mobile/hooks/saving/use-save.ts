import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/lib/toast';
import { dropSave, isAt, saveAt, useSaves, type Save } from '@/stores/saving/saves';
import { advanceSave, startSave, useRequestsOut, watchSave, type SaveContent } from './pipeline';
import type { Outcome, SaveKind } from './save-kind';

interface Options<Input, Reply> {
  /** What the form holds now, or null if it is not fit to send. `earlier` has only just been saved. */
  prepare: (earlier?: Reply) => SaveContent<Input> | null | Promise<SaveContent<Input> | null>;
  /** Takes what was saved as the form's new starting point. Returns whether any edit is left. */
  settle: (reply: Reply, save: Save) => boolean;
  /** All that this form was asked to save is saved. */
  onDone: (reply: Reply) => void;
  onFailure: (error: Error) => void;
}

export interface Saving {
  isSaving: boolean;
  /** What to say of a save whose reply never came, or that failed before the form opened. */
  note: string | undefined;
  submit: () => void;
  /** Call it after an edit. A save that is still waiting for its photos takes the edit along. */
  amend: () => void;
  cancelIfWaiting: () => void;
}

/** A form's side of the save pipeline. */
export function useSave<Input, Reply>(
  kind: SaveKind<Input, Reply>,
  id: string,
  { prepare, settle, onDone, onFailure }: Options<Input, Reply>,
): Saving {
  const { t } = useTranslation();
  const address = { kind: kind.name, id };
  const save = useSaves(({ saves }) => saves.find(isAt(address)));
  const isOut = useRequestsOut((out) => out[save?.ticket ?? ''] === true);
  const [isChecking, setIsChecking] = useState(false);
  const [wasMissed, setWasMissed] = useState(save?.stage === 'failed');
  const taps = useRef({ hasTapped: false, isStarting: false, hasEditsLeft: false });

  const isWaiting = (): boolean => saveAt(address)?.stage === 'waiting';

  const hear = useEffectEvent((outcome: Outcome<Reply>) => {
    if (outcome.type === 'missed') return setWasMissed(true);
    if (outcome.type !== 'saved') return onFailure(outcome.error);
    const hasEditsLeft = settle(outcome.reply, outcome.save);
    taps.current.hasEditsLeft = hasEditsLeft;
    if (taps.current.hasTapped && !hasEditsLeft) onDone(outcome.reply);
    else if (!taps.current.isStarting) {
      const title = kind.title(outcome.save as Save<Input>);
      showToast(t(hasEditsLeft ? 'saving.savedEarlier' : 'saving.saved', { title }));
    }
  });

  useEffect(() => {
    const stop = watchSave({ kind: kind.name, id, hear: (it) => hear(it as Outcome<Reply>) });
    void advanceSave(kind, id);
    return stop;
  }, [kind, id]);

  async function start(): Promise<void> {
    const earlier = await advanceSave(kind, id);
    if (earlier?.type === 'unknown') return onFailure(earlier.error);
    if (earlier?.type === 'saved' && !taps.current.hasEditsLeft) return;
    const content = await prepare(earlier?.type === 'saved' ? earlier.reply : undefined);
    setWasMissed(false);
    if (content) void startSave(kind, id, content);
  }

  function submit(): void {
    if (taps.current.isStarting || isOut || isWaiting()) return;
    Object.assign(taps.current, { hasTapped: true, isStarting: true });
    setIsChecking(true);
    void start().finally(() => {
      taps.current.isStarting = false;
      setIsChecking(false);
    });
  }

  async function amend(): Promise<void> {
    if (!isWaiting()) return;
    const content = await prepare();
    if (!isWaiting()) return;
    if (content) void startSave(kind, id, content);
    else dropSave(address);
  }

  const isSaving = isChecking || isOut || save?.stage === 'waiting';
  const failure = save?.reason ? t('saving.refused', { reason: save.reason }) : t('saving.missed');
  const notes = { sent: t('saving.inDoubt'), failed: wasMissed ? failure : undefined };
  return {
    isSaving,
    note:
      !isSaving && (save?.stage === 'sent' || save?.stage === 'failed')
        ? notes[save.stage]
        : undefined,
    submit,
    amend: () => void amend(),
    cancelIfWaiting: () => void (isWaiting() && dropSave(address)),
  };
}
