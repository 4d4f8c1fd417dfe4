import { expect, it } from 'vitest';
import { mergePhotos } from './attachments';

it.each([
  { base: 'ab', edited: 'cab', current: 'ab', merged: 'cab', when: 'nobody else edited' },
  { base: 'ab', edited: 'abc', current: 'abd', merged: 'abdc', when: 'both added' },
  { base: 'abc', edited: 'bc', current: 'ab', merged: 'b', when: 'both removed' },
  { base: 'ab', edited: 'abc', current: 'ba', merged: 'bac', when: 'only the other reordered' },
  { base: 'abc', edited: 'cba', current: 'acd', merged: 'cad', when: 'the editor reordered' },
  { base: 'ab', edited: 'bc', current: 'bc', merged: 'bc', when: 'the save is repeated' },
])('merges when $when', ({ base, edited, current, merged }) => {
  expect(mergePhotos([...base], [...edited], [...current]).join('')).toBe(merged);
});
