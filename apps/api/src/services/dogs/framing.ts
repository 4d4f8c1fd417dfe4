import type { DogChanges, FocalPoints } from '@dos/core/api/dogs';
import { pick } from '@dos/core/edits';
import { CENTRE } from '@dos/core/photos';
import type { dogs } from '../../db/schema/dogs';
import { plainPhotoUrls } from '../photos/attachments';

type StoredDog = typeof dogs.$inferSelect;
type Framing = Pick<StoredDog, 'coverFocusX' | 'coverFocusY' | 'focalPoints'>;

/**
 * The framing of `urls`, a dog's photos after an edit. Each point stays with its photo wherever
 * that moves. The edit's `coverFocus` is for `editedCover`, the cover as its editor saw it.
 */
export function settleFraming(
  stored: StoredDog,
  { coverFocus, focalPoints = {} }: Pick<DogChanges, 'coverFocus' | 'focalPoints'>,
  editedCover = '',
  [cover = '', ...others]: string[],
): Framing {
  const points: FocalPoints = {
    ...stored.focalPoints,
    [stored.photoUrls[0] ?? '']: { x: stored.coverFocusX, y: stored.coverFocusY },
    ...Object.fromEntries(
      Object.entries(focalPoints).map(([url, point]) => [plainPhotoUrls([url])[0], point]),
    ),
    ...(coverFocus && { [editedCover]: coverFocus }),
  };
  const { x, y } = points[cover] ?? CENTRE;
  return { coverFocusX: x, coverFocusY: y, focalPoints: pick(points, others) as FocalPoints };
}
