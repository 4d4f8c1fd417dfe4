import { differences, fieldsIn, isSame, mergeEdit, pick } from '@dos/core/edits';
import { useEffect, useRef, useState } from 'react';
import { useWatch, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { ConflictChoice, ShownValue } from './conflicts';

export type Describe<Values> = (
  field: keyof Values & string,
  values: Values,
) => { label: string; value: ShownValue };

interface Options<Values> {
  start: Values;
  /** The saved record, which fields that the user has not touched follow. */
  current: Values | undefined;
  /** While a save is open, a field that was changed back since would look untouched. */
  isPaused?: boolean;
  /** The base of edits that were made before the form opened, and have come back unsaved. */
  returned?: Partial<Values>;
  describe?: Describe<Values>;
  onResolved: () => void;
}

interface EditBase<Values> {
  values: Values;
  /** A store, because a save reads it straight after the last one has changed it. */
  bases: StoreApi<Values>;
  isDirty: boolean;
  setValues: (values: Partial<Values>) => void;
  hasConflicts: () => boolean;
  offerChoice: () => void;
  choice: ConflictChoice | undefined;
}

/** Keeps what each of a form's fields held when the user began to change it. */
export function useEditBase<Values extends FieldValues, Checked>(
  form: UseFormReturn<Values, unknown, Checked>,
  { start, current, isPaused, returned = {}, describe, onResolved }: Options<Values>,
): EditBase<Values> {
  'use no memo';
  const values = useWatch({ control: form.control }) as Values;
  const [bases] = useState(() => createStore<Values>(() => start));
  const base = useStore(bases);
  const [isChoosing, setIsChoosing] = useState(false);
  const followed = useRef<Values>(undefined);
  const takenBack = useRef<Partial<Values>>(undefined);

  function setValues(next: Partial<Values>): void {
    for (const [field, value] of Object.entries(differences(form.getValues(), next as Values))) {
      form.setValue(field as Path<Values>, value);
    }
  }

  useEffect(() => {
    if (isSame(takenBack.current, returned)) return;
    takenBack.current = returned;
    bases.setState(returned);
  });

  useEffect(() => {
    if (!current || isPaused || isSame(followed.current, current)) return;
    followed.current = current;
    const [now, was] = [form.getValues(), bases.getState()];
    const untouched = fieldsIn(current).filter(
      (field) => isSame(now[field], was[field]) || isSame(now[field], current[field]),
    );
    bases.setState(pick(current, untouched));
    setValues(pick(current, untouched));
  });

  function conflictsWith(record: Values, now: Values, was: Values): string[] {
    return mergeEdit(record, { ...differences(was, now), base: was }).conflicts;
  }

  function choice(): ConflictChoice | undefined {
    if (!isChoosing || !current || !describe) return undefined;
    const conflicts = conflictsWith(current, values, base);
    if (conflicts.length === 0) return undefined;
    return {
      conflicts: conflicts.map((field) => {
        const { label, value: mine } = describe(field, values);
        return { field, label, mine, theirs: describe(field, current).value };
      }),
      resolve: (yielded) => {
        bases.setState(pick(current, conflicts));
        setValues(pick(current, yielded));
        setIsChoosing(false);
        onResolved();
      },
      dismiss: () => setIsChoosing(false),
    };
  }

  return {
    values,
    bases,
    isDirty: !isSame(values, base),
    setValues,
    hasConflicts: () =>
      current !== undefined &&
      conflictsWith(current, form.getValues(), bases.getState()).length > 0,
    offerChoice: () => setIsChoosing(true),
    choice: choice(),
  };
}
