import fc from 'fast-check';
import { expect, it } from 'vitest';
import { editBetween, fieldsNotIn, isSame, mergeEdit, reversed } from './edits';

const record = fc.record({ notes: fc.constantFrom('a', 'b', null), tags: fc.subarray([1, 2, 3]) });
const sorted = ({ tags, ...rest }) => ({ ...rest, tags: tags.toSorted() });
const applied = (current, edit) => ({ ...current, ...mergeEdit(current, edit).changes });

it('gives the same record in either order, unless the edits conflict', () => {
  const property = fc.property(record, record, record, (base, mine, theirs) => {
    const [myEdit, theirEdit] = [editBetween(base, mine), editBetween(base, theirs)];
    const isClash = new Set([base.notes, mine.notes, theirs.notes]).size === 3;
    expect(mergeEdit(theirs, myEdit).conflicts).toEqual(isClash ? ['notes'] : []);
    if (isClash) return;
    const merged = applied(theirs, myEdit);
    expect(sorted(merged)).toEqual(sorted(applied(mine, theirEdit)));
    expect([fieldsNotIn(merged, myEdit), fieldsNotIn(merged, theirEdit)]).toEqual([[], []]);
  });
  fc.assert(property, { seed: 1 });
});

it('tells an edit that has not arrived, and takes back one that has', () => {
  const property = fc.property(record, record, (base, mine) => {
    const edit = editBetween(base, mine);
    expect(fieldsNotIn(base, edit).length === 0).toBe(isSame(base, mine));
    expect(sorted(applied(mine, reversed(edit)))).toEqual(base);
  });
  fc.assert(property, { seed: 1 });
});

it('sees a new order of photos as an edit, and takes back only added ones', () => {
  const edit = editBetween({ photoUrls: ['a', 'b'] }, { photoUrls: ['b', 'a'] });
  expect(fieldsNotIn({ photoUrls: ['a', 'b'] }, edit)).toEqual(['photoUrls']);
  expect(fieldsNotIn({ photoUrls: ['b', 'a'] }, edit)).toEqual([]);
  expect(reversed(editBetween({ photoUrls: ['a', 'b'] }, { photoUrls: ['b', 'c'] }))).toMatchObject(
    {
      photoUrls: ['b'],
      basePhotoUrls: ['b', 'c'],
    },
  );
});

it('looks only for the focal points that an edit moved', () => {
  const edit = { focalPoints: { a: { x: 0, y: 1 } } };
  const other = { b: { x: 1, y: 1 } };
  expect(fieldsNotIn({ focalPoints: other }, edit)).toEqual(['focalPoints']);
  expect(fieldsNotIn({ focalPoints: { ...other, ...edit.focalPoints } }, edit)).toEqual([]);
});
