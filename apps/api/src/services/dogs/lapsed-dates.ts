import { earliestToday } from '@dos/core/calendar';
import { lt, lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { dogs } from '../../db/schema/dogs';

/** Apps ignore a date that has passed. Clearing it keeps a dog's past seasons from being sent. */
export async function clearLapsedDates({ db, clock }: Context): Promise<void> {
  const today = earliestToday(clock.now());
  await db.update(dogs).set({ inSeasonUntil: null }).where(lt(dogs.inSeasonUntil, today));
  await db.update(dogs).set({ meetsDogsFrom: null }).where(lte(dogs.meetsDogsFrom, today));
}
