import { and, eq, not, sql } from 'drizzle-orm';
import { isActive } from '../../access/people';
import { ONE_ROW, onlyRow, opaqueParameter, prepared, type Database } from '../../db/database';
import { jsonObject } from '../../db/json';
import { dogs } from '../../db/schema/dogs';
import { users } from '../../db/schema/users';
import { listedColumns } from '../dog-profiles';
import { ByteRing, type ByteString } from './byte-ring';
import type { FoundDog } from './search';
import { DOG_IDS, OWNER_IDS } from './strip';

const SEGMENTS = 28;
const SEGMENT_BYTES = 1_000_000;

/** A listed dog as every neighbour sees it. */
export interface Card {
  cover: string | null;
  json: ByteString;
}

/** Neither a photo's URL nor JSON holds a tab or a line break. */
const cardLine = sql`concat(${dogs.photoUrls}[1], E'\t', ${jsonObject(listedColumns)})`;

function toCard(line: ByteString): Card {
  const tab = line.indexOf('\t');
  return { cover: line.slice(0, tab) || null, json: line.slice(tab + 1) };
}

/** A line for each dog, which is empty if it was unlisted, moved or handed over once found. */
const linesOn = prepared((db) => {
  const isAsFound = and(
    eq(dogs.id, sql`found.id`),
    eq(dogs.ownerId, sql`found.owner_id`),
    eq(users.cell, sql`found.cell`),
    not(dogs.isHidden),
    isActive,
  );
  const statement = db
    .select({
      lines: sql<string>`array_to_string(array(
      select (select ${cardLine} from ${dogs} join ${users} on ${eq(users.id, dogs.ownerId)} where ${isAsFound})
      from unnest(${opaqueParameter('ids', 'uuid[]')}, ${opaqueParameter('ownerIds', 'uuid[]')}, ${opaqueParameter('cells', 'int[]')})
        with ordinality found (id, owner_id, cell, place)
      order by place), E'\n', '')`,
    })
    .from(ONE_ROW)
    .prepare('nearby_cards');

  return async (found: FoundDog[]): Promise<string[]> => {
    const rows = await statement.execute({
      ids: found.map(({ strip, index }) => strip.idAt(DOG_IDS, index)),
      ownerIds: found.map(({ strip, index }) => strip.idAt(OWNER_IDS, index)),
      cells: found.map(({ cell }) => cell),
    });
    return onlyRow(rows).lines.split('\n');
  };
});

/** Cards by revision, so a changed dog's old card is simply never asked for again. */
export class CardCache {
  private kept = new ByteRing(SEGMENTS, SEGMENT_BYTES);

  constructor(private readonly db: Database) {}

  clear(): void {
    this.kept = new ByteRing(SEGMENTS, SEGMENT_BYTES);
  }

  /** A card for each dog that is still as it was found. */
  async read(found: FoundDog[]): Promise<(Card | undefined)[]> {
    const { kept } = this;
    const lines = found.map(({ strip, index }) => kept.get(strip.revisionAt(index)));
    const missing = found.filter((_, place) => !lines[place]);
    if (missing.length > 0) {
      const loaded = await linesOn(this.db)(missing);
      found.forEach(({ strip, index }, place) => {
        const line = lines[place] ? undefined : loaded.shift();
        if (!line) return;
        kept.add(strip.revisionAt(index), line);
        lines[place] = kept.get(strip.revisionAt(index));
      });
    }
    return lines.map((line) => (line ? toCard(line) : undefined));
  }
}
