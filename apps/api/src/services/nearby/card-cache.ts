import { sql } from 'drizzle-orm';
import { ONE_ROW, onlyRow, opaqueParameter, prepared, type Database } from '../../db/database';
import { ByteRing, type ByteString } from './byte-ring';
import type { FoundDog } from './search';
import { DOG_IDS, OWNER_IDS } from './strip';

const SEGMENTS = 28;
const SEGMENT_BYTES = 1_000_000;

/** A listed dog as every neighbour sees it. */
export interface Card {
  dog: FoundDog;
  cover: string | null;
  json: ByteString;
}

function toCard(dog: FoundDog, line: ByteString): Card {
  const tab = line.indexOf('\t');
  return { dog, cover: line.slice(0, tab) || null, json: line.slice(tab + 1) };
}

/** One text, which Node reads faster than a row for each. No card holds a line break. */
const cardLines = sql<string>`array_to_string(array(
  select (
    select card from nearby.dogs
    where id = found.id and owner_id = found.owner_id and cell = found.cell)
  from unnest(
    ${opaqueParameter('ids', 'uuid[]')},
    ${opaqueParameter('ownerIds', 'uuid[]')},
    ${opaqueParameter('cells', 'int[]')}
  ) with ordinality found (id, owner_id, cell, place)
  order by place), E'\n', '')`;

/** A line for each dog, which is empty if it was unlisted, moved or handed over once found. */
const lineReader = prepared((db) => {
  const statement = db.select({ lines: cardLines }).from(ONE_ROW).prepare('nearby_cards');
  return async (found: FoundDog[]): Promise<string[]> => {
    // Written out here, since the driver would quote and escape each element.
    const rows = await statement.execute({
      ids: `{${found.map(({ strip, index }) => strip.hexAt(DOG_IDS, index)).join()}}`,
      ownerIds: `{${found.map(({ strip, index }) => strip.hexAt(OWNER_IDS, index)).join()}}`,
      cells: `{${found.map(({ cell }) => cell).join()}}`,
    });
    return onlyRow(rows).lines.split('\n');
  };
});

const revisionOf = ({ strip, index }: FoundDog): number => strip.revisionAt(index);

/** Cards by revision, so a changed dog's old card is simply never asked for again. */
export class CardCache {
  private kept = new ByteRing(SEGMENTS, SEGMENT_BYTES);

  constructor(private readonly db: Database) {}

  clear(): void {
    this.kept = new ByteRing(SEGMENTS, SEGMENT_BYTES);
  }

  /** In order, for each dog that is still as it was found. */
  async read(found: FoundDog[]): Promise<Card[]> {
    const { kept } = this;
    const entries = found.map((dog) => ({ dog, line: kept.get(revisionOf(dog)) }));
    const missing = entries.filter(({ line }) => !line);
    if (missing.length > 0) {
      const lines = await lineReader(this.db)(missing.map(({ dog }) => dog));
      for (const [place, entry] of missing.entries()) {
        const line = lines[place];
        if (line) entry.line = kept.add(revisionOf(entry.dog), line);
      }
    }
    const cards: Card[] = [];
    for (const { dog, line } of entries) if (line) cards.push(toCard(dog, line));
    return cards;
  }
}
