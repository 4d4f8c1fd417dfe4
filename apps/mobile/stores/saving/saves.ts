import { z } from 'zod';
import { createAccountStore } from '@/lib/storage/account-store';

const fields = z.record(z.string(), z.unknown());

/** One tap on Save, from then until its result is known and its form has seen it. */
const save = z.object({
  kind: z.string(),
  /** The record's id. A new record's is made on this phone. */
  id: z.string(),
  /** Tells this tap from the next on the same record, here and on the server. */
  ticket: z.string(),
  /** What a new record is about, where that decides which form may take it up again. */
  subject: z.string().optional(),
  /** What is sent. Until then it names unsaved photos by their keys. */
  input: z.unknown(),
  photoKeys: z.array(z.string()),
  /** What the form held, and what it had started from. */
  form: z.object({ values: fields, base: fields }).optional(),
  /**
   * `waiting` for its photos; `sent`, with no answer yet; `withdrawn` by the user after that; or
   * `failed`, and kept for its form.
   */
  stage: z.enum(['waiting', 'sent', 'withdrawn', 'failed']),
  /** Why it was refused, for a form that opens later. */
  reason: z.string().optional(),
});
export type Save<Input = unknown> = Omit<z.output<typeof save>, 'input'> & { input: Input };

export type SaveAddress = Pick<Save, 'kind' | 'id'>;

export const useSaves = createAccountStore({
  name: 'saves',
  schema: z.object({ version: z.literal(1), saves: z.array(save) }),
  initial: { version: 1, saves: [] },
});

export function isAt({ kind, id }: SaveAddress): (save: SaveAddress) => boolean {
  return (other) => other.kind === kind && other.id === id;
}

export function saveAt(address: SaveAddress): Save | undefined {
  return useSaves.getState().saves.find(isAt(address));
}

/** It may yet turn out to be saved. */
export function isOpen(save: Save | undefined): boolean {
  return save?.stage === 'waiting' || save?.stage === 'sent';
}

function savesExcept(address: SaveAddress): Save[] {
  return useSaves.getState().saves.filter((other) => !isAt(address)(other));
}

export function putSave(next: Save): void {
  useSaves.setState({ saves: [...savesExcept(next), next] });
}

export function dropSave(address: SaveAddress): void {
  if (saveAt(address)) useSaves.setState({ saves: savesExcept(address) });
}

/** Gives a save up. One that may have arrived stays, until that is known and it has been undone. */
export function withdrawSave(address: SaveAddress): void {
  const current = saveAt(address);
  if (current?.stage === 'sent' || current?.stage === 'withdrawn')
    putSave({ ...current, stage: 'withdrawn' });
  else dropSave(address);
}
