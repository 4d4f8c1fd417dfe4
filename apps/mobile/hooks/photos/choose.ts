import { limits } from '@dos/core/limits';
import { t } from 'i18next';
import { pickPhotos } from '@/lib/device/images/picker';
import type { PhotoFormat, PhotoSource, PickedPhoto } from '@/lib/device/images/types';
import { inspectPhoto } from './inspect';
import { PhotoProblem } from './problem';

export interface CheckedPhoto extends PickedPhoto {
  format: PhotoFormat;
}

export interface Choice {
  photos: CheckedPhoto[];
  /** Why anything that was picked is not among them. */
  problems: string[];
}

export function describeFileProblem({ name }: PickedPhoto, error: unknown): string {
  const { message } = error instanceof PhotoProblem ? error : new PhotoProblem('unreadable');
  return t('photos.fileProblem', { name, reason: message });
}

/** Opens the picker, and keeps the first `room` usable photos in the order picked. */
export async function choosePhotos(source: PhotoSource, room: number): Promise<Choice | 'denied'> {
  const picked = await pickPhotos(source, room).catch(() => null);
  if (picked === 'denied') return picked;
  if (!picked) return { photos: [], problems: [new PhotoProblem('noPicker').message] };
  return keepUsable(picked, room);
}

export async function keepUsable(picked: PickedPhoto[], room: number): Promise<Choice> {
  const { photos, problems }: Choice = { photos: [], problems: [] };
  let surplus = 0;
  for (const file of picked) {
    if (photos.length >= room) {
      surplus += 1;
      file.release();
      continue;
    }
    try {
      photos.push({ ...file, format: await inspectPhoto(file) });
    } catch (error) {
      problems.push(describeFileProblem(file, error));
      file.release();
    }
  }
  if (surplus > 0) problems.push(t('photos.tooMany', { count: surplus, max: limits.photos }));
  return { photos, problems };
}
