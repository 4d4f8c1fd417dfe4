import { z } from 'zod';
import { limits } from '../limits';
import { parsePhotoUrl } from '../photos';
import { GRID_COLUMNS, GRID_ROWS, MAX_LATITUDE } from '../places/grid';
import { requiredText } from '../text';

export const id = z.uuid('That is not a valid id.').toLowerCase();
export const idParams = z.object({ id });

export const latitude = z
  .number('Choose a place.')
  .min(-MAX_LATITUDE, `Places beyond ${MAX_LATITUDE}° south are not supported.`)
  .max(MAX_LATITUDE, `Places beyond ${MAX_LATITUDE}° north are not supported.`);
export const longitude = z.number('Choose a place.').min(-360).max(360);

export const cell = z.coerce
  .number<number>()
  .int()
  .min(0)
  .lt(GRID_ROWS * GRID_COLUMNS);

/** As typed. The server reads it with `readPhone`, which keeps number tables out of the app. */
export const typedPhone = requiredText(40, 'Enter a phone number.');

export const uploadedPhotoUrl = z
  .string()
  .max(500)
  .refine((url) => parsePhotoUrl(url) !== null, 'Upload the photo first.');

export const uploadedPhotoUrls = z
  .array(uploadedPhotoUrl)
  .max(limits.photos, `Use ${limits.photos} photos or fewer.`);

export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(limits.pageSize, `A page holds ${limits.pageSize} items at most.`)
    .default(limits.defaultPageSize),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function page<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A query parameter with several values, repeated or joined by commas. */
export function queryList<Item>(item: z.ZodType<Item>): z.ZodType<Item[], Item[] | undefined> {
  return z.preprocess(
    (values: Item[] | undefined) =>
      values === undefined ? [] : String(values).split(',').filter(Boolean),
    z.array(item),
  );
}

/** All that one user ever learns about another. */
export const person = z.object({
  id: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type Person = z.output<typeof person>;

/** A live friendship or request as one of its two users sees it. */
export const friendshipLink = z.object({
  id: z.string(),
  state: z.enum(['requested', 'incoming', 'friends']),
  conversationId: z.string().nullable(),
});
