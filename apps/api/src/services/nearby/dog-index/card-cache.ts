import { sql, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { inBatches } from '../../../db/batched-reads';
import { opaqueParameter } from '../../../db/database';
import { AT } from './record';
import { NO_REVISION } from './rows';
import type { FoundDog } from './search';
import type { Source } from './source';

const MAX_BYTES = 90_000_000;
/** What keeping a card costs beyond its own bytes. */
const OVERHEAD_BYTES = 80;
/** A map can miss 400 cards, so more would make a very large reply. */
const MOST_PAGES_PER_QUERY = 10;

/** UTF-8 with one character for each byte, which is sent on without being encoded again. */
export type ByteString = string;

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

/**
 * A line for each dog, which is empty if it was unlisted, moved or handed over once found. Node
 * reads one text faster than a row for each, and no card holds a line break.
 */
const cardLines = (rows: SQL): SQL<string> => sql`array_to_string(array(
  select (
    select card from ${rows} listed
    where id = found.id and owner_id = found.owner_id and cell = found.cell)
  from unnest(
    ${opaqueParameter('ids', 'uuid[]')},
    ${opaqueParameter('ownerIds', 'uuid[]')},
    ${opaqueParameter('cells', 'int[]')}
  ) with ordinality found (id, owner_id, cell, place)
  order by place), E'\n', '')`;

/** Written out here, since the driver would quote and escape each element. */
function toParameters(found: FoundDog[]): Record<string, string> {
  return {
    ids: `{${found.map(({ strip, index }) => strip.hexAt(AT.id, index)).join()}}`,
    ownerIds: `{${found.map(({ strip, index }) => strip.hexAt(AT.ownerId, index)).join()}}`,
    cells: `{${found.map(({ cell }) => cell).join()}}`,
  };
}

const revisionOf = ({ strip, index }: FoundDog): number => strip.numberAt(AT.revision, index);

const emptyCache = (): LRUCache<number, ByteString> =>
  new LRUCache({ maxSize: MAX_BYTES, sizeCalculation: ({ length }) => length + OVERHEAD_BYTES });

/**
 * Cards by revision, so a changed dog's old card is simply never asked for again. The oldest go
 * first: noting each use would cost more than reading a popular card again now and then.
 */
export class CardCache {
  private kept = emptyCache();
  private readonly readLines: (found: FoundDog[]) => Promise<ByteString[]>;

  constructor(source: Source) {
    const readText = source.prepare('nearby_cards', cardLines);
    this.readLines = inBatches(async (pages) => {
      const text = await readText(toParameters(pages.flat()));
      const lines = text.split('\n').map((line) => Buffer.from(line).toString('latin1'));
      return pages.map(({ length }) => lines.splice(0, length));
    }, MOST_PAGES_PER_QUERY);
  }

  /** A read that is under way fills the cache that it began with, not the new one. */
  clear(): void {
    this.kept = emptyCache();
  }

  /** In order, for each dog that is still as it was found. */
  async read(found: FoundDog[]): Promise<Card[]> {
    const { kept } = this;
    const entries = found.map((dog) => ({ dog, line: kept.peek(revisionOf(dog)) }));
    const missing = entries.filter(({ line }) => !line);
    if (missing.length > 0) {
      const lines = await this.readLines(missing.map(({ dog }) => dog));
      for (const [place, entry] of missing.entries()) {
        entry.line = lines[place];
        const revision = revisionOf(entry.dog);
        if (entry.line && revision !== NO_REVISION) kept.set(revision, entry.line);
      }
    }
    const cards: Card[] = [];
    for (const { dog, line } of entries) if (line) cards.push(toCard(dog, line));
    return cards;
  }
}
