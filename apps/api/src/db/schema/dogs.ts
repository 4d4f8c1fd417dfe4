import type { FocalPoints } from '@dos/core/api/dogs';
import { ESTIMATE_UNITS } from '@dos/core/dogs/age';
import { PACES, type WalkTime } from '@dos/core/dogs/routine';
import type { Temperament } from '@dos/core/dogs/temperament';
import { SEXES, SIZES } from '@dos/core/dogs/traits';
import {
  boolean,
  date,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { userRef } from './account/users';
import { instant, primaryId, textList } from './columns';

export const dogs = pgTable(
  'dogs',
  {
    id: primaryId(),
    ownerId: userRef().notNull(),
    name: text().notNull(),
    breed: text().notNull(),
    breedOther: text().notNull().default(''),
    isMix: boolean().notNull().default(false),
    secondBreed: text(),
    birthDate: date().notNull(),
    isBirthDateEstimated: boolean().notNull().default(false),
    estimateUnit: text({ enum: ESTIMATE_UNITS }),
    sex: text({ enum: SEXES }).notNull(),
    size: text({ enum: SIZES }).notNull(),
    isNeutered: boolean(),
    inSeasonUntil: date(),
    meetsDogsFrom: date(),
    temperament: textList<Temperament>(),
    walkTimes: textList<WalkTime>(),
    pace: text({ enum: PACES }),
    notes: text().notNull().default(''),
    photoUrls: textList(),
    coverFocusX: doublePrecision().notNull().default(0.5),
    coverFocusY: doublePrecision().notNull().default(0.5),
    focalPoints: jsonb().$type<FocalPoints>().notNull().default({}),
    isHidden: boolean().notNull().default(false),
    /** By the operator. It is then hidden too. */
    isRemoved: boolean().notNull().default(false),
    hasDied: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);

export const dogRef = () => uuid().references(() => dogs.id, { onDelete: 'cascade' });

const dogList = (name: string) =>
  pgTable(
    name,
    { userId: userRef().notNull(), dogId: dogRef().notNull(), createdAt: instant().notNull() },
    (table) => [
      primaryKey({ name: `${name}_pkey`, columns: [table.userId, table.dogId] }),
      index().on(table.userId, table.createdAt, table.dogId),
      index().on(table.dogId),
    ],
  );

export const favourites = dogList('favourites');
/** "Not for us". */
export const passes = dogList('passes');
