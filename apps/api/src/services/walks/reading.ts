import type { Page, PageQuery } from '@dos/core/api/common';
import type { Walk, WalkPeriod, WalkPreview } from '@dos/core/api/walks';
import { cellDistance, distanceBand } from '@dos/core/places/distance';
import { approximate, cellCentre, type Position } from '@dos/core/places/grid';
import { addMinutes } from 'date-fns/addMinutes';
import { and, asc, desc, eq, not, sql, type SQL } from 'drizzle-orm';
import { found } from '../../access/found';
import { personColumns } from '../../access/people';
import type { Viewer } from '../../access/viewer';
import {
  attends,
  isFellowWalker,
  isInWalk,
  isNotOver,
  isOpenAround,
  isWalkShownTo,
  isWelcome,
} from '../../access/walks';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { mapPage, pastTimeCursor, toPage } from '../../db/paging';
import { users } from '../../db/schema/account/users';
import { walkParticipants, walks } from '../../db/schema/walks';
import { selectParticipants } from './participants';

type WalkRecord = typeof walks.$inferSelect;

interface WalkRow extends Pick<WalkPreview, 'organizer' | 'goingCount' | 'myStatus'> {
  walk: WalkRecord;
  organizerOffset: Position;
}

function selectWalks(
  db: Database,
  viewerId: string,
  where: SQL | undefined,
  direction: 'asc' | 'desc' = 'asc',
): Promise<WalkRow[]> {
  const inOrder = { asc, desc }[direction];
  return db
    .select({
      walk: walks,
      organizer: personColumns,
      organizerOffset: { lat: users.offsetLat, lng: users.offsetLng },
      myStatus: walkParticipants.status,
      goingCount: sql<number>`(
        select count(*)::integer from walk_participants walker
        where walker.walk_id = ${walks.id} and walker.status = 'going'
          and ${isFellowWalker(viewerId, sql`walker.user_id`)})`,
    })
    .from(walks)
    .innerJoin(users, eq(users.id, walks.organizerId))
    .leftJoin(
      walkParticipants,
      and(eq(walkParticipants.walkId, walks.id), eq(walkParticipants.userId, viewerId)),
    )
    .where(where)
    .orderBy(inOrder(walks.startAt), inOrder(walks.id));
}

export function statusOf(walk: WalkRecord, now: Date): Walk['status'] {
  if (walk.cancelledAt) return 'cancelled';
  return addMinutes(walk.startAt, walk.durationMin) > now ? 'planned' : 'done';
}

/** Every field about the place comes from the walk's cell, so none can give its point away. */
function toPreview(viewer: Viewer, row: WalkRow, now: Date): WalkPreview {
  const { walk, organizerOffset, ...rest } = row;
  const area = approximate(cellCentre(walk.cell), organizerOffset);
  return {
    ...rest,
    id: walk.id,
    organizerId: walk.organizerId,
    title: walk.title,
    startAt: walk.startAt.toISOString(),
    durationMin: walk.durationMin,
    isOpen: walk.isOpen,
    status: statusOf(walk, now),
    areaLat: area.lat,
    areaLng: area.lng,
    areaName: walk.areaName,
    distanceKm: viewer.cell === null ? null : distanceBand(cellDistance(viewer.cell, walk.cell)),
  };
}

export async function readWalk(
  db: Database,
  viewer: Viewer,
  walkId: string,
  now: Date,
): Promise<Walk> {
  const where = and(eq(walks.id, walkId), isWalkShownTo(viewer, now));
  const row = found(await selectWalks(db, viewer.id, where), 'walk');
  const preview = toPreview(viewer, row, now);
  if (row.myStatus !== 'going') return preview;
  const { areaLat, areaLng, areaLabel } = row.walk;
  const participants = await selectParticipants(db, viewer.id, walkId);
  return { ...preview, areaLat, areaLng, areaLabel, participants };
}

interface Listing {
  /** Cheap to test, since every such walk is sorted. */
  among: SQL[];
  /** Tested in order, and only until the page is full. */
  isShown: SQL;
  direction: 'asc' | 'desc';
}

async function listPreviews(
  { db, clock }: Context,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
  { among, isShown, direction }: Listing,
): Promise<Page<WalkPreview>> {
  const isCandidate = and(...among, pastTimeCursor(cursor, [walks.startAt, walks.id], direction));
  const order = sql.raw(`start_at ${direction}, id ${direction}`);
  const where = sql`${walks.id} = any(array(
    select id from (select * from walks where ${isCandidate} order by ${order}) walks
    where ${isShown} order by ${order} limit ${limit + 1}))`;
  const rows = await selectWalks(db, viewer.id, where, direction);
  const page = toPage(rows, limit, ({ walk }) => [walk.startAt, walk.id]);
  return mapPage(page, (row) => toPreview(viewer, row, clock.now()));
}

/** A cancelled walk stays among the upcoming ones until its time, so that nobody turns up for it. */
export function listMyWalks(
  context: Context,
  viewer: Viewer,
  { period, ...paging }: PageQuery & { period: WalkPeriod },
): Promise<Page<WalkPreview>> {
  const isAhead = isNotOver(context.clock.now());
  const isShown = isInWalk(viewer.id);
  return listPreviews(
    context,
    viewer,
    paging,
    period === 'upcoming'
      ? { among: [attends(viewer.id, 'going', 'invited'), isAhead], isShown, direction: 'asc' }
      : { among: [attends(viewer.id, 'going'), not(isAhead)], isShown, direction: 'desc' },
  );
}

export function listOpenWalks(
  context: Context,
  viewer: Viewer,
  paging: PageQuery,
): Promise<Page<WalkPreview>> {
  return listPreviews(context, viewer, paging, {
    among: [isOpenAround(viewer, context.clock.now())],
    isShown: isWelcome(viewer.id),
    direction: 'asc',
  });
}
