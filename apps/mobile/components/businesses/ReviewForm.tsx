import type { VisitedListing } from '@dos/core/api/businesses/listings';
import { reviewFields } from '@dos/core/api/businesses/reviews';
import { limits } from '@dos/core/limits';
import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/FormTextField';
import { HeaderOptions } from '@/components/layout/HeaderOptions';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useReviewWriting } from '@/hooks/businesses/use-reviews';
import { useDiscardGuard } from '@/hooks/forms/use-discard-guard';
import { useSchemaForm } from '@/hooks/forms/use-schema-form';
import { StarPicker } from './StarPicker';

interface Props {
  listing: VisitedListing;
  onSaved: () => void;
}

export function ReviewForm({ listing: { id, name, myReview }, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, showFailure } = useSchemaForm(reviewFields, {
    stars: myReview?.stars,
    text: myReview?.text ?? '',
  });
  const stars = useController({ control, name: 'stars' });
  const allowLeaving = useDiscardGuard(useFormState({ control }).isDirty);
  const writing = useReviewWriting(showFailure);

  function leave(): void {
    allowLeaving();
    onSaved();
  }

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
      <Button
        label={t('businesses.directory.submit')}
        busy={writing.isPending}
        onPress={handleSubmit((body) =>
          writing.mutate({ params: { id }, body }, { onSuccess: leave }),
        )}
      />
    </>
  );
}
