import { breedId } from '@dos/core/api/dogs';
import { WALK_TIMES } from '@dos/core/dogs/routine';
import { TEMPERAMENTS } from '@dos/core/dogs/temperament';
import { AGE_BANDS, SEXES, SIZES } from '@dos/core/dogs/traits';
import { z } from 'zod';

const tags = z.array(z.enum(TEMPERAMENTS));

export const filtersSchema = z.object({
  suits: z.boolean(),
  hideFriends: z.boolean(),
  breed: z.array(breedId),
  size: z.array(z.enum(SIZES)),
  ageBand: z.array(z.enum(AGE_BANDS)),
  sex: z.enum(SEXES).optional(),
  walkTime: z.array(z.enum(WALK_TIMES)),
  wantedTags: tags,
  /** Otherwise one of the wanted tags is enough. */
  needsEveryTag: z.boolean(),
  avoidedTags: tags,
});
export type Filters = z.output<typeof filtersSchema>;

export const NO_FILTERS: Filters = {
  suits: false,
  hideFriends: false,
  breed: [],
  size: [],
  ageBand: [],
  walkTime: [],
  wantedTags: [],
  needsEveryTag: false,
  avoidedTags: [],
};
