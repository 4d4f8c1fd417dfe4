import type { DogFilters } from '@dos/core/api/nearby';
import type { Cell } from '@dos/core/places/grid';
import { sql, type SQL } from 'drizzle-orm';
import {
  authenticator,
  viewersOfHashes,
  type Authenticator,
  type Viewer,
} from '../../../access/viewer';
import { ONE_ROW, onlyRow, prepared } from '../../../db/database';
import { users } from '../../../db/schema/account/users';
import { CardCache } from './card-cache';
import { changesSince, changesSinceSnapshot, type Bookmark } from './changes';
import { Relations, ownDogsOfUser, relationsOfUser, type RelationsRow } from './relations';
import { Source, isIndexReady } from './source';
import { StripCache } from './strip-cache';

/** This server's copy of the listed dogs, as one viewer sees it in one request. */
export interface View {
  /** The area that the viewer is visiting, or else home. Null until there is one. */
  origin: Cell | null;
  relations: Relations;
  strips: StripCache;
  cards: CardCache;
}

/** The cell that the viewer's Nearby is centred on, for a joined `users`. */
export const originOfUser = sql<Cell | null>`coalesce(${users.visitingCell}, ${users.cell})`;

type ViewerReader = (hashes: readonly string[]) => Promise<((Viewer & { view: View }) | null)[]>;

interface Copy {
  source: Source;
  strips: StripCache;
  /** Checks sessions, and brings the copy up to date. */
  readViewers: ViewerReader;
  /** Reads their own dogs too. */
  readViewersForFit: ViewerReader;
}

/**
 * The query that checks the session also learns what any server has changed, so nothing that a
 * request reads from the copy is older than the request.
 */
export const copyOn = prepared((db): Copy => {
  const source = new Source(db);
  const strips = new StripCache(source);
  const cards = new CardCache(source);
  let bookmark: Bookmark | null = null;

  function prepareReader(name: string, ownDogs: SQL): ViewerReader {
    const statement = db
      .select({
        log: changesSinceSnapshot,
        isReady: isIndexReady,
        viewers: viewersOfHashes<RelationsRow & Pick<View, 'origin'>>({
          ...relationsOfUser,
          ownDogs,
          origin: originOfUser,
        }),
      })
      .from(ONE_ROW)
      .prepare(name);

    // Queries may end in any order: an older bookmark only makes the next one apply a change twice.
    return async (hashes) => {
      const since = bookmark;
      const { log, isReady, viewers } = onlyRow(
        await statement.execute({ hashes, snapshot: since?.snapshot ?? null }),
      );
      const changes = changesSince(since, log);
      // Strips that were read live have no revisions, so they go once the index is back.
      if (changes && isReady === source.isReady) strips.apply(changes);
      else {
        strips.clear();
        cards.clear();
      }
      source.isReady = isReady;
      bookmark = log.bookmark;

      return viewers.map((viewer) => {
        if (!viewer) return null;
        const view = { origin: viewer.origin, relations: new Relations(viewer), strips, cards };
        return Object.assign(viewer, { view });
      });
    };
  }

  return {
    source,
    strips,
    readViewers: prepareReader('nearby_viewers', sql`array[]::json[]`),
    readViewersForFit: prepareReader('nearby_viewers_for_fit', ownDogsOfUser),
  };
});

const withoutOwnDogs = authenticator((db) => copyOn(db).readViewers);
const withOwnDogs = authenticator((db) => copyOn(db).readViewersForFit);

/** A search can ask about fit only through these. */
const FIT_OPTIONS: (keyof DogFilters | 'sort')[] = ['sort', 'suits', 'forDog'];

export const authenticateWithView: Authenticator<Viewer & { view: View }> = (db, token, query) => {
  const mayNeedFit = !query || FIT_OPTIONS.some((option) => option in query);
  return (mayNeedFit ? withOwnDogs : withoutOwnDogs)(db, token);
};
