import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/account/use-account';
import { confirm } from '@/lib/device/confirm/confirm';
import type { PhotoSource } from '@/lib/device/images/types';
import { newPhotoKey, type PhotoKey } from '@/stores/photos/keys';
import { usePicking, type PhotoPlace } from '@/stores/photos/picking';
import { choosePhotos, describeFileProblem, keepUsable, type Choice } from './choose';
import { useRescuedPhotos } from './interrupted-pick';
import { preparePhoto } from './uploads';

interface Options {
  place: PhotoPlace;
  /** How many more photos fit. */
  room: number;
  /** Gets at least one key, in the order picked, while the photos are being resized. */
  onChosen: (keys: PhotoKey[]) => void;
  /** Told of a photo that looked fine but could not be resized. */
  onUnusable: (key: PhotoKey) => void;
}

interface PhotoChoice {
  choose: (source: PhotoSource) => void;
  /** Why files from the latest choice were left out. */
  problems: string[];
}

export function usePhotoChoice({ place, room, onChosen, onUnusable }: Options): PhotoChoice {
  const { t } = useTranslation();
  const account = useAccount();
  const [problems, setProblems] = useState<string[]>([]);

  async function offerSettings(): Promise<void> {
    const isWanted = await confirm({
      title: t('photos.denied.cameraTitle'),
      message: t('photos.denied.cameraHint'),
      confirmLabel: t('photos.denied.openSettings'),
      cancelLabel: t('photos.denied.notNow'),
      destructive: false,
    });
    if (isWanted) await openSettings();
  }

  function accept(choice: Choice): void {
    setProblems(choice.problems);
    const keys = choice.photos.map((photo) => {
      const key = newPhotoKey(account.id);
      preparePhoto(key, photo).catch((error: unknown) => {
        setProblems((earlier) => [...earlier, describeFileProblem(photo, error)]);
        onUnusable(key);
      });
      return key;
    });
    if (keys.length > 0) onChosen(keys);
  }

  async function choose(source: PhotoSource): Promise<void> {
    usePicking.setState({ place });
    const choice = await choosePhotos(source, room);
    usePicking.setState({ place: null });
    if (choice === 'denied') await offerSettings();
    else accept(choice);
  }

  useRescuedPhotos(place, (photos) => void keepUsable(photos, room).then(accept));

  return { choose: (source) => void choose(source), problems };
}
