import type { Size } from '../dogs/traits';
import { COMPANIONS } from './groups/companions';
import { CROSSES } from './groups/crosses';
import { GUNDOGS } from './groups/gundogs';
import { HERDING } from './groups/herding';
import { HOUNDS } from './groups/hounds';
import { SPITZ } from './groups/spitz';
import { TERRIERS } from './groups/terriers';
import { WORKING } from './groups/working';
import type { BreedRow } from './row';

export interface Breed {
  id: string;
  name: string;
  /** Typical of an adult. */
  size: Size | null;
}

export const MIXED_BREED = 'mixed';
export const OTHER_BREED = 'other';

const CATCH_ALLS: readonly BreedRow[] = [
  [MIXED_BREED, 'Mixed breed', null],
  [OTHER_BREED, 'Other', null],
];

/**
 * The breeds of the FCI and the AKC, popular crosses and two catch-alls. Typical sizes are
 * model-labelled.
 */
export const BREEDS: readonly Breed[] = [
  ...HERDING,
  ...WORKING,
  ...TERRIERS,
  ...SPITZ,
  ...HOUNDS,
  ...GUNDOGS,
  ...COMPANIONS,
  ...CROSSES,
  ...CATCH_ALLS,
].map(([id, name, size]) => ({ id, name, size }));

const breedsById = new Map(BREEDS.map((breed) => [breed.id, breed]));

export function findBreed(id: string): Breed | undefined {
  return breedsById.get(id);
}
