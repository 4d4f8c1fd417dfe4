import type { PhotoKey } from '@/stores/photos/keys';

/** In words, or as a photo. Empty words read as "Nothing". */
export type ShownValue = string | { photo: PhotoKey };

/** A field that someone else has changed since this edit of it began. */
export interface Conflict {
  field: string;
  label: string;
  mine: ShownValue;
  theirs: ShownValue;
}

/** A choice that the user has yet to make. Until then, both values stay where they are. */
export interface ConflictChoice {
  conflicts: Conflict[];
  /** Gives up the edits to `yielded`, and saves the others over what is there now. */
  resolve: (yielded: string[]) => void;
  dismiss: () => void;
}
