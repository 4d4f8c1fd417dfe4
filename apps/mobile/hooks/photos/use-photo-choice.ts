import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/account/use-account';
import { confirm } from '@/lib/device/confirm/confirm';
import type { PhotoSource } from '@/lib/device/images/types';
import { newPhotoKey, type PhotoKey } from '@/stores/photos/keys';
import { choosePhotos, describeFileProblem } from './choose';
import { preparePhoto } from './uploads';

interface PhotoChoice {
  /** Resolves to the keys of the usable photos, in the order picked, while they are being resized. */
  choose: (source: PhotoSource, room: number) => Promise<PhotoKey[]>;
  /** Why files from the latest choice were left out. */
  problems: string[];
}

/** `onUnusable` is told of a photo that looked fine but could not be resized. */
export function usePhotoChoice(onUnusable: (key: PhotoKey) => void): PhotoChoice {
  const { t } = useTranslation();
  const account = useAccount();
  const [problems, setProblems] = useState<string[]>([]);

  async function offerSettings(source: PhotoSource): Promise<void> {
    const isWanted = await confirm({
      title: t(`photos.denied.${source}Title`),
      message: t(`photos.denied.${source}Hint`),
      confirmLabel: t('photos.denied.openSettings'),
      cancelLabel: t('photos.denied.notNow'),
      destructive: false,
    });
    if (isWanted) await openSettings();
  }

  async function choose(source: PhotoSource, room: number): Promise<PhotoKey[]> {
    const choice = await choosePhotos(source, room);
    if (choice === 'denied') {
      await offerSettings(source);
      return [];
    }
    setProblems(choice.problems);
    return choice.photos.map((photo) => {
      const key = newPhotoKey(account.id);
      preparePhoto(key, photo).catch((error: unknown) => {
        setProblems((earlier) => [...earlier, describeFileProblem(photo, error)]);
        onUnusable(key);
      });
      return key;
    });
  }

  return { choose, problems };
}
