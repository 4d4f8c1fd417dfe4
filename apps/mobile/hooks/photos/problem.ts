import { limits } from '@dos/core/limits';
import { t } from 'i18next';
import { failureMessage } from '@/lib/api/failures';
import type { en } from '@/locales/en';

/** Why a file cannot become a photo, in words for the user. */
export class PhotoProblem extends Error {
  constructor(kind: keyof typeof en.photos.problem) {
    super(
      t(`photos.problem.${kind}`, {
        megabytes: limits.pickedPhotoBytes / 2 ** 20,
        megapixels: limits.pickedPhotoPixels / 1e6,
      }),
    );
  }
}

export function photoFailureMessage(error: unknown): string {
  return error instanceof PhotoProblem ? error.message : failureMessage(error);
}
