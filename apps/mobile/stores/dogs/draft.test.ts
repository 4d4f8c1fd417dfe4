import { rex } from '@/test/health';
import { changesTo, draftValues, pruned, withEdits } from './draft';

const at = (x) => ({ x, y: 0.5 });
const dog = {
  ...rex,
  photoUrls: ['a', 'b', 'c'],
  coverFocus: at(0.1),
  focalPoints: { b: at(0.2), c: at(0.3) },
};
const reframedElsewhere = { ...dog, coverFocus: at(0.7), focalPoints: { b: at(0.2), c: at(0.9) } };

const move = (shown, draft, photo, x) =>
  withEdits(shown, draft, {
    focalPoints: { ...draftValues(shown, draft).focalPoints, [photo]: at(x) },
  });

it('sends only the focal point that was moved, whatever another carer has reframed', () => {
  const draft = move(dog, undefined, 'b', 0.4);
  for (const shown of [dog, reframedElsewhere]) {
    expect(changesTo(shown, draft)).toEqual({ focalPoints: { b: at(0.4) } });
  }
  expect(draftValues(reframedElsewhere, draft).focalPoints).toEqual({
    a: at(0.7),
    b: at(0.4),
    c: at(0.9),
  });
  expect(pruned(move(reframedElsewhere, draft, 'b', 0.2))).toBeUndefined();
});

it('sends no focal point with a new order of photos', () => {
  expect(changesTo(dog, withEdits(dog, undefined, { photoKeys: ['c', 'a', 'b'] }))).toEqual({
    photoUrls: ['c', 'a', 'b'],
    basePhotoUrls: ['a', 'b', 'c'],
  });
});
