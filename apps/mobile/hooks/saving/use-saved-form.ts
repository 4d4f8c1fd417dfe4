import { isSame } from '@dos/core/edits';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useDiscardGuard } from '@/hooks/forms/use-discard-guard';
import { useSchemaForm, type SchemaForm } from '@/hooks/forms/use-schema-form';
import { interruptedForm, useFormBehindPicker } from '@/hooks/photos/interrupted-pick';
import { currentIn } from '@/lib/api/failures';
import { newClientId } from '@/lib/ids';
import type { PhotoKey } from '@/stores/photos/keys';
import { withUploadedUrls } from '@/stores/photos/uploads';
import { isAt, isOpen, saveAt, useSaves, withdrawSave } from '@/stores/saving/saves';
import type { ConflictChoice } from './conflicts';
import type { SaveContent } from './pipeline';
import type { SaveKind } from './save-kind';
import { useEditBase, type Describe } from './use-edit-base';
import { useSave, type Saving } from './use-save';

interface Options<Values, Checked, Input, Reply> {
  kind: SaveKind<Input, Reply>;
  schema: z.ZodType<Checked, Values>;
  /** The saved record's id. Without it the form makes a new record. */
  id?: string;
  subject?: string;
  /** A blank form, or the saved record. Fields that the user has not touched follow it. */
  initial: Values;
  /** What the user had entered before this form opened. */
  typed?: Partial<Values>;
  toInput: (checked: Checked, edit: { id: string; values: Values; base: Values }) => Input;
  photosIn?: (values: Values) => PhotoKey[];
  describe?: Describe<Values>;
  /** What must be asked before these values are saved, if anything. False calls the save off. */
  questionAbout?: (values: Values) => (() => Promise<boolean>) | undefined;
  onDone: (reply: Reply) => void;
  /** In place of the form's `showFailure`. */
  onFailure?: (error: Error) => void;
}

export interface SavedForm<Values extends FieldValues, Checked> {
  id: string;
  form: SchemaForm<Values, Checked>;
  values: Values;
  saving: Saving;
  choice: ConflictChoice | undefined;
  isDirty: boolean;
  /** For a form that closes without leaving its screen. */
  discard: () => void;
}

/** A new record gets an id of its own, unless one failed to save and is waiting for this form. */
function idOfNew(kind: string, subject: string): string {
  const { saves } = useSaves.getState();
  const failed = saves.find(
    (s) => s.kind === kind && s.subject === subject && s.stage === 'failed',
  );
  return failed?.id ?? newClientId();
}

/** What `make` gives for a valid form. An invalid one shows its errors, and gives null. */
export async function whenValid<Values extends FieldValues, Checked, Made>(
  form: SchemaForm<Values, Checked>,
  make: (checked: Checked) => Made,
): Promise<Made | null> {
  let made: Made | null = null;
  await form.handleSubmit((checked) => void (made = make(checked)))();
  return made;
}

/** A checked form that saves through the pipeline, and asks before its input is lost. */
export function useSavedForm<Values extends FieldValues, Checked extends FieldValues, Input, Reply>(
  options: Options<Values, Checked, Input, Reply>,
): SavedForm<Values, Checked> {
  'use no memo';
  const { kind, initial, describe } = options;
  const subject = options.id ? undefined : (options.subject ?? '');
  const [interrupted] = useState(() => interruptedForm(kind.name, options.id));
  const [id] = useState(() => options.id ?? idOfNew(kind.name, subject ?? ''));
  const address = { kind: kind.name, id };
  const save = useSaves(({ saves }) => saves.find(isAt(address)));
  const [resumed] = useState(interrupted ?? (save?.stage === 'withdrawn' ? undefined : save?.form));
  const form = useSchemaForm(options.schema, {
    ...initial,
    ...options.typed,
    ...resumed?.values,
  } as DefaultValues<Values>);
  const { values, bases, setValues, offerChoice, choice, ...edit } = useEditBase(form, {
    start: { ...initial, ...resumed?.base },
    current: options.id ? initial : undefined,
    isPaused: isOpen(save),
    describe,
    onResolved: () => saving.submit(),
  });

  async function prepare(): Promise<SaveContent<Input> | null> {
    const ask = options.questionAbout?.(form.getValues());
    // An edit to a waiting save calls it off instead, so that no question interrupts the typing.
    const mayAsk = saveAt(address)?.stage !== 'waiting';
    if (ask && !(mayAsk && (await whenValid(form, () => true)) && (await ask()))) return null;
    const held = { values: form.getValues(), base: bases.getState() };
    return whenValid(form, (checked) => ({
      input: options.toInput(checked, { id, ...held }),
      photoKeys: options.photosIn?.(held.values) ?? [],
      form: held,
      subject,
    }));
  }

  const saving: Saving = useSave(kind, id, {
    prepare,
    settle: (_reply, { form: sent }) => {
      bases.setState(sent?.values as Values);
      setValues(withUploadedUrls(form.getValues()));
      return !isSame(form.getValues(), sent?.values);
    },
    onDone: (reply) => {
      allowLeaving();
      options.onDone(reply);
    },
    onFailure: (error) => {
      if (options.id && describe && currentIn(error)) return offerChoice();
      (options.onFailure ?? form.showFailure)(error);
    },
  });

  useFormBehindPicker(() => {
    if (!options.photosIn || isOpen(save)) return null;
    const held = { values: form.getValues(), base: bases.getState() };
    return { kind: kind.name, id: options.id, ...held, photoKeys: options.photosIn(held.values) };
  }, interrupted);

  const isDirty = edit.isDirty || save?.stage === 'failed';
  const isOnItsWay = saving.isSaving && isSame(values, save?.form?.values);
  const discard = (): void => withdrawSave(address);
  const allowLeaving = useDiscardGuard(isDirty && !isOnItsWay, discard);

  const amend = useEffectEvent(() => isSame(values, save?.form?.values) || saving.amend());
  useEffect(() => void amend(), [values]);

  return { id, form, values, saving, choice, isDirty, discard };
}
