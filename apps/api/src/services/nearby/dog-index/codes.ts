import { hash } from 'node:crypto';
import { BREEDS } from '@dos/core/breeds/catalogue';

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
] as const;

export type Trait = (typeof TRAITS)[number];

export function traitBits(traits: readonly Trait[]): bigint {
  return traits.reduce((bits, trait) => bits | (1n << BigInt(TRAITS.indexOf(trait))), 0n);
}

/** The breed as it is stored: the start of its id's hash, which needs no list. */
export function breedCode(breed: string): number {
  return Number.parseInt(hash('md5', breed).slice(0, 7), 16);
}

export const breedCodeSql = (breed: string): string =>
  `('x' || left(md5(${breed}), 7))::bit(28)::int`;

// In memory a breed has a small number instead, to look up in an array. 0 is one that only another
// release knows.

export const BREED_SLOTS = BREEDS.length + 1;

const slotsById = new Map(BREEDS.map(({ id }, place) => [id, place + 1]));
const slotsByCode = new Map([...slotsById].map(([id, slot]) => [breedCode(id), slot]));

export const slotOfBreed = (id: string): number => slotsById.get(id) ?? 0;
export const slotOfBreedCode = (code: number): number => slotsByCode.get(code) ?? 0;
