import type { Listing, OwnListing } from '@dos/core/api/businesses/listings';
import { limits } from '@dos/core/limits';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { FormTextField } from '@/components/forms/FormTextField';
import { PhotoEditor } from '@/components/photos/PhotoEditor';
import { PlacePickerSheet } from '@/components/places/map/PlacePickerSheet';
import { SaveState } from '@/components/saving/SaveState';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Inline';
import { useListingEditor } from '@/hooks/businesses/use-listing-editor';
import { failureMessage } from '@/lib/api/failures';
import { CategoryChips } from './CategoryChips';
import { PinField } from './PinField';

interface Props {
  saved?: Listing;
  onSaved: (listing: OwnListing) => void;
}

export function ListingForm({ saved, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, photos, pin, picker, saving, choice } = useListingEditor(saved, onSaved);
  const category = useController({ control, name: 'category' });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('businesses.console.form.name')}
        limit={limits.title}
        autoCapitalize="words"
      />
      <Field
        label={t('businesses.directory.categories')}
        error={category.fieldState.error?.message}
      >
        <Inline role="radiogroup" aria-label={t('businesses.directory.categories')} wrap="chips">
          <CategoryChips value={category.field.value} onChange={category.field.onChange} />
        </Inline>
      </Field>
      <FormTextField
        control={control}
        name="address"
        label={t('businesses.console.form.address')}
        placeholder={t('businesses.console.form.addressPlaceholder')}
        hint={t('businesses.console.form.addressHint')}
        limit={limits.address}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PinField state={pin.state} onPress={picker.open} />
      <FormTextField
        control={control}
        name="phone"
        label={t('businesses.console.form.phone')}
        hint={t('businesses.console.form.phoneHint')}
        keyboardType="phone-pad"
        // The phone would offer its own number, which is the private sign-in number.
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="hours"
        label={t('businesses.console.form.hours')}
        placeholder={t('businesses.console.form.hoursPlaceholder')}
        limit={limits.hours}
        multiline
      />
      <FormTextField
        control={control}
        name="description"
        label={t('businesses.console.form.description')}
        limit={limits.description}
        multiline
      />
      <PhotoEditor label={t('businesses.console.form.photos')} list={photos} />
      <SaveState saving={saving} choice={choice} />
      <Button
        label={t(saved ? 'common.save' : 'businesses.console.create')}
        busy={saving.isSaving}
        onPress={saving.submit}
      />
      {picker.isOpen && (
        <PlacePickerSheet
          title={t('businesses.console.pin.label')}
          confirmLabel={t('businesses.console.pin.confirm')}
          value={pin.start}
          onConfirm={picker.confirm}
          onClose={picker.close}
        >
          {pin.state.kind === 'failed' && (
            <Banner
              icon="alert-circle-outline"
              tone="amber"
              message={failureMessage(pin.state.error)}
            />
          )}
        </PlacePickerSheet>
      )}
    </>
  );
}
