import type { Page, PageQuery } from '@dos/core/api/common';
import type { Walk, WalkPeriod, WalkPreview } from '@dos/core/api/walks';
import { cellDistance, distanceBand } from '@dos/core/location/distance';
import { approximate, cellCentre, type Position } from '@dos/core/location/grid';
import { addMinutes } from 'date-fns/addMinutes';
import { and, asc, desc, eq, isNotNull, not, sql, type SQL } from 'drizzle-orm';
import { found } from '../../access/found';
import { personColumns } from '../../access/people';
import type { Viewer } from '../../access/viewer';
import { isFellowWalker, isInWalk, isNotOver, isOpenTo, isWalkShownTo } from '../../access/walks';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { mapPage, pastTimeCursor, toPage } from '../../db/paging';
import { users } from '../../db/schema/users';
import { walkParticipants, walks } from '../../db/schema/walks';
import { selectParticipants } from './participants';

type WalkRecord = typeof walks.$inferSelect;

interface WalkRow extends Pick<WalkPreview, 'organizer' | 'goingCount' | 'myStatus'> {
  walk: WalkRecord;
  organizerOffset: Position;
}

interface Selection {
  where: SQL | undefined;
  limit: number;
  direction?: 'asc' | 'desc';
}

function selectWalks(
  db: Database,
  viewerId: string,
  { where, limit, direction = 'asc' }: Selection,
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
    .orderBy(inOrder(walks.startAt), inOrder(walks.id))
    .limit(limit);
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
  const row = found(await selectWalks(db, viewer.id, { where, limit: 1 }), 'walk');
  const preview = toPreview(viewer, row, now);
  if (row.myStatus !== 'going') return preview;
  const { areaLat, areaLng, areaLabel } = row.walk;
  const participants = await selectParticipants(db, viewer.id, walkId);
  return { ...preview, areaLat, areaLng, areaLabel, participants };
}

async function listPreviews(
  { db, clock }: Context,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
  direction: 'asc' | 'desc',
  ...conditions: SQL[]
): Promise<Page<WalkPreview>> {
  const where = and(...conditions, pastTimeCursor(cursor, [walks.startAt, walks.id], direction));
  const rows = await selectWalks(db, viewer.id, { where, limit: limit + 1, direction });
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
  const { status } = walkParticipants;
  const isMine = isInWalk(viewer.id);
  return period === 'upcoming'
    ? listPreviews(context, viewer, paging, 'asc', isMine, isAhead, isNotNull(status))
    : listPreviews(context, viewer, paging, 'desc', isMine, not(isAhead), eq(status, 'going'));
}

export function listOpenWalks(
  context: Context,
  viewer: Viewer,
  paging: PageQuery,
): Promise<Page<WalkPreview>> {
  return listPreviews(context, viewer, paging, 'asc', isOpenTo(viewer, context.clock.now()));
}
