import { hash } from 'node:crypto';
import { Refusal } from '@dos/core/api/errors';
import type { CalendarDate } from '@dos/core/calendar';
import type { Cell } from '@dos/core/places/grid';
import { eq, sql, type SQL } from 'drizzle-orm';
import { inBatches } from '../db/batched-reads';
import { ONE_ROW, onlyRow, opaqueParameter, prepared, type Database } from '../db/database';
import { jsonObject, type JsonFields } from '../db/json';
import { deletedSessions, sessions } from '../db/schema/account/sign-in';
import { users } from '../db/schema/account/users';
import { isActive, nameInNotices } from './people';

/** The signed-in user, as of this request. */
export interface Viewer {
  id: string;
  sessionId: string;
  /** ISO 8601. */
  sessionUsedAt: string;
  /** For notices, so never empty. */
  displayName: string;
  /** Null until an area is chosen. */
  cell: Cell | null;
  lastUsedOn: CalendarDate;
}

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/**
 * Selects a viewer, or null, for each token hash in the `hashes` parameter. `extra` adds fields,
 * which may refer to the viewer's row of `users`.
 */
export function viewersOfHashes<Extra>(extra: JsonFields): SQL<((Viewer & Extra) | null)[]> {
  const viewer = jsonObject({
    id: users.id,
    sessionId: sessions.id,
    sessionUsedAt: sessions.lastUsedAt,
    displayName: nameInNotices,
    cell: users.cell,
    lastUsedOn: users.lastUsedOn,
    ...extra,
  });
  return sql`to_json(array(
    select (
      select ${viewer} from ${sessions} join ${users} on ${eq(users.id, sessions.userId)}
      where ${eq(sessions.tokenHash, sql`asked.hash`)} and ${isActive})
    from unnest(${opaqueParameter('hashes', 'text[]')}) with ordinality asked (hash, place)
    order by asked.place))`;
}

export type Authenticator<Found extends Viewer = Viewer> = (
  db: Database,
  token: string | undefined,
  /** The request's query, not yet validated, for one that reads more when it will be needed. */
  query?: object,
) => Promise<Found>;

/** Checks sessions with a reader of `viewersOfHashes`. Requests that come together share a query. */
export function authenticator<Found extends Viewer>(
  createReader: (db: Database) => (hashes: readonly string[]) => Promise<(Found | null)[]>,
): Authenticator<Found> {
  const readerOn = prepared((db) => inBatches(createReader(db)));
  return async (db, token) => {
    const viewer = token && (await readerOn(db)(hashToken(token)));
    if (viewer) return viewer;
    const wasDeleted =
      token && (await db.$count(deletedSessions, eq(deletedSessions.tokenHash, hashToken(token))));
    throw wasDeleted
      ? new Refusal('unauthenticated', 'This account has been deleted.', { accountDeleted: true })
      : new Refusal('unauthenticated', 'Sign in to continue.');
  };
}

export const authenticate: Authenticator = authenticator((db) => {
  const statement = db
    .select({ viewers: viewersOfHashes({}) })
    .from(ONE_ROW)
    .prepare('viewers');
  return async (hashes) => onlyRow(await statement.execute({ hashes })).viewers;
});
