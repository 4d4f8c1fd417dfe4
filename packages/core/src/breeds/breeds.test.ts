import { describe, expect, it } from 'vitest';
import { NICKNAMES } from './aliases/nicknames';
import { PARENTS } from './aliases/parents';
import { TRANSLATIONS } from './aliases/translations';
import { BREEDS, findBreed } from './catalogue';
import { breedLabel } from './label';
import { POPULAR_BREED_IDS } from './popular';
import { searchBreeds, suggestBreeds } from './search';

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

  it('finds every breed by each of its other names', () => {
    const missed = [NICKNAMES, TRANSLATIONS]
      .flatMap(Object.entries)
      .flatMap(([id, names]) =>
        names.split(',').filter((name) => !searchBreeds(name).slice(0, 3).includes(findBreed(id))),
      );
    expect(missed).toEqual([]);
  });

  it.each([
    ['lab mix', 'labrador-retriever mix'],
    ['collie cross', 'border-collie mix'],
    ['Border Collie X', 'border-collie mix'],
    ['lab mi', 'labrador-retriever mix'],
    ['half husky', 'siberian-husky mix'],
    ['golden mix', 'golden-retriever mix'],
    ['black lab cross rescue', 'labrador-retriever mix'],
    ['Schäferhundmischling', 'german-shepherd mix'],
    ['croisé berger allemand', 'german-shepherd mix'],
    ['mestizo de labrador', 'labrador-retriever mix'],
    ['rescue greyhound', 'greyhound'],
    ['lab x poodle', 'labrador-retriever × poodle'],
    ['Labrador×Poodle', 'labrador-retriever × poodle'],
    ['lab x poo', 'labrador-retriever × poodle'],
    ['husky/malamute', 'siberian-husky × alaskan-malamute'],
    ['beagle and boxer mix', 'beagle × boxer'],
    ['golden x gsd', 'golden-retriever × german-shepherd'],
    ['staffy cross whippet', 'staffordshire-bull-terrier × whippet'],
    ['jack russell border collie', 'jack-russell-terrier × border-collie'],
    ['half pug half beagle', 'pug × beagle'],
    ['lab poodle mix', 'labrador-retriever × poodle'],
    ['rotweiler x dobermann', 'rottweiler × dobermann'],
    ['Dackel-Pudel-Mix', 'dachshund × poodle'],
    ['black and tan coonhound', 'black-and-tan-coonhound'],
    ['irish red & white setter', 'irish-red-and-white-setter'],
    ['black/white border collie', 'border-collie'],
    ['pom x chi', 'pomeranian × chihuahua'],
    ['lab x collie x husky', 'labrador-retriever × border-collie'],
    ['Ｌａｂ ｍｉｘ', 'labrador-retriever mix'],
  ])('reads "%s" as %s', (query, reading) => {
    const [{ breed, secondBreed, isMix }] = suggestBreeds(query);
    expect(secondBreed ? `${breed.id} × ${secondBreed.id}` : breed.id + (isMix ? ' mix' : '')).toBe(
      reading,
    );
  });

  it.each([
    ['blue staffy', 'staffordshire-bull-terrier'],
    ['mini goldendoodle', 'goldendoodle'],
    ['F1b cockapoo puppy', 'cockapoo'],
    ['fox red lab', 'labrador-retriever'],
    ['golden cocker spaniel', 'english-cocker-spaniel'],
    ['long haired chihuahua', 'chihuahua'],
    ['mini wire-haired dachshund', 'miniature-dachshund'],
    ['apricot toy poodle', 'toy-poodle'],
    ['3 year old male boxer', 'boxer'],
    ['american labrador', 'labrador-retriever'],
    ['working line GSD', 'german-shepherd'],
    ['blue merle aussie', 'australian-shepherd'],
    ['my lovely beagle', 'beagle'],
    ['Retriever (Labrador)', 'labrador-retriever'],
    ['Spaniel (Cocker)', 'english-cocker-spaniel'],
    ['Collie (Rough)', 'rough-collie'],
    ['Poodle (Miniature)', 'miniature-poodle'],
    ['Dachshund (Miniature Long Haired)', 'miniature-dachshund'],
    ['Belgian Shepherd Dog (Malinois)', 'belgian-malinois'],
    ['Welsh Corgi (Cardigan)', 'cardigan-welsh-corgi'],
    ['Japanese Shiba Inu', 'shiba-inu'],
  ])('looks past the extra words in "%s"', (query, id) => {
    expect(first(query)).toBe(id);
  });

  it.each([
    'romanian rescue',
    'romanian res',
    "don't know",
    'no idea',
    'not sure',
    '?',
    'unknown breed',
    'Heinz 57',
    'soi dog',
    'street dog from Greece',
    'small black mutt',
    'All-American dog',
    'a bit of everything',
    'Mischling',
    'weiß nicht',
    'bâtard',
    'je ne sais pas',
    'mestizo',
    'sin raza',
  ])('takes "%s" for Mixed breed', (query) => {
    expect(first(query)).toBe('mixed');
  });

  it.each([
    ['Französische Bulldogge', 'french-bulldog'],
    ['franzoesische bulldogge', 'french-bulldog'],
    ['Schaeferhund', 'german-shepherd'],
    ['Rauhaardackel', 'dachshund'],
    ['schwarzer Zwergpudel', 'miniature-poodle'],
    ['Berger australien', 'australian-shepherd'],
    ['bouvier bernois', 'bernese-mountain-dog'],
    ['caniche nain', 'miniature-poodle'],
    ['pastor alemán', 'german-shepherd'],
    ['perro salchicha', 'dachshund'],
    ['bichón maltés', 'maltese'],
    ['gran danes', 'great-dane'],
  ])('finds "%s" in its own language', (query, id) => {
    expect(first(query)).toBe(id);
  });

  it.each([
    ['Potcake', 'potcake'],
    ['Koolie', 'koolie'],
    ['Boxador', 'boxador'],
    ['English shepherd', 'english-shepherd'],
  ])('gives "%s" its own entry', (query, id) => {
    expect(first(query)).toBe(id);
  });

  it.each([
    'Sakhalin husky',
    'Alapaha bulldog',
    'Moscow watchdog',
    'Bulgarian shepherd',
    'Rajapalayam',
    'Pungsan',
    'Beago',
    'Labradane',
    'Telomian',
  ])('offers no breed for "%s", which is not listed', (query) => {
    expect(searchBreeds(query)).toEqual([]);
  });

  it('offers a named cross beside its parents', () => {
    const missed = Object.entries(PARENTS).filter(([id, parents]) => {
      const query = parents.map((parent) => findBreed(parent).name).join(' x ');
      return suggestBreeds(query)[1]?.breed.id !== id;
    });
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
