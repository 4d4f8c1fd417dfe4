import type { Cell } from '@dos/core/places/grid';
import {
  authenticator,
  viewersOfHashes,
  type Authenticator,
  type Viewer,
} from '../../../access/viewer';
import { ONE_ROW, onlyRow } from '../../../db/database';
import { CardCache } from './card-cache';
import { changedStrips, changesSinceSnapshot, type Bookmark } from './changes';
import { Relations, relationsOfUser, type RelationsRow } from './relations';
import { Source, isIndexReady } from './source';
import { StripCache } from './strip-cache';

/** This server's copy of the listed dogs, as one viewer sees it in one request. */
export interface View {
  /** Null until the viewer has an area. */
  origin: Cell | null;
  relations: Relations;
  strips: StripCache;
  cards: CardCache;
}

/**
 * The query that checks the session also learns what any server has changed, so nothing that a
 * request reads from the copy is older than the request.
 */
export const authenticateWithView: Authenticator<Viewer & { view: View }> = authenticator((db) => {
  const statement = db
    .select({
      changes: changesSinceSnapshot,
      isReady: isIndexReady,
      viewers: viewersOfHashes<{ relations: RelationsRow }>({ relations: relationsOfUser }),
    })
    .from(ONE_ROW)
    .prepare('nearby_viewers');
  const source = new Source(db);
  const strips = new StripCache(source);
  const cards = new CardCache(source);
  let bookmark: Bookmark | null = null;

  // Queries may end in any order: an older bookmark only makes the next one forget a strip twice.
  return async (hashes) => {
    const since = bookmark;
    const { changes, isReady, viewers } = onlyRow(
      await statement.execute({ hashes, snapshot: since?.snapshot ?? null }),
    );
    const changed = changedStrips(since, changes);
    // Strips that were read live have no revisions, so they go once the index is back.
    if (changed && isReady === source.isReady) strips.forget(changed);
    else {
      strips.clear();
      cards.clear();
    }
    source.isReady = isReady;
    bookmark = changes.bookmark;

    return viewers.map((viewer) => {
      if (!viewer) return null;
      const view = {
        origin: viewer.cell,
        relations: new Relations(viewer.relations),
        strips,
        cards,
      };
      return Object.assign(viewer, { view });
    });
  };
});
