export const WALK_DAYS = ['weekday', 'weekend'] as const;
export type WalkDay = (typeof WALK_DAYS)[number];

export const TIMES_OF_DAY = ['early', 'morning', 'afternoon', 'evening'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

export type WalkTime = `${WalkDay}-${TimeOfDay}`;

/** In the order in which they are stored and shown. */
export const WALK_TIMES: readonly WalkTime[] = WALK_DAYS.flatMap((day) =>
  TIMES_OF_DAY.map((time) => `${day}-${time}` as const),
);

export const PACES = ['stroll', 'brisk', 'run'] as const;
export type Pace = (typeof PACES)[number];

export function sharedWalkTimes(a: readonly WalkTime[], b: readonly WalkTime[]): WalkTime[] {
  return WALK_TIMES.filter((time) => a.includes(time) && b.includes(time));
}
