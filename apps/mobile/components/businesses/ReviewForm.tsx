import type { VisitedListing } from '@dos/core/api/businesses/listings';
import { reviewFields, type Stars } from '@dos/core/api/businesses/reviews';
import { limits } from '@dos/core/limits';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/FormTextField';
import { HeaderOptions } from '@/components/layout/HeaderOptions';
import { SaveState } from '@/components/saving/SaveState';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { reviewSave } from '@/hooks/businesses/review-saves';
import { useSavedForm } from '@/hooks/saving/use-saved-form';
import { StarPicker } from './StarPicker';

interface Props {
  listing: VisitedListing;
  onSaved: () => void;
}

export function ReviewForm({ listing: { id, name, myReview }, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const { form, saving } = useSavedForm({
    kind: reviewSave,
    schema: reviewFields,
    id,
    initial: { stars: myReview?.stars as Stars, text: myReview?.text ?? '' },
    toInput: (body) => ({ params: { id }, body }),
    onDone: onSaved,
  });
  const { control } = form;
  const stars = useController({ control, name: 'stars' });

  return (
    <>
      <HeaderOptions
        title={t(myReview ? 'businesses.directory.edit' : 'businesses.directory.write')}
      />
      <Text variant="heading" centred>
        {name}
      </Text>
      <StarPicker
        label={t('businesses.directory.yourRating')}
        value={stars.field.value}
        onChange={stars.field.onChange}
        error={stars.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="text"
        label={t('businesses.directory.yourReview')}
        hint={t('businesses.directory.yourReviewHint')}
        limit={limits.review}
        multiline
      />
      <SaveState saving={saving} />
      <Button
        label={t('businesses.directory.submit')}
        busy={saving.isSaving}
        onPress={saving.submit}
      />
    </>
  );
}
