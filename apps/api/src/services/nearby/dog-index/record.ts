import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../../../db/schema/account/users';
import { dogs } from '../../../db/schema/dogs';
import { breedCodeSql } from './codes';

// A record is all that a search asks of one dog, as 32-bit words. The database packs it once, so
// loading a city is a matter of copying bytes.

const TRAITS_OF_DOG = sql`${dogs.temperament} || ${dogs.walkTimes} || array[
  ${dogs.sex}, ${dogs.size}, ${dogs.pace},
  case when ${dogs.photoUrls} <> '{}' then 'has-photo' end,
  case when not ${dogs.isNeutered} then 'intact' end,
  case when ${dogs.isMix} then 'mix' end]`;

/** `traitNames` is the SQL for `TRAITS`. */
export const traitsOfDog = (traitNames: SQL): SQL => sql`(
  select bit_or(1::bigint << (array_position(${traitNames}, trait) - 1))
  from unnest(${TRAITS_OF_DOG}) trait)`;

/** In days since 1970. A date that is not set is long past. */
const day = (date: SQLWrapper): SQL =>
  sql`int4send(coalesce(${date}, '1800-01-01') - '1970-01-01'::date)`;

/** In order, with the words that each takes. Of two words, the high one comes first. */
const WIDTHS = {
  cell: 1,
  lastUsedOn: 1,
  breed: 1,
  secondBreed: 1,
  traits: 2,
  birthDate: 1,
  inSeasonUntil: 1,
  meetsDogsFrom: 1,
  createdAt: 2,
  id: 4,
  ownerId: 4,
  revision: 2,
};
type Field = keyof typeof WIDTHS;

const FIELDS = Object.keys(WIDTHS) as Field[];
const wordsOf = (fields: Field[]): number => fields.reduce((sum, field) => sum + WIDTHS[field], 0);

/** Each field's first word. */
export const AT = Object.freeze(
  Object.fromEntries(FIELDS.map((field, place) => [field, wordsOf(FIELDS.slice(0, place))])),
) as Readonly<Record<Field, number>>;
export const RECORD_WORDS = wordsOf(FIELDS);

/** All but the revision. It selects from `dogs` joined to the owner's `users`. */
export function recordOfDog(traitNames: SQL): SQL {
  const bytes: Record<Exclude<Field, 'revision'>, SQL> = {
    cell: sql`int4send(${users.cell})`,
    lastUsedOn: day(users.lastUsedOn),
    breed: sql`int4send(${breedCodeSql(dogs.breed)})`,
    secondBreed: sql`int4send(coalesce(${breedCodeSql(dogs.secondBreed)}, 0))`,
    traits: sql`int8send(${traitsOfDog(traitNames)})`,
    birthDate: day(dogs.birthDate),
    inSeasonUntil: day(dogs.inSeasonUntil),
    meetsDogsFrom: day(dogs.meetsDogsFrom),
    createdAt: sql`int8send((extract(epoch from ${dogs.createdAt}) * 1000)::bigint)`,
    id: sql`uuid_send(${dogs.id})`,
    ownerId: sql`uuid_send(${dogs.ownerId})`,
  };
  const inOrder = FIELDS.flatMap((field) => (field === 'revision' ? [] : bytes[field]));
  return sql.join(inOrder, sql` || `);
}

/** A stored row's whole record. */
export const recordWithRevision = sql`record || int8send(revision)`;
