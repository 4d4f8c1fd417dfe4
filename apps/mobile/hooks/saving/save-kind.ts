import { Refusal } from '@dos/core/api/errors';
import { t } from 'i18next';
import type { Save } from '@/stores/saving/saves';

/** How one kind of record is saved. It needs no screen, since a save outlives its own. */
export interface SaveKind<Input, Reply> {
  /** Stored with each save, so it never changes. */
  name: string;
  /** The request must carry the ticket, and a repeat must make no second record. */
  send(input: Input, ticket: string): Promise<Reply>;
  /** Stands in for the lost reply of a save that arrived. Null if its record has gone since. */
  read(input: Input): Promise<Reply | null>;
  /** Takes back a save that the user discarded before its result was known. */
  undo?(input: Input): Promise<unknown>;
  /** Shows the record in the cache, and takes what was saved out of any draft. */
  onSaved?(reply: Reply, save: Save<Input>): void;
  /** The server's copy, when another edit is in the way. */
  onConflict?(current: Reply): void;
  /** Names the save to a user who has left its form. */
  title(save: Save<Input>): string;
  /** Opens its form. */
  reopen(save: Save<Input>): void;
}

export type Outcome<Reply> =
  | { type: 'saved'; reply: Reply; save: Save }
  | { type: 'refused' | 'unknown'; error: Error }
  /** Its reply was lost, and it had not arrived. Now it never will. */
  | { type: 'missed' };

/** Nothing was sent, because a photo would have been left out. */
export class FailedUploadError extends Refusal {
  constructor() {
    super('photo_unavailable', t('photos.notAllUploaded'));
  }
}
