import { id, type Page } from '@dos/core/api/common';
import type { NearbyDog } from '@dos/core/api/nearby';
import type { ParsedRequestOf } from '@dos/core/api/endpoint';
import type { nearbyApi } from '@dos/core/api/nearby';
import { cellDistance, distanceBand } from '@dos/core/places/distance';
import type { Cell } from '@dos/core/places/grid';
import { z } from 'zod';
import { readCursor, toPage } from '../../../db/paging';
import { ReadyJson } from '../../../ready-json';
import type { ByteString, Card } from './card-cache';
import { circleAround } from './circle';
import { Matcher } from './filters';
import type { Relations } from './relations';
import { findInCell, withoutRepeats, type FoundDog } from './search';
import { DOG_IDS } from './strip';
import type { View } from './view';

export type PageQuery = ParsedRequestOf<typeof nearbyApi.dogs>['query'];

/** The last dog's cell and id. */
export const cursorKey = z.tuple([z.int(), id]);

function cellsToSearch(origin: Cell, query: PageQuery, firstCell: Cell | undefined): Cell[] {
  const circle = circleAround(origin, query.radiusKm);
  const first = firstCell === undefined ? 0 : circle.indexOf(firstCell);
  // A cursor from outside the circle, left by a move, ends the list.
  const unread = first < 0 ? [] : circle.slice(first);
  const chosen = new Set(query.cell);
  return chosen.size > 0 ? unread.filter((cell) => chosen.has(cell)) : unread;
}

/** Adds what depends on who is looking, which makes the JSON of a `NearbyDog`. */
function personalise({ dog, json }: Card, origin: Cell, relations: Relations): ByteString {
  const distanceKm = distanceBand(cellDistance(origin, dog.cell));
  const link = relations.friendshipWithOwner(dog);
  return (
    `${json.slice(0, -1)},"distanceKm":${distanceKm},"isFavourite":${relations.isFavourite(dog)},` +
    `"friendship":${link ? JSON.stringify(link) : 'null'}}`
  );
}

function toJson(items: ByteString[], nextCursor: string | null): ReadyJson<Page<NearbyDog>> {
  const json = `{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
  return new ReadyJson(Buffer.from(json, 'latin1'));
}

export async function readPage(
  { origin, relations, strips, cards }: View,
  query: PageQuery,
  now: Date,
): Promise<ReadyJson<Page<NearbyDog>>> {
  if (origin === null) return toJson([], null);
  const [lastCell, lastId] = query.cursor ? readCursor(cursorKey, query.cursor) : [];
  const search = { matcher: new Matcher(query, now), relations };

  const found: FoundDog[] = [];
  await strips.walk(
    cellsToSearch(origin, query, lastCell),
    search.matcher,
    (strip, cell) => {
      const room = query.limit + 1 - found.length;
      found.push(...findInCell(strip, cell, search, room, cell === lastCell ? lastId : undefined));
    },
    () => found.length > query.limit,
  );

  const page = toPage(found, query.limit, ({ strip, index, cell }) => [
    cell,
    strip.idAt(DOG_IDS, index),
  ]);
  const items = (await cards.read(withoutRepeats(page.items))).map((card) =>
    personalise(card, origin, relations),
  );
  return toJson(items, page.nextCursor);
}
