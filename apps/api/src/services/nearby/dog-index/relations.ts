import type { FriendshipLink } from '@dos/core/api/friends/friendships';
import type { FitDog } from '@dos/core/dogs/facts';
import { sql } from 'drizzle-orm';
import { isCaredForBy, keptFromNearby } from '../../../access/dogs';
import { found } from '../../../access/found';
import { jsonObject } from '../../../db/json';
import { users } from '../../../db/schema/account/users';
import { dogs } from '../../../db/schema/dogs';
import { friendshipLinksOf } from '../../friends/links';
import { IdList } from './id-list';
import { AT } from './record';
import type { DogInStrip, Strip } from './strip';

type OwnDog = FitDog & { id: string };

export interface RelationsRow {
  keptOutOwners: string[];
  keptOutDogs: string[];
  favourites: string[];
  links: [userId: string, link: FriendshipLink][];
  ownDogs: OwnDog[];
}

const { ownerIds, dogIds } = keptFromNearby(users.id);

const ownDog = jsonObject({
  id: dogs.id,
  temperament: dogs.temperament,
  sex: dogs.sex,
  size: dogs.size,
  birthDate: dogs.birthDate,
  isNeutered: dogs.isNeutered,
  inSeasonUntil: dogs.inSeasonUntil,
  meetsDogsFrom: dogs.meetsDogsFrom,
  walkTimes: dogs.walkTimes,
  pace: dogs.pace,
} satisfies Record<keyof OwnDog, unknown>);

// These two select a `RelationsRow` for a joined `users`.

export const relationsOfUser = {
  keptOutOwners: ownerIds,
  keptOutDogs: dogIds,
  favourites: sql`array(select dog_id from favourites where user_id = ${users.id})`,
  links: friendshipLinksOf(users.id),
} satisfies Record<Exclude<keyof RelationsRow, 'ownDogs'>, unknown>;

export const ownDogsOfUser = sql`array(
  select ${ownDog} from ${dogs} where ${isCaredForBy(users.id)} and not ${dogs.hasDied})`;

export type KeepsOut = (strip: Strip, index: number) => boolean;

/** What makes one viewer's Nearby differ from their neighbour's. It is read for each request. */
export class Relations {
  private readonly favourites: IdList;
  private readonly linkedOwners: IdList;

  constructor(private readonly row: RelationsRow) {
    this.favourites = new IdList(AT.id, row.favourites);
    this.linkedOwners = new IdList(
      AT.ownerId,
      row.links.map(([userId]) => userId),
    );
  }

  /** The dogs that fit is judged for. */
  ownDogs(chosenId: string | undefined): FitDog[] {
    const { ownDogs } = this.row;
    if (chosenId === undefined) return ownDogs;
    const chosen = ownDogs.filter(({ id }) => id === chosenId);
    return [found(chosen, 'dog')];
  }

  keepingOut({ hideFriends }: { hideFriends?: boolean | undefined }): KeepsOut {
    const { keptOutOwners, keptOutDogs, links } = this.row;
    const friends = hideFriends ? links.filter(([, { state }]) => state === 'friends') : [];
    const owners = new IdList(AT.ownerId, [...keptOutOwners, ...friends.map(([id]) => id)]);
    const dogs = new IdList(AT.id, keptOutDogs);
    return (strip, index) => owners.has(strip, index) || dogs.has(strip, index);
  }

  isFavourite({ strip, index }: DogInStrip): boolean {
    return this.favourites.has(strip, index);
  }

  friendshipWithOwner({ strip, index }: DogInStrip): FriendshipLink | undefined {
    if (!this.linkedOwners.has(strip, index)) return undefined;
    const ownerId = strip.idAt(AT.ownerId, index);
    return this.row.links.find(([userId]) => userId === ownerId)?.[1];
  }
}
