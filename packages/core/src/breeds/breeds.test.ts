import { describe, expect, it } from 'vitest';
import { BREEDS, findBreed } from './catalogue';
import { breedLabel } from './label';
import { POPULAR_BREED_IDS } from './popular';
import { searchBreeds } from './search';

const first = (query) => searchBreeds(query)[0]?.id;

describe('the catalogue', () => {
  it('has unique kebab-case ids and unique names', () => {
    expect(BREEDS.filter(({ id }) => !/^[a-z]+(-[a-z]+)*$/.test(id))).toEqual([]);
    expect(new Set(BREEDS.map(({ id }) => id)).size).toBe(BREEDS.length);
    expect(new Set(BREEDS.map(({ name }) => name)).size).toBe(BREEDS.length);
  });

  it('gives every real breed a typical size', () => {
    expect(BREEDS.filter(({ size }) => !size).map(({ id }) => id)).toEqual(['mixed', 'other']);
  });

  it('holds every popular breed', () => {
    expect(POPULAR_BREED_IDS.filter((id) => !findBreed(id))).toEqual([]);
  });
});

describe('search', () => {
  it.each([
    ['gsd', 'german-shepherd'],
    ['frenchie', 'french-bulldog'],
    ['dachsund', 'dachshund'],
    ['lab', 'labrador-retriever'],
    ['  LAB ', 'labrador-retriever'],
    ['lab mix', 'labrador-retriever'],
    ['labs', 'labrador-retriever'],
    ['retriever golden', 'golden-retriever'],
    ['collie, border', 'border-collie'],
    ['German Shepherd Dog', 'german-shepherd'],
    ['german shepard', 'german-shepherd'],
    ['lowchen', 'lowchen'],
    ['Béagle', 'beagle'],
    ['baegle', 'beagle'],
    ['shihtzu', 'shih-tzu'],
    ['bull dog', 'bulldog'],
    ['pitbull', 'american-pit-bull-terrier'],
    ['rotweiler', 'rottweiler'],
    ['chiuaua', 'chihuahua'],
    ['st. bernard', 'saint-bernard'],
    ['sausage', 'dachshund'],
    ['mutt', 'mixed'],
    ['mix', 'mixed'],
    ['other', 'other'],
  ])('puts the right breed first for "%s"', (query, id) => {
    expect(first(query)).toBe(id);
  });

  it.each([
    ['ger', 'german-shepherd'],
    ['shepherd', 'german-shepherd'],
    ['retriever', 'labrador-retriever'],
    ['collie', 'border-collie'],
    ['bor', 'border-collie'],
    ['fre', 'french-bulldog'],
    ['poo', 'poodle'],
    ['bea', 'beagle'],
    ['gol', 'golden-retriever'],
  ])('ranks the popular breed above obscure ones for "%s"', (query, id) => {
    expect(first(query)).toBe(id);
  });

  it('finds every breed first by its own name', () => {
    expect(BREEDS.filter(({ id, name }) => first(name) !== id)).toEqual([]);
  });

  it('finds every breed by each of its nicknames', () => {
    const missed = BREEDS.flatMap((breed) =>
      breed.nicknames.filter((nickname) => !searchBreeds(nickname).slice(0, 3).includes(breed)),
    );
    expect(missed).toEqual([]);
  });

  it('finds every popular breed with any one letter of a long name left out', () => {
    const missed = searchBreeds('')
      .filter(({ name }) => name.length >= 8)
      .flatMap((breed) =>
        [...breed.name]
          .map((_, at) => breed.name.slice(0, at) + breed.name.slice(at + 1))
          .filter((typo) => !searchBreeds(typo).slice(0, 3).includes(breed)),
      );
    expect(missed).toEqual([]);
  });

  it('offers popular breeds before anything is typed, and nothing for nonsense', () => {
    expect(searchBreeds(' ').map(({ id }) => id)).toEqual(POPULAR_BREED_IDS);
    expect(searchBreeds('qqqqzz')).toEqual([]);
    expect(searchBreeds('lab '.repeat(10_000))).toEqual([]);
  });
});

it.each([
  ['border-collie', '', false, 'Border Collie'],
  ['border-collie', 'left over', true, 'Border Collie mix'],
  ['mixed', '', true, 'Mixed breed'],
  ['other', 'Kokoni', false, 'Kokoni'],
  ['other', 'Kokoni', true, 'Kokoni mix'],
  ['other', 'Kokoni cross', true, 'Kokoni cross'],
  ['other', '', false, 'Other'],
])('labels %s ("%s", mix: %s) as "%s"', (breed, breedOther, isMix, label) => {
  expect(breedLabel({ breed, breedOther, isMix })).toBe(label);
});
