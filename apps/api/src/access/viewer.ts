import { createHash } from 'node:crypto';
import { Refusal } from '@dos/core/api/errors';
import type { Cell } from '@dos/core/location/grid';
import { and, eq, sql } from 'drizzle-orm';
import { prepared, type Database } from '../db/database';
import { sessions } from '../db/schema/sign-in';
import { users } from '../db/schema/users';
import { isActive, nameInNotices } from './people';

/** The signed-in user, as of this request. */
export interface Viewer {
  id: string;
  sessionId: string;
  /** For notices, so never empty. */
  displayName: string;
  /** Null until an area is chosen. */
  cell: Cell | null;
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

const viewerByToken = prepared((db) =>
  db
    .select({
      id: users.id,
      sessionId: sessions.id,
      displayName: nameInNotices,
      cell: users.cell,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), isActive))
    .prepare('viewer_by_token'),
);

export async function authenticate(db: Database, token: string | undefined): Promise<Viewer> {
  const [viewer] = token ? await viewerByToken(db).execute({ tokenHash: hashToken(token) }) : [];
  if (!viewer) throw new Refusal('unauthenticated', 'Sign in to continue.');
  return viewer;
}
