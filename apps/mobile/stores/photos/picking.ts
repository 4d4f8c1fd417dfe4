import { z } from 'zod';
import { createAccountStore } from '@/lib/storage/account-store';

const photoPlace = z.object({
  screen: z.enum(['DogEditor', 'EditProfile', 'ListingEditor', 'Thread']),
  params: z.record(z.string(), z.string()),
});

/** The route that a photo is picked for. */
export type PhotoPlace = z.output<typeof photoPlace>;

const fields = z.record(z.string(), z.unknown());

/** A form that has no draft, as it stood. `id` is its record's, unless that is new. */
const heldForm = z.object({
  kind: z.string(),
  id: z.string().optional(),
  values: fields,
  base: fields,
  photoKeys: z.array(z.string()),
});
export type HeldForm = z.output<typeof heldForm>;

/** Set while the picker or the camera is open, since Android may close the app behind them. */
export const usePicking = createAccountStore({
  name: 'photo-picking',
  schema: z.object({
    version: z.literal(1),
    place: photoPlace.nullable(),
    form: heldForm.nullable(),
  }),
  initial: { version: 1, place: null, form: null },
});
