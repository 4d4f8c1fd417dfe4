import type { FriendshipLink } from '@dos/core/api/friends';
import { sql } from 'drizzle-orm';
import { keptFromNearby } from '../../../access/dogs';
import { users } from '../../../db/schema/account/users';
import { friendshipLinksOf } from '../../friends/links';
import { DOG_IDS, OWNER_IDS, idPrefix, type DogInStrip, type IdColumn, type Strip } from './strip';

export interface RelationsRow {
  keptOutOwners: string[];
  keptOutDogs: string[];
  favourites: string[];
  links: [userId: string, link: FriendshipLink][];
}

const { ownerIds, dogIds } = keptFromNearby(users.id);

/** Selects a `RelationsRow` for a joined `users`. */
export const relationsOfUser = {
  keptOutOwners: ownerIds,
  keptOutDogs: dogIds,
  favourites: sql`array(select dog_id from favourites where user_id = ${users.id})`,
  links: friendshipLinksOf(users.id),
} satisfies Record<keyof RelationsRow, unknown>;

/** Ids to hold against every dog in a city, so two cheap tests come before the exact one. */
class IdList {
  private readonly prefixes = new Set<number>();
  private readonly bitmap: number = 0;

  constructor(
    private readonly column: IdColumn,
    private readonly ids: string[],
  ) {
    for (const prefix of ids.map(idPrefix)) {
      this.prefixes.add(prefix);
      this.bitmap |= 1 << (prefix % 32);
    }
  }

  /** Where this dog's id in the column comes in the list, or -1. */
  placeOf(strip: Strip, index: number): number {
    if (this.bitmap === 0) return -1;
    const prefix = strip.idPrefixAt(this.column, index);
    const isLikely = this.bitmap & (1 << (prefix % 32)) && this.prefixes.has(prefix);
    return isLikely ? this.ids.indexOf(strip.idAt(this.column, index)) : -1;
  }
}

/** What makes one viewer's Nearby differ from their neighbour's. It is read for each request. */
export class Relations {
  private readonly keptOutOwners: IdList;
  private readonly keptOutDogs: IdList;
  private readonly favourites: IdList;
  private readonly linkedOwners: IdList;

  constructor(private readonly row: RelationsRow) {
    this.keptOutOwners = new IdList(OWNER_IDS, row.keptOutOwners);
    this.keptOutDogs = new IdList(DOG_IDS, row.keptOutDogs);
    this.favourites = new IdList(DOG_IDS, row.favourites);
    this.linkedOwners = new IdList(
      OWNER_IDS,
      row.links.map(([userId]) => userId),
    );
  }

  keepsOut(strip: Strip, index: number): boolean {
    return (
      this.keptOutOwners.placeOf(strip, index) >= 0 || this.keptOutDogs.placeOf(strip, index) >= 0
    );
  }

  isFavourite({ strip, index }: DogInStrip): boolean {
    return this.favourites.placeOf(strip, index) >= 0;
  }

  friendshipWithOwner({ strip, index }: DogInStrip): FriendshipLink | undefined {
    const place = this.linkedOwners.placeOf(strip, index);
    return place < 0 ? undefined : this.row.links[place]?.[1];
  }
}
