import { hash } from 'node:crypto';
import { BREEDS, MIXED_BREED } from '@dos/core/breeds/catalogue';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

// Stored codes never change their meaning, so a new breed or tag needs no rebuild.

/** A trait's place is its bit, so add new ones at the end. A `bigint` holds 64. */
export const TRAITS = [
  'has-photo',
  'male',
  'female',
  'S',
  'M',
  'L',
  'XL',
  'calm',
  'easygoing',
  'energetic',
  'playful',
  'chase',
  'wrestle',
  'fetch',
  'swim',
  'sniff',
  'gentle-play',
  'rather-watch',
  'friendly',
  'selective',
  'prefers-calm-dogs',
  'prefers-small-dogs',
  'good-with-puppies',
  'prefers-own-company',
  'loves-people',
  'shy',
  'good-with-children',
  'prefers-adults',
  'say-hello',
  'ask-first',
  'needs-space',
  'on-lead-only',
  'off-lead',
  'in-training',
  'reactive',
  'mix',
  'intact',
  'stroll',
  'brisk',
  'run',
  'weekday-early',
  'weekday-morning',
  'weekday-afternoon',
  'weekday-evening',
  'weekend-early',
  'weekend-morning',
  'weekend-afternoon',
  'weekend-evening',
] as const;

export type Trait = (typeof TRAITS)[number];

/** The two words of a record's traits. */
export interface TraitMask {
  high: number;
  low: number;
}

export function traitMask(traits: readonly Trait[]): TraitMask {
  const mask = { high: 0, low: 0 };
  for (const trait of traits) {
    const bit = TRAITS.indexOf(trait);
    mask[bit < 32 ? 'low' : 'high'] |= 1 << (bit % 32);
  }
  return mask;
}

/** The breed as it is stored: the start of its id's hash, which needs no list. */
export function breedCode(breed: string): number {
  return Number.parseInt(hash('md5', breed).slice(0, 7), 16);
}

export const breedCodeSql = (breed: SQLWrapper): SQL =>
  sql`('x' || left(md5(${breed}), 7))::bit(28)::int`;

// In memory a breed has a small number instead, to look up in an array. 0 is none, or one that
// only another release knows.

export const BREED_SLOTS = BREEDS.length + 1;
/** Three slots fit in a word. */
export const SLOT_BITS = 10;

const slotsById = new Map(BREEDS.map(({ id }, place) => [id, place + 1]));
const slotsByCode = new Map([...slotsById].map(([id, slot]) => [breedCode(id), slot]));

export const slotOfBreed = (id: string): number => slotsById.get(id) ?? 0;
export const slotOfBreedCode = (code: number): number => slotsByCode.get(code) ?? 0;
export const MIXED_SLOT = slotOfBreed(MIXED_BREED);
