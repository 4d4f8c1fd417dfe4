export const TEMPERAMENT_GROUPS = {
  energy: ['calm', 'easygoing', 'energetic'],
  play: ['playful', 'chase', 'wrestle', 'fetch', 'swim', 'sniff', 'gentle-play', 'rather-watch'],
  dogs: [
    'friendly',
    'selective',
    'reactive',
    'prefers-calm-dogs',
    'prefers-small-dogs',
    'good-with-puppies',
    'prefers-own-company',
  ],
  people: ['loves-people', 'shy', 'good-with-children', 'prefers-adults'],
  approach: ['say-hello', 'ask-first', 'needs-space', 'on-lead-only', 'off-lead', 'in-training'],
} as const;

export type TemperamentGroup = keyof typeof TEMPERAMENT_GROUPS;
export type Temperament = (typeof TEMPERAMENT_GROUPS)[TemperamentGroup][number];

export const TEMPERAMENT_GROUP_NAMES = Object.keys(TEMPERAMENT_GROUPS) as TemperamentGroup[];

export const TEMPERAMENTS: readonly Temperament[] = Object.values(TEMPERAMENT_GROUPS).flat();

/** A dog has at most one tag from each set. */
const EXCLUSIVE_SETS: readonly (readonly Temperament[])[] = [
  ['calm', 'easygoing', 'energetic'],
  ['playful', 'rather-watch'],
  ['chase', 'rather-watch'],
  ['wrestle', 'gentle-play', 'rather-watch'],
  ['friendly', 'selective', 'prefers-own-company'],
  ['friendly', 'reactive'],
  ['good-with-puppies', 'prefers-own-company'],
  ['loves-people', 'shy'],
  ['good-with-children', 'prefers-adults'],
  ['say-hello', 'ask-first'],
  ['say-hello', 'needs-space'],
  ['say-hello', 'reactive'],
  ['on-lead-only', 'off-lead'],
];

export function contradicts(a: Temperament, b: Temperament): boolean {
  return a !== b && EXCLUSIVE_SETS.some((set) => set.includes(a) && set.includes(b));
}

/** Turns a tag on or off. Turning one on drops those that it contradicts. */
export function toggleTemperament(tags: readonly Temperament[], tag: Temperament): Temperament[] {
  return tags.includes(tag)
    ? tags.filter((other) => other !== tag)
    : [...tags.filter((other) => !contradicts(other, tag)), tag];
}

/** What someone about to meet the dog needs first: how to approach it, then the rest. */
export const GROUPS_BY_IMPORTANCE: readonly TemperamentGroup[] = [
  'approach',
  'dogs',
  'energy',
  'play',
  'people',
];

export function tagsInGroup(tags: readonly Temperament[], group: TemperamentGroup): Temperament[] {
  return TEMPERAMENT_GROUPS[group].filter((tag) => tags.includes(tag));
}

/** Tags that ask something of others, which a crowded card must never leave out. */
export const CARE_TAGS: readonly Temperament[] = [
  'reactive',
  'needs-space',
  'ask-first',
  'on-lead-only',
  'in-training',
];

export function mostImportantFirst(tags: readonly Temperament[]): Temperament[] {
  const care = CARE_TAGS.filter((tag) => tags.includes(tag));
  const grouped = GROUPS_BY_IMPORTANCE.flatMap((group) => tagsInGroup(tags, group));
  return [...new Set([...care, ...grouped])];
}
