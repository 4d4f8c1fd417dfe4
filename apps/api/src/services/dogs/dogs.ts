import { randomUUID } from 'node:crypto';
import type { Page } from '@dos/core/api/common';
import { dogsApi, type CaredDog, type Dog, type DogChanges, type NewDog } from '@dos/core/api/dogs';
import { Refusal, fieldRefusal } from '@dos/core/api/errors';
import { earliestToday, latestToday } from '@dos/core/calendar';
import { BIRTH_TOO_EARLY, earliestBirthDate } from '@dos/core/dogs/age';
import { and, eq } from 'drizzle-orm';
import { requireCarer, requireOwnerRole } from '../../access/dogs';
import { found } from '../../access/found';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { isRepeatedCreate } from '../../db/client-ids';
import type { Database } from '../../db/database';
import { dogs, passes } from '../../db/schema/dogs';
import { requireMergeable } from '../conflicts';
import { mergePhotos, plainPhotoUrls, setPhotos } from '../photos/attachments';
import { spend } from '../safety/caps/caps';
import { settleBreeds, settleDates } from './dependent-fields';
import { settleFraming } from './framing';
import { selectCaredDogs, selectHousemates, selectNeighbourDogs } from './profiles';

export async function listMyDogs({ db }: Context, viewer: Viewer): Promise<Page<CaredDog>> {
  return { items: await selectCaredDogs(db, viewer.id), nextCursor: null };
}

export async function readDog({ db }: Context, viewer: Viewer, dogId: string): Promise<Dog> {
  const [cared] = await selectCaredDogs(db, viewer.id, eq(dogs.id, dogId));
  if (cared) return cared;
  const dog = found(await selectNeighbourDogs(db, viewer, eq(dogs.id, dogId)), 'dog');
  const passed = await db.$count(
    passes,
    and(eq(passes.userId, viewer.id), eq(passes.dogId, dogId)),
  );
  return { ...dog, livesWith: await selectHousemates(db, dog), isPassed: passed > 0 };
}

async function applyChanges(
  tx: Database,
  viewer: Viewer,
  dogId: string,
  changes: DogChanges,
  now: Date,
): Promise<CaredDog> {
  const access = await requireCarer(tx, viewer.id, dogId, { forUpdate: true });
  const { dog } = access;
  const read = async (): Promise<CaredDog> =>
    found(await selectCaredDogs(tx, viewer.id, eq(dogs.id, dogId)), 'dog');
  const { photoUrls, basePhotoUrls, coverFocus, focalPoints, ...fields } = requireMergeable(
    dogsApi.update,
    await read(),
    changes,
  );
  if ((fields.isHidden ?? dog.isHidden) !== dog.isHidden) {
    requireOwnerRole(access, 'show or hide this dog');
    if (dog.isRemoved) {
      throw new Refusal('forbidden', 'The moderators removed this profile, so it stays hidden.');
    }
  }
  if ((fields.hasDied ?? dog.hasDied) !== dog.hasDied) {
    requireOwnerRole(access, 'say that this dog has died');
  }

  const base = plainPhotoUrls(basePhotoUrls ?? dog.photoUrls);
  const edited = plainPhotoUrls(photoUrls ?? base);
  const urls = mergePhotos(base, edited, dog.photoUrls);
  const { isBirthDateEstimated, estimateUnit } = { ...dog, ...fields };
  await tx
    .update(dogs)
    .set({
      ...fields,
      ...settleBreeds(dog, fields),
      ...settleDates(dog, fields, earliestToday(now)),
      ...settleFraming(dog, { coverFocus, focalPoints }, edited[0], urls),
      estimateUnit: isBirthDateEstimated ? estimateUnit : null,
    })
    .where(eq(dogs.id, dogId));
  if (photoUrls) await setPhotos(tx, viewer.id, { type: 'dog', id: dogId }, urls);
  return read();
}

function checkBirthDate({ clock }: Context, birthDate: string | undefined): void {
  if (birthDate && birthDate > latestToday(clock.now())) {
    throw fieldRefusal('birthDate', 'The birth date cannot be in the future.');
  }
  if (birthDate && birthDate < earliestBirthDate(earliestToday(clock.now()))) {
    throw fieldRefusal('birthDate', BIRTH_TOO_EARLY);
  }
}

/** A repeat applies its fields to the same dog, since the user may have edited before retrying. */
export async function createDog(
  context: Context,
  viewer: Viewer,
  { id = randomUUID(), ...fields }: NewDog,
): Promise<CaredDog> {
  checkBirthDate(context, fields.birthDate);
  return context.db.transaction(async (tx) => {
    if (!(await isRepeatedCreate(tx, dogs.id, id, eq(dogs.ownerId, viewer.id)))) {
      await spend(tx, context, ['dogs', viewer.id]);
      const { name, breed, birthDate, sex, size } = fields;
      const createdAt = context.clock.now();
      await tx
        .insert(dogs)
        .values({ id, ownerId: viewer.id, name, breed, birthDate, sex, size, createdAt });
    }
    return applyChanges(tx, viewer, id, fields, context.clock.now());
  });
}

export async function updateDog(
  context: Context,
  viewer: Viewer,
  dogId: string,
  changes: DogChanges,
): Promise<CaredDog> {
  checkBirthDate(context, changes.birthDate);
  return context.db.transaction((tx) =>
    applyChanges(tx, viewer, dogId, changes, context.clock.now()),
  );
}

export function deleteDog({ db }: Context, viewer: Viewer, dogId: string): Promise<void> {
  return db.transaction(async (tx) => {
    requireOwnerRole(
      await requireCarer(tx, viewer.id, dogId, { forUpdate: true }),
      'delete this dog',
    );
    await tx.delete(dogs).where(eq(dogs.id, dogId));
  });
}
