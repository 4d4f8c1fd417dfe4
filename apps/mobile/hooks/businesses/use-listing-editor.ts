import {
  businessesApi,
  listingFields,
  type Listing,
  type OwnListing,
} from '@dos/core/api/businesses/listings';
import type { Position } from '@dos/core/places/grid';
import { useState } from 'react';
import { useWatch, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useApiMutation } from '@/hooks/api/use-api';
import { useDiscardGuard } from '@/hooks/forms/use-discard-guard';
import { useSchemaForm, type SchemaForm } from '@/hooks/forms/use-schema-form';
import { usePhotoList, type PhotoList } from '@/hooks/photos/use-photo-list';
import { cacheReply } from '@/lib/api/cache';
import { isRefusal } from '@/lib/api/failures';
import { newClientId } from '@/lib/ids';
import { showToast } from '@/lib/toast';
import { releasePhotos } from '@/stores/photos/cleanup';
import { useListingPin, type ListingPin } from './use-listing-pin';

type Fields = z.output<typeof listingFields>;

interface ListingEditor {
  control: SchemaForm<Fields, Fields>['control'];
  photos: PhotoList;
  pin: ListingPin;
  picker: {
    isOpen: boolean;
    open: () => void;
    close: () => void;
    confirm: (position: Position) => void;
  };
  save: () => void;
  isSaving: boolean;
}

/** Edits `saved`, or makes a new listing when there is none. */
export function useListingEditor(
  saved: Listing | undefined,
  onSaved: (listing: OwnListing) => void,
): ListingEditor {
  const { t } = useTranslation();
  const [id] = useState(() => saved?.id ?? newClientId());
  const form = useSchemaForm<Fields, Fields>(listingFields, {
    name: saved?.name ?? '',
    category: saved?.category,
    address: saved?.address ?? '',
    phone: saved?.phoneLabel ?? '',
    hours: saved?.hours ?? '',
    description: saved?.description ?? '',
  });
  const { control } = form;
  const { isDirty, dirtyFields, isSubmitting } = useFormState({ control });
  const [firstPhotos] = useState(saved?.photoUrls ?? []);
  const [photoKeys, editPhotoKeys] = useState(firstPhotos);
  const photos = usePhotoList(photoKeys, editPhotoKeys);
  const pin = useListingPin(useWatch({ control, name: 'address' }), saved);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const arePhotosChanged = photoKeys.join() !== firstPhotos.join();
  const movedPin = pin.state.kind === 'placed' ? pin.state.position : null;
  const allowLeaving = useDiscardGuard(isDirty || arePhotosChanged || movedPin !== null);

  const outcome = {
    onSuccess(listing: OwnListing): void {
      cacheReply(businessesApi.read, { params: { id } }, listing);
      allowLeaving();
      onSaved(listing);
      void releasePhotos(photoKeys);
    },
    onError(error: Error): void {
      form.showFailure(error);
      if (isRefusal(error, 'address_unknown')) setIsPickerOpen(true);
    },
  };
  const create = useApiMutation(businessesApi.create, outcome);
  const update = useApiMutation(businessesApi.update, outcome);

  async function send(fields: Fields): Promise<void> {
    const photoUrls = await photos.urlsToSave();
    if (!photoUrls) return showToast(t('photos.notAllUploaded'), { tone: 'error' });
    if (!saved) return create.mutate({ body: { id, ...fields, ...movedPin, photoUrls } });
    // Only what changed, since the form may have opened on an old cached copy.
    const changed = Object.entries(fields).filter(([name]) => dirtyFields[name as keyof Fields]);
    const body = {
      ...Object.fromEntries(changed),
      ...movedPin,
      ...(arePhotosChanged && { photoUrls }),
    };
    update.mutate({ params: { id }, body });
  }

  return {
    control,
    photos,
    pin,
    picker: {
      isOpen: isPickerOpen,
      open: () => setIsPickerOpen(true),
      close: () => setIsPickerOpen(false),
      confirm: (position) => {
        pin.place(position);
        form.clearErrors('address');
        setIsPickerOpen(false);
      },
    },
    save: () => void form.handleSubmit(send)(),
    isSaving: isSubmitting || create.isPending || update.isPending,
  };
}
