import type { Size } from '../dogs/traits';

/** Dogs store the id, so it never changes and is never removed, even if the name does. */
export type BreedRow = readonly [id: string, name: string, typicalSize: Size | null];
