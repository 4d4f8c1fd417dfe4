export const SEXES = ['male', 'female'] as const;
export type Sex = (typeof SEXES)[number];

export const SIZES = ['S', 'M', 'L', 'XL'] as const;
export type Size = (typeof SIZES)[number];

export const AGE_BANDS = ['puppy', 'young', 'adult', 'senior'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

/** In whole years: `from` inclusive, `below` exclusive. */
export const AGE_BAND_YEARS: Record<AgeBand, { from: number; below: number | null }> = {
  puppy: { from: 0, below: 1 },
  young: { from: 1, below: 3 },
  adult: { from: 3, below: 8 },
  senior: { from: 8, below: null },
};
