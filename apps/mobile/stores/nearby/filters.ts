import { breedId } from '@dos/core/api/dogs';
import { TEMPERAMENTS } from '@dos/core/dogs/temperament';
import { AGE_BANDS, SEXES, SIZES } from '@dos/core/dogs/traits';
import { z } from 'zod';

export const filtersSchema = z.object({
  breed: z.array(breedId),
  size: z.array(z.enum(SIZES)),
  ageBand: z.array(z.enum(AGE_BANDS)),
  sex: z.enum(SEXES).optional(),
  temperament: z.array(z.enum(TEMPERAMENTS)),
});
export type Filters = z.output<typeof filtersSchema>;

export const NO_FILTERS: Filters = { breed: [], size: [], ageBand: [], temperament: [] };
