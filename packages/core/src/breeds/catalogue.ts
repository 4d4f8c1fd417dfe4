import type { Size } from '../dogs/traits';

export interface Breed {
  id: string;
  name: string;
  size: Size | null;
}

export const BREEDS: readonly Breed[] = [
  { id: 'beagle', name: 'Beagle', size: 'M' },
  { id: 'border-collie', name: 'Border Collie', size: 'M' },
  { id: 'labrador-retriever', name: 'Labrador Retriever', size: 'L' },
  { id: 'mixed', name: 'Mixed breed', size: null },
  { id: 'other', name: 'Other', size: null },
];

const breedsById = new Map(BREEDS.map((breed) => [breed.id, breed]));

export function findBreed(id: string): Breed | undefined {
  return breedsById.get(id);
}
