import {
  authenticator,
  viewersOfHashes,
  type Authenticator,
  type Viewer,
} from '../../access/viewer';
import { ONE_ROW, onlyRow } from '../../db/database';
import { CardCache } from './card-cache';
import { changedStrips, changesSinceSnapshot, type Bookmark } from './changes';
import { StripCache } from './strip-cache';
import { Ties, tiesOfUser, type TiesRow } from './ties';

/** A viewer of Nearby, with this server's copy of the listed dogs. */
export interface Seeker extends Viewer {
  ties: Ties;
  strips: StripCache;
  cards: CardCache;
}

/**
 * The only way to the copy. The trip that checks the session also learns what any server has
 * changed, so nothing that a request reads from the copy is older than the request.
 */
export const authenticateSeeker: Authenticator<Seeker> = authenticator((db) => {
  const statement = db
    .select({
      changes: changesSinceSnapshot,
      viewers: viewersOfHashes<{ ties: TiesRow }>({ ties: tiesOfUser }),
    })
    .from(ONE_ROW)
    .prepare('seekers');
  const strips = new StripCache(db);
  const cards = new CardCache(db);
  let bookmark: Bookmark | null = null;

  // Trips may end in any order: an older bookmark only makes the next trip forget a strip twice.
  return async (hashes) => {
    const since = bookmark;
    const { changes, viewers } = onlyRow(
      await statement.execute({ hashes, snapshot: since?.snapshot ?? null }),
    );
    const changed = changedStrips(since, changes);
    if (changed) strips.forget(changed);
    else {
      strips.clear();
      cards.clear();
    }
    bookmark = changes.bookmark;
    return viewers.map(
      (viewer) => viewer && Object.assign(viewer, { ties: new Ties(viewer.ties), strips, cards }),
    );
  };
});
