import type { Page } from '@dos/core/api/common';
import type { ParsedRequestOf } from '@dos/core/api/endpoint';
import type { NearbyDog, nearbyApi } from '@dos/core/api/nearby';
import { limits } from '@dos/core/limits';
import { cellDistance, distanceBand } from '@dos/core/places/distance';
import type { Cell } from '@dos/core/places/grid';
import { millisecondsInDay } from 'date-fns/constants';
import type { Context } from '../../../context';
import { toPage } from '../../../db/paging';
import { ReadyJson } from '../../../ready-json';
import type { ByteString, Card } from './card-cache';
import { circleAround } from './circle';
import { keyOfPlace, readPlace } from './cursor';
import { Matcher } from './matcher';
import { orderFor } from './orders';
import { AT } from './record';
import type { Relations } from './relations';
import { findBest, withoutRepeats } from './search';
import type { View } from './view';

export type PageQuery = ParsedRequestOf<typeof nearbyApi.dogs>['query'];

function cellsToSearch(origin: Cell, { radiusKm, cell }: PageQuery): Cell[] {
  const circle = circleAround(origin, radiusKm);
  if (cell.length === 0) return circle;
  const chosen = new Set(cell);
  return circle.filter((other) => chosen.has(other));
}

/** Adds what depends on who is looking and when, which makes the JSON of a `NearbyDog`. */
function personalise(
  { dog, json }: Card,
  origin: Cell,
  relations: Relations,
  now: Date,
): ByteString {
  const distanceKm = distanceBand(cellDistance(origin, dog.cell));
  const link = relations.friendshipWithOwner(dog);
  const ageMs = now.getTime() - dog.strip.numberAt(AT.createdAt, dog.index);
  return (
    `${json.slice(0, -1)},"distanceKm":${distanceKm},"isFavourite":${relations.isFavourite(dog)},` +
    `"friendship":${link ? JSON.stringify(link) : 'null'},` +
    `"isNew":${ageMs < limits.newDogDays * millisecondsInDay}}`
  );
}

function toJson(items: ByteString[], nextCursor: string | null): ReadyJson<Page<NearbyDog>> {
  const json = `{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
  return new ReadyJson(Buffer.from(json, 'latin1'));
}

export async function readPage(
  context: Context,
  { origin, relations, strips, cards }: View,
  query: PageQuery,
): Promise<ReadyJson<Page<NearbyDog>>> {
  if (origin === null) return toJson([], null);
  const { sort, cursor, limit } = query;
  const now = context.clock.now();
  const matcher = new Matcher(query, relations, now);
  const after = cursor ? readPlace(context, sort, cursor) : null;
  const cells = cellsToSearch(origin, query);
  // A cursor from outside the circle, left by a move, ends the list.
  if (after && !cells.includes(after.cell)) return toJson([], null);

  const order = orderFor(sort, matcher);
  const found = await findBest(strips, { cells, matcher, order, after, most: limit + 1 });
  const page = toPage(found, limit, ({ strip, index, cell, score }) =>
    keyOfPlace(context, sort, { cell, score, id: strip.idAt(AT.id, index) }),
  );
  const items = (await cards.read(withoutRepeats(page.items))).map((card) =>
    personalise(card, origin, relations, now),
  );
  return toJson(items, page.nextCursor);
}
