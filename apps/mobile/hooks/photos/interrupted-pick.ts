import { isSame } from '@dos/core/edits';
import { CommonActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { takeInterruptedPick } from '@/lib/device/images/picker';
import type { PickedPhoto } from '@/lib/device/images/types';
import { navigationRef, whenNavigable } from '@/lib/navigation-ref';
import { showFailure } from '@/lib/toast';
import { usePicking, type HeldForm, type PhotoPlace } from '@/stores/photos/picking';

const useRescued = create<{ place: PhotoPlace; photos: PickedPhoto[] } | null>(() => null);

async function rescue(): Promise<void> {
  const { place } = usePicking.getState();
  if (!place) return;
  usePicking.setState({ place: null });
  const photos = await takeInterruptedPick();
  if (photos.length === 0) return;
  useRescued.setState({ place, photos }, true);
  whenNavigable(() => {
    // Profile setup comes before navigation, and has taken its photo by now.
    if (useRescued.getState())
      navigationRef.dispatch(CommonActions.navigate(place.screen, place.params));
  });
}

/** If Android closed the app behind the camera, goes back to the screen that the photo was for. */
export function usePickRescue(): void {
  useEffect(() => {
    rescue().catch(showFailure);
    return () => useRescued.setState(null, true);
  }, []);
}

/** Hands a screen the photos that were picked for it before the app was closed. */
export function useRescuedPhotos(place: PhotoPlace, take: (photos: PickedPhoto[]) => void): void {
  const photos = useRescued((rescued) => (isSame(rescued?.place, place) ? rescued?.photos : null));
  const handOver = useEffectEvent(take);
  useEffect(() => {
    if (!photos) return;
    useRescued.setState(null, true);
    handOver(photos);
  }, [photos]);
}

/** What a record's form held when the app was closed behind the picker. */
export function interruptedForm(kind: string, id: string | undefined): HeldForm | undefined {
  const { form } = usePicking.getState();
  return form?.kind === kind && form.id === id ? form : undefined;
}

/** Stores a form for as long as the picker is open. `resumed` is one that it has taken back. */
export function useFormBehindPicker(read: () => HeldForm | null, resumed?: HeldForm): void {
  const readForm = useEffectEvent(read);
  useEffect(() => {
    if (resumed) usePicking.setState({ form: null });
    return usePicking.subscribe(({ place }, before) => {
      const form = place === before.place ? null : readForm();
      if (form) usePicking.setState({ form: place && form });
    });
  }, [resumed]);
}
