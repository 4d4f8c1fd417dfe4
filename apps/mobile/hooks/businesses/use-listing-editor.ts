import {
  listingFields,
  type Category,
  type Listing,
  type OwnListing,
} from '@dos/core/api/businesses/listings';
import { editBetween, isSame } from '@dos/core/edits';
import type { Position } from '@dos/core/places/grid';
import { t } from 'i18next';
import { useRef, useState } from 'react';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { usePhotoList, type PhotoList } from '@/hooks/photos/use-photo-list';
import type { ConflictChoice } from '@/hooks/saving/conflicts';
import type { Describe } from '@/hooks/saving/use-edit-base';
import type { Saving } from '@/hooks/saving/use-save';
import { useSavedForm } from '@/hooks/saving/use-saved-form';
import { isRefusal } from '@/lib/api/failures';
import { showFailure } from '@/lib/toast';
import type { PhotoPlace } from '@/stores/photos/picking';
import { listingSave, type ListingInput } from './listing-save';
import { askAboutPin, useListingPin, type ListingPin, type Pin } from './use-listing-pin';

const listingForm = listingFields.extend({
  photoUrls: z.array(z.string()),
  pin: z.custom<Pin | null>(),
});
type Values = z.output<typeof listingForm>;

interface ListingEditor {
  control: Control<Values>;
  photos: PhotoList;
  pin: ListingPin;
  picker: {
    isOpen: boolean;
    open: () => void;
    close: () => void;
    confirm: (position: Position) => void;
  };
  saving: Saving;
  choice: ConflictChoice | undefined;
}

function valuesOf(saved: Listing | undefined): Values {
  return {
    name: saved?.name ?? '',
    category: saved?.category as Category,
    address: saved?.address ?? '',
    phone: saved?.phoneLabel ?? '',
    hours: saved?.hours ?? '',
    description: saved?.description ?? '',
    photoUrls: saved?.photoUrls ?? [],
    pin: saved ? { lat: saved.lat, lng: saved.lng, address: saved.address } : null,
  };
}

function toInput(
  { pin, ...checked }: Values,
  edit: { id: string; values: Values; base: Values },
): ListingInput {
  const { id } = edit;
  const [{ pin: basePin, ...base }, { pin: _, ...values }] = [edit.base, edit.values];
  const isMoved = pin?.address === edit.values.address.trim() && !isSame(pin, basePin);
  const position = isMoved ? { lat: pin.lat, lng: pin.lng } : undefined;
  if (base.name === '') return { id, fields: { ...checked, ...position } };
  const changes = editBetween(base, values, checked);
  const pinBase = position && basePin && { lat: basePin.lat, lng: basePin.lng };
  return { id, changes: { ...changes, ...position, base: { ...changes.base, ...pinBase } } };
}

const describe: Describe<Values> = (field, values) => {
  if (field === 'category') {
    const value = t(`businesses.directory.category.${values.category}`);
    return { label: t('businesses.directory.categories'), value };
  }
  if (field === 'pin' || field === 'photoUrls') {
    const { pin } = values;
    const value = pin ? `${pin.address} (${pin.lat.toFixed(4)}, ${pin.lng.toFixed(4)})` : '';
    return { label: t('businesses.console.pin.label'), value };
  }
  return { label: t(`businesses.console.form.${field}`), value: values[field] };
};

/** Edits `saved`, or makes a new listing when there is none. */
export function useListingEditor(
  saved: Listing | undefined,
  onSaved: (listing: OwnListing) => void,
): ListingEditor {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  /** The address that the user has agreed to move the pin to. */
  const pinMovesTo = useRef<string>(undefined);
  const initial = valuesOf(saved);
  const place: PhotoPlace = {
    screen: 'ListingEditor',
    params: saved ? { businessId: saved.id } : {},
  };
  const { form, values, saving, choice } = useSavedForm({
    kind: listingSave,
    schema: listingForm,
    id: saved?.id,
    initial,
    toInput,
    photosIn: ({ photoUrls }) => photoUrls,
    describe,
    questionAbout: ({ pin, address: typed }) => {
      const address = typed.trim();
      if (!pin || [pin.address, pinMovesTo.current].includes(address)) return undefined;
      return async (): Promise<boolean> => {
        let isKept = false;
        const isAnswered = await askAboutPin(() => (isKept = true));
        if (isKept) form.setValue('pin', { ...pin, address });
        else if (isAnswered) pinMovesTo.current = address;
        return isAnswered;
      };
    },
    onDone: onSaved,
    onFailure: (error): void => {
      // The photos have no place for an error of their own.
      if (isRefusal(error) && error.details.fields?.photoUrls) return showFailure(error);
      form.showFailure(error);
      if (isRefusal(error, 'address_unknown')) setIsPickerOpen(true);
    },
  });

  const pin = useListingPin(values.address, values.pin, !isSame(values.pin, initial.pin));

  function placePin({ lat, lng }: Position): void {
    form.setValue('pin', { lat, lng, address: values.address.trim() });
  }

  return {
    control: form.control,
    photos: usePhotoList(place, values.photoUrls, (change) =>
      form.setValue('photoUrls', change(form.getValues('photoUrls'))),
    ),
    pin,
    picker: {
      isOpen: isPickerOpen,
      open: () => setIsPickerOpen(true),
      close: () => setIsPickerOpen(false),
      confirm: (position) => {
        placePin(position);
        form.clearErrors('address');
        setIsPickerOpen(false);
      },
    },
    saving,
    choice,
  };
}
